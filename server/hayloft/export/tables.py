"""The exported tables, read in batches."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from hayloft.extensions import db
from hayloft.households.models import Household, Membership
from hayloft.households.schemas import HouseholdSchema
from hayloft.members.schemas import MemberSchema
from hayloft.records.registry import COLLECTIONS
from hayloft.sync.columns import list_json_columns

BATCH_SIZE = 1000

Query = Select[*tuple[Any, ...]]
Row = dict[str, Any]


def build_table_queries(household_id: UUID) -> dict[str, Query]:
    """Return a query by sync key. Invites are omitted, because their codes grant access."""
    household = select(*list_json_columns(Household, HouseholdSchema))
    members = select(*list_json_columns(Membership, MemberSchema)).order_by(Membership.joined_at)
    return {
        "households": household.where(Household.id == household_id),
        "members": members.where(Membership.household_id == household_id),
        **{collection.key: collection.select_records(household_id) for collection in COLLECTIONS},
    }


def read_batches(query: Query) -> Iterator[list[Row]]:
    """Read through a server-side cursor, so that memory use is independent of the row count."""
    with db.session.connection().execute(query.execution_options(yield_per=BATCH_SIZE)) as result:
        field_names = list(result.keys())
        for batch in result.partitions():
            yield [dict(zip(field_names, row, strict=True)) for row in batch]
