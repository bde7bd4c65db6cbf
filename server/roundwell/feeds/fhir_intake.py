"""Receiving a FHIR message: map it onto order messages, and store or preview those."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import FeedProvider
from roundwell.errors import InvalidFieldsError
from roundwell.feed_input import parse_feed_body
from roundwell.feeds.fhir.allergies import merge_allergies
from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.message import Message, read_message
from roundwell.feeds.fhir.orders import MappedRequest, MappingContext, map_requests
from roundwell.feeds.fhir.patient import read_single_subject
from roundwell.feeds.fhir_storage import store_fhir_message
from roundwell.feeds.mentions import find_fhir_mentions
from roundwell.feeds.refusals import record_refusals
from roundwell.feeds.schemas import FhirPreview, OrderFeedReceipt
from roundwell.organisations.models import Organisation
from roundwell.organisations.round_times import resolve_round_times


def map_body(
    body: bytes, pharmacy: FeedProvider, organisation: Organisation, now: datetime
) -> tuple[Message, list[MappedRequest]]:
    try:
        message = read_message(parse_feed_body(body))
    except InvalidFieldsError as error:
        raise ElementError("Resource", str(error)) from error
    context = MappingContext(
        time_zone=pharmacy.time_zone,
        round_times=resolve_round_times(organisation.round_times),
        received_on=now.astimezone(pharmacy.time_zone).date(),
    )
    return message, map_requests(message, context)


async def preview_fhir_message(
    session: AsyncSession, *, pharmacy: FeedProvider, body: bytes, now: datetime
) -> FhirPreview | ElementError:
    organisation = await session.get_one(Organisation, pharmacy.organisation_id)
    try:
        message, requests = map_body(body, pharmacy, organisation, now)
        merge_allergies(message, None)
    except ElementError as error:
        return error
    return FhirPreview(
        orders=[order for request in requests for order in request.orders],
        stopped_requests=[request.request_ref for request in requests if not request.orders],
    )


async def receive_fhir_message(
    session: AsyncSession, *, pharmacy: FeedProvider, body: bytes, now: datetime
) -> OrderFeedReceipt | ElementError:
    """Store all of the message or none of it. A refusal is returned, so that its record commits."""
    organisation = await session.get_one(Organisation, pharmacy.organisation_id)
    care_number_system = organisation.care_number_system
    try:
        message, requests = map_body(body, pharmacy, organisation, now)
        subject = read_single_subject(message, care_number_system)
        async with session.begin_nested():
            return await store_fhir_message(
                session,
                pharmacy=pharmacy,
                message=message,
                subject=subject,
                requests=requests,
                now=now,
            )
    except ElementError as error:
        mentions = find_fhir_mentions(body, care_number_system)
        await record_refusals(session, pharmacy=pharmacy, mentions=mentions, now=now)
        return error
