"""The text recognition route."""

from http import HTTPStatus

from flask import current_app
from marshmallow import fields
from werkzeug.datastructures import FileStorage

from hayloft.accounts.authentication import get_user_rate_limit_key
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.api.errors import ApiError
from hayloft.api.schemas import ResponseSchema
from hayloft.extensions import db, limiter
from hayloft.media.images import decode_image
from hayloft.media.schemas import ImageFileSchema, allow_image_upload
from hayloft.ocr.service import recognize_lines

blueprint = create_authenticated_blueprint("ocr", "/ocr")
blueprint.before_request(allow_image_upload)


class OcrResultSchema(ResponseSchema):
    lines = fields.List(fields.String())


@blueprint.post("")
@limiter.limit("20 per minute; 200 per day", key_func=get_user_rate_limit_key)
@blueprint.arguments(ImageFileSchema, location="files", as_kwargs=True)
@blueprint.response(200, OcrResultSchema)
@blueprint.errors(429, 503)
def recognize_text(file: FileStorage) -> dict[str, list[str]]:
    """Return the text lines of an image, from top to bottom. The image is not stored."""
    # Recognition takes seconds, so the connection that authentication used returns to the pool.
    db.session.commit()
    image = decode_image(file.stream)
    timeout_seconds = current_app.config["OCR_TIMEOUT_SECONDS"]
    try:
        return {"lines": recognize_lines(image, timeout_seconds)}
    except TimeoutError as error:
        message = f"Recognition of file exceeded {timeout_seconds} seconds."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "ocr_timeout", message) from error
