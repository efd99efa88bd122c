"""Finds records by id, only ever within one household."""

from typing import TypeVar
from uuid import UUID

from marshmallow import ValidationError

from hayloft.extensions import db
from hayloft.records.errors import RecordDeletedError, RecordNotFoundError
from hayloft.sync.models import SyncedModel
from hayloft.sync.tombstones import is_deleted

Model = TypeVar("Model", bound=SyncedModel)


def find_record(model: type[Model], household_id: UUID, record_id: UUID) -> Model | None:
    record = db.session.get(model, record_id)
    return record if record and record.household_id == household_id else None


def require_record(model: type[Model], household_id: UUID, record_id: UUID) -> Model:
    """Return the record, or raise a 410 if it is deleted and a 404 if it never existed."""
    if record := find_record(model, household_id, record_id):
        return record
    if is_deleted(model, household_id, record_id):
        raise RecordDeletedError(record_id)
    raise RecordNotFoundError(record_id)


def require_reference(
    model: type[SyncedModel], household_id: UUID, record_id: UUID, field_name: str
) -> None:
    """Raise a 410 if the referenced record is deleted, and a 422 if it never existed."""
    try:
        require_record(model, household_id, record_id)
    except RecordNotFoundError as error:
        raise ValidationError(error.message, field_name) from error
