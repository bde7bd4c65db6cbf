"""The organisation, teams, test logins and providers that every scenario starts with."""

from dataclasses import dataclass
from datetime import datetime, time
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import Actor, FeedProvider, load_actor
from roundwell.auth.sessions import create_sign_in_session
from roundwell.organisations import service
from roundwell.organisations.models import Organisation, Provider, ProviderKind, User
from roundwell.patients.service import get_time_zone
from roundwell.profiles.service import DUTY_DURATION
from roundwell_dev.settings import SIGNING_SECRET

CARE_NUMBER_SYSTEM = "https://example.org/care-number"


@dataclass(frozen=True)
class TestLogin:
    role: str
    name: str
    description: str


COORDINATOR = TestLogin("coordinator", "Anna Jansen", "Coordinator, Team Riverside")
NURSE = TestLogin("nurse", "Sam de Wit", "Nurse, Team Riverside")
CHECKER = TestLogin("checker", "Noor Haddad", "Second nurse, Team Riverside")
EMPTY_TEAM_USER = TestLogin("emptyTeamUser", "Tom Berg", "Nurse, Team Hillside (no patients)")
DEACTIVATED_USER = TestLogin("deactivated", "Deactivated account", "Has left the organisation")
UNKNOWN_USER = TestLogin("unknown", "Unknown account", "Was never given access to Roundwell")

TEAM_LOGINS = (NURSE, CHECKER, COORDINATOR)
ACTIVE_LOGINS = (*TEAM_LOGINS, EMPTY_TEAM_USER)
FAILING_LOGINS = (UNKNOWN_USER, DEACTIVATED_USER)


def build_subject(login: TestLogin, organisation_id: UUID) -> str:
    return f"{login.role}.{organisation_id}"


async def create_users(session: AsyncSession, *, organisation_id: UUID, now: datetime) -> None:
    riverside = await service.create_team(
        session,
        organisation_id=organisation_id,
        name="Team Riverside",
        coordinator_phone="+44 20 7946 0101",
    )
    hillside = await service.create_team(
        session, organisation_id=organisation_id, name="Team Hillside"
    )
    for login in (*ACTIVE_LOGINS, DEACTIVATED_USER):
        user = await service.create_user(
            session,
            organisation_id=organisation_id,
            external_subject=build_subject(login, organisation_id),
            name=login.name,
            team_ids=[riverside.id if login in TEAM_LOGINS else hillside.id],
            is_coordinator=login is COORDINATOR,
        )
        if login is DEACTIVATED_USER:
            user.deactivated_at = now
    await start_duty(session, organisation_id=organisation_id, now=now)


async def start_duty(session: AsyncSession, *, organisation_id: UUID, now: datetime) -> None:
    subjects = [build_subject(login, organisation_id) for login in TEAM_LOGINS]
    for user in await session.exec(select(User).where(col(User.external_subject).in_(subjects))):
        user.on_duty_until = now + DUTY_DURATION


async def create_providers(session: AsyncSession, *, organisation_id: UUID) -> None:
    await service.create_provider(
        session,
        organisation_id=organisation_id,
        kind=ProviderKind.PHARMACY,
        name="Linden Pharmacy",
        phone="+44 20 7946 0202",
        signing_secret=SIGNING_SECRET,
    )
    await service.create_provider(
        session,
        organisation_id=organisation_id,
        kind=ProviderKind.ANTICOAGULATION,
        name="City Anticoagulation Service",
        phone="+44 20 7946 0303",
        signing_secret=SIGNING_SECRET,
        cut_off_time=time(14),
    )


async def connect_simulators(
    session: AsyncSession, *, organisation: Organisation, api_url: str
) -> None:
    """Address the organisation's pushes and its providers' messages to the dev server."""
    organisation.push_relay_url = f"{api_url}/dev/relay"
    organisation.push_relay_secret = SIGNING_SECRET
    providers = select(Provider).where(Provider.organisation_id == organisation.id)
    for provider in await session.exec(providers.where(Provider.signing_secret == SIGNING_SECRET)):
        provider.delivery_url = f"{api_url}/dev/providers/{provider.id}/messages"


async def create_test_organisation(
    session: AsyncSession, *, name: str, time_zone: str, api_url: str, now: datetime
) -> Organisation:
    organisation = await service.create_organisation(
        session, name=name, time_zone=time_zone, administrator_email="administrator@example.org"
    )
    organisation.care_number_system = CARE_NUMBER_SYSTEM
    await create_users(session, organisation_id=organisation.id, now=now)
    await create_providers(session, organisation_id=organisation.id)
    await connect_simulators(session, organisation=organisation, api_url=api_url)
    return organisation


async def sign_in_user(session: AsyncSession, *, user_id: UUID, now: datetime) -> Actor:
    session_id = await create_sign_in_session(session, user_id=user_id, now=now)
    return await load_actor(session, session_id=session_id)


async def sign_in_test_login(
    session: AsyncSession, *, login: TestLogin, organisation_id: UUID, now: datetime
) -> Actor:
    subject = build_subject(login, organisation_id)
    user_ids = await session.exec(select(User.id).where(User.external_subject == subject))
    return await sign_in_user(session, user_id=user_ids.one(), now=now)


async def get_simulated_provider(
    session: AsyncSession, *, organisation_id: UUID, kind: ProviderKind
) -> FeedProvider:
    providers = await session.exec(
        select(Provider).where(
            Provider.organisation_id == organisation_id,
            Provider.kind == kind,
            Provider.signing_secret == SIGNING_SECRET,
        )
    )
    provider = providers.one()
    time_zone = await get_time_zone(session, organisation_id=organisation_id)
    return FeedProvider(provider.id, provider.name, organisation_id, time_zone)
