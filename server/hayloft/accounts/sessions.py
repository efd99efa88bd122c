"""Revocable sessions. A token is a JWT that names a row, and it is valid while the row is."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, select, update

from hayloft.accounts.models import UserSession
from hayloft.accounts.tokens import decode_token, encode_token
from hayloft.clock import get_current_time
from hayloft.extensions import db

SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

# Built once, because every authenticated request executes it.
SELECT_EXPIRY = select(UserSession.expires_at).where(UserSession.id == bindparam("session_id"))


class Identity(NamedTuple):
    user_id: UUID
    session_id: UUID


def create_session_token(user_id: UUID) -> str:
    """Add a session for `user_id` and return its token. The caller commits."""
    now = get_current_time()
    session = UserSession(id=uuid4(), user_id=user_id, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    return encode_token("session", sub=str(user_id), sid=str(session.id))


def authenticate_token(token: str) -> Identity | None:
    """Return the identity of a live session, or None.

    Call this before any write: once per RENEWAL_INTERVAL it extends the session and commits.
    """
    claims = decode_token("session", token)
    if claims is None:
        return None
    identity = Identity(user_id=UUID(claims["sub"]), session_id=UUID(claims["sid"]))
    expires_at = db.session.scalar(SELECT_EXPIRY, {"session_id": identity.session_id})
    now = get_current_time()
    if expires_at is None or expires_at <= now:
        return None
    if expires_at <= now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        _extend_session(identity.session_id, now + SESSION_LIFETIME)
    return identity


def revoke_session(session_id: UUID) -> None:
    """Delete the session and, by cascade, its push token."""
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))


def _extend_session(session_id: UUID, expires_at: datetime) -> None:
    db.session.execute(
        update(UserSession).where(UserSession.id == session_id).values(expires_at=expires_at)
    )
    db.session.commit()
