from http import HTTPStatus
from typing import Any
from uuid import UUID

from hayloft.accounts.authentication import get_user_rate_limit_key, lock_current_user
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.extensions import db, limiter
from hayloft.households.access import OWNER_ROLES, begin_write
from hayloft.households.models import Membership
from hayloft.households.schemas import HouseholdSummarySchema
from hayloft.invites.models import Invite
from hayloft.invites.redemption import redeem_invite
from hayloft.invites.schemas import InviteCreateSchema, InviteSchema, JoinRequestSchema
from hayloft.invites.service import issue_invite, revoke_invites
from hayloft.records.errors import IdConflictError

blueprint = create_authenticated_blueprint("invites", "/households")


@blueprint.post("/<uuid:household_id>/invites")
@limiter.limit("30 per hour", key_func=get_user_rate_limit_key)
@blueprint.arguments(InviteCreateSchema)
@blueprint.response(201, InviteSchema)
@blueprint.alt_response(200, schema=InviteSchema, description="A replay", success=True)
@blueprint.errors(403, 409, 429)
def create_invite(values: dict[str, Any], household_id: UUID) -> tuple[Invite, HTTPStatus]:
    """Create a single-use code that expires after 7 days, and optionally mail it."""
    actor, revision = begin_write(household_id, OWNER_ROLES)
    if stored_invite := db.session.get(Invite, values["id"]):
        if stored_invite.household_id != household_id:
            raise IdConflictError(values["id"])
        return stored_invite, HTTPStatus.OK
    invite = issue_invite(revision, actor.user_id, values)
    db.session.commit()
    return invite, HTTPStatus.CREATED


@blueprint.delete("/<uuid:household_id>/invites/<uuid:invite_id>")
@blueprint.response(204)
@blueprint.errors(403)
def revoke_invite(household_id: UUID, invite_id: UUID) -> None:
    """Revoke an invite if it is still open."""
    _, revision = begin_write(household_id, OWNER_ROLES)
    revoke_invites(revision, Invite.id == invite_id)
    db.session.commit()


@blueprint.post("/join")
@limiter.limit("10 per minute; 50 per day", key_func=get_user_rate_limit_key)
@limiter.limit("100 per hour")
@blueprint.arguments(JoinRequestSchema)
@blueprint.response(200, HouseholdSummarySchema)
@blueprint.errors(404, 429)
def join_household(values: dict[str, str]) -> Membership:
    """Join a household in the role that the invite names."""
    membership = redeem_invite(lock_current_user().id, values["code"])
    db.session.commit()
    return membership
