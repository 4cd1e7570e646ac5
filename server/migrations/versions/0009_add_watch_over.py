"""Add watch-over"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "watch_checks",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "result",
            sa.Enum(
                "used",
                "remoteBathOnly",
                "notUsed",
                "offline",
                "dataGap",
                name="watchresult",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("last_use_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_away", sa.Boolean(), nullable=False),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_watch_checks_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", "scheduled_at", name=op.f("pk_watch_checks")),
    )
    op.create_table(
        "watch_settings",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_watch_settings_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_watch_settings")),
    )
    op.create_index(
        op.f("ix_watch_settings_next_check_at"), "watch_settings", ["next_check_at"], unique=False
    )
    op.create_table(
        "watch_recipients",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id", "user_id"],
            ["memberships.heater_id", "memberships.user_id"],
            name=op.f("fk_watch_recipients_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", "user_id", name=op.f("pk_watch_recipients")),
    )


def downgrade() -> None:
    op.drop_table("watch_recipients")
    op.drop_index(op.f("ix_watch_settings_next_check_at"), table_name="watch_settings")
    op.drop_table("watch_settings")
    op.drop_table("watch_checks")
