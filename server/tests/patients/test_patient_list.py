from tests.support.rounds import read_json


async def test_team_sees_its_linked_patients_by_name(
    create_linked_patient, send_orders, nurse_client
):
    await create_linked_patient(care_number="C1", name="Willem Bakker")
    await create_linked_patient(care_number="C2", name="Anna Peters")
    await send_orders(careNumber="C3", name="Not Linked")

    patients = read_json(await nurse_client.get("/patients"))

    assert [patient["name"] for patient in patients] == ["Anna Peters", "Willem Bakker"]


async def test_outsider_sees_no_patients(create_linked_patient, outsider_client):
    await create_linked_patient()

    assert read_json(await outsider_client.get("/patients")) == []


async def test_signing_increments_the_revision(due_administration, record_action, nurse_client):
    [before] = read_json(await nurse_client.get("/patients"))

    await record_action(due_administration)

    [after] = read_json(await nurse_client.get("/patients"))
    assert after["revision"] == before["revision"] + 1
