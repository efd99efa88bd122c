"""The files of an export archive."""

from collections.abc import Iterator
from contextlib import suppress
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

import orjson

from hayloft.clock import format_instant
from hayloft.export.csv_files import generate_csv
from hayloft.export.names import load_names_by_id
from hayloft.export.tables import Query, Row, build_table_queries, read_batches
from hayloft.export.zip_stream import ZipEntry
from hayloft.extensions import db
from hayloft.media.references import list_referenced_keys
from hayloft.media.storage import get_image_path
from hayloft.sync.snapshots import begin_snapshot


def generate_entries(household_id: UUID, time_zone: ZoneInfo) -> Iterator[ZipEntry]:
    """Yield lazy entries. The caller must consume each one before it requests the next."""
    begin_snapshot()
    queries = build_table_queries(household_id)
    names_by_id = load_names_by_id(household_id)
    media_keys = list_referenced_keys(household_id)

    yield "household.json", _generate_json(queries)
    for name, query in queries.items():
        yield f"csv/{name}.csv", generate_csv(query, names_by_id, time_zone)

    # Returns the connection to the pool before the images, which take the longest to send.
    db.session.commit()
    for key in sorted(media_keys):
        # A record can name an image that its phone has not uploaded yet.
        with suppress(FileNotFoundError):
            yield f"images/{key}.jpg", [get_image_path(household_id, key).read_bytes()]


def _generate_json(queries: dict[str, Query]) -> Iterator[bytes]:
    """Render an object that has an array per table, with one record on each line."""
    yield b"{"
    for table_index, (name, query) in enumerate(queries.items()):
        yield (b",\n" if table_index else b"\n") + orjson.dumps(name) + b": ["
        for batch_index, batch in enumerate(read_batches(query)):
            yield (b",\n" if batch_index else b"\n") + b",\n".join(map(_encode_row, batch))
        yield b"\n]"
    yield b"\n}\n"


def _encode_row(row: Row) -> bytes:
    """Encode `row` with its instants in the format of the API."""
    instants = {
        name: format_instant(value) for name, value in row.items() if isinstance(value, datetime)
    }
    return orjson.dumps(row | instants)
