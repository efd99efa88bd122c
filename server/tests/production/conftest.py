import pytest

from dev.databases import create_temporary_database
from tests.support.deployment import Deployment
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
def connect_socket(household):
    sockets = []

    def connect_to_server(base_url, token=household.token):
        socket = RemoteSocket(base_url, token)
        sockets.append(socket)
        return socket

    yield connect_to_server
    for socket in sockets:
        socket.close()
