"""The description of one record collection, with hooks for the rules that are particular to it."""

from dataclasses import KW_ONLY, dataclass
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from marshmallow import Schema
from sqlalchemy import Select, select

from hayloft.extensions import db
from hayloft.households.access import WRITER_ROLES
from hayloft.households.models import Role
from hayloft.rabbits.models import Rabbit
from hayloft.records.models import Record
from hayloft.sync.columns import list_json_columns
from hayloft.sync.models import get_sync_key
from hayloft.sync.revisions import Revision, apply_changes
from hayloft.sync.tombstones import replace_with_tombstones

Model = TypeVar("Model", bound=Record)


class Parent(NamedTuple):
    """The model that a collection's records belong to, and the attribute that holds its id."""

    model: type[Record]
    attribute: str


RABBIT_PARENT = Parent(Rabbit, "rabbit_id")


@dataclass(frozen=True)
class Collection(Generic[Model]):
    model: type[Model]
    schema: type[Schema]
    create_schema: type[Schema]
    # None if the records are immutable.
    update_schema: type[Schema] | None = None
    _: KW_ONLY
    parent: Parent | None = None
    writer_roles: frozenset[Role] = WRITER_ROLES
    # Whether a member whose access has expired can deliver earlier creates and edits.
    has_expiry_grace: bool = False

    @property
    def key(self) -> str:
        return get_sync_key(self.model)

    @property
    def path(self) -> str:
        return str(self.model.__tablename__).replace("_", "-")

    def select_records(self, household_id: UUID) -> Select[*tuple[Any, ...]]:
        """Select the household's records, oldest first, with their JSON names as labels."""
        return (
            select(*list_json_columns(self.model, self.schema))
            .where(self.model.household_id == household_id)
            .order_by(self.model.created_at, self.model.id)
        )

    def insert_record(self, revision: Revision, record: Model) -> None:
        record.revision = revision.number
        db.session.add(record)
        db.session.flush()

    def update_record(self, revision: Revision, record: Model, changes: dict[str, Any]) -> None:
        apply_changes(revision, record, changes)

    def delete_record(self, revision: Revision, record: Model) -> None:
        replace_with_tombstones(revision, self.model, self.model.id == record.id)
