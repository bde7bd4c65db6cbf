"""The worker job that tells coordinators about missed high-risk doses."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, exists
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration
from roundwell.attention.models import (
    IS_UNSIGNED_HIGH_RISK,
    Acknowledgement,
    AttentionKind,
    MissedDoseAlert,
)
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.patients.pushes import enqueue_team_push

# After a longer outage, older doses appear under "Needs attention" without a push.
ALERT_PERIOD = timedelta(hours=24)

SELECT_NEWLY_MISSED = (
    select(Administration.id, Administration.patient_id)
    .where(
        IS_UNSIGNED_HIGH_RISK,
        col(Administration.missed_after) >= bindparam("since"),
        col(Administration.missed_after) < bindparam("now"),
        ~exists().where(col(MissedDoseAlert.administration_id) == Administration.id),
        ~exists().where(
            col(Acknowledgement.subject_id) == Administration.id,
            col(Acknowledgement.kind) == AttentionKind.MISSED_DOSE,
        ),
    )
    # Workers that insert in the same order can't deadlock.
    .order_by(col(Administration.id))
)


async def push_missed_doses(session: AsyncSession, *, now: datetime) -> None:
    rows = await session.exec(SELECT_NEWLY_MISSED, params={"since": now - ALERT_PERIOD, "now": now})
    for administration_id, patient_id in rows:
        result = await session.exec(
            insert(MissedDoseAlert)
            .values(administration_id=administration_id)
            .on_conflict_do_nothing()
        )
        # No row is inserted when another worker was first.
        if result.rowcount == 1:
            data = PushData(
                kind=PushKind.ATTENTION_NEEDED,
                patient_id=patient_id,
                administration_id=administration_id,
            )
            await enqueue_team_push(session, data=data, coordinators_only=True, now=now)
