"""MedicationRequests as feed orders."""

from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from roundwell.feeds.fhir.course import LAST_MINUTE, CourseDefaults, read_period
from roundwell.feeds.fhir.dosage import Regimen
from roundwell.feeds.fhir.errors import ElementError, prefix_errors, validate_element
from roundwell.feeds.fhir.extensions import RequestExtensions, read_extensions
from roundwell.feeds.fhir.limits import find_max_per_24_hours, find_min_interval_minutes
from roundwell.feeds.fhir.medication import Product, read_product
from roundwell.feeds.fhir.message import Entry, Message
from roundwell.feeds.fhir.request_header import is_stop_request, read_request_ref
from roundwell.feeds.fhir.resources import MedicationRequest, RequestHeader
from roundwell.feeds.fhir.steps import read_regimens
from roundwell.orders.input import MAX_ORDERS_PER_MESSAGE, OrderInput
from roundwell.orders.models import OrderStatus
from roundwell.organisations.round_times import RoundTimes


@dataclass(frozen=True)
class MappingContext:
    time_zone: ZoneInfo
    round_times: RoundTimes
    received_on: date


@dataclass(frozen=True)
class MappedRequest:
    path: str
    request_ref: str
    issued_at: datetime | None
    # All the request's active orders; none if it is stopped.
    orders: list[OrderInput]


def build_pharmacy_ref(request_ref: str, number: int) -> str:
    return f"{request_ref}#{number}"


def map_requests(message: Message, context: MappingContext) -> list[MappedRequest]:
    entries = message.list_entries("MedicationRequest")
    if not entries and not message.list_entries("AllergyIntolerance"):
        raise ElementError("Bundle.entry", "must hold a MedicationRequest or AllergyIntolerance")
    requests: dict[str, MappedRequest] = {}
    order_count = 0
    for entry in entries:
        request = map_request(entry, message, context)
        if request.request_ref in requests:
            raise ElementError(f"{entry.path}.id", f"{request.request_ref!r} occurs twice")
        requests[request.request_ref] = request
        order_count += len(request.orders) or 1
        if order_count > MAX_ORDERS_PER_MESSAGE:
            raise ElementError("Bundle.entry", f"must give at most {MAX_ORDERS_PER_MESSAGE} orders")
    return list(requests.values())


def map_request(entry: Entry, message: Message, context: MappingContext) -> MappedRequest:
    header = entry.parse(RequestHeader)
    with prefix_errors(entry.path):
        is_stop = is_stop_request(header)
        request_ref = read_request_ref(header)
    orders = [] if is_stop else map_orders(request_ref, entry, message, context)
    return MappedRequest(entry.path, request_ref, header.meta.last_updated, orders)


def map_orders(
    request_ref: str, entry: Entry, message: Message, context: MappingContext
) -> list[OrderInput]:
    request = entry.parse(MedicationRequest)
    with prefix_errors(entry.path):
        extensions = read_extensions(request.extension)
        start, end = read_period(extensions.period, context.time_zone)
        defaults = CourseDefaults(
            context.time_zone, context.received_on, request.authored_on, start, end
        )
        regimens = read_regimens(
            request.dosage_instruction, extensions.dose_source, defaults, context.round_times
        )
    product = read_product(request, entry, message)
    notes = [extensions.rendered_dosage, *(note.text for note in request.note)]
    orders = []
    for index, regimen in enumerate(regimens):
        fields = {
            "pharmacyRef": build_pharmacy_ref(request_ref, index + 1),
            **build_medication_fields(product, regimen, extensions, notes),
            **build_timing_fields(regimen),
        }
        orders.append(validate_order(fields, f"{entry.path}.dosageInstruction[{index}]"))
    return orders


def build_medication_fields(
    product: Product, regimen: Regimen, extensions: RequestExtensions, notes: list[str | None]
) -> dict[str, object]:
    distinct_lines = dict.fromkeys(filter(None, [*regimen.instructions, *notes]))
    return {
        "drug": product.drug,
        "strength": product.strength,
        "form": product.form,
        "dose": regimen.dose.value if regimen.dose else None,
        "unit": regimen.dose.unit if regimen.dose else "mg",
        "route": regimen.route,
        "instructions": "\n".join(distinct_lines),
        "highRisk": extensions.is_high_risk,
        "doseSource": extensions.dose_source,
        "status": OrderStatus.ACTIVE,
    }


def build_timing_fields(regimen: Regimen) -> dict[str, object]:
    start, end, recurrence = regimen.course.start, regimen.course.end, regimen.recurrence
    fields: dict[str, object] = {
        "startDate": start.date(),
        "startTime": None if start.time() == time.min else start.time(),
        "endDate": end.date() if end else None,
        "endTime": None if end is None or end.time() == LAST_MINUTE else end.time(),
    }
    if recurrence is None:
        fields["asNeeded"] = {
            "indication": regimen.indication,
            "maxDose": regimen.dose.max_value if regimen.dose else None,
            "minIntervalMinutes": find_min_interval_minutes(regimen.limits),
            "maxAdministrationsPer24Hours": find_max_per_24_hours(regimen.limits),
        }
        return fields
    fields["schedule"] = list(recurrence.times)
    if recurrence.interval_days > 1:
        fields["intervalDays"] = recurrence.interval_days
    elif recurrence.weekdays:
        fields["weekdays"] = list(recurrence.weekdays)
    return fields


def validate_order(fields: dict[str, object], dosage_path: str) -> OrderInput:
    try:
        return validate_element(OrderInput, fields)
    except ElementError as error:
        faults = "; ".join(f"{issue.expression}: {issue.message}" for issue in error.issues)
        raise ElementError(dosage_path, f"gives an invalid order ({faults})") from error
