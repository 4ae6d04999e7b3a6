"""Add import jobs and their uploaded files."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "import_job",
        sa.Column(
            "id",
            sa.String,
            primary_key=True,
            server_default=sa.text("'imp_' || left(md5(gen_random_uuid()::text), 12)"),
        ),
        sa.Column("event_id", sa.String, sa.ForeignKey("event.id"), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("options", JSONB, nullable=False),
        sa.Column("result", JSONB),
        sa.Column("error", JSONB),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            nullable=False,
            server_default=sa.text("clock_timestamp()"),
        ),
        sa.Column("finished_at", sa.DateTime(timezone=True)),
        sa.CheckConstraint("status IN ('queued', 'running', 'succeeded', 'failed')", name="status"),
    )
    op.create_table(
        "import_file_chunk",
        sa.Column(
            "job_id",
            sa.String,
            sa.ForeignKey("import_job.id", ondelete="CASCADE"),
            primary_key=True,
        ),
        sa.Column("chunk_index", sa.Integer, primary_key=True),
        sa.Column("content", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("import_file_chunk")
    op.drop_table("import_job")
