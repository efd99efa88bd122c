"""Base schemas of records.

A collection declares its fields once, and combines them with RecordSchema for responses,
RecordCreateSchema for POST and RecordUpdateSchema for PATCH.
"""

from typing import Any, ClassVar

from marshmallow import fields, pre_load

from hayloft.api.fields import Instant
from hayloft.api.schemas import BaseSchema, ResponseSchema


class SyncedSchema(ResponseSchema):
    id = fields.UUID()
    household_id = fields.UUID()
    created_at = Instant()
    updated_at = Instant()


class RecordSchema(SyncedSchema):
    author_id = fields.UUID(allow_none=True)


class RecordBodySchema(BaseSchema):
    """Ignores read-only fields, so that a client can send back a record that it received."""

    read_only_keys: ClassVar = {"householdId", "authorId", "byUserId", "nextDueAt", "active"}

    @pre_load
    def drop_read_only_keys(self, body: dict[str, object], **_kwargs: Any) -> dict[str, object]:
        return {key: value for key, value in body.items() if key not in self.read_only_keys}


class RecordCreateSchema(RecordBodySchema):
    id = fields.UUID(required=True)
    created_at = Instant()
    updated_at = Instant()


class PartialSchema(BaseSchema):
    """Makes every field optional, except that `updated_at` stays as it is declared."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        if field_name != "updated_at":
            field_obj.required = False


class RecordUpdateSchema(PartialSchema, RecordBodySchema):
    read_only_keys: ClassVar = RecordBodySchema.read_only_keys | {"id", "createdAt"}

    updated_at = Instant(required=True)
