"""Selects a schema's fields as plain rows, which skips the ORM and marshmallow."""

from typing import Any

from marshmallow import Schema, fields
from sqlalchemy import Label, Text, cast

from hayloft.database import Base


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
