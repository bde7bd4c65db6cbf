from uuid import uuid4

import pytest

from roundwell.account_requests.models import AccountRequest
from roundwell.deliveries.models import Delivery
from tests.support.smtp import serve_smtp

FORM = {
    "name": "Zoë Jansen",
    "email": "zoe@linden.example",
    "organisation": "Linden Care",
    "team": "North",
}

pytestmark = pytest.mark.usefixtures("organisation", "other_organisation")


@pytest.fixture
def post_form(anonymous_client):
    return lambda **fields: anonymous_client.post("/account-requests", json=FORM | fields)


@pytest.fixture
def receive_mail(send_deliveries):
    async def receive(**setting_overrides):
        async with serve_smtp() as (smtp_settings, messages):
            await send_deliveries(**smtp_settings | setting_overrides)
        return messages

    return receive


async def test_mail_holds_the_fields_of_the_form(post_form, receive_mail):
    await post_form()

    [message] = await receive_mail()

    assert message.get_content().splitlines()[2:6] == [
        "Name: Zoë Jansen",
        "Work email: zoe@linden.example",
        "Organisation: Linden Care",
        "Team: North",
    ]


@pytest.mark.parametrize(
    ("organisation_name", "expected_recipient"),
    [
        ("Linden Care", "administrator@linden.example"),
        ("  linden   CARE ", "administrator@linden.example"),
        ("Lindn Care", "accounts@linden.example"),
        ("%", "accounts@linden.example"),
        ("Harbour Care", "accounts@linden.example"),
    ],
)
async def test_mail_goes_to_the_administrator_or_else_the_fallback(
    post_form, receive_mail, organisation_name, expected_recipient
):
    await post_form(organisation=organisation_name)

    assert [message["To"] for message in await receive_mail()] == [expected_recipient]


async def test_line_break_in_a_field_adds_no_line_to_the_mail(post_form, receive_mail):
    await post_form(name="Zoë\r\nBcc: other@linden.example")

    [message] = await receive_mail()

    assert "Bcc" not in message
    assert "Name: Zoë Bcc: other@linden.example" in message.get_content().splitlines()


async def test_repeated_id_sends_one_mail(post_form, receive_mail):
    request_id = str(uuid4())

    responses = [await post_form(id=request_id) for _ in range(2)]

    assert [response.json() for response in responses] == [{"id": request_id}] * 2
    assert len(await receive_mail()) == 1


async def test_mail_arrives_after_an_smtp_outage(post_form, receive_mail, closed_port, clock):
    await post_form()
    messages_during_outage = await receive_mail(smtp_port=closed_port)
    clock.advance(seconds=2)

    messages = await receive_mail()

    assert (len(messages_during_outage), len(messages)) == (0, 1)


async def test_mail_is_withheld_from_a_server_without_starttls(post_form, receive_mail, list_rows):
    await post_form()

    messages = await receive_mail(smtp_security="starttls")

    [delivery] = await list_rows(Delivery)
    assert (messages, delivery.last_error) == ([], "SMTPNotSupportedError")


async def test_invalid_form_names_each_field_and_stores_nothing(post_form, list_rows):
    response = await post_form(email="zoe", team="  ")

    assert [error["field"] for error in response.json()["errors"]] == ["email", "team"]
    assert await list_rows(AccountRequest) == []


async def test_eleventh_request_in_an_hour_is_refused(post_form):
    statuses = [(await post_form()).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]
