"""The messages that keep the providers' copies of an announcement up to date."""

from datetime import datetime
from typing import Any

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.announcements.models import Announcement, AnnouncementShare
from roundwell.deliveries.models import Delivery, DeliveryTopic, SendStatus
from roundwell.deliveries.service import enqueue_provider_message, retry_deliveries_now
from roundwell.orders.providers import list_linked_providers
from roundwell.organisations.models import User
from roundwell.patients.models import Patient
from roundwell.patients.service import lock_patient


def build_withdrawal_message(announcement: Announcement) -> dict[str, Any]:
    return {"id": str(announcement.id), "version": announcement.version, "status": "withdrawn"}


def build_content_message(
    announcement: Announcement, *, patient: Patient, author_name: str
) -> dict[str, Any]:
    return {
        "id": str(announcement.id),
        "version": announcement.version,
        "status": "active",
        "patient": {
            "careNumber": patient.care_number,
            "name": patient.name,
            "birthDate": patient.birth_date.isoformat(),
        },
        "title": announcement.title,
        "body": announcement.body,
        "priority": announcement.priority.value,
        "authorName": author_name,
        "updatedAt": announcement.updated_at.isoformat(timespec="seconds"),
    }


async def synchronize_shares(
    session: AsyncSession, *, announcement: Announcement, patient: Patient, now: datetime
) -> None:
    """Send the content to the linked providers, and a withdrawal to any other earlier recipient."""
    recipient_ids = set()
    if announcement.shared:
        providers = await list_linked_providers(session, patient_ids=[patient.id])
        recipient_ids = {provider.id for provider in providers.get(patient.id, [])}
    rows = await session.exec(
        select(AnnouncementShare).where(AnnouncementShare.announcement_id == announcement.id)
    )
    earlier_shares = {share.provider_id: share for share in rows}
    author = await session.get_one(User, announcement.author_id)
    content = build_content_message(announcement, patient=patient, author_name=author.name)
    withdrawal = build_withdrawal_message(announcement)

    # An earlier message that is in backoff would delay the new ones.
    await retry_deliveries_now(session, subject_id=announcement.id, now=now)
    for provider_id in recipient_ids | earlier_shares.keys():
        delivery_id = await enqueue_provider_message(
            session,
            topic=DeliveryTopic.ANNOUNCEMENT,
            provider_id=provider_id,
            subject_id=announcement.id,
            payload=content if provider_id in recipient_ids else withdrawal,
            now=now,
        )
        if announcement.shared and provider_id not in recipient_ids:
            # The author would otherwise read the withdrawal's status as that of the content.
            await session.delete(earlier_shares[provider_id])
        else:
            await session.merge(
                AnnouncementShare(
                    announcement_id=announcement.id,
                    provider_id=provider_id,
                    delivery_id=delivery_id,
                    send_status=SendStatus.QUEUED,
                )
            )


async def update_share_status(
    session: AsyncSession,
    *,
    delivery: Delivery,
    status: SendStatus,
    now: datetime,  # noqa: ARG001
) -> None:
    """The delivery listener of the announcement topic."""
    announcement = await session.get_one(Announcement, delivery.subject_id)
    await lock_patient(session, patient_id=announcement.patient_id)
    share = await session.get(AnnouncementShare, (announcement.id, delivery.provider_id))
    if share is None:
        return
    # Messages go out in order: an earlier one's failure blocks the latest, but its success
    # says nothing about the latest.
    is_latest_pending = status == SendStatus.SENT and delivery.id != share.delivery_id
    share.send_status = SendStatus.QUEUED if is_latest_pending else status
