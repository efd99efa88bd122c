"""The household is in Europe/Berlin, where 08:00 is 07:00 UTC in January."""

from datetime import UTC, datetime, timedelta

import pytest

from hayloft.reminders.schedules import load_open_events
from tests.support.factories import ReminderEventFactory, ReminderFactory

NOW = datetime(2027, 1, 9, 8, 30, tzinfo=UTC)
FIRST_DUE_AT = "2027-01-09T07:00:00.000Z"
SECOND_DUE_AT = "2027-01-10T07:00:00.000Z"
COMPLETION = {"action": "completed"}
SNOOZE = {"action": "snoozed", "snoozeUntil": "2027-01-09T09:30:00.000Z"}

pytestmark = pytest.mark.time_machine(NOW)


@pytest.fixture
def reminder(owner_records):
    return owner_records.create("reminders", startAt=FIRST_DUE_AT)


@pytest.fixture
def add_event(owner_records, reminder):
    def create_event(fields):
        defaults = {"reminderId": reminder["id"], "dueAt": FIRST_DUE_AT, "at": NOW.isoformat()}
        return owner_records.create("reminderEvents", **defaults | fields)

    return create_event


@pytest.fixture
def sync_reminder(owner_records, reminder):
    """Returns the reminder as a phone that already had it receives it."""
    cursor = owner_records.get_latest_cursor()
    return lambda: owner_records.list_changes("reminders", cursor)[0]


def test_next_due_at_is_never_accepted_from_the_client(owner_records):
    reminder = owner_records.create(
        "reminders", startAt=FIRST_DUE_AT, nextDueAt=SECOND_DUE_AT, active=False
    )

    assert (reminder["nextDueAt"], reminder["active"]) == (FIRST_DUE_AT, True)


@pytest.mark.parametrize(
    ("events", "expected_next_due_at"),
    [
        ([COMPLETION], SECOND_DUE_AT),
        ([{"action": "skipped"}], SECOND_DUE_AT),
        ([COMPLETION, COMPLETION], SECOND_DUE_AT),
        ([SNOOZE], SNOOZE["snoozeUntil"]),
        ([SNOOZE, COMPLETION], SECOND_DUE_AT),
        ([COMPLETION, SNOOZE], SECOND_DUE_AT),
    ],
)
def test_events_determine_next_due_at(add_event, sync_reminder, events, expected_next_due_at):
    for event in events:
        add_event(event)

    assert sync_reminder()["nextDueAt"] == expected_next_due_at


def test_event_leaves_the_reminders_updated_at_unchanged(add_event, sync_reminder, reminder):
    add_event(COMPLETION)

    assert sync_reminder()["updatedAt"] == reminder["updatedAt"]


def test_deleting_a_completion_reopens_the_occurrence(owner_records, add_event, sync_reminder):
    owner_records.delete("reminderEvents", add_event(COMPLETION)["id"])

    assert sync_reminder()["nextDueAt"] == FIRST_DUE_AT


@pytest.mark.parametrize("changes", [{"repeat": {"kind": "none"}}, {"endDate": "2027-01-09"}])
def test_completing_the_last_occurrence_deactivates(
    owner_records, reminder, add_event, sync_reminder, changes
):
    owner_records.patch("reminders", reminder["id"], **changes)

    add_event(COMPLETION)

    assert (sync_reminder()["nextDueAt"], sync_reminder()["active"]) == (None, False)


def test_paused_reminder_is_inactive(owner_records, reminder):
    assert owner_records.patch("reminders", reminder["id"], paused=True).json["active"] is False


def test_moving_the_time_does_not_reopen_a_completed_dose(owner_records, reminder, add_event):
    add_event(COMPLETION)

    response = owner_records.patch("reminders", reminder["id"], startAt="2027-01-09T09:00:00.000Z")

    assert response.json["nextDueAt"] == "2027-01-10T09:00:00.000Z"


def test_moving_the_time_clears_a_snooze(owner_records, reminder, add_event):
    add_event(SNOOZE)

    response = owner_records.patch("reminders", reminder["id"], startAt="2027-01-09T11:00:00.000Z")

    assert response.json["nextDueAt"] == "2027-01-09T11:00:00.000Z"


def test_renaming_keeps_a_snooze(owner_records, reminder, add_event):
    add_event(SNOOZE)

    response = owner_records.patch("reminders", reminder["id"], title="Pellets")

    assert response.json["nextDueAt"] == SNOOZE["snoozeUntil"]


def test_schedule_effective_at_from_the_client_is_kept(owner_records, reminder):
    changes = {
        "startAt": "2027-01-09T09:00:00.000Z",
        "scheduleEffectiveAt": "2027-01-12T00:00:00.000Z",
    }

    response = owner_records.patch("reminders", reminder["id"], **changes)

    assert response.json["nextDueAt"] == "2027-01-12T09:00:00.000Z"


def test_completion_from_the_previous_schedule_resolves_the_moved_dose(
    owner_records, reminder, add_event, sync_reminder
):
    owner_records.patch("reminders", reminder["id"], startAt="2027-01-09T09:00:00.000Z")

    add_event(COMPLETION)

    assert sync_reminder()["nextDueAt"] == "2027-01-10T09:00:00.000Z"


def test_zone_change_keeps_the_wall_clock_time(owner_client, household_path, sync_reminder):
    owner_client.patch(household_path, json={"timeZone": "America/New_York"})

    assert sync_reminder()["nextDueAt"] == "2027-01-09T13:00:00.000Z"


def test_zone_change_does_not_reopen_a_completed_dose(
    owner_client, household_path, add_event, sync_reminder
):
    add_event(COMPLETION)

    owner_client.patch(household_path, json={"timeZone": "America/New_York"})

    assert sync_reminder()["nextDueAt"] == "2027-01-10T13:00:00.000Z"


def test_load_open_events_skips_resolved_history(rabbit):
    reminder = ReminderFactory(rabbit=rabbit)
    for days_ago in range(5):
        ReminderEventFactory(reminder=reminder, due_at=NOW - timedelta(days=days_ago))

    assert [event.due_at for event in load_open_events(reminder.id)] == [NOW]
