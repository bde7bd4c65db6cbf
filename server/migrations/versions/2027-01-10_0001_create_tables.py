"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "account_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("organisation", sa.String(), nullable=False),
        sa.Column("team", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_account_request")),
    )
    op.create_table(
        "job_heartbeat",
        sa.Column("job_name", sa.String(), nullable=False),
        sa.Column("stalled_after", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("job_name", name=op.f("pk_job_heartbeat")),
    )
    op.create_table(
        "organisation",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("administrator_email", sa.String(), nullable=True),
        sa.Column("care_number_system", sa.String(), nullable=True),
        sa.Column("push_relay_url", sa.String(), nullable=True),
        sa.Column("push_relay_secret", sa.String(), nullable=True),
        sa.Column(
            "round_times",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisation")),
        sa.UniqueConstraint("name", name=op.f("uq_organisation_name")),
    )
    op.create_table(
        "rate_limit_counter",
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("client_address", sa.String(), nullable=False),
        sa.Column("window_end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "name", "client_address", "window_end", name=op.f("pk_rate_limit_counter")
        ),
    )
    op.create_table(
        "app_user",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("external_subject", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("is_coordinator", sa.Boolean(), nullable=False),
        sa.Column("on_duty_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("push_platform", sa.Enum("ios", "android", name="pushplatform"), nullable=True),
        sa.Column("deactivated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_app_user_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_user")),
        sa.UniqueConstraint("external_subject", name=op.f("uq_app_user_external_subject")),
        sa.UniqueConstraint("push_token", name=op.f("uq_app_user_push_token")),
    )
    op.create_table(
        "provider",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind", sa.Enum("pharmacy", "anticoagulation", name="providerkind"), nullable=False
        ),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("delivery_url", sa.String(), nullable=True),
        sa.Column("signing_secret", sa.String(), nullable=True),
        sa.Column("cut_off_time", sa.Time(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_provider_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider")),
        sa.UniqueConstraint(
            "organisation_id", "name", name=op.f("uq_provider_organisation_id_name")
        ),
    )
    op.create_index(
        "uq_provider_anticoagulation_service",
        "provider",
        ["organisation_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'anticoagulation'"),
    )
    op.create_table(
        "team",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("coordinator_phone", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_team_organisation_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_team")),
        sa.UniqueConstraint("organisation_id", "name", name=op.f("uq_team_organisation_id_name")),
    )
    op.create_table(
        "audit_entry",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("patient_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_audit_entry_provider_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_audit_entry_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entry")),
    )
    op.create_index(op.f("ix_audit_entry_patient_id"), "audit_entry", ["patient_id"], unique=False)
    op.create_table(
        "delivery",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("inr", "announcement", "push", "mail", name="deliverytopic"),
            nullable=False,
        ),
        sa.Column("organisation_id", sa.Uuid(), nullable=True),
        sa.Column("provider_id", sa.Uuid(), nullable=True),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("status", sa.Enum("queued", "sent", "failed", name="sendstatus"), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("leased_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_delivery_organisation_id")
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_delivery_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_delivery")),
    )
    op.create_index(op.f("ix_delivery_subject_id"), "delivery", ["subject_id"], unique=False)
    op.create_index(
        "ix_delivery_unsent",
        "delivery",
        ["next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "feed_key",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_feed_key_provider_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_key")),
        sa.UniqueConstraint("key_hash", name=op.f("uq_feed_key_key_hash")),
    )
    op.create_table(
        "patient",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("organisation_id", sa.Uuid(), nullable=False),
        sa.Column("care_number", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("anticoagulant", sa.Boolean(), nullable=False),
        sa.Column("allergies", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("details_issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("team_id", sa.Uuid(), nullable=True),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("generated_through", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["organisation_id"], ["organisation.id"], name=op.f("fk_patient_organisation_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["team.id"], name=op.f("fk_patient_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patient")),
        sa.UniqueConstraint(
            "organisation_id", "care_number", name=op.f("uq_patient_organisation_id_care_number")
        ),
    )
    op.create_index(
        op.f("ix_patient_organisation_id_generated_through"),
        "patient",
        ["organisation_id", "generated_through"],
        unique=False,
    )
    op.create_index(op.f("ix_patient_team_id"), "patient", ["team_id"], unique=False)
    op.create_table(
        "sign_in_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id_token_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("renewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_sign_in_session_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_session")),
        sa.UniqueConstraint("id_token_hash", name=op.f("uq_sign_in_session_id_token_hash")),
    )
    op.create_index(
        op.f("ix_sign_in_session_user_id"), "sign_in_session", ["user_id"], unique=False
    )
    op.create_table(
        "stopped_request",
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("request_ref", sa.String(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["provider.id"], name=op.f("fk_stopped_request_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("pharmacy_id", "request_ref", name=op.f("pk_stopped_request")),
    )
    op.create_table(
        "team_membership",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["team_id"], ["team.id"], name=op.f("fk_team_membership_team_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_team_membership_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "team_id", name=op.f("pk_team_membership")),
    )
    op.create_index(
        op.f("ix_team_membership_team_id"), "team_membership", ["team_id"], unique=False
    )
    op.create_table(
        "absence",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("hospital", "leave", name="absencekind"), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint("ends_at >= starts_at", name=op.f("ck_absence_period")),
        sa.ForeignKeyConstraint(
            ["created_by"], ["app_user.id"], name=op.f("fk_absence_created_by")
        ),
        sa.ForeignKeyConstraint(["patient_id"], ["patient.id"], name=op.f("fk_absence_patient_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_absence")),
    )
    op.create_index(op.f("ix_absence_patient_id"), "absence", ["patient_id"], unique=False)
    op.create_table(
        "acknowledgement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "missed_dose",
                "report",
                "limit_exceeded",
                "advice_differs",
                "inr_send_failed",
                "advice_late",
                "measurement_overdue",
                "feed_refused",
                name="attentionkind",
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_acknowledgement_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_acknowledgement_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_acknowledgement")),
    )
    op.create_index(
        op.f("ix_acknowledgement_patient_id_acknowledged_at"),
        "acknowledgement",
        ["patient_id", "acknowledged_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_acknowledgement_subject_id"), "acknowledgement", ["subject_id"], unique=False
    )
    op.create_table(
        "allergy_list",
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("allergies", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_allergy_list_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["provider.id"], name=op.f("fk_allergy_list_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("patient_id", "pharmacy_id", name=op.f("pk_allergy_list")),
    )
    op.create_table(
        "announcement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column("body", sa.String(length=2000), nullable=False),
        sa.Column(
            "priority", sa.Enum("normal", "important", name="announcementpriority"), nullable=False
        ),
        sa.Column("shared", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["app_user.id"], name=op.f("fk_announcement_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_announcement_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcement")),
    )
    op.create_index(
        op.f("ix_announcement_patient_id"), "announcement", ["patient_id"], unique=False
    )
    op.create_table(
        "feed_refusal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_refs", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_feed_refusal_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["provider.id"], name=op.f("fk_feed_refusal_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feed_refusal")),
    )
    op.create_index(
        op.f("ix_feed_refusal_patient_id"), "feed_refusal", ["patient_id"], unique=False
    )
    op.create_table(
        "inr_measurement",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column("measured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("source", sa.Enum("meter", "manual", name="inrsource"), nullable=False),
        sa.Column("meter_serial", sa.String(), nullable=True),
        sa.Column("meter_record_id", sa.String(), nullable=True),
        sa.Column("meter_result_key", sa.String(), nullable=True),
        sa.Column("entered_by", sa.Uuid(), nullable=False),
        sa.Column("remarks", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("is_shared_with_pharmacy", sa.Boolean(), nullable=False),
        sa.Column(
            "send_status", sa.Enum("queued", "sent", "failed", name="sendstatus"), nullable=False
        ),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("advice_expected_on", sa.Date(), nullable=True),
        sa.Column("retracted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("retracted_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "value BETWEEN 0.8 AND 8.0", name=op.f("ck_inr_measurement_value_range")
        ),
        sa.ForeignKeyConstraint(
            ["entered_by"], ["app_user.id"], name=op.f("fk_inr_measurement_entered_by")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_inr_measurement_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["retracted_by"], ["app_user.id"], name=op.f("fk_inr_measurement_retracted_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inr_measurement")),
    )
    op.create_index(
        "ix_inr_measurement_failed",
        "inr_measurement",
        ["id"],
        unique=False,
        postgresql_where=sa.text("send_status = 'failed'"),
    )
    op.create_index(
        op.f("ix_inr_measurement_patient_id_measured_at"),
        "inr_measurement",
        ["patient_id", "measured_at"],
        unique=False,
    )
    op.create_index(
        "uq_inr_measurement_meter_result",
        "inr_measurement",
        ["meter_result_key"],
        unique=True,
        postgresql_where=sa.text("retracted_at IS NULL"),
    )
    op.create_table(
        "medication_order",
        sa.Column("drug", sa.String(), nullable=False),
        sa.Column("strength", sa.String(), nullable=False),
        sa.Column("form", sa.String(), nullable=True),
        sa.Column("dose", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("route", sa.String(), nullable=False),
        sa.Column("instructions", sa.String(), nullable=True),
        sa.Column("high_risk", sa.Boolean(), nullable=False),
        sa.Column("dose_source", sa.Enum("order", "advice", name="dosesource"), nullable=False),
        sa.Column("tablet_mg", sa.Numeric(), nullable=True),
        sa.Column("is_as_needed", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_id", sa.Uuid(), nullable=False),
        sa.Column("pharmacy_ref", sa.String(), nullable=False),
        sa.Column("request_ref", sa.String(), nullable=True),
        sa.Column("status", sa.Enum("active", "stopped", name="orderstatus"), nullable=False),
        sa.Column("schedule", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("paired_schedule", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("weekdays", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("interval_days", sa.Integer(), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("end_time", sa.Time(), nullable=True),
        sa.Column("indication", sa.String(), nullable=True),
        sa.Column("max_dose", sa.Numeric(), nullable=True),
        sa.Column("min_interval_minutes", sa.Integer(), nullable=True),
        sa.Column("max_administrations_per_24_hours", sa.Integer(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(dose IS NULL) = (dose_source = 'advice')",
            name=op.f("ck_medication_order_dose_source"),
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_medication_order_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["pharmacy_id"], ["provider.id"], name=op.f("fk_medication_order_pharmacy_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_medication_order")),
        sa.UniqueConstraint(
            "pharmacy_id", "pharmacy_ref", name=op.f("uq_medication_order_pharmacy_id_pharmacy_ref")
        ),
    )
    op.create_index(
        op.f("ix_medication_order_patient_id"), "medication_order", ["patient_id"], unique=False
    )
    op.create_table(
        "patient_link",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("team_id", sa.Uuid(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unlinked_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_patient_link_patient_id")
        ),
        sa.ForeignKeyConstraint(["team_id"], ["team.id"], name=op.f("fk_patient_link_team_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_patient_link")),
    )
    op.create_index(
        op.f("ix_patient_link_patient_id"), "patient_link", ["patient_id"], unique=False
    )
    op.create_table(
        "administration",
        sa.Column("drug", sa.String(), nullable=False),
        sa.Column("strength", sa.String(), nullable=False),
        sa.Column("form", sa.String(), nullable=True),
        sa.Column("dose", sa.Numeric(), nullable=True),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("route", sa.String(), nullable=False),
        sa.Column("instructions", sa.String(), nullable=True),
        sa.Column("high_risk", sa.Boolean(), nullable=False),
        sa.Column("dose_source", sa.Enum("order", "advice", name="dosesource"), nullable=False),
        sa.Column("tablet_mg", sa.Numeric(), nullable=True),
        sa.Column("is_as_needed", sa.Boolean(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_date", sa.Date(), nullable=False),
        sa.Column("scheduled_time", sa.Time(), nullable=True),
        sa.Column("paired_time", sa.Time(), nullable=True),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("missed_after", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signable_from", sa.DateTime(timezone=True), nullable=False),
        sa.Column("postpone_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "due",
                "postponed",
                "given",
                "not_given",
                "cancelled",
                "missed",
                name="administrationstatus",
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("is_changed", sa.Boolean(), nullable=False),
        sa.Column("is_outdated", sa.Boolean(), nullable=False),
        sa.Column("is_scheduled_before_link", sa.Boolean(), nullable=False),
        sa.Column(
            "cancellation_cause",
            sa.Enum(
                "order_stopped",
                "schedule_changed",
                "unlinked",
                "hospital",
                "leave",
                name="cancellationcause",
            ),
            nullable=True,
        ),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("acted_by", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "refused", "absent", "unavailable", "clinical_hold", "other", name="notgivenreason"
            ),
            nullable=True,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("double_check_id", sa.Uuid(), nullable=True),
        sa.Column("is_corrected", sa.Boolean(), nullable=False),
        sa.Column("is_dose_phoned", sa.Boolean(), nullable=False),
        sa.Column("has_reports", sa.Boolean(), nullable=False),
        sa.Column("indication", sa.String(), nullable=True),
        sa.Column("effect", sa.String(), nullable=True),
        sa.Column("exceeds_limit", sa.Boolean(), nullable=False),
        sa.Column("later_advised_dose", sa.Numeric(), nullable=True),
        sa.CheckConstraint(
            "status <> 'given' OR NOT high_risk OR double_check_id IS NOT NULL",
            name=op.f("ck_administration_high_risk_is_checked"),
        ),
        sa.CheckConstraint("status <> 'missed'", name=op.f("ck_administration_missed_is_derived")),
        sa.ForeignKeyConstraint(
            ["acted_by"], ["app_user.id"], name=op.f("fk_administration_acted_by")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["medication_order.id"], name=op.f("fk_administration_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_administration_patient_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administration")),
        sa.UniqueConstraint(
            "order_id",
            "scheduled_date",
            "paired_time",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_administration_order_id_scheduled_date_paired_time"),
        ),
    )
    op.create_index(
        "ix_administration_flagged",
        "administration",
        ["patient_id"],
        unique=False,
        postgresql_where=sa.text(
            "(has_reports OR exceeds_limit OR later_advised_dose IS NOT NULL)"
        ),
    )
    op.create_index(
        "ix_administration_given",
        "administration",
        ["order_id", "acted_at"],
        unique=False,
        postgresql_where=sa.text("status = 'given'"),
    )
    op.create_index(
        op.f("ix_administration_patient_id_scheduled_date"),
        "administration",
        ["patient_id", "scheduled_date"],
        unique=False,
    )
    op.create_index(
        "ix_administration_unsigned",
        "administration",
        ["patient_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('due', 'postponed')"),
    )
    op.create_index(
        "ix_administration_unsigned_high_risk",
        "administration",
        ["missed_after"],
        unique=False,
        postgresql_where=sa.text("high_risk AND status IN ('due', 'postponed')"),
    )
    op.create_table(
        "announcement_read",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcement.id"],
            name=op.f("fk_announcement_read_announcement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_announcement_read_user_id")
        ),
        sa.PrimaryKeyConstraint("announcement_id", "user_id", name=op.f("pk_announcement_read")),
    )
    op.create_table(
        "announcement_share",
        sa.Column("announcement_id", sa.Uuid(), nullable=False),
        sa.Column("provider_id", sa.Uuid(), nullable=False),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column(
            "send_status", sa.Enum("queued", "sent", "failed", name="sendstatus"), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["announcement_id"],
            ["announcement.id"],
            name=op.f("fk_announcement_share_announcement_id"),
        ),
        sa.ForeignKeyConstraint(
            ["provider_id"], ["provider.id"], name=op.f("fk_announcement_share_provider_id")
        ),
        sa.PrimaryKeyConstraint(
            "announcement_id", "provider_id", name=op.f("pk_announcement_share")
        ),
    )
    op.create_table(
        "dosing_advice",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("patient_id", sa.Uuid(), nullable=False),
        sa.Column("measurement_id", sa.Uuid(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column(
            "doses_by_date",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column("next_measurement_date", sa.Date(), nullable=False),
        sa.Column("target_min", sa.Numeric(), nullable=True),
        sa.Column("target_max", sa.Numeric(), nullable=True),
        sa.Column("read_by", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["measurement_id"], ["inr_measurement.id"], name=op.f("fk_dosing_advice_measurement_id")
        ),
        sa.ForeignKeyConstraint(
            ["patient_id"], ["patient.id"], name=op.f("fk_dosing_advice_patient_id")
        ),
        sa.ForeignKeyConstraint(
            ["read_by"], ["app_user.id"], name=op.f("fk_dosing_advice_read_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dosing_advice")),
    )
    op.create_index(
        op.f("ix_dosing_advice_measurement_id"), "dosing_advice", ["measurement_id"], unique=False
    )
    op.create_index(
        op.f("ix_dosing_advice_patient_id"), "dosing_advice", ["patient_id"], unique=False
    )
    op.create_index(
        "uq_dosing_advice_current",
        "dosing_advice",
        ["patient_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_table(
        "administration_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("administration_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "given",
                "not_given",
                "postponed",
                "corrected",
                "reported",
                "prepared",
                "effect_noted",
                name="eventkind",
            ),
            nullable=False,
        ),
        sa.Column("acted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "due",
                "postponed",
                "given",
                "not_given",
                "cancelled",
                "missed",
                name="administrationstatus",
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("dose", sa.Numeric(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "refused", "absent", "unavailable", "clinical_hold", "other", name="notgivenreason"
            ),
            nullable=True,
        ),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("postpone_minutes", sa.Integer(), nullable=True),
        sa.Column("correction_reason", sa.String(), nullable=True),
        sa.Column("double_check_id", sa.Uuid(), nullable=True),
        sa.Column(
            "report_kind",
            sa.Enum("possible_double_dose", "without_check", "conflict", name="reportkind"),
            nullable=True,
        ),
        sa.Column("refusal_code", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["administration_id"],
            ["administration.id"],
            name=op.f("fk_administration_event_administration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["app_user.id"], name=op.f("fk_administration_event_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_administration_event")),
    )
    op.create_index(
        op.f("ix_administration_event_administration_id"),
        "administration_event",
        ["administration_id"],
        unique=False,
    )
    op.create_table(
        "advice_read",
        sa.Column("advice_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["advice_id"], ["dosing_advice.id"], name=op.f("fk_advice_read_advice_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["app_user.id"], name=op.f("fk_advice_read_user_id")),
        sa.PrimaryKeyConstraint("advice_id", "user_id", name=op.f("pk_advice_read")),
    )
    op.create_table(
        "double_check",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("administration_id", sa.Uuid(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("checker_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "expired",
                "withdrawn",
                "voided",
                name="checkstatus",
            ),
            nullable=False,
        ),
        sa.Column("dose", sa.Numeric(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approval_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "checker_id <> requested_by", name=op.f("ck_double_check_checker_is_not_requester")
        ),
        sa.ForeignKeyConstraint(
            ["administration_id"],
            ["administration.id"],
            name=op.f("fk_double_check_administration_id"),
        ),
        sa.ForeignKeyConstraint(
            ["checker_id"], ["app_user.id"], name=op.f("fk_double_check_checker_id")
        ),
        sa.ForeignKeyConstraint(
            ["requested_by"], ["app_user.id"], name=op.f("fk_double_check_requested_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_double_check")),
    )
    op.create_index(
        op.f("ix_double_check_administration_id"),
        "double_check",
        ["administration_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_double_check_checker_id_created_at"),
        "double_check",
        ["checker_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_double_check_requested_by_created_at"),
        "double_check",
        ["requested_by", "created_at"],
        unique=False,
    )
    op.create_index(
        "uq_double_check_pending",
        "double_check",
        ["administration_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "missed_dose_alert",
        sa.Column("administration_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["administration_id"],
            ["administration.id"],
            name=op.f("fk_missed_dose_alert_administration_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("administration_id", name=op.f("pk_missed_dose_alert")),
    )
    op.create_table(
        "photo",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("administration_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["administration_id"], ["administration.id"], name=op.f("fk_photo_administration_id")
        ),
        sa.ForeignKeyConstraint(
            ["uploaded_by"], ["app_user.id"], name=op.f("fk_photo_uploaded_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo")),
    )
    op.create_index(
        op.f("ix_photo_administration_id"), "photo", ["administration_id"], unique=False
    )
    op.create_index(op.f("ix_photo_created_at"), "photo", ["created_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_photo_created_at"), table_name="photo")
    op.drop_index(op.f("ix_photo_administration_id"), table_name="photo")
    op.drop_table("photo")
    op.drop_table("missed_dose_alert")
    op.drop_index(
        "uq_double_check_pending",
        table_name="double_check",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_double_check_requested_by_created_at"), table_name="double_check")
    op.drop_index(op.f("ix_double_check_checker_id_created_at"), table_name="double_check")
    op.drop_index(op.f("ix_double_check_administration_id"), table_name="double_check")
    op.drop_table("double_check")
    op.drop_table("advice_read")
    op.drop_index(
        op.f("ix_administration_event_administration_id"), table_name="administration_event"
    )
    op.drop_table("administration_event")
    op.drop_index(
        "uq_dosing_advice_current",
        table_name="dosing_advice",
        postgresql_where=sa.text("is_current"),
    )
    op.drop_index(op.f("ix_dosing_advice_patient_id"), table_name="dosing_advice")
    op.drop_index(op.f("ix_dosing_advice_measurement_id"), table_name="dosing_advice")
    op.drop_table("dosing_advice")
    op.drop_table("announcement_share")
    op.drop_table("announcement_read")
    op.drop_index(
        "ix_administration_unsigned_high_risk",
        table_name="administration",
        postgresql_where=sa.text("high_risk AND status IN ('due', 'postponed')"),
    )
    op.drop_index(
        "ix_administration_unsigned",
        table_name="administration",
        postgresql_where=sa.text("status IN ('due', 'postponed')"),
    )
    op.drop_index(op.f("ix_administration_patient_id_scheduled_date"), table_name="administration")
    op.drop_index(
        "ix_administration_given",
        table_name="administration",
        postgresql_where=sa.text("status = 'given'"),
    )
    op.drop_index(
        "ix_administration_flagged",
        table_name="administration",
        postgresql_where=sa.text(
            "(has_reports OR exceeds_limit OR later_advised_dose IS NOT NULL)"
        ),
    )
    op.drop_table("administration")
    op.drop_index(op.f("ix_patient_link_patient_id"), table_name="patient_link")
    op.drop_table("patient_link")
    op.drop_index(op.f("ix_medication_order_patient_id"), table_name="medication_order")
    op.drop_table("medication_order")
    op.drop_index(
        "uq_inr_measurement_meter_result",
        table_name="inr_measurement",
        postgresql_where=sa.text("retracted_at IS NULL"),
    )
    op.drop_index(op.f("ix_inr_measurement_patient_id_measured_at"), table_name="inr_measurement")
    op.drop_index(
        "ix_inr_measurement_failed",
        table_name="inr_measurement",
        postgresql_where=sa.text("send_status = 'failed'"),
    )
    op.drop_table("inr_measurement")
    op.drop_index(op.f("ix_feed_refusal_patient_id"), table_name="feed_refusal")
    op.drop_table("feed_refusal")
    op.drop_index(op.f("ix_announcement_patient_id"), table_name="announcement")
    op.drop_table("announcement")
    op.drop_table("allergy_list")
    op.drop_index(op.f("ix_acknowledgement_subject_id"), table_name="acknowledgement")
    op.drop_index(
        op.f("ix_acknowledgement_patient_id_acknowledged_at"), table_name="acknowledgement"
    )
    op.drop_table("acknowledgement")
    op.drop_index(op.f("ix_absence_patient_id"), table_name="absence")
    op.drop_table("absence")
    op.drop_index(op.f("ix_team_membership_team_id"), table_name="team_membership")
    op.drop_table("team_membership")
    op.drop_table("stopped_request")
    op.drop_index(op.f("ix_sign_in_session_user_id"), table_name="sign_in_session")
    op.drop_table("sign_in_session")
    op.drop_index(op.f("ix_patient_team_id"), table_name="patient")
    op.drop_index(op.f("ix_patient_organisation_id_generated_through"), table_name="patient")
    op.drop_table("patient")
    op.drop_table("feed_key")
    op.drop_index(
        "ix_delivery_unsent",
        table_name="delivery",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_index(op.f("ix_delivery_subject_id"), table_name="delivery")
    op.drop_table("delivery")
    op.drop_index(op.f("ix_audit_entry_patient_id"), table_name="audit_entry")
    op.drop_table("audit_entry")
    op.drop_table("team")
    op.drop_index(
        "uq_provider_anticoagulation_service",
        table_name="provider",
        postgresql_where=sa.text("kind = 'anticoagulation'"),
    )
    op.drop_table("provider")
    op.drop_table("app_user")
    op.drop_table("rate_limit_counter")
    op.drop_table("organisation")
    op.drop_table("job_heartbeat")
    op.drop_table("account_request")
    op.execute("DROP TYPE absencekind")
    op.execute("DROP TYPE administrationstatus")
    op.execute("DROP TYPE announcementpriority")
    op.execute("DROP TYPE attentionkind")
    op.execute("DROP TYPE cancellationcause")
    op.execute("DROP TYPE checkstatus")
    op.execute("DROP TYPE deliverytopic")
    op.execute("DROP TYPE dosesource")
    op.execute("DROP TYPE eventkind")
    op.execute("DROP TYPE inrsource")
    op.execute("DROP TYPE notgivenreason")
    op.execute("DROP TYPE orderstatus")
    op.execute("DROP TYPE providerkind")
    op.execute("DROP TYPE pushplatform")
    op.execute("DROP TYPE reportkind")
    op.execute("DROP TYPE sendstatus")
