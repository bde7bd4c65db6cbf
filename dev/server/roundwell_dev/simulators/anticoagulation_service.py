"""The simulated anticoagulation service. It advises the doses it is given and calculates none."""

from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.advice_updates.intake import receive_advice
from roundwell.advice_updates.schemas import AdviceFeedReceipt, AdviceMessage
from roundwell.auth.dependencies import FeedProvider
from roundwell.feed_input import validate_feed_document

DEFAULT_DOSES_MG = [Decimal(3), Decimal("1.5")]
MEASUREMENT_INTERVAL = timedelta(days=14)


async def post_advice(
    session: AsyncSession,
    *,
    service: FeedProvider,
    measurement_id: UUID,
    doses_mg: list[Decimal],
    now: datetime,
) -> AdviceFeedReceipt:
    """Advise `doses_mg`, repeated, from today through the day of the next measurement."""
    today = now.astimezone(service.time_zone).date()
    document = {
        "id": uuid4(),
        "measurementId": measurement_id,
        "issuedAt": now,
        "days": [
            {"date": today + timedelta(days=index), "doseMg": doses_mg[index % len(doses_mg)]}
            for index in range(MEASUREMENT_INTERVAL.days + 1)
        ],
        "nextMeasurementDate": today + MEASUREMENT_INTERVAL,
        "targetRange": {"min": 2, "max": 3},
    }
    message = validate_feed_document(AdviceMessage, document)
    return await receive_advice(session, provider=service, message=message, now=now)
