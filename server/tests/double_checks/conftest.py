import pytest

from tests.support.double_checks import request_check


@pytest.fixture
async def pending_check(nurse_client, high_risk_dose, checker):
    return await request_check(nurse_client, high_risk_dose, checker)
