"""Storage of photos, in one subdirectory per UTC date."""

import asyncio
import shutil
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration
from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.auth.dependencies import Actor
from roundwell.double_checks.images import ImageDecodeError, reencode_image
from roundwell.double_checks.models import Photo
from roundwell.double_checks.queries import get_administration_patient_id
from roundwell.errors import InvalidFieldError, NotFoundError, PayloadTooLargeError
from roundwell.patients.models import Patient

MAX_PHOTO_BYTES = 5 * 1024 * 1024
DATE_DIRECTORY_PATTERN = "[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]"
# One image at a time, because the largest allowed takes several hundred MB to decode.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1)


def get_photo_path(photo_directory: Path, photo: Photo) -> Path:
    upload_date = photo.created_at.astimezone(UTC).date()
    return photo_directory / upload_date.isoformat() / f"{photo.id}.jpg"


async def store_photo(
    session: AsyncSession,
    *,
    actor: Actor,
    administration_id: UUID,
    content: bytes,
    photo_directory: Path,
    now: datetime,
) -> UUID:
    patient_id = await get_administration_patient_id(
        session, actor=actor, administration_id=administration_id
    )
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError(f"file must be at most 5 MB ({MAX_PHOTO_BYTES} bytes)")
    try:
        jpeg = await asyncio.get_running_loop().run_in_executor(
            IMAGE_EXECUTOR, reencode_image, content
        )
    except ImageDecodeError as error:
        raise InvalidFieldError("file", str(error), code="invalid_image") from error

    photo = Photo(administration_id=administration_id, uploaded_by=actor.id, created_at=now)
    path = get_photo_path(photo_directory, photo)
    await aiofiles.os.makedirs(path.parent, mode=0o700, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(jpeg)
    session.add(photo)
    await record_audit_entry(
        session,
        action=AuditAction.PHOTO_UPLOADED,
        now=now,
        user_id=actor.id,
        patient_id=patient_id,
        subject_id=photo.id,
    )
    return photo.id


async def read_photo(
    session: AsyncSession, *, actor: Actor, photo_id: UUID, photo_directory: Path
) -> bytes:
    photos = await session.exec(
        select(Photo)
        .join(Administration)
        .join(Patient)
        .where(Photo.id == photo_id, col(Patient.team_id).in_(actor.team_ids))
    )
    photo = photos.first()
    if photo is None:
        raise NotFoundError(f"photo {photo_id} was not found")
    try:
        async with aiofiles.open(get_photo_path(photo_directory, photo), "rb") as file:
            content: bytes = await file.read()
    # A restored database can be older or newer than the photo directory.
    except FileNotFoundError as error:
        raise NotFoundError(f"the file of photo {photo_id} was not found") from error
    return content


def remove_directories_before(photo_directory: Path, first_kept_date: date) -> None:
    for directory in photo_directory.glob(DATE_DIRECTORY_PATTERN):
        if directory.name < first_kept_date.isoformat():
            # Another worker may be removing the same directory.
            with suppress(FileNotFoundError):
                shutil.rmtree(directory)


async def delete_expired_photos(
    session: AsyncSession, *, photo_directory: Path, retention_days: int, now: datetime
) -> None:
    """Delete whole days, which includes the files of uploads that were rolled back."""
    first_kept_date = now.astimezone(UTC).date() - timedelta(days=retention_days)
    await session.exec(
        delete(Photo).where(
            col(Photo.created_at) < datetime.combine(first_kept_date, time.min, UTC)
        )
    )
    await asyncio.to_thread(remove_directories_before, photo_directory, first_kept_date)
