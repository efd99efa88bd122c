"""Signed tokens. The audience claim keeps one kind from being accepted as another."""

from typing import Any, Literal

import jwt
from flask import current_app

ALGORITHM = "HS256"

Audience = Literal["session", "email-verification", "password-reset"]


def encode_token(audience: Audience, **claims: object) -> str:
    return jwt.encode({**claims, "aud": audience}, _load_key(), ALGORITHM)


def decode_token(audience: Audience, token: str) -> dict[str, Any] | None:
    """Return the claims of `token`, or None if it is invalid, expired or for another audience."""
    try:
        return jwt.decode(token, _load_key(), [ALGORITHM], audience=audience)
    except (jwt.InvalidTokenError, UnicodeEncodeError):
        return None


def _load_key() -> jwt.Key:
    return jwt.Key.from_secret(current_app.config["SECRET_KEY"], ALGORITHM)
