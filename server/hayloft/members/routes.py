from typing import Any
from uuid import UUID

from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.extensions import db
from hayloft.households.access import ALL_ROLES, OWNER_ROLES, begin_write, require_owner_or_user
from hayloft.households.models import Membership
from hayloft.households.routes import HOUSEHOLD_PATH
from hayloft.members.schemas import MemberSchema, MemberUpdateSchema
from hayloft.members.service import change_member, remove_member
from hayloft.records.errors import RecordNotFoundError

blueprint = create_authenticated_blueprint("members", f"{HOUSEHOLD_PATH}/members")


@blueprint.patch("/<uuid:user_id>")
@blueprint.arguments(MemberUpdateSchema)
@blueprint.response(200, MemberSchema)
@blueprint.errors(403, 404, 409)
def update_member(changes: dict[str, Any], household_id: UUID, user_id: UUID) -> Membership:
    """Change a member's role or the end of their access."""
    _, revision = begin_write(household_id, OWNER_ROLES)
    membership = db.session.get(Membership, (household_id, user_id))
    if membership is None:
        raise RecordNotFoundError(user_id)
    change_member(revision, membership, changes)
    db.session.commit()
    return membership


@blueprint.delete("/<uuid:user_id>")
@blueprint.response(204)
@blueprint.errors(403, 409)
def delete_member(household_id: UUID, user_id: UUID) -> None:
    """Remove a member, or leave by naming the current user."""
    actor, revision = begin_write(household_id, ALL_ROLES)
    require_owner_or_user(actor, user_id)
    if membership := db.session.get(Membership, (household_id, user_id)):
        remove_member(revision, membership)
        db.session.commit()
