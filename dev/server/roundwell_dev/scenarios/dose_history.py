"""Signing past doses as the team would have: mostly given, a few refused."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.models import Administration, AdministrationStatus, NotGivenReason
from roundwell.administrations.requests import Action, ActRequest
from roundwell.administrations.schemas import AdministrationReceipt
from roundwell.administrations.signing import act_on_administration
from roundwell.auth.dependencies import Actor
from roundwell.double_checks.requesting import request_check
from roundwell.double_checks.schemas import DecisionRequest, DoubleCheckRequest
from roundwell.double_checks.service import decide_check
from roundwell_dev.scenarios.participants import Participants

REFUSAL_PROBABILITY = 0.015
MAX_SIGNING_DELAY_MINUTES = 20
SHIFT_HOURS = 8


async def list_open_doses(
    session: AsyncSession, *, patient_id: UUID, due_before: datetime
) -> list[Administration]:
    statement = select(Administration).where(
        Administration.patient_id == patient_id,
        Administration.status == AdministrationStatus.DUE,
        Administration.due_at < due_before,
        col(Administration.dose) > 0,
    )
    return list(await session.exec(statement.order_by(col(Administration.due_at))))


async def request_dose_check(
    session: AsyncSession, *, dose: Administration, signer: Actor, checker: Actor, now: datetime
) -> UUID:
    request = DoubleCheckRequest(id=uuid4(), administration_id=dose.id, checker_id=checker.id)
    await request_check(session, actor=signer, request=request, now=now)
    return request.id


def choose_signer_and_checker(participants: Participants, due_at: datetime) -> tuple[Actor, Actor]:
    team = participants.team
    local_time = due_at.astimezone(participants.nurse.time_zone)
    index = local_time.toordinal() + local_time.hour // SHIFT_HOURS
    return team[index % len(team)], team[(index + 1) % len(team)]


async def sign_dose(
    session: AsyncSession, participants: Participants, *, dose: Administration
) -> None:
    # Seeded by the dose, so that a rerun of a scenario gives the same history.
    random = Random(f"{dose.drug} {dose.scheduled_date} {dose.scheduled_time}")
    acted_at = dose.due_at + timedelta(minutes=random.randint(1, MAX_SIGNING_DELAY_MINUTES))
    is_refused = not dose.high_risk and random.random() < REFUSAL_PROBABILITY
    signer, checker = choose_signer_and_checker(participants, dose.due_at)

    if dose.high_risk:
        check_id = await request_dose_check(
            session, dose=dose, signer=signer, checker=checker, now=dose.due_at
        )
        approval = DecisionRequest(decision="approved")
        await decide_check(
            session, actor=checker, check_id=check_id, request=approval, now=acted_at
        )

    request = ActRequest(
        id=uuid4(),
        version=dose.version,
        action=Action.NOT_GIVEN if is_refused else Action.GIVEN,
        acted_at=acted_at,
        reason=NotGivenReason.REFUSED if is_refused else None,
    )
    result = await act_on_administration(
        session, actor=signer, administration_id=dose.id, request=request, now=acted_at
    )
    if not isinstance(result, AdministrationReceipt):
        raise RuntimeError(f"signing {dose.drug} due at {dose.due_at} was refused: {result}")
