"""Writes and looks up tombstones."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, delete, exists, insert, literal, select

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Membership
from hayloft.sync.models import SyncedModel, Tombstone, get_sync_key
from hayloft.sync.revisions import Revision

DeletableModel = type[SyncedModel] | type[Membership]
UuidOperand = UUID | BindParameter[UUID]


def replace_with_tombstones(
    revision: Revision, model: DeletableModel, condition: ColumnElement[bool]
) -> None:
    """Delete the household's rows that match `condition`, without loading them."""
    conditions = (model.household_id == revision.household_id, condition)
    values = {
        Tombstone.household_id: model.household_id,
        Tombstone.collection: literal(get_sync_key(model)),
        Tombstone.record_id: model.id,
        Tombstone.created_at: model.created_at,
        Tombstone.revision: literal(revision.number),
    }
    rows = select(*values.values()).where(*conditions)
    db.session.execute(insert(Tombstone).from_select(list(values), rows))
    db.session.execute(
        delete(model).where(*conditions).execution_options(synchronize_session=False)
    )


def add_tombstone(revision: Revision, model: DeletableModel, record_id: UUID) -> None:
    """Mark an id that was never stored as deleted."""
    db.session.add(
        Tombstone(
            household_id=revision.household_id,
            collection=get_sync_key(model),
            record_id=record_id,
            created_at=get_current_time(),
            revision=revision.number,
        )
    )


def match_tombstone(
    model: DeletableModel, household_id: UuidOperand, record_id: UuidOperand
) -> ColumnElement[bool]:
    return and_(
        Tombstone.household_id == household_id,
        Tombstone.collection == get_sync_key(model),
        Tombstone.record_id == record_id,
    )


def is_deleted(model: DeletableModel, household_id: UUID, record_id: UUID) -> bool:
    condition = match_tombstone(model, household_id, record_id)
    return db.session.scalars(select(exists().where(condition))).one()
