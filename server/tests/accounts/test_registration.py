import pytest

from tests.support.account_pages import (
    EMAIL,
    PASSWORD,
    exchange_code,
    get_field_error,
    parse_page,
    submit_registration,
)


def test_registration_signs_in_without_waiting_for_verification(client):
    redirect = submit_registration(client, display_name=" Zoë 🐇 ", email=" Zoe@Example.com ")
    token = exchange_code(client, redirect).json["access_token"]

    account = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    expected = {"displayName": "Zoë 🐇", "email": "zoe@example.com", "emailVerified": False}
    assert account.items() >= expected.items()


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("display_name", "  ", "Enter your name."),
        ("display_name", "🐇" * 41, "Use 40 characters or fewer."),
        (
            "display_name",
            "Sa\x00m",
            "This has a hidden character that we can’t save. Try typing it.",
        ),
        ("email", "", "Enter your email."),
        ("email", "sam@example", "Enter an email like name@example.com."),
        ("email", "a@example.com,b@example.com", "Enter an email like name@example.com."),
        ("email", "sam\n@example.com", "Enter an email like name@example.com."),
        ("email", "s" * 250 + "@example.com", "Use 254 characters or fewer."),
        ("password", "", "Choose a password."),
        ("password", "1234567", "Use at least 8 characters."),
        ("password", "p" * 129, "Use 128 characters or fewer."),
    ],
)
def test_invalid_field_gets_a_message(client, field, value, expected_message):
    response = submit_registration(client, **{field: value})

    assert get_field_error(response, field) == expected_message


def test_invalid_form_retains_the_typed_values_as_text(client):
    typed_values = {"display_name": '"><b>Sam</b>', "email": "sam@", "password": PASSWORD}

    page = parse_page(submit_registration(client, **typed_values))

    assert {name: page.find(id=name)["value"] for name in typed_values} == typed_values


@pytest.mark.usefixtures("user")
def test_registered_email_is_refused_in_any_case(client):
    response = submit_registration(client, email=EMAIL.upper())

    assert "already has an account" in get_field_error(response, "email")
