"""All record collections, in sync order: parents before children, and the largest last."""

from typing import Any

from hayloft.alert_resolutions.collection import ALERT_RESOLUTIONS
from hayloft.logs.collection import LOGS
from hayloft.milestones.collection import MILESTONES
from hayloft.photos.collection import PHOTOS
from hayloft.rabbits.collection import RABBITS
from hayloft.records.collection import Collection
from hayloft.reminders.collection import REMINDER_EVENTS, REMINDERS
from hayloft.vet_contacts.collection import VET_CONTACTS
from hayloft.vet_records.collection import VET_RECORDS

COLLECTIONS: list[Collection[Any]] = [
    RABBITS,
    VET_CONTACTS,
    VET_RECORDS,
    PHOTOS,
    MILESTONES,
    ALERT_RESOLUTIONS,
    REMINDERS,
    REMINDER_EVENTS,
    LOGS,
]
