import asyncio
from contextlib import asynccontextmanager
from unittest.mock import Mock
from uuid import uuid4

import httpx
import pytest

from roundwell.anticoagulation.sending import send_unaddressed_measurements
from roundwell.organisations.models import Provider, ProviderKind
from tests.support.anticoagulation import (
    feed_advice,
    list_measurements,
    post_resend,
    post_retraction,
    record_measurement,
)
from tests.support.deliveries import list_received_bodies
from tests.support.rounds import get_snapshot


@pytest.fixture
def get_measurement(nurse_client, anticoagulated_patient):
    async def get():
        [measurement] = await list_measurements(nurse_client, anticoagulated_patient)
        return measurement

    return get


@pytest.fixture
async def failed_measurement(measurement, provider_endpoints, send_deliveries):
    """The first attempt has failed, and the service has recovered since."""
    provider_endpoints["anticoagulation"].respond(503)
    await send_deliveries()
    provider_endpoints["anticoagulation"].respond(200)
    return measurement


@pytest.fixture
def create_service(create_provider, organisation):
    async def create(delivery_url="https://anticoagulation.test/messages"):
        return await create_provider(
            organisation,
            ProviderKind.ANTICOAGULATION,
            "New Service",
            delivery_url=delivery_url,
            signing_secret="new-signing-secret",
        )

    return create


@pytest.mark.usefixtures("measurement")
async def test_value_is_sent_once_the_service_answers_2xx(send_deliveries, get_measurement):
    await send_deliveries()

    measurement = await get_measurement()
    assert (measurement["sendStatus"], measurement["sentAt"]) == ("sent", "2027-01-11T07:00:00Z")


@pytest.mark.usefixtures("measurement")
@pytest.mark.parametrize(
    ("local_time", "expected_date"),
    [
        ("2027-01-11 13:59:59", "2027-01-11"),
        ("2027-01-11 14:00:00", "2027-01-12"),
        ("2027-01-12 00:30:00", "2027-01-12"),
    ],
)
async def test_advice_date_follows_from_the_local_send_time_and_the_cut_off(
    send_deliveries, get_measurement, clock, local_time, expected_date
):
    clock.set_local_time(local_time)

    await send_deliveries()

    assert (await get_measurement())["adviceExpectedOn"] == expected_date


async def test_advice_that_precedes_the_answer_leaves_nothing_pending(
    anticoagulation_client, measurement, send_deliveries, get_measurement
):
    await feed_advice(anticoagulation_client, measurement)

    await send_deliveries()

    assert (await get_measurement())["adviceExpectedOn"] is None


@pytest.mark.usefixtures("failed_measurement")
async def test_error_response_fails_the_value_without_pending_advice(get_measurement):
    measurement = await get_measurement()

    assert (measurement["sendStatus"], measurement["adviceExpectedOn"]) == ("failed", None)


@pytest.mark.usefixtures("measurement")
async def test_timeout_fails_the_value(provider_endpoints, send_deliveries, get_measurement):
    provider_endpoints["anticoagulation"].side_effect = httpx.ReadTimeout

    await send_deliveries()

    assert (await get_measurement())["sendStatus"] == "failed"


@pytest.mark.usefixtures("failed_measurement")
async def test_failed_value_is_retried_in_the_background(send_deliveries, get_measurement, clock):
    clock.advance(minutes=1)

    await send_deliveries()

    assert (await get_measurement())["sendStatus"] == "sent"


async def test_send_again_repeats_the_message_now_with_the_same_key(
    nurse_client, failed_measurement, provider_endpoints, send_deliveries, get_measurement
):
    response = await post_resend(nurse_client, failed_measurement)
    await send_deliveries()

    first, second = (call.request for call in provider_endpoints["anticoagulation"].calls)
    assert second.headers["Idempotency-Key"] == first.headers["Idempotency-Key"]
    assert response.json()["sendStatus"] == "queued"
    assert (await get_measurement())["sendStatus"] == "sent"


