"""The description above each order's grid."""

from dataclasses import dataclass

from roundwell.orders.models import DoseSource, Medication, MedicationOrder, OrderStatus
from roundwell.orders.schemas import MedicationResponse
from roundwell.reports import wording
from roundwell.reports.records import ChartRecords


@dataclass(frozen=True)
class Heading:
    drug: str
    dosage: str
    tags: list[str]
    details: str
    instructions: str


def describe_amount(medication: Medication | MedicationResponse) -> str:
    if medication.dose_source is DoseSource.ADVICE or medication.dose is None:
        return "Dose from the dosing advice"
    return f"Dose: {wording.format_dose(medication.dose, medication.unit)}"


def describe_as_needed(order: MedicationOrder) -> list[str]:
    parts = [f"as needed: {order.indication}" if order.indication else "as needed"]
    if order.max_dose:
        parts.append(f"up to {wording.format_dose(order.max_dose, order.unit)} at a time")
    if order.min_interval_minutes:
        parts.append(f"at least {wording.format_interval(order.min_interval_minutes)} apart")
    if order.max_administrations_per_24_hours:
        parts.append(f"at most {order.max_administrations_per_24_hours} in 24 h")
    return parts


def describe_days(order: MedicationOrder) -> str:
    if order.weekdays:
        return f"only on {', '.join(weekday.capitalize() for weekday in order.weekdays)}"
    interval_days = order.interval_days or 1
    return "daily" if interval_days == 1 else f"every {interval_days} days"


def describe_period(order: MedicationOrder) -> str:
    start = f"From {wording.format_date(order.start_date, order.start_time)}"
    if order.end_date is None:
        return start
    return f"{start} through {wording.format_date(order.end_date, order.end_time)}"


def list_tags(order: MedicationOrder, records: ChartRecords) -> list[str]:
    if order.status is OrderStatus.STOPPED:
        return ["STOPPED"]
    tags = ["HIGH RISK: DOUBLE CHECK"] if order.high_risk else []
    is_advice_in_use = order.dose_source is DoseSource.ADVICE and (
        records.days[-1] >= records.state.today
    )
    if is_advice_in_use and records.has_inr_after_advice:
        tags.append("NEWER INR THAN THIS ADVICE: CALL THE ANTICOAGULATION SERVICE")
    return tags


def build_heading(order: MedicationOrder, pharmacy_name: str, records: ChartRecords) -> Heading:
    timing = describe_as_needed(order) if order.is_as_needed else [describe_days(order)]
    return Heading(
        drug=wording.format_drug_name(order.drug, order.strength),
        dosage=" · ".join([describe_amount(order), order.route, *timing]),
        tags=list_tags(order, records),
        details=" · ".join(filter(None, [order.form, describe_period(order), pharmacy_name])),
        instructions=order.instructions or "",
    )


def build_earlier_heading(medication: MedicationResponse, pharmacy_name: str) -> Heading:
    """Describe doses that were recorded before their order changed."""
    amount = "As needed" if medication.is_as_needed else describe_amount(medication)
    return Heading(
        drug=wording.format_drug_name(medication.drug, medication.strength),
        dosage=f"{amount} · {medication.route}",
        tags=["EARLIER VERSION OF THE ORDER"],
        details=pharmacy_name,
        instructions=medication.instructions or "",
    )
