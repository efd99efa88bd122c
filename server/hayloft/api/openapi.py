"""The OpenAPI document, which flask-smorest builds from the routes and their schemas."""

from http import HTTPStatus
from typing import Any

import flask_smorest
from apispec import BasePlugin
from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from marshmallow import Schema

from hayloft.api.errors import ErrorSchema
from hayloft.api.schemas import OneOfSchema, to_camel_case

BODY_ERRORS = (
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]  # Inferred as the library's schema.


class OneOfConverter(OpenAPIConverter):
    def schema2jsonschema(self, schema: Schema) -> dict[str, Any]:
        if not isinstance(schema, OneOfSchema):
            return dict(super().schema2jsonschema(schema))
        references = {
            name: self.resolve_nested_schema(variant) for name, variant in schema.variants.items()
        }
        mapping = {name: reference["$ref"] for name, reference in references.items()}
        return {
            "oneOf": list(references.values()),
            "discriminator": {"propertyName": "type", "mapping": mapping},
        }


class SchemaPlugin(MarshmallowPlugin):
    Converter = OneOfConverter


class OperationDefaultsPlugin(BasePlugin):
    """Names each operation after its endpoint and adds the errors that follow from its shape."""

    def operation_helper(
        self,
        path: str | None = None,  # noqa: ARG002
        operations: dict[str, Any] | None = None,
        **kwargs: Any,
    ) -> None:
        view_name = kwargs["rule"].endpoint.rpartition(".")[2]
        for operation in (operations or {}).values():
            operation.setdefault("operationId", to_camel_case(view_name))
            statuses = list(BODY_ERRORS) if "requestBody" in operation else []
            if operation.get("security") != []:
                statuses.append(HTTPStatus.UNAUTHORIZED)
            for status in statuses:
                operation["responses"].setdefault(status.value, status.name)


def create_api(app: Flask) -> Api:
    api = Api(
        app,
        spec_kwargs={
            "title": "Hayloft API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"sessionToken": []}],
            "marshmallow_plugin": SchemaPlugin(),
            "extra_plugins": [OperationDefaultsPlugin()],
        },
    )
    api.spec.components.security_scheme(
        "sessionToken", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
    )
    app.extensions["openapi"] = api.spec
    return api
