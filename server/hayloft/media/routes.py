from http import HTTPStatus
from uuid import UUID

from flask import Response, send_file
from werkzeug.datastructures import FileStorage

from hayloft.accounts.authentication import get_current_user_id, get_user_rate_limit_key
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.api.errors import ApiError
from hayloft.extensions import db, limiter
from hayloft.households.access import WRITER_ROLES, require_member
from hayloft.households.service import list_household_summaries
from hayloft.media.images import decode_image
from hayloft.media.schemas import (
    BINARY_SCHEMA,
    ImageFileSchema,
    MediaQuerySchema,
    MediaSchema,
    MediaUploadSchema,
    allow_image_upload,
)
from hayloft.media.storage import Variant, find_image_path, get_image_path, store_image

blueprint = create_authenticated_blueprint("media", "/media")
blueprint.before_request(allow_image_upload)


@blueprint.post("")
@limiter.limit("120 per minute", key_func=get_user_rate_limit_key)
@blueprint.arguments(MediaUploadSchema, location="form", as_kwargs=True)
@blueprint.arguments(ImageFileSchema, location="files", as_kwargs=True)
@blueprint.response(201, MediaSchema)
@blueprint.alt_response(200, schema=MediaSchema, description="A replay", success=True)
@blueprint.errors(403, 429)
def upload_media(
    household_id: UUID, key: UUID, file: FileStorage
) -> tuple[dict[str, UUID], HTTPStatus]:
    """Store an image as JPEG. Repeating a key of the same household changes nothing."""
    require_member(household_id, WRITER_ROLES)
    if get_image_path(household_id, key).exists():
        return {"key": key}, HTTPStatus.OK

    # Returns the connection to the pool before the slow image work.
    db.session.commit()
    store_image(household_id, key, decode_image(file.stream))
    return {"key": key}, HTTPStatus.CREATED


@blueprint.get("/<uuid:key>")
@blueprint.arguments(MediaQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
@blueprint.errors(404)
def get_media(key: UUID, variant: Variant) -> Response:
    """Get an image of one of the current user's households."""
    memberships = list_household_summaries(get_current_user_id())
    path = find_image_path((membership.household_id for membership in memberships), key, variant)
    if path is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", "No accessible image has this key.")
    response = send_file(path, mimetype="image/jpeg", conditional=False)
    response.cache_control.no_store = True
    return response
