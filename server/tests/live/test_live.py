import asyncio
import json
from contextlib import AsyncExitStack
from datetime import date
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text
from sqlmodel import update
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from roundwell.auth.tokens import encode_session_token
from roundwell.clock import read_system_clock
from roundwell.organisations.service import set_user_teams
from roundwell.patients.models import Patient
from roundwell.patients.service import lock_patient
from roundwell.profiles.service import deactivate_user
from tests.support.clients import build_bearer_header
from tests.support.servers import TIMEOUT_SECONDS


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closed:
        await receive_message(socket)
    return closed.value.rcvd.code


async def send_token(socket, token):
    await socket.send(json.dumps({"token": token}))
    assert await receive_message(socket) == {"type": "ready"}


@pytest.fixture
async def open_socket(live_url):
    async with AsyncExitStack() as stack:

        async def open_client_socket(client=None):
            socket = await stack.enter_async_context(connect(live_url, proxy=None))
            if client:
                await send_token(socket, client.auth.create_token())
            return socket

        yield open_client_socket


@pytest.fixture
def create_patient(session_factory):
    async def create(team):
        patient = Patient(
            organisation_id=team.organisation_id,
            team_id=team.id,
            care_number=str(uuid4()),
            name="Maria Visser",
            birth_date=date(1941, 3, 14),
        )
        async with session_factory.begin() as session:
            session.add(patient)
        return patient

    return create


@pytest.fixture
def change_new_patient(create_patient, run_service):
    """Return the id of a patient of the team whose revision has just changed."""

    async def change(team):
        patient = await create_patient(team)
        await run_service(lock_patient, patient_id=patient.id)
        return str(patient.id)

    return change


async def test_change_reaches_the_team_as_id_and_revision(
    open_socket, nurse_client, change_new_patient, team
):
    socket = await open_socket(nurse_client)

    patient_id = await change_new_patient(team)

    expected = {"type": "patient_changed", "patientId": patient_id, "revision": 2}
    assert await receive_message(socket) == expected


async def test_change_in_another_team_or_organisation_is_not_sent(
    open_socket, nurse_client, change_new_patient, team, other_team, other_organisation_team
):
    socket = await open_socket(nurse_client)

    await change_new_patient(other_team)
    await change_new_patient(other_organisation_team)
    own_patient_id = await change_new_patient(team)

    assert (await receive_message(socket))["patientId"] == own_patient_id


async def test_unlinking_reaches_the_former_team(
    open_socket, nurse_client, create_patient, team, session_factory
):
    patient = await create_patient(team)
    socket = await open_socket(nurse_client)

    async with session_factory.begin() as session:
        await session.exec(update(Patient).values(team_id=None))

    assert (await receive_message(socket))["patientId"] == str(patient.id)


async def test_user_who_left_a_team_gets_no_more_of_its_changes(
    open_socket, nurse, nurse_client, change_new_patient, team, other_team, run_service
):
    await run_service(set_user_teams, user_id=nurse.id, team_ids=[team.id, other_team.id])
    socket = await open_socket(nurse_client)

    await run_service(set_user_teams, user_id=nurse.id, team_ids=[other_team.id])
    await change_new_patient(team)
    remaining_patient_id = await change_new_patient(other_team)

    assert await receive_message(socket) == {"type": "access_changed"}
    assert (await receive_message(socket))["patientId"] == remaining_patient_id


async def test_user_who_joined_a_team_is_told(
    open_socket, nurse, nurse_client, team, other_team, run_service
):
    socket = await open_socket(nurse_client)

    await run_service(set_user_teams, user_id=nurse.id, team_ids=[team.id, other_team.id])

    assert await receive_message(socket) == {"type": "access_changed"}


@pytest.mark.parametrize("message", ['{"token": "invalid"}', '{"token": 1}', "text", b"bytes"])
async def test_invalid_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket()

    await socket.send(message)

    assert await receive_close_code(socket) == 4401


async def test_sign_out_closes_the_socket(open_socket, nurse_client):
    socket = await open_socket(nurse_client)

    await nurse_client.post("/auth/sign-out")

    assert await receive_close_code(socket) == 4401


async def test_deactivation_closes_the_socket(open_socket, nurse, nurse_client, run_service, clock):
    socket = await open_socket(nurse_client)

    await run_service(deactivate_user, user_id=nurse.id, now=clock.now)

    assert await receive_close_code(socket) == 4401


async def test_idle_socket_closes_when_its_token_expires(open_socket, nurse_client, clock):
    token = nurse_client.auth.create_token()
    clock.advance(minutes=15, milliseconds=-1)
    socket = await open_socket()

    await send_token(socket, token)

    assert await receive_close_code(socket) == 4401


async def test_change_is_not_sent_after_the_token_expired(
    open_socket, nurse_client, change_new_patient, team, clock
):
    socket = await open_socket(nurse_client)
    clock.advance(minutes=15)

    await change_new_patient(team)

    assert await receive_close_code(socket) == 4401


async def test_renewed_token_keeps_the_socket_open(
    open_socket, nurse_client, change_new_patient, team, clock
):
    socket = await open_socket(nurse_client)
    clock.advance(minutes=14)
    await send_token(socket, nurse_client.auth.create_token())
    clock.advance(minutes=14)

    patient_id = await change_new_patient(team)

    assert (await receive_message(socket))["patientId"] == patient_id


async def test_events_resume_after_the_listener_lost_its_connection(
    open_socket, nurse_client, change_new_patient, team, session_factory
):
    first_socket = await open_socket(nurse_client)
    async with session_factory() as session:
        await session.exec(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'roundwell_live'"
            )
        )
    close_code = await receive_close_code(first_socket)
    second_socket = await open_socket(nurse_client)

    patient_id = await change_new_patient(team)

    assert close_code == 1013
    assert (await receive_message(second_socket))["patientId"] == patient_id


async def test_lost_database_connection_asks_the_client_to_reconnect(
    open_socket, nurse_client, monkeypatch
):
    async def terminate_connection(session, **_arguments):
        await session.exec(text("SELECT pg_terminate_backend(pg_backend_pid())"))

    socket = await open_socket(nurse_client)
    monkeypatch.setattr("roundwell.live.connection.load_actor", terminate_connection)

    await socket.send(json.dumps({"token": nurse_client.auth.create_token()}))

    assert await receive_close_code(socket) == 1013


@pytest.fixture
def system_token(coordinator_client, settings):
    """Valid in a production process, which runs on the system clock."""
    return encode_session_token(
        session_id=coordinator_client.auth.session_id,
        secret=settings.session_secret,
        now=read_system_clock(),
    ).token


async def test_change_in_one_api_process_reaches_a_socket_in_another(
    start_api_process, system_token, create_patient, team
):
    patient = await create_patient(team)
    (_, first_host), (_, second_host) = await asyncio.gather(
        start_api_process(), start_api_process()
    )
    async with (
        connect(f"ws://{first_host}/live", proxy=None) as socket,
        httpx.AsyncClient(headers=build_bearer_header(system_token), timeout=None) as client,
    ):
        await send_token(socket, system_token)

        await client.post(f"http://{second_host}/patients/{patient.id}/unlink")

        assert (await receive_message(socket))["patientId"] == str(patient.id)


async def test_sigterm_closes_sockets_and_completes_the_shutdown(start_api_process, system_token):
    api, host = await start_api_process()
    async with connect(f"ws://{host}/live", proxy=None) as socket:
        await send_token(socket, system_token)

        api.process.terminate()

        assert await receive_close_code(socket) == 1012
        assert (await api.wait_for_log("Application shutdown"))["level"] == "info"
