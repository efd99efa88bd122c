"""The media keys that records name."""

from uuid import UUID

from sqlalchemy import CompoundSelect, func, select, union

from hayloft.extensions import db
from hayloft.milestones.models import Milestone
from hayloft.photos.models import Photo
from hayloft.rabbits.models import Rabbit
from hayloft.vet_records.models import VetRecord

MEDIA_MODELS = (Rabbit, VetRecord, Photo, Milestone)


def list_referenced_keys(household_id: UUID) -> set[UUID]:
    keys: CompoundSelect[UUID | None] = union(
        select(Rabbit.photo_key).where(Rabbit.household_id == household_id),
        select(func.unnest(VetRecord.attachment_keys)).where(
            VetRecord.household_id == household_id
        ),
        select(Photo.key).where(Photo.household_id == household_id),
        select(Milestone.photo_key).where(Milestone.household_id == household_id),
    )
    return {key for key in db.session.scalars(keys) if key is not None}
