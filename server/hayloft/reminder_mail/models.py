"""Deduplication of reminder mail."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.database import Base


class MailedOccurrence(Base):
    """An occurrence whose mail has been queued."""

    __tablename__ = "mailed_occurrences"

    reminder_id: Mapped[UUID] = mapped_column(
        ForeignKey("reminders.id", ondelete="CASCADE"), primary_key=True
    )
    due_at: Mapped[datetime] = mapped_column(primary_key=True)
