"""What the simulated parties received. It lives in memory, so a restart empties it."""

from collections import defaultdict, deque
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request

from roundwell.schemas import ApiResponse
from roundwell_dev.settings import DevSettings

MAX_MAIL_COUNT = 200


class ReceivedMessage(ApiResponse):
    provider_name: str
    topic: str
    received_at: datetime
    body: dict[str, Any]


class ReceivedMail(ApiResponse):
    recipient: str
    subject: str
    body: str
    received_at: datetime


@dataclass
class DevState:
    settings: DevSettings
    # Organisation id -> idempotency key -> message.
    messages: defaultdict[UUID, dict[str, ReceivedMessage]] = field(
        default_factory=lambda: defaultdict(dict)
    )
    pushes_by_token: defaultdict[str, list[dict[str, Any]]] = field(
        default_factory=lambda: defaultdict(list)
    )
    mail: deque[ReceivedMail] = field(default_factory=lambda: deque(maxlen=MAX_MAIL_COUNT))
    failing_organisation_ids: set[UUID] = field(default_factory=set)
    # Organisation id -> title of each prepared scenario, oldest first.
    scenario_titles: dict[UUID, str] = field(default_factory=dict)


async def get_dev_state(request: Request) -> DevState:
    state: DevState = request.app.state.dev
    return state


State = Annotated[DevState, Depends(get_dev_state)]
