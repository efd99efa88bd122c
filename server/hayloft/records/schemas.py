"""Base schemas of records.

A collection declares its fields once, and combines them with RecordSchema for responses,
RecordCreateSchema for POST and RecordUpdateSchema for PATCH.
"""

from typing import Any, ClassVar

from marshmallow import fields

from hayloft.api.fields import Instant
from hayloft.api.schemas import BaseSchema, BodySchema, ResponseSchema

SERVER_SET_KEYS = {"householdId", "authorId", "byUserId", "nextDueAt", "active"}


class SyncedSchema(ResponseSchema):
    id = fields.UUID()
    household_id = fields.UUID()
    created_at = Instant()
    updated_at = Instant()


class RecordSchema(SyncedSchema):
    author_id = fields.UUID(allow_none=True)


class RecordCreateSchema(BodySchema):
    read_only_keys: ClassVar = SERVER_SET_KEYS

    id = fields.UUID(required=True)
    created_at = Instant()
    updated_at = Instant()


class PartialSchema(BaseSchema):
    """Makes every field optional, except that `updated_at` stays as it is declared."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        if field_name != "updated_at":
            field_obj.required = False


class RecordUpdateSchema(PartialSchema, BodySchema):
    read_only_keys: ClassVar = SERVER_SET_KEYS | {"id", "createdAt"}

    updated_at = Instant(required=True)
