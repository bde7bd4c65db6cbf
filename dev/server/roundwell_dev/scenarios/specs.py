"""Descriptions of test data, from which the seed and every scenario are built."""

from datetime import date
from decimal import Decimal

from pydantic import Field

from roundwell.announcements.schemas import AnnouncementContent
from roundwell.anticoagulation.schemas import InrValue
from roundwell.schemas import ApiRequest
from roundwell_dev.simulators.anticoagulation_service import DEFAULT_DOSES_MG
from roundwell_dev.simulators.pharmacy import OrderSpec

# Patients without a `care_number` are numbered from here.
FIRST_CARE_NUMBER = 118340


class PatientSpec(ApiRequest):
    name: str = "Maria Visser"
    birth_date: date = date(1941, 3, 14)
    care_number: str | None = None
    allergies: list[str] | None = Field(default=["Penicillin"])
    anticoagulant: bool = False
    is_linked: bool = True
    orders: list[OrderSpec] = Field(default_factory=list)
    announcements: list[AnnouncementContent] = Field(default_factory=list)
    # Oldest first. Each value has received advice.
    inr_history: list[InrValue] = Field(default_factory=list)
    advice_doses_mg: list[Decimal] = Field(default=DEFAULT_DOSES_MG, min_length=1)
    # Measured just now, and without advice.
    pending_inr: InrValue | None = None
    # Leaves the last dose of the history unsigned.
    has_missed_dose: bool = False
    # The nurse has asked the checker about the latest due dose, which must be high risk.
    has_pending_check: bool = False


class ScenarioSpec(ApiRequest):
    patients: list[PatientSpec]
    # The number of days before today with signed doses. If set, today's past doses are signed too.
    history_days: int | None = Field(default=None, ge=0, le=93)
