"""Parsers for the ways in which other systems spell numbers, dates and times.

Each accepts a spelling that has exactly one meaning and raises ValueError for any other.
"""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime, time
from decimal import Decimal
from reprlib import repr as quote

# Soft hyphen, zero-width space, word joiner and byte-order mark, which come with pasted text.
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u2060\ufeff]")

MAX_NUMBER_DIGITS = 12
NUMBER_PATTERN = re.compile(r"[+-]?([0-9]+([.,][0-9]+)?|[.,][0-9]+)")
AMBIGUOUS_NUMBER_PATTERN = re.compile(r"[+-]?[1-9][0-9]{0,2}[.,][0-9]{3}")

MIDNIGHT_SUFFIX_PATTERN = re.compile(r"[T ]00:00(:00(\.0+)?)?(Z|[+-]\d\d:?\d\d)?$", re.IGNORECASE)
DATE_SEPARATOR_PATTERN = re.compile(r"[-/.,\s]+")
DATE_FORMATS = ("%Y %m %d", "%d %m %Y", "%m %d %Y", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y")

TIME_PATTERN = re.compile(
    r"(?P<hour>[0-9]{1,2})([:.h]?(?P<minute>[0-9]{2})(:00(\.0+)?)?)? ?(?P<meridiem>am|pm)?"
)


def collapse_white_space(text: str) -> str:
    return " ".join(INVISIBLE_PATTERN.sub("", text).split())


def fold_code(text: str) -> str:
    """Remove the differences of white space, letter case and character width."""
    return collapse_white_space(unicodedata.normalize("NFKC", text)).lower()


def parse_number(value: object) -> Decimal:
    if isinstance(value, str):
        number = parse_number_text(collapse_white_space(value))
    elif isinstance(value, int | float | Decimal) and not isinstance(value, bool):
        number = Decimal(str(value))
    else:
        raise ValueError(f"must be a number, got {quote(value)}")
    if not number.is_finite() or abs(number.adjusted()) >= MAX_NUMBER_DIGITS:
        raise ValueError(f"must be a finite number of at most {MAX_NUMBER_DIGITS} digits")
    return number


def parse_number_text(text: str) -> Decimal:
    if AMBIGUOUS_NUMBER_PATTERN.fullmatch(text):
        raise ValueError(
            f"{text!r} is ambiguous: the separator can mark decimals or thousands; "
            "send a JSON number"
        )
    if not NUMBER_PATTERN.fullmatch(text):
        raise ValueError(f"must be a number without unit or digit grouping, got {quote(text)}")
    return Decimal(text.replace(",", "."))


def parse_date(value: object) -> date:
    if isinstance(value, date):
        return value
    candidates = list_date_candidates(value) if isinstance(value, str) else []
    if not candidates:
        raise ValueError(f"must be a date as YYYY-MM-DD, got {quote(value)}")
    if len(candidates) > 1:
        raise ValueError(
            f"{quote(value)} is ambiguous: it can mean {candidates[0]} or {candidates[1]}; "
            "send YYYY-MM-DD"
        )
    return candidates[0]


def list_date_candidates(text: str) -> list[date]:
    date_text = MIDNIGHT_SUFFIX_PATTERN.sub("", collapse_white_space(text))
    if re.fullmatch(r"[0-9]{4}-?[0-9]{2}-?[0-9]{2}", date_text):
        with suppress(ValueError):
            return [date.fromisoformat(date_text)]
    words = DATE_SEPARATOR_PATTERN.sub(" ", date_text)
    candidates = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            candidates.add(datetime.strptime(words, date_format).date())  # noqa: DTZ007
    return sorted(candidates)


def parse_time(value: object) -> time:
    """Parse a local time of day in whole minutes."""
    if isinstance(value, time):
        return value
    error = ValueError(f"must be a time from 00:00 to 23:59 as HH:MM, got {quote(value)}")
    if not isinstance(value, str):
        raise error
    match = TIME_PATTERN.fullmatch(fold_code(value))
    # A bare "8" can be a count, an interval, or 08:00 or 20:00.
    if match is None or not (match["minute"] or match["meridiem"]):
        raise error
    hour, minute = int(match["hour"]), int(match["minute"] or 0)
    if match["meridiem"]:
        if not 1 <= hour <= 12:
            raise error
        hour = hour % 12 + (12 if match["meridiem"] == "pm" else 0)
    if hour > 23 or minute > 59:
        raise error
    return time(hour, minute)


def parse_instant(value: object) -> datetime:
    try:
        instant = datetime.fromisoformat(collapse_white_space(str(value)).upper())
    except ValueError:
        raise ValueError(
            f"must be an ISO 8601 instant such as 2027-01-11T08:00:00+01:00, got {quote(value)}"
        ) from None
    if instant.tzinfo is None:
        raise ValueError(f"{quote(value)} is ambiguous without a UTC offset; add Z or +HH:MM")
    return instant
