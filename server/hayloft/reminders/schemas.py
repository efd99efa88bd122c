from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from hayloft.api.fields import (
    MAX_NOTES_LENGTH,
    Boolean,
    CalendarDate,
    Choice,
    Document,
    Instant,
    Integer,
    List,
    Text,
)
from hayloft.api.schemas import BaseSchema
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema

CATEGORIES = ["meal", "grooming", "medication", "checkup", "cleaning", "other"]
TIME_OF_DAY = validate.Regexp("^([01][0-9]|2[0-3]):[0-5][0-9]$", error="Must be HH:mm.")


class RepeatSchema(BaseSchema):
    kind = Choice(["none", "daily", "everyNDays", "weekly", "monthly", "yearly"], required=True)
    n = Integer(1, 365)
    weekdays = List(Integer(1, 7), max_items=7, metadata={"description": "1 is Monday."})
    times_of_day = List(Text(max_length=5, validate=TIME_OF_DAY), max_items=12)

    @validates_schema
    def validate_kind_parameters(self, repeat: dict[str, Any], **_kwargs: Any) -> None:
        if repeat["kind"] == "everyNDays" and "n" not in repeat:
            raise ValidationError("Required when kind is everyNDays.", "n")
        if repeat["kind"] == "weekly" and not repeat.get("weekdays"):
            raise ValidationError("Must not be empty when kind is weekly.", "weekdays")


class ReminderFields(BaseSchema):
    rabbit_ids = List(fields.UUID(), min_items=1, max_items=100, required=True)
    title = Text(min_length=1, max_length=60, required=True)
    category = Choice(CATEGORIES, required=True)
    start_at = Instant(required=True)
    repeat = Document(RepeatSchema, required=True)
    end_date = CalendarDate(allow_none=True)
    assignee_id = fields.UUID(allow_none=True)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)
    paused = Boolean()
    schedule_effective_at = Instant(
        allow_none=True,
        metadata={"description": "No earlier occurrence exists. Computed if a PATCH omits it."},
    )
    vet_record_id = fields.UUID(allow_none=True)
    medication_id = fields.UUID(allow_none=True)


class ReminderSchema(RecordSchema, ReminderFields):
    next_due_at = Instant(allow_none=True)
    active = Boolean()


class ReminderCreateSchema(RecordCreateSchema, ReminderFields):
    pass


class ReminderUpdateSchema(RecordUpdateSchema, ReminderFields):
    pass


class ReminderEventFields(BaseSchema):
    reminder_id = fields.UUID(required=True)
    due_at = Instant(required=True)
    action = Choice(["completed", "snoozed", "skipped"], required=True)
    snooze_until = Instant(allow_none=True)
    at = Instant(required=True)


class ReminderEventSchema(RecordSchema, ReminderEventFields):
    author_id = fields.UUID(allow_none=True, data_key="byUserId")


class ReminderEventCreateSchema(RecordCreateSchema, ReminderEventFields):
    @validates_schema
    def validate_snooze_until(self, event: dict[str, Any], **_kwargs: Any) -> None:
        if (event["action"] == "snoozed") != (event.get("snooze_until") is not None):
            raise ValidationError("Must be set if and only if action is snoozed.", "snoozeUntil")
