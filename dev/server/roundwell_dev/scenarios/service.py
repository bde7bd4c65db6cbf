"""Preparing a scenario: a new organisation, so that scenarios never affect each other."""

import secrets
from datetime import UTC, datetime
from uuid import UUID

from pydantic import Field, SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.errors import InvalidFieldError
from roundwell.schemas import ApiRequest, ApiResponse
from roundwell_dev.accounts import create_test_organisation
from roundwell_dev.scenarios.acceptance_checks import ACCEPTANCE_CHECKS
from roundwell_dev.scenarios.builder import populate_organisation
from roundwell_dev.scenarios.credentials import Credentials, issue_credentials
from roundwell_dev.scenarios.full_team import load_full_team
from roundwell_dev.scenarios.seed import SEED_ORGANISATION_NAME
from roundwell_dev.scenarios.specs import ScenarioSpec
from roundwell_dev.settings import DevSettings


class ScenarioRequest(ApiRequest):
    # The name of an acceptance check, "full-team", or a description.
    source: str | ScenarioSpec
    # Chooses the time zone in which it is this hour now. The default is the host's zone.
    local_hour: int | None = Field(default=None, ge=0, le=23)


class ScenarioPatient(ApiResponse):
    id: UUID
    name: str
    care_number: str


class PreparedScenario(Credentials):
    title: str
    organisation_id: UUID
    organisation_name: str
    patients: list[ScenarioPatient]


def find_time_zone(*, local_hour: int, now: datetime) -> str:
    offset_hours = (local_hour - now.astimezone(UTC).hour + 12) % 24 - 12
    # The sign in these names is the opposite of the offset's.
    return f"Etc/GMT{-offset_hours:+d}"


def resolve_source(source: str | ScenarioSpec) -> tuple[str, ScenarioSpec]:
    """Return the scenario's title and description."""
    if isinstance(source, ScenarioSpec):
        return "Custom scenario", source
    if source == "full-team":
        return "Full team", load_full_team(history_days=1)
    for number, check in enumerate(ACCEPTANCE_CHECKS, start=1):
        if check.name == source:
            return f"Check {number}: {check.title}", check.spec
    raise InvalidFieldError("source", f"names no scenario, got {source!r}")


async def prepare_scenario(
    session: AsyncSession,
    *,
    request: ScenarioRequest,
    dev_settings: DevSettings,
    secret: SecretStr,
    now: datetime,
) -> PreparedScenario:
    title, spec = resolve_source(request.source)
    time_zone = dev_settings.time_zone
    if request.local_hour is not None:
        time_zone = find_time_zone(local_hour=request.local_hour, now=now)
    organisation = await create_test_organisation(
        session,
        name=f"{SEED_ORGANISATION_NAME} {secrets.token_hex(3).upper()}",
        time_zone=time_zone,
        api_url=dev_settings.api_url,
        now=now,
    )
    patients = await populate_organisation(
        session, organisation_id=organisation.id, spec=spec, now=now
    )
    credentials = await issue_credentials(
        session, organisation_id=organisation.id, secret=secret, now=now
    )
    return PreparedScenario(
        **dict(credentials),
        title=title,
        organisation_id=organisation.id,
        organisation_name=organisation.name,
        patients=[ScenarioPatient.model_validate(patient) for patient in patients],
    )
