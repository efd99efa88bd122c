from marshmallow import fields

from hayloft.api.fields import Instant, Text
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema


class PhotoFields(BaseSchema):
    rabbit_id = fields.UUID(required=True)
    key = fields.UUID(required=True)
    caption = Text(max_length=500, allow_none=True)
    taken_at = Instant(required=True)


class PhotoSchema(RecordSchema, PhotoFields):
    pass


class PhotoCreateSchema(RecordCreateSchema, PhotoFields):
    pass


class PhotoUpdateSchema(RecordUpdateSchema, PhotoFields):
    pass
