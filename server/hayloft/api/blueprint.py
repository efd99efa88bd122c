"""The blueprint class of all JSON routes."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any, NoReturn, TypeVar

from flask import Request
from flask_smorest.blueprint import Blueprint as BaseBlueprint
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser

from hayloft.api.errors import ApiError

View = TypeVar("View", bound=Callable[..., object])


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> object:  # noqa: ARG002
        try:
            body = req.get_json()
        except RecursionError as error:
            message = "The JSON body is nested too deeply."
            raise ApiError(HTTPStatus.BAD_REQUEST, "bad_request", message) from error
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
