import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from hayloft.rabbits.models import RabbitRecord
from hayloft.sync.models import create_sync_index


class Milestone(RabbitRecord):
    __tablename__ = "milestones"
    __table_args__ = (create_sync_index(),)

    title: Mapped[str]
    category: Mapped[str]
    date: Mapped[datetime.date]
    note: Mapped[str | None]
    photo_key: Mapped[UUID | None]
