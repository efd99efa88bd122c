from datetime import timedelta

import pytest

from hayloft.accounts.service import find_user_by_email
from hayloft.clock import get_current_time
from tests.support.account_pages import (
    EMAIL,
    find_link,
    get_heading,
    submit_form,
    submit_registration,
)


@pytest.fixture
def verification_link(client, services):
    submit_registration(client)
    return find_link(services.mail_transport.messages[-1].body)


def test_confirming_verifies_the_email(client, verification_link):
    submit_form(client, verification_link)

    assert find_user_by_email(EMAIL).email_verified


def test_opening_the_link_alone_does_not_verify_the_email(client, verification_link):
    client.get(verification_link)

    assert not find_user_by_email(EMAIL).email_verified


def test_used_link_shows_the_confirmation(client, verification_link):
    submit_form(client, verification_link)

    assert get_heading(client.get(verification_link)) == "Email confirmed"


def test_link_expires_after_seven_days(client, verification_link, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=7))

    assert get_heading(client.get(verification_link)) == "This link has expired"


def test_unverified_user_can_request_the_mail_again(create_client, user, services):
    create_client(user).post("/me/verification-mail")

    assert [message.recipients for message in services.mail_transport.messages] == [[EMAIL]]


def test_verified_user_gets_no_further_mail(owner_client, services):
    response = owner_client.post("/me/verification-mail")

    assert (response.status_code, services.mail_transport.messages) == (202, [])


def test_requests_for_the_mail_are_rate_limited(create_client, user):
    client = create_client(user)

    statuses = [client.post("/me/verification-mail").status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]
