"""Hypothesis strategies that put extreme values into a valid request, guided by its schema."""

import copy
import json
import re
from urllib.parse import quote, urlencode

from hypothesis import strategies as st

from tests.support.openapi import resolve_schema

# Python can't write these as JSON numbers, so `encode_json` removes their quotes.
NUMBER_LITERALS = ["1e400", "-1e400", "1e-400", "1e999999999", "1e99999999999999999999", "9" * 5000]
NUMBER_LITERAL_PATTERN = re.compile(f'"({"|".join(NUMBER_LITERALS)})"')

NUMBERS = st.sampled_from(
    [
        *(float("nan"), float("inf"), float("-inf"), "NaN", "sNaN", "Infinity", *NUMBER_LITERALS),
        *(0, -0.0, -1, 0.000001, 1e-7, 999_999_999.999999, 2**31 - 1, 2**31, 2**63, 10**30, 1e308),
    ]
) | st.integers(0, 100)
DAYS = ["0001-01-01", "1900-01-01", "2000-01-01", "2027-02-30", "2199-12-31", "9999-12-31"]
DATES = st.sampled_from(DAYS) | st.dates().map(str)
TIMES = st.sampled_from(["00:00:00+23:59", "23:59:59.999999-23:59", "23:59:60Z", "24:00", "08:00"])
INSTANTS = st.builds("{}T{}".format, DATES, TIMES)
TEXTS = st.sampled_from(
    ["\x00", "a\x00b", "\ud800", "a\udfffb", "", " ", "\r\n", "\u202e", "<b>&", "%s{0}'\\", "ﷺ💊"]
) | st.text(st.characters(), max_size=20)
STRUCTURES = st.sampled_from([None, True, [], [None], {}, {"\x00": 1}, {"\ud800": 1}])
ANY_VALUES = st.one_of(NUMBERS, DATES, TIMES, INSTANTS, TEXTS, STRUCTURES)
VALUES_BY_TYPE = {
    "boolean": st.booleans(),
    "date": DATES,
    "date-time": INSTANTS,
    "integer": NUMBERS,
    "number": NUMBERS,
    "string": TEXTS,
    "time": TIMES,
    "uuid": st.uuids().map(str) | TEXTS,
}


def build_value_strategy(schema):
    if "enum" in schema:
        return st.sampled_from(schema["enum"])
    values = VALUES_BY_TYPE.get(schema.get("format", schema.get("type")), ANY_VALUES)
    if "maxLength" in schema:
        return values | st.sampled_from("Wé💊").map(lambda letter: letter * schema["maxLength"])
    return values


def list_locations(value, schema, keys=()):
    """Yield the keys and schema of every member of `value`, and of those it could have."""
    if isinstance(value, dict):
        members = dict.fromkeys(value, {}) | schema.get("properties", {})  # noqa: RUF024 (read-only)
        children = [(name, value.get(name), member) for name, member in members.items()]
    elif isinstance(value, list):
        children = [(index, item, schema.get("items", {})) for index, item in enumerate(value)]
    else:
        children = []
    for key, child, child_schema in children:
        yield (*keys, key), resolve_schema(child_schema)
        yield from list_locations(child, resolve_schema(child_schema), (*keys, key))


@st.composite
def mutate_request(draw, valid_request, schema):
    request = copy.deepcopy(valid_request)
    for _ in range(draw(st.integers(1, 2))):
        locations = [
            (keys, member_schema)
            for keys, member_schema in list_locations(request, schema)
            if keys not in (("path",), ("query",))
        ]
        if not locations:
            break
        keys, member_schema = draw(st.sampled_from(locations))
        parent = request
        for key in keys[:-1]:
            parent = parent[key]
        values = draw(st.sampled_from([*[build_value_strategy(member_schema)] * 3, ANY_VALUES]))
        parent[keys[-1]] = copy.deepcopy(draw(values))
    return request


def encode_json(value):
    return NUMBER_LITERAL_PATTERN.sub(r"\1", json.dumps(value)).encode()


def build_url(path_template, request):
    segments = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    query = urlencode(request["query"], doseq=True, errors="surrogatepass")
    return f"{path_template.format_map(segments)}?{query}"
