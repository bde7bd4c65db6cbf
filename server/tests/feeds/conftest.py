import pytest
from sqlmodel import update

from roundwell.orders.models import MedicationOrder
from roundwell.organisations.models import Organisation
from tests.support.fhir import CARE_NUMBER_SYSTEM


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
def list_orders(list_rows):
    async def list_summaries():
        orders = await list_rows(MedicationOrder)
        return sorted((order.pharmacy_ref, order.schedule, order.status) for order in orders)

    return list_summaries
