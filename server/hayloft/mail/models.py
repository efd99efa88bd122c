"""The mail outbox."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hayloft.database import Base


class OutgoingMail(Base):
    """A rendered mail. The row is deleted once the SMTP server accepts it."""

    __tablename__ = "outgoing_mail"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    recipient: Mapped[str]
    subject: Mapped[str]
    text_body: Mapped[str]
    html_body: Mapped[str]
    expires_at: Mapped[datetime]
