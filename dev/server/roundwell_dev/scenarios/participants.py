from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.auth.dependencies import Actor, FeedProvider
from roundwell.organisations.models import ProviderKind
from roundwell_dev.accounts import (
    CHECKER,
    COORDINATOR,
    NURSE,
    TestLogin,
    get_simulated_provider,
    sign_in_test_login,
)


@dataclass(frozen=True)
class Participants:
    """The users and providers in whose name test data is created."""

    coordinator: Actor
    nurse: Actor
    checker: Actor
    pharmacy: FeedProvider
    anticoagulation_service: FeedProvider

    @property
    def team(self) -> list[Actor]:
        return [self.nurse, self.checker, self.coordinator]

    def localize_time(self, day: date, local_time: time = time.min) -> datetime:
        return datetime.combine(day, local_time, self.nurse.time_zone)


async def load_participants(
    session: AsyncSession, *, organisation_id: UUID, now: datetime
) -> Participants:
    async def sign_in(login: TestLogin) -> Actor:
        return await sign_in_test_login(
            session, login=login, organisation_id=organisation_id, now=now
        )

    async def get_provider(kind: ProviderKind) -> FeedProvider:
        return await get_simulated_provider(session, organisation_id=organisation_id, kind=kind)

    return Participants(
        coordinator=await sign_in(COORDINATOR),
        nurse=await sign_in(NURSE),
        checker=await sign_in(CHECKER),
        pharmacy=await get_provider(ProviderKind.PHARMACY),
        anticoagulation_service=await get_provider(ProviderKind.ANTICOAGULATION),
    )
