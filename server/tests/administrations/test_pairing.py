from datetime import time

import pytest

from roundwell.administrations.pairing import PreviousDose, pair_doses


def pair_hours(old_hours, new_hours, given_hours=()):
    doses = [PreviousDose(time(hour), is_given=hour in given_hours) for hour in old_hours]
    pairs = pair_doses(doses, [time(hour) for hour in new_hours])
    return {dose.local_time.hour: new_time.hour for new_time, dose in pairs.items()}


@pytest.mark.parametrize(
    ("old_hours", "new_hours", "expected"),
    [
        pytest.param([8, 20], [9, 21], {8: 9, 20: 21}, id="moved"),
        pytest.param([8, 12], [12, 16], {8: 12, 12: 16}, id="moved onto an old time"),
        pytest.param([8, 20], [8, 14, 20], {8: 8, 20: 20}, id="added"),
        pytest.param([8, 14, 20], [8, 20], {8: 8, 20: 20}, id="removed"),
        pytest.param([20], [8, 21], {20: 21}, id="added and moved"),
        pytest.param([8, 14, 20], [9, 21], {8: 9, 20: 21}, id="removed and moved"),
        pytest.param([8, 9], [6, 7, 22], {8: 7, 9: 22}, id="order is kept"),
        pytest.param([8, 20], [], {}, id="all removed"),
    ],
)
def test_old_and_new_times_pair_up(old_hours, new_hours, expected):
    assert pair_hours(old_hours, new_hours) == expected


def test_given_dose_takes_the_only_new_time_before_a_nearer_open_dose():
    assert pair_hours([8, 20], [18], given_hours=[8]) == {8: 18}
