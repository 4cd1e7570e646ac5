"""Add reservations and away periods"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "away_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "stopping",
                "stopped",
                "stopFailed",
                "resuming",
                "resumeFailed",
                "resumed",
                name="awaystate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cancelled_on", sa.Date(), nullable=True),
        sa.Column("has_sent_stop", sa.Boolean(), nullable=False),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["command_id"],
            ["commands.id"],
            name=op.f("fk_away_periods_command_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_away_periods_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_away_periods")),
    )
    op.create_index(
        op.f("ix_away_periods_command_id"), "away_periods", ["command_id"], unique=False
    )
    op.create_index(
        op.f("ix_away_periods_heater_id_end"), "away_periods", ["heater_id", "end"], unique=False
    )
    op.create_index(
        op.f("ix_away_periods_next_run_at"), "away_periods", ["next_run_at"], unique=False
    )
    op.create_index(
        "uq_away_periods_active",
        "away_periods",
        ["heater_id"],
        unique=True,
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "reservations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("ready_at", sa.Time(), nullable=False),
        sa.Column("repeat_daily", sa.Boolean(), nullable=False),
        sa.Column("temp_c", sa.Integer(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("next_ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_ready_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_command_id", sa.Uuid(), nullable=True),
        sa.Column(
            "last_skip_reason",
            sa.Enum(
                "away",
                "bathInUse",
                "bathStateUnknown",
                "cancelled",
                "heaterFault",
                "heaterOffline",
                "notConfirmed",
                "notEnoughHotWater",
                "refused",
                "tooLate",
                name="skipreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_reservations_heater_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["last_command_id"],
            ["commands.id"],
            name=op.f("fk_reservations_last_command_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reservations")),
    )
    op.create_index(op.f("ix_reservations_heater_id"), "reservations", ["heater_id"], unique=False)
    op.create_index(
        op.f("ix_reservations_last_command_id"), "reservations", ["last_command_id"], unique=False
    )
    op.create_index(
        op.f("ix_reservations_next_run_at"), "reservations", ["next_run_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_reservations_next_run_at"), table_name="reservations")
    op.drop_index(op.f("ix_reservations_last_command_id"), table_name="reservations")
    op.drop_index(op.f("ix_reservations_heater_id"), table_name="reservations")
    op.drop_table("reservations")
    op.drop_index(
        "uq_away_periods_active", table_name="away_periods", postgresql_where=sa.text("active")
    )
    op.drop_index(op.f("ix_away_periods_next_run_at"), table_name="away_periods")
    op.drop_index(op.f("ix_away_periods_heater_id_end"), table_name="away_periods")
    op.drop_index(op.f("ix_away_periods_command_id"), table_name="away_periods")
    op.drop_table("away_periods")
