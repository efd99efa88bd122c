"""All record collections, in sync order: parents before children, and the largest last."""

from typing import Any

from hayloft.alert_resolutions.models import AlertResolution
from hayloft.alert_resolutions.schemas import AlertResolutionCreateSchema, AlertResolutionSchema
from hayloft.logs.collection import LOGS
from hayloft.milestones.models import Milestone
from hayloft.milestones.schemas import MilestoneCreateSchema, MilestoneSchema, MilestoneUpdateSchema
from hayloft.photos.models import Photo
from hayloft.photos.schemas import PhotoCreateSchema, PhotoSchema, PhotoUpdateSchema
from hayloft.rabbits.collection import RABBITS
from hayloft.records.collection import RABBIT_PARENT, Collection
from hayloft.reminders.collection import REMINDER_EVENTS, REMINDERS
from hayloft.vet_contacts.models import VetContact
from hayloft.vet_contacts.schemas import (
    VetContactCreateSchema,
    VetContactSchema,
    VetContactUpdateSchema,
)
from hayloft.vet_records.collection import VET_RECORDS

COLLECTIONS: list[Collection[Any]] = [
    RABBITS,
    Collection(VetContact, VetContactSchema, VetContactCreateSchema, VetContactUpdateSchema),
    VET_RECORDS,
    Collection(Photo, PhotoSchema, PhotoCreateSchema, PhotoUpdateSchema, parent=RABBIT_PARENT),
    Collection(
        Milestone,
        MilestoneSchema,
        MilestoneCreateSchema,
        MilestoneUpdateSchema,
        parent=RABBIT_PARENT,
    ),
    Collection(
        AlertResolution, AlertResolutionSchema, AlertResolutionCreateSchema, parent=RABBIT_PARENT
    ),
    REMINDERS,
    REMINDER_EVENTS,
    LOGS,
]
