from marshmallow import fields

from hayloft.api.fields import MAX_NOTES_LENGTH, CalendarDate, Choice, Text
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema


class MilestoneFields(BaseSchema):
    rabbit_id = fields.UUID(required=True)
    title = Text(min_length=1, max_length=60, required=True)
    category = Choice(
        ["gotchaDay", "birthday", "neutered", "bonded", "first", "other"], required=True
    )
    date = CalendarDate(required=True)
    note = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)
    photo_key = fields.UUID(allow_none=True)


class MilestoneSchema(RecordSchema, MilestoneFields):
    pass


class MilestoneCreateSchema(RecordCreateSchema, MilestoneFields):
    pass


class MilestoneUpdateSchema(RecordUpdateSchema, MilestoneFields):
    pass
