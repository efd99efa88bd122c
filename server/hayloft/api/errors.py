"""The error envelope: `{"error": {"code", "message", "fields"?}}`."""

import logging
from collections.abc import Iterator, Mapping
from http import HTTPStatus

from flask import Flask, Response, jsonify
from marshmallow import Schema, ValidationError, fields
from marshmallow.exceptions import SCHEMA
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

logger = logging.getLogger(__name__)

FieldErrors = dict[str, list[str]]

ERROR_CODES: dict[int, str] = {
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "too_large",
    HTTPStatus.TOO_MANY_REQUESTS: "rate_limited",
}


class ErrorDetailSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.List(fields.String()),
        data_key="fields",
        metadata={"description": "Messages by dotted field path, such as `data.weightGrams`."},
    )


class ErrorSchema(Schema):
    error = fields.Nested(ErrorDetailSchema, required=True)


class ApiError(Exception):
    """Ends the request with `status` and the error envelope. Nothing is committed."""

    def __init__(
        self, status: int, code: str, message: str, fields: FieldErrors | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(ValidationError, _render_validation_error)
    app.register_error_handler(HTTPException, _render_http_exception)
    app.register_error_handler(OperationalError, _render_database_error)
    app.register_error_handler(PoolTimeoutError, _render_database_error)


def render_api_error(error: ApiError) -> Response:
    detail: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        detail["fields"] = error.fields
    response = jsonify(error=detail)
    response.status_code = error.status
    if error.status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def _render_validation_error(error: ValidationError) -> Response:
    field_errors: FieldErrors = {}
    for path, message in _flatten_messages({error.field_name: error.messages}, ()):
        field_errors.setdefault(path, []).append(message)
    path, messages = next(iter(field_errors.items()))
    summary = f"{path}: {messages[0]}"
    return render_api_error(
        ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", summary, field_errors)
    )


def _flatten_messages(messages: object, path: tuple[str, ...]) -> Iterator[tuple[str, str]]:
    if isinstance(messages, Mapping):
        for key, nested in messages.items():
            yield from _flatten_messages(nested, path if key == SCHEMA else (*path, str(key)))
    elif isinstance(messages, list):
        for nested in messages:
            yield from _flatten_messages(nested, path)
    else:
        yield ".".join(path) or "body", str(messages)


def _render_http_exception(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODES.get(status, error.name.lower().replace(" ", "_"))
    response = render_api_error(ApiError(status, code, error.description or error.name))
    # Retains Allow and Retry-After.
    response.headers.update([item for item in error.get_headers() if item[0] != "Content-Type"])
    return response


def _render_database_error(error: Exception) -> Response:
    """Respond with 503, which clients retry without a limit, unlike 500."""
    logger.error("Database unavailable", exc_info=error)
    return render_api_error(
        ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable."
        )
    )
