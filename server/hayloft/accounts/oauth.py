"""The authorization-code grant with S256 PKCE for the app, the only OAuth client."""

import hashlib
from datetime import timedelta

import flask
from authlib.integrations.flask_oauth2 import AuthorizationServer
from authlib.oauth2 import OAuth2Request
from authlib.oauth2.rfc6749 import AuthorizationCodeGrant, ClientMixin
from authlib.oauth2.rfc7636 import CodeChallenge

from hayloft.accounts.models import AuthorizationCode, User
from hayloft.accounts.sessions import create_session_token
from hayloft.clock import get_current_time
from hayloft.extensions import db

CLIENT_ID = "hayloft-app"
CODE_LIFETIME = timedelta(minutes=5)
AUTHORIZATION_PARAMETERS = (
    "response_type",
    "client_id",
    "redirect_uri",
    "state",
    "code_challenge",
    "code_challenge_method",
)


class AppClient(ClientMixin):
    """A public client: an installed app cannot keep a secret."""

    def get_client_id(self) -> str:
        return CLIENT_ID

    def get_default_redirect_uri(self) -> None:
        return None

    def get_allowed_scope(self, scope: str | None) -> str:
        return ""

    def check_redirect_uri(self, redirect_uri: str) -> bool:
        return redirect_uri in flask.current_app.config["OAUTH_REDIRECT_URIS"]

    def check_endpoint_auth_method(self, method: str, endpoint: str) -> bool:
        return method == "none"

    def check_response_type(self, response_type: str) -> bool:
        return response_type == "code"

    def check_grant_type(self, grant_type: str) -> bool:
        return grant_type == "authorization_code"


class S256CodeChallenge(CodeChallenge):
    """Refuses the `plain` method, which Authlib accepts by default."""

    SUPPORTED_CODE_CHALLENGE_METHOD = ["S256"]


class AppCodeGrant(AuthorizationCodeGrant[AppClient, User, AuthorizationCode]):
    TOKEN_ENDPOINT_AUTH_METHODS = ["none"]

    def save_authorization_code(self, code: str, request: OAuth2Request[AppClient, User]) -> None:
        authorization_code = AuthorizationCode(
            code_hash=_hash_code(code),
            user=request.user,
            redirect_uri=request.payload.redirect_uri,
            code_challenge=request.payload.data["code_challenge"],
            expires_at=get_current_time() + CODE_LIFETIME,
        )
        db.session.add(authorization_code)

    def query_authorization_code(self, code: str, client: AppClient) -> AuthorizationCode | None:
        # With the row lock, only one of two concurrent exchanges finds the code.
        stored_code = db.session.get(AuthorizationCode, _hash_code(code), with_for_update=True)
        return stored_code if stored_code and stored_code.expires_at > get_current_time() else None

    def delete_authorization_code(self, authorization_code: AuthorizationCode) -> None:
        db.session.delete(authorization_code)

    def authenticate_user(self, authorization_code: AuthorizationCode) -> User:
        return authorization_code.user


class AppAuthorizationServer(AuthorizationServer[AppClient, User]):
    # Report an invalid request at once, instead of after the user has typed a password.
    defer_anonymous_errors = False

    def query_client(self, client_id: str) -> AppClient | None:
        return AppClient() if client_id == CLIENT_ID else None

    def save_token(self, token: object, request: object) -> None:
        """Do nothing: _generate_token has already added the session row."""


def get_oauth_parameters() -> dict[str, str]:
    """Return the request's authorization parameters, which links between the pages retain."""
    query = flask.request.args
    return {name: query[name] for name in AUTHORIZATION_PARAMETERS if name in query}


def _generate_token(user: User, **_: object) -> dict[str, str]:
    return {"access_token": create_session_token(user.id), "token_type": "Bearer"}


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()


authorization_server = AppAuthorizationServer()
authorization_server.register_grant(AppCodeGrant, [S256CodeChallenge()])
authorization_server.register_token_generator("default", _generate_token)
