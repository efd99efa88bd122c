"""Selects a schema's fields as plain rows or as JSON, which skips the ORM and marshmallow."""

from typing import Any

from marshmallow import Schema, fields
from sqlalchemy import DateTime, Label, ScalarSelect, Text, cast, func, select

from hayloft.database import Base

# The format of Instant fields. The connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def list_json_columns(model: type[Base], schema: type[Schema]) -> list[Label[Any]]:
    """List the column of each field in `schema`, labelled with the field's JSON name."""
    columns = []
    for name, field in schema().fields.items():
        column = getattr(model, name)
        # Parsing each UUID only to format it again would dominate a large download.
        if isinstance(field, fields.UUID):
            column = cast(column, Text)
        columns.append(column.label(field.data_key))
    return columns


def select_row_json(model: type[Base], schema: type[Schema]) -> ScalarSelect[str]:
    """Select, as JSON text, the row of `model` that the enclosing query is reading."""
    columns = [
        func.to_char(column, INSTANT_FORMAT).label(column.name)
        if isinstance(column.type, DateTime)
        else column
        for column in list_json_columns(model, schema)
    ]
    row = select(*columns).correlate(model).subquery()
    return select(cast(func.row_to_json(row.table_valued()), Text)).scalar_subquery()
