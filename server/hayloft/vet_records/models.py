import datetime
from uuid import UUID

from sqlalchemy import Text, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from hayloft.database import JsonObject
from hayloft.rabbits.models import RabbitRecord
from hayloft.sync.models import create_sync_index


class VetRecord(RabbitRecord):
    __tablename__ = "vet_records"
    __table_args__ = (create_sync_index(),)

    date: Mapped[datetime.date]
    clinic: Mapped[str | None]
    vet: Mapped[str | None]
    reason: Mapped[str | None]
    notes: Mapped[str | None]
    diagnoses: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    procedures: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    medications: Mapped[list[JsonObject]] = mapped_column(JSONB, default=list)
    vitals: Mapped[JsonObject] = mapped_column(default=dict)
    follow_up_at: Mapped[datetime.date | None]
    attachment_keys: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    ocr_text: Mapped[str | None]
