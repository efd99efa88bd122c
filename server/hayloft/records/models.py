"""Abstract models of the records that members write."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.accounts.models import User
from hayloft.sync.models import SyncedModel


class Record(SyncedModel):
    __abstract__ = True

    # The client's stamp on its latest edit. A change made by the server leaves it as it is, so
    # that an edit queued earlier still applies.
    updated_at: Mapped[datetime] = mapped_column(sort_order=-1)
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(User.id, ondelete="SET NULL"), index=True, sort_order=-1
    )
