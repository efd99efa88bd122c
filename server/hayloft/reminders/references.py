"""A reminder's rabbits and assignee.

A write queued offline can name a rabbit or member that has since been removed. The result is the
same as if the write had arrived before the removal.
"""

from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select, update

from hayloft.extensions import db
from hayloft.households.access import WRITER_ROLES
from hayloft.households.models import Membership
from hayloft.rabbits.models import Rabbit
from hayloft.records.errors import RecordDeletedError
from hayloft.records.lookup import require_reference
from hayloft.reminders.models import Reminder
from hayloft.sync.revisions import Revision
from hayloft.sync.tombstones import is_deleted


def resolve_rabbit_ids(household_id: UUID, rabbit_ids: list[UUID]) -> list[UUID]:
    """Drop duplicates and deleted rabbits. Raise a 410 if none is left."""
    remaining_ids = [
        rabbit_id
        for rabbit_id in dict.fromkeys(rabbit_ids)
        if not is_deleted(Rabbit, household_id, rabbit_id)
    ]
    if not remaining_ids:
        raise RecordDeletedError(rabbit_ids[0])
    for rabbit_id in remaining_ids:
        require_reference(Rabbit, household_id, rabbit_id, "rabbitIds")
    return remaining_ids


def resolve_assignee_id(household_id: UUID, user_id: UUID | None) -> UUID | None:
    """Return None for a viewer or a former member. Raise a 422 for any other non-member."""
    if user_id is None or is_deleted(Membership, household_id, user_id):
        return None
    is_assignable = db.session.scalar(
        select(Membership.role.in_(WRITER_ROLES) & Membership.has_access()).where(
            Membership.household_id == household_id, Membership.user_id == user_id
        )
    )
    if is_assignable is None:
        raise ValidationError(f"This household has no member with id {user_id}.", "assigneeId")
    return user_id if is_assignable else None


def clear_assignee(revision: Revision, user_id: UUID) -> None:
    db.session.execute(
        update(Reminder)
        .where(Reminder.household_id == revision.household_id, Reminder.assignee_id == user_id)
        .values(assignee_id=None, revision=revision.number)
    )
