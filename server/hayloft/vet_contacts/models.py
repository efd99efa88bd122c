from sqlalchemy.orm import Mapped

from hayloft.records.models import Record
from hayloft.sync.models import create_sync_index


class VetContact(Record):
    __tablename__ = "vet_contacts"
    __table_args__ = (create_sync_index(),)

    kind: Mapped[str]
    name: Mapped[str]
    phone: Mapped[str]
    address: Mapped[str | None]
    notes: Mapped[str | None]
