from uuid import UUID

from fastapi import APIRouter

from roundwell.advice_updates import intake, retraction
from roundwell.advice_updates.schemas import AdviceFeedReceipt, AdviceMessage
from roundwell.anticoagulation.schemas import InrResponse
from roundwell.auth.dependencies import CurrentAnticoagulationService, CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.feed_input import FeedDocument, validate_feed_document
from roundwell.feed_openapi import describe_request_body

router = APIRouter(tags=["anticoagulation"])


@router.post("/feed/advice", openapi_extra=describe_request_body(AdviceMessage))
async def receive_advice(
    provider: CurrentAnticoagulationService, session: Database, now: Now, document: FeedDocument
) -> AdviceFeedReceipt:
    """409: id_already_used (the same id with other content), measurement_retracted."""
    message = validate_feed_document(AdviceMessage, document)
    return await intake.receive_advice(session, provider=provider, message=message, now=now)


@router.post("/inr/{measurement_id}/retract")
async def retract_measurement(
    actor: CurrentUser, session: Database, now: Now, measurement_id: UUID
) -> InrResponse:
    """Author or coordinator. From here on, sendStatus is that of the retraction."""
    return await retraction.retract_measurement(
        session, actor=actor, measurement_id=measurement_id, now=now
    )
