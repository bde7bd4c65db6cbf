import pytest

from tests.support.rounds import (
    build_advice_order,
    get_administration,
    list_administrations,
    list_statuses,
    read_error,
    read_json,
)

MONDAY = "2027-01-11"
TUESDAY = "2027-01-12"


@pytest.fixture
async def patient(create_linked_patient):
    return await create_linked_patient(build_advice_order())


@pytest.fixture
def get_dose(patient, nurse_client):
    async def get(day=MONDAY):
        [administration] = await list_administrations(nurse_client, patient, day)
        return administration

    return get


async def test_each_day_takes_its_dose_from_the_advice(
    patient, advise_doses, run_generation, get_dose, clock
):
    await advise_doses(patient, {MONDAY: 3, TUESDAY: 1.5, "2027-01-13": 0})
    clock.advance(days=2)

    await run_generation()

    doses = [(await get_dose(f"2027-01-{day}"))["dose"] for day in (11, 12, 13, 14)]
    assert doses == [3, 1.5, 0, None]


async def test_older_advice_does_not_fill_a_gap(patient, advise_doses, get_dose, clock):
    await advise_doses(patient, {MONDAY: 3, TUESDAY: 3})
    clock.advance(minutes=1)

    await advise_doses(patient, {MONDAY: 3})

    assert (await get_dose(TUESDAY))["dose"] is None


async def test_zero_dose_is_never_missed(patient, advise_doses, get_dose, clock):
    await advise_doses(patient, {MONDAY: 0})
    clock.advance(days=3)

    await advise_doses(patient, {"2027-01-14": 3})

    administration = await get_dose()
    assert (administration["status"], administration["dose"]) == ("due", 0)


async def test_zero_dose_cannot_be_given(patient, advise_doses, get_dose, post_action):
    await advise_doses(patient, {MONDAY: 0})

    response = await post_action(await get_dose())

    assert read_error(response) == (409, "zero_dose")


async def test_zero_dose_replaced_later_that_day_is_due_for_an_hour(
    patient, advise_doses, get_dose, clock
):
    await advise_doses(patient, {MONDAY: 0})
    clock.set_local_time("2027-01-11 15:00")

    await advise_doses(patient, {MONDAY: 2})

    administration = await get_dose()
    assert (administration["dose"], administration["missedAfter"]) == (2, "2027-01-11T15:00:00Z")


@pytest.mark.parametrize("fields", [{"note": "By phone"}, {"dose": 3}])
async def test_day_without_advice_needs_a_dose_and_a_note(get_dose, post_action, fields):
    response = await post_action(await get_dose(), **fields)

    assert read_error(response) == (409, "dose_required")


async def test_day_without_advice_records_the_phoned_dose(get_dose, record_action):
    given = await record_action(await get_dose(), dose=1.5, note="Named by Dr Peters")

    assert (given["status"], given["dose"]) == ("given", 1.5)


async def test_phoned_dose_can_be_corrected(get_dose, record_action, post_correction):
    given = await record_action(await get_dose(), dose=15, note="Named by Dr Peters")

    corrected = read_json(await post_correction(given, "given", dose=1.5))

    assert corrected["dose"] == 1.5


async def test_reopening_removes_the_phoned_dose(get_dose, record_action, post_correction):
    given = await record_action(await get_dose(), dose=1.5, note="Named by Dr Peters")

    reopened = read_json(await post_correction(given, "due"))

    assert (reopened["dose"], reopened["version"]) == (None, 3)


async def test_entered_dose_cannot_replace_the_advised_one(
    patient, advise_doses, get_dose, post_action
):
    await advise_doses(patient, {MONDAY: 3})

    response = await post_action(await get_dose(), dose=6)

    assert read_error(response) == (409, "dose_mismatch")


