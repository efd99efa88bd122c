"""Push registrations."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.accounts.models import User, UserSession
from hayloft.database import Base


class PushToken(Base):
    """A device's registration for push. It ends with the session that made it."""

    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey(UserSession.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    token: Mapped[str]
    platform: Mapped[str]
    updated_at: Mapped[datetime]
