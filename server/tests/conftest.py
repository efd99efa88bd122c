"""Fixtures for all tests. Each run has its own database, and each test starts with it empty."""

import pytest
from flask.testing import FlaskClient

from dev.application import DEV_CONFIG
from dev.databases import create_temporary_database, migrate_database
from dev.services import create_test_services
from hayloft.accounts.models import User
from hayloft.accounts.sessions import create_session_token
from hayloft.application import create_app
from hayloft.extensions import db, limiter
from tests.support.factories import HouseholdFactory, MembershipFactory, RabbitFactory, UserFactory
from tests.support.records import RecordClient


class IsolatedClient(FlaskClient):
    """Gives each request its own app context, and so its own session, as a real server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs | {"buffered": True})


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_database() as database_url:
        overrides = {
            "DATABASE_URL": database_url,
            "PUBLIC_URL": "http://localhost",
            "RATELIMIT_ENABLED": True,
            "TESTING": True,
        }
        app = create_app(DEV_CONFIG | overrides, create_test_services())
        app.test_client_class = IsolatedClient
        migrate_database(app)
        yield app


@pytest.fixture
def app(migrated_app, tmp_path):
    """The app, with a context pushed. Use `db.session.refresh` to see what a request changed."""
    migrated_app.config["MEDIA_DIRECTORY"] = tmp_path
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    migrated_app.extensions["services"].mail_transport.messages.clear()
    limiter.reset()


@pytest.fixture
def services(app):
    return app.extensions["services"]


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    def create_signed_in_client(user):
        client = app.test_client()
        client.token = create_session_token(user.id)
        db.session.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_signed_in_client


@pytest.fixture
def outsider(app):
    """A user without a household."""
    return UserFactory(display_name="Jordan")


@pytest.fixture
def household(app):
    """A household in Europe/Berlin whose only member is `owner`."""
    user = UserFactory(display_name="Alex")
    household = HouseholdFactory(created_by=user.id)
    MembershipFactory(household=household, user=user, role="owner")
    return household


@pytest.fixture
def household_path(household):
    return f"/households/{household.id}"


@pytest.fixture
def owner(household):
    return db.session.get(User, household.created_by)


@pytest.fixture
def add_member(household):
    def create_member(role, display_name="Kim", **membership_fields):
        user = UserFactory(display_name=display_name)
        MembershipFactory(household=household, user=user, role=role, **membership_fields)
        return user

    return create_member


@pytest.fixture
def caregiver(add_member):
    return add_member("caregiver", "Sam")


@pytest.fixture
def viewer(add_member):
    return add_member("viewer", "Robin")


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def caregiver_client(create_client, caregiver):
    return create_client(caregiver)


@pytest.fixture
def viewer_client(create_client, viewer):
    return create_client(viewer)


@pytest.fixture
def outsider_client(create_client, outsider):
    return create_client(outsider)


@pytest.fixture
def rabbit(household):
    return RabbitFactory(household=household)


@pytest.fixture
def owner_records(owner_client, rabbit):
    return RecordClient(owner_client, rabbit)


@pytest.fixture
def caregiver_records(caregiver_client, rabbit):
    return RecordClient(caregiver_client, rabbit)
