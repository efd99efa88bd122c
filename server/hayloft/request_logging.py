"""Request ids and the access log."""

import logging
import re
import time
import uuid

from flask import Flask, Response, g, has_request_context, request

logger = logging.getLogger("hayloft.access")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")


def init_request_logging(app: Flask) -> None:
    """Call this before any extension whose before_request hook can end a request."""
    app.before_request(_start_request)
    app.after_request(_log_response)


class RequestIdFilter(logging.Filter):
    """Provides `%(request_id)s` to a log format."""

    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        return True


def _start_request() -> None:
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid.uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The URL rule is logged instead of the URL, which can hold an invite code or a token.
    route = request.url_rule or "(no route)"
    logger.info("%s %s %d %.1f ms", request.method, route, response.status_code, duration_ms)
    return response
