"""Events for the open apps of a household's members.

Each socket is in the room of its session, and the rooms that receive an event are selected from
the database as it is sent. Joining, removal, expired access and sign-out therefore take effect
with the next event in every process, with no room state to keep consistent.
"""

from collections.abc import Iterable, Mapping
from functools import partial
from uuid import UUID

from flask import current_app
from sqlalchemy import bindparam, select

from hayloft.accounts.models import UserSession
from hayloft.database import CURRENT_TIME
from hayloft.extensions import db
from hayloft.households.models import Membership
from hayloft.jobs.after_commit import run_after_commit

SELECT_LIVE_SESSIONS = select(UserSession.id).where(UserSession.expires_at > CURRENT_TIME)
# Built once, because every write executes it.
SELECT_MEMBER_SESSIONS = SELECT_LIVE_SESSIONS.join(
    Membership, Membership.user_id == UserSession.user_id
).where(Membership.household_id == bindparam("household_id"), Membership.has_access())


def publish_revision(household_id: UUID, revision: int) -> None:
    """After the commit, tell the household's members to sync."""
    run_after_commit(partial(_emit_revision, household_id, revision))


def publish_access_ended(household_id: UUID, user_id: UUID) -> None:
    """After the commit, tell a former member to sync, which clears the household's cache."""
    run_after_commit(partial(_emit_access_ended, household_id, user_id))


def emit_event(name: str, payload: Mapping[str, object], session_ids: Iterable[UUID]) -> None:
    # Socket.IO treats an empty list of rooms as a broadcast to every socket.
    if rooms := [str(session_id) for session_id in session_ids]:
        current_app.extensions["socketio"].emit(name, payload, to=rooms)


def _emit_revision(household_id: UUID, revision: int) -> None:
    session_ids = db.session.scalars(SELECT_MEMBER_SESSIONS, {"household_id": household_id})
    emit_event("revision", {"householdId": str(household_id), "revision": revision}, session_ids)


def _emit_access_ended(household_id: UUID, user_id: UUID) -> None:
    session_ids = db.session.scalars(SELECT_LIVE_SESSIONS.where(UserSession.user_id == user_id))
    emit_event("accessEnded", {"householdId": str(household_id)}, session_ids)
