"""Households and their memberships."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ColumnElement, ForeignKey, or_, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship, synonym

from hayloft.accounts.models import User
from hayloft.clock import get_current_time
from hayloft.database import CURRENT_TIME, Base


class Role(StrEnum):
    OWNER = "owner"
    CAREGIVER = "caregiver"
    VIEWER = "viewer"


class Household(Base):
    __tablename__ = "households"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    created_by: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The revision in which this row's synced fields last changed.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The counter that every write to the household increments.
    latest_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    household_id: Mapped[UUID] = synonym("id")


class Membership(Base):
    __tablename__ = "members"
    __table_args__ = (
        CheckConstraint("role IN ('owner', 'caregiver', 'viewer')", name="known_role"),
        CheckConstraint("role <> 'owner' OR access_expires_at IS NULL", name="permanent_owner"),
    )

    household_id: Mapped[UUID] = mapped_column(
        ForeignKey(Household.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), primary_key=True, index=True)
    role: Mapped[str]
    access_expires_at: Mapped[datetime | None]
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revision: Mapped[int] = mapped_column(BigInteger)

    id: Mapped[UUID] = synonym("user_id")
    created_at: Mapped[datetime] = synonym("joined_at")
    display_name: Mapped[str] = column_property(
        select(User.display_name)
        .where(User.id == user_id)
        .correlate_except(User)
        .scalar_subquery(),
        expire_on_flush=False,
    )
    household: Mapped[Household] = relationship()

    @classmethod
    def has_access(cls) -> ColumnElement[bool]:
        """Return the SQL condition that selects the memberships whose access has not expired."""
        return or_(cls.access_expires_at.is_(None), cls.access_expires_at > CURRENT_TIME)
