"""Connects stored reminders and events to the pure recurrence rules."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.reminders.models import Reminder, ReminderEvent
from hayloft.reminders.recurrence import Event, Schedule, compute_next_due_at
from hayloft.reminders.schedule_change import compute_effective_at, move_to_time_zone
from hayloft.sync.revisions import Revision, apply_changes


def build_schedule(reminder: Reminder, time_zone: str) -> Schedule:
    return Schedule(
        time_zone=ZoneInfo(time_zone),
        start_at=reminder.start_at,
        kind=reminder.repeat["kind"],
        n=reminder.repeat.get("n"),
        weekdays=reminder.repeat.get("weekdays", ()),
        times_of_day=reminder.repeat.get("timesOfDay", ()),
        end_date=reminder.end_date,
        effective_at=reminder.schedule_effective_at,
        paused=reminder.paused,
    )


def load_open_events(reminder_id: UUID) -> list[Event]:
    """Load the events from the latest resolved occurrence onward, which is all that matters."""
    latest_resolved = (
        select(func.max(ReminderEvent.due_at))
        .where(ReminderEvent.reminder_id == reminder_id, ReminderEvent.action != "snoozed")
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(
            ReminderEvent.action, ReminderEvent.due_at, ReminderEvent.at, ReminderEvent.snooze_until
        ).where(
            ReminderEvent.reminder_id == reminder_id,
            ReminderEvent.due_at >= func.coalesce(latest_resolved, "-infinity"),
        )
    )
    return [Event(**row) for row in rows.mappings()]


def refresh_next_due_at(revision: Revision, reminder: Reminder, time_zone: str) -> None:
    """Derive `next_due_at` and `active`, and stamp the reminder if they changed."""
    schedule = build_schedule(reminder, time_zone)
    next_due_at = compute_next_due_at(schedule, load_open_events(reminder.id))
    if next_due_at != reminder.next_due_at:
        changes = {"next_due_at": next_due_at, "active": next_due_at is not None}
        apply_changes(revision, reminder, changes)


def refresh_effective_at(reminder: Reminder, previous: Schedule, time_zone: str) -> None:
    """Set `schedule_effective_at` for an edit that replaced the schedule `previous`."""
    reminder.schedule_effective_at = compute_effective_at(
        previous,
        build_schedule(reminder, time_zone),
        load_open_events(reminder.id),
        get_current_time(),
    )


def move_reminders_to_time_zone(revision: Revision, time_zone: str) -> None:
    """Keep the wall-clock times of the household's reminders when its zone changes."""
    reminders = select(Reminder).where(Reminder.household_id == revision.household_id)
    for reminder in db.session.scalars(reminders).all():
        previous = build_schedule(reminder, revision.time_zone)
        start_at = move_to_time_zone(previous, ZoneInfo(time_zone)).start_at
        apply_changes(revision, reminder, {"start_at": start_at})
        refresh_effective_at(reminder, previous, time_zone)
        refresh_next_due_at(revision, reminder, time_zone)
