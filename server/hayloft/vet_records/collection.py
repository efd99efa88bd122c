from typing import Any

from hayloft.records.collection import RABBIT_PARENT, Collection
from hayloft.sync.revisions import Revision
from hayloft.vet_records.merging import merge_changes
from hayloft.vet_records.models import VetRecord
from hayloft.vet_records.schemas import (
    VetRecordCreateSchema,
    VetRecordSchema,
    VetRecordUpdateSchema,
)


class VetRecordCollection(Collection[VetRecord]):
    def update_record(self, revision: Revision, record: VetRecord, changes: dict[str, Any]) -> None:
        super().update_record(revision, record, merge_changes(record, changes))


VET_RECORDS = VetRecordCollection(
    VetRecord,
    VetRecordSchema,
    VetRecordCreateSchema,
    VetRecordUpdateSchema,
    parent=RABBIT_PARENT,
)
