"""The test logins, for the identity provider's page and the npm scripts."""

from uuid import UUID

from fastapi import APIRouter

from roundwell.clock import Now
from roundwell.database import Database
from roundwell.errors import NotFoundError
from roundwell.schemas import ApiResponse
from roundwell.settings import AppSettings
from roundwell_dev.accounts import (
    ACTIVE_LOGINS,
    FAILING_LOGINS,
    TestLogin,
    build_subject,
    start_duty,
)
from roundwell_dev.scenarios.credentials import issue_credentials
from roundwell_dev.scenarios.full_team import load_full_team
from roundwell_dev.scenarios.organisations import (
    list_scenario_organisations,
    list_seed_organisations,
)
from roundwell_dev.scenarios.seed import find_seed_organisation
from roundwell_dev.state import State

router = APIRouter()


class LoginChoice(ApiResponse):
    subject: str
    name: str
    description: str


class LoginGroup(ApiResponse):
    title: str
    logins: list[LoginChoice]


class SeedSummary(ApiResponse):
    logins: tuple[TestLogin, ...]
    unlinked_care_number: str | None


class SeedCredentials(ApiResponse):
    base_url: str
    pharmacy_key: str
    anticoagulation_key: str
    # By role.
    tokens: dict[str, str]


def build_login_group(
    title: str, logins: tuple[TestLogin, ...], organisation_id: UUID
) -> LoginGroup:
    choices = [
        LoginChoice(
            subject=build_subject(login, organisation_id),
            name=login.name,
            description=login.description,
        )
        for login in logins
    ]
    return LoginGroup(title=title, logins=choices)


@router.get("/logins")
async def list_login_groups(session: Database, state: State) -> list[LoginGroup]:
    """The latest scenario's logins, the seed's, and those that fail."""
    choices = [*list_scenario_organisations(state)[:1], *await list_seed_organisations(session)]
    if not choices:
        return []
    groups = [build_login_group(choice.title, ACTIVE_LOGINS, choice.id) for choice in choices]
    return [*groups, build_login_group("Sign-ins that fail", FAILING_LOGINS, choices[0].id)]


@router.get("/seed")
async def describe_seed() -> SeedSummary:
    patients = load_full_team(history_days=0).patients
    care_number = next(patient.care_number for patient in patients if not patient.is_linked)
    return SeedSummary(logins=ACTIVE_LOGINS, unlinked_care_number=care_number)


@router.post("/credentials")
async def create_seed_credentials(
    session: Database, settings: AppSettings, state: State, now: Now
) -> SeedCredentials:
    seed = await find_seed_organisation(session)
    if seed is None:
        raise NotFoundError("this database has no seeded organisation")
    await start_duty(session, organisation_id=seed.id, now=now)
    credentials = await issue_credentials(
        session, organisation_id=seed.id, secret=settings.session_secret, now=now
    )
    return SeedCredentials(
        base_url=state.settings.api_url,
        pharmacy_key=credentials.pharmacy_key,
        anticoagulation_key=credentials.anticoagulation_key,
        tokens={role: user.token for role, user in credentials.users.items()},
    )
