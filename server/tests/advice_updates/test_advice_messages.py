import asyncio
from datetime import date, timedelta
from uuid import uuid4

import pytest

from roundwell.audit.models import AuditEntry
from tests.support.anticoagulation import build_days, feed_advice, list_advice, post_advice
from tests.support.rounds import read_error, read_invalid_fields


def build_period(day_count):
    dates = (date(2027, 1, 11) + timedelta(days=offset) for offset in range(day_count))
    return [{"date": day.isoformat(), "doseMg": 3} for day in dates]


async def test_advice_is_stored_with_its_days_in_order(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement
):
    await feed_advice(
        anticoagulation_client,
        measurement,
        days=build_days(10, 1.5, 0)[::-1],
        targetRange={"min": 2.5, "max": 3.5},
    )

    [advice] = await list_advice(nurse_client, anticoagulated_patient)

    assert advice["days"] == build_days(10, 1.5, 0)
    assert advice["targetRange"] == {"min": 2.5, "max": 3.5}
    assert (advice["inrValue"], advice["nextMeasurementDate"]) == (2.7, "2027-01-18")
    assert (advice["isCurrent"], advice["isNew"], advice["readBy"]) == (True, True, None)


async def test_ordinary_spellings_give_the_same_advice(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement
):
    await feed_advice(
        anticoagulation_client,
        measurement,
        measurementId=f" {measurement['id'].upper()} ",
        days=[{"Date": " 2027-01-11 ", "dose_mg": "1,5"}],
        targetRange=None,
    )

    [advice] = await list_advice(nurse_client, anticoagulated_patient)

    assert advice["days"] == [{"date": "2027-01-11", "doseMg": 1.5}]


async def test_advice_may_cover_120_days(anticoagulation_client, measurement):
    response = await post_advice(anticoagulation_client, measurement, days=build_period(120))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"days": build_days(3) + build_days(2)}, "days"),
        ({"days": []}, "days"),
        ({"days": build_period(121)}, "days"),
        ({"days": build_days(3, -1)}, "days[1].doseMg"),
        ({"days": build_days(101)}, "days[0].doseMg"),
        ({"days": build_days(None)}, "days[0].doseMg"),
        ({"days": build_days(True)}, "days[0].doseMg"),
        ({"days": [{"date": "2027-01-11", "doseMg": 3, "tablets": 1}]}, "days[0].tablets"),
        ({"measurementId": "00000000-0000-4000-8000-000000000000"}, "measurementId"),
        ({"issuedAt": "2027-01-11T08:02:01+01:00"}, "issuedAt"),
        ({"targetRange": {"min": 3, "max": 2}}, "targetRange.max"),
    ],
)
async def test_invalid_advice_is_refused_and_changes_nothing(
    nurse_client,
    anticoagulation_client,
    anticoagulated_patient,
    measurement,
    fields,
    expected_field,
):
    response = await post_advice(anticoagulation_client, measurement, **fields)

    assert read_invalid_fields(response) == [expected_field]
    assert await list_advice(nurse_client, anticoagulated_patient) == []


async def test_concurrent_replays_push_once_to_the_team(
    anticoagulation_client, measurement, nurse, other_team_user, enable_push, list_pushes
):
    await enable_push(nurse)
    await enable_push(other_team_user)
    advice_id = str(uuid4())

    await asyncio.gather(
        *(feed_advice(anticoagulation_client, measurement, id=advice_id) for _ in range(3))
    )

    expected_data = {
        "kind": "advice_received",
        "patientId": measurement["patientId"],
        "administrationId": None,
    }
    assert await list_pushes() == [("Nora Visser", expected_data)]


async def test_replay_may_spell_numbers_and_instants_differently(
    anticoagulation_client, measurement
):
    advice = await feed_advice(anticoagulation_client, measurement, days=build_days(3))

    response = await post_advice(
        anticoagulation_client,
        measurement,
        id=advice["id"],
        days=build_days(3.0),
        issuedAt="2027-01-11T06:55:00Z",
    )

    assert response.json() == advice


async def test_same_id_with_another_dose_is_refused(anticoagulation_client, measurement):
    advice = await feed_advice(anticoagulation_client, measurement, days=build_days(3))

    response = await post_advice(
        anticoagulation_client, measurement, id=advice["id"], days=build_days(2)
    )

    assert read_error(response) == (409, "id_already_used")


async def test_advice_is_audited(
    anticoagulation_client, anticoagulation_service, measurement, list_rows
):
    advice = await feed_advice(anticoagulation_client, measurement)

    [entry] = await list_rows(AuditEntry, AuditEntry.subject_id == advice["id"])

    assert (entry.action, entry.provider_id) == ("advice_received", anticoagulation_service.id)


async def test_pharmacy_cannot_post_advice(pharmacy_client, measurement):
    assert (await post_advice(pharmacy_client, measurement)).status_code == 403


async def test_service_of_other_organisation_does_not_know_the_measurement(
    other_organisation_anticoagulation_client, measurement
):
    response = await post_advice(other_organisation_anticoagulation_client, measurement)

    assert read_invalid_fields(response) == ["measurementId"]
