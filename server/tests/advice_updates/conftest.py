import pytest

from tests.support.anticoagulation import record_measurement


@pytest.fixture
async def earlier_measurement(nurse_client, anticoagulated_patient, anticoagulation_service):  # noqa: ARG001
    return await record_measurement(
        nurse_client, anticoagulated_patient, measuredAt="2027-01-04T09:00:00+01:00"
    )


@pytest.fixture
def list_doses(nurse_client, anticoagulated_patient):
    """Return the mg of each generated dose from Monday to Thursday."""

    async def list_generated_doses():
        response = await nurse_client.get(
            f"/patients/{anticoagulated_patient['id']}/administrations",
            params={"from": "2027-01-11", "to": "2027-01-14"},
        )
        return [administration["dose"] for administration in response.json()]

    return list_generated_doses
