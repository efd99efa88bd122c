from marshmallow import fields, validate

from hayloft.api.fields import (
    MAX_NOTES_LENGTH,
    CalendarDate,
    Document,
    Integer,
    List,
    Text,
)
from hayloft.api.schemas import BaseSchema
from hayloft.logs.data_schemas import WeightGrams
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema

# Long enough for a whole line of a scanned document.
MAX_LINE_LENGTH = 200
MAX_ITEM_COUNT = 30
MAX_ATTACHMENT_COUNT = 10
MAX_OCR_TEXT_LENGTH = 50_000


class MedicationSchema(BaseSchema):
    id = fields.UUID()
    name = Text(min_length=1, max_length=MAX_LINE_LENGTH, required=True)
    dose = Text(max_length=MAX_LINE_LENGTH, required=True)
    frequency = Text(max_length=MAX_LINE_LENGTH, required=True)
    until = CalendarDate()


class VitalsSchema(BaseSchema):
    """The bounds exclude only impossible values, since a sick rabbit's vitals are unusual."""

    weight_grams = WeightGrams()
    temp_c = fields.Float(validate=validate.Range(25, 45))
    heart_rate = Integer(20, 500)
    resp_rate = Integer(5, 400)


class VetRecordListsSchema(BaseSchema):
    diagnoses = List(Text(min_length=1, max_length=MAX_LINE_LENGTH), max_items=MAX_ITEM_COUNT)
    procedures = List(Text(min_length=1, max_length=MAX_LINE_LENGTH), max_items=MAX_ITEM_COUNT)
    medications = List(Document(MedicationSchema), max_items=MAX_ITEM_COUNT)
    attachment_keys = List(fields.UUID(), max_items=MAX_ATTACHMENT_COUNT)


class VetRecordFields(VetRecordListsSchema):
    rabbit_id = fields.UUID(required=True)
    date = CalendarDate(required=True)
    clinic = Text(max_length=MAX_LINE_LENGTH, allow_none=True)
    vet = Text(max_length=MAX_LINE_LENGTH, allow_none=True)
    reason = Text(max_length=MAX_LINE_LENGTH, allow_none=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)
    vitals = Document(VitalsSchema)
    follow_up_at = CalendarDate(allow_none=True)
    ocr_text = Text(max_length=MAX_OCR_TEXT_LENGTH, allow_none=True)


class VetRecordSchema(RecordSchema, VetRecordFields):
    pass


class VetRecordCreateSchema(RecordCreateSchema, VetRecordFields):
    pass


class VetRecordUpdateSchema(RecordUpdateSchema, VetRecordFields):
    previous_lists = fields.Nested(
        VetRecordListsSchema,
        metadata={
            "description": "The changed lists as they were before this edit. "
            "Each is merged with the stored list instead of replacing it."
        },
    )
