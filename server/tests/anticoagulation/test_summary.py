import pytest

from tests.support.anticoagulation import feed_advice, post_retraction, record_measurement
from tests.support.rounds import get_snapshot

TARGET_RANGE = {"min": 2.0, "max": 3.0}


@pytest.fixture
def record_value(nurse_client, anticoagulated_patient):
    async def record(day, value):
        return await record_measurement(
            nurse_client, anticoagulated_patient, value=value, measuredAt=f"{day}T06:00:00Z"
        )

    return record


@pytest.fixture
def get_summary(nurse_client, anticoagulated_patient):
    async def get():
        return (await get_snapshot(nurse_client, anticoagulated_patient))["anticoagulation"]

    return get


async def test_summary_is_empty_without_values(get_summary):
    expected = {"measurements": [], "currentAdvice": None, "timeInRangePercent": None}
    assert await get_summary() == expected


async def test_summary_covers_six_months(record_value, get_summary):
    await record_value("2026-07-10", 2.1)
    await record_value("2026-07-12", 2.2)

    assert [item["value"] for item in (await get_summary())["measurements"]] == [2.2]


async def test_time_in_range_uses_the_target_of_the_current_advice(
    anticoagulation_client, record_value, get_summary
):
    await record_value("2026-12-01", 2.5)
    latest = await record_value("2026-12-31", 3.5)

    await feed_advice(anticoagulation_client, latest, targetRange=TARGET_RANGE)

    assert (await get_summary())["timeInRangePercent"] == 50


async def test_time_in_range_has_no_default_target(
    anticoagulation_client, record_value, get_summary
):
    await record_value("2026-12-01", 2.5)
    latest = await record_value("2026-12-31", 2.5)

    await feed_advice(anticoagulation_client, latest)

    assert (await get_summary())["timeInRangePercent"] is None


async def test_time_in_range_ignores_retracted_value(
    nurse_client, anticoagulation_client, record_value, get_summary
):
    await record_value("2026-12-01", 2.5)
    await post_retraction(nurse_client, await record_value("2026-12-15", 4.4))
    latest = await record_value("2026-12-31", 2.5)

    await feed_advice(anticoagulation_client, latest, targetRange=TARGET_RANGE)

    assert (await get_summary())["timeInRangePercent"] == 100


async def test_current_advice_is_the_one_for_the_latest_value(
    anticoagulation_client, record_value, get_summary
):
    await feed_advice(
        anticoagulation_client,
        await record_value("2026-12-01", 2.5),
        issuedAt="2026-12-01T12:00:00Z",
    )

    latest = await feed_advice(anticoagulation_client, await record_value("2027-01-11", 3.5))

    assert (await get_summary())["currentAdvice"]["id"] == latest["id"]
