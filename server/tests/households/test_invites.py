import re
from datetime import timedelta
from functools import partial

import pytest

from hayloft.extensions import db
from hayloft.invites.codes import generate_code
from hayloft.invites.service import expire_invites
from tests.support.concurrency import send_concurrently
from tests.support.factories import InviteFactory, UserFactory
from tests.support.records import join_household
from tests.support.responses import get_error, list_invalid_fields

INVITE_NOT_VALID = (404, "invite_not_valid")


@pytest.fixture
def invite(post_invite):
    return post_invite().json


def test_codes_have_eight_unambiguous_characters():
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{8}", generate_code()) for _ in range(200))


@pytest.mark.parametrize("role", ["owner", "caregiver", "viewer"])
def test_code_grants_the_role_of_its_invite(post_invite, outsider_client, household, role):
    summary = join_household(outsider_client, post_invite(role=role).json["code"]).json

    assert (summary["id"], summary["role"]) == (str(household.id), role)


@pytest.mark.parametrize(
    "typed_code", ["abcd-2345", "  ABCD2345\n", "abcd 2345", "ABCD\u20132345", "\uff21BCD2345"]
)
def test_code_is_accepted_as_people_type_it(household, outsider_client, typed_code):
    InviteFactory(household=household, code="ABCD2345")

    assert join_household(outsider_client, typed_code).status_code == 200


@pytest.mark.parametrize("code", ["ZZZZ9999", "", "%", "ABC"])
def test_wrong_code_is_not_valid(invite, outsider_client, code):
    assert get_error(join_household(outsider_client, code)) == INVITE_NOT_VALID


def test_used_code_is_not_valid(invite, outsider_client, create_client):
    join_household(create_client(UserFactory()), invite["code"])

    assert get_error(join_household(outsider_client, invite["code"])) == INVITE_NOT_VALID


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=6, hours=23), 200), (timedelta(days=7), 404)]
)
def test_code_expires_after_seven_days(invite, outsider_client, time_machine, age, expected_status):
    time_machine.move_to(age)

    assert join_household(outsider_client, invite["code"]).status_code == expected_status


def test_expired_status_reaches_the_owner(invite, owner_records, time_machine):
    cursor = owner_records.get_latest_cursor()
    time_machine.move_to(timedelta(days=7))

    expire_invites()
    db.session.commit()

    assert owner_records.list_changes("invites", cursor)[0]["status"] == "expired"


def test_revoked_code_is_not_valid(invite, owner_client, household_path, outsider_client):
    owner_client.delete(f"{household_path}/invites/{invite['id']}")

    assert get_error(join_household(outsider_client, invite["code"])) == INVITE_NOT_VALID


def test_revoke_does_not_reach_another_household(owner_client, household_path, outsider_client):
    other_invite = InviteFactory()

    owner_client.delete(f"{household_path}/invites/{other_invite.id}")

    assert join_household(outsider_client, other_invite.code).status_code == 200


def test_redemption_reaches_the_owner(invite, owner_records, outsider, outsider_client):
    cursor = owner_records.get_latest_cursor()

    join_household(outsider_client, invite["code"])

    changes = owner_records.get_page(cursor).json["changes"]
    assert changes["invites"][0]["usedBy"] == changes["members"][0]["userId"] == str(outsider.id)


def test_one_of_two_concurrent_redemptions_joins(invite, household, create_client):
    clients = [create_client(UserFactory()) for _ in range(2)]

    responses = send_concurrently(
        household, *(partial(join_household, client, invite["code"]) for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [200, 404]


def test_code_never_changes_an_existing_members_role(post_invite, viewer_client):
    code = post_invite(role="owner").json["code"]

    assert join_household(viewer_client, code).json["role"] == "viewer"


def test_existing_member_does_not_consume_the_code(invite, owner_client, outsider_client):
    join_household(owner_client, invite["code"])

    assert join_household(outsider_client, invite["code"]).status_code == 200


def test_attempts_are_rate_limited(invite, outsider_client):
    for _ in range(10):
        join_household(outsider_client, "ZZZZ9999")

    assert get_error(join_household(outsider_client, invite["code"])) == (429, "rate_limited")


@pytest.mark.parametrize("email", ["sam", "sam@hayloft.test\nBcc: kim@hayloft.test"])
def test_invalid_email_is_refused(post_invite, email):
    assert list_invalid_fields(post_invite(email=email)) == ["email"]


def test_replayed_create_returns_the_stored_invite(post_invite, invite):
    response = post_invite(id=invite["id"])

    assert (response.status_code, response.json) == (200, invite)


def test_id_of_another_households_invite_returns_409(post_invite):
    assert get_error(post_invite(id=InviteFactory().id)) == (409, "id_conflict")
