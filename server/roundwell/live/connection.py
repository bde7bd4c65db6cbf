"""One WebSocket, from its first token to the end of its sign-in session."""

import asyncio

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import BaseModel, ValidationError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from roundwell.auth.dependencies import Actor, load_actor
from roundwell.auth.tokens import TokenClaims, decode_session_token
from roundwell.errors import DatabaseUnavailableError, UnauthenticatedError
from roundwell.live.events import AccessChanged, LiveEvent, PatientChanged
from roundwell.live.hub import LiveHub

SESSION_ENDED_CODE = 4401
FIRST_TOKEN_TIMEOUT_SECONDS = 10
HUB_TIMEOUT_SECONDS = 5


class TokenMessage(BaseModel):
    token: str


class LiveConnection:
    def __init__(self, websocket: WebSocket) -> None:
        self.websocket = websocket
        self.state = websocket.app.state
        self.events: asyncio.Queue[LiveEvent | None] = asyncio.Queue()
        self.token = ""
        self.actor: Actor | None = None
        # Keeps a renewal from overwriting the actor with teams that it read before they changed.
        self.authentication_lock = asyncio.Lock()

    async def serve(self, hub: LiveHub) -> None:
        """Return when the client disconnects; raise WebSocketException to close the socket."""
        try:
            await asyncio.wait_for(hub.listening.wait(), HUB_TIMEOUT_SECONDS)
        except TimeoutError:
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None
        try:
            with hub.subscribe(self):
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(self.read_tokens())
                    tasks.create_task(self.forward_events())
        except* WebSocketDisconnect:
            pass
        except* (UnauthenticatedError, ValidationError):
            raise WebSocketException(SESSION_ENDED_CODE) from None
        except* (ConnectionError, DatabaseUnavailableError, PoolTimeoutError):
            raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER) from None

    def receive_event(self, event: LiveEvent | None) -> None:
        if event is None or self.is_relevant(event):
            self.events.put_nowait(event)

    def is_relevant(self, event: LiveEvent) -> bool:
        if isinstance(event, AccessChanged):
            # During the first authentication the user is not known yet.
            return bool(self.token) and (self.actor is None or self.actor.id == event.user_id)
        return self.actor is not None and not event.team_ids.isdisjoint(self.actor.team_ids)

    def decode_token(self) -> TokenClaims:
        secret = self.state.settings.session_secret
        return decode_session_token(self.token, secret=secret, now=self.state.clock())

    async def authenticate_user(self) -> TokenClaims:
        claims = self.decode_token()
        async with self.authentication_lock, self.state.session_factory() as session:
            self.actor = await load_actor(session, session_id=claims.session_id)
        return claims

    async def read_tokens(self) -> None:
        timeout_seconds: float = FIRST_TOKEN_TIMEOUT_SECONDS
        while True:
            self.token = await self.receive_token(timeout_seconds)
            claims = await self.authenticate_user()
            timeout_seconds = (claims.expires_at - self.state.clock()).total_seconds()
            await self.websocket.send_json({"type": "ready"})

    async def receive_token(self, timeout_seconds: float) -> str:
        try:
            message = await asyncio.wait_for(self.websocket.receive(), timeout_seconds)
        except TimeoutError:
            raise UnauthenticatedError("no token arrived in time") from None
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token

    async def forward_events(self) -> None:
        while True:
            match event := await self.events.get():
                case None:
                    # The app synchronizes when it reconnects, which covers the missed events.
                    raise ConnectionError("the hub lost its database connection")
                case AccessChanged():
                    await self.authenticate_user()
                    # A new team's earlier changes were not sent, so the app must synchronize.
                    if self.is_relevant(event):
                        await self.websocket.send_json({"type": event.type})
                # Checked again, because the user may have left the team while the event waited.
                case PatientChanged() if self.is_relevant(event):
                    self.decode_token()
                    await self.send_patient_changed(event)

    async def send_patient_changed(self, event: PatientChanged) -> None:
        await self.websocket.send_json(
            {"type": event.type, "patientId": str(event.patient_id), "revision": event.revision}
        )
