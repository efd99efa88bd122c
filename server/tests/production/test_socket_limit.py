from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
from werkzeug import Client, Response

from hayloft.production.socket_limit import SocketLimitMiddleware


def serve_request(environ, start_response):
    if hold_socket := environ.get("test.hold_socket"):
        hold_socket()
    return Response()(environ, start_response)


@contextmanager
def open_socket(client):
    opened, closed = Event(), Event()

    def hold_socket():
        opened.set()
        closed.wait()
        # Engine.IO ends each WebSocket request this way under gunicorn.
        raise StopIteration

    with ThreadPoolExecutor() as executor:
        executor.submit(client.get, "/socket.io/", environ_base={"test.hold_socket": hold_socket})
        try:
            assert opened.wait(timeout=30)
            yield
        finally:
            closed.set()


@pytest.fixture
def client():
    return Client(SocketLimitMiddleware(serve_request, max_socket_count=1))


@pytest.mark.parametrize(("path", "expected_status"), [("/socket.io/", 503), ("/health", 200)])
def test_limit_refuses_only_sockets(client, path, expected_status):
    with open_socket(client):
        assert client.get(path).status_code == expected_status


def test_closed_socket_no_longer_counts(client):
    with open_socket(client):
        pass

    assert client.get("/socket.io/").status_code == 200
