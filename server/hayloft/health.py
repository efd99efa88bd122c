"""The health check for load balancers."""

from marshmallow import fields
from sqlalchemy import select

from hayloft.api.blueprint import Blueprint
from hayloft.api.schemas import ResponseSchema
from hayloft.extensions import db

blueprint = Blueprint("health", __name__)


class HealthSchema(ResponseSchema):
    status = fields.String()


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
@blueprint.errors(503)
def get_health() -> dict[str, str]:
    """Check that the server can reach its database."""
    db.session.execute(select(1))
    return {"status": "ok"}
