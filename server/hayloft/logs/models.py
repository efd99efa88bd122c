from datetime import datetime

from sqlalchemy.orm import Mapped

from hayloft.database import JsonObject
from hayloft.rabbits.models import RabbitRecord
from hayloft.sync.models import create_sync_index


class LogEntry(RabbitRecord):
    __tablename__ = "logs"
    __table_args__ = (create_sync_index(),)

    type: Mapped[str]
    at: Mapped[datetime]
    # Has the shape that DATA_SCHEMAS gives for `type`.
    data: Mapped[JsonObject]
    notes: Mapped[str | None]
