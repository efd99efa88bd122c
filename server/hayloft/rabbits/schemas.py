from marshmallow import fields

from hayloft.api.fields import (
    MAX_LABEL_LENGTH,
    MAX_NOTES_LENGTH,
    Boolean,
    CalendarDate,
    Choice,
    Text,
)
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema


class RabbitFields(BaseSchema):
    name = Text(min_length=1, max_length=30, required=True)
    sex = Choice(["male", "female", "unknown"])
    birth_date = CalendarDate(allow_none=True)
    breed = Text(max_length=MAX_LABEL_LENGTH, allow_none=True)
    neutered = Boolean()
    color = Text(max_length=MAX_LABEL_LENGTH, allow_none=True)
    microchip = Text(max_length=MAX_LABEL_LENGTH, allow_none=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)
    photo_key = fields.UUID(allow_none=True)
    archived = Boolean()


class RabbitSchema(RecordSchema, RabbitFields):
    pass


class RabbitCreateSchema(RecordCreateSchema, RabbitFields):
    pass


class RabbitUpdateSchema(RecordUpdateSchema, RabbitFields):
    pass
