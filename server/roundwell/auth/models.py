from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from roundwell.tables import Table


class SignInSession(Table, table=True):
    """One sign-in. Every token that is renewed from it ends when it is revoked."""

    __tablename__ = "sign_in_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="app_user.id", index=True)
    # Unique, so that an ID token is accepted once.
    id_token_hash: str | None = Field(default=None, unique=True)
    created_at: datetime
    renewed_at: datetime
    revoked_at: datetime | None = None


class RateLimitCounter(Table, table=True):
    __tablename__ = "rate_limit_counter"

    name: str = Field(primary_key=True)
    client_address: str = Field(primary_key=True)
    window_end: datetime = Field(primary_key=True)
    request_count: int
