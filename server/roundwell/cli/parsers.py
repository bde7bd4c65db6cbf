"""Parsers of command-line values. Where a value is optional, an empty string passes."""

import re
from datetime import time
from zoneinfo import available_timezones

from pydantic import EmailStr, HttpUrl, TypeAdapter, ValidationError
from typer import BadParameter

from roundwell.feed_input import FeedTime
from roundwell.schemas import ShortText

LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")
PHONE_NUMBER = re.compile(r"\+?[0-9(][0-9 ()./-]{1,28}[0-9]")


def parse_name(text: str) -> str:
    try:
        return TypeAdapter(ShortText).validate_python(" ".join(text.split()))
    except ValidationError as error:
        raise BadParameter("must have 1 to 200 characters") from error


def parse_time_zone(text: str) -> str:
    names = {name.lower(): name for name in available_timezones()}
    if text.strip().lower() not in names:
        raise BadParameter(f"must be an IANA time zone such as Europe/Amsterdam, got {text!r}")
    return names[text.strip().lower()]


def parse_local_time(text: str) -> time:
    try:
        return TypeAdapter(FeedTime).validate_python(text)
    except ValidationError as error:
        raise BadParameter(f"must be a time such as 14:00, got {text!r}") from error


def parse_email(text: str) -> str:
    try:
        return text and TypeAdapter(EmailStr).validate_python(text)
    except ValidationError as error:
        raise BadParameter(f"must be an email address, got {text!r}") from error


def parse_phone_number(text: str) -> str:
    number = " ".join(text.split())
    if number and not PHONE_NUMBER.fullmatch(number):
        raise BadParameter(f"must be a phone number such as +31 20 555 0100, got {text!r}")
    return number


def parse_url(text: str) -> str:
    if not text:
        return text
    try:
        url = HttpUrl(text.strip())
    except ValidationError as error:
        raise BadParameter(f"must be an https:// address, got {text!r}") from error
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise BadParameter(f"must use https unless the host is localhost, got {text!r}")
    return str(url)
