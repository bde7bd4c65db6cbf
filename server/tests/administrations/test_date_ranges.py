import pytest

from tests.support.rounds import build_order, read_invalid_fields, read_json


@pytest.fixture
async def get_range(create_linked_patient, nurse_client):
    patient = await create_linked_patient(build_order())

    async def get(from_date, to_date):
        path = f"/patients/{patient['id']}/administrations"
        return await nurse_client.get(path, params={"from": from_date, "to": to_date})

    return get


async def test_range_of_93_days_includes_both_ends(get_range):
    rows = read_json(await get_range("2026-10-12", "2027-01-12"))

    assert [row["scheduledDate"] for row in rows] == ["2027-01-11", "2027-01-12"]


async def test_range_of_94_days_is_refused(get_range):
    assert read_invalid_fields(await get_range("2026-10-11", "2027-01-12")) == ["to"]


async def test_reversed_range_is_refused(get_range):
    assert read_invalid_fields(await get_range("2027-01-12", "2027-01-11")) == ["to"]
