from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo("Europe/Amsterdam")
# A Monday; 07:00 UTC.
START_TIME = "2027-01-11 08:00"


def parse_local_time(text):
    """Return the UTC instant of an Amsterdam time such as "2027-01-11 08:00"."""
    return datetime.fromisoformat(text).replace(tzinfo=TIME_ZONE).astimezone(UTC)


class FixedClock:
    def __init__(self):
        self.set_local_time(START_TIME)

    def __call__(self):
        return self.now

    def set_local_time(self, text):
        self.now = parse_local_time(text)

    def advance(self, **duration):
        self.now += timedelta(**duration)
