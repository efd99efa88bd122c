from uuid import uuid4

import pytest
from sqlalchemy import select

from hayloft.extensions import db
from hayloft.push.models import PushToken
from tests.support.logs import build_feeding_log
from tests.support.sockets import list_payloads


@pytest.fixture
def payload(household):
    return {"type": "reminderChanged", "householdId": str(household.id), "recordId": str(uuid4())}


def send_push(client, recipient, payload):
    return client.post("/push/notify", json={"userIds": [recipient.id], "payload": payload})


def register_token(client, token):
    client.post("/push/register", json={"token": token, "platform": "android"})


def list_tokens():
    return db.session.scalars(select(PushToken.token)).all()


def test_push_reaches_the_named_member(
    connect_device, caregiver_client, viewer_client, viewer, payload
):
    socket = connect_device(viewer_client)

    send_push(caregiver_client, viewer, payload)

    assert list_payloads(socket, "push") == [payload]


def test_push_skips_members_who_are_not_named(
    connect_device, owner_client, viewer_client, caregiver, payload
):
    socket = connect_device(viewer_client)

    send_push(owner_client, caregiver, payload)

    assert socket.get_received() == []


def test_push_skips_a_named_non_member(
    connect_device, owner_client, outsider_client, outsider, payload
):
    socket = connect_device(outsider_client)

    send_push(owner_client, outsider, payload)

    assert socket.get_received() == []


def test_push_skips_an_unregistered_session(
    connect_socket, owner_client, viewer_client, viewer, payload
):
    socket = connect_socket({"token": viewer_client.token})

    send_push(owner_client, viewer, payload)

    assert socket.get_received() == []


def test_viewer_cannot_send_a_push(viewer_client, owner, payload):
    assert send_push(viewer_client, owner, payload).json["error"]["code"] == "forbidden"


def test_non_member_cannot_send_a_push(outsider_client, owner, payload):
    assert send_push(outsider_client, owner, payload).json["error"]["code"] == "not_a_member"


@pytest.mark.parametrize("field", ["type", "recordId", "message"])
def test_payload_cannot_carry_free_text(owner_client, viewer, payload, field):
    assert send_push(owner_client, viewer, payload | {field: "Hello"}).status_code == 422


def test_registering_again_replaces_the_token(owner_client):
    register_token(owner_client, "first")
    register_token(owner_client, "second")

    assert list_tokens() == ["second"]


def test_sign_out_removes_only_the_token_of_its_session(create_client, owner, owner_client):
    register_token(owner_client, "phone")
    register_token(create_client(owner), "tablet")

    owner_client.delete("/auth/session")

    assert list_tokens() == ["tablet"]


def test_urgent_log_is_pushed_to_everyone_but_its_author(
    connect_device, owner_client, viewer_client, rabbit, household_path
):
    author_socket, viewer_socket = connect_device(owner_client), connect_device(viewer_client)
    log = build_feeding_log(rabbit.id, "none")

    owner_client.post(f"{household_path}/logs", json=log)

    assert list_payloads(viewer_socket, "push") == [
        {"type": "urgentAlert", "householdId": str(rabbit.household_id), "recordId": log["id"]}
    ]
    assert list_payloads(author_socket, "push") == []
