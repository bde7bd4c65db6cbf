from datetime import datetime
from uuid import UUID

from roundwell.attention.models import AttentionKind
from roundwell.schemas import ApiRequest, ApiResponse, RequiredNote


class AcknowledgementRequest(ApiRequest):
    id: UUID
    patient_id: UUID
    kind: AttentionKind
    subject_id: UUID
    note: RequiredNote


class AcknowledgementResponse(ApiResponse):
    id: UUID
    kind: AttentionKind
    subject_id: UUID
    note: str
    user_name: str
    acknowledged_at: datetime
