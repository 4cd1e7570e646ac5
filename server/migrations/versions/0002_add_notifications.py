"""Add notifications"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "muted_notifications",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "bathReady",
                "reservationSkipped",
                "heaterFault",
                "heaterOffline",
                "tankLow",
                "homecoming",
                "watchOver",
                "stormReserve",
                "household",
                "test",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_muted_notifications_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_muted_notifications")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("registered_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_rejected", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_table(
        "offline_alerts",
        sa.Column("offline_period_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["offline_period_id"],
            ["offline_periods.id"],
            name=op.f("fk_offline_alerts_offline_period_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("offline_period_id", name=op.f("pk_offline_alerts")),
    )
    op.add_column("outbox_messages", sa.Column("group_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_outbox_messages_group_id"), "outbox_messages", ["group_id"], unique=False
    )
    op.create_index(
        "ix_offline_periods_ongoing",
        "offline_periods",
        ["started_at"],
        postgresql_where=sa.text("ended_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_offline_periods_ongoing", table_name="offline_periods")
    op.drop_index(op.f("ix_outbox_messages_group_id"), table_name="outbox_messages")
    op.drop_column("outbox_messages", "group_id")
    op.drop_table("offline_alerts")
    op.drop_table("push_tokens")
    op.drop_table("muted_notifications")
