"""Measurements and advice as response bodies. Callers check the team's access."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, exists
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from roundwell.anticoagulation.models import AdviceRead, DosingAdvice, InrMeasurement
from roundwell.anticoagulation.schemas import (
    AdviceDay,
    AdviceResponse,
    AnticoagulationSummary,
    InrResponse,
    TargetRange,
)
from roundwell.anticoagulation.time_in_range import calculate_time_in_range
from roundwell.organisations.models import User
from roundwell.patients.service import ANY_PATIENT_ID

SUMMARY_PERIOD = timedelta(days=184)

SELECT_MEASUREMENTS = (
    select(InrMeasurement, col(User.name))
    .join(User, col(User.id) == InrMeasurement.entered_by)
    .order_by(col(InrMeasurement.measured_at).desc(), col(InrMeasurement.recorded_at).desc())
)
SELECT_RECENT_MEASUREMENTS = SELECT_MEASUREMENTS.where(
    col(InrMeasurement.patient_id) == ANY_PATIENT_ID,
    col(InrMeasurement.measured_at) >= bindparam("since"),
)

IS_READ_BY_USER = exists().where(
    col(AdviceRead.advice_id) == DosingAdvice.id, col(AdviceRead.user_id) == bindparam("user_id")
)
SELECT_ADVICE: Select[tuple[DosingAdvice, InrMeasurement, str, bool]] = (
    select(DosingAdvice, InrMeasurement, col(User.name), IS_READ_BY_USER)
    .join(InrMeasurement, col(InrMeasurement.id) == DosingAdvice.measurement_id)
    .outerjoin(User, col(User.id) == DosingAdvice.read_by)
    .order_by(col(DosingAdvice.issued_at).desc(), col(DosingAdvice.received_at).desc())
)
SELECT_CURRENT_ADVICE = SELECT_ADVICE.where(
    col(DosingAdvice.patient_id) == ANY_PATIENT_ID, col(DosingAdvice.is_current)
)


def build_measurement_response(measurement: InrMeasurement, author_name: str) -> InrResponse:
    return InrResponse(**measurement.model_dump(), entered_by_name=author_name)


def build_advice_response(
    advice: DosingAdvice, measurement: InrMeasurement, reader_name: str | None, is_read: bool
) -> AdviceResponse:
    target_range = None
    if advice.target_min is not None and advice.target_max is not None:
        target_range = TargetRange(min=advice.target_min, max=advice.target_max)
    return AdviceResponse(
        **advice.model_dump(),
        inr_value=measurement.value,
        inr_measured_at=measurement.measured_at,
        is_measurement_retracted=measurement.retracted_at is not None,
        days=[
            AdviceDay(date=date.fromisoformat(day), dose_mg=Decimal(dose))
            for day, dose in sorted(advice.doses_by_date.items())
        ],
        target_range=target_range,
        read_by_name=reader_name,
        is_new=not is_read,
    )


def build_summary(
    measurements: list[InrResponse], advice: AdviceResponse | None
) -> AnticoagulationSummary:
    time_in_range = None
    if advice is not None and advice.target_range is not None:
        time_in_range = calculate_time_in_range(
            [(item.measured_at, item.value) for item in measurements if item.retracted_at is None],
            target_min=advice.target_range.min,
            target_max=advice.target_range.max,
        )
    return AnticoagulationSummary(
        measurements=measurements, current_advice=advice, time_in_range_percent=time_in_range
    )


async def get_measurement_response(session: AsyncSession, *, measurement_id: UUID) -> InrResponse:
    rows = await session.exec(SELECT_MEASUREMENTS.where(InrMeasurement.id == measurement_id))
    return build_measurement_response(*rows.one())


async def list_measurement_responses(
    session: AsyncSession, *, patient_id: UUID
) -> list[InrResponse]:
    rows = await session.exec(SELECT_MEASUREMENTS.where(InrMeasurement.patient_id == patient_id))
    return [build_measurement_response(*row) for row in rows]


async def get_advice_response(
    session: AsyncSession, *, advice_id: UUID, user_id: UUID
) -> AdviceResponse:
    rows = await session.exec(
        SELECT_ADVICE.where(DosingAdvice.id == advice_id), params={"user_id": user_id}
    )
    return build_advice_response(*rows.one())


async def list_advice_responses(
    session: AsyncSession, *, patient_id: UUID, user_id: UUID
) -> list[AdviceResponse]:
    rows = await session.exec(
        SELECT_ADVICE.where(DosingAdvice.patient_id == patient_id), params={"user_id": user_id}
    )
    return [build_advice_response(*row) for row in rows]


async def get_summaries_by_patient(
    session: AsyncSession, *, patient_ids: Sequence[UUID], user_id: UUID, now: datetime
) -> dict[UUID, AnticoagulationSummary]:
    """Return a summary for every id in `patient_ids`."""
    measurements: defaultdict[UUID, list[InrResponse]] = defaultdict(list)
    measurement_rows = await session.exec(
        SELECT_RECENT_MEASUREMENTS,
        params={"patient_ids": patient_ids, "since": now - SUMMARY_PERIOD},
    )
    for measurement, author_name in measurement_rows:
        response = build_measurement_response(measurement, author_name)
        measurements[measurement.patient_id].append(response)

    advice_rows = await session.exec(
        SELECT_CURRENT_ADVICE, params={"patient_ids": patient_ids, "user_id": user_id}
    )
    advice = {row[0].patient_id: build_advice_response(*row) for row in advice_rows}
    return {
        patient_id: build_summary(measurements[patient_id], advice.get(patient_id))
        for patient_id in patient_ids
    }
