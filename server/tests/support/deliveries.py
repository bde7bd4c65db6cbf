"""Fixtures that run the real dispatcher against mocked recipients."""

import json

import pytest
import respx

from roundwell.deliveries.dispatcher import Dispatcher
from roundwell.deliveries.models import Delivery, DeliveryTopic
from roundwell.deliveries.sender import Sender, create_http_client
from roundwell.organisations.models import Organisation, PushPlatform, User
from roundwell.worker import DELIVERY_LISTENERS


@pytest.fixture
def provider_endpoints():
    """The routes "pharmacy", "anticoagulation" and "relay" answer 200 until a test changes them."""
    with respx.mock(assert_all_called=False) as router:
        for name in ("pharmacy", "anticoagulation", "relay"):
            router.post(f"https://{name}.test/messages", name=name).respond(200)
        yield router


@pytest.fixture(scope="session")
async def delivery_http_client():
    async with create_http_client() as client:
        yield client


@pytest.fixture
def create_dispatcher(request, session_factory, delivery_http_client, settings, clock):
    request.getfixturevalue("provider_endpoints")

    def create(listeners=DELIVERY_LISTENERS, **setting_overrides):
        worker_settings = settings.model_copy(update=setting_overrides)
        sender = Sender(session_factory, delivery_http_client, worker_settings, clock)
        return Dispatcher(sender, listeners)

    return create


@pytest.fixture
def send_deliveries(create_dispatcher):
    """Attempt every delivery that is due."""

    async def send(**options):
        dispatcher = create_dispatcher(**options)
        await dispatcher.start_due_deliveries()
        await dispatcher.wait_until_idle()

    return send


@pytest.fixture
def enable_push(session_factory):
    """Give the user the push token "token-<user id>" and their organisation a relay."""

    async def enable(user):
        async with session_factory.begin() as session:
            stored_user = await session.get_one(User, user.id)
            stored_user.push_token = f"token-{user.id}"
            stored_user.push_platform = PushPlatform.ANDROID
            organisation = await session.get_one(Organisation, user.organisation_id)
            organisation.push_relay_url = "https://relay.test/messages"
            organisation.push_relay_secret = "relay-signing-secret"

    return enable


@pytest.fixture
def list_pushes(list_rows):
    """Return the enqueued notifications as pairs of user name and data."""

    async def list_enqueued_pushes():
        names = {user.id: user.name for user in await list_rows(User)}
        pushes = await list_rows(Delivery, Delivery.topic == DeliveryTopic.PUSH)
        return [(names[push.subject_id], push.payload) for push in pushes]

    return list_enqueued_pushes


def list_received_bodies(route):
    return [json.loads(call.request.content) for call in route.calls]
