import pytest

from tests.support.concurrency import send_concurrently
from tests.support.records import join_household
from tests.support.responses import get_error


@pytest.fixture
def second_owner(add_member):
    return add_member("owner")


def test_role_change_reaches_the_member(
    owner_client, get_member_path, caregiver, caregiver_records
):
    cursor = caregiver_records.get_latest_cursor()

    member = owner_client.patch(get_member_path(caregiver), json={"role": "viewer"}).json

    assert caregiver_records.list_changes("members", cursor) == [member | {"role": "viewer"}]


def test_demoted_member_cannot_write(owner_client, get_member_path, caregiver, caregiver_records):
    owner_client.patch(get_member_path(caregiver), json={"role": "viewer"})

    assert get_error(caregiver_records.post("logs")) == (403, "forbidden")


def test_member_cannot_promote_themselves(caregiver_client, get_member_path, caregiver):
    response = caregiver_client.patch(get_member_path(caregiver), json={"role": "owner"})

    assert get_error(response) == (403, "forbidden")


def test_role_change_of_a_non_member_returns_404(owner_client, get_member_path, outsider):
    response = owner_client.patch(get_member_path(outsider), json={"role": "viewer"})

    assert get_error(response) == (404, "not_found")


def test_removed_member_cannot_sync(owner_client, get_member_path, caregiver, caregiver_records):
    owner_client.delete(get_member_path(caregiver))

    assert get_error(caregiver_records.get_page()) == (403, "not_a_member")


def test_viewer_can_leave(viewer_client, get_member_path, viewer, owner_records):
    viewer_client.delete(get_member_path(viewer))

    assert owner_records.list_deleted_ids() == [str(viewer.id)]


def test_rejoining_removes_the_members_tombstone(
    viewer_client, get_member_path, viewer, owner_records, post_invite
):
    viewer_client.delete(get_member_path(viewer))

    join_household(viewer_client, post_invite().json["code"])

    assert owner_records.list_deleted_ids() == []


def test_last_owner_cannot_leave(owner_client, get_member_path, owner, caregiver):
    assert get_error(owner_client.delete(get_member_path(owner))) == (409, "last_owner")


def test_sole_member_cannot_leave(owner_client, get_member_path, owner):
    assert get_error(owner_client.delete(get_member_path(owner))) == (409, "last_owner")


def test_last_owner_cannot_be_demoted(owner_client, get_member_path, owner):
    response = owner_client.patch(get_member_path(owner), json={"role": "caregiver"})

    assert get_error(response) == (409, "last_owner")


def test_one_of_two_owners_leaving_at_once_is_refused(
    household, owner, second_owner, create_client, get_member_path
):
    first_client, second_client = create_client(owner), create_client(second_owner)

    responses = send_concurrently(
        household,
        lambda: first_client.delete(get_member_path(owner)),
        lambda: second_client.delete(get_member_path(second_owner)),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_one_of_two_owners_demoting_each_other_at_once_is_refused(
    household, owner, second_owner, create_client, get_member_path
):
    first_client, second_client = create_client(owner), create_client(second_owner)

    responses = send_concurrently(
        household,
        lambda: first_client.patch(get_member_path(second_owner), json={"role": "viewer"}),
        lambda: second_client.patch(get_member_path(owner), json={"role": "viewer"}),
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "viewer"})])
def test_assignee_who_can_no_longer_write_is_cleared(
    owner_client, owner_records, get_member_path, caregiver, method, body
):
    reminder = owner_records.create("reminders", assigneeId=caregiver.id)
    cursor = owner_records.get_latest_cursor()

    owner_client.open(get_member_path(caregiver), method=method, json=body)

    assert owner_records.list_changes("reminders", cursor) == [reminder | {"assigneeId": None}]


@pytest.mark.parametrize(("method", "body"), [("DELETE", None), ("PATCH", {"role": "caregiver"})])
def test_open_codes_are_revoked_when_their_issuer_stops_being_an_owner(
    owner_client, owner, second_owner, get_member_path, post_invite, outsider_client, method, body
):
    code = post_invite().json["code"]

    owner_client.open(get_member_path(owner), method=method, json=body)

    assert get_error(join_household(outsider_client, code)) == (404, "invite_not_valid")


def test_promoted_owner_receives_existing_invites(
    owner_client, get_member_path, caregiver, caregiver_records, post_invite
):
    invite = post_invite().json
    cursor = caregiver_records.get_latest_cursor()

    owner_client.patch(get_member_path(caregiver), json={"role": "owner"})

    assert caregiver_records.list_changes("invites", cursor) == [invite]


def test_account_deletion_clears_the_author_in_a_household_left_earlier(
    caregiver, caregiver_client, caregiver_records, owner_records, get_member_path
):
    log = caregiver_records.create("logs")
    caregiver_client.delete(get_member_path(caregiver))
    cursor = owner_records.get_latest_cursor()

    caregiver_client.delete("/me")

    assert owner_records.list_changes("logs", cursor) == [log | {"authorId": None}]
