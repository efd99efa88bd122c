"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_verified", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("weight_unit", sa.Text(), nullable=False),
        sa.Column("temperature_unit", sa.Text(), nullable=False),
        sa.Column("reminder_mail_enabled", sa.Boolean(), nullable=False),
        sa.Column("alert_mail_enabled", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "article_notes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("article_id", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_article_notes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "article_id", name=op.f("pk_article_notes")),
    )
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("redirect_uri", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_authorization_codes_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_authorization_codes")),
    )
    op.create_index(
        op.f("ix_authorization_codes_user_id"), "authorization_codes", ["user_id"], unique=False
    )
    op.create_table(
        "households",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("latest_revision", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_households_created_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_households")),
    )
    op.create_index(op.f("ix_households_created_by"), "households", ["created_by"], unique=False)
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_invites_created_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_invites_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["used_by"], ["users.id"], name=op.f("fk_invites_used_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(op.f("ix_invites_created_by"), "invites", ["created_by"], unique=False)
    op.create_index(
        op.f("ix_invites_household_id_revision_created_at_id"),
        "invites",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invites_used_by"), "invites", ["used_by"], unique=False)
    op.create_table(
        "members",
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("access_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "role <> 'owner' OR access_expires_at IS NULL", name=op.f("ck_members_permanent_owner")
        ),
        sa.CheckConstraint(
            "role IN ('owner', 'caregiver', 'viewer')", name=op.f("ck_members_known_role")
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_members_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id")),
        sa.PrimaryKeyConstraint("household_id", "user_id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=False)
    op.create_table(
        "push_tokens",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("platform", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_push_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_push_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_push_tokens")),
    )
    op.create_index(op.f("ix_push_tokens_user_id"), "push_tokens", ["user_id"], unique=False)
    op.create_table(
        "rabbits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sex", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column("breed", sa.Text(), nullable=True),
        sa.Column("neutered", sa.Boolean(), nullable=False),
        sa.Column("color", sa.Text(), nullable=True),
        sa.Column("microchip", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_rabbits_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_rabbits_household_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rabbits")),
    )
    op.create_index(op.f("ix_rabbits_author_id"), "rabbits", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_rabbits_household_id_revision_created_at_id"),
        "rabbits",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("rabbit_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("repeat", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("paused", sa.Boolean(), nullable=False),
        sa.Column("schedule_effective_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("vet_record_id", sa.Uuid(), nullable=True),
        sa.Column("medication_id", sa.Uuid(), nullable=True),
        sa.Column("next_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["users.id"],
            name=op.f("fk_reminders_assignee_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_reminders_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_reminders_household_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_assignee_id"), "reminders", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_reminders_author_id"), "reminders", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_household_id_revision_created_at_id"),
        "reminders",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_tombstones_household_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
        sa.UniqueConstraint(
            "household_id",
            "collection",
            "record_id",
            name=op.f("uq_tombstones_household_id_collection_record_id"),
        ),
    )
    op.create_index(
        op.f("ix_tombstones_household_id_revision_created_at_id"),
        "tombstones",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "vet_contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_vet_contacts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_vet_contacts_household_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vet_contacts")),
    )
    op.create_index(op.f("ix_vet_contacts_author_id"), "vet_contacts", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_vet_contacts_household_id_revision_created_at_id"),
        "vet_contacts",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "alert_resolutions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rabbit_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("log_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_alert_resolutions_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_alert_resolutions_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rabbit_id"],
            ["rabbits.id"],
            name=op.f("fk_alert_resolutions_rabbit_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alert_resolutions")),
    )
    op.create_index(
        op.f("ix_alert_resolutions_author_id"), "alert_resolutions", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_alert_resolutions_household_id_revision_created_at_id"),
        "alert_resolutions",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_alert_resolutions_rabbit_id"), "alert_resolutions", ["rabbit_id"], unique=False
    )
    op.create_table(
        "logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rabbit_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_logs_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_logs_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rabbit_id"], ["rabbits.id"], name=op.f("fk_logs_rabbit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_logs")),
    )
    op.create_index(op.f("ix_logs_author_id"), "logs", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_logs_household_id_revision_created_at_id"),
        "logs",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_logs_rabbit_id"), "logs", ["rabbit_id"], unique=False)
    op.create_table(
        "mailed_occurrences",
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminders.id"],
            name=op.f("fk_mailed_occurrences_reminder_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("reminder_id", "due_at", name=op.f("pk_mailed_occurrences")),
    )
    op.create_table(
        "milestones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rabbit_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("photo_key", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_milestones_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_milestones_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rabbit_id"], ["rabbits.id"], name=op.f("fk_milestones_rabbit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_milestones")),
    )
    op.create_index(op.f("ix_milestones_author_id"), "milestones", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_milestones_household_id_revision_created_at_id"),
        "milestones",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_milestones_rabbit_id"), "milestones", ["rabbit_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rabbit_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("key", sa.Uuid(), nullable=False),
        sa.Column("caption", sa.Text(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_photos_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_photos_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rabbit_id"], ["rabbits.id"], name=op.f("fk_photos_rabbit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_index(op.f("ix_photos_author_id"), "photos", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_photos_household_id_revision_created_at_id"),
        "photos",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_photos_rabbit_id"), "photos", ["rabbit_id"], unique=False)
    op.create_table(
        "reminder_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("snooze_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(action = 'snoozed') = (snooze_until IS NOT NULL)",
            name=op.f("ck_reminder_events_snooze_has_end"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_reminder_events_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_reminder_events_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminders.id"],
            name=op.f("fk_reminder_events_reminder_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminder_events")),
    )
    op.create_index(
        op.f("ix_reminder_events_author_id"), "reminder_events", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_reminder_events_household_id_revision_created_at_id"),
        "reminder_events",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reminder_events_reminder_id_due_at"),
        "reminder_events",
        ["reminder_id", "due_at"],
        unique=False,
    )
    op.create_table(
        "vet_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("household_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("rabbit_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("clinic", sa.Text(), nullable=True),
        sa.Column("vet", sa.Text(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("diagnoses", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("procedures", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("medications", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("vitals", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("follow_up_at", sa.Date(), nullable=True),
        sa.Column("attachment_keys", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("ocr_text", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_vet_records_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["household_id"],
            ["households.id"],
            name=op.f("fk_vet_records_household_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rabbit_id"], ["rabbits.id"], name=op.f("fk_vet_records_rabbit_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_vet_records")),
    )
    op.create_index(op.f("ix_vet_records_author_id"), "vet_records", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_vet_records_household_id_revision_created_at_id"),
        "vet_records",
        ["household_id", "revision", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_vet_records_rabbit_id"), "vet_records", ["rabbit_id"], unique=False)
    op.create_table(
        "urgent_alerts",
        sa.Column("log_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["log_id"], ["logs.id"], name=op.f("fk_urgent_alerts_log_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("log_id", name=op.f("pk_urgent_alerts")),
    )


def downgrade() -> None:
    op.drop_table("urgent_alerts")
    op.drop_index(op.f("ix_vet_records_rabbit_id"), table_name="vet_records")
    op.drop_index(
        op.f("ix_vet_records_household_id_revision_created_at_id"), table_name="vet_records"
    )
    op.drop_index(op.f("ix_vet_records_author_id"), table_name="vet_records")
    op.drop_table("vet_records")
    op.drop_index(op.f("ix_reminder_events_reminder_id_due_at"), table_name="reminder_events")
    op.drop_index(
        op.f("ix_reminder_events_household_id_revision_created_at_id"), table_name="reminder_events"
    )
    op.drop_index(op.f("ix_reminder_events_author_id"), table_name="reminder_events")
    op.drop_table("reminder_events")
    op.drop_index(op.f("ix_photos_rabbit_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_household_id_revision_created_at_id"), table_name="photos")
    op.drop_index(op.f("ix_photos_author_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(op.f("ix_milestones_rabbit_id"), table_name="milestones")
    op.drop_index(
        op.f("ix_milestones_household_id_revision_created_at_id"), table_name="milestones"
    )
    op.drop_index(op.f("ix_milestones_author_id"), table_name="milestones")
    op.drop_table("milestones")
    op.drop_table("mailed_occurrences")
    op.drop_index(op.f("ix_logs_rabbit_id"), table_name="logs")
    op.drop_index(op.f("ix_logs_household_id_revision_created_at_id"), table_name="logs")
    op.drop_index(op.f("ix_logs_author_id"), table_name="logs")
    op.drop_table("logs")
    op.drop_index(op.f("ix_alert_resolutions_rabbit_id"), table_name="alert_resolutions")
    op.drop_index(
        op.f("ix_alert_resolutions_household_id_revision_created_at_id"),
        table_name="alert_resolutions",
    )
    op.drop_index(op.f("ix_alert_resolutions_author_id"), table_name="alert_resolutions")
    op.drop_table("alert_resolutions")
    op.drop_index(
        op.f("ix_vet_contacts_household_id_revision_created_at_id"), table_name="vet_contacts"
    )
    op.drop_index(op.f("ix_vet_contacts_author_id"), table_name="vet_contacts")
    op.drop_table("vet_contacts")
    op.drop_index(
        op.f("ix_tombstones_household_id_revision_created_at_id"), table_name="tombstones"
    )
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_reminders_household_id_revision_created_at_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_author_id"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_assignee_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_rabbits_household_id_revision_created_at_id"), table_name="rabbits")
    op.drop_index(op.f("ix_rabbits_author_id"), table_name="rabbits")
    op.drop_table("rabbits")
    op.drop_index(op.f("ix_push_tokens_user_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_index(op.f("ix_members_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_invites_used_by"), table_name="invites")
    op.drop_index(op.f("ix_invites_household_id_revision_created_at_id"), table_name="invites")
    op.drop_index(op.f("ix_invites_created_by"), table_name="invites")
    op.drop_table("invites")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(op.f("ix_households_created_by"), table_name="households")
    op.drop_table("households")
    op.drop_index(op.f("ix_authorization_codes_user_id"), table_name="authorization_codes")
    op.drop_table("authorization_codes")
    op.drop_table("article_notes")
    op.drop_table("users")
    op.drop_table("outgoing_mail")
