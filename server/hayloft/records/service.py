"""The write half of the sync protocol. Every operation can be repeated safely.

A path that returns without a commit changes nothing, not even the household's revision.
"""

from functools import cache
from typing import Any
from uuid import UUID

from psycopg2.errors import UniqueViolation
from sqlalchemy import Select, Uuid, and_, bindparam, exists, select
from sqlalchemy.exc import IntegrityError

from hayloft.api.schemas import to_camel_case
from hayloft.clock import cap_at_current_time
from hayloft.extensions import db
from hayloft.households.access import Actor, begin_write, require_member, require_owner_or_user
from hayloft.media.deletion import release_record_media
from hayloft.records.collection import Collection, Model
from hayloft.records.errors import IdConflictError, RecordDeletedError
from hayloft.records.lookup import find_record, require_record, require_reference
from hayloft.sync.tombstones import add_tombstone, is_deleted, match_tombstone


def create_record(
    collection: Collection[Model], household_id: UUID, values: dict[str, Any]
) -> tuple[Model, bool]:
    """Return the stored record, and whether this call created it."""
    created_at = cap_at_current_time(values.get("created_at"))
    updated_at = cap_at_current_time(values.get("updated_at", created_at))
    queued_at = created_at if collection.has_expiry_grace else None
    actor, revision = begin_write(household_id, collection.writer_roles, queued_at)

    if not _is_insertable(collection, household_id, values):
        return _require_replayed_record(collection, actor, values), False

    record = collection.model(
        **values | {"created_at": created_at, "updated_at": updated_at},
        household_id=household_id,
        author_id=actor.user_id,
    )
    try:
        collection.insert_record(revision, record)
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise IdConflictError(values["id"]) from error
        raise
    db.session.commit()
    return record, True


def update_record(
    collection: Collection[Model], household_id: UUID, record_id: UUID, changes: dict[str, Any]
) -> Model:
    """Apply `changes` unless the record has a later `updated_at`, and return the winner."""
    updated_at = cap_at_current_time(changes["updated_at"])
    queued_at = updated_at if collection.has_expiry_grace else None
    actor, revision = begin_write(household_id, collection.writer_roles, queued_at)
    record = require_record(collection.model, household_id, record_id)
    require_owner_or_user(actor, record.author_id)
    if updated_at < record.updated_at:
        return record

    _require_parent(collection, household_id, changes)
    collection.update_record(revision, record, changes | {"updated_at": updated_at})
    db.session.commit()
    return record


def delete_record(collection: Collection[Model], household_id: UUID, record_id: UUID) -> None:
    actor, revision = begin_write(household_id, collection.writer_roles)
    if is_deleted(collection.model, household_id, record_id):
        return

    if record := find_record(collection.model, household_id, record_id):
        require_owner_or_user(actor, record.author_id)
        with release_record_media(record):
            collection.delete_record(revision, record)
    else:
        # A create that timed out can still arrive, and the delete must beat it.
        add_tombstone(revision, collection.model, record_id)
    db.session.commit()


def _require_replayed_record(
    collection: Collection[Model], actor: Actor, values: dict[str, Any]
) -> Model:
    """Return the record that a create repeats, or raise the reason why it is not insertable."""
    record = find_record(collection.model, actor.household_id, values["id"])
    if record is None:
        _require_parent(collection, actor.household_id, values)
        raise RecordDeletedError(values["id"])
    if record.author_id != actor.user_id:
        # The grace period after expiry gives no access to other members' records.
        require_member(actor.household_id)
    return record


def _require_parent(
    collection: Collection[Model], household_id: UUID, values: dict[str, Any]
) -> None:
    parent = collection.parent
    if parent and parent.attribute in values:
        field_name = to_camel_case(parent.attribute)
        require_reference(parent.model, household_id, values[parent.attribute], field_name)


def _is_insertable(
    collection: Collection[Model], household_id: UUID, values: dict[str, Any]
) -> bool:
    """Check in one statement that the id is neither stored nor deleted and the parent exists."""
    parameters = {"household_id": household_id, "record_id": values["id"]}
    if collection.parent:
        parameters["parent_id"] = values[collection.parent.attribute]
    return db.session.connection().scalars(_select_is_insertable(collection), parameters).one()


@cache
def _select_is_insertable(collection: Collection[Any]) -> Select[bool]:
    model, parent = collection.model, collection.parent
    household_id = bindparam("household_id", type_=Uuid())
    record_id = bindparam("record_id", type_=Uuid())
    conditions = [
        ~exists().where(model.household_id == household_id, model.id == record_id),
        ~exists().where(match_tombstone(model, household_id, record_id)),
    ]
    if parent:
        conditions.append(
            exists().where(
                parent.model.household_id == household_id, parent.model.id == bindparam("parent_id")
            )
        )
    return select(and_(*conditions))
