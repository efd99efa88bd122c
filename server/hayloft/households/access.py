"""Every membership and role check. The app's rules match through fixtures/permissions.json."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import bindparam, select

from hayloft.accounts.authentication import get_current_user_id
from hayloft.api.errors import ApiError
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Membership, Role
from hayloft.sync.revisions import Revision, begin_revision

ALL_ROLES = frozenset(Role)
WRITER_ROLES = frozenset({Role.OWNER, Role.CAREGIVER})
OWNER_ROLES = frozenset({Role.OWNER})

# How long after accessExpiresAt a phone can still deliver what it queued before that time.
EXPIRY_GRACE_PERIOD = timedelta(days=2)

# Built once, because every household request executes it.
SELECT_ACCESS = select(Membership.role, Membership.access_expires_at).where(
    Membership.household_id == bindparam("household_id"),
    Membership.user_id == bindparam("user_id"),
)


@dataclass(frozen=True)
class Actor:
    """The member who sent the current request."""

    user_id: UUID
    household_id: UUID
    role: Role


class NotAMemberError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "not_a_member", "Not a member of this household.")


class ForbiddenError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.FORBIDDEN, "forbidden", "Not allowed")


def require_member(
    household_id: UUID, roles: frozenset[Role] = ALL_ROLES, queued_at: datetime | None = None
) -> Actor:
    """Raise a 403 unless the current user has access to the household in one of `roles`.

    With `queued_at`, access is checked as of that time, at most EXPIRY_GRACE_PERIOD ago.
    """
    user_id = get_current_user_id()
    parameters = {"household_id": household_id, "user_id": user_id}
    membership = db.session.execute(SELECT_ACCESS, parameters).one_or_none()
    if membership is None or _has_expired(membership.access_expires_at, queued_at):
        raise NotAMemberError
    if membership.role not in roles:
        raise ForbiddenError
    return Actor(user_id, household_id, Role(membership.role))


def require_owner_or_user(actor: Actor, user_id: UUID | None) -> None:
    """Raise a 403 unless `actor` is an owner or is `user_id`, such as a record's author."""
    if actor.role != Role.OWNER and actor.user_id != user_id:
        raise ForbiddenError


def begin_write(
    household_id: UUID, roles: frozenset[Role], queued_at: datetime | None = None
) -> tuple[Actor, Revision]:
    """Lock the household, then check access, so that no role can change before the commit."""
    revision = begin_revision(household_id)
    if revision is None:
        raise NotAMemberError
    return require_member(household_id, roles, queued_at), revision


def _has_expired(access_expires_at: datetime | None, queued_at: datetime | None) -> bool:
    if access_expires_at is None:
        return False
    now = get_current_time()
    return access_expires_at <= max(queued_at or now, now - EXPIRY_GRACE_PERIOD)
