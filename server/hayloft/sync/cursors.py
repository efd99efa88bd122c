"""The opaque `since` cursor."""

from http import HTTPStatus
from typing import NamedTuple

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer

from hayloft.api.errors import ApiError


class Position(NamedTuple):
    """The sort key of the last row delivered from the source that `source_key` names."""

    source_key: str
    revision: int
    created_at: str
    id: str


class Cursor(NamedTuple):
    epoch: str
    # The client has every change up to and including this revision.
    revision: int
    # What `revision` becomes once the current scan of all sources is complete.
    target_revision: int
    # None unless a scan is in progress.
    position: Position | None = None


class CursorExpiredError(ApiError):
    def __init__(self) -> None:
        message = "The cursor does not match this household's history. Sync again without `since`."
        super().__init__(HTTPStatus.CONFLICT, "cursor_expired", message)


def encode_cursor(cursor: Cursor) -> str:
    return _create_serializer().dumps(cursor)


def decode_cursor(encoded_cursor: str) -> Cursor:
    try:
        epoch, revision, target_revision, position = _create_serializer().loads(encoded_cursor)
    except BadData as error:
        raise CursorExpiredError from error
    return Cursor(epoch, revision, target_revision, Position(*position) if position else None)


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="sync-cursor")
