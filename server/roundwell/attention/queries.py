"""Acknowledgements as response bodies. Callers check the team's access."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.attention.models import Acknowledgement
from roundwell.attention.schemas import AcknowledgementResponse
from roundwell.organisations.models import User
from roundwell.patients.service import ANY_PATIENT_ID

RECENT_PERIOD = timedelta(hours=24)

SELECT_ACKNOWLEDGEMENTS = (
    select(Acknowledgement, col(User.name))
    .join(User, col(User.id) == Acknowledgement.user_id)
    .where(
        col(Acknowledgement.patient_id) == ANY_PATIENT_ID,
        or_(
            # One array parameter, because a batch of snapshots has thousands of subjects.
            col(Acknowledgement.subject_id) == any_(bindparam("subject_ids", type_=ARRAY(Uuid))),
            col(Acknowledgement.acknowledged_at) >= bindparam("since"),
        ),
    )
    .order_by(col(Acknowledgement.acknowledged_at))
)


async def list_acknowledgements_by_patient(
    session: AsyncSession,
    *,
    patient_ids: Sequence[UUID],
    subject_ids: Sequence[UUID],
    now: datetime,
) -> dict[UUID, list[AcknowledgementResponse]]:
    """Return those about `subject_ids` and all recent ones, for every id in `patient_ids`."""
    rows = await session.exec(
        SELECT_ACKNOWLEDGEMENTS,
        params={
            "patient_ids": patient_ids,
            "subject_ids": subject_ids,
            "since": now - RECENT_PERIOD,
        },
    )
    responses: dict[UUID, list[AcknowledgementResponse]] = {
        patient_id: [] for patient_id in patient_ids
    }
    for acknowledgement, user_name in rows:
        responses[acknowledgement.patient_id].append(
            AcknowledgementResponse(**acknowledgement.model_dump(), user_name=user_name)
        )
    return responses
