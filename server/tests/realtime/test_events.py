from datetime import timedelta
from uuid import uuid4

import pytest

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.realtime.events import publish_revision
from tests.support.factories import InviteFactory
from tests.support.sockets import list_payloads


def receives_next_revision(socket, household_id):
    socket.get_received()
    publish_revision(household_id, 7)
    db.session.commit()
    return list_payloads(socket, "revision") != []


@pytest.mark.parametrize(
    "auth", [None, "text", {}, {"token": 7}, {"token": "a.b.c"}, {"token": "\ud800"}], ids=ascii
)
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    assert not connect_socket(auth).is_connected()


def test_write_publishes_its_revision_to_members(
    connect_device, owner_client, viewer_client, household
):
    socket = connect_device(viewer_client)

    owner_client.patch(f"/households/{household.id}", json={"name": "Warren"})

    assert list_payloads(socket, "revision") == [{"householdId": str(household.id), "revision": 2}]


def test_refused_write_publishes_nothing(connect_device, viewer_client, household_path):
    socket = connect_device(viewer_client)

    viewer_client.patch(household_path, json={"name": "Warren"})

    assert socket.get_received() == []


@pytest.mark.usefixtures("owner_client")
def test_non_member_receives_no_revision(connect_device, outsider_client, household):
    assert not receives_next_revision(connect_device(outsider_client), household.id)


def test_revision_without_recipients_is_not_broadcast(connect_device, outsider_client):
    assert not receives_next_revision(connect_device(outsider_client), uuid4())


def test_new_member_receives_revisions_without_reconnecting(
    connect_device, outsider_client, household
):
    socket = connect_device(outsider_client)

    outsider_client.post("/households/join", json={"code": InviteFactory(household=household).code})

    assert receives_next_revision(socket, household.id)


def test_creator_receives_revisions_without_reconnecting(connect_device, outsider_client):
    socket = connect_device(outsider_client)
    household_id = uuid4()

    outsider_client.post("/households", json={"id": household_id, "name": "Den", "timeZone": "UTC"})

    assert receives_next_revision(socket, household_id)


def test_removed_member_receives_no_revision(
    connect_device, owner_client, viewer_client, viewer, household
):
    socket = connect_device(viewer_client)

    owner_client.delete(f"/households/{household.id}/members/{viewer.id}")

    assert not receives_next_revision(socket, household.id)


def test_removed_member_receives_access_ended(
    connect_device, owner_client, viewer_client, viewer, household
):
    socket = connect_device(viewer_client)

    owner_client.delete(f"/households/{household.id}/members/{viewer.id}")

    assert list_payloads(socket, "accessEnded") == [{"householdId": str(household.id)}]


def test_expired_member_receives_no_revision(
    connect_device, create_client, add_member, household, time_machine
):
    expires_at = get_current_time() + timedelta(hours=1)
    socket = connect_device(create_client(add_member("caregiver", access_expires_at=expires_at)))

    time_machine.move_to(expires_at + timedelta(seconds=1))

    assert not receives_next_revision(socket, household.id)


def test_revoked_session_receives_no_revision(connect_device, owner_client, household):
    socket = connect_device(owner_client)

    owner_client.delete("/auth/session")

    assert not receives_next_revision(socket, household.id)
