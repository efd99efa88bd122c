"""The per-household revision counter that orders all writes."""

from collections.abc import Iterable, Iterator, Mapping
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, update

from hayloft.database import Base
from hayloft.extensions import db
from hayloft.households.models import Household
from hayloft.realtime.events import publish_revision

# Built once, because every write executes it.
INCREMENT_REVISION = (
    update(Household)
    .where(Household.id == bindparam("target_id"))
    .values(latest_revision=Household.latest_revision + 1)
    .returning(Household.latest_revision, Household.time_zone)
)


@dataclass(frozen=True)
class Revision:
    """One write transaction. Sync delivers a changed row only if it is stamped with `number`."""

    household_id: UUID
    number: int
    # The household's zone when the transaction began.
    time_zone: str


def begin_revision(household_id: UUID) -> Revision | None:
    """Take the household's next revision number, or return None if there is no such household.

    The row lock is held until the transaction ends, so revisions commit in ascending order.
    """
    result = db.session.connection().execute(INCREMENT_REVISION, {"target_id": household_id})
    row = result.one_or_none()
    if row is None:
        return None
    publish_revision(household_id, row.latest_revision)
    return Revision(household_id, row.latest_revision, row.time_zone)


def begin_revisions(household_ids: Iterable[UUID]) -> Iterator[Revision]:
    """Begin a revision in each household that still exists. The fixed order prevents deadlock."""
    for household_id in sorted(set(household_ids)):
        if revision := begin_revision(household_id):
            yield revision


def apply_changes(revision: Revision, row: Base, changes: Mapping[str, object]) -> None:
    """Set attributes of a synced row and stamp it with `revision`."""
    for name, value in {**changes, "revision": revision.number}.items():
        setattr(row, name, value)
