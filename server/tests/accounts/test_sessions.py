from datetime import timedelta

import jwt
import pytest

from hayloft.accounts.link_tokens import create_link_token
from hayloft.accounts.sessions import SESSION_LIFETIME
from hayloft.clock import get_current_time


def get_account_status(client, authorization):
    return client.get("/me", headers={"Authorization": authorization}).status_code


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_gets_401(client, authorization):
    assert get_account_status(client, authorization) == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_a_valid_signature_gets_401(client, owner_client, key, algorithm):
    claims = jwt.decode(owner_client.token, options={"verify_signature": False})

    assert get_account_status(client, f"Bearer {jwt.encode(claims, key, algorithm)}") == 401


def test_link_token_is_not_a_session_token(client, owner):
    token = create_link_token("email-verification", owner)

    assert get_account_status(client, f"Bearer {token}") == 401


def test_unused_session_expires(owner_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME)

    assert owner_client.get("/me").status_code == 401


def test_use_extends_a_session(owner_client, time_machine):
    time_machine.move_to(get_current_time() + SESSION_LIFETIME - timedelta(days=1))
    owner_client.get("/me")
    time_machine.move_to(get_current_time() + SESSION_LIFETIME - timedelta(days=1))

    assert owner_client.get("/me").status_code == 200


def test_sign_out_revokes_the_token(owner_client):
    owner_client.delete("/auth/session")

    assert owner_client.get("/me").status_code == 401


def test_sign_out_retains_the_sessions_of_other_devices(create_client, owner, owner_client):
    create_client(owner).delete("/auth/session")

    assert owner_client.get("/me").status_code == 200
