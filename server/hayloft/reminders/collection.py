from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select

from hayloft.extensions import db
from hayloft.records.collection import Collection, Parent
from hayloft.reminders.models import Reminder, ReminderEvent
from hayloft.reminders.references import resolve_assignee_id, resolve_rabbit_ids
from hayloft.reminders.schedules import build_schedule, refresh_effective_at, refresh_next_due_at
from hayloft.reminders.schemas import (
    ReminderCreateSchema,
    ReminderEventCreateSchema,
    ReminderEventSchema,
    ReminderSchema,
    ReminderUpdateSchema,
)
from hayloft.sync.revisions import Revision, apply_changes
from hayloft.sync.tombstones import replace_with_tombstones


class ReminderCollection(Collection[Reminder]):
    def insert_record(self, revision: Revision, record: Reminder) -> None:
        _validate_reminder(revision, record)
        super().insert_record(revision, record)
        refresh_next_due_at(revision, record, revision.time_zone)

    def update_record(self, revision: Revision, record: Reminder, changes: dict[str, Any]) -> None:
        previous_schedule = build_schedule(record, revision.time_zone)
        super().update_record(revision, record, changes)
        # An unknown assignee must fail validation before it can violate the foreign key.
        with db.session.no_autoflush:
            _validate_reminder(revision, record)
        if "schedule_effective_at" not in changes:
            refresh_effective_at(record, previous_schedule, revision.time_zone)
        refresh_next_due_at(revision, record, revision.time_zone)

    def delete_record(self, revision: Revision, record: Reminder) -> None:
        replace_with_tombstones(revision, ReminderEvent, ReminderEvent.reminder_id == record.id)
        super().delete_record(revision, record)


class ReminderEventCollection(Collection[ReminderEvent]):
    def insert_record(self, revision: Revision, record: ReminderEvent) -> None:
        super().insert_record(revision, record)
        _refresh_reminder(revision, record)

    def delete_record(self, revision: Revision, record: ReminderEvent) -> None:
        super().delete_record(revision, record)
        _refresh_reminder(revision, record)


REMINDERS = ReminderCollection(
    Reminder,
    ReminderSchema,
    ReminderCreateSchema,
    ReminderUpdateSchema,
)

REMINDER_EVENTS = ReminderEventCollection(
    ReminderEvent,
    ReminderEventSchema,
    ReminderEventCreateSchema,
    parent=Parent(Reminder, "reminder_id"),
    has_expiry_grace=True,
)


def remove_rabbit_from_reminders(revision: Revision, rabbit_id: UUID) -> None:
    """Remove the rabbit from its reminders, and delete those that have no other rabbit."""
    reminders = select(Reminder).where(
        Reminder.household_id == revision.household_id, Reminder.rabbit_ids.contains([rabbit_id])
    )
    for reminder in db.session.scalars(reminders).all():
        other_ids = [other_id for other_id in reminder.rabbit_ids if other_id != rabbit_id]
        if other_ids:
            apply_changes(revision, reminder, {"rabbit_ids": other_ids})
        else:
            REMINDERS.delete_record(revision, reminder)


def _validate_reminder(revision: Revision, reminder: Reminder) -> None:
    """Check the rules that depend on the household, and drop references to removed rows."""
    start_date = build_schedule(reminder, revision.time_zone).start_date
    if reminder.end_date and reminder.end_date < start_date:
        raise ValidationError(f"Must not be before the start date, {start_date}.", "endDate")
    reminder.rabbit_ids = resolve_rabbit_ids(reminder.household_id, reminder.rabbit_ids)
    reminder.assignee_id = resolve_assignee_id(reminder.household_id, reminder.assignee_id)


def _refresh_reminder(revision: Revision, event: ReminderEvent) -> None:
    reminder = db.session.get_one(Reminder, event.reminder_id)
    refresh_next_due_at(revision, reminder, revision.time_zone)
