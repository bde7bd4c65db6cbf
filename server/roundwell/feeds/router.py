from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse

from roundwell.auth.dependencies import CurrentPharmacy
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import ApiError, ErrorResponse
from roundwell.feed_input import FeedBody
from roundwell.feed_openapi import describe_content, describe_request_body
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir_intake import preview_fhir_message, receive_fhir_message
from roundwell.feeds.order_intake import receive_order_message
from roundwell.feeds.schemas import (
    FhirBody,
    FhirPreview,
    OperationOutcome,
    OrderFeedReceipt,
    OutcomeIssue,
)
from roundwell.orders.input import OrderMessage

FHIR_MEDIA_TYPE = "application/fhir+json"
FHIR_ROUTE_OPTIONS: dict[str, Any] = {
    "openapi_extra": describe_request_body(FhirBody, FHIR_MEDIA_TYPE),
    "responses": {
        422: {
            "description": "An OperationOutcome; plain JSON only for a body nested too deeply.",
            "content": describe_content(OperationOutcome, FHIR_MEDIA_TYPE),
            "model": ErrorResponse,
        }
    },
}

router = APIRouter(prefix="/feed", tags=["feeds"])


def build_outcome_response(error: ElementError) -> JSONResponse:
    issues = [
        OutcomeIssue(
            diagnostics=f"{issue.expression}: {issue.message}", expression=[issue.expression]
        )
        for issue in error.issues
    ]
    outcome = OperationOutcome(issue=issues).model_dump(by_alias=True)
    return JSONResponse(outcome, status_code=422, media_type=FHIR_MEDIA_TYPE)


@router.post(
    "/orders", response_model=OrderFeedReceipt, openapi_extra=describe_request_body(OrderMessage)
)
async def receive_orders(
    pharmacy: CurrentPharmacy, session: Database, now: Now, body: FeedBody
) -> OrderFeedReceipt | JSONResponse:
    """All or nothing. The team is told about a refused message for a known patient."""
    result = await receive_order_message(session, pharmacy=pharmacy, body=body, now=now)
    return result.to_response() if isinstance(result, ApiError) else result


@router.post("/fhir", response_model=OrderFeedReceipt, **FHIR_ROUTE_OPTIONS)
async def receive_fhir(
    pharmacy: CurrentPharmacy, session: Database, now: Now, body: FeedBody
) -> OrderFeedReceipt | JSONResponse:
    """All or nothing. The team is told about a refused message for a known patient."""
    result = await receive_fhir_message(session, pharmacy=pharmacy, body=body, now=now)
    return build_outcome_response(result) if isinstance(result, ElementError) else result


@router.post("/fhir/preview", response_model=FhirPreview, **FHIR_ROUTE_OPTIONS)
async def preview_fhir(
    pharmacy: CurrentPharmacy, session: Database, now: Now, body: FeedBody
) -> FhirPreview | JSONResponse:
    """Shows how a message is read. Stores nothing and resolves no patient."""
    result = await preview_fhir_message(session, pharmacy=pharmacy, body=body, now=now)
    return build_outcome_response(result) if isinstance(result, ElementError) else result
