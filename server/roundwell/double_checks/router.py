from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from roundwell.administrations.schemas import DoubleCheckResponse
from roundwell.auth.dependencies import CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.double_checks import photos, queries, requesting, service
from roundwell.double_checks.schemas import (
    CheckerResponse,
    DecisionRequest,
    DoubleCheckRequest,
    PhotoReceipt,
)
from roundwell.settings import AppSettings

router = APIRouter(tags=["double checks"])


@router.get("/administrations/{administration_id}/checkers")
async def list_checkers(
    actor: CurrentUser, session: Database, now: Now, administration_id: UUID
) -> list[CheckerResponse]:
    """The other members of the patient's team who are on duty."""
    return await queries.list_checkers(
        session, actor=actor, administration_id=administration_id, now=now
    )


@router.get("/double-checks")
async def list_double_checks(
    actor: CurrentUser, session: Database, now: Now
) -> list[DoubleCheckResponse]:
    """The checks addressed to the user in the last 24 hours, newest first."""
    return await queries.list_received_checks(session, actor=actor, now=now)


@router.post("/double-checks")
async def request_double_check(
    actor: CurrentUser, session: Database, now: Now, body: DoubleCheckRequest
) -> DoubleCheckResponse:
    """409: check_already_pending, checker_unavailable, check_not_needed, cancelled,
    dose_required, dose_mismatch, id_already_used.
    """
    return await requesting.request_check(session, actor=actor, request=body, now=now)


@router.post("/double-checks/{check_id}/decide")
async def decide_double_check(
    actor: CurrentUser, session: Database, now: Now, check_id: UUID, body: DecisionRequest
) -> DoubleCheckResponse:
    """Checker only. 409: check_expired, check_not_pending, cancelled."""
    return await service.decide_check(
        session, actor=actor, check_id=check_id, request=body, now=now
    )


@router.post("/double-checks/{check_id}/withdraw")
async def withdraw_double_check(
    actor: CurrentUser, session: Database, now: Now, check_id: UUID
) -> DoubleCheckResponse:
    """Requester only. 409: check_not_pending, once the checker has decided."""
    return await service.withdraw_check(session, actor=actor, check_id=check_id, now=now)


@router.post("/administrations/{administration_id}/photos")
async def upload_photo(
    actor: CurrentUser,
    session: Database,
    settings: AppSettings,
    now: Now,
    administration_id: UUID,
    file: UploadFile,
) -> PhotoReceipt:
    """JPEG, PNG or WebP of at most 5 MB and 25 megapixels. 422: invalid_image."""
    photo_id = await photos.store_photo(
        session,
        actor=actor,
        administration_id=administration_id,
        content=await file.read(),
        photo_directory=settings.photo_directory,
        now=now,
    )
    return PhotoReceipt(id=photo_id)


@router.get(
    "/photos/{photo_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_photo(
    actor: CurrentUser, session: Database, settings: AppSettings, photo_id: UUID
) -> Response:
    content = await photos.read_photo(
        session, actor=actor, photo_id=photo_id, photo_directory=settings.photo_directory
    )
    return Response(content, media_type="image/jpeg", headers={"Cache-Control": "no-store"})
