from hayloft.records.collection import Collection
from hayloft.vet_contacts.models import VetContact
from hayloft.vet_contacts.schemas import (
    VetContactCreateSchema,
    VetContactSchema,
    VetContactUpdateSchema,
)

VET_CONTACTS = Collection(
    model=VetContact,
    schema=VetContactSchema,
    create_schema=VetContactCreateSchema,
    update_schema=VetContactUpdateSchema,
)
