"""Adds, changes and removes members. The caller authorizes and commits."""

from http import HTTPStatus
from typing import Any

from sqlalchemy import select

from hayloft.api.errors import ApiError
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.access import EXPIRY_GRACE_PERIOD
from hayloft.households.models import Membership, Role
from hayloft.invites.models import Invite
from hayloft.invites.service import revoke_invites, touch_invites
from hayloft.members.schemas import validate_access_expiry
from hayloft.realtime.events import publish_access_ended
from hayloft.reminders.references import clear_assignee
from hayloft.sync.revisions import Revision, apply_changes, begin_revisions
from hayloft.sync.tombstones import replace_with_tombstones


def change_member(revision: Revision, membership: Membership, changes: dict[str, Any]) -> None:
    role = changes.get("role", membership.role)
    validate_access_expiry(role, changes.get("access_expires_at"))
    if membership.role == Role.OWNER and role != Role.OWNER:
        _end_ownership(revision, membership)
    if membership.role != Role.OWNER and role == Role.OWNER:
        changes = changes | {"access_expires_at": None}
        touch_invites(revision)
    if role == Role.VIEWER:
        clear_assignee(revision, membership.user_id)
    apply_changes(revision, membership, changes | {"updated_at": get_current_time()})


def remove_member(revision: Revision, membership: Membership) -> None:
    if membership.role == Role.OWNER:
        _end_ownership(revision, membership)
    clear_assignee(revision, membership.user_id)
    publish_access_ended(membership.household_id, membership.user_id)
    replace_with_tombstones(revision, Membership, Membership.user_id == membership.user_id)


def remove_expired_members() -> None:
    """Unassign members whose access has expired, and remove them after the grace period."""
    household_ids = db.session.scalars(
        select(Membership.household_id).where(~Membership.has_access())
    )
    is_grace_over = Membership.access_expires_at <= get_current_time() - EXPIRY_GRACE_PERIOD
    for revision in begin_revisions(household_ids):
        # Selected again under the lock, since an owner may just have extended the access.
        expired_members = select(Membership, is_grace_over).where(
            Membership.household_id == revision.household_id, ~Membership.has_access()
        )
        for membership, is_removable in db.session.execute(expired_members).all():
            if is_removable:
                remove_member(revision, membership)
            else:
                clear_assignee(revision, membership.user_id)


def list_other_roles(membership: Membership) -> list[str]:
    """List the roles of the household's other members whose access has not expired."""
    roles = select(Membership.role).where(
        Membership.household_id == membership.household_id,
        Membership.user_id != membership.user_id,
        Membership.has_access(),
    )
    return list(db.session.scalars(roles))


def _end_ownership(revision: Revision, membership: Membership) -> None:
    if Role.OWNER not in list_other_roles(membership):
        message = f"Make another member an owner of {membership.household.name} first."
        raise ApiError(HTTPStatus.CONFLICT, "last_owner", message)
    revoke_invites(revision, Invite.created_by == membership.user_id)