async def test_send_again_during_an_outage_fails_again(
    nurse_client, failed_measurement, provider_endpoints, send_deliveries, get_measurement
):
    provider_endpoints["anticoagulation"].respond(503)

    await post_resend(nurse_client, failed_measurement)
    await send_deliveries()

    assert (await get_measurement())["sendStatus"] == "failed"


async def test_send_again_does_not_repeat_a_sent_value(
    nurse_client, measurement, provider_endpoints, send_deliveries
):
    await send_deliveries()

    response = await post_resend(nurse_client, measurement)
    await send_deliveries()

    assert response.json()["sendStatus"] == "sent"
    assert provider_endpoints["anticoagulation"].call_count == 1


@pytest.mark.usefixtures("anticoagulation_service")
async def test_concurrent_replays_send_one_message(
    nurse_client, anticoagulated_patient, provider_endpoints, send_deliveries
):
    fields = {"id": str(uuid4())}
    await asyncio.gather(
        *(record_measurement(nurse_client, anticoagulated_patient, **fields) for _ in range(3))
    )

    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 1


async def test_value_fails_when_the_organisation_has_no_service(
    nurse_client, anticoagulated_patient
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)

    assert measurement["sendStatus"] == "failed"


async def test_two_workers_send_a_value_once_to_a_service_that_is_added_later(
    nurse_client,
    anticoagulated_patient,
    create_service,
    session_factory,
    clock,
    provider_endpoints,
    send_deliveries,
):
    await record_measurement(nurse_client, anticoagulated_patient)
    await create_service()

    await asyncio.gather(
        *(send_unaddressed_measurements(session_factory, now=clock.now) for _ in range(2))
    )
    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 1


async def test_send_again_reaches_a_service_that_is_added_later(
    nurse_client, anticoagulated_patient, create_service, send_deliveries, get_measurement
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)
    await create_service()

    await post_resend(nurse_client, measurement)
    await send_deliveries()

    assert (await get_measurement())["sendStatus"] == "sent"


async def test_value_stays_failed_until_the_service_has_an_address(
    nurse_client,
    anticoagulated_patient,
    create_service,
    session_factory,
    clock,
    send_deliveries,
    get_measurement,
):
    service = await create_service(delivery_url=None)
    await record_measurement(nurse_client, anticoagulated_patient)
    await send_deliveries()
    status_without_address = (await get_measurement())["sendStatus"]
    async with session_factory.begin() as session:
        stored_service = await session.get_one(Provider, service.id)
        stored_service.delivery_url = "https://anticoagulation.test/messages"
    clock.advance(minutes=1)

    await send_deliveries()

    assert (status_without_address, (await get_measurement())["sendStatus"]) == ("failed", "sent")


@pytest.mark.usefixtures("measurement")
async def test_pharmacy_gets_nothing_by_default(provider_endpoints, send_deliveries):
    await send_deliveries()

    assert provider_endpoints["pharmacy"].call_count == 0


@pytest.mark.usefixtures("anticoagulation_service")
async def test_pharmacy_gets_a_shared_value_without_the_remarks(
    nurse_client, anticoagulated_patient, provider_endpoints, send_deliveries
):
    await record_measurement(
        nurse_client, anticoagulated_patient, isSharedWithPharmacy=True, remarks=["bleeding"]
    )

    await send_deliveries()

    [observation] = list_received_bodies(provider_endpoints["pharmacy"])
    assert observation["valueQuantity"]["value"] == 2.7
    assert "note" not in observation


@pytest.mark.usefixtures("anticoagulation_service")
async def test_answer_of_the_pharmacy_does_not_mark_the_value_as_sent(
    nurse_client, anticoagulated_patient, provider_endpoints, send_deliveries, get_measurement
):
    provider_endpoints["anticoagulation"].respond(503)
    await record_measurement(nurse_client, anticoagulated_patient, isSharedWithPharmacy=True)

    await send_deliveries()

    measurement = await get_measurement()
    assert (measurement["sendStatus"], measurement["sentAt"]) == ("failed", None)


