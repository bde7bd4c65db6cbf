from fastapi import APIRouter

from roundwell.attention import service
from roundwell.attention.schemas import AcknowledgementRequest
from roundwell.auth.dependencies import CurrentUser
from roundwell.clock import Now
from roundwell.database import Database
from roundwell.schemas import WriteReceipt

router = APIRouter(tags=["attention"])


@router.post("/acknowledgements")
async def acknowledge_item(
    actor: CurrentUser, session: Database, now: Now, body: AcknowledgementRequest
) -> WriteReceipt:
    return await service.acknowledge_item(session, actor=actor, request=body, now=now)
