from datetime import timedelta
from uuid import uuid4

import pytest

from hayloft.clock import get_current_time
from tests.support.responses import list_invalid_fields

MEDICATION = {"name": "Meloxicam", "dose": "", "frequency": "Twice daily", "until": "2027-01-16"}

VALID_FIELDS = [
    ("rabbits", {"name": "🐰" * 30}),
    ("rabbits", {"name": "Zoë うさぎ"}),
    ("rabbits", {"birthDate": "2024-03-01"}),
    ("logs", {"notes": "<b>=SUM(A1)</b>\n'); --"}),
    ("logs", {"type": "feeding", "data": {}}),
    ("logs", {"type": "feeding", "data": {"food": "Basil", "amount": "¼ cup", "appetite": "all"}}),
    ("logs", {"type": "water", "data": {"level": "low"}}),
    ("logs", {"type": "litter", "data": {"state": "changed", "fecalOutput": "small"}}),
    ("logs", {"type": "behavior", "data": {"mood": 5, "tags": ["Binkies"]}}),
    ("logs", {"type": "weight", "data": {"weightGrams": 100}}),
    ("logs", {"type": "weight", "data": {"weightGrams": 12000}}),
    ("logs", {"type": "health", "data": {"tags": ["sneezing"], "severity": "mild"}}),
    ("reminders", {"repeat": {"kind": "weekly", "weekdays": [1, 7], "timesOfDay": ["08:00"]}}),
    ("reminders", {"startAt": "2027-01-09T22:30:00.000Z", "endDate": "2027-01-09"}),
    ("vetRecords", {"medications": [MEDICATION], "diagnoses": ['Spurs, "mild" {left}', "NULL"]}),
    ("vetRecords", {"vitals": {"tempC": 41.25, "heartRate": 400}}),
    ("vetRecords", {"attachmentKeys": [str(uuid4()) for _ in range(10)]}),
]

# The fields that a client sends, and those of them that are stored in another form.
NORMALIZED_FIELDS = [
    ("logs", {"type": "feeding", "data": {"amount": 30}}, {"data": {"amount": "30"}}),
    ("logs", {"type": "feeding", "data": {"appetite": None}}, {"data": {}}),
    ("logs", {"type": "behavior", "data": {"mood": 4}}, {"data": {"mood": 4, "tags": []}}),
    ("logs", {"type": "weight", "data": {"weightGrams": 1750.0}}, {"data": {"weightGrams": 1750}}),
    ("reminders", {"repeat": {"kind": "daily", "n": None}}, {"repeat": {"kind": "daily"}}),
    ("vetRecords", {"vitals": {"tempC": None}}, {"vitals": {}}),
    ("vetRecords", {"medications": [MEDICATION | {"id": None}]}, {"medications": [MEDICATION]}),
]

INVALID_FIELDS = [
    ("rabbits", {"name": " \u00a0"}, "name"),
    ("rabbits", {"name": "🐰" * 31}, "name"),
    ("rabbits", {"name": "Clover \ud83d"}, "name"),
    ("rabbits", {"name": None}, "name"),
    ("rabbits", {"neutered": "yes"}, "neutered"),
    ("rabbits", {"birthDate": "2023-02-29"}, "birthDate"),
    ("rabbits", {"photoKey": "../secret"}, "photoKey"),
    ("logs", {"notes": "a\x00b"}, "notes"),
    ("logs", {"notes": "a" * 5001}, "notes"),
    ("logs", {"note": "A misspelled key"}, "note"),
    ("logs", {"type": "nap"}, "type"),
    ("logs", {"type": "health", "data": "mild"}, "data"),
    ("logs", {"type": "feeding", "data": {"amount": True}}, "data.amount"),
    ("logs", {"type": "weight", "data": {"weightGrams": None}}, "data.weightGrams"),
    ("logs", {"at": "2025-06-01T08:00:00"}, "at"),
    ("logs", {"at": "0001-01-01T00:00:00+14:00"}, "at"),
    ("logs", {"type": "weight", "data": {"weightGrams": 99}}, "data.weightGrams"),
    ("logs", {"type": "weight", "data": {"weightGrams": 12001}}, "data.weightGrams"),
    ("logs", {"type": "weight", "data": {"weightGrams": 1750.5}}, "data.weightGrams"),
    ("logs", {"type": "behavior", "data": {"mood": 6, "tags": []}}, "data.mood"),
    ("logs", {"type": "health", "data": {"tags": ["\x00"], "severity": "mild"}}, "data.tags.0"),
    ("reminders", {"rabbitIds": []}, "rabbitIds"),
    ("reminders", {"repeat": {"kind": "weekly", "weekdays": []}}, "repeat.weekdays"),
    ("reminders", {"repeat": {"kind": "everyNDays", "n": 0}}, "repeat.n"),
    ("reminders", {"repeat": {"kind": "everyNDays"}}, "repeat.n"),
    ("reminders", {"repeat": {"kind": "daily", "timesOfDay": ["24:00"]}}, "repeat.timesOfDay.0"),
    ("reminders", {"startAt": "2027-01-09T23:30:00.000Z", "endDate": "2027-01-09"}, "endDate"),
    ("reminderEvents", {"action": "snoozed"}, "snoozeUntil"),
    ("vetRecords", {"vitals": {"tempC": 101.3}}, "vitals.tempC"),
    ("vetRecords", {"vitals": {"tempC": float("nan")}}, "vitals.tempC"),
    ("vetRecords", {"medications": [MEDICATION | {"name": ""}]}, "medications.0.name"),
    ("vetRecords", {"attachmentKeys": [str(uuid4()) for _ in range(11)]}, "attachmentKeys"),
    ("vetRecords", {"diagnoses": [0] * 100_000}, "diagnoses"),
]


@pytest.mark.parametrize(("key", "fields"), VALID_FIELDS)
def test_valid_fields_are_synced_unchanged(owner_records, key, fields):
    owner_records.create(key, **fields)

    synced_record = owner_records.list_changes(key)[-1]
    assert {name: synced_record[name] for name in fields} == fields


@pytest.mark.parametrize(("key", "fields", "expected_fields"), NORMALIZED_FIELDS)
def test_equivalent_input_is_stored_in_one_form(owner_records, key, fields, expected_fields):
    record = owner_records.create(key, **fields)

    assert {name: record[name] for name in expected_fields} == expected_fields


@pytest.mark.parametrize(("key", "fields", "expected_path"), INVALID_FIELDS)
def test_invalid_field_is_named_in_a_422(owner_records, key, fields, expected_path):
    assert list_invalid_fields(owner_records.post(key, **fields)) == [expected_path]


def test_text_is_trimmed_before_its_length_is_counted(owner_records):
    rabbit = owner_records.create("rabbits", name=f"\ufeff {'a' * 30}\n")

    assert rabbit["name"] == "a" * 30


def test_instant_is_returned_in_utc_with_millisecond_resolution(owner_records):
    log = owner_records.create("logs", at="2025-06-01T08:00:00.123456+02:00")

    assert log["at"] == "2025-06-01T06:00:00.123Z"


@pytest.mark.parametrize(
    ("time_ahead", "expected_status"), [(timedelta(minutes=3), 201), (timedelta(hours=25), 422)]
)
def test_log_time_may_be_at_most_one_day_ahead(owner_records, time_ahead, expected_status):
    at = (get_current_time() + time_ahead).isoformat()

    assert owner_records.post("logs", at=at).status_code == expected_status
