from uuid import uuid4

import pytest

from tests.support.account_pages import find_link


@pytest.fixture
def create_invite(owner_client, household_path):
    def post_invite(**fields):
        body = {"role": "caregiver", "email": "kim@example.com"} | fields
        return owner_client.post(f"{household_path}/invites", json=body).json

    return post_invite


def test_invite_mail_names_the_issuer_and_the_household(create_invite, messages):
    create_invite()

    assert [(message.recipients, message.subject) for message in messages] == [
        (["kim@example.com"], "Alex invited you to Burrow on Hayloft")
    ]


def test_invite_mail_links_to_the_code(create_invite, messages):
    invite = create_invite()

    assert find_link(messages[0].body) == f"http://localhost/join/{invite['code']}"


def test_invite_mail_states_when_a_sitters_access_ends(create_invite, messages):
    create_invite(accessExpiresAt="2099-01-15T17:00:00Z")

    assert "Your access ends: Thursday, January 15 at 6:00 PM" in messages[0].body


def test_replayed_invite_is_not_mailed_again(create_invite, messages):
    invite_id = uuid4()
    create_invite(id=invite_id)

    create_invite(id=invite_id)

    assert len(messages) == 1
