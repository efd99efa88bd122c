import gzip
import json

import pytest
from jsonschema import Draft202012Validator
from sqlalchemy import update

from dev.write_openapi import OPENAPI_PATH
from hayloft.extensions import db
from hayloft.households.models import Household
from hayloft.records.registry import COLLECTIONS
from tests.support.factories import InviteFactory, LogEntryFactory
from tests.support.records import COLLECTIONS_BY_KEY, RecordClient
from tests.support.responses import get_error
from tests.support.statements import record_statements


def test_page_conforms_to_the_openapi_file(owner_records, household):
    InviteFactory(household=household)
    for key in COLLECTIONS_BY_KEY:
        owner_records.create(key)
        owner_records.delete(key, owner_records.create(key)["id"])
    components = json.loads(OPENAPI_PATH.read_text())["components"]
    validator = Draft202012Validator(
        {"$ref": "#/components/schemas/SyncPage", "components": components},
        format_checker=Draft202012Validator.FORMAT_CHECKER,
    )

    assert list(validator.iter_errors(owner_records.get_page().json)) == []


def test_cursor_excludes_earlier_changes(owner_records):
    owner_records.create("logs")
    cursor = owner_records.get_latest_cursor()

    later_log = owner_records.create("logs")

    assert owner_records.list_changes("logs", cursor) == [later_log]


def test_edit_reaches_another_member(owner_records, caregiver_records):
    log = owner_records.create("logs")
    cursor = caregiver_records.get_latest_cursor()

    edited_log = owner_records.patch("logs", log["id"], notes="Edited").json

    assert caregiver_records.list_changes("logs", cursor) == [edited_log]


def test_records_of_another_household_are_excluded(owner_records):
    LogEntryFactory()

    assert owner_records.list_changes("logs") == []


def test_members_carry_their_display_names(caregiver_records):
    members = caregiver_records.list_changes("members")

    assert {member["displayName"] for member in members} == {"Alex", "Sam"}


@pytest.mark.parametrize(
    ("role", "expected_count"), [("owner", 1), ("caregiver", 0), ("viewer", 0)]
)
def test_only_owners_receive_invites(create_client, add_member, rabbit, role, expected_count):
    InviteFactory(household_id=rabbit.household_id)
    member_records = RecordClient(create_client(add_member(role)), rabbit)

    assert len(member_records.list_changes("invites")) == expected_count


def test_empty_sync_reads_no_record_table(owner_records):
    cursor = owner_records.get_latest_cursor()
    table_names = ["tombstones", *(collection.model.__tablename__ for collection in COLLECTIONS)]

    with record_statements() as statements:
        owner_records.get_page(cursor)

    assert [name for name in table_names if name in " ".join(statements)] == []


def test_page_is_compressed(owner_client, household_path, rabbit):
    response = owner_client.get(f"{household_path}/sync", headers={"Accept-Encoding": "gzip"})

    assert json.loads(gzip.decompress(response.data))["changes"]["rabbits"][0]["name"] == "Clover"


def test_rotating_the_epoch_expires_cursors(app, owner_records):
    cursor = owner_records.get_latest_cursor()

    app.test_cli_runner().invoke(args=["rotate-sync-epoch"])

    assert get_error(owner_records.get_page(cursor)) == (409, "cursor_expired")


def test_cursor_ahead_of_a_restored_database_is_expired(owner_records):
    owner_records.create("logs")
    cursor = owner_records.get_latest_cursor()

    db.session.execute(update(Household).values(latest_revision=1))
    db.session.commit()

    assert get_error(owner_records.get_page(cursor)) == (409, "cursor_expired")


@pytest.mark.parametrize("cursor", ["0", "2027-01-09T00:00:00Z", "a.b", "\x00é"])
def test_malformed_cursor_is_expired(owner_records, cursor):
    assert get_error(owner_records.get_page(cursor)) == (409, "cursor_expired")
