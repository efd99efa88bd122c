from uuid import uuid4

import pytest
from sqlalchemy import select

from hayloft.extensions import db
from hayloft.logs.models import LogEntry
from tests.support.factories import LogEntryFactory
from tests.support.records import COLLECTIONS_BY_KEY, EDITABLE_KEYS, PAST
from tests.support.responses import get_error

RABBIT_CHILD_KEYS = [key for key in COLLECTIONS_BY_KEY if key not in {"rabbits", "vetContacts"}]


@pytest.mark.parametrize("key", COLLECTIONS_BY_KEY)
def test_delete_leaves_a_tombstone_with_the_creation_time(owner_records, key):
    record = owner_records.create(key, createdAt=PAST)

    owner_records.delete(key, record["id"])

    expected_deletion = {"collection": key, "id": record["id"], "createdAt": PAST}
    assert owner_records.get_page().json["deletions"] == [expected_deletion]


def test_delete_erases_the_content(owner_records):
    owner_records.delete("logs", owner_records.create("logs")["id"])

    assert db.session.scalars(select(LogEntry)).all() == []


def test_repeated_delete_succeeds(owner_records):
    log = owner_records.create("logs")
    owner_records.delete("logs", log["id"])

    assert owner_records.delete("logs", log["id"]).status_code == 204


@pytest.mark.parametrize("key", COLLECTIONS_BY_KEY)
def test_replayed_create_does_not_restore_a_deleted_record(owner_records, key):
    record = owner_records.create(key)
    owner_records.delete(key, record["id"])

    assert get_error(owner_records.post(key, **record)) == (410, "record_deleted")


def test_create_that_arrives_after_its_delete_returns_410(owner_records):
    log_id = str(uuid4())
    owner_records.delete("logs", log_id)

    assert get_error(owner_records.post("logs", id=log_id)) == (410, "record_deleted")


@pytest.mark.parametrize("key", EDITABLE_KEYS)
def test_edit_of_a_deleted_record_returns_410(owner_records, key):
    record = owner_records.create(key)
    owner_records.delete(key, record["id"])

    assert get_error(owner_records.patch(key, record["id"])) == (410, "record_deleted")


def test_delete_does_not_reach_another_household(owner_records):
    other_log = LogEntryFactory()

    owner_records.delete("logs", other_log.id)

    assert db.session.scalars(select(LogEntry.id)).all() == [other_log.id]


@pytest.mark.parametrize("key", RABBIT_CHILD_KEYS)
def test_deleting_a_rabbit_leaves_tombstones_of_its_records(owner_records, rabbit, key):
    record = owner_records.create(key)
    cursor = owner_records.get_latest_cursor()

    owner_records.delete("rabbits", rabbit.id)

    assert record["id"] in owner_records.list_deleted_ids(cursor)


@pytest.mark.parametrize("key", RABBIT_CHILD_KEYS)
def test_deleting_a_rabbit_keeps_the_records_of_other_rabbits(owner_records, key):
    record = owner_records.create(key)

    owner_records.delete("rabbits", owner_records.create("rabbits", name="Pepper")["id"])

    assert owner_records.list_changes(key) == [record]


def test_deleting_a_rabbit_removes_it_from_a_shared_reminder(owner_records, rabbit):
    pepper = owner_records.create("rabbits", name="Pepper")
    reminder = owner_records.create("reminders", rabbitIds=[str(rabbit.id), pepper["id"]])
    cursor = owner_records.get_latest_cursor()

    owner_records.delete("rabbits", rabbit.id)

    expected_reminder = reminder | {"rabbitIds": [pepper["id"]]}
    assert owner_records.list_changes("reminders", cursor) == [expected_reminder]
