from datetime import datetime, timedelta

from marshmallow import Schema, ValidationError, fields

from hayloft.api.fields import MAX_NOTES_LENGTH, Choice, Document, Instant, Text
from hayloft.api.schemas import BaseSchema, OneOfSchema
from hayloft.clock import get_current_time
from hayloft.logs.data_schemas import DATA_SCHEMAS
from hayloft.records.schemas import RecordCreateSchema, RecordSchema, RecordUpdateSchema

MAX_TIME_AHEAD = timedelta(days=1)

DATA_COMPONENT_NAMES = sorted(
    {schema.__name__.removesuffix("Schema") for schema in DATA_SCHEMAS.values()}
)


def _validate_log_time(at: datetime) -> None:
    if at > get_current_time() + MAX_TIME_AHEAD:
        raise ValidationError("Must not be more than one day in the future.")


class LogEntryFields(BaseSchema):
    rabbit_id = fields.UUID(required=True)
    at = Instant(required=True, validate=_validate_log_time)
    notes = Text(max_length=MAX_NOTES_LENGTH, allow_none=True)


class LogResponseFields(RecordSchema, LogEntryFields):
    pass


class LogCreateFields(RecordCreateSchema, LogEntryFields):
    pass


def _build_variants(base_schema: type[Schema], name_suffix: str) -> dict[str, Schema]:
    """Extend `base_schema` with the `type` and `data` fields of each log type."""
    return {
        log_type: base_schema.from_dict(
            {
                "type": Choice([log_type], required=True),
                "data": Document(data_schema, required=True),
            },
            name=log_type.capitalize() + name_suffix,
        )()
        for log_type, data_schema in DATA_SCHEMAS.items()
    }


class LogEntrySchema(OneOfSchema, LogResponseFields):
    variants = _build_variants(LogResponseFields, "Log")

    type = Choice(DATA_SCHEMAS)
    data = fields.Raw()


class LogEntryCreateSchema(OneOfSchema):
    variants = _build_variants(LogCreateFields, "LogCreate")


class LogEntryUpdateSchema(RecordUpdateSchema, LogEntryFields):
    type = Choice(DATA_SCHEMAS, metadata={"description": "Must equal the stored type."})
    # LogCollection validates this against the stored type.
    data = fields.Raw(
        metadata={"description": "Replaces the whole object.", "anyOf": DATA_COMPONENT_NAMES}
    )
