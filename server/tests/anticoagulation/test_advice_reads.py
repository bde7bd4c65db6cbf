import pytest

from roundwell.audit.models import AuditEntry
from tests.support.anticoagulation import feed_advice, list_advice


@pytest.fixture
async def advice(anticoagulation_client, measurement):
    return await feed_advice(anticoagulation_client, measurement)


async def post_read_mark(client, advice):
    return await client.post(f"/advice/{advice['id']}/read")


async def test_reading_records_the_reader(nurse_client, nurse, advice):
    result = (await post_read_mark(nurse_client, advice)).json()

    assert (result["readBy"], result["readByName"]) == (str(nurse.id), "Nora Visser")
    assert (result["readAt"], result["isNew"]) == ("2027-01-11T07:00:00Z", False)


async def test_first_reader_stays_recorded(nurse_client, checker_client, advice, clock):
    await post_read_mark(nurse_client, advice)
    clock.advance(minutes=5)

    result = (await post_read_mark(checker_client, advice)).json()

    assert (result["readByName"], result["readAt"]) == ("Nora Visser", "2027-01-11T07:00:00Z")


async def test_advice_stays_new_for_other_users(
    nurse_client, checker_client, anticoagulated_patient, advice
):
    await post_read_mark(nurse_client, advice)

    [listed] = await list_advice(checker_client, anticoagulated_patient)

    assert listed["isNew"] is True


async def test_repeated_reading_is_audited_once(nurse_client, advice, list_rows):
    await post_read_mark(nurse_client, advice)

    response = await post_read_mark(nurse_client, advice)

    assert response.status_code == 200
    assert len(await list_rows(AuditEntry, AuditEntry.action == "advice_read")) == 1


async def test_outsider_cannot_read(outsider_client, advice):
    assert (await post_read_mark(outsider_client, advice)).status_code == 404


async def test_receipt_holds_the_advice_that_was_read(
    nurse_client, anticoagulation_client, measurement
):
    first = await feed_advice(anticoagulation_client, measurement)
    second = await feed_advice(anticoagulation_client, measurement, issuedAt="2027-01-11T07:00:00Z")

    receipts = [await post_read_mark(nurse_client, advice) for advice in (first, second)]

    assert [receipt.json()["id"] for receipt in receipts] == [first["id"], second["id"]]


@pytest.mark.usefixtures("advice")
async def test_list_holds_no_advice_of_another_patient(nurse_client, linked_patient):
    assert await list_advice(nurse_client, linked_patient) == []


async def test_later_advice_is_new_for_the_reader_of_the_earlier_one(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement, advice
):
    await post_read_mark(nurse_client, advice)

    later = await feed_advice(anticoagulation_client, measurement, issuedAt="2027-01-11T07:00:00Z")

    listed = await list_advice(nurse_client, anticoagulated_patient)
    assert [item["id"] for item in listed if item["isNew"]] == [later["id"]]
