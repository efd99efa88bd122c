"""/auth/session: the OAuth token endpoint, and sign-out."""

from http import HTTPStatus

from flask import Response
from marshmallow import Schema, fields

from hayloft.accounts import rate_limits
from hayloft.accounts.authentication import get_current_identity
from hayloft.accounts.oauth import CLIENT_ID, authorization_server
from hayloft.accounts.sessions import revoke_session
from hayloft.api.blueprint import Blueprint
from hayloft.api.errors import ApiError
from hayloft.api.fields import Choice
from hayloft.extensions import db

blueprint = Blueprint("sessions", __name__)


class TokenRequestSchema(Schema):
    grant_type = Choice(["authorization_code"], required=True)
    client_id = Choice([CLIENT_ID], required=True)
    code = fields.String(required=True)
    code_verifier = fields.String(required=True)
    redirect_uri = fields.String(required=True)


class TokenSchema(Schema):
    access_token = fields.String(required=True)
    token_type = Choice(["Bearer"], required=True)


@blueprint.post("/auth/session")
@blueprint.doc(
    security=[],
    requestBody={
        "required": True,
        "content": {"application/x-www-form-urlencoded": {"schema": TokenRequestSchema}},
    },
)
@blueprint.response(200, TokenSchema)
@blueprint.errors(429)
@rate_limits.limit_sign_in_by_address
def create_session() -> Response:
    """Exchange an authorization code and its PKCE verifier for a session token."""
    response = authorization_server.create_token_response()
    if response.status_code != HTTPStatus.OK:
        oauth_error = response.get_json()
        message = oauth_error.get("error_description", "The token request is not valid.")
        raise ApiError(HTTPStatus.BAD_REQUEST, oauth_error["error"], message)
    db.session.commit()
    return response


@blueprint.delete("/auth/session")
@blueprint.response(204)
def delete_session() -> None:
    """Sign out: revoke the session and remove its push token."""
    revoke_session(get_current_identity().session_id)
    db.session.commit()
