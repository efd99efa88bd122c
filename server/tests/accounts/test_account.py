from datetime import timedelta

import pytest

from hayloft.clock import get_current_time


def test_account_lists_its_households_with_the_role(viewer_client, household):
    assert viewer_client.get("/me").json["households"] == [
        {
            "id": str(household.id),
            "name": "Burrow",
            "timeZone": "Europe/Berlin",
            "role": "viewer",
            "accessExpiresAt": None,
        }
    ]


def test_account_omits_a_household_whose_access_has_expired(create_client, add_member):
    sitter = add_member("caregiver", access_expires_at=get_current_time() - timedelta(minutes=1))

    assert create_client(sitter).get("/me").json["households"] == []


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": "Zoë"},
        {"weightUnit": "lbOz"},
        {"temperatureUnit": "fahrenheit"},
        {"reminderMailEnabled": False},
        {"alertMailEnabled": False},
    ],
    ids=str,
)
def test_patch_changes_only_the_sent_field(viewer_client, changes):
    account = viewer_client.get("/me").json

    viewer_client.patch("/me", json=changes)

    assert viewer_client.get("/me").json == account | changes


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", "n" * 41),
        ("weightUnit", "stone"),
        ("alertMailEnabled", None),
        ("emailVerified", True),
    ],
)
def test_patch_refuses_an_invalid_field(owner_client, field, value):
    response = owner_client.patch("/me", json={field: value})

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [field])


def test_new_display_name_reaches_other_members(owner_client, viewer_client, household_path):
    cursor = owner_client.get(f"{household_path}/sync").json["cursor"]

    viewer_client.patch("/me", json={"displayName": "Zoë"})

    page = owner_client.get(f"{household_path}/sync", query_string={"since": cursor}).json
    assert [member["displayName"] for member in page["changes"]["members"]] == ["Zoë"]
