from uuid import uuid4

import pytest

from roundwell.deliveries.models import DeliveryTopic
from roundwell.deliveries.service import enqueue_provider_message


@pytest.fixture
def enqueue_message(run_service, pharmacy, clock):
    subject_id = uuid4()

    async def enqueue(text="hello", **overrides):
        arguments = {
            "topic": DeliveryTopic.ANNOUNCEMENT,
            "provider_id": pharmacy.id,
            "subject_id": subject_id,
            "payload": {"text": text},
        }
        return await run_service(enqueue_provider_message, now=clock.now, **arguments | overrides)

    return enqueue


@pytest.fixture
def send_messages(send_deliveries):
    """Without the real listeners, because the messages' subjects don't exist."""
    return lambda: send_deliveries(listeners={})
