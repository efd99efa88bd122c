from hayloft.records.collection import RABBIT_PARENT, Collection
from hayloft.vet_records.models import VetRecord
from hayloft.vet_records.schemas import (
    VetRecordCreateSchema,
    VetRecordSchema,
    VetRecordUpdateSchema,
)

VET_RECORDS = Collection(
    model=VetRecord,
    schema=VetRecordSchema,
    create_schema=VetRecordCreateSchema,
    update_schema=VetRecordUpdateSchema,
    parent=RABBIT_PARENT,
)
