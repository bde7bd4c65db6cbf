"""The standard round times, which give a clock time to dosages such as "twice a day"."""

from collections.abc import Mapping
from datetime import time
from enum import StrEnum


class RoundName(StrEnum):
    WAKING = "waking"
    MORNING = "morning"
    NOON = "noon"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    BEDTIME = "bedtime"
    BREAKFAST = "breakfast"
    LUNCH = "lunch"
    DINNER = "dinner"


RoundTimes = Mapping[RoundName, time]

DEFAULT_ROUND_TIMES: RoundTimes = {
    RoundName.WAKING: time(7),
    RoundName.MORNING: time(8),
    RoundName.NOON: time(12),
    RoundName.AFTERNOON: time(14),
    RoundName.EVENING: time(18),
    RoundName.BEDTIME: time(22),
    RoundName.BREAKFAST: time(8),
    RoundName.LUNCH: time(12),
    RoundName.DINNER: time(18),
}


def resolve_round_times(overrides: Mapping[str, str]) -> RoundTimes:
    """Apply `Organisation.round_times` (round name -> HH:MM) to the defaults."""
    return {
        name: time.fromisoformat(overrides[name]) if name in overrides else default
        for name, default in DEFAULT_ROUND_TIMES.items()
    }
