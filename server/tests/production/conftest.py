import pytest

from dev.databases import create_temporary_database
from tests.support.deployment import Deployment
from tests.support.processes import wait_until
from tests.support.remote_client import RemoteHousehold, RemoteSocket


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    """One deployment per module, so that an outage in one module cannot affect another."""
    with create_temporary_database() as database_url:
        deployment = Deployment(database_url, tmp_path_factory.mktemp("deployment"))
        with deployment.run_processes():
            yield deployment


@pytest.fixture
def household(deployment):
    return RemoteHousehold(deployment.urls[0])


@pytest.fixture
def connect_socket(deployment, household):
    sockets = []

    def connect_to_server(base_url, token=household.token):
        socket = RemoteSocket(base_url, token)
        sockets.append(socket)
        # A server subscribes to Redis in the background when its first socket connects.
        wait_until(deployment.list_socket_subscribers, "the server's Redis subscription")
        return socket

    yield connect_to_server
    for socket in sockets:
        socket.close()
