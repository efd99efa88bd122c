"""Creates, edits, lists and deletes households. The caller authorizes and commits."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from hayloft.extensions import db
from hayloft.households.models import Household, Membership, Role
from hayloft.media.deletion import release_household_media
from hayloft.realtime.events import publish_access_ended
from hayloft.reminders.schedules import move_reminders_to_time_zone
from hayloft.sync.revisions import Revision, apply_changes


def list_household_summaries(user_id: UUID) -> Sequence[Membership]:
    """List the memberships that give `user_id` access, for HouseholdSummarySchema."""
    return db.session.scalars(
        select(Membership)
        .options(joinedload(Membership.household))
        .where(Membership.user_id == user_id, Membership.has_access())
        .order_by(Membership.joined_at, Membership.household_id)
    ).all()


def insert_household(owner_id: UUID, values: dict[str, Any]) -> bool:
    """Create a household with its first owner. Return False if its id is already in use."""
    household = db.session.scalar(
        insert(Household)
        .values(**values, created_by=owner_id)
        .on_conflict_do_nothing()
        .returning(Household)
    )
    if household is None:
        return False
    db.session.add(
        Membership(
            household=household, user_id=owner_id, role=Role.OWNER, revision=household.revision
        )
    )
    return True


def change_household(revision: Revision, household: Household, changes: dict[str, Any]) -> None:
    apply_changes(revision, household, changes)
    if household.time_zone != revision.time_zone:
        move_reminders_to_time_zone(revision, household.time_zone)


def erase_household(household_id: UUID) -> None:
    """Delete the household and, by cascade, all of its rows."""
    member_ids = select(Membership.user_id).where(Membership.household_id == household_id)
    for user_id in db.session.scalars(member_ids):
        publish_access_ended(household_id, user_id)
    db.session.execute(delete(Household).where(Household.id == household_id))
    release_household_media(household_id)
