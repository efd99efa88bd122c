from uuid import UUID

import orjson
from flask import Response, current_app

from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.extensions import compress
from hayloft.households.access import require_member
from hayloft.households.routes import HOUSEHOLD_PATH
from hayloft.sync.pages import build_sync_page
from hayloft.sync.schemas import SyncPageSchema, SyncQuerySchema
from hayloft.sync.snapshots import begin_snapshot

blueprint = create_authenticated_blueprint("sync", HOUSEHOLD_PATH)


@blueprint.get("/sync")
@compress.compressed()
@blueprint.arguments(SyncQuerySchema(), location="query")
@blueprint.response(200, SyncPageSchema)
@blueprint.errors(403, 409)
def get_sync_page(query: dict[str, str], household_id: UUID) -> Response:
    """Get the household's changes since a cursor. Repeat while `hasMore` is true."""
    begin_snapshot()
    actor = require_member(household_id)
    page = build_sync_page(actor, query.get("since"), current_app.config["SYNC_PAGE_SIZE"])
    return Response(orjson.dumps(page), mimetype="application/json")
