from typing import Literal
from uuid import UUID

from pydantic import Field

from roundwell.schemas import ApiRequest, ApiResponse, OptionalNote, Quantity


class DoubleCheckRequest(ApiRequest):
    id: UUID
    administration_id: UUID
    checker_id: UUID
    photo_id: UUID | None = None
    dose: Quantity | None = Field(
        default=None, description="The mg named by phone, on a day that no advice covers."
    )


class DecisionRequest(ApiRequest):
    decision: Literal["approved", "rejected"]
    note: OptionalNote = None


class CheckerResponse(ApiResponse):
    id: UUID
    name: str


class PhotoReceipt(ApiResponse):
    id: UUID
