"""Whether a MedicationRequest is an order, a stop or neither, and what identifies it."""

from roundwell.feeds.fhir.errors import ElementError
from roundwell.feeds.fhir.resources import Identified, RequestHeader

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
    if request.id:
        return request.id
    for identifier in request.identifier:
        if identifier.value:
            return f"{identifier.system or ''}|{identifier.value}"
    raise ElementError("id", "id or identifier is required, to recognise later versions")
