from fastapi import APIRouter, WebSocket

from roundwell.live.connection import LiveConnection

router = APIRouter()


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket) -> None:
    """Tell a signed-in user which of their teams' patients changed.

    The client sends `{"token": ...}` first and after each renewal, which keeps the token out of
    URLs. The server answers `{"type": "ready"}`, and then sends `patient_changed` messages with
    `patientId` and `revision`, and `access_changed` when the user's teams may have changed. It
    closes with 4401 when the session ends, and with 1013 when the client should reconnect.
    """
    await websocket.accept()
    await LiveConnection(websocket).serve(websocket.app.state.live_hub)
