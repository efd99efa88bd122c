from uuid import uuid4

import pytest
from sqlalchemy import select

from hayloft.extensions import db
from hayloft.push.models import PushToken
from tests.support.records import PAST
from tests.support.responses import list_invalid_fields


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("POST", "/households", {"id": uuid4(), "name": "Warren", "timeZone": "UTC"}, 201),
        ("POST", "{household_path}/invites", {"role": "viewer"}, 201),
        ("PATCH", "/me", {"displayName": "Al"}, 200),
    ],
)
def test_body_may_carry_timestamps(
    owner_client, household_path, method, path, body, expected_status
):
    response = owner_client.open(
        path.format(household_path=household_path),
        method=method,
        json=body | {"createdAt": PAST, "updatedAt": PAST},
    )

    assert response.status_code == expected_status


def test_synced_household_can_be_sent_back(owner_client, owner_records, household_path):
    (household,) = owner_records.list_changes("households")

    response = owner_client.patch(household_path, json=household | {"name": "Warren"})

    assert response.json["name"] == "Warren"


def test_synced_member_can_be_sent_back(owner_client, owner_records, household_path):
    (member,) = owner_records.list_changes("members")

    response = owner_client.patch(f"{household_path}/members/{member['id']}", json=member)

    assert response.status_code == 200


def test_article_note_can_be_sent_back(owner_client):
    path = "/me/article-notes/diet"
    note = owner_client.put(path, json={"text": "Basil", "updatedAt": PAST}).json

    assert owner_client.put(path, json=note | {"text": "Dill"}).json["text"] == "Dill"


def test_push_token_belongs_to_the_caller_whatever_the_body_says(owner_client, owner, viewer):
    body = {"userId": viewer.id, "token": "device-1", "platform": "ios"}

    owner_client.post("/push/register", json=body)

    assert db.session.scalar(select(PushToken.user_id)) == owner.id


def test_email_change_is_refused(owner_client):
    response = owner_client.patch("/me", json={"email": "other@example.com"})

    assert list_invalid_fields(response) == ["email"]
