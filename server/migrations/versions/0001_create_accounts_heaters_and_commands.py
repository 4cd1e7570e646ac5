"""Create accounts, heaters and commands"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "adapters",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("secret_hash", sa.Text(), nullable=False),
        sa.Column("pairing_pressed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("model", sa.Text(), nullable=True),
        sa.Column("serial", sa.Text(), nullable=True),
        sa.Column("tank_capacity_l", sa.Integer(), nullable=True),
        sa.Column("input_kw", sa.Double(), nullable=True),
        sa.Column("capabilities", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_adapters")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ja", name="language", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "heater_statuses",
        sa.Column("adapter_id", sa.Text(), nullable=False),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("tank_remaining_l", sa.Integer(), nullable=True),
        sa.Column("tank_temp_c", sa.Integer(), nullable=True),
        sa.Column(
            "heating_state",
            sa.Enum(
                "idle",
                "heating",
                "extra",
                "stoppedAway",
                name="heatingstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "heating_mode",
            sa.Enum(
                "low", "medium", "high", "max", name="heatingmode", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "solar_shift", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "bath_state",
            sa.Enum(
                "off",
                "filling",
                "keepingWarm",
                "reheating",
                "error",
                name="bathstate",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("bath_state_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("bath_temp_c", sa.Integer(), nullable=True),
        sa.Column("bath_level", sa.Integer(), nullable=True),
        sa.Column("bath_fill_pct", sa.Integer(), nullable=True),
        sa.Column("error_code", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["adapter_id"],
            ["adapters.id"],
            name=op.f("fk_heater_statuses_adapter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("adapter_id", name=op.f("pk_heater_statuses")),
    )
    op.create_table(
        "heaters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("adapter_id", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("home_lat", sa.Double(), nullable=True),
        sa.Column("home_lon", sa.Double(), nullable=True),
        sa.Column("entered_capacity_l", sa.Integer(), nullable=True),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("has_solar", sa.Boolean(), nullable=False),
        sa.Column("solar_kw", sa.Numeric(4, 1, asdecimal=False), nullable=True),
        sa.Column("is_storm_reserve_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_auto_extra_heat_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["adapter_id"], ["adapters.id"], name=op.f("fk_heaters_adapter_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_heaters_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_heaters")),
        sa.UniqueConstraint("adapter_id", name=op.f("uq_heaters_adapter_id")),
    )
    op.create_index(op.f("ix_heaters_owner_id"), "heaters", ["owner_id"], unique=False)
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "origin",
            sa.Enum(
                "user",
                "reservation",
                "solar",
                "away",
                "autoExtraHeat",
                "storm",
                name="commandorigin",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum(
                "fillBath",
                "stopBath",
                "reheatBath",
                "extraHeat",
                "awayStop",
                "cancelAway",
                "setSchedule",
                name="commandtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "params", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "sent",
                "accepted",
                "done",
                "failed",
                "expired",
                name="commandstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "fail_reason",
            sa.Enum(
                "heaterFault",
                "heaterNotResponding",
                "notSupported",
                "valueRejected",
                "notEnoughHotWater",
                "tankFull",
                "refused",
                "notConfirmed",
                "superseded",
                name="failreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_commands_heater_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_commands_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(
        op.f("ix_commands_heater_id_sequence"), "commands", ["heater_id", "sequence"], unique=False
    )
    op.create_index(
        "ix_commands_open",
        "commands",
        ["heater_id"],
        unique=False,
        postgresql_where=sa.text("state IN ('pending', 'sent', 'accepted')"),
    )
    op.create_index(op.f("ix_commands_user_id"), "commands", ["user_id"], unique=False)
    op.create_index(
        "uq_commands_open_bath",
        "commands",
        ["heater_id"],
        unique=True,
        postgresql_where=sa.text(
            "state IN ('pending', 'sent', 'accepted') AND type IN ('fillBath', 'stopBath', 'reheatBath')"
        ),
    )
    op.create_table(
        "draws",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("volume_l", sa.Double(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("tap", "bath", name="drawkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("command_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_draws_heater_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("heater_id", "id", name=op.f("pk_draws")),
    )
    op.create_index(
        op.f("ix_draws_heater_id_started_at"), "draws", ["heater_id", "started_at"], unique=False
    )
    op.create_table(
        "heating_runs",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("night", "solar", "extra", name="heatingrunkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_heating_runs_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("heater_id", "id", name=op.f("pk_heating_runs")),
    )
    op.create_index(
        op.f("ix_heating_runs_heater_id_started_at"),
        "heating_runs",
        ["heater_id", "started_at"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("owner", "member", "watcher", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_operation_granted", sa.Boolean(), nullable=False),
        sa.Column("are_controls_enabled", sa.Boolean(), nullable=False),
        sa.Column("invited_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"], ["heaters.id"], name=op.f("fk_memberships_heater_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("heater_id", "user_id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "offline_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("heater_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_offline_periods_heater_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_offline_periods")),
    )
    op.create_index(
        op.f("ix_offline_periods_heater_id_ended_at"),
        "offline_periods",
        ["heater_id", "ended_at"],
        unique=False,
    )
    op.create_table(
        "outbox_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "channel",
            sa.Enum("mail", "push", name="channel", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("heater_id", sa.Uuid(), nullable=True),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "delivered",
                "failed",
                "expired",
                name="deliverystate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["heater_id"],
            ["heaters.id"],
            name=op.f("fk_outbox_messages_heater_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_messages")),
    )
    op.create_index(
        op.f("ix_outbox_messages_channel_next_attempt_at"),
        "outbox_messages",
        ["channel", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.create_index(
        op.f("ix_outbox_messages_heater_id"), "outbox_messages", ["heater_id"], unique=False
    )
    op.create_index(
        op.f("ix_outbox_messages_user_id"), "outbox_messages", ["user_id"], unique=False
    )
    op.create_table(
        "phone_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["user_sessions.id"],
            name=op.f("fk_phone_connections_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_phone_connections")),
    )
    op.create_index(
        op.f("ix_phone_connections_session_id"), "phone_connections", ["session_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_phone_connections_session_id"), table_name="phone_connections")
    op.drop_table("phone_connections")
    op.drop_index(op.f("ix_outbox_messages_user_id"), table_name="outbox_messages")
    op.drop_index(op.f("ix_outbox_messages_heater_id"), table_name="outbox_messages")
    op.drop_index(
        op.f("ix_outbox_messages_channel_next_attempt_at"),
        table_name="outbox_messages",
        postgresql_where=sa.text("state = 'pending'"),
    )
    op.drop_table("outbox_messages")
    op.drop_index(op.f("ix_offline_periods_heater_id_ended_at"), table_name="offline_periods")
    op.drop_table("offline_periods")
    op.drop_index(op.f("ix_memberships_user_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_heating_runs_heater_id_started_at"), table_name="heating_runs")
    op.drop_table("heating_runs")
    op.drop_index(op.f("ix_draws_heater_id_started_at"), table_name="draws")
    op.drop_table("draws")
    op.drop_index(
        "uq_commands_open_bath",
        table_name="commands",
        postgresql_where=sa.text(
            "state IN ('pending', 'sent', 'accepted') AND type IN ('fillBath', 'stopBath', 'reheatBath')"
        ),
    )
    op.drop_index(op.f("ix_commands_user_id"), table_name="commands")
    op.drop_index(
        "ix_commands_open",
        table_name="commands",
        postgresql_where=sa.text("state IN ('pending', 'sent', 'accepted')"),
    )
    op.drop_index(op.f("ix_commands_heater_id_sequence"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_heaters_owner_id"), table_name="heaters")
    op.drop_table("heaters")
    op.drop_table("heater_statuses")
    op.drop_table("users")
    op.drop_table("adapters")
