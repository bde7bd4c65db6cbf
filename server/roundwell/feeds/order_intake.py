"""Receiving a message in the feed's own order format."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.administrations.order_messages import apply_order_message
from roundwell.auth.dependencies import FeedProvider
from roundwell.errors import InvalidFieldsError
from roundwell.feed_input import parse_feed_body, validate_feed_document
from roundwell.feeds.mentions import find_order_mentions
from roundwell.feeds.refusals import record_refusals
from roundwell.feeds.schemas import OrderFeedReceipt
from roundwell.orders.input import OrderMessage


async def receive_order_message(
    session: AsyncSession, *, pharmacy: FeedProvider, body: bytes, now: datetime
) -> OrderFeedReceipt | InvalidFieldsError:
    """Store all of the message or none of it. A refusal is returned, so that its record commits."""
    try:
        message = validate_feed_document(OrderMessage, parse_feed_body(body))
        async with session.begin_nested():
            await apply_order_message(
                session,
                pharmacy_id=pharmacy.id,
                organisation_id=pharmacy.organisation_id,
                message=message,
                now=now,
            )
    except InvalidFieldsError as error:
        mentions = find_order_mentions(body)
        await record_refusals(session, pharmacy=pharmacy, mentions=mentions, now=now)
        return error
    return OrderFeedReceipt(
        care_number=message.patient.care_number,
        pharmacy_refs=[order.pharmacy_ref for order in message.orders],
    )
