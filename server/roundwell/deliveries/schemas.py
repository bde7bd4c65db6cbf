from enum import StrEnum
from uuid import UUID

from roundwell.schemas import ApiResponse


class PushKind(StrEnum):
    CHECK_REQUESTED = "check_requested"
    CHECK_DECIDED = "check_decided"
    ADVICE_RECEIVED = "advice_received"
    ANNOUNCEMENT_POSTED = "announcement_posted"
    ATTENTION_NEEDED = "attention_needed"


class PushData(ApiResponse):
    """The data of a notification: ids only, because it passes through third parties."""

    kind: PushKind
    patient_id: UUID
    administration_id: UUID | None = None
