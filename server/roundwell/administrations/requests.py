"""Request bodies. The response bodies are in `schemas.py`."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from roundwell.administrations.models import NotGivenReason
from roundwell.orders.input import Strength
from roundwell.schemas import (
    ApiRequest,
    Instant,
    OptionalNote,
    Quantity,
    RequiredNote,
    ShortText,
    Version,
)

SHOWN_VALUE_DESCRIPTION = "As the phone showed it. The dose is cancelled if the order differs."


class Action(StrEnum):
    GIVEN = "given"
    NOT_GIVEN = "not_given"
    POSTPONE = "postpone"
    # Given without a double check: stores a report and leaves the status.
    REPORT_GIVEN = "report_given"


class ActRequest(ApiRequest):
    id: UUID
    version: Version
    action: Action
    acted_at: Instant
    reason: NotGivenReason | None = None
    note: OptionalNote = None
    postpone_minutes: int | None = Field(default=None, ge=1, le=60)
    dose: Quantity | None = Field(
        default=None, description="The mg named by phone, on a day that no advice covers."
    )
    is_early_confirmed: bool = False
    is_outdated_confirmed: bool = False
    is_limit_confirmed: bool = False


class CorrectionRequest(ApiRequest):
    id: UUID
    version: Version
    status: Literal["given", "not_given", "due"] = Field(
        description="due reopens a dose that was signed by mistake."
    )
    acted_at: Instant
    correction_reason: RequiredNote
    reason: NotGivenReason | None = None
    note: OptionalNote = None
    dose: Quantity | None = None


class AsNeededDoseRequest(ApiRequest):
    """Creates an open administration with this id, which is then checked and signed as usual."""

    id: UUID
    order_id: UUID
    dose: Quantity
    strength: Strength | None = Field(default=None, description=SHOWN_VALUE_DESCRIPTION)
    unit: ShortText | None = Field(default=None, description=SHOWN_VALUE_DESCRIPTION)
    indication: ShortText
    prepared_at: Instant


class EffectRequest(ApiRequest):
    id: UUID
    effect: RequiredNote
    noted_at: Instant
