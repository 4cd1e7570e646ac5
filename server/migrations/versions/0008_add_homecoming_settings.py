"""Add homecoming settings"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "geo_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("last_triggered_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["heater_id", "user_id"],
            ["memberships.heater_id", "memberships.user_id"],
            name=op.f("fk_geo_settings_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "heater_id", name=op.f("pk_geo_settings")),
    )


def downgrade() -> None:
    op.drop_table("geo_settings")
