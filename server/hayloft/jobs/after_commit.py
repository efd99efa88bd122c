"""Side effects that run only if the current database transaction commits."""

import logging
from collections.abc import Callable

from celery.canvas import Signature
from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from hayloft.extensions import db
from hayloft.services import get_services

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"


def run_after_commit(callback: Callable[[], None]) -> None:
    """Run `callback` after the commit, on the executor and in its own app context.

    An exception from `callback` is logged and does not affect the response.
    """
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def enqueue_after_commit(task: "Signature[None]") -> None:
    """Enqueue `task` after the commit. It is dropped if the broker is unreachable."""
    run_after_commit(lambda: get_services().task_queue.enqueue(task))


@event.listens_for(db.session, "after_commit")
def _submit_callbacks(session: Session) -> None:
    # Releasing a savepoint also emits this event.
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(CALLBACKS_KEY, []):
        get_services().executor.submit(_run_callback, current_app.app_context(), callback)


@event.listens_for(db.session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)


def _run_callback(app_context: AppContext, callback: Callable[[], None]) -> None:
    with app_context:
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")
