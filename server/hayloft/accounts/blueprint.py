"""The blueprint factory for routes that require a session token."""

from hayloft.accounts.authentication import require_authentication
from hayloft.api.blueprint import Blueprint


def create_authenticated_blueprint(name: str, url_prefix: str) -> Blueprint:
    """Create a blueprint that checks the token before it reads the body or takes a lock."""
    blueprint = Blueprint(name, __name__, url_prefix=url_prefix)
    blueprint.before_request(require_authentication)
    return blueprint
