"""Deduplication of urgent alerts."""

from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.database import Base


class UrgentAlert(Base):
    """A log about which the household's other members have been notified."""

    __tablename__ = "urgent_alerts"

    log_id: Mapped[UUID] = mapped_column(
        ForeignKey("logs.id", ondelete="CASCADE"), primary_key=True
    )
