from datetime import timedelta

import pytest

from hayloft.accounts.link_tokens import create_link_token
from hayloft.clock import get_current_time
from tests.support.account_pages import (
    EMAIL,
    exchange_code,
    find_link,
    get_field_error,
    get_heading,
    submit_form,
    submit_sign_in,
)

NEW_PASSWORD = "orchard grass at dusk"

pytestmark = pytest.mark.usefixtures("user")


def request_reset(client, email=EMAIL):
    return submit_form(client, "/auth/forgot-password", email=email)


@pytest.fixture
def reset_link(client, services, user):
    request_reset(client, user.email)
    return find_link(services.mail_transport.messages[-1].body)


def test_new_password_signs_in(client, reset_link):
    submit_form(client, reset_link, password=NEW_PASSWORD)

    assert submit_sign_in(client, password=NEW_PASSWORD).status_code == 303


def test_previous_password_is_refused(client, reset_link):
    submit_form(client, reset_link, password=NEW_PASSWORD)

    assert submit_sign_in(client).status_code == 422


def test_reset_revokes_sessions(client, create_client, user, reset_link):
    signed_in_client = create_client(user)

    submit_form(client, reset_link, password=NEW_PASSWORD)

    assert signed_in_client.get("/me").status_code == 401


def test_reset_revokes_authorization_codes(client, reset_link):
    redirect = submit_sign_in(client)

    submit_form(client, reset_link, password=NEW_PASSWORD)

    assert exchange_code(client, redirect).status_code == 400


def test_short_password_gets_a_message(client, reset_link):
    response = submit_form(client, reset_link, password="short")

    assert get_field_error(response, "password") == "Use at least 8 characters."


def test_link_is_single_use(client, reset_link):
    submit_form(client, reset_link, password=NEW_PASSWORD)

    assert get_heading(client.get(reset_link)) == "This link has expired"


def test_link_expires_after_one_hour(client, reset_link, time_machine):
    time_machine.move_to(get_current_time() + timedelta(hours=1))

    assert client.get(reset_link).status_code == 410


def test_verification_token_cannot_reset_a_password(client, user):
    token = create_link_token("email-verification", user)

    assert client.get(f"/auth/reset-password?token={token}").status_code == 410


def test_link_ignores_the_host_header(client, services):
    submit_form(client, "http://other.example/auth/forgot-password", email=EMAIL)

    assert find_link(services.mail_transport.messages[0].body).startswith("http://localhost/")


def test_unknown_email_gets_the_confirmation_page_and_no_mail(client, services):
    response = request_reset(client, "nobody@example.com")

    assert get_heading(response) == "Check your email"
    assert services.mail_transport.messages == []


def test_reset_mail_is_rate_limited_per_email(client, services):
    for _ in range(6):
        request_reset(client)

    assert len(services.mail_transport.messages) == 5
