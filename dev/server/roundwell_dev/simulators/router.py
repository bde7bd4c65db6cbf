"""The addresses at which the simulated providers and the SMTP sink receive messages."""

import email
import email.policy
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Header

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import ApiError
from roundwell.organisations.models import Provider
from roundwell_dev.records import get_record
from roundwell_dev.simulators.signatures import SignedBody
from roundwell_dev.state import ReceivedMail, ReceivedMessage, State

router = APIRouter()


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
