"""Telling a patient's team that a pharmacy message was refused."""

from datetime import datetime

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import FeedProvider
from roundwell.clock import is_in_future
from roundwell.feeds.mentions import Mentions
from roundwell.orders.models import MedicationOrder
from roundwell.orders.refusals import record_feed_refusal
from roundwell.patients.models import Patient


async def list_order_owners(
    session: AsyncSession, *, pharmacy: FeedProvider, refs: list[str]
) -> set[str]:
    """Return the care numbers of the patients who have one of these orders or requests."""
    care_numbers = await session.exec(
        select(Patient.care_number)
        .join_from(Patient, MedicationOrder)
        .where(
            MedicationOrder.pharmacy_id == pharmacy.id,
            or_(
                col(MedicationOrder.pharmacy_ref).in_(refs),
                col(MedicationOrder.request_ref).in_(refs),
            ),
        )
    )
    return set(care_numbers)


async def record_refusals(
    session: AsyncSession, *, pharmacy: FeedProvider, mentions: Mentions, now: datetime
) -> None:
    # The care number can be the very field that is wrong or missing.
    owners = await list_order_owners(session, pharmacy=pharmacy, refs=mentions.refs)
    # A time in the future is itself a cause for refusal, and the corrected message precedes it.
    past_issue_times = (
        instant for instant in mentions.issue_times if not is_in_future(instant, now)
    )
    issued_at = min(past_issue_times, default=None)
    for care_number in sorted(owners.union(mentions.care_numbers)):
        await record_feed_refusal(
            session,
            pharmacy_id=pharmacy.id,
            organisation_id=pharmacy.organisation_id,
            care_number=care_number,
            pharmacy_refs=mentions.refs,
            issued_at=issued_at,
            now=now,
        )
