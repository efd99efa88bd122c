from unittest.mock import Mock

import pytest
from sqlalchemy import select

from hayloft.extensions import db
from hayloft.jobs.after_commit import run_after_commit

pytestmark = pytest.mark.usefixtures("app")


@pytest.fixture
def callback():
    """A callback that is registered in an open transaction."""
    db.session.execute(select(1))
    callback = Mock()
    run_after_commit(callback)
    return callback


def test_callback_runs_once_after_the_commit(callback):
    db.session.commit()
    db.session.commit()

    callback.assert_called_once()


def test_savepoint_release_does_not_run_the_callback(callback):
    db.session.begin_nested().commit()

    callback.assert_not_called()


def test_rollback_discards_the_callback(callback):
    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_failing_callback_does_not_block_the_next(callback):
    callback.side_effect = ConnectionError
    next_callback = Mock()
    run_after_commit(next_callback)

    db.session.commit()

    next_callback.assert_called_once()
