"""Fixtures: two organisations with their teams, users and providers, and a client for each."""

from datetime import time, timedelta
from uuid import uuid4

import pytest
from sqlmodel import update

from roundwell.auth.feed_keys import create_feed_key
from roundwell.auth.sessions import create_sign_in_session
from roundwell.organisations import service
from roundwell.organisations.models import Organisation, ProviderKind
from tests.support.clients import RenewingSessionAuth, build_bearer_header, create_client
from tests.support.clock import TIME_ZONE
from tests.support.fhir import CARE_NUMBER_SYSTEM


@pytest.fixture
async def organisation(run_service):
    return await run_service(
        service.create_organisation,
        name="Linden Care",
        time_zone=TIME_ZONE.key,
        administrator_email="administrator@linden.example",
    )


@pytest.fixture
async def other_organisation(run_service):
    return await run_service(
        service.create_organisation, name="Harbour Care", time_zone=TIME_ZONE.key
    )


@pytest.fixture
async def team(run_service, organisation):
    return await run_service(
        service.create_team,
        organisation_id=organisation.id,
        name="North",
        coordinator_phone="+31 20 555 0100",
    )


@pytest.fixture
async def other_team(run_service, organisation):
    return await run_service(service.create_team, organisation_id=organisation.id, name="South")


@pytest.fixture
async def other_organisation_team(run_service, other_organisation):
    return await run_service(
        service.create_team, organisation_id=other_organisation.id, name="Quay"
    )


@pytest.fixture
def create_user(session_factory, clock):
    """The user is on duty for the next 12 hours unless `is_on_duty` is false."""

    async def create(name, team, *, is_coordinator=False, is_on_duty=True):
        async with session_factory.begin() as session:
            user = await service.create_user(
                session,
                organisation_id=team.organisation_id,
                external_subject=str(uuid4()),
                name=name,
                team_ids=[team.id],
                is_coordinator=is_coordinator,
            )
            user.on_duty_until = clock.now + timedelta(hours=12) if is_on_duty else None
        return user

    return create


@pytest.fixture
def create_user_client(app, run_service, settings, clock):
    async def create(user):
        session_id = await run_service(create_sign_in_session, user_id=user.id, now=clock.now)
        return create_client(app, auth=RenewingSessionAuth(session_id, settings, clock))

    return create


@pytest.fixture
async def nurse(create_user, team):
    return await create_user("Nora Visser", team)


@pytest.fixture
async def checker(create_user, team):
    return await create_user("Bram de Wit", team)


@pytest.fixture
async def coordinator(create_user, team):
    return await create_user("Carla Smit", team, is_coordinator=True)


@pytest.fixture
async def other_team_user(create_user, other_team):
    return await create_user("Otto Mulder", other_team, is_coordinator=True)


@pytest.fixture
async def other_organisation_user(create_user, other_organisation_team):
    return await create_user("Hanna Bos", other_organisation_team, is_coordinator=True)


@pytest.fixture
async def nurse_client(create_user_client, nurse):
    return await create_user_client(nurse)


@pytest.fixture
async def checker_client(create_user_client, checker):
    return await create_user_client(checker)


@pytest.fixture
async def coordinator_client(create_user_client, coordinator):
    return await create_user_client(coordinator)


@pytest.fixture
async def other_team_client(create_user_client, other_team_user):
    return await create_user_client(other_team_user)


@pytest.fixture
async def other_organisation_client(create_user_client, other_organisation_user):
    return await create_user_client(other_organisation_user)


@pytest.fixture
def create_provider(run_service):
    async def create(organisation, kind, name, **fields):
        return await run_service(
            service.create_provider, organisation_id=organisation.id, kind=kind, name=name, **fields
        )

    return create


@pytest.fixture
def create_provider_client(app, run_service, clock):
    async def create(provider):
        key = await run_service(create_feed_key, provider_id=provider.id, now=clock.now)
        return create_client(app, headers=build_bearer_header(key))

    return create


@pytest.fixture
async def pharmacy(create_provider, organisation):
    return await create_provider(
        organisation,
        ProviderKind.PHARMACY,
        "Canal Pharmacy",
        phone="+31 20 555 0101",
        delivery_url="https://pharmacy.test/messages",
        signing_secret="pharmacy-signing-secret",
    )


@pytest.fixture
async def anticoagulation_service(create_provider, organisation):
    return await create_provider(
        organisation,
        ProviderKind.ANTICOAGULATION,
        "City Anticoagulation Service",
        phone="+31 20 555 0102",
        delivery_url="https://anticoagulation.test/messages",
        signing_secret="anticoagulation-signing-secret",
        cut_off_time=time(14, 0),
    )


@pytest.fixture
async def pharmacy_client(create_provider_client, pharmacy):
    return await create_provider_client(pharmacy)


@pytest.fixture
async def anticoagulation_client(create_provider_client, anticoagulation_service):
    return await create_provider_client(anticoagulation_service)


@pytest.fixture
async def other_organisation_pharmacy_client(
    create_provider, create_provider_client, other_organisation
):
    provider = await create_provider(other_organisation, ProviderKind.PHARMACY, "Quay Pharmacy")
    return await create_provider_client(provider)


@pytest.fixture
async def other_organisation_anticoagulation_client(
    create_provider, create_provider_client, other_organisation
):
    provider = await create_provider(
        other_organisation, ProviderKind.ANTICOAGULATION, "Harbour Anticoagulation Service"
    )
    return await create_provider_client(provider)


@pytest.fixture
def update_organisations(session_factory, organisation, other_organisation):
    async def apply(**values):
        async with session_factory.begin() as session:
            ids = [organisation.id, other_organisation.id]
            await session.exec(update(Organisation).where(Organisation.id.in_(ids)).values(values))

    return apply


@pytest.fixture
async def care_number_system(update_organisations):
    await update_organisations(care_number_system=CARE_NUMBER_SYSTEM)


@pytest.fixture
async def second_pharmacy_client(create_provider, create_provider_client, organisation):
    provider = await create_provider(organisation, ProviderKind.PHARMACY, "Hospital Pharmacy")
    return await create_provider_client(provider)
