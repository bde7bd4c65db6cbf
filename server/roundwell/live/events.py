"""The notifications that database triggers send on commit. The migrations define the triggers."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, TypeAdapter

CHANNEL = "roundwell_live"


class PatientChanged(BaseModel):
    """A patient's revision or team changed."""

    type: Literal["patient_changed"]
    patient_id: UUID
    revision: int
    # The team before and after the change; null while unlinked.
    team_ids: set[UUID | None]


class AccessChanged(BaseModel):
    """A sign-in session of this user was revoked, or the user's teams changed."""

    type: Literal["access_changed"]
    user_id: UUID


LiveEvent = PatientChanged | AccessChanged
EVENT_ADAPTER: TypeAdapter[LiveEvent] = TypeAdapter(
    Annotated[LiveEvent, Field(discriminator="type")]
)
