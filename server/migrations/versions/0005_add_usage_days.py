"""Add usage days"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "usage_days",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("hourly_litres", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("hourly_heating_minutes", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("bath_l", sa.Integer(), nullable=False),
        sa.Column("bath_count", sa.Integer(), nullable=False),
        sa.Column("heating_start", sa.Time(), nullable=True),
        sa.Column("heating_end", sa.Time(), nullable=True),
        sa.Column("missing_hours", postgresql.ARRAY(sa.Integer()), nullable=True),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_usage_days_heater_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("heater_id", "date", name=op.f("pk_usage_days")),
    )
    op.add_column("draws", sa.Column("timezone", sa.Text(), server_default="UTC", nullable=False))
    op.add_column(
        "heating_runs", sa.Column("timezone", sa.Text(), server_default="UTC", nullable=False)
    )


def downgrade() -> None:
    op.drop_column("heating_runs", "timezone")
    op.drop_column("draws", "timezone")
    op.drop_table("usage_days")
