"""Occurrences of a reminder, and which of them are open. Pure: no database and no clock.

The app implements the same rules in lib/reminders. Both pass fixtures/recurrence.json.
Every datetime parameter must be timezone-aware, and every returned datetime is in UTC.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import count, takewhile
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta

from hayloft.clock import normalize_instant

DAY = timedelta(days=1)
# The resolution of instants in the app.
MILLISECOND = timedelta(milliseconds=1)


@dataclass(frozen=True, kw_only=True)
class Schedule:
    """The fields of a reminder and its household that determine occurrences."""

    time_zone: ZoneInfo
    start_at: datetime
    kind: str
    n: int | None = None
    weekdays: Sequence[int] = ()
    times_of_day: Sequence[str] = ()
    end_date: date | None = None
    effective_at: datetime | None = None
    paused: bool = False

    @property
    def start_date(self) -> date:
        return self.get_local_date(self.start_at)

    @property
    def wall_times(self) -> list[time]:
        """The ascending wall-clock times of one day's occurrences."""
        if self.times_of_day and self.kind != "none":
            return sorted({time.fromisoformat(value) for value in self.times_of_day})
        local_start = normalize_instant(self.start_at).astimezone(self.time_zone)
        return [local_start.time().replace(fold=0)]

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.time_zone).date()

    def get_instant(self, local_date: date, wall_time: time) -> datetime:
        """Resolve with fold=0: a skipped time moves forward, a repeated time is the first."""
        return datetime.combine(local_date, wall_time, self.time_zone).astimezone(UTC)

    def list_instants_on(self, local_date: date) -> list[datetime]:
        """Resolve `wall_times` on `local_date`, whether or not the repeat selects that date."""
        return sorted({self.get_instant(local_date, value) for value in self.wall_times})


@dataclass(frozen=True, kw_only=True)
class Event:
    action: str
    due_at: datetime
    at: datetime
    snooze_until: datetime | None = None


@dataclass(frozen=True)
class OpenOccurrence:
    due_at: datetime
    snooze_until: datetime | None = None

    @property
    def remind_at(self) -> datetime:
        return self.snooze_until or self.due_at


def iterate_occurrences(schedule: Schedule, since: datetime | None = None) -> Iterator[datetime]:
    """Yield the occurrences at or after `since` in ascending order, ignoring `paused`."""
    start_at = normalize_instant(schedule.start_at)
    bounds = [bound for bound in (since, schedule.effective_at) if bound is not None]
    if schedule.kind == "none":
        if all(start_at >= bound for bound in bounds):
            yield start_at
        return

    first_instance = start_at.astimezone(schedule.time_zone).replace(fold=0).astimezone(UTC)
    lower_bound = max([first_instance, *bounds])
    # A DST gap can move an occurrence of the previous date past midnight.
    first_date = max(schedule.start_date, schedule.get_local_date(lower_bound) - DAY)
    for local_date in _iterate_dates(schedule, first_date):
        if schedule.end_date is not None and local_date > schedule.end_date:
            return
        yield from (due for due in schedule.list_instants_on(local_date) if due >= lower_bound)


def iterate_unresolved(
    schedule: Schedule, events: Sequence[Event], since: datetime | None = None
) -> Iterator[datetime]:
    """Yield the occurrences after the latest resolved one, from `since`, ignoring `paused`."""
    resolved_at = find_latest_resolved(events)
    if resolved_at is None:
        return iterate_occurrences(schedule, since)
    open_from = _match_occurrence(schedule, resolved_at) + MILLISECOND
    return iterate_occurrences(schedule, max(open_from, since or open_from))


def find_latest_resolved(events: Sequence[Event]) -> datetime | None:
    """Return the greatest `due_at` of the completed and skipped events."""
    resolved = (event.due_at for event in events if event.action != "snoozed")
    return max(map(normalize_instant, resolved), default=None)


def compute_next_due_at(schedule: Schedule, events: Sequence[Event]) -> datetime | None:
    """Return `nextDueAt`. The reminder is active exactly when the result is not None.

    `events` must include the resolving event with the greatest `due_at` and all later snoozes.
    """
    if schedule.paused:
        return None
    if snoozed := _list_snoozed(schedule, events):
        return snoozed[-1].snooze_until
    return next(iterate_unresolved(schedule, events), None)


def list_open_occurrences(
    schedule: Schedule, events: Sequence[Event], since: datetime, until: datetime
) -> list[OpenOccurrence]:
    """List the open occurrences with `since <= remind_at < until`, ordered by `remind_at`."""
    if schedule.paused:
        return []
    due_times = takewhile(lambda due: due < until, iterate_unresolved(schedule, events, since))
    by_due_at = {due_at: OpenOccurrence(due_at) for due_at in due_times}
    by_due_at |= {snoozed.due_at: snoozed for snoozed in _list_snoozed(schedule, events)}
    in_range = (item for item in by_due_at.values() if since <= item.remind_at < until)
    return sorted(in_range, key=lambda item: (item.remind_at, item.due_at))


def _iterate_dates(schedule: Schedule, first_date: date) -> Iterator[date]:
    """Yield the dates that the repeat selects, from the period that contains `first_date`."""
    start_date = schedule.start_date
    if schedule.kind in ("monthly", "yearly"):
        step = 12 if schedule.kind == "yearly" else 1
        elapsed = (first_date.year - start_date.year) * 12 + first_date.month - start_date.month
        offsets = count(elapsed - elapsed % step, step)
        return (start_date + relativedelta(months=offset) for offset in offsets)

    step = (schedule.n or 1) if schedule.kind == "everyNDays" else 1
    elapsed = (first_date - start_date).days
    dates = (start_date + offset * DAY for offset in count(elapsed - elapsed % step, step))
    if schedule.kind == "weekly":
        weekdays = schedule.weekdays or [start_date.isoweekday()]
        return (local_date for local_date in dates if local_date.isoweekday() in weekdays)
    return dates


def _match_occurrence(schedule: Schedule, resolved_at: datetime) -> datetime:
    """Return the instant up to which an event with `due_at == resolved_at` resolves occurrences.

    A phone that has not received a schedule change writes a `due_at` of the previous schedule.
    That event resolves the next occurrence if it is the nearest one and less than a day later.
    """
    if schedule.effective_at is None or resolved_at < schedule.effective_at:
        return resolved_at
    nearby = takewhile(
        lambda due: due < resolved_at + DAY,
        iterate_occurrences(schedule, resolved_at - DAY),
    )
    nearest = min(nearby, key=lambda due: abs(due - resolved_at), default=resolved_at)
    return max(nearest, resolved_at)


def _list_snoozed(schedule: Schedule, events: Sequence[Event]) -> list[OpenOccurrence]:
    """List one entry for each snooze of an open occurrence, the newest snooze last."""
    snoozes = sorted(
        (event.at, normalize_instant(event.snooze_until), normalize_instant(event.due_at))
        for event in events
        if event.action == "snoozed" and event.snooze_until is not None
    )
    return [
        OpenOccurrence(due_at, snooze_until)
        for _, snooze_until, due_at in snoozes
        if next(iterate_unresolved(schedule, events, due_at), None) == due_at
    ]
