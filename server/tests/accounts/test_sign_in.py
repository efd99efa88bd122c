import unicodedata

import pytest

from tests.support.account_pages import (
    EMAIL,
    PASSWORD,
    build_authorization_url,
    get_field_error,
    get_heading,
    get_redirect_parameter,
    parse_page,
    submit_registration,
    submit_sign_in,
)

pytestmark = pytest.mark.usefixtures("user")


def exhaust_sign_in_attempts(client):
    for _ in range(10):
        submit_sign_in(client, password="wrong password")


def test_sign_in_redirects_to_the_app_with_the_state(client):
    response = submit_sign_in(client)

    assert response.headers["Location"].startswith("hayloft://auth?code=")
    assert get_redirect_parameter(response, "state") == "state-1"


@pytest.mark.parametrize("email", ["Sam@Example.COM", " sam@example.com ", "sam@example.com\u00a0"])
def test_sign_in_ignores_email_case_and_surrounding_whitespace(client, email):
    assert submit_sign_in(client, email=email).status_code == 303


def test_sign_in_accepts_either_unicode_form_of_the_password(client):
    composed, decomposed = (unicodedata.normalize(form, "trèfle épicé") for form in ("NFC", "NFD"))
    submit_registration(client, email="zoe@example.com", password=composed)

    assert submit_sign_in(client, "zoe@example.com", decomposed).status_code == 303


@pytest.mark.parametrize(
    ("email", "password"), [(EMAIL, "wrong"), ("nobody@example.com", PASSWORD)]
)
def test_wrong_password_and_unknown_email_get_the_same_message(client, email, password):
    response = submit_sign_in(client, email, password)

    assert get_field_error(response, "password") == "That email and password don’t match."


def test_sign_in_without_a_csrf_token_is_refused(client):
    response = client.post(build_authorization_url(), data={"email": EMAIL, "password": PASSWORD})

    assert response.status_code == 422
    assert "Please try again" in parse_page(response).find(role="alert").get_text()


@pytest.mark.parametrize(
    ("link_text", "return_link_text"),
    [
        ("Create an account", "I already have an account"),
        ("Forgot your password?", "Back to sign in"),
    ],
)
def test_links_between_pages_retain_the_authorization_request(client, link_text, return_link_text):
    link = parse_page(client.get(build_authorization_url())).find("a", string=link_text)
    return_link = parse_page(client.get(link["href"])).find("a", string=return_link_text)

    assert get_heading(client.get(return_link["href"])) == "Sign in"


def test_sign_in_is_rate_limited_after_ten_failures(client):
    exhaust_sign_in_attempts(client)

    response = submit_sign_in(client, email=EMAIL.upper())

    assert (response.status_code, get_heading(response)) == (429, "Too many attempts")


def test_failures_from_one_address_do_not_lock_out_another(client):
    exhaust_sign_in_attempts(client)
    client.environ_base["REMOTE_ADDR"] = "192.0.2.7"

    assert submit_sign_in(client).status_code == 303
