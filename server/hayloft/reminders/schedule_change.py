"""The `scheduleEffectiveAt` of an edited reminder. Pure: no database and no clock.

An edit must neither reopen a resolved dose nor drop an open one; docs/reminders.md has the rules.
The app implements them in lib/reminders. Both pass fixtures/schedule-changes.json.
"""

from collections.abc import Sequence
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from itertools import islice, pairwise
from zoneinfo import ZoneInfo

from hayloft.reminders.recurrence import (
    DAY,
    MILLISECOND,
    Event,
    Schedule,
    find_latest_resolved,
    iterate_unresolved,
)

# An occurrence less than a third of the dosing interval after a resolved one is the same dose.
SAME_DOSE_INTERVAL_DIVISOR = 3
MIN_PERIOD_DAYS = {"none": 1, "daily": 1, "monthly": 28, "yearly": 365}


def move_to_time_zone(schedule: Schedule, time_zone: ZoneInfo) -> Schedule:
    """Return `schedule` in `time_zone`, with `start_at` at the same wall-clock time."""
    local_start = schedule.start_at.astimezone(schedule.time_zone)
    start_at = local_start.replace(tzinfo=time_zone, fold=0).astimezone(UTC)
    return replace(schedule, time_zone=time_zone, start_at=start_at)


def compute_effective_at(
    previous: Schedule, updated: Schedule, events: Sequence[Event], now: datetime
) -> datetime | None:
    """Return `effective_at` for `updated`: that of `previous` if no occurrence is affected."""
    baseline = replace(previous, end_date=updated.end_date)
    if _is_restarted(previous, updated, now):
        baseline = replace(baseline, effective_at=_compute_restart(baseline, events, now))
    if _get_timing(previous) == _get_timing(updated):
        return baseline.effective_at

    first_open = next(iterate_unresolved(baseline, events), None)
    effective_at = _compute_open_bound(baseline, updated, first_open, now)
    resolved_at = find_latest_resolved(events)
    if resolved_at is None:
        return effective_at
    return max(
        effective_at,
        _compute_resolved_bound(baseline, updated, first_open, resolved_at),
    )


def _get_timing(schedule: Schedule) -> tuple[object, ...]:
    return (
        schedule.time_zone.key,
        schedule.start_at.astimezone(UTC),
        schedule.kind,
        schedule.n,
        set(schedule.weekdays),
        schedule.wall_times,
    )


def _is_restarted(previous: Schedule, updated: Schedule, now: datetime) -> bool:
    has_ended = previous.end_date is not None and previous.end_date < previous.get_local_date(now)
    is_extended = has_ended and (updated.end_date or date.max) >= previous.get_local_date(now)
    return is_extended or (previous.paused and not updated.paused)


def _compute_restart(schedule: Schedule, events: Sequence[Event], now: datetime) -> datetime | None:
    """Restart from today if several occurrences have passed; a single one stays due."""
    start_of_today = schedule.get_instant(schedule.get_local_date(now), time.min)
    passed = [due for due in islice(iterate_unresolved(schedule, events), 2) if due <= now]
    has_backlog = len(passed) > 1 and passed[0] < start_of_today
    return start_of_today if has_backlog else schedule.effective_at


def _compute_open_bound(
    previous: Schedule, updated: Schedule, first_open: datetime | None, now: datetime
) -> datetime:
    """Return the latest `effective_at` that keeps the first open dose."""
    bounds = [now]
    if updated.start_date != previous.start_date:
        bounds.append(updated.get_instant(updated.start_date, time.min))
    if first_open is not None:
        local_date = previous.get_local_date(first_open)
        previous_open = {due for due in previous.list_instants_on(local_date) if due >= first_open}
        bounds.append(first_open)
        # If every open dose keeps its time, an earlier time is an added dose and not a moved one.
        if not previous_open.issubset(updated.list_instants_on(local_date)):
            _, still_open = _split_day(previous, updated, local_date, first_open)
            bounds += still_open
    return min(bounds).astimezone(UTC)


def _compute_resolved_bound(
    previous: Schedule,
    updated: Schedule,
    first_open: datetime | None,
    resolved_at: datetime,
) -> datetime:
    """Return the earliest `effective_at` that reopens no resolved dose."""
    closed, _ = _split_day(previous, updated, previous.get_local_date(resolved_at), first_open)
    interval = min(_get_shortest_interval(previous), _get_shortest_interval(updated))
    same_dose_until = resolved_at + interval / SAME_DOSE_INTERVAL_DIVISOR
    return max([same_dose_until, *(due + MILLISECOND for due in closed)])


def _split_day(
    previous: Schedule, updated: Schedule, local_date: date, first_open: datetime | None
) -> tuple[list[datetime], list[datetime]]:
    """Split the `updated` times on `local_date` into closed and open doses.

    The nth dose of a day stays the nth. Removed times are taken from the closed doses first.
    """
    previous_times = previous.list_instants_on(local_date)
    updated_times = updated.list_instants_on(local_date)
    closed_count = sum(first_open is None or due < first_open for due in previous_times)
    removed_count = max(0, len(previous_times) - len(updated_times))
    split_index = max(0, closed_count - removed_count)
    return updated_times[:split_index], updated_times[split_index:]


def _get_shortest_interval(schedule: Schedule) -> timedelta:
    """Return the shortest wall-clock time between two consecutive occurrences."""
    times = [datetime.combine(schedule.start_date, value, UTC) for value in schedule.wall_times]
    next_period = times[0] + _get_min_period_days(schedule) * DAY
    return min(later - earlier for earlier, later in pairwise([*times, next_period]))


def _get_min_period_days(schedule: Schedule) -> int:
    if schedule.kind == "everyNDays":
        return schedule.n or 1
    if schedule.kind == "weekly":
        weekdays = sorted(set(schedule.weekdays)) or [schedule.start_date.isoweekday()]
        return min(later - earlier for earlier, later in pairwise([*weekdays, weekdays[0] + 7]))
    return MIN_PERIOD_DAYS[schedule.kind]
