"""The addresses at which the simulated providers, push relay and SMTP sink receive messages."""

import email
import email.policy
import hashlib
import hmac
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Header, Request
from sqlmodel import col, select

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.deliveries.schemas import PushData, PushKind
from roundwell.deliveries.service import enqueue_push
from roundwell.errors import ApiError, NotFoundError, UnauthenticatedError
from roundwell.organisations.models import Provider, TeamMembership, User
from roundwell.patients.models import Patient
from roundwell_dev.records import get_record
from roundwell_dev.settings import SIGNING_SECRET
from roundwell_dev.state import ReceivedMail, ReceivedMessage, State

MAX_SIGNATURE_AGE_SECONDS = 300

router = APIRouter()


async def read_signed_body(
    request: Request,
    idempotency_key: Annotated[str, Header()],
    roundwell_timestamp: Annotated[int, Header()],
    roundwell_signature: Annotated[str, Header()],
    now: Now,
) -> Any:
    """Verify the signature as a real recipient would: without the server's own code."""
    content = f"{roundwell_timestamp}.{idempotency_key}.".encode() + await request.body()
    digest = hmac.new(SIGNING_SECRET.encode(), content, hashlib.sha256).hexdigest()
    if not hmac.compare_digest(roundwell_signature.encode(), f"sha256={digest}".encode()):
        raise UnauthenticatedError("Roundwell-Signature does not match the request")
    if abs(now.timestamp() - roundwell_timestamp) > MAX_SIGNATURE_AGE_SECONDS:
        raise UnauthenticatedError(f"Roundwell-Timestamp {roundwell_timestamp} is not recent")
    return await request.json()


SignedBody = Annotated[dict[str, Any], Depends(read_signed_body)]


@router.post("/providers/{provider_id}/messages", status_code=204)
async def receive_provider_message(
    provider_id: UUID,
    body: SignedBody,
    idempotency_key: Annotated[str, Header()],
    roundwell_topic: Annotated[str, Header()],
    session: Database,
    state: State,
    now: Now,
) -> None:
    provider = await get_record(session, Provider, provider_id)
    if provider.organisation_id in state.failing_organisation_ids:
        raise ApiError(503, "unavailable", "the dev console has started an outage")
    message = ReceivedMessage(
        provider_name=provider.name, topic=roundwell_topic, received_at=now, body=body
    )
    state.messages[provider.organisation_id].setdefault(idempotency_key, message)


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


@router.post("/mail", status_code=204)
async def receive_mail(source: Annotated[str, Body(embed=True)], state: State, now: Now) -> None:
    message = email.message_from_bytes(source.encode(), policy=email.policy.default)
    state.mail.appendleft(
        ReceivedMail(
            recipient=message["To"],
            subject=message["Subject"],
            body=message.get_content(),
            received_at=now,
        )
    )
