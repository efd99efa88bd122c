"""Issues, revokes and expires invites. The caller authorizes and commits."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.invites.codes import generate_code
from hayloft.invites.mail import queue_invite_mail
from hayloft.invites.models import Invite, InviteStatus
from hayloft.sync.revisions import Revision, begin_revisions

INVITE_LIFETIME = timedelta(days=7)


def issue_invite(revision: Revision, issuer_id: UUID, values: dict[str, Any]) -> Invite:
    """Add an invite, and mail it if `values` has an email."""
    now = get_current_time()
    expires_at = now + INVITE_LIFETIME
    access_expires_at = values.get("access_expires_at")
    invite = Invite(
        id=values["id"],
        household_id=revision.household_id,
        revision=revision.number,
        code=generate_code(),
        role=values["role"],
        expires_at=min(expires_at, access_expires_at or expires_at),
        access_expires_at=access_expires_at,
        created_by=issuer_id,
        created_at=now,
        updated_at=now,
    )
    db.session.add(invite)
    if recipient := values.get("email"):
        queue_invite_mail(invite, recipient)
    return invite


def revoke_invites(revision: Revision, condition: ColumnElement[bool]) -> None:
    _close_invites(revision, condition, InviteStatus.REVOKED)


def expire_invites() -> None:
    has_expired = Invite.expires_at <= get_current_time()
    household_ids = select(Invite.household_id).where(
        Invite.status == InviteStatus.OPEN, has_expired
    )
    for revision in begin_revisions(db.session.scalars(household_ids)):
        _close_invites(revision, has_expired, InviteStatus.EXPIRED)


def touch_invites(revision: Revision) -> None:
    """Make sync deliver the invites again, since a new owner's cursor is already past them."""
    db.session.execute(
        update(Invite)
        .where(Invite.household_id == revision.household_id)
        .values(revision=revision.number)
    )


def _close_invites(
    revision: Revision, condition: ColumnElement[bool], status: InviteStatus
) -> None:
    db.session.execute(
        update(Invite)
        .where(
            Invite.household_id == revision.household_id,
            Invite.status == InviteStatus.OPEN,
            condition,
        )
        .values(status=status, revision=revision.number, updated_at=get_current_time())
    )
