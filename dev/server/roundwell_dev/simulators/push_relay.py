"""The simulated push relay, from which the fake push gateway collects its messages."""

from typing import Annotated, Any

from fastapi import APIRouter, Body
from sqlmodel import col, select

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.deliveries.service import enqueue_push
from roundwell.errors import NotFoundError
from roundwell.organisations.models import TeamMembership, User
from roundwell.patients.models import Patient
from roundwell_dev.simulators.signatures import SignedBody
from roundwell_dev.state import State

router = APIRouter()


@router.post("/relay", status_code=204)
async def receive_push(body: SignedBody, state: State) -> None:
    state.pushes_by_token[body["token"]].append(body)


@router.post("/push/{token}/collect")
async def collect_pushes(token: str, state: State) -> list[dict[str, Any]]:
    return state.pushes_by_token.pop(token, [])


@router.post("/push/{token}/sample", status_code=204)
async def send_sample_push(
    token: str, kind: Annotated[PushKind, Body(embed=True)], session: Database, now: Now
) -> None:
    """Send a push about one of the user's patients, an anticoagulated one if there is any."""
    rows = await session.exec(
        select(User.id, Patient.id)
        .join_from(User, TeamMembership)
        .join(Patient, col(Patient.team_id) == TeamMembership.team_id)
        .where(User.push_token == token)
        .order_by(col(Patient.anticoagulant).desc())
    )
    row = rows.first()
    if row is None:
        raise NotFoundError("no user with patients has registered this push token")
    user_id, patient_id = row
    data = PushData(kind=kind, patient_id=patient_id)
    await enqueue_push(session, user_ids=[user_id], data=data, now=now)
