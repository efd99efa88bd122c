from uuid import uuid4

import pytest
from sqlalchemy import func, select

from hayloft.extensions import db
from tests.support.records import COLLECTIONS_BY_KEY, PAST
from tests.support.responses import get_error, list_invalid_fields


@pytest.fixture
def body():
    return {"id": str(uuid4()), "name": "Burrow", "timeZone": "Europe/Berlin"}


def test_creator_becomes_the_owner(outsider_client, body):
    response = outsider_client.post("/households", json=body)

    assert response.status_code == 201
    assert response.json == body | {"role": "owner", "accessExpiresAt": None}


def test_replayed_create_makes_one_household(outsider_client, body):
    outsider_client.post("/households", json=body)

    response = outsider_client.post("/households", json=body)

    assert response.status_code == 200
    assert outsider_client.get("/me").json["households"] == [response.json]


def test_create_with_an_existing_id_grants_no_access(outsider_client, household, body):
    response = outsider_client.post("/households", json=body | {"id": household.id})

    assert get_error(response) == (403, "not_a_member")


@pytest.mark.parametrize(
    "fields",
    [{"name": " "}, {"name": "a" * 41}, {"timeZone": "Europe"}, {"timeZone": "../../etc/passwd"}],
)
def test_create_refuses_invalid_field(outsider_client, body, fields):
    response = outsider_client.post("/households", json=body | fields)

    assert list_invalid_fields(response) == list(fields)


def test_create_accepts_a_legacy_zone_name(outsider_client, body):
    response = outsider_client.post("/households", json=body | {"timeZone": "Asia/Calcutta"})

    assert response.status_code == 201


def test_rename_reaches_other_members(owner_client, household_path, caregiver_records):
    cursor = caregiver_records.get_latest_cursor()

    household = owner_client.patch(household_path, json={"name": "Warren"}).json

    assert caregiver_records.list_changes("households", cursor) == [household | {"name": "Warren"}]


def test_rename_with_an_earlier_updated_at_loses(owner_client, household_path):
    response = owner_client.patch(household_path, json={"name": "Warren", "updatedAt": PAST})

    assert response.json["name"] == "Burrow"


def test_delete_erases_every_row_of_the_household(owner_client, owner_records, household_path):
    owner_client.post(f"{household_path}/invites", json={"role": "viewer"})
    owner_records.delete("logs", uuid4())
    for key in COLLECTIONS_BY_KEY:
        owner_records.create(key)

    owner_client.delete(household_path)

    populated_tables = {
        table.name
        for table in db.metadata.sorted_tables
        if db.session.scalar(select(func.count()).select_from(table))
    }
    assert populated_tables == {"users", "sessions"}


def test_unknown_household_is_indistinguishable_from_a_foreign_one(outsider_client, household_path):
    unknown_response = outsider_client.delete(f"/households/{uuid4()}")

    assert unknown_response.json == outsider_client.delete(household_path).json
