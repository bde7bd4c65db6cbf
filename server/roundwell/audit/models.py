from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Text
from sqlmodel import Field

from roundwell.tables import Table


class AuditAction(StrEnum):
    SIGNED_IN = "signed_in"
    SIGNED_OUT = "signed_out"
    USER_CREATED = "user_created"
    USER_CHANGED = "user_changed"
    USER_DEACTIVATED = "user_deactivated"
    USER_REACTIVATED = "user_reactivated"
    FEED_KEY_CREATED = "feed_key_created"
    FEED_KEY_REVOKED = "feed_key_revoked"
    AUDIT_EXPORTED = "audit_exported"
    PATIENT_LOOKED_UP = "patient_looked_up"
    PATIENT_LINKED = "patient_linked"
    PATIENT_UNLINKED = "patient_unlinked"
    PATIENT_CHANGED = "patient_changed"
    ORDERS_CHANGED = "orders_changed"
    ABSENCE_CREATED = "absence_created"
    ABSENCE_ENDED = "absence_ended"
    CHECK_REQUESTED = "check_requested"
    CHECK_DECIDED = "check_decided"
    CHECK_WITHDRAWN = "check_withdrawn"
    CHECK_EXPIRED = "check_expired"
    PHOTO_UPLOADED = "photo_uploaded"
    ANNOUNCEMENT_CREATED = "announcement_created"
    ANNOUNCEMENT_UPDATED = "announcement_updated"
    ANNOUNCEMENT_DELETED = "announcement_deleted"
    ANNOUNCEMENT_READ = "announcement_read"
    INR_RECORDED = "inr_recorded"
    INR_RESENT = "inr_resent"
    INR_RETRACTED = "inr_retracted"
    ADVICE_RECEIVED = "advice_received"
    ADVICE_READ = "advice_read"
    ITEM_ACKNOWLEDGED = "item_acknowledged"
    CHART_EXPORTED = "chart_exported"


class AuditEntry(Table, table=True):
    """Append-only. An entry with neither user nor provider was made on the command line."""

    __tablename__ = "audit_entry"

    id: int | None = Field(default=None, sa_column=Column(BigInteger, Identity(), primary_key=True))
    recorded_at: datetime
    # Text instead of an enum type, so that a new action needs no migration.
    action: AuditAction = Field(sa_type=Text)
    user_id: UUID | None = Field(default=None, foreign_key="app_user.id")
    provider_id: UUID | None = Field(default=None, foreign_key="provider.id")
    patient_id: UUID | None = Field(default=None, index=True)
    # The record that the action concerns, such as an announcement.
    subject_id: UUID | None = None
    detail: str | None = None
