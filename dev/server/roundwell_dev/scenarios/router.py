"""The routes that prepare scenarios and list their organisations."""

from fastapi import APIRouter

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.schemas import ApiResponse
from roundwell.settings import AppSettings
from roundwell_dev.scenarios.acceptance_checks import ACCEPTANCE_CHECKS
from roundwell_dev.scenarios.organisations import (
    OrganisationChoice,
    list_scenario_organisations,
    list_seed_organisations,
)
from roundwell_dev.scenarios.service import PreparedScenario, ScenarioRequest, prepare_scenario
from roundwell_dev.state import State

router = APIRouter()


class CheckDescription(ApiResponse):
    name: str
    title: str
    steps: list[str]
    expected: str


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
    return [*list_scenario_organisations(state), *await list_seed_organisations(session)]
