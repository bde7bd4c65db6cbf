"""Create the triggers that keep history append-only and that send live events."""

from alembic import op

revision = "0002"
down_revision = "0001"

REFUSE_CHANGE = """
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP
        USING ERRCODE = 'restrict_violation';
END $$
"""
NOTIFY_PATIENT_CHANGED = """
CREATE FUNCTION notify_patient_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('roundwell_live', json_build_object(
        'type', 'patient_changed',
        'patient_id', NEW.id,
        'revision', NEW.revision,
        'team_ids', json_build_array(OLD.team_id, NEW.team_id)
    )::text);
    RETURN NULL;
END $$
"""
NOTIFY_ACCESS_CHANGED = """
CREATE FUNCTION notify_access_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('roundwell_live', json_build_object(
        'type', 'access_changed',
        'user_id', coalesce(NEW.user_id, OLD.user_id)
    )::text);
    RETURN NULL;
END $$
"""


def upgrade() -> None:
    op.execute(REFUSE_CHANGE)
    for table in ("administration_event", "audit_entry"):
        op.execute(
            f"CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON {table} "
            "FOR EACH STATEMENT EXECUTE FUNCTION refuse_change()"
        )

    op.execute(NOTIFY_PATIENT_CHANGED)
    op.execute(
        "CREATE TRIGGER live_event AFTER UPDATE OF revision, team_id ON patient FOR EACH ROW "
        "WHEN (OLD.team_id IS NOT NULL OR NEW.team_id IS NOT NULL) "
        "EXECUTE FUNCTION notify_patient_changed()"
    )

    op.execute(NOTIFY_ACCESS_CHANGED)
    for operation in (
        "UPDATE OF revoked_at ON sign_in_session",
        "INSERT OR DELETE ON team_membership",
    ):
        op.execute(
            f"CREATE TRIGGER live_event AFTER {operation} "
            "FOR EACH ROW EXECUTE FUNCTION notify_access_changed()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_change, notify_patient_changed, notify_access_changed CASCADE")
