from uuid import UUID
from zoneinfo import ZoneInfo

from flask import Response, stream_with_context

from hayloft.accounts.authentication import get_user_rate_limit_key
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.clock import get_current_time
from hayloft.export.entries import generate_entries
from hayloft.export.zip_stream import generate_zip
from hayloft.extensions import db, limiter
from hayloft.households.access import OWNER_ROLES, require_member
from hayloft.households.models import Household
from hayloft.households.routes import HOUSEHOLD_PATH
from hayloft.media.schemas import BINARY_SCHEMA

blueprint = create_authenticated_blueprint("export", HOUSEHOLD_PATH)


@blueprint.get("/export")
@limiter.limit("20 per hour", key_func=get_user_rate_limit_key)
@blueprint.response(200, BINARY_SCHEMA, content_type="application/zip")
@blueprint.errors(403, 429)
def export_household(household_id: UUID) -> Response:
    """Download the household as a ZIP archive of JSON, CSV files and images."""
    require_member(household_id, OWNER_ROLES)
    time_zone = ZoneInfo(db.session.get_one(Household, household_id).time_zone)
    file_name = f"hayloft-{get_current_time().astimezone(time_zone).date()}.zip"
    return Response(
        stream_with_context(generate_zip(generate_entries(household_id, time_zone))),
        mimetype="application/zip",
        headers={"Content-Disposition": f"attachment; filename={file_name}"},
    )