@pytest.mark.parametrize(("new_dose", "expected"), [(1.5, 1.5), (0, 0), (3, None)])
async def test_new_advice_flags_a_given_dose_that_differs(
    patient, advise_doses, get_dose, record_action, clock, new_dose, expected
):
    await advise_doses(patient, {MONDAY: 3})
    await record_action(await get_dose())
    clock.advance(minutes=10)

    await advise_doses(patient, {MONDAY: new_dose})

    administration = await get_dose()
    assert (administration["dose"], administration["laterAdvisedDose"]) == (3, expected)


async def test_dose_synced_after_different_advice_is_flagged(
    patient, advise_doses, get_dose, record_action, nurse_client, clock
):
    await advise_doses(patient, {MONDAY: 3})
    administration, given_at = await get_dose(), clock.now
    clock.advance(hours=4)
    await advise_doses(patient, {MONDAY: 1.5})

    await record_action(administration, acted_at=given_at)

    assert (await get_administration(nurse_client, administration))["laterAdvisedDose"] == 1.5


async def test_replacing_order_does_not_repeat_the_given_dose(
    patient, advise_doses, get_dose, record_action, send_orders, nurse_client
):
    await advise_doses(patient, {MONDAY: 3})
    await record_action(await get_dose())

    await send_orders(
        build_advice_order(status="stopped"),
        build_advice_order(pharmacyRef="RX-2", schedule=["18:00"]),
    )

    assert await list_statuses(nurse_client, patient) == [("08:00", "given")]


async def test_dose_synced_after_a_replacing_order_cancels_the_repeat(
    patient, advise_doses, get_dose, record_action, send_orders, nurse_client, clock
):
    await advise_doses(patient, {MONDAY: 3})
    administration, given_at = await get_dose(), clock.now
    clock.advance(hours=4)
    await send_orders(
        build_advice_order(status="stopped"),
        build_advice_order(pharmacyRef="RX-2", schedule=["18:00"]),
    )

    await record_action(administration, acted_at=given_at)

    expected = [("08:00", "given"), ("18:00", "cancelled")]
    assert await list_statuses(nurse_client, patient) == expected


async def test_dose_reported_on_a_replaced_order_cancels_the_repeat(
    patient, advise_doses, get_dose, post_action, send_orders, nurse_client
):
    await advise_doses(patient, {MONDAY: 3})
    administration = await get_dose()
    await send_orders(
        build_advice_order(status="stopped"),
        build_advice_order(pharmacyRef="RX-2", schedule=["08:30"]),
    )

    await post_action(administration)

    expected = [("08:00", "cancelled"), ("08:30", "cancelled")]
    assert await list_statuses(nurse_client, patient) == expected


async def test_zero_dose_cannot_be_corrected_to_given(
    patient, advise_doses, get_dose, record_action, post_correction
):
    await advise_doses(patient, {MONDAY: 0})
    not_given = await record_action(await get_dose(), "not_given", reason="clinical_hold")

    assert read_error(await post_correction(not_given, "given")) == (409, "zero_dose")


async def test_correction_to_not_given_removes_the_flag_of_different_advice(
    patient, advise_doses, get_dose, record_action, post_correction
):
    given = await record_action(await get_dose(), dose=3, note="By phone")
    await advise_doses(patient, {MONDAY: 1.5})

    corrected = read_json(await post_correction(given, "not_given", reason="refused"))

    assert corrected["laterAdvisedDose"] is None


async def test_postponed_zero_dose_is_never_missed(patient, advise_doses, get_dose, record_action):
    await advise_doses(patient, {MONDAY: 0})

    postponed = await record_action(await get_dose(), "postpone", postponeMinutes=30)

    assert postponed["missedAfter"] is None


async def test_new_advice_does_not_flag_a_dose_given_before_yesterday(
    patient, advise_doses, get_dose, record_action, clock
):
    await advise_doses(patient, {MONDAY: 3})
    await record_action(await get_dose())
    clock.advance(days=2)

    await advise_doses(patient, {MONDAY: 1.5, TUESDAY: 3, "2027-01-13": 3})

    assert (await get_dose())["laterAdvisedDose"] is None
