"""Which occurrence of a reminder calls for mail. Pure: no database and no clock."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from hayloft.reminders.recurrence import MILLISECOND, Event, Schedule, list_open_occurrences

MEDICATION_DELAY = timedelta(hours=1)
MAX_MEDICATION_AGE = timedelta(days=1)
CHECKUP_LEAD_TIME = timedelta(days=1)


def find_unanswered_dose(
    schedule: Schedule, events: Sequence[Event], now: datetime
) -> datetime | None:
    """Return the `due_at` of the latest dose that has been open for MEDICATION_DELAY.

    A snooze restarts the delay. Earlier doses are ignored, so an outage causes no burst of mail.
    """
    until = now - MEDICATION_DELAY + MILLISECOND
    occurrences = list_open_occurrences(schedule, events, now - MAX_MEDICATION_AGE, until)
    return occurrences[-1].due_at if occurrences else None


def find_upcoming_checkup(
    schedule: Schedule, events: Sequence[Event], now: datetime
) -> datetime | None:
    """Return the `due_at` of the first open checkup within CHECKUP_LEAD_TIME."""
    until = now + CHECKUP_LEAD_TIME + MILLISECOND
    occurrences = list_open_occurrences(schedule, events, now, until)
    # A past checkup that was snoozed into the range is not an upcoming appointment.
    return next((occurrence.due_at for occurrence in occurrences if occurrence.due_at >= now), None)
