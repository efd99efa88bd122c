from uuid import uuid4

import pytest

from tests.support.factories import LogEntryFactory, RabbitFactory
from tests.support.responses import get_error, list_invalid_fields

STORED_AT = "2025-06-01T12:00:00.000Z"


@pytest.fixture
def log(owner_records):
    data = {"food": "Romaine", "amount": "1 cup"}
    return owner_records.create(
        "logs", type="feeding", data=data, notes="Stored", updatedAt=STORED_AT
    )


@pytest.mark.parametrize(
    ("updated_at", "expected_notes"),
    [
        ("2025-06-01T12:00:00.001Z", "Edited"),
        (STORED_AT, "Edited"),
        ("2025-06-01T11:59:59.999Z", "Stored"),
        ("2025-06-01T13:00:00+02:00", "Stored"),
    ],
)
def test_latest_updated_at_wins(owner_records, log, updated_at, expected_notes):
    response = owner_records.patch("logs", log["id"], notes="Edited", updatedAt=updated_at)

    assert (response.status_code, response.json["notes"]) == (200, expected_notes)


def test_patch_changes_only_the_given_fields(owner_records, log):
    changes = {"notes": None, "updatedAt": "2025-06-02T12:00:00.000Z"}

    assert owner_records.patch("logs", log["id"], **changes).json == log | changes


def test_future_updated_at_does_not_block_later_edits(owner_records, log):
    owner_records.patch("logs", log["id"], notes="Fast clock", updatedAt="2199-01-01T00:00:00.000Z")

    assert owner_records.patch("logs", log["id"], notes="Later").json["notes"] == "Later"


def test_patch_requires_updated_at(owner_client, household_path, log):
    response = owner_client.patch(f"{household_path}/logs/{log['id']}", json={"notes": "Edited"})

    assert list_invalid_fields(response) == ["updatedAt"]


@pytest.mark.parametrize("field_name", ["id", "householdId", "authorId", "createdAt"])
def test_patch_ignores_read_only_field(owner_records, log, field_name):
    response = owner_records.patch("logs", log["id"], **{field_name: str(uuid4())})

    assert response.json[field_name] == log[field_name]


def test_patch_replaces_log_data_whole(owner_records, log):
    response = owner_records.patch("logs", log["id"], data={"food": " Basil "})

    assert response.json["data"] == {"food": "Basil"}


def test_log_data_must_match_the_stored_type(owner_records, log):
    response = owner_records.patch("logs", log["id"], data={"weightGrams": 1750})

    assert list_invalid_fields(response) == ["data.weightGrams"]


def test_log_type_cannot_change(owner_records, log):
    assert list_invalid_fields(owner_records.patch("logs", log["id"], type="hay")) == ["type"]


def test_log_cannot_move_to_a_rabbit_of_another_household(owner_records, log):
    response = owner_records.patch("logs", log["id"], rabbitId=str(RabbitFactory().id))

    assert list_invalid_fields(response) == ["rabbitId"]


def test_record_of_another_household_returns_404(owner_records):
    response = owner_records.patch("logs", LogEntryFactory().id, notes="Edited")

    assert get_error(response) == (404, "not_found")
