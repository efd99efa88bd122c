from concurrent.futures import ThreadPoolExecutor

import pytest

from hayloft.accounts.oauth import CODE_LIFETIME
from hayloft.clock import get_current_time
from tests.support.account_pages import (
    build_authorization_url,
    exchange_code,
    get_heading,
    submit_sign_in,
)


@pytest.fixture
def redirect(client, user):
    return submit_sign_in(client, user.email)


@pytest.mark.parametrize("path", ["/auth/authorize", "/auth/register"])
@pytest.mark.parametrize(
    "overrides",
    [
        {"client_id": "other-app"},
        {"redirect_uri": None},
        {"redirect_uri": "https://example.com/auth"},
        {"redirect_uri": "hayloft://auth/extra"},
        {"redirect_uri": "hayloft://auth?extra=1"},
        {"response_type": "token"},
        {"code_challenge": None, "code_challenge_method": None},
        {"code_challenge_method": None},
        {"code_challenge_method": "plain"},
    ],
    ids=str,
)
def test_invalid_authorization_request_gets_an_error_page(client, path, overrides):
    response = client.get(build_authorization_url(path, **overrides))

    assert (response.status_code, get_heading(response)) == (400, "This link isn’t valid")


def test_exchanged_token_identifies_the_user(client, redirect, user):
    token = exchange_code(client, redirect).json["access_token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json["id"] == str(user.id)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"code": "unknown\x00"}, "invalid_grant"),
        ({"code_verifier": "w" * 43}, "invalid_grant"),
        ({"code_verifier": None}, "invalid_request"),
        ({"redirect_uri": "hayloft://other"}, "invalid_grant"),
        ({"client_id": "other-app"}, "invalid_client"),
        ({"grant_type": "password"}, "unsupported_grant_type"),
    ],
)
def test_invalid_token_request_is_refused(client, redirect, overrides, expected_code):
    response = exchange_code(client, redirect, **overrides)

    assert (response.status_code, response.json["error"]["code"]) == (400, expected_code)


def test_code_is_single_use(client, redirect):
    exchange_code(client, redirect)

    assert exchange_code(client, redirect).status_code == 400


def test_concurrent_exchanges_of_one_code_issue_one_token(app, redirect):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: exchange_code(app.test_client(), redirect), range(4))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_expired_code_is_refused(client, redirect, time_machine):
    time_machine.move_to(get_current_time() + CODE_LIFETIME)

    assert exchange_code(client, redirect).status_code == 400
