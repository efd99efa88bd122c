"""The tokens in verification and password-reset links."""

import hashlib
from datetime import timedelta
from uuid import UUID

from hayloft.accounts.models import User
from hayloft.accounts.tokens import Audience, decode_token, encode_token
from hayloft.clock import get_current_time
from hayloft.extensions import db

LINK_LIFETIMES: dict[Audience, timedelta] = {
    "email-verification": timedelta(days=7),
    "password-reset": timedelta(hours=1),
}


def create_link_token(audience: Audience, user: User) -> str:
    """Return a token that is valid until it expires or the user's password changes."""
    return encode_token(
        audience,
        sub=str(user.id),
        exp=get_current_time() + LINK_LIFETIMES[audience],
        fingerprint=_compute_password_fingerprint(user),
    )


def find_user_by_link_token(audience: Audience, token: str) -> User | None:
    claims = decode_token(audience, token)
    if claims is None:
        return None
    user = db.session.get(User, UUID(claims["sub"]))
    if user is None or claims["fingerprint"] != _compute_password_fingerprint(user):
        return None
    return user


def _compute_password_fingerprint(user: User) -> str:
    return hashlib.sha256(user.password_hash.encode()).hexdigest()[:16]