async def test_worker_does_not_requeue_a_value_that_was_sent_since_its_query(
    nurse_client,
    anticoagulated_patient,
    create_service,
    session_factory,
    clock,
    send_deliveries,
    get_measurement,
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)
    await create_service()

    @asynccontextmanager
    async def begin_after_sending():
        await post_resend(nurse_client, measurement)
        await send_deliveries()
        async with session_factory.begin() as session:
            yield session

    delayed_factory = Mock(side_effect=session_factory, begin=begin_after_sending)

    await send_unaddressed_measurements(delayed_factory, now=clock.now)

    assert (await get_measurement())["sendStatus"] == "sent"


@pytest.mark.usefixtures("other_organisation_anticoagulation_client")
async def test_value_is_not_sent_to_the_service_of_another_organisation(
    nurse_client, anticoagulated_patient
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)

    assert measurement["sendStatus"] == "failed"


async def test_value_retracted_before_there_was_a_service_is_never_sent(
    nurse_client, anticoagulated_patient, create_service, provider_endpoints, send_deliveries
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)
    await post_retraction(nurse_client, measurement)
    await create_service()

    await post_resend(nurse_client, measurement)
    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 0


async def test_value_that_is_newer_than_the_advice_awaits_advice(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement, send_deliveries
):
    await feed_advice(anticoagulation_client, measurement)
    await record_measurement(
        nurse_client, anticoagulated_patient, measuredAt="2027-01-11T08:00:00+01:00"
    )

    await send_deliveries()

    measurements = await list_measurements(nurse_client, anticoagulated_patient)
    assert [item["adviceExpectedOn"] for item in measurements] == ["2027-01-11", None]


async def test_retracted_value_without_a_service_does_not_change_its_patient_on_each_run(
    nurse_client, anticoagulated_patient, create_service, session_factory, clock
):
    measurement = await record_measurement(nurse_client, anticoagulated_patient)
    await post_retraction(nurse_client, measurement)
    await create_service()
    expected = (await get_snapshot(nurse_client, anticoagulated_patient))["revision"]

    await send_unaddressed_measurements(session_factory, now=clock.now)

    assert (await get_snapshot(nurse_client, anticoagulated_patient))["revision"] == expected


async def test_earlier_value_reaches_a_new_service_that_already_has_a_later_one(
    nurse_client,
    anticoagulated_patient,
    create_service,
    session_factory,
    clock,
    provider_endpoints,
    send_deliveries,
):
    await record_measurement(nurse_client, anticoagulated_patient)
    await create_service()
    await record_measurement(nurse_client, anticoagulated_patient, value=3.1)

    await send_unaddressed_measurements(session_factory, now=clock.now)
    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 2


async def test_value_without_a_service_does_not_change_its_patient_on_each_run(
    nurse_client, anticoagulated_patient, session_factory, clock
):
    await record_measurement(nurse_client, anticoagulated_patient)
    expected = (await get_snapshot(nurse_client, anticoagulated_patient))["revision"]

    await send_unaddressed_measurements(session_factory, now=clock.now)

    assert (await get_snapshot(nurse_client, anticoagulated_patient))["revision"] == expected


@pytest.mark.usefixtures("failed_measurement")
async def test_worker_keeps_the_backoff_of_a_failed_value(
    session_factory, clock, provider_endpoints, send_deliveries
):
    await send_unaddressed_measurements(session_factory, now=clock.now)
    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 1


async def test_value_shared_with_the_pharmacy_reaches_a_service_that_is_added_later(
    nurse_client,
    anticoagulated_patient,
    create_service,
    session_factory,
    clock,
    provider_endpoints,
    send_deliveries,
):
    await record_measurement(nurse_client, anticoagulated_patient, isSharedWithPharmacy=True)
    await create_service()

    await send_unaddressed_measurements(session_factory, now=clock.now)
    await send_deliveries()

    assert provider_endpoints["anticoagulation"].call_count == 1
