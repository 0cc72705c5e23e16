"""Create accounts and synced records"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("eligible_at", sa.DateTime(), nullable=True),
        sa.Column("disclaimer_accepted_at", sa.DateTime(), nullable=True),
        sa.Column("baseline_start", sa.Date(), nullable=True),
        sa.Column("timezone", sa.String(), nullable=False),
        sa.Column("deletion_requested_at", sa.DateTime(), nullable=True),
        sa.Column("last_server_timestamp", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_users_deletion_requested_at"), ["deletion_requested_at"], unique=False
        )

    op.create_table(
        "categories",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("colour", sa.String(), nullable=False),
        sa.Column("icon", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_categories_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_categories")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_categories_user_id_server_timestamp")
        ),
    )
    op.create_table(
        "pain_entries",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("at", sa.String(), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pain_entries_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_pain_entries")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_pain_entries_user_id_server_timestamp")
        ),
    )
    op.create_table(
        "plans",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("date", sa.String(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("blocks", sa.JSON(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_plans_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_plans")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_plans_user_id_server_timestamp")
        ),
    )
    op.create_table(
        "reminders",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("time", sa.String(), nullable=False),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_reminders_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_reminders_user_id_server_timestamp")
        ),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("used_generation", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_users")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    with op.batch_alter_table("sessions", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_sessions_user_id"), ["user_id"], unique=False)

    op.create_table(
        "activity_entries",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("category_id", sa.String(length=36), nullable=False),
        sa.Column("start", sa.String(), nullable=False),
        sa.Column("utc_offset_min", sa.Integer(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("effort", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=True),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("exercise_id", sa.String(), nullable=True),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "category_id"],
            ["categories.user_id", "categories.id"],
            name=op.f("fk_activity_entries_categories"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_activity_entries_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_activity_entries")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_activity_entries_user_id_server_timestamp")
        ),
    )
    with op.batch_alter_table("activity_entries", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_activity_entries_user_id_category_id"),
            ["user_id", "category_id"],
            unique=False,
        )

    op.create_table(
        "goals",
        sa.Column("user_id", sa.String(length=36), nullable=False),
        sa.Column("id", sa.String(length=36), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("category_id", sa.String(length=36), nullable=True),
        sa.Column("target_minutes_per_day", sa.Integer(), nullable=True),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.String(), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.Column("server_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "category_id"],
            ["categories.user_id", "categories.id"],
            name=op.f("fk_goals_categories"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_goals_users")),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_goals")),
        sa.UniqueConstraint(
            "user_id", "server_timestamp", name=op.f("uq_goals_user_id_server_timestamp")
        ),
    )
    op.create_table(
        "sockets",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("session_id", sa.String(length=36), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_sockets_sessions"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sockets")),
    )
    with op.batch_alter_table("sockets", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_sockets_session_id"), ["session_id"], unique=False)


def downgrade() -> None:
    with op.batch_alter_table("sockets", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sockets_session_id"))

    op.drop_table("sockets")
    op.drop_table("goals")
    with op.batch_alter_table("activity_entries", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_activity_entries_user_id_category_id"))

    op.drop_table("activity_entries")
    with op.batch_alter_table("sessions", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_sessions_user_id"))

    op.drop_table("sessions")
    op.drop_table("reminders")
    op.drop_table("plans")
    op.drop_table("pain_entries")
    op.drop_table("categories")
    with op.batch_alter_table("users", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_users_deletion_requested_at"))

    op.drop_table("users")
    op.drop_table("sign_in_codes")
