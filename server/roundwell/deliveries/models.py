from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, Identity, Index, text
from sqlmodel import Field

from roundwell.tables import JSON_DOCUMENT, Table, build_enum_type


class DeliveryTopic(StrEnum):
    INR = "inr"
    ANNOUNCEMENT = "announcement"
    PUSH = "push"
    MAIL = "mail"


class SendStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class Delivery(Table, table=True):
    """An outgoing message. Its id is the idempotency key that the recipient sees."""

    __table_args__ = (
        Index(
            "ix_delivery_unsent",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # Orders the deliveries that share a subject and a provider.
    sequence_number: int | None = Field(
        default=None, sa_column=Column(BigInteger, Identity(), nullable=False)
    )
    topic: DeliveryTopic = Field(sa_type=build_enum_type(DeliveryTopic))
    organisation_id: UUID | None = Field(default=None, foreign_key="organisation.id")
    provider_id: UUID | None = Field(default=None, foreign_key="provider.id")
    # The measurement, announcement or account request that the message is about; a push's user.
    subject_id: UUID = Field(index=True)
    payload: dict[str, Any] = Field(sa_type=JSON_DOCUMENT)
    status: SendStatus = Field(default=SendStatus.QUEUED, sa_type=build_enum_type(SendStatus))
    attempt_count: int = 0
    created_at: datetime
    # Null once the message needs no further attempt.
    next_attempt_at: datetime | None
    # While this is in the future, a worker is sending the message.
    leased_until: datetime | None = None
    sent_at: datetime | None = None
    last_error: str | None = None
