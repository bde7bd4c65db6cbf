from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo

import typer

from roundwell.audit.models import AuditAction
from roundwell.audit.service import record_audit_entry
from roundwell.cli.records import OrganisationName, get_organisation
from roundwell.cli.runtime import CommandError, open_session, run_async
from roundwell.clock import read_system_clock
from roundwell.operations.audit_export import list_trail_rows, render_trail_csv
from roundwell.patients.schemas import normalize_care_number
from roundwell.patients.service import find_patient

app = typer.Typer(help="The audit trail.", no_args_is_help=True)


def write_private_file(path: Path, text: str) -> None:
    try:
        path.touch(mode=0o600, exist_ok=False)
        # Without a byte-order mark, Excel misreads accented names.
        path.write_text(text, encoding="utf-8-sig", newline="")
    except OSError as error:
        raise CommandError(f"can't write {path}: {error.strerror}") from error


@app.command("export")
@run_async
async def export_audit_trail(
    care_number: str,
    organisation_name: OrganisationName,
    output_path: Annotated[Path, typer.Option("--output", help="A CSV file to create.")],
) -> None:
    """Export who looked up, changed or signed what for one patient, oldest first."""
    async with open_session() as session:
        organisation = await get_organisation(session, organisation_name)
        patient = await find_patient(
            session, organisation_id=organisation.id, care_number=normalize_care_number(care_number)
        )
        if patient is None:
            raise CommandError(f"the organisation has no patient with care number {care_number!r}")
        await record_audit_entry(
            session,
            action=AuditAction.AUDIT_EXPORTED,
            patient_id=patient.id,
            now=read_system_clock(),
        )
        rows = await list_trail_rows(session, patient_id=patient.id)
        write_private_file(output_path, render_trail_csv(rows, ZoneInfo(organisation.time_zone)))
    typer.echo(f"Wrote {len(rows)} rows to {output_path}.")
