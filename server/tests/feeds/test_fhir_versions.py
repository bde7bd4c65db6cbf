"""A later version of a request can move a dose that was given today to another of its orders."""

import pytest

from tests.support.fhir import HIGH_RISK_URL, build_dosage, build_request, post_bundle
from tests.support.rounds import list_administrations, list_statuses, read_json

pytestmark = pytest.mark.usefixtures("care_number_system")


def build_timed_dosage(*times, start="2027-01-01", end=None, **elements):
    bounds = {"start": start, "end": end}
    return build_dosage({"timeOfDay": list(times), "boundsPeriod": bounds}, **elements)


@pytest.fixture
def send_dosages(pharmacy_client):
    async def send(*dosages):
        extensions = [{"url": HIGH_RISK_URL, "valueBoolean": False}]
        read_json(await post_bundle(pharmacy_client, build_request(*dosages, extension=extensions)))

    return send


@pytest.mark.parametrize(
    ("earlier", "later", "expected_due_times"),
    [
        pytest.param(
            [build_timed_dosage("08:00", "20:00")],
            [
                build_timed_dosage("08:00", "20:00", end="2027-01-10"),
                build_timed_dosage("08:00", "20:00", start="2027-01-11", dose=250),
            ],
            ["20:00"],
            id="next step starts today",
        ),
        pytest.param(
            [build_timed_dosage("08:00", "20:00")],
            [build_timed_dosage("20:00", dose=250), build_timed_dosage("08:00")],
            ["20:00"],
            id="split",
        ),
        pytest.param(
            [build_timed_dosage("08:00", "20:00")],
            [build_timed_dosage("21:00", dose=250), build_timed_dosage("09:00")],
            ["21:00"],
            id="split and moved",
        ),
        pytest.param(
            [build_timed_dosage("08:00", start="2027-01-05"), build_timed_dosage("20:00")],
            [build_timed_dosage("08:00", "20:00")],
            ["20:00"],
            id="merged",
        ),
        pytest.param(
            [build_timed_dosage("08:00")],
            [
                build_timed_dosage("08:00", start="2027-01-12"),
                build_timed_dosage("20:00", start="2027-01-11"),
            ],
            ["20:00"],
            id="evening dose added",
        ),
        pytest.param(
            [build_timed_dosage("08:00")],
            [
                build_dosage({"timeOfDay": ["08:00"], "dayOfWeek": ["mon"]}, dose=250),
                build_dosage({"timeOfDay": ["08:00"], "dayOfWeek": ["tue"]}),
            ],
            [],
            id="split by weekday, today first",
        ),
        pytest.param(
            [build_timed_dosage("08:00")],
            [
                build_dosage({"timeOfDay": ["08:00"], "dayOfWeek": ["tue"]}),
                build_dosage({"timeOfDay": ["08:00"], "dayOfWeek": ["mon"]}, dose=250),
            ],
            [],
            id="split by weekday, today last",
        ),
    ],
)
async def test_given_dose_is_not_offered_again_by_another_dosage(
    send_dosages, link_patient, record_action, nurse_client, earlier, later, expected_due_times
):
    await send_dosages(*earlier)
    patient = await link_patient()
    await record_action((await list_administrations(nurse_client, patient))[0])

    await send_dosages(*later)
    await send_dosages(*later)

    statuses = await list_statuses(nurse_client, patient)
    assert [due_time for due_time, status in statuses if status == "due"] == expected_due_times


async def test_dose_given_on_one_request_leaves_the_dose_of_another(
    send_dosages, link_patient, record_action, pharmacy_client, nurse_client
):
    await send_dosages(build_timed_dosage("08:00"))
    patient = await link_patient()
    await record_action((await list_administrations(nurse_client, patient))[0])
    other_request = build_request(build_timed_dosage("08:30"), id="rx-2")

    await post_bundle(pharmacy_client, build_request(status="stopped"), other_request)

    assert await list_statuses(nurse_client, patient) == [("08:00", "given"), ("08:30", "due")]
