"""What the push relay receives. The texts show on a locked screen, so they name no patient."""

from typing import Any

from roundwell.deliveries.schemas import PushKind
from roundwell.organisations.models import User

PUSH_TEXTS = {
    PushKind.CHECK_REQUESTED: ("Double check requested", "A colleague is waiting for your check."),
    PushKind.CHECK_DECIDED: ("Double check answered", "Open Roundwell to see the answer."),
    PushKind.ADVICE_RECEIVED: ("New dosing advice", "Open Roundwell to read it."),
    PushKind.ANNOUNCEMENT_POSTED: ("New announcement", "Open Roundwell to read it."),
    PushKind.ATTENTION_NEEDED: ("A dose needs attention", "Open Roundwell to see what happened."),
}


def build_relay_message(user: User, data: dict[str, Any]) -> dict[str, Any]:
    title, body = PUSH_TEXTS[data["kind"]]
    return {
        "token": user.push_token,
        "platform": user.push_platform,
        "title": title,
        "body": body,
        "data": data,
    }
