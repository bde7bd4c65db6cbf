"""Dosage.doseAndRate: how much is given each time."""

from dataclasses import dataclass
from decimal import Decimal

from roundwell.feeds.fhir.datatypes import Range
from roundwell.feeds.fhir.dosage_types import Dosage, DoseAndRate
from roundwell.feeds.fhir.errors import ElementError, prefix_errors
from roundwell.feeds.fhir.quantities import Amount, read_amount


@dataclass(frozen=True)
class Dose:
    value: Decimal
    unit: str
    # The top of an as-needed range.
    max_value: Decimal | None = None

    @property
    def largest(self) -> Amount:
        return Amount(self.max_value or self.value, self.unit)


def read_dose(dosage: Dosage) -> Dose:
    if not dosage.dose_and_rate:
        raise ElementError("doseAndRate", "a structured dose is required; text is not interpreted")
    doses, ordered_doses = [], []
    for index, entry in enumerate(dosage.dose_and_rate):
        with prefix_errors(f"doseAndRate[{index}]"):
            doses.append(read_entry(entry, dosage))
        if entry.type and "ordered" in entry.type.codes:
            ordered_doses.append(doses[-1])
    candidates = set(ordered_doses or doses)
    if len(candidates) > 1:
        raise ElementError("doseAndRate", "holds different doses; give one the type 'ordered'")
    return candidates.pop()


def read_entry(entry: DoseAndRate, dosage: Dosage) -> Dose:
    rates = {
        "rateRatio": entry.rate_ratio,
        "rateRange": entry.rate_range,
        "rateQuantity": entry.rate_quantity,
    }
    for name, rate in rates.items():
        if rate is not None:
            raise ElementError(name, "a rate is not supported")
    if entry.dose_range is None:
        if entry.dose_quantity is None:
            raise ElementError("doseQuantity", "is required")
        amount = read_amount(entry.dose_quantity, "doseQuantity")
        return Dose(amount.value, amount.unit)
    if entry.dose_quantity is not None:
        raise ElementError("doseRange", "must not be combined with doseQuantity")
    if not dosage.is_as_needed:
        raise ElementError("doseRange", "a scheduled dose must be one quantity, not a range")
    with prefix_errors("doseRange"):
        return read_range(entry.dose_range, dosage)


def read_range(dose_range: Range, dosage: Dosage) -> Dose:
    high_quantity = dose_range.high or dosage.max_dose_per_administration
    if dose_range.low is None or high_quantity is None:
        raise ElementError("", "needs low, and either high or maxDosePerAdministration")
    low, high = read_amount(dose_range.low, "low"), read_amount(high_quantity, "high")
    max_value = high.convert_to(low.unit)
    if max_value is None or max_value < low.value:
        raise ElementError("high", f"must be at least low, {low}, in the same unit; got {high}")
    return Dose(low.value, low.unit, max_value)
