from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped

from hayloft.rabbits.models import RabbitRecord
from hayloft.sync.models import create_sync_index


class AlertResolution(RabbitRecord):
    __tablename__ = "alert_resolutions"
    __table_args__ = (create_sync_index(),)

    # Not a foreign key: a resolution queued offline is accepted after its log is deleted.
    log_id: Mapped[UUID]
    at: Mapped[datetime]
    note: Mapped[str | None]
