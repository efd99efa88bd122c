"""Builds the POST, PATCH and DELETE routes of each record collection."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from marshmallow import Schema

from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.api.blueprint import Blueprint
from hayloft.households.routes import HOUSEHOLD_PATH
from hayloft.records import service
from hayloft.records.collection import Collection, Model


def create_collection_blueprint(collection: Collection[Model]) -> Blueprint:
    url_prefix = f"{HOUSEHOLD_PATH}/{collection.path}"
    blueprint = create_authenticated_blueprint(collection.key, url_prefix)
    _add_create_route(blueprint, collection)
    if collection.update_schema:
        _add_update_route(blueprint, collection, collection.update_schema())
    _add_delete_route(blueprint, collection)
    return blueprint


def _add_create_route(blueprint: Blueprint, collection: Collection[Model]) -> None:
    @blueprint.post("")
    @blueprint.doc(operationId=f"create{collection.model.__name__}")
    @blueprint.arguments(collection.create_schema())
    @blueprint.response(201, collection.schema)
    @blueprint.alt_response(200, schema=collection.schema, description="A replay", success=True)
    @blueprint.errors(403, 409, 410)
    def create_record(values: dict[str, Any], household_id: UUID) -> tuple[Model, HTTPStatus]:
        """Create a record. A replay changes nothing and returns the stored record."""
        record, is_created = service.create_record(collection, household_id, values)
        return record, HTTPStatus.CREATED if is_created else HTTPStatus.OK


def _add_update_route(
    blueprint: Blueprint, collection: Collection[Model], update_schema: Schema
) -> None:
    @blueprint.patch("/<uuid:record_id>")
    @blueprint.doc(operationId=f"update{collection.model.__name__}")
    @blueprint.arguments(update_schema)
    @blueprint.response(200, collection.schema)
    @blueprint.errors(403, 404, 410)
    def update_record(changes: dict[str, Any], household_id: UUID, record_id: UUID) -> Model:
        """Change the given fields if `updatedAt` is the latest. Returns the winning record."""
        return service.update_record(collection, household_id, record_id, changes)


def _add_delete_route(blueprint: Blueprint, collection: Collection[Model]) -> None:
    @blueprint.delete("/<uuid:record_id>")
    @blueprint.doc(operationId=f"delete{collection.model.__name__}")
    @blueprint.response(204)
    @blueprint.errors(403)
    def delete_record(household_id: UUID, record_id: UUID) -> None:
        """Delete a record and the records that belong to it. A replay succeeds."""
        service.delete_record(collection, household_id, record_id)
