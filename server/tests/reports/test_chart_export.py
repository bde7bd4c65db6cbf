from io import BytesIO

import pytest
from pypdf import PdfReader

from roundwell.audit.models import AuditAction, AuditEntry
from tests.support.double_checks import post_decision
from tests.support.rounds import (
    build_advice_order,
    build_as_needed_order,
    build_order,
    get_snapshot,
    list_administrations,
    read_invalid_fields,
    read_json,
)


async def get_chart(client, patient_id, month="2027-01"):
    return await client.get(f"/patients/{patient_id}/administration-chart", params={"month": month})


@pytest.fixture
def read_pages(nurse_client):
    async def read(patient_id, month="2027-01"):
        response = await get_chart(nurse_client, patient_id, month)
        assert response.headers["content-type"] == "application/pdf", response.text
        pages = PdfReader(BytesIO(response.content)).pages
        return [" ".join(page.extract_text().split()) for page in pages]

    return read


@pytest.fixture
def read_text(read_pages):
    async def read(patient_id, month="2027-01"):
        return " ".join(await read_pages(patient_id, month))

    return read


async def test_every_page_has_identity_allergies_and_its_number(create_linked_patient, read_pages):
    orders = [build_order(pharmacyRef=f"RX-{number}") for number in range(30)]
    patient = await create_linked_patient(*orders, name="Nguyễn Thị Hương", allergies=["Latex"])

    pages = await read_pages(patient["id"])

    assert len(pages) > 3
    for number, page in enumerate(pages, start=1):
        assert "Nguyễn Thị Hương" in page
        assert "Born 12 Mar 1941 · Care number C1001" in page
        assert "Allergies: Latex" in page
        assert f"Page {number} of {len(pages)}" in page


@pytest.mark.parametrize(
    ("allergies", "expected"), [(None, "Allergies not recorded"), ([], "No known allergies")]
)
async def test_absent_allergies_are_told_apart(
    create_linked_patient, read_text, allergies, expected
):
    patient = await create_linked_patient(allergies=allergies)

    assert expected in await read_text(patient["id"])


async def test_markup_in_a_pharmacys_text_stays_text(create_linked_patient, read_text):
    markup = '<img src="x"/> & <b>'
    order = build_order(drug=markup, route=markup, instructions=markup)
    patient = await create_linked_patient(order, name=markup, allergies=[markup])

    text = await read_text(patient["id"])

    assert f"{markup} 500 mg Dose: 1 tablet · {markup}" in text
    assert f"Allergies: {markup}" in text


async def test_texts_at_their_limits_are_printed_whole(create_linked_patient, read_text):
    order = build_order(
        drug="W" * 500,
        instructions="W" * 3995 + " Last",
        schedule=[f"{hour:02}:00" for hour in range(24)],
    )
    allergies = [f"{'W' * 190} No{number}." for number in range(100)]
    patient = await create_linked_patient(order, name="W" * 200, allergies=allergies)

    text = await read_text(patient["id"])

    assert ("Last" in text, "23:00" in text, "No99." in text) == (True, True, True)


async def test_note_taller_than_a_page_is_printed_whole(
    due_administration, record_action, post_correction, read_text
):
    given = await record_action(due_administration)
    notes = {"correctionReason": "W" * 1000, "note": "W" * 995 + " Last"}
    read_json(await post_correction(given, "not_given", reason="other", **notes))

    assert "Last" in await read_text(given["patientId"])


async def test_checked_dose_shows_both_initials_with_a_legend(
    create_administration, obtain_approval, record_action, read_text
):
    dose = await create_administration(highRisk=True)
    await obtain_approval(dose)
    await record_action(dose)

    text = await read_text(dose["patientId"])

    assert "NV 08:00 ✓BW" in text
    assert "BW Bram de Wit NV Nora Visser" in text


async def test_correction_shows_both_entries(
    due_administration, record_action, post_correction, read_text
):
    given = await record_action(due_administration)
    read_json(await post_correction(given, "not_given", reason="refused", note="Spat it <out>"))

    text = await read_text(given["patientId"])

    assert "Given 1 tablet, 11 Jan 2027 08:00" in text
    assert "Corrected to: Not given (patient refused)" in text
    assert "Reason for correction: Signed by mistake · Spat it <out>" in text


async def test_as_needed_dose_shows_its_quantity_and_indication(
    create_linked_patient, nurse_client, post_as_needed_dose, record_action, read_text
):
    patient = await create_linked_patient(build_as_needed_order(maxDose=2))
    (order,) = (await get_snapshot(nurse_client, patient))["orders"]
    await record_action(read_json(await post_as_needed_dose(order["id"], dose=2)))

    text = await read_text(patient["id"])

    assert "Given 2 tablets, 11 Jan 2027 08:00" in text
    assert "For: Pain" in text


