"""Keeps WebSockets, which hold a gunicorn thread each, from taking every thread."""

from collections.abc import Iterable
from threading import BoundedSemaphore
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.exceptions import ServiceUnavailable

MAX_SOCKETS_PER_PROCESS = 750


class SocketLimitMiddleware:
    """Answers 503 to a socket beyond `max_socket_count`. The app retries, and syncs meanwhile."""

    def __init__(self, wsgi_app: WSGIApplication, max_socket_count: int) -> None:
        self._wsgi_app = wsgi_app
        self._semaphore = BoundedSemaphore(max_socket_count)

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith("/socket.io"):
            return self._wsgi_app(environ, start_response)
        if not self._semaphore.acquire(blocking=False):
            return ServiceUnavailable()(environ, start_response)
        try:
            # Returns when the socket closes.
            return self._wsgi_app(environ, start_response)
        finally:
            self._semaphore.release()
