"""Each pharmacy keeps its own list of a patient's allergies, and the team sees all of them."""

import pytest

from tests.support.rounds import build_message, get_snapshot, read_json


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(allergies=["Penicillin"])


@pytest.fixture
def send_second_pharmacy_allergies(second_pharmacy_client):
    async def send(allergies):
        read_json(
            await second_pharmacy_client.post(
                "/feed/orders", json=build_message(allergies=allergies)
            )
        )

    return send


@pytest.mark.parametrize(
    ("second_list", "expected"),
    [([], ["Penicillin"]), (["penicillin", "Latex"], ["Penicillin", "Latex"])],
)
async def test_second_pharmacy_cannot_remove_an_allergy(
    patient, send_second_pharmacy_allergies, nurse_client, second_list, expected
):
    await send_second_pharmacy_allergies(second_list)

    assert (await get_snapshot(nurse_client, patient))["allergies"] == expected


async def test_pharmacy_removes_only_its_own_allergy(
    patient, send_second_pharmacy_allergies, send_orders, nurse_client
):
    await send_second_pharmacy_allergies(["Latex"])

    await send_orders(allergies=[])

    assert (await get_snapshot(nurse_client, patient))["allergies"] == ["Latex"]


async def test_allergy_of_another_patient_is_not_listed(
    send_orders, create_linked_patient, nurse_client
):
    await send_orders(careNumber="C2002", allergies=["Latex"])

    patient = await create_linked_patient(allergies=["Penicillin"])

    assert (await get_snapshot(nurse_client, patient))["allergies"] == ["Penicillin"]
