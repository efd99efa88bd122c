"""The blueprint class of all JSON routes."""

import json
from collections.abc import Callable
from http import HTTPStatus
from typing import Any, NoReturn, TypeVar

from flask import Request
from flask_smorest.blueprint import Blueprint as BaseBlueprint
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, UnsupportedMediaType

View = TypeVar("View", bound=Callable[..., object])


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:  # noqa: ARG002
        if not req.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json.")
        try:
            # req.get_json() reports the position of a syntax error only in debug mode.
            body = json.loads(req.get_data())
        except (ValueError, RecursionError) as error:
            raise BadRequest(f"The body is not valid JSON: {error}") from error
        if not isinstance(body, dict):
            raise ValidationError("Must be a JSON object.")
        return body

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location: json, query, form or files.
        (messages,) = error.messages_dict.values()
        raise ValidationError(messages)


class Blueprint(BaseBlueprint):
    ARGUMENTS_PARSER = ArgumentsParser()

    def errors(self, *statuses: int) -> Callable[[View], View]:
        """Document error responses beyond those that hayloft.api.openapi adds to every route."""

        def decorate_view(view: View) -> View:
            for status in statuses:
                view = self.alt_response(status, HTTPStatus(status).name)(view)
            return view

        return decorate_view
