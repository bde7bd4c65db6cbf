from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

from roundwell.orders.input import OrderInput
from roundwell.schemas import ApiResponse


class OrderFeedReceipt(ApiResponse):
    care_number: str
    pharmacy_refs: list[str] = Field(description="The orders that the message holds.")


class FhirBody(BaseModel):
    """A FHIR R4 resource. docs/integration.md lists the supported elements."""

    model_config = ConfigDict(extra="allow")

    resource_type: Literal["MedicationRequest", "Bundle"] = Field(alias="resourceType")


class FhirPreview(ApiResponse):
    orders: list[OrderInput]
    stopped_requests: list[str] = Field(description="The requests whose orders would be stopped.")


class OutcomeIssue(ApiResponse):
    severity: Literal["error"] = "error"
    code: Literal["processing"] = "processing"
    diagnostics: str
    expression: list[str]


class OperationOutcome(ApiResponse):
    resource_type: Literal["OperationOutcome"] = "OperationOutcome"
    issue: list[OutcomeIssue]
