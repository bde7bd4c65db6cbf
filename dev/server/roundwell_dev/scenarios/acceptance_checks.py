"""The data and the steps of each acceptance check."""

from dataclasses import dataclass
from decimal import Decimal

from roundwell_dev.accounts import CHECKER, COORDINATOR, EMPTY_TEAM_USER, NURSE
from roundwell_dev.scenarios.specs import FIRST_CARE_NUMBER, PatientSpec, ScenarioSpec
from roundwell_dev.simulators.pharmacy import OrderSpec

INSULIN = OrderSpec.model_validate(
    {
        "drug": "Insulin aspart",
        "strength": "100 units/mL",
        "form": "injection",
        "dose": 8,
        "unit": "units",
        "route": "subcutaneous",
        "highRisk": True,
    }
)
PHENPROCOUMON = OrderSpec.model_validate(
    {
        "drug": "Phenprocoumon",
        "strength": "3 mg",
        "doseSource": "advice",
        "tabletMg": 3,
        "highRisk": True,
    }
)

PATIENT_NAME = PatientSpec().name

ROUTINE_PATIENT = PatientSpec(orders=[OrderSpec()])
HIGH_RISK_PATIENT = PatientSpec(orders=[INSULIN])
ANTICOAGULATED_PATIENT = PatientSpec(anticoagulant=True, orders=[PHENPROCOUMON])

SIGN_IN = f"Sign in as {NURSE.name}."
SIGN_ROUTINE_DOSE = f"Open {PATIENT_NAME} and tap “Given”."
OPEN_HIGH_RISK_DOSE = f"Open {PATIENT_NAME}, then the Insulin aspart dose."
OPEN_MANUAL_ENTRY = f"Open {PATIENT_NAME}, then INR, then “Manual entry”."


@dataclass(frozen=True)
class AcceptanceCheck:
    title: str
    patients: list[PatientSpec]
    steps: list[str]
    expected: str

    @property
    def name(self) -> str:
        return self.title.lower().replace(" ", "-")

    @property
    def spec(self) -> ScenarioSpec:
        return ScenarioSpec(patients=self.patients)


ACCEPTANCE_CHECKS = [
    AcceptanceCheck(
        "Empty team",
        [],
        [f"Sign in as {EMPTY_TEAM_USER.name}."],
        "The list says “No patients linked to your team yet.”",
    ),
    AcceptanceCheck(
        "Linking a patient",
        [PatientSpec(is_linked=False, orders=[OrderSpec(schedule=["08:00"])])],
        [
            f"Sign in as {COORDINATOR.name}.",
            f"Tap “Link patient”, enter {FIRST_CARE_NUMBER}, find the patient and link her.",
            f"Open {PATIENT_NAME}.",
        ],
        "The patient is listed, and today's 08:00 dose shows as due.",
    ),
    AcceptanceCheck(
        "Registering an administration",
        [ROUTINE_PATIENT],
        [SIGN_IN, SIGN_ROUTINE_DOSE],
        "The dose shows as given, with the time and the nurse's name.",
    ),
    AcceptanceCheck(
        "Reason required",
        [ROUTINE_PATIENT],
        [
            SIGN_IN,
            f"Open {PATIENT_NAME}, then the Metformin dose.",
            "Tap “Not given”, then “Save” without a reason.",
        ],
        "Nothing is saved, and the reason is marked as required.",
    ),
    AcceptanceCheck(
        "Double check approval",
        [HIGH_RISK_PATIENT],
        [
            SIGN_IN,
            OPEN_HIGH_RISK_DOSE,
            f"Tap “Request double check”, choose {CHECKER.name} and send the request.",
            f"Press “Approve” on this page, or approve as {CHECKER.name} on a second phone.",
        ],
        "“Given” becomes enabled for the requester.",
    ),
    AcceptanceCheck(
        "Self-check blocked",
        [HIGH_RISK_PATIENT],
        [SIGN_IN, OPEN_HIGH_RISK_DOSE, "Tap “Request double check”."],
        f"{NURSE.name} is not among the colleagues to choose from.",
    ),
    AcceptanceCheck(
        "Check expiry",
        [PatientSpec(orders=[INSULIN], has_pending_check=True)],
        [SIGN_IN, OPEN_HIGH_RISK_DOSE, "Press “Skip 31 minutes” on this page."],
        "The pending check shows as expired.",
    ),
    AcceptanceCheck(
        "Manual INR entry",
        [ANTICOAGULATED_PATIENT],
        [SIGN_IN, OPEN_MANUAL_ENTRY, "Enter 2.7 and send it."],
        "The list shows 2.7 as sent, with the “Advice pending” badge.",
    ),
    AcceptanceCheck(
        "Out-of-range INR",
        [ANTICOAGULATED_PATIENT],
        [SIGN_IN, OPEN_MANUAL_ENTRY, "Enter 9.5 and try to send it."],
        "The field shows an error, and the form stays open with nothing sent.",
    ),
    AcceptanceCheck(
        "Advice arrival",
        [PatientSpec(anticoagulant=True, orders=[PHENPROCOUMON], pending_inr=Decimal("2.7"))],
        [
            SIGN_IN,
            "Press “Post advice” on this page.",
            "Open the dev panel above the app and tap the notification.",
            "Tap “Read”.",
        ],
        "The advice shows, and then who read it and when.",
    ),
    AcceptanceCheck(
        "Offline queue",
        [ROUTINE_PATIENT],
        [
            SIGN_IN,
            "Choose “Offline” in the dev panel above the app.",
            SIGN_ROUTINE_DOSE,
            "Look at the banner and the dose, then choose “Online”.",
        ],
        "The banner shows and the dose is “waiting to send”. Online, it gets the nurse's name.",
    ),
    AcceptanceCheck(
        "Bluetooth denied",
        [ANTICOAGULATED_PATIENT],
        [
            SIGN_IN,
            "Choose “Permission denied” in the dev panel above the app.",
            f"Open {PATIENT_NAME}, then INR, then “Measure”.",
        ],
        "An explanation appears, with a “Manual entry” button.",
    ),
]
