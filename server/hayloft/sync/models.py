"""The columns that sync needs on every row, and tombstones."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.api.schemas import to_camel_case
from hayloft.database import Base
from hayloft.households.models import Household


def get_sync_key(model: type[Base]) -> str:
    """Return the name of the model's collection in sync pages, such as `vetRecords`."""
    return to_camel_case(model.__tablename__)


def create_sync_index() -> Index:
    """Create the index in whose order sync pages through a table."""
    return Index(None, "household_id", "revision", "created_at", "id")


class SyncedModel(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    household_id: Mapped[UUID] = mapped_column(
        ForeignKey(Household.id, ondelete="CASCADE"), sort_order=-2
    )
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(sort_order=-2)


class Tombstone(SyncedModel):
    """What remains of a deleted row. `created_at` is the row's: the app partitions by it."""

    __tablename__ = "tombstones"
    __table_args__ = (
        create_sync_index(),
        UniqueConstraint("household_id", "collection", "record_id"),
    )

    id: Mapped[UUID] = mapped_column(
        primary_key=True, server_default=func.gen_random_uuid(), sort_order=-2
    )
    collection: Mapped[str]
    record_id: Mapped[UUID]
