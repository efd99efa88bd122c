import pytest


@pytest.fixture
def connect_socket(app):
    sockets = []

    def connect_with_auth(auth):
        sockets.append(app.extensions["socketio"].test_client(app, auth=auth))
        return sockets[-1]

    yield connect_with_auth
    for socket in sockets:
        if socket.is_connected():
            socket.disconnect()


@pytest.fixture
def connect_device(connect_socket):
    """Register a signed-in client for push and open its socket, as the app does on launch."""

    def connect_client(client):
        client.post("/push/register", json={"token": "device-1", "platform": "ios"})
        return connect_socket({"token": client.token})

    return connect_client
