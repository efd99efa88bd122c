"""Renders one table as CSV."""

import codecs
import csv
from collections.abc import Iterable, Iterator
from datetime import tzinfo
from io import StringIO
from typing import Any

from sqlalchemy import JSON, ColumnElement, func, select

from hayloft.export.cells import format_cell
from hayloft.export.names import NAME_COLUMNS_BY_ID_COLUMN, resolve_names
from hayloft.export.tables import Query, Row, read_batches
from hayloft.extensions import db


def generate_csv(query: Query, names_by_id: dict[str, str], time_zone: tzinfo) -> Iterator[bytes]:
    column_names = _list_column_names(query)
    # Excel assumes a legacy encoding unless the file starts with a byte order mark.
    yield codecs.BOM_UTF8 + _encode_rows([column_names])
    for batch in read_batches(query):
        rows = (_flatten_objects(row) | resolve_names(row, names_by_id) for row in batch)
        yield _encode_rows(
            [format_cell(row.get(name), time_zone) for name in column_names] for row in rows
        )


def _list_column_names(query: Query) -> list[str]:
    column_names: list[str] = []
    for name, column in query.order_by(None).subquery().columns.items():
        column_names += [f"{name}.{key}" for key in _list_object_keys(column)] or [name]
        if name in NAME_COLUMNS_BY_ID_COLUMN:
            column_names.append(NAME_COLUMNS_BY_ID_COLUMN[name])
    return column_names


def _list_object_keys(column: ColumnElement[Any]) -> list[str]:
    if not isinstance(column.type, JSON):
        return []
    keys = select(func.jsonb_object_keys(column)).where(func.jsonb_typeof(column) == "object")
    return sorted(db.session.scalars(keys.distinct()))


def _flatten_objects(row: Row) -> Row:
    """Add an entry such as `data.weightGrams` for each key of each nested object."""
    return row | {
        f"{name}.{key}": nested_value
        for name, value in row.items()
        if isinstance(value, dict)
        for key, nested_value in value.items()
    }


def _encode_rows(rows: Iterable[list[str]]) -> bytes:
    output = StringIO()
    # Quoting keeps a cell whole in an importer that also splits at semicolons or tabs.
    csv.writer(output, quoting=csv.QUOTE_ALL).writerows(rows)
    return output.getvalue().encode()
