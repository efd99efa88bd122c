"""Identifies the user of the current request by its bearer token."""

from http import HTTPStatus
from uuid import UUID

from flask import request

from hayloft.accounts.models import User
from hayloft.accounts.sessions import Identity, authenticate_token
from hayloft.api.errors import ApiError
from hayloft.extensions import db

IDENTITY_KEY = "hayloft.identity"


class UnauthorizedError(ApiError):
    def __init__(self) -> None:
        message = "The session token is missing, expired or revoked."
        super().__init__(HTTPStatus.UNAUTHORIZED, "unauthorized", message)


def get_current_identity() -> Identity:
    """Return the request's user and session ids, or raise 401. Queries once per request."""
    if IDENTITY_KEY not in request.environ:
        request.environ[IDENTITY_KEY] = _authenticate_request()
    identity: Identity | None = request.environ[IDENTITY_KEY]
    if identity is None:
        raise UnauthorizedError
    return identity


def require_authentication() -> None:
    """A before_request hook, so that 401 precedes body validation. CORS preflights are exempt."""
    if request.method != "OPTIONS":
        get_current_identity()


def get_current_user_id() -> UUID:
    return get_current_identity().user_id


def get_current_user() -> User:
    user = db.session.get(User, get_current_user_id())
    if user is None:
        raise UnauthorizedError
    return user


def lock_current_user() -> User:
    """Serialize the requests that change the user or the set of their households.

    Call this before locking any household. FOR NO KEY UPDATE does not block the foreign key check
    of a record write, which already holds its household's lock and would deadlock.
    """
    user = db.session.get(User, get_current_user_id(), with_for_update={"key_share": True})
    if user is None:
        raise UnauthorizedError
    return user


def get_user_rate_limit_key() -> str:
    return str(get_current_user_id())


def _authenticate_request() -> Identity | None:
    header = request.authorization
    if header is None or header.type != "bearer" or header.token is None:
        return None
    return authenticate_token(header.token)
