"""Users and their credentials."""

from datetime import datetime
from uuid import UUID, uuid4

from authlib.oauth2.rfc6749 import AuthorizationCodeMixin
from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hayloft.clock import get_current_time
from hayloft.database import Base

MAX_DISPLAY_NAME_LENGTH = 40


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored as normalize_email returns it.
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    weight_unit: Mapped[str] = mapped_column(default="g")
    temperature_unit: Mapped[str] = mapped_column(default="celsius")
    reminder_mail_enabled: Mapped[bool] = mapped_column(default=True)
    alert_mail_enabled: Mapped[bool] = mapped_column(default=True)


class UserSession(Base):
    """One signed-in device."""

    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class AuthorizationCode(Base, AuthorizationCodeMixin):
    """An OAuth authorization code that has not been exchanged yet."""

    __tablename__ = "authorization_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    redirect_uri: Mapped[str]
    code_challenge: Mapped[str]
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship()

    # Read by Authlib. No other method is accepted, so it is not stored.
    code_challenge_method = "S256"

    def get_redirect_uri(self) -> str:
        return self.redirect_uri

    def get_scope(self) -> str:
        return ""
