from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.records.models import Record
from hayloft.sync.models import create_sync_index


class Rabbit(Record):
    __tablename__ = "rabbits"
    __table_args__ = (create_sync_index(),)

    name: Mapped[str]
    sex: Mapped[str] = mapped_column(default="unknown")
    birth_date: Mapped[date | None]
    breed: Mapped[str | None]
    neutered: Mapped[bool] = mapped_column(default=False)
    color: Mapped[str | None]
    microchip: Mapped[str | None]
    notes: Mapped[str | None]
    photo_key: Mapped[UUID | None]
    archived: Mapped[bool] = mapped_column(default=False)


class RabbitRecord(Record):
    """A record that belongs to one rabbit and is deleted with it."""

    __abstract__ = True

    rabbit_id: Mapped[UUID] = mapped_column(
        ForeignKey(Rabbit.id, ondelete="CASCADE"), index=True, sort_order=-1
    )
