"""The tables that sync reads, in delivery order."""

from uuid import UUID

from marshmallow import Schema
from orjson import Fragment
from sqlalchemy import Text, bindparam, cast, select, tuple_

from hayloft.extensions import db
from hayloft.households.access import ALL_ROLES, OWNER_ROLES
from hayloft.households.models import Household, Membership, Role
from hayloft.households.schemas import HouseholdSchema
from hayloft.invites.models import Invite
from hayloft.invites.schemas import InviteSchema
from hayloft.members.schemas import MemberSchema
from hayloft.records.registry import COLLECTIONS
from hayloft.sync.columns import select_row_json
from hayloft.sync.cursors import Position
from hayloft.sync.models import SyncedModel, get_sync_key


class Source:
    def __init__(
        self,
        model: type[SyncedModel] | type[Household] | type[Membership],
        schema: type[Schema],
        reader_roles: frozenset[Role] = ALL_ROLES,
    ) -> None:
        self.key = get_sync_key(model)
        self.schema = schema
        self.reader_roles = reader_roles

        sort_key = (model.revision, model.created_at, model.id)
        select_rows = (
            select(
                select_row_json(model, schema),
                model.revision,
                cast(model.created_at, Text),
                cast(model.id, Text),
            )
            .where(model.household_id == bindparam("household_id"))
            .order_by(*sort_key)
            .limit(bindparam("limit"))
        )
        self._select_after_revision = select_rows.where(model.revision > bindparam("revision"))
        self._select_after_position = select_rows.where(
            tuple_(*sort_key)
            > tuple_(bindparam("revision"), bindparam("created_at"), bindparam("id"))
        )

    def read_rows(
        self, household_id: UUID, after: int | Position, limit: int
    ) -> tuple[list[Fragment], Position | None]:
        """Read the JSON of the rows after a revision or a position.

        If there are `limit` rows, more may follow, and the last row's position is returned too.
        """
        parameters = {"household_id": household_id, "limit": limit}
        connection = db.session.connection()
        if isinstance(after, Position):
            result = connection.execute(self._select_after_position, parameters | after._asdict())
        else:
            result = connection.execute(
                self._select_after_revision, parameters | {"revision": after}
            )
        rows = result.all()
        records = [Fragment(row[0]) for row in rows]
        if len(rows) < limit:
            return records, None
        _, revision, created_at, row_id = rows[-1]
        return records, Position(self.key, revision, created_at, row_id)


CHANGE_SOURCES = [
    Source(Household, HouseholdSchema),
    Source(Membership, MemberSchema),
    Source(Invite, InviteSchema, OWNER_ROLES),
    *(Source(collection.model, collection.schema) for collection in COLLECTIONS),
]
