from http import HTTPStatus
from typing import Any
from uuid import UUID

from hayloft.accounts.authentication import lock_current_user
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.clock import cap_at_current_time
from hayloft.extensions import db
from hayloft.households.access import OWNER_ROLES, begin_write, require_member
from hayloft.households.models import Household, Membership
from hayloft.households.schemas import (
    HouseholdCreateSchema,
    HouseholdSchema,
    HouseholdSummarySchema,
    HouseholdUpdateSchema,
)
from hayloft.households.service import change_household, erase_household, insert_household

HOUSEHOLD_PATH = "/households/<uuid:household_id>"

blueprint = create_authenticated_blueprint("households", "/households")


@blueprint.post("")
@blueprint.arguments(HouseholdCreateSchema)
@blueprint.response(201, HouseholdSummarySchema)
@blueprint.alt_response(200, schema=HouseholdSummarySchema, description="A replay", success=True)
@blueprint.errors(403)
def create_household(values: dict[str, Any]) -> tuple[Membership, HTTPStatus]:
    """Create a household with the current user as its owner."""
    is_created = insert_household(lock_current_user().id, values)
    actor = require_member(values["id"])
    membership = db.session.get_one(Membership, (actor.household_id, actor.user_id))
    db.session.commit()
    return membership, HTTPStatus.CREATED if is_created else HTTPStatus.OK


@blueprint.patch("/<uuid:household_id>")
@blueprint.arguments(HouseholdUpdateSchema)
@blueprint.response(200, HouseholdSchema)
@blueprint.errors(403)
def update_household(changes: dict[str, Any], household_id: UUID) -> Household:
    """Rename a household or change its time zone. Reminders keep their wall-clock times."""
    _, revision = begin_write(household_id, OWNER_ROLES)
    household = db.session.get_one(Household, household_id)
    updated_at = cap_at_current_time(changes.get("updated_at"))
    if updated_at >= household.updated_at:
        change_household(revision, household, changes | {"updated_at": updated_at})
        db.session.commit()
    return household


@blueprint.delete("/<uuid:household_id>")
@blueprint.response(204)
@blueprint.errors(403)
def delete_household(household_id: UUID) -> None:
    """Delete a household with all of its records and media."""
    begin_write(household_id, OWNER_ROLES)
    erase_household(household_id)
    db.session.commit()
