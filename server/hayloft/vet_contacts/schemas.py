from hayloft.api.fields import MAX_LABEL_LENGTH, MAX_NOTES_LENGTH, Choice, Text
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema


class VetContactFields(BaseSchema):
    kind = Choice(["regular", "outOfHours"], required=True)
    name = Text(min_length=1, max_length=MAX_LABEL_LENGTH, required=True)
    phone = Text(min_length=1, max_length=40, required=True)
    address = Text(max_length=300, allow_none=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)


class VetContactSchema(RecordSchema, VetContactFields):
    pass


class VetContactCreateSchema(RecordCreateSchema, VetContactFields):
    pass


class VetContactUpdateSchema(RecordUpdateSchema, VetContactFields):
    pass
