"""Drives the API through seeded random histories, in which phones act on outdated copies."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from roundwell.administrations.models import Administration, AdministrationEvent, DoubleCheck
from tests.support.clock import START_TIME
from tests.support.rounds import build_order, get_snapshot, read_json

SETTINGS = settings(
    max_examples=12,
    stateful_step_count=25,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
TIMES = ["07:30", "08:00", "08:30", "09:00", "12:00", "20:00"]
SCHEDULES = st.lists(st.sampled_from(TIMES), min_size=1, max_size=3, unique=True)
NURSE_INDEXES = st.integers(0, 1)
DOSE_INDEXES = st.integers(0, 3)
ACTION_FIELDS = {
    "given": {"isEarlyConfirmed": True, "isOutdatedConfirmed": True},
    "not_given": {"reason": "refused"},
    "postpone": {"postponeMinutes": 25},
}


@dataclass
class SentRequest:
    nurse: SimpleNamespace
    path: str
    body: dict
    # The administration as the phone showed it.
    shown: dict
    status_code: int


class MedicationRound(RuleBasedStateMachine):
    def __init__(self, fixtures):
        super().__init__()
        self.fixtures = fixtures
        self.clock = fixtures.clock
        self.care_number = uuid4().hex
        self.requests = []
        self.max_times_per_day = 0
        self.phone_copies = {}

    def run(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.fixtures.loop).result()

    def list_rows(self, model, *conditions):
        return self.run(self.fixtures.list_rows(model, *conditions))

    def get_shown_dose(self, nurse_index, dose_index):
        doses = self.phone_copies[nurse_index]
        return doses[dose_index % len(doses)]

    def send_request(self, nurse_index, shown, route, fields):
        nurse = self.fixtures.nurses[nurse_index]
        path = f"/administrations/{shown['id']}/{route}"
        body = {"id": str(uuid4()), "version": shown["version"], "note": "Note"} | fields
        response = self.run(nurse.client.post(path, json=body))
        assert response.status_code in (200, 403, 409), response.text
        self.requests.append(SentRequest(nurse, path, body, shown, response.status_code))

    @initialize(schedule=SCHEDULES, is_high_risk=st.booleans())
    def link_patient(self, schedule, is_high_risk):
        self.clock.set_local_time(START_TIME)
        self.order = build_order(pharmacyRef=self.care_number, highRisk=is_high_risk)
        self.change_order({"schedule": schedule})
        self.patient = self.run(self.fixtures.link_patient(self.care_number))
        self.sync_phone(0)
        self.sync_phone(1)

    @rule(
        change=st.one_of(
            st.fixed_dictionaries({"schedule": SCHEDULES}),
            st.fixed_dictionaries({"dose": st.integers(1, 2), "highRisk": st.booleans()}),
            st.fixed_dictionaries({"status": st.sampled_from(["active", "stopped"])}),
        )
    )
    def change_order(self, change):
        self.order |= change
        self.max_times_per_day = max(self.max_times_per_day, len(self.order["schedule"]))
        self.run(self.fixtures.send_orders(self.order, careNumber=self.care_number))

    @rule(nurse_index=NURSE_INDEXES)
    def sync_phone(self, nurse_index):
        snapshot = self.run(get_snapshot(self.fixtures.nurses[nurse_index].client, self.patient))
        if snapshot["administrations"]:
            self.phone_copies[nurse_index] = snapshot["administrations"]

    @rule(minutes=st.sampled_from([5, 31, 61, 12 * 60, 50 * 60]), is_worker_running=st.booleans())
    def advance_clock(self, minutes, is_worker_running):
        self.clock.advance(minutes=minutes)
        if is_worker_running:
            self.run(self.fixtures.run_generation())

    @rule(nurse_index=NURSE_INDEXES, dose_index=DOSE_INDEXES)
    def obtain_approval(self, nurse_index, dose_index):
        requester, checker = (
            self.fixtures.nurses[nurse_index],
            self.fixtures.nurses[1 - nurse_index],
        )
        read_json(self.run(checker.client.patch("/me", json={"onDuty": True})))
        body = {"id": str(uuid4()), "checkerId": str(checker.id)}
        body["administrationId"] = self.get_shown_dose(nurse_index, dose_index)["id"]
        if self.run(requester.client.post("/double-checks", json=body)).is_success:
            path = f"/double-checks/{body['id']}/decide"
            read_json(self.run(checker.client.post(path, json={"decision": "approved"})))

    @rule(
        nurse_index=NURSE_INDEXES,
        dose_index=DOSE_INDEXES,
        action=st.sampled_from(["given", "given", "not_given", "postpone"]),
        offline_minutes=st.sampled_from([0, 0, 40, 200]),
    )
    def register(self, nurse_index, dose_index, action, offline_minutes):
        acted_at = self.clock.now - timedelta(minutes=offline_minutes)
        fields = {"action": action, "actedAt": acted_at.isoformat()} | ACTION_FIELDS[action]
        self.send_request(nurse_index, self.get_shown_dose(nurse_index, dose_index), "act", fields)

    @rule(nurse_index=NURSE_INDEXES, dose_index=DOSE_INDEXES)
    def give_after_approval(self, nurse_index, dose_index):
        self.sync_phone(nurse_index)
        self.obtain_approval(nurse_index, dose_index)
        self.register(nurse_index, dose_index, "given", offline_minutes=0)

    @rule(nurse_index=NURSE_INDEXES, dose_index=DOSE_INDEXES)
    def give_and_reopen(self, nurse_index, dose_index):
        self.give_after_approval(nurse_index, dose_index)
        shown = self.get_shown_dose(nurse_index, dose_index)
        fields = {"status": "due", "correctionReason": "Wrong patient"}
        fields |= {"actedAt": self.clock.now.isoformat(), "version": shown["version"] + 1}
        self.send_request(nurse_index, shown, "correct", fields)

    @rule(nurse_index=NURSE_INDEXES, dose_index=DOSE_INDEXES)
    def postpone_online(self, nurse_index, dose_index):
        self.sync_phone(nurse_index)
        self.register(nurse_index, dose_index, "postpone", offline_minutes=0)

    @precondition(lambda self: self.list_given_requests())
    @rule(request_index=st.integers(0, 9))
    def replay_given(self, request_index):
        requests = self.list_given_requests()
        request = requests[request_index % len(requests)]
        response = self.run(request.nurse.client.post(request.path, json=request.body))
        assert response.status_code == request.status_code

    def list_given_requests(self):
        return [request for request in self.requests if request.body.get("action") == "given"]

    @invariant()
    def check_record(self):
        rows = self.list_rows(Administration, Administration.patient_id == self.patient["id"])
        ids = [row.id for row in rows]
        events = self.list_rows(AdministrationEvent, AdministrationEvent.administration_id.in_(ids))
        checks = self.list_rows(DoubleCheck, DoubleCheck.administration_id.in_(ids))
        events.sort(key=lambda event: event.sequence_number)
        self.assert_each_given_is_stored_once(events, {check.id: check for check in checks})
        self.assert_no_dose_is_given_twice(rows, events)
        self.assert_open_doses_follow_the_order(rows)

    def assert_each_given_is_stored_once(self, events, checks):
        stored = {str(event.id): event for event in events if event.kind in ("given", "reported")}
        assert stored.keys() == {request.body["id"] for request in self.list_given_requests()}
        for request in self.list_given_requests():
            event = stored[request.body["id"]]
            assert event.user_id == request.nurse.id
            assert event.acted_at == datetime.fromisoformat(request.body["actedAt"])
            assert event.kind == ("given" if request.status_code == 200 else "reported")
            if event.kind == "given":
                assert event.dose == request.shown["dose"]
            if event.kind == "given" and request.shown["highRisk"]:
                # Removing the check proves that no other entry uses it.
                check = checks.pop(event.double_check_id)
                assert (check.requested_by, check.dose) == (event.user_id, event.dose)
                assert check.administration_id == event.administration_id
                approval_age = event.acted_at - check.decided_at
                assert timedelta(minutes=-2) <= approval_age <= timedelta(minutes=60)

    def assert_no_dose_is_given_twice(self, rows, events):
        statuses = {}
        for event in events:
            assert (statuses.get(event.administration_id), event.kind) != ("given", "given")
            statuses[event.administration_id] = event.status
        doses = [row for row in rows if row.status == "given" or self.is_open(row)]
        counts = Counter(row.scheduled_date for row in doses)
        assert max(counts.values(), default=0) <= self.max_times_per_day

    def assert_open_doses_follow_the_order(self, rows):
        for row in filter(self.is_open, rows):
            assert self.order["status"] == "active"
            assert (row.dose, row.high_risk) == (self.order["dose"], self.order["highRisk"])

    def is_open(self, row):
        return row.status in ("due", "postponed") and self.clock.now <= row.missed_after


async def test_no_history_loses_repeats_or_skips_the_check_of_a_given_dose(
    nurse,
    nurse_client,
    checker,
    checker_client,
    send_orders,
    link_patient,
    run_generation,
    list_rows,
    clock,
):
    fixtures = SimpleNamespace(
        loop=asyncio.get_running_loop(),
        nurses=[
            SimpleNamespace(id=nurse.id, client=nurse_client),
            SimpleNamespace(id=checker.id, client=checker_client),
        ],
        send_orders=send_orders,
        link_patient=link_patient,
        run_generation=run_generation,
        list_rows=list_rows,
        clock=clock,
    )

    # Hypothesis is synchronous, so it runs in a thread and submits requests to this event loop.
    await asyncio.to_thread(
        run_state_machine_as_test, lambda: MedicationRound(fixtures), settings=SETTINGS
    )

    event_kinds = {event.kind for event in await list_rows(AdministrationEvent)}
    assert event_kinds >= {"given", "reported"}
