from marshmallow import fields

from hayloft.api.fields import Choice, Instant
from hayloft.api.schemas import BaseSchema, ResponseSchema
from hayloft.sync.sources import CHANGE_SOURCES


class SyncQuerySchema(BaseSchema):
    since = fields.String(
        metadata={"description": "The previous page's cursor. Omit it to download everything."}
    )


class DeletionSchema(ResponseSchema):
    collection = Choice(source.key for source in CHANGE_SOURCES)
    record_id = fields.UUID(data_key="id")
    created_at = Instant()


SyncChangesSchema = ResponseSchema.from_dict(
    {source.key: fields.List(fields.Nested(source.schema)) for source in CHANGE_SOURCES},
    name="SyncChangesSchema",
)


class SyncPageSchema(ResponseSchema):
    cursor = fields.String()
    has_more = fields.Boolean()
    server_time = Instant()
    changes = fields.Nested(SyncChangesSchema)
    deletions = fields.List(fields.Nested(DeletionSchema))