async def test_dose_given_before_a_change_keeps_its_own_heading(
    create_linked_patient, nurse_client, record_action, send_orders, read_text
):
    patient = await create_linked_patient(build_order(dose=1))
    await record_action((await list_administrations(nurse_client, patient))[0])
    await send_orders(build_order(dose=2))

    text = await read_text(patient["id"])

    assert "1 tablet · oral EARLIER VERSION OF THE ORDER" in text
    assert "2 tablets · oral · daily" in text


async def test_inr_results_are_listed(create_linked_patient, advise_doses, read_text):
    patient = await create_linked_patient(build_advice_order())
    await advise_doses(patient, {"2027-01-11": 3})

    assert "11 Jan 2027 08:00 2.7 Entered by hand Nora Visser" in await read_text(patient["id"])


async def test_month_before_the_first_order_says_so(due_administration, read_text):
    text = await read_text(due_administration["patientId"], month="2026-12")

    assert "No medication orders in this month." in text


async def test_export_is_audited(due_administration, nurse_client, nurse, list_rows):
    await get_chart(nurse_client, due_administration["patientId"])

    entries = await list_rows(AuditEntry, AuditEntry.action == AuditAction.CHART_EXPORTED)
    assert [(entry.user_id, str(entry.patient_id), entry.detail) for entry in entries] == [
        (nurse.id, due_administration["patientId"], "2027-01")
    ]


@pytest.mark.parametrize("month", ["2027-13", "2027-01-11", "0000-01", "January"])
async def test_invalid_month_is_refused(due_administration, nurse_client, month):
    response = await get_chart(nurse_client, due_administration["patientId"], month)

    assert read_invalid_fields(response) == ["month"]


async def test_other_team_and_organisation_get_nothing(due_administration, outsider_client):
    response = await get_chart(outsider_client, due_administration["patientId"])

    assert response.status_code == 404


async def test_character_that_the_font_lacks_is_marked_in_the_name(
    create_linked_patient, read_text
):
    patient = await create_linked_patient(name="Wei 李")

    assert "Wei [?]" in await read_text(patient["id"])


async def test_character_that_the_font_lacks_is_marked_in_a_note(
    due_administration, record_action, read_text
):
    await record_action(due_administration, note="Said 不 twice")

    assert "Said [?] twice" in await read_text(due_administration["patientId"])


async def test_initials_use_only_letters_that_the_font_has(
    due_administration, record_action, create_user, create_user_client, team, read_text
):
    client = await create_user_client(await create_user("Mei 王", team))
    await record_action(due_administration, client=client)

    assert "ME Mei [?]" in await read_text(due_administration["patientId"])


async def test_report_shows_the_dose_that_the_nurse_entered(
    create_linked_patient, nurse_client, record_action, read_text
):
    patient = await create_linked_patient(build_advice_order(highRisk=True))
    [dose] = await list_administrations(nurse_client, patient)

    await record_action(dose, "report_given", dose=1.5)

    assert "without a double check, 1.5 mg, 11 Jan 2027 08:00" in await read_text(patient["id"])


@pytest.mark.usefixtures("high_risk_dose")
async def test_order_of_another_patient_is_not_listed(linked_patient, read_text):
    text = await read_text(linked_patient["id"])

    assert ("Metformin" in text, "Oxycodone" in text) == (True, False)


@pytest.mark.usefixtures("measurement")
async def test_inr_of_another_patient_is_not_listed(linked_patient, read_text):
    assert "INR results" not in await read_text(linked_patient["id"])


async def test_high_risk_order_is_marked(high_risk_dose, read_text):
    assert "HIGH RISK: DOUBLE CHECK" in await read_text(high_risk_dose["patientId"])


async def test_rejected_check_is_noted(
    high_risk_dose, request_nurse_check, checker_client, read_text
):
    check = await request_nurse_check(high_risk_dose)
    await post_decision(checker_client, check, "rejected", note="Wrong strength")

    text = await read_text(high_risk_dose["patientId"])

    assert "Double check rejected Bram de Wit 11 Jan 2027 08:00 Wrong strength" in text


async def test_footer_names_the_organisation_and_the_team(linked_patient, read_text):
    assert "Linden Care · North · Exported by Nora Visser" in await read_text(linked_patient["id"])


async def test_inr_of_another_month_is_not_listed(measurement, read_text):
    assert "INR results" not in await read_text(measurement["patientId"], month="2027-02")
