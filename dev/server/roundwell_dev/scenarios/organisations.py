"""The organisations that the console and the sign-in page offer."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from roundwell.schemas import ApiResponse
from roundwell_dev.scenarios.seed import find_seed_organisation
from roundwell_dev.state import DevState

MAX_LISTED_SCENARIOS = 12


class OrganisationChoice(ApiResponse):
    id: UUID
    title: str


def list_scenario_organisations(state: DevState) -> list[OrganisationChoice]:
    """The latest scenarios, newest first."""
    scenarios = list(reversed(state.scenario_titles.items()))[:MAX_LISTED_SCENARIOS]
    return [OrganisationChoice(id=id_, title=title) for id_, title in scenarios]


async def list_seed_organisations(session: AsyncSession) -> list[OrganisationChoice]:
    """Empty on the end-to-end database, which is not seeded."""
    seed = await find_seed_organisation(session)
    return [OrganisationChoice(id=seed.id, title=seed.name)] if seed else []
