from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.reminder_mail.tasks import send_reminder_mail
from tests.support.factories import RabbitFactory, ReminderFactory

# Monday at 08:00 in the household's zone.
DUE_AT = datetime(2027, 1, 11, 7, tzinfo=UTC)
MINUTE, HOUR, DAY = timedelta(minutes=1), timedelta(hours=1), timedelta(days=1)


@pytest.fixture(autouse=True)
def _freeze_time(time_machine):
    time_machine.move_to(DUE_AT - 2 * DAY, tick=False)


@pytest.fixture
def run_task_at(time_machine):
    def run_task(now):
        time_machine.move_to(now)
        send_reminder_mail.run()

    return run_task


@pytest.fixture
def create_reminder(owner_client, household_path, rabbit):
    def post_reminder(**overrides):
        body = {
            "id": uuid4(),
            "rabbitIds": [rabbit.id],
            "title": "Meloxicam",
            "category": "medication",
            "startAt": DUE_AT.isoformat(),
            "repeat": {"kind": "daily"},
        }
        return owner_client.post(f"{household_path}/reminders", json=body | overrides).json["id"]

    return post_reminder


@pytest.fixture
def create_event(owner_client, household_path):
    def post_event(reminder_id, action, snooze_until=None):
        body = {
            "id": uuid4(),
            "reminderId": reminder_id,
            "dueAt": DUE_AT.isoformat(),
            "action": action,
            "snoozeUntil": snooze_until and snooze_until.isoformat(),
            "at": get_current_time().isoformat(),
        }
        return owner_client.post(f"{household_path}/reminder-events", json=body).json["id"]

    return post_event


@pytest.mark.parametrize(
    ("category", "offset", "expected_count"),
    [
        ("medication", 59 * MINUTE, 0),
        ("medication", HOUR, 1),
        ("checkup", -DAY - MINUTE, 0),
        ("checkup", -DAY, 1),
        ("checkup", HOUR, 0),
        ("meal", HOUR, 0),
    ],
)
def test_mail_depends_on_category_and_time(
    create_reminder, run_task_at, messages, category, offset, expected_count
):
    create_reminder(category=category, repeat={"kind": "none"})

    run_task_at(DUE_AT + offset)

    assert len(messages) == expected_count


def test_mail_goes_to_owners_and_caregivers(
    create_reminder, run_task_at, messages, owner, caregiver, add_member
):
    add_member("viewer")
    create_reminder()

    run_task_at(DUE_AT + HOUR)

    assert {message.recipients[0] for message in messages} == {owner.email, caregiver.email}


@pytest.mark.parametrize("flag", ["email_verified", "reminder_mail_enabled"])
def test_mail_requires_the_user_flag(create_reminder, run_task_at, messages, owner, flag):
    create_reminder()
    setattr(owner, flag, False)
    db.session.commit()

    run_task_at(DUE_AT + HOUR)

    assert messages == []


def test_each_occurrence_is_mailed_once(create_reminder, run_task_at, messages):
    create_reminder()

    for offset in [HOUR, 2 * HOUR, DAY + HOUR, DAY + 2 * HOUR]:
        run_task_at(DUE_AT + offset)

    first, second = messages
    assert "Due: Monday, January 11 at 8:00 AM" in first.body
    assert "Due: Tuesday, January 12 at 8:00 AM" in second.body


@pytest.mark.parametrize("action", ["completed", "skipped"])
def test_resolved_dose_is_not_mailed(create_reminder, create_event, run_task_at, messages, action):
    create_event(create_reminder(), action)

    run_task_at(DUE_AT + HOUR)

    assert messages == []


@pytest.mark.parametrize(("offset", "expected_count"), [(4 * HOUR - MINUTE, 0), (4 * HOUR, 1)])
def test_snooze_restarts_the_delay(
    create_reminder, create_event, run_task_at, messages, offset, expected_count
):
    create_event(create_reminder(), "snoozed", DUE_AT + 3 * HOUR)

    run_task_at(DUE_AT + offset)

    assert len(messages) == expected_count


def test_snooze_does_not_silence_a_later_dose(create_reminder, create_event, run_task_at, messages):
    reminder_id = create_reminder(repeat={"kind": "daily", "timesOfDay": ["08:00", "20:00"]})
    create_event(reminder_id, "snoozed", DUE_AT + DAY + HOUR)

    run_task_at(DUE_AT + 13 * HOUR)

    assert "Due: Monday, January 11 at 8:00 PM" in messages[0].body


def test_reminder_created_after_its_due_time_gets_the_full_delay(
    create_reminder, run_task_at, messages, time_machine
):
    time_machine.move_to(DUE_AT + 5 * HOUR)
    create_reminder()

    run_task_at(DUE_AT + 5 * HOUR + MINUTE)

    assert messages == []


def test_paused_reminder_is_not_mailed(create_reminder, run_task_at, messages):
    create_reminder(paused=True)

    run_task_at(DUE_AT + HOUR)

    assert messages == []


def test_reminder_of_an_archived_rabbit_is_not_mailed(
    create_reminder, run_task_at, messages, household
):
    create_reminder(rabbitIds=[RabbitFactory(household=household, archived=True).id])

    run_task_at(DUE_AT + HOUR)

    assert messages == []


def test_subject_names_every_rabbit(create_reminder, run_task_at, messages, household, rabbit):
    create_reminder(rabbitIds=[rabbit.id, RabbitFactory(household=household, name="Pepper").id])

    run_task_at(DUE_AT + HOUR)

    assert messages[0].subject == "Not recorded yet: Meloxicam for Clover and Pepper"


def test_failing_reminder_does_not_block_the_others(create_reminder, run_task_at, messages, rabbit):
    ReminderFactory(rabbit=rabbit, category="medication", repeat={})
    create_reminder()

    run_task_at(DUE_AT + HOUR)

    assert len(messages) == 1
