"""Makes requests overlap deterministically."""

import time
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from hayloft.extensions import db
from hayloft.households.models import Household

TIMEOUT_SECONDS = 30
COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


def send_concurrently(household, *requests):
    """Hold the household's lock until every request waits for it, then return the responses."""
    db.session.execute(select(Household.id).where(Household.id == household.id).with_for_update())
    with ThreadPoolExecutor(len(requests)) as executor:
        futures = [executor.submit(request) for request in requests]
        try:
            _wait_until_blocked(len(requests))
        finally:
            db.session.commit()
    return [future.result() for future in futures]


def _wait_until_blocked(session_count):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while connection.scalar(COUNT_BLOCKED_SESSIONS) < session_count:
            assert time.monotonic() < deadline, "A request did not wait for the household's lock."
