"""Carries a change of a user's account into their households. The caller commits."""

from uuid import UUID

from sqlalchemy import select, union, update

from hayloft.extensions import db
from hayloft.households.models import Household, Membership
from hayloft.households.service import erase_household
from hayloft.invites.models import Invite
from hayloft.members.service import list_other_roles, remove_member
from hayloft.records.registry import COLLECTIONS
from hayloft.sync.revisions import Revision, begin_revisions

# The synced columns that still name a user after they have left.
USER_REFERENCES = [
    Household.created_by,
    Invite.created_by,
    Invite.used_by,
    *(collection.model.author_id for collection in COLLECTIONS),
]


def touch_memberships(user_id: UUID) -> None:
    """Make sync deliver the user's member rows again, with their current display name."""
    household_ids = select(Membership.household_id).where(Membership.user_id == user_id)
    for revision in begin_revisions(db.session.scalars(household_ids)):
        db.session.execute(
            update(Membership)
            .where(Membership.household_id == revision.household_id, Membership.user_id == user_id)
            .values(revision=revision.number)
        )


def remove_user_from_all_households(user_id: UUID) -> None:
    """Prepare for the deletion of a user. Their records stay, without an author.

    Deletes each household in which they are the only member, and raises a 409 if they are the
    last owner of any other.
    """
    for revision in begin_revisions(_list_referencing_household_ids(user_id)):
        membership = db.session.get(
            Membership, (revision.household_id, user_id), populate_existing=True
        )
        if membership and not list_other_roles(membership):
            erase_household(revision.household_id)
            continue
        if membership:
            remove_member(revision, membership)
        _clear_user_references(revision, user_id)


def _list_referencing_household_ids(user_id: UUID) -> list[UUID]:
    queries = [
        select(column.class_.household_id).where(column == user_id)
        for column in [Membership.user_id, *USER_REFERENCES]
    ]
    return list(db.session.scalars(union(*queries)))


def _clear_user_references(revision: Revision, user_id: UUID) -> None:
    for column in USER_REFERENCES:
        model = column.class_
        db.session.execute(
            update(model)
            .where(model.household_id == revision.household_id, column == user_id)
            .values({column: None, model.revision: revision.number})
        )
