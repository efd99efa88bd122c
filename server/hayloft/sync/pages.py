"""Builds sync pages.

A scan reads each source in turn for the rows after the cursor's revision, over as many pages as
that takes. It then advances the cursor to the revision that was the latest when the scan began,
so a row written during the scan is delivered by the next one, possibly for the second time.
"""

from itertools import dropwhile

from orjson import Fragment
from sqlalchemy import bindparam, select

from hayloft.clock import format_instant, get_current_time
from hayloft.extensions import db
from hayloft.households.access import Actor
from hayloft.households.models import Household
from hayloft.sync.cursors import Cursor, CursorExpiredError, Position, decode_cursor, encode_cursor
from hayloft.sync.models import Tombstone
from hayloft.sync.schemas import DeletionSchema
from hayloft.sync.sources import CHANGE_SOURCES, Source

RowsBySource = dict[str, list[Fragment]]

DELETION_SOURCE = Source(Tombstone, DeletionSchema)
SOURCES = [*CHANGE_SOURCES, DELETION_SOURCE]

SELECT_SYNC_STATE = select(Household.sync_epoch, Household.latest_revision).where(
    Household.id == bindparam("household_id")
)


def build_sync_page(actor: Actor, since: str | None, page_size: int) -> dict[str, object]:
    """Return a SyncPage with at most `page_size` rows, for orjson to serialize."""
    state = db.session.execute(SELECT_SYNC_STATE, {"household_id": actor.household_id}).one()
    epoch, latest_revision = str(state.sync_epoch), state.latest_revision
    cursor = decode_cursor(since) if since else Cursor(epoch, revision=0, target_revision=0)
    if cursor.epoch != epoch or cursor.target_revision > latest_revision:
        raise CursorExpiredError

    rows: RowsBySource = {}
    if cursor.revision < latest_revision:
        target_revision = cursor.target_revision if cursor.position else latest_revision
        rows, position = _scan_sources(actor, cursor, page_size)
        revision = cursor.revision if position else target_revision
        cursor = Cursor(epoch, revision, target_revision, position)
    return {
        "cursor": encode_cursor(cursor),
        "hasMore": cursor.revision < latest_revision,
        "serverTime": format_instant(get_current_time()),
        "changes": {source.key: rows.get(source.key, []) for source in CHANGE_SOURCES},
        "deletions": rows.get(DELETION_SOURCE.key, []),
    }


def _scan_sources(
    actor: Actor, cursor: Cursor, page_size: int
) -> tuple[RowsBySource, Position | None]:
    """Read one page. The returned position is None if the scan is complete."""
    rows: RowsBySource = {}
    position = cursor.position
    remaining_count = page_size
    for source in _list_remaining_sources(position):
        if actor.role not in source.reader_roles:
            continue
        after = position if position and position.source_key == source.key else cursor.revision
        rows[source.key], end_position = source.read_rows(
            actor.household_id, after, remaining_count
        )
        if end_position:
            return rows, end_position
        remaining_count -= len(rows[source.key])
    return rows, None


def _list_remaining_sources(position: Position | None) -> list[Source]:
    if position is None:
        return SOURCES
    return list(dropwhile(lambda source: source.key != position.source_key, SOURCES))
