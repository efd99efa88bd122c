from hayloft.photos.models import Photo
from hayloft.photos.schemas import PhotoCreateSchema, PhotoSchema, PhotoUpdateSchema
from hayloft.records.collection import RABBIT_PARENT, Collection

PHOTOS = Collection(
    model=Photo,
    schema=PhotoSchema,
    create_schema=PhotoCreateSchema,
    update_schema=PhotoUpdateSchema,
    parent=RABBIT_PARENT,
)
