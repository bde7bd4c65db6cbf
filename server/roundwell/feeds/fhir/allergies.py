"""AllergyIntolerance resources as changes to a patient's list of allergies."""

from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.instructions import read_label
from roundwell.feeds.fhir.message import Message
from roundwell.feeds.fhir.resources import AllergyIntolerance
from roundwell.orders.input import MAX_ALLERGIES

MAX_NAME_LENGTH = 200
# SNOMED CT: no known allergy, and no known drug allergy.
NO_KNOWN_ALLERGY_CODES = {"716186003", "409137002", "no-known-allergies"}
WITHDRAWN_ALLERGY_CODES = {"inactive", "resolved", "refuted", "entered-in-error"}


def merge_allergies(message: Message, stored: list[str] | None) -> list[str] | None:
    """Apply the message's allergies to `stored`. One that the message omits is kept."""
    current: dict[str, str] = {}
    withdrawn = set()
    is_recorded = stored is not None
    for entry in message.list_entries("AllergyIntolerance"):
        allergy = entry.parse(AllergyIntolerance)
        statuses = [*allergy.clinical_status.codes, *allergy.verification_status.codes]
        is_withdrawn = not WITHDRAWN_ALLERGY_CODES.isdisjoint(statuses)
        is_recorded = is_recorded or not is_withdrawn
        if not NO_KNOWN_ALLERGY_CODES.isdisjoint(allergy.code.codes):
            continue
        name = read_label(allergy.code, f"{entry.path}.code")
        if len(name) > MAX_NAME_LENGTH:
            raise ElementError(f"{entry.path}.code", f"exceeds {MAX_NAME_LENGTH} characters")
        if is_withdrawn:
            withdrawn.add(name.casefold())
        else:
            current[name.casefold()] = name
    kept = {name.casefold(): name for name in stored or [] if name.casefold() not in withdrawn}
    allergies = list((kept | current).values())
    if len(allergies) > MAX_ALLERGIES:
        raise ElementError("Bundle.entry", f"a patient can have {MAX_ALLERGIES} allergies at most")
    return allergies if is_recorded else None
