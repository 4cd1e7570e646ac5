"""Add advice settings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "tank_monitors",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("is_low", sa.Boolean(), nullable=False),
        sa.Column("calculated_on", sa.Date(), nullable=False),
        sa.Column("usual_bath_l", sa.Integer(), nullable=False),
        sa.Column("hourly_demand_l", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_tank_monitors_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_tank_monitors")),
    )
    op.create_table(
        "tariffs",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column(
            "price_per_kwh", sa.Numeric(precision=8, scale=4, asdecimal=False), nullable=False
        ),
        sa.Column(
            "currency",
            sa.Enum(
                "JPY",
                "USD",
                "EUR",
                "GBP",
                "AUD",
                "NZD",
                "CAD",
                "CHF",
                "SEK",
                "NOK",
                "DKK",
                "PLN",
                "CNY",
                "KRW",
                "TWD",
                name="currency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_tariffs_heater_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("heater_id", name=op.f("pk_tariffs")),
    )


def downgrade() -> None:
    op.drop_table("tariffs")
    op.drop_table("tank_monitors")
