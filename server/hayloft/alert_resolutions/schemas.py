from marshmallow import fields

from hayloft.api.fields import MAX_NOTES_LENGTH, Instant, Text
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema


class AlertResolutionFields(BaseSchema):
    rabbit_id = fields.UUID(required=True)
    log_id = fields.UUID(required=True)
    at = Instant(required=True)
    note = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)


class AlertResolutionSchema(RecordSchema, AlertResolutionFields):
    pass


class AlertResolutionCreateSchema(RecordCreateSchema, AlertResolutionFields):
    pass
