import pytest

from hayloft.accounts.service import create_user
from hayloft.extensions import db
from tests.support.account_pages import EMAIL, PASSWORD


@pytest.fixture
def user(app):
    """An unverified user who can sign in with EMAIL and PASSWORD."""
    user = create_user(EMAIL, PASSWORD, "Sam")
    db.session.commit()
    return user
