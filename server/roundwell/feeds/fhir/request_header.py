"""Whether a MedicationRequest is an order, a stop or neither, and what identifies it."""

from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.resources import Identified, RequestHeader

# Leaves room for the suffix that makes it a pharmacyRef.
MAX_REQUEST_REF_LENGTH = 190
STOP_STATUSES = ("on-hold", "stopped", "cancelled", "completed", "entered-in-error")
ORDER_INTENTS = ("order", "original-order", "reflex-order", "filler-order", "instance-order")


def is_stop_request(header: RequestHeader) -> bool:
    if header.status != "active" and header.status not in STOP_STATUSES:
        raise ElementError(
            "status", f"must be one of active, {', '.join(STOP_STATUSES)}; got {header.status!r}"
        )
    if header.intent not in ORDER_INTENTS:
        raise ElementError(
            "intent", f"must be one of {', '.join(ORDER_INTENTS)}; got {header.intent!r}"
        )
    if header.do_not_perform:
        raise ElementError("doNotPerform", "is not supported; send the request with status stopped")
    return header.status in STOP_STATUSES


def read_request_ref(request: Identified) -> str:
    """Return what later versions of this request are recognised by."""
    identifier_refs = (
        f"{identifier.system or ''}|{identifier.value}"
        for identifier in request.identifier
        if identifier.value
    )
    request_ref = request.id or next(identifier_refs, None)
    if request_ref is None:
        raise ElementError("id", "id or identifier is required, to recognise later versions")
    if len(request_ref) > MAX_REQUEST_REF_LENGTH:
        raise ElementError(
            "id" if request.id else "identifier", f"exceeds {MAX_REQUEST_REF_LENGTH} characters"
        )
    return request_ref
