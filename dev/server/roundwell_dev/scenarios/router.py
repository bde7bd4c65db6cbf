from typing import Any
from uuid import UUID

from fastapi import APIRouter

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import NotFoundError
from roundwell.schemas import ApiResponse
from roundwell.settings import AppSettings
from roundwell_dev.accounts import (
    ACTIVE_LOGINS,
    DEACTIVATED_USER,
    UNKNOWN_USER,
    TestLogin,
    build_subject,
    start_duty,
)
from roundwell_dev.scenarios.acceptance_checks import ACCEPTANCE_CHECKS
from roundwell_dev.scenarios.credentials import issue_credentials
from roundwell_dev.scenarios.full_team import load_full_team
from roundwell_dev.scenarios.seed import find_seed_organisation
from roundwell_dev.scenarios.service import PreparedScenario, ScenarioRequest, prepare_scenario
from roundwell_dev.state import State

MAX_LISTED_SCENARIOS = 12

router = APIRouter()


class CheckDescription(ApiResponse):
    name: str
    title: str
    steps: list[str]
    expected: str


class OrganisationChoice(ApiResponse):
    id: UUID
    title: str


def describe_logins(logins: tuple[TestLogin, ...], organisation_id: UUID) -> list[dict[str, str]]:
    return [
        {
            "subject": build_subject(login, organisation_id),
            "name": login.name,
            "description": login.description,
        }
        for login in logins
    ]


@router.get("/acceptance-checks")
async def list_acceptance_checks() -> list[CheckDescription]:
    return [CheckDescription.model_validate(check) for check in ACCEPTANCE_CHECKS]


@router.post("/scenarios")
async def create_scenario(
    body: ScenarioRequest, session: Database, settings: AppSettings, state: State, now: Now
) -> PreparedScenario:
    scenario = await prepare_scenario(
        session, request=body, dev_settings=state.settings, secret=settings.session_secret, now=now
    )
    state.scenario_titles[scenario.organisation_id] = scenario.title
    return scenario


@router.get("/organisations")
async def list_organisations(session: Database, state: State) -> list[OrganisationChoice]:
    """The latest scenarios, newest first, and then the seeded organisation."""
    scenarios = list(reversed(state.scenario_titles.items()))[:MAX_LISTED_SCENARIOS]
    choices = [OrganisationChoice(id=id_, title=title) for id_, title in scenarios]
    if seed := await find_seed_organisation(session):
        choices.append(OrganisationChoice(id=seed.id, title=seed.name))
    return choices


@router.get("/logins")
async def list_login_groups(session: Database, state: State) -> list[dict[str, Any]]:
    """The identity provider's page: the latest scenario's logins, the seed's, and failing ones."""
    organisations = await list_organisations(session, state)
    if not organisations:
        return []
    latest, *others = organisations
    seeded = [choice for choice in others if choice.id not in state.scenario_titles]
    groups = [
        {"title": choice.title, "logins": describe_logins(ACTIVE_LOGINS, choice.id)}
        for choice in (latest, *seeded)
    ]
    failing_logins = describe_logins((UNKNOWN_USER, DEACTIVATED_USER), latest.id)
    return [*groups, {"title": "Sign-ins that fail", "logins": failing_logins}]


@router.get("/seed")
async def describe_seed() -> dict[str, Any]:
    patients = load_full_team(history_days=0).patients
    care_number = next(patient.care_number for patient in patients if not patient.is_linked)
    return {"logins": ACTIVE_LOGINS, "unlinkedCareNumber": care_number}


@router.post("/credentials")
async def create_seed_credentials(
    session: Database, settings: AppSettings, state: State, now: Now
) -> dict[str, Any]:
    seed = await find_seed_organisation(session)
    if seed is None:
        raise NotFoundError("this database has no seeded organisation")
    await start_duty(session, organisation_id=seed.id, now=now)
    credentials = await issue_credentials(
        session, organisation_id=seed.id, secret=settings.session_secret, now=now
    )
    return {
        "baseUrl": state.settings.api_url,
        "pharmacyKey": credentials.pharmacy_key,
        "anticoagulationKey": credentials.anticoagulation_key,
        "tokens": {role: user.token for role, user in credentials.users.items()},
    }
