import csv

import pytest

from roundwell.operations.audit_export import escape_formulas
from tests.support.rounds import build_order


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "trail.csv"


@pytest.fixture
def export_trail(run_command, output_path):
    """Return the rows without the export's own, which has the system time."""

    async def export():
        await run_command(f"audit export ' c 1001' --output {output_path}")
        with output_path.open(encoding="utf-8-sig", newline="") as file:
            return [row for row in csv.DictReader(file) if row["action"] != "audit_exported"]

    return export


async def test_trail_merges_entries_and_events_in_order(
    export_trail, due_administration, record_action, coordinator_client, clock
):
    clock.advance(minutes=5)
    await record_action(due_administration)
    clock.advance(minutes=5)
    await coordinator_client.post(f"/patients/{due_administration['patientId']}/unlink")

    rows = await export_trail()

    assert [(row["recorded_at"], row["actor"], row["action"]) for row in rows[-3:]] == [
        ("2027-01-11T08:00:00+01:00", "Carla Smit", "patient_linked"),
        ("2027-01-11T08:05:00+01:00", "Nora Visser", "administration_given"),
        ("2027-01-11T08:10:00+01:00", "Carla Smit", "patient_unlinked"),
    ]


async def test_event_row_names_the_dose_and_its_checker(
    export_trail, create_administration, obtain_approval, record_action
):
    administration = await create_administration(highRisk=True, dose=0.5)
    await obtain_approval(administration)
    await record_action(administration)

    row = (await export_trail())[-1]

    assert (row["drug"], row["dose"], row["unit"]) == ("Metformin 500 mg", "0.5", "tablet")
    assert (row["status"], row["checker"]) == ("given", "Bram de Wit")


async def test_trail_holds_nothing_of_another_patient(
    export_trail, send_orders, high_risk_dose, record_action
):
    await send_orders(build_order())
    await record_action(high_risk_dose, "not_given", reason="refused")

    assert {row["actor"] for row in await export_trail()} == {"Canal Pharmacy"}


@pytest.mark.usefixtures("due_administration", "other_organisation")
async def test_patient_of_another_organisation_is_not_exported(run_command, output_path):
    result = await run_command(f"audit export C1001 -o 'Harbour Care' --output {output_path}")

    assert (result.exit_code, output_path.exists()) == (1, False)


@pytest.mark.usefixtures("due_administration")
async def test_export_is_itself_in_the_trail(export_trail, output_path):
    await export_trail()

    assert "command line,audit_exported" in output_path.read_text()


@pytest.mark.usefixtures("due_administration")
async def test_file_is_readable_only_by_its_owner(export_trail, output_path):
    await export_trail()

    assert output_path.stat().st_mode & 0o777 == 0o600


@pytest.mark.usefixtures("due_administration")
async def test_existing_file_is_not_overwritten(run_command, output_path):
    output_path.write_text("earlier export")

    result = await run_command(f"audit export C1001 --output {output_path}")

    assert (result.exit_code, output_path.read_text()) == (1, "earlier export")


async def test_formula_from_the_feed_is_exported_as_text(
    export_trail, create_administration, record_action
):
    await record_action(await create_administration(drug="=1+1"))

    assert (await export_trail())[-1]["drug"] == "'=1+1 500 mg"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("+1", "'+1"),
        ("\t-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("asleep;=1+1", "asleep;'=1+1"),
        ("asleep\n=1+1", "asleep =1+1"),
        ("co-codamol; 1+1", "co-codamol; 1+1"),
    ],
)
def test_text_that_could_start_a_formula_is_escaped(text, expected):
    assert escape_formulas(text) == expected


async def test_report_is_not_exported_with_a_dose_that_was_ordered_later(
    export_trail, due_administration, send_orders, post_action
):
    await send_orders(build_order(dose=2))
    await post_action(due_administration)

    row = (await export_trail())[-1]

    assert (row["action"], row["dose"]) == ("administration_reported", "")
