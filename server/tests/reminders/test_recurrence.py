import json
from dataclasses import replace
from datetime import UTC, date, datetime, time
from itertools import islice, pairwise
from pathlib import Path
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from hayloft.reminders.recurrence import (
    DAY,
    MILLISECOND,
    Event,
    Schedule,
    compute_next_due_at,
    iterate_occurrences,
    list_open_occurrences,
)
from hayloft.reminders.schedule_change import compute_effective_at, move_to_time_zone

FIXTURE_DIRECTORY = Path(__file__).parents[3] / "fixtures"
TIME_ZONES = [
    "Europe/Berlin",
    "America/Santiago",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
]

deterministic = settings(derandomize=True, database=None, deadline=None)
schedules = st.builds(
    Schedule,
    time_zone=st.sampled_from(TIME_ZONES).map(ZoneInfo),
    start_at=st.integers(1_700_000_000, 1_900_000_000).map(
        lambda seconds: datetime.fromtimestamp(seconds, UTC)
    ),
    kind=st.sampled_from(["daily", "everyNDays", "weekly", "monthly", "yearly"]),
    n=st.integers(1, 45),
    weekdays=st.lists(st.integers(1, 7), min_size=1, unique=True),
    times_of_day=st.lists(st.times().map(lambda value: value.strftime("%H:%M")), max_size=3),
)


def load_vectors(file_name, required_key="name"):
    vectors = json.loads((FIXTURE_DIRECTORY / file_name).read_text(encoding="utf-8"))
    return [pytest.param(vector, id=vector["name"]) for vector in vectors if required_key in vector]


def parse_instant(value):
    return value and datetime.fromisoformat(value)


def parse_schedule(fields):
    return Schedule(
        time_zone=ZoneInfo(fields["timeZone"]),
        start_at=parse_instant(fields["startAt"]),
        kind=fields["repeat"]["kind"],
        n=fields["repeat"].get("n"),
        weekdays=fields["repeat"].get("weekdays", []),
        times_of_day=fields["repeat"].get("timesOfDay", []),
        end_date=fields.get("endDate") and date.fromisoformat(fields["endDate"]),
        effective_at=parse_instant(fields.get("scheduleEffectiveAt")),
        paused=fields.get("paused", False),
    )


def parse_events(vector):
    return [
        Event(
            action=event["action"],
            due_at=parse_instant(event["dueAt"]),
            at=parse_instant(event["at"]),
            snooze_until=parse_instant(event.get("snoozeUntil")),
        )
        for event in vector["events"]
    ]


def apply_change(fields, change, events, now):
    previous = parse_schedule(fields)
    if "timeZone" in change:
        updated = move_to_time_zone(previous, ZoneInfo(change["timeZone"]))
    else:
        updated = parse_schedule(fields | change)
    effective_at = compute_effective_at(previous, updated, events, now)
    return {
        **fields,
        **change,
        "startAt": updated.start_at.isoformat(),
        "scheduleEffectiveAt": effective_at and effective_at.isoformat(),
    }


def build_completion(due_at):
    return Event(action="completed", due_at=due_at, at=due_at)


def list_occurrences(schedule, limit, since=None):
    return list(islice(iterate_occurrences(schedule, since), limit))


@pytest.mark.parametrize("vector", load_vectors("recurrence.json"))
def test_next_due_at_matches_vector(vector):
    next_due_at = compute_next_due_at(parse_schedule(vector), parse_events(vector))

    assert next_due_at == parse_instant(vector["expected"]["nextDueAt"])


@pytest.mark.parametrize("vector", load_vectors("recurrence.json", required_key="range"))
def test_open_occurrences_match_vector(vector):
    since, until = (
        parse_instant(vector["range"]["from"]),
        parse_instant(vector["range"]["to"]),
    )

    occurrences = list_open_occurrences(parse_schedule(vector), parse_events(vector), since, until)

    assert [(occurrence.due_at, occurrence.remind_at) for occurrence in occurrences] == [
        (parse_instant(expected["dueAt"]), parse_instant(expected["remindAt"]))
        for expected in vector["expected"]["openOccurrences"]
    ]


@pytest.mark.parametrize("vector", load_vectors("schedule-changes.json"))
def test_schedule_change_matches_vector(vector):
    fields, events = vector["schedule"], parse_events(vector)

    for change in vector["changes"]:
        fields = apply_change(fields, change, events, parse_instant(vector["now"]))

    next_due_at = compute_next_due_at(parse_schedule(fields), events)
    assert next_due_at == parse_instant(vector["expectedNextDueAt"])


@deterministic
@given(schedules)
def test_occurrences_increase_strictly(schedule):
    assert all(earlier < later for earlier, later in pairwise(list_occurrences(schedule, 40)))


@deterministic
@given(schedules, st.integers(0, 29))
def test_jump_equals_iteration_from_start(schedule, index):
    due_times = list_occurrences(schedule, 40)

    after_jump = list_occurrences(schedule, 10, since=due_times[index] + MILLISECOND)

    assert after_jump == due_times[index + 1 : index + 11]


@deterministic
@given(schedules, st.integers(0, 29))
def test_completion_advances_to_the_following_occurrence(schedule, index):
    due_times = list_occurrences(schedule, 40)
    edited = replace(schedule, effective_at=due_times[0])

    next_due_at = compute_next_due_at(edited, [build_completion(due_times[index])])

    assert next_due_at == due_times[index + 1]


@deterministic
@given(st.integers(-3, 3), st.integers(0, 3), st.integers(0, 23))
def test_shifting_all_times_keeps_the_open_dose_count(shift_hours, completed_count, edit_hour):
    previous = Schedule(
        time_zone=ZoneInfo("Europe/Berlin"),
        start_at=parse_instant("2027-01-09T00:00:00+01:00"),
        kind="daily",
        times_of_day=["06:00", "13:00", "20:00"],
    )
    updated = replace(
        previous, times_of_day=[f"{hour + shift_hours:02}:00" for hour in (6, 13, 20)]
    )
    events = [build_completion(due_at) for due_at in list_occurrences(previous, completed_count)]
    now = previous.get_instant(previous.start_date, time(edit_hour))

    updated = replace(updated, effective_at=compute_effective_at(previous, updated, events, now))

    open_today = list_open_occurrences(updated, events, updated.start_at, updated.start_at + DAY)
    assert len(open_today) == 3 - completed_count
