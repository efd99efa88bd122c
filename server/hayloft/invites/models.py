from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.accounts.models import User
from hayloft.sync.models import SyncedModel, create_sync_index


class InviteStatus(StrEnum):
    OPEN = "open"
    USED = "used"
    REVOKED = "revoked"
    EXPIRED = "expired"


class Invite(SyncedModel):
    __tablename__ = "invites"
    __table_args__ = (create_sync_index(),)

    code: Mapped[str] = mapped_column(unique=True)
    role: Mapped[str]
    # Stays OPEN after `expires_at` until expire_invites runs.
    status: Mapped[str] = mapped_column(default=InviteStatus.OPEN)
    expires_at: Mapped[datetime]
    access_expires_at: Mapped[datetime | None]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    used_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime]
