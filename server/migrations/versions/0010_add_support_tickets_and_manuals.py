"""Add support tickets and manuals"""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "manuals",
        sa.Column("model", sa.Text(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("pdf", "html", name="manualformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("checksum", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("model", name=op.f("pk_manuals")),
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=True),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "fault",
                "connection",
                "app",
                "account",
                "other",
                name="ticketcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="ticketstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("outbox_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_support_tickets_heater_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["outbox_message_id"],
            ["outbox_messages.id"],
            name=op.f("fk_support_tickets_outbox_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
    )
    op.create_index(
        op.f("ix_support_tickets_heater_id"), "support_tickets", ["heater_id"], unique=False
    )
    op.create_index(
        op.f("ix_support_tickets_outbox_message_id"),
        "support_tickets",
        ["outbox_message_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_user_id"), "support_tickets", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_support_tickets_user_id"), table_name="support_tickets")
    op.drop_index(op.f("ix_support_tickets_outbox_message_id"), table_name="support_tickets")
    op.drop_index(op.f("ix_support_tickets_heater_id"), table_name="support_tickets")
    op.drop_table("support_tickets")
    op.drop_table("manuals")
