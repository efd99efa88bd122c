from datetime import UTC, datetime
from functools import partial
from uuid import uuid4

import pytest

from tests.support.concurrency import send_concurrently
from tests.support.factories import LogEntryFactory, RabbitFactory, ReminderFactory
from tests.support.records import COLLECTIONS_BY_KEY, PAST
from tests.support.responses import get_error, list_invalid_fields


@pytest.mark.parametrize("key", COLLECTIONS_BY_KEY)
def test_sync_delivers_the_record_that_create_returned(owner_records, key):
    record = owner_records.create(key)

    assert record in owner_records.list_changes(key)


@pytest.mark.parametrize("key", COLLECTIONS_BY_KEY)
def test_replay_returns_the_stored_record(owner_records, key):
    record = owner_records.create(key)

    response = owner_records.post(key, **record)

    assert (response.status_code, response.json) == (200, record)


def test_replay_does_not_undo_a_later_edit(owner_records):
    log = owner_records.create("logs", notes="First")
    owner_records.patch("logs", log["id"], notes="Second")

    assert owner_records.post("logs", **log).json["notes"] == "Second"


def test_replay_does_not_advance_the_cursor(owner_records):
    log = owner_records.create("logs")
    cursor = owner_records.get_latest_cursor()

    owner_records.post("logs", **log)

    assert owner_records.get_latest_cursor() == cursor


def test_concurrent_duplicates_create_one_record(owner_records, household):
    post_log = partial(owner_records.post, "logs", id=str(uuid4()))

    responses = send_concurrently(household, post_log, post_log)

    assert sorted(response.status_code for response in responses) == [200, 201]


def test_author_is_the_current_user_whatever_the_body_says(caregiver_records, caregiver, owner):
    log = caregiver_records.create("logs", authorId=str(owner.id))

    assert log["authorId"] == str(caregiver.id)


def test_client_timestamps_are_kept(owner_records):
    log = owner_records.create("logs", createdAt=PAST, updatedAt=PAST)

    assert (log["createdAt"], log["updatedAt"]) == (PAST, PAST)


@pytest.mark.parametrize("field_name", ["createdAt", "updatedAt"])
@pytest.mark.time_machine(datetime(2027, 1, 9, 12, tzinfo=UTC), tick=False)
def test_future_timestamp_is_capped_at_the_server_time(owner_records, field_name):
    log = owner_records.create("logs", **{field_name: "2028-01-09T12:00:00.000Z"})

    assert log[field_name] == "2027-01-09T12:00:00.000Z"


def test_id_used_in_another_household_returns_409(owner_records):
    response = owner_records.post("logs", id=str(LogEntryFactory().id))

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize("key", ["logs", "vetRecords", "photos", "milestones", "alertResolutions"])
def test_rabbit_of_another_household_is_refused(owner_records, key):
    response = owner_records.post(key, rabbitId=str(RabbitFactory().id))

    assert list_invalid_fields(response) == ["rabbitId"]


def test_reminder_of_another_household_is_refused(owner_records):
    response = owner_records.post("reminderEvents", reminderId=str(ReminderFactory().id))

    assert list_invalid_fields(response) == ["reminderId"]


def test_log_for_a_deleted_rabbit_returns_410(owner_records, rabbit):
    owner_records.delete("rabbits", rabbit.id)

    assert get_error(owner_records.post("logs")) == (410, "record_deleted")


def test_log_for_an_archived_rabbit_is_accepted(owner_records, rabbit):
    owner_records.patch("rabbits", rabbit.id, archived=True)

    assert owner_records.post("logs").status_code == 201
