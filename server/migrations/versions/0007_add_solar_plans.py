"""Add solar plans"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "forecast_checks",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column(
            "forecast_values",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_forecast_checks_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_forecast_checks")),
    )
    op.create_index(
        op.f("ix_forecast_checks_next_check_at"), "forecast_checks", ["next_check_at"], unique=False
    )
    op.create_table(
        "solar_plans",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "shifted",
                "weakSun",
                "cloudy",
                "stormReserve",
                "forecastUnavailable",
                "pausedForAway",
                "off",
                name="planoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start_hour", sa.Integer(), nullable=False),
        sa.Column("planned_shift_minutes", sa.Integer(), nullable=False),
        sa.Column("is_awaiting_forecast", sa.Boolean(), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_delivery_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_solar_plans_heater_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_solar_plans")),
    )
    op.create_index(
        op.f("ix_solar_plans_next_delivery_at"), "solar_plans", ["next_delivery_at"], unique=False
    )
    op.create_table(
        "storm_reserves",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_action_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "previous_mode",
            sa.Enum(
                "low", "medium", "high", "max", name="heatingmode", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column("remaining_extra_heat_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_storm_reserves_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_storm_reserves")),
    )
    op.create_index(
        op.f("ix_storm_reserves_next_action_at"), "storm_reserves", ["next_action_at"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_storm_reserves_next_action_at"), table_name="storm_reserves")
    op.drop_table("storm_reserves")
    op.drop_index(op.f("ix_solar_plans_next_delivery_at"), table_name="solar_plans")
    op.drop_table("solar_plans")
    op.drop_index(op.f("ix_forecast_checks_next_check_at"), table_name="forecast_checks")
    op.drop_table("forecast_checks")
