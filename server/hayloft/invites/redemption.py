"""Joins a household with an invite code."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, select

from hayloft.api.errors import ApiError
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Membership
from hayloft.invites.codes import normalize_code
from hayloft.invites.models import Invite, InviteStatus
from hayloft.sync.models import Tombstone
from hayloft.sync.revisions import Revision, apply_changes, begin_revision
from hayloft.sync.tombstones import match_tombstone


class InviteNotValidError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, "invite_not_valid", "Invite code not valid")


def redeem_invite(user_id: UUID, code: str) -> Membership:
    """Add the user to the invite's household. The caller commits.

    An existing member keeps their role, and the code stays open.
    """
    revision, invite = _lock_open_invite(normalize_code(code))
    membership = db.session.scalar(
        select(Membership).where(
            Membership.household_id == invite.household_id,
            Membership.user_id == user_id,
            Membership.has_access(),
        )
    )
    if membership:
        return membership

    changes = {"status": InviteStatus.USED, "used_by": user_id, "updated_at": get_current_time()}
    apply_changes(revision, invite, changes)
    return _add_member(revision, user_id, invite)


def _lock_open_invite(code: str) -> tuple[Revision, Invite]:
    household_id = db.session.scalar(select(Invite.household_id).where(Invite.code == code))
    revision = begin_revision(household_id) if household_id else None
    # Read under the household's lock, so that only one of two concurrent requests finds it open.
    invite = db.session.scalar(
        select(Invite).where(
            Invite.code == code,
            Invite.status == InviteStatus.OPEN,
            Invite.expires_at > get_current_time(),
        )
    )
    if revision is None or invite is None:
        raise InviteNotValidError
    return revision, invite


def _add_member(revision: Revision, user_id: UUID, invite: Invite) -> Membership:
    """Add a membership, replacing what remains of a removed or expired one."""
    db.session.execute(
        delete(Tombstone).where(match_tombstone(Membership, invite.household_id, user_id))
    )
    now = get_current_time()
    return db.session.merge(
        Membership(
            household_id=invite.household_id,
            user_id=user_id,
            role=invite.role,
            access_expires_at=invite.access_expires_at,
            joined_at=now,
            updated_at=now,
            revision=revision.number,
        )
    )
