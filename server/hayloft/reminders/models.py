from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.accounts.models import User
from hayloft.database import JsonObject
from hayloft.records.models import Record
from hayloft.sync.models import create_sync_index


class Reminder(Record):
    __tablename__ = "reminders"
    __table_args__ = (create_sync_index(),)

    rabbit_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    title: Mapped[str]
    category: Mapped[str]
    start_at: Mapped[datetime]
    repeat: Mapped[JsonObject]
    end_date: Mapped[date | None]
    assignee_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    notes: Mapped[str | None]
    paused: Mapped[bool] = mapped_column(default=False)
    schedule_effective_at: Mapped[datetime | None]
    # Not foreign keys: a reminder outlives the vet record that it was created from.
    vet_record_id: Mapped[UUID | None]
    medication_id: Mapped[UUID | None]
    # Derived from the schedule and the events by refresh_next_due_at.
    next_due_at: Mapped[datetime | None]
    active: Mapped[bool] = mapped_column(default=False)


class ReminderEvent(Record):
    __tablename__ = "reminder_events"
    __table_args__ = (
        create_sync_index(),
        Index(None, "reminder_id", "due_at"),
        CheckConstraint("(action = 'snoozed') = (snooze_until IS NOT NULL)", name="snooze_has_end"),
    )

    reminder_id: Mapped[UUID] = mapped_column(ForeignKey(Reminder.id, ondelete="CASCADE"))
    # The scheduled occurrence, never the end of a snooze.
    due_at: Mapped[datetime]
    action: Mapped[str]
    snooze_until: Mapped[datetime | None]
    at: Mapped[datetime]
