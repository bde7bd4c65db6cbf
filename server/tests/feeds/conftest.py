import pytest

from roundwell.orders.models import MedicationOrder


@pytest.fixture
def list_orders(list_rows):
    async def list_summaries():
        orders = await list_rows(MedicationOrder)
        return sorted((order.pharmacy_ref, order.schedule, order.status) for order in orders)

    return list_summaries
