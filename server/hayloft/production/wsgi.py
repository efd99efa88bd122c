"""The entry point of gunicorn and of the `flask` command."""

from werkzeug.middleware.proxy_fix import ProxyFix

from hayloft.production.application import create_production_app
from hayloft.production.socket_limit import MAX_SOCKETS_PER_PROCESS, SocketLimitMiddleware

app = create_production_app()

proxy_count = app.config["TRUSTED_PROXY_COUNT"]
app.wsgi_app = ProxyFix(  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    SocketLimitMiddleware(app.wsgi_app, MAX_SOCKETS_PER_PROCESS),
    x_for=proxy_count,
    # Each proxy appends to X-Forwarded-For, but X-Forwarded-Proto has a single value.
    x_proto=min(proxy_count, 1),
)
