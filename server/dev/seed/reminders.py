"""Reminders, each with the events of its past occurrences."""

from datetime import datetime, timedelta
from itertools import takewhile
from uuid import UUID

from dev.seed.rabbits import SeedRabbits
from dev.seed.seeder import HISTORY_DAYS, Seeder
from dev.seed.vet_records import COURSE_END_DAYS_AGO, DENTAL_VISIT_DAYS_AGO
from hayloft.extensions import db
from hayloft.reminders.models import Reminder, ReminderEvent
from hayloft.reminders.recurrence import iterate_occurrences
from hayloft.reminders.schedules import build_schedule, refresh_next_due_at
from hayloft.vet_records.models import VetRecord


def seed_daily_reminders(seeder: Seeder, rabbits: SeedRabbits) -> None:
    shared_values = {"rabbit_ids": [rabbit.id for rabbit in rabbits], "repeat": {"kind": "daily"}}
    routines = [
        ("06:45", "Clean litter boxes", "cleaning", None),
        ("07:30", "Breakfast", "meal", None),
        ("18:00", "Evening greens", "meal", seeder.caregiver_id),
    ]
    for wall_time, title, category, assignee_id in routines:
        start_at = seeder.get_instant(HISTORY_DAYS, wall_time)
        reminder = _add_reminder(
            seeder,
            start_at,
            title=title,
            category=category,
            assignee_id=assignee_id,
            **shared_values,
        )
        _complete_occurrences(seeder, reminder, min_age=timedelta(minutes=15))


def seed_grooming_reminders(seeder: Seeder, rabbits: SeedRabbits) -> None:
    # The latest occurrence was two days ago and stays open, so it is overdue.
    nail_trim = _add_reminder(
        seeder,
        seeder.get_instant(2 + 2 * 42, "10:00"),
        title="Trim nails",
        category="grooming",
        rabbit_ids=[rabbits.pepper.id],
        repeat={"kind": "everyNDays", "n": 42},
    )
    _complete_occurrences(seeder, nail_trim, min_age=timedelta(days=7))
    brushing = _add_reminder(
        seeder,
        seeder.get_instant(HISTORY_DAYS, "19:30"),
        title="Brush mane",
        category="grooming",
        rabbit_ids=[rabbits.maple.id],
        repeat={"kind": "weekly", "weekdays": [2, 4, 6]},
    )
    _complete_occurrences(seeder, brushing, min_age=timedelta(hours=1))


def seed_follow_up_reminders(seeder: Seeder, dental_visit: VetRecord) -> None:
    shared_values = {"rabbit_ids": [dental_visit.rabbit_id], "vet_record_id": dental_visit.id}
    course = _add_reminder(
        seeder,
        seeder.get_instant(DENTAL_VISIT_DAYS_AGO, "09:00"),
        title="Meloxicam",
        category="medication",
        repeat={"kind": "daily", "timesOfDay": ["09:00", "21:00"]},
        end_date=seeder.get_date(COURSE_END_DAYS_AGO),
        notes="By mouth, with food. The dose is on the label.",
        medication_id=UUID(dental_visit.medications[0]["id"]),
        **shared_values,
    )
    recheck = _add_reminder(
        seeder,
        seeder.get_instant(-3, "10:30"),
        title="Dental recheck",
        category="checkup",
        repeat={"kind": "none"},
        assignee_id=seeder.owner_id,
        **shared_values,
    )
    for reminder in (course, recheck):
        _complete_occurrences(seeder, reminder, min_age=timedelta(minutes=50))


def _add_reminder(seeder: Seeder, start_at: datetime, **values: object) -> Reminder:
    created_at = min(start_at, seeder.now) - timedelta(minutes=30)
    reminder = seeder.add_record(Reminder, created_at, start_at=start_at, **values)
    db.session.flush()
    return reminder


def _complete_occurrences(seeder: Seeder, reminder: Reminder, min_age: timedelta) -> None:
    """Complete every occurrence that was due at least `min_age` ago."""
    occurrences = iterate_occurrences(build_schedule(reminder, seeder.revision.time_zone))
    for due_at in takewhile(lambda due_at: due_at <= seeder.now - min_age, occurrences):
        at = seeder.add_delay(due_at)
        seeder.add_record(
            ReminderEvent,
            at,
            reminder_id=reminder.id,
            action="completed",
            due_at=due_at,
            at=at,
            author_id=seeder.choose_author_id(),
        )
    refresh_next_due_at(seeder.revision, reminder, seeder.revision.time_zone)
