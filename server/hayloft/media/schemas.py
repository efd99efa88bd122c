"""Request and response schemas of the media routes."""

from uuid import uuid4

from flask import request
from flask_smorest.fields import Upload
from marshmallow import fields

from hayloft.api.schemas import BaseSchema, ResponseSchema
from hayloft.media.storage import Variant

MAX_UPLOAD_BYTES = 15 * 1024 * 1024

BINARY_SCHEMA = {"type": "string", "format": "binary"}


def allow_image_upload() -> None:
    """Raise this request's body limit. Register it with a blueprint's before_request."""
    request.max_content_length = MAX_UPLOAD_BYTES


class ImageFileSchema(BaseSchema):
    file = Upload(required=True, metadata={"description": "A JPEG, PNG or WebP image."})


class MediaUploadSchema(BaseSchema):
    household_id = fields.UUID(required=True)
    key = fields.UUID(load_default=uuid4, metadata={"description": "Generated when omitted."})


class MediaQuerySchema(BaseSchema):
    variant = fields.Enum(Variant, by_value=fields.String, load_default=Variant.FULL)


class MediaSchema(ResponseSchema):
    key = fields.UUID()
