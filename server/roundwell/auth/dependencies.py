"""Who is calling: a signed-in user, a pharmacy or an anticoagulation service."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from roundwell.auth.feed_keys import hash_feed_key
from roundwell.auth.models import SignInSession
from roundwell.auth.tokens import decode_session_token
from roundwell.database import Database
from roundwell.errors import ForbiddenError, UnauthenticatedError
from roundwell.organisations.models import (
    FeedKey,
    Organisation,
    Provider,
    ProviderKind,
    TeamMembership,
    User,
)
from roundwell.rows import Executor, execute_statement


@dataclass(frozen=True, slots=True)
class Actor:
    id: UUID
    name: str
    organisation_id: UUID
    time_zone: ZoneInfo
    team_ids: list[UUID]
    is_coordinator: bool
    session_id: UUID


@dataclass(frozen=True, slots=True)
class Reader:
    actor: Actor
    connection: AsyncConnection
    now: datetime


@dataclass(frozen=True, slots=True)
class FeedProvider:
    id: UUID
    name: str
    organisation_id: UUID
    time_zone: ZoneInfo


TEAM_IDS = select(col(TeamMembership.team_id)).where(col(TeamMembership.user_id) == User.id)
ACTOR_QUERY = (
    select(
        col(User.id),
        col(User.name),
        col(User.organisation_id),
        col(Organisation.time_zone),
        func.array(TEAM_IDS.scalar_subquery()),
        col(User.is_coordinator),
    )
    .join_from(SignInSession, User)
    .join(Organisation)
    .where(
        col(SignInSession.id) == bindparam("session_id"),
        col(SignInSession.revoked_at).is_(None),
        col(User.deactivated_at).is_(None),
    )
)
PROVIDER_QUERY = (
    select(
        col(Provider.id),
        col(Provider.name),
        col(Provider.organisation_id),
        col(Provider.kind),
        col(Organisation.time_zone),
    )
    .join_from(FeedKey, Provider)
    .join(Organisation)
    .where(col(FeedKey.key_hash) == bindparam("key_hash"), col(FeedKey.revoked_at).is_(None))
)

SessionCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="SessionToken", auto_error=False)),
]
FeedCredentials = Annotated[
    HTTPAuthorizationCredentials | None,
    Depends(HTTPBearer(scheme_name="FeedKey", auto_error=False)),
]


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header must hold a bearer token")
    return credentials.credentials


async def load_actor(executor: Executor, *, session_id: UUID) -> Actor:
    row = (await execute_statement(executor, ACTOR_QUERY, {"session_id": session_id})).first()
    if row is None:
        raise UnauthenticatedError("the sign-in session has ended")
    user_id, name, organisation_id, time_zone, team_ids, is_coordinator = row
    return Actor(
        user_id, name, organisation_id, ZoneInfo(time_zone), team_ids, is_coordinator, session_id
    )


def read_session_id(request: Request, credentials: HTTPAuthorizationCredentials | None) -> UUID:
    # Reads the state directly, because each further dependency slows down every request.
    state = request.app.state
    claims = decode_session_token(
        get_bearer_token(credentials), secret=state.settings.session_secret, now=state.clock()
    )
    return claims.session_id


async def authenticate_user(
    request: Request, credentials: SessionCredentials, session: Database
) -> Actor:
    return await load_actor(session, session_id=read_session_id(request, credentials))


CurrentUser = Annotated[Actor, Depends(authenticate_user)]


async def open_reader(request: Request, credentials: SessionCredentials) -> AsyncIterator[Reader]:
    session_id = read_session_id(request, credentials)
    state = request.app.state
    async with state.read_engine.connect() as connection:
        yield Reader(await load_actor(connection, session_id=session_id), connection, state.clock())


# Replaces CurrentUser, Database and Now on the most frequent reads, to which an ORM session and its
# transaction would add half again. The function scope frees the connection before the response.
CurrentReader = Annotated[Reader, Depends(open_reader, scope="function")]


async def require_coordinator(actor: CurrentUser) -> Actor:
    if not actor.is_coordinator:
        raise ForbiddenError("this call requires a coordinator")
    return actor


Coordinator = Annotated[Actor, Depends(require_coordinator)]


@dataclass(frozen=True)
class FeedAuthentication:
    kind: ProviderKind

    async def __call__(self, credentials: FeedCredentials, session: Database) -> FeedProvider:
        key_hash = hash_feed_key(get_bearer_token(credentials))
        row = (await execute_statement(session, PROVIDER_QUERY, {"key_hash": key_hash})).first()
        if row is None:
            raise UnauthenticatedError("the feed key is unknown or revoked")
        if row.kind != self.kind:
            raise ForbiddenError(f"this call requires a key of kind {self.kind}, got {row.kind}")
        return FeedProvider(row.id, row.name, row.organisation_id, ZoneInfo(row.time_zone))


CurrentPharmacy = Annotated[FeedProvider, Depends(FeedAuthentication(ProviderKind.PHARMACY))]
CurrentAnticoagulationService = Annotated[
    FeedProvider, Depends(FeedAuthentication(ProviderKind.ANTICOAGULATION))
]
