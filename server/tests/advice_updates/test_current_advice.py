import asyncio

import pytest

from roundwell.administrations.daily_generation import generate_due_days
from tests.support.anticoagulation import (
    build_days,
    feed_advice,
    list_advice,
    list_measurements,
    record_measurement,
)
from tests.support.double_checks import list_check_statuses, post_decision, request_check
from tests.support.rounds import list_administrations

LATER_ISSUE_TIME = "2027-01-11T07:58:00+01:00"


async def test_advice_supplies_its_days_and_no_others(
    anticoagulation_client, measurement, list_doses, session_factory, clock
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(3, 1.5, 0))

    clock.advance(days=2)
    await generate_due_days(session_factory, now=clock.now)

    assert await list_doses() == [3, 1.5, 0, None]


async def test_new_advice_moves_the_previous_one_to_history(
    nurse_client, anticoagulation_client, anticoagulated_patient, earlier_measurement, measurement
):
    previous = await feed_advice(anticoagulation_client, earlier_measurement)

    new = await feed_advice(anticoagulation_client, measurement, issuedAt=LATER_ISSUE_TIME)

    history = await list_advice(nurse_client, anticoagulated_patient)
    assert [(advice["id"], advice["isCurrent"]) for advice in history] == [
        (new["id"], True),
        (previous["id"], False),
    ]


async def test_previous_advice_never_fills_a_gap(
    anticoagulation_client, earlier_measurement, measurement, list_doses
):
    await feed_advice(anticoagulation_client, earlier_measurement, days=build_days(3, 3))

    await feed_advice(anticoagulation_client, measurement, days=build_days(2, first_day=12))

    assert await list_doses() == [None, 2]


async def test_later_advice_for_an_older_measurement_goes_to_history(
    anticoagulation_client, earlier_measurement, measurement, list_doses
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(3, 3))

    receipt = await feed_advice(
        anticoagulation_client, earlier_measurement, days=build_days(6), issuedAt=LATER_ISSUE_TIME
    )

    assert receipt["isCurrent"] is False
    assert await list_doses() == [3, 3]


async def test_advice_for_the_history_is_not_pushed(
    anticoagulation_client, earlier_measurement, measurement, nurse, enable_push, list_pushes
):
    await feed_advice(anticoagulation_client, measurement)
    await enable_push(nurse)

    await feed_advice(anticoagulation_client, earlier_measurement)

    assert await list_pushes() == []


@pytest.mark.parametrize(
    ("second_issue_time", "expected_dose"),
    [("2027-01-11T06:54:00Z", 3), ("2027-01-11T06:55:00Z", 2), ("2027-01-11T06:56:00Z", 2)],
)
async def test_latest_issue_time_wins_for_one_measurement(
    anticoagulation_client, measurement, list_doses, second_issue_time, expected_dose
):
    await feed_advice(
        anticoagulation_client, measurement, days=build_days(3), issuedAt="2027-01-11T06:55:00Z"
    )

    await feed_advice(
        anticoagulation_client, measurement, days=build_days(2), issuedAt=second_issue_time
    )

    assert await list_doses() == [expected_dose, None]


async def test_latest_of_concurrent_messages_wins(anticoagulation_client, measurement, list_doses):
    await asyncio.gather(
        feed_advice(
            anticoagulation_client, measurement, days=build_days(2), issuedAt=LATER_ISSUE_TIME
        ),
        feed_advice(anticoagulation_client, measurement, days=build_days(3)),
    )

    assert await list_doses() == [2, None]


@pytest.mark.usefixtures("earlier_measurement")
async def test_advice_answers_its_measurement_and_earlier_ones(
    nurse_client, anticoagulation_client, anticoagulated_patient, measurement, send_deliveries
):
    await send_deliveries()

    await feed_advice(anticoagulation_client, measurement)

    measurements = await list_measurements(nurse_client, anticoagulated_patient)
    assert [item["adviceExpectedOn"] for item in measurements] == [None, None]


@pytest.mark.usefixtures("measurement")
async def test_advice_leaves_a_newer_measurement_pending(
    nurse_client,
    anticoagulation_client,
    anticoagulated_patient,
    earlier_measurement,
    send_deliveries,
):
    await send_deliveries()

    await feed_advice(anticoagulation_client, earlier_measurement)

    measurements = await list_measurements(nurse_client, anticoagulated_patient)
    assert [item["adviceExpectedOn"] for item in measurements] == ["2027-01-11", None]


async def test_advice_with_another_dose_voids_an_approval(
    nurse_client,
    checker_client,
    anticoagulation_client,
    anticoagulated_patient,
    measurement,
    checker,
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(3))
    [dose] = await list_administrations(nurse_client, anticoagulated_patient)
    await post_decision(checker_client, await request_check(nurse_client, dose, checker))

    await feed_advice(
        anticoagulation_client, measurement, days=build_days(2), issuedAt=LATER_ISSUE_TIME
    )

    assert await list_check_statuses(nurse_client, dose) == ["voided"]


async def test_advice_that_differs_from_the_given_dose_flags_it_without_a_second_row(
    nurse_client,
    checker_client,
    anticoagulation_client,
    anticoagulated_patient,
    measurement,
    checker,
    clock,
    post_action,
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(3))
    clock.set_local_time("2027-01-11 18:00")
    [dose] = await list_administrations(nurse_client, anticoagulated_patient)
    await post_decision(checker_client, await request_check(nurse_client, dose, checker))
    await post_action(dose, "given")

    await feed_advice(
        anticoagulation_client, measurement, days=build_days(2), issuedAt=clock.now.isoformat()
    )

    [flagged] = await list_administrations(nurse_client, anticoagulated_patient)
    assert (flagged["status"], flagged["dose"], flagged["laterAdvisedDose"]) == ("given", 3, 2)


async def test_days_that_downtime_left_out_keep_the_advice_of_that_time(
    anticoagulation_client, measurement, list_doses, clock
):
    await feed_advice(anticoagulation_client, measurement, days=build_days(3, 3, 3, 3))
    clock.set_local_time("2027-01-14 08:00")

    await feed_advice(
        anticoagulation_client,
        measurement,
        days=build_days(2, first_day=14),
        issuedAt=clock.now.isoformat(),
    )

    assert await list_doses() == [3, 3, 3, 2]


async def test_later_advice_for_another_patient_does_not_outrank_this_one(
    nurse_client, anticoagulation_client, linked_patient, earlier_measurement, list_doses
):
    other_measurement = await record_measurement(nurse_client, linked_patient)
    await feed_advice(anticoagulation_client, other_measurement, days=build_days(6, 6))

    await feed_advice(anticoagulation_client, earlier_measurement, days=build_days(3, 3))

    assert await list_doses() == [3, 3]


async def test_advice_leaves_the_value_of_another_patient_pending(
    nurse_client, anticoagulation_client, linked_patient, measurement, send_deliveries
):
    await record_measurement(nurse_client, linked_patient)
    await send_deliveries()

    await feed_advice(anticoagulation_client, measurement)

    [other_measurement] = await list_measurements(nurse_client, linked_patient)
    assert other_measurement["adviceExpectedOn"] == "2027-01-11"
