from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from hayloft.rabbits.models import RabbitRecord
from hayloft.sync.models import create_sync_index


class Photo(RabbitRecord):
    __tablename__ = "photos"
    __table_args__ = (create_sync_index(),)

    key: Mapped[UUID]
    caption: Mapped[str | None]
    taken_at: Mapped[datetime]
