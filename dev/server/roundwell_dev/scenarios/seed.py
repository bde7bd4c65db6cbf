"""The organisation that `npm run dev` starts with."""

from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.database import create_engine, create_session_factory
from roundwell.organisations.models import Organisation
from roundwell.settings import DatabaseSettings
from roundwell_dev.accounts import connect_simulators, create_test_organisation, start_duty
from roundwell_dev.scenarios.builder import populate_organisation
from roundwell_dev.scenarios.full_team import load_full_team
from roundwell_dev.settings import DevSettings

SEED_ORGANISATION_NAME = "Meadowbrook Care"
SEED_HISTORY_DAYS = 30


async def find_seed_organisation(session: AsyncSession) -> Organisation | None:
    statement = select(Organisation).where(Organisation.name == SEED_ORGANISATION_NAME)
    return (await session.exec(statement)).first()


async def create_seed(session: AsyncSession, dev_settings: DevSettings, *, now: datetime) -> None:
    print("Creating a team with a month of history...", flush=True)
    organisation = await create_test_organisation(
        session,
        name=SEED_ORGANISATION_NAME,
        time_zone=dev_settings.time_zone,
        api_url=dev_settings.api_url,
        now=now,
    )
    spec = load_full_team(history_days=SEED_HISTORY_DAYS)
    await populate_organisation(session, organisation_id=organisation.id, spec=spec, now=now)


async def seed_database_once(
    settings: DatabaseSettings, dev_settings: DevSettings, *, now: datetime
) -> None:
    engine = create_engine(settings)
    async with create_session_factory(engine).begin() as session:
        if organisation := await find_seed_organisation(session):
            # Since the last start, duty may have lapsed and DEV_HOST may have changed.
            await start_duty(session, organisation_id=organisation.id, now=now)
            await connect_simulators(
                session, organisation=organisation, api_url=dev_settings.api_url
            )
        else:
            await create_seed(session, dev_settings, now=now)
    await engine.dispose()
