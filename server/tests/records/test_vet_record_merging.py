from uuid import uuid4

from hayloft.vet_records.schemas import MAX_ATTACHMENT_COUNT
from tests.support.responses import list_invalid_fields

STORED_KEY, ADDED_KEY = str(uuid4()), str(uuid4())


def add_attachment_to_empty_list(records, record):
    return records.patch(
        "vetRecords", record["id"], attachmentKeys=[ADDED_KEY], previousLists={"attachmentKeys": []}
    )


def test_edit_retains_an_attachment_that_another_edit_added(owner_records):
    record = owner_records.create("vetRecords", attachmentKeys=[STORED_KEY])

    response = add_attachment_to_empty_list(owner_records, record)

    assert response.json["attachmentKeys"] == [ADDED_KEY, STORED_KEY]


def test_edit_without_previous_lists_replaces_the_list(owner_records):
    record = owner_records.create("vetRecords", attachmentKeys=[STORED_KEY])

    response = owner_records.patch("vetRecords", record["id"], attachmentKeys=[ADDED_KEY])

    assert response.json["attachmentKeys"] == [ADDED_KEY]


def test_merge_beyond_the_attachment_limit_returns_422(owner_records):
    stored_keys = [str(uuid4()) for _ in range(MAX_ATTACHMENT_COUNT)]
    record = owner_records.create("vetRecords", attachmentKeys=stored_keys)

    response = add_attachment_to_empty_list(owner_records, record)

    assert list_invalid_fields(response) == ["attachmentKeys"]
