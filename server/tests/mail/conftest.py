import pytest


@pytest.fixture
def messages(services):
    """The mail that has been delivered so far."""
    return services.mail_transport.messages
