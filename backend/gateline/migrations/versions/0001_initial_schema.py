"""Create the events, devices, tickets and scans, and their triggers."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
CURRENT_TIME = sa.text("clock_timestamp()")


def upgrade() -> None:
    _create_event_table()
    _create_gate_table()
    _create_ticket_type_table()
    _create_device_table()
    _create_ticket_table()
    _create_ticket_write_table()
    _create_scan_table()
    triggers = Path(__file__).with_name("0001_triggers.sql").read_text(encoding="utf-8")
    op.get_bind().exec_driver_sql(triggers)


def downgrade() -> None:
    op.execute("DROP TABLE scan, ticket_write, ticket, device, ticket_type, gate, event")
    op.execute(
        "DROP FUNCTION lock_ticket_changes, record_ticket_write, attach_bypasses, stamp_tickets, "
        "refuse_write, notify_change"
    )


def _build_id_column(prefix: str, random_length: int) -> sa.Column[str]:
    default = sa.text(f"'{prefix}_' || left(md5(gen_random_uuid()::text), {random_length})")
    return sa.Column("id", sa.String(), server_default=default, nullable=False)


def _create_event_table() -> None:
    op.create_table(
        "event",
        _build_id_column("evt", 12),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("starts_at", TIMESTAMP, nullable=False),
        sa.Column("ends_at", TIMESTAMP, nullable=False),
        sa.Column("pin_hash", sa.String(), nullable=False),
        sa.Column("pin_salt", sa.String(), nullable=False),
        sa.Column("status", sa.String(32), server_default="live", nullable=False),
        sa.Column("time_zone", sa.String(), server_default="UTC", nullable=False),
        sa.Column("organizer_email", sa.String()),
        sa.Column("monitor_key_hash", sa.String()),
        sa.Column("closing_report_sent_at", TIMESTAMP),
        sa.CheckConstraint("id ~ '^evt_[a-z0-9]{12}$'", name="id"),
        sa.CheckConstraint("pin_hash ~ '^[0-9a-f]{64}$'", name="pin_hash"),
        sa.CheckConstraint("status IN ('draft', 'live', 'ended')", name="status"),
        sa.CheckConstraint("ends_at > starts_at", name="period"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 200", name="name_length"),
        sa.PrimaryKeyConstraint("id"),
    )


def _create_gate_table() -> None:
    op.create_table(
        "gate",
        _build_id_column("gat", 12),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("ticket_type_ids", sa.ARRAY(sa.String()), server_default="{}", nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.CheckConstraint("array_position(ticket_type_ids, NULL) IS NULL", name="ticket_type_ids"),
        sa.CheckConstraint("length(id) BETWEEN 1 AND 64", name="id_length"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 200", name="name_length"),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_id", "name"),
    )


def _create_ticket_type_table() -> None:
    op.create_table(
        "ticket_type",
        _build_id_column("typ", 12),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.CheckConstraint("colour ~ '^#[0-9A-Fa-f]{6}$'", name="colour"),
        sa.CheckConstraint("length(id) BETWEEN 1 AND 64", name="id_length"),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 200", name="name_length"),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_id", "id"),
        sa.UniqueConstraint("event_id", "name"),
    )


def _create_device_table() -> None:
    op.create_table(
        "device",
        _build_id_column("dev", 12),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("gate_id", sa.String()),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("label", sa.String()),
        sa.Column("installation_id", sa.String()),
        sa.Column("token_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column("paired_at", TIMESTAMP),
        sa.Column("revoked_at", TIMESTAMP),
        sa.Column("last_heartbeat_at", TIMESTAMP),
        sa.Column("app_version", sa.String()),
        sa.Column("battery_pct", sa.Integer()),
        sa.Column("pending_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("offline_notified_at", TIMESTAMP),
        sa.Column("created_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.CheckConstraint("battery_pct BETWEEN 0 AND 100", name="battery_pct"),
        sa.CheckConstraint("length(label) BETWEEN 1 AND 30", name="label_length"),
        sa.CheckConstraint("paired_at IS NULL OR label IS NOT NULL", name="paired_label"),
        sa.CheckConstraint("pending_count >= 0", name="pending_count"),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"]),
        sa.ForeignKeyConstraint(["gate_id"], ["gate.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("code_hash"),
    )
    op.create_index("device_event_id_idx", "device", ["event_id"])


def _create_ticket_table() -> None:
    op.create_table(
        "ticket",
        _build_id_column("tkt", 20),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("code", sa.String(), nullable=False),
        sa.Column("ticket_type_id", sa.String(), nullable=False),
        sa.Column("holder_name", sa.String()),
        sa.Column("status", sa.String(32), server_default="valid", nullable=False),
        sa.Column("is_voided_by_import", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("first_scan_at", TIMESTAMP),
        sa.Column("first_scan_device_id", sa.String()),
        sa.Column("updated_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.CheckConstraint("code = btrim(code, E' \\t\\r\\n')", name="code_trimmed"),
        sa.CheckConstraint("status IN ('valid', 'void')", name="status"),
        sa.CheckConstraint("length(code) BETWEEN 1 AND 256", name="code_length"),
        sa.CheckConstraint("length(holder_name) BETWEEN 0 AND 200", name="holder_name_length"),
        sa.CheckConstraint("length(id) BETWEEN 1 AND 64", name="id_length"),
        sa.ForeignKeyConstraint(
            ["event_id", "ticket_type_id"], ["ticket_type.event_id", "ticket_type.id"]
        ),
        sa.ForeignKeyConstraint(["first_scan_device_id"], ["device.id"]),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("event_id", "code"),
    )
    op.create_index("ticket_event_id_updated_at_idx", "ticket", ["event_id", "updated_at"])


def _create_ticket_write_table() -> None:
    op.create_table(
        "ticket_write",
        sa.Column("id", sa.BigInteger(), primary_key=True),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("ticket_ids", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("is_insert", sa.Boolean(), nullable=False),
    )


def _create_scan_table() -> None:
    op.create_table(
        "scan",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.String(), nullable=False),
        sa.Column("device_id", sa.String(), nullable=False),
        sa.Column("gate_id", sa.String(), nullable=False),
        sa.Column("ticket_id", sa.String()),
        sa.Column("raw_code", sa.String(), nullable=False),
        sa.Column("device_result", sa.String(32), nullable=False),
        sa.Column("result", sa.String(32), nullable=False),
        sa.Column("conflict", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("bypass_reason", sa.String(32)),
        sa.Column("bypass_note", sa.String()),
        sa.Column("scanned_at", TIMESTAMP, nullable=False),
        sa.Column("received_at", TIMESTAMP, server_default=CURRENT_TIME, nullable=False),
        sa.CheckConstraint(
            "(device_result = 'BYPASS_ADMITTED') = (bypass_reason IS NOT NULL)", name="bypass"
        ),
        sa.CheckConstraint(
            "CASE WHEN conflict THEN device_result = 'VALID' AND result = 'ALREADY_USED' "
            "ELSE result = device_result END",
            name="result",
        ),
        sa.CheckConstraint(
            "bypass_reason IN ('lost_or_damaged_code', 'type_mismatch_approved', "
            "'duplicate_approved', 'not_in_list', 'other')",
            name="bypass_reason",
        ),
        sa.CheckConstraint(
            "device_result <> 'VALID' OR ticket_id IS NOT NULL", name="valid_ticket"
        ),
        sa.CheckConstraint(
            "device_result IN ('VALID', 'ALREADY_USED', 'WRONG_TYPE', 'NOT_FOUND', "
            "'WRONG_EVENT', 'VOID', 'BYPASS_ADMITTED')",
            name="device_result",
        ),
        sa.CheckConstraint("length(bypass_note) BETWEEN 0 AND 200", name="bypass_note_length"),
        sa.CheckConstraint("length(raw_code) BETWEEN 0 AND 256", name="raw_code_length"),
        sa.ForeignKeyConstraint(["device_id"], ["device.id"]),
        sa.ForeignKeyConstraint(["event_id"], ["event.id"]),
        sa.ForeignKeyConstraint(["ticket_id"], ["ticket.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("scan_event_id_scanned_at_idx", "scan", ["event_id", "scanned_at"])
    op.create_index(
        "scan_ticket_id_idx",
        "scan",
        ["ticket_id"],
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.create_index(
        "scan_unmatched_bypass_idx",
        "scan",
        ["event_id", "raw_code"],
        postgresql_where=sa.text("ticket_id IS NULL AND device_result = 'BYPASS_ADMITTED'"),
    )
