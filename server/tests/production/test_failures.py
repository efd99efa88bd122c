from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Event
from uuid import uuid4

import pytest
from requests import RequestException
from sqlalchemy import NullPool, create_engine, text

from hayloft.database import parse_database_url
from tests.support.account_pages import exchange_code, submit_sign_in
from tests.support.deployment import CELERY_COMMAND
from tests.support.processes import ProcessGroup, wait_until
from tests.support.remote_client import RemoteClient, RemoteHousehold


@contextmanager
def write_continuously(household, url):
    """Create logs from four threads, and yield the growing list of acknowledged ids.

    Like the app, a writer repeats a failed create with the same id.
    """
    acknowledged_ids, stop_event = [], Event()

    def try_create_log(log_id):
        try:
            return household.create_log(url, id=log_id)
        except RequestException:
            return None

    def write_logs():
        while not stop_event.is_set():
            acknowledged_ids.append(wait_until(partial(try_create_log, str(uuid4())), "a write"))

    with ThreadPoolExecutor() as executor:
        writers = [executor.submit(write_logs) for _ in range(4)]
        try:
            wait_for_more_writes(acknowledged_ids)
            yield acknowledged_ids
            wait_for_more_writes(acknowledged_ids)
        finally:
            stop_event.set()
    for writer in writers:
        writer.result()


def wait_for_more_writes(acknowledged_ids):
    expected_count = len(acknowledged_ids) + 20
    wait_until(lambda: len(acknowledged_ids) >= expected_count, "20 more writes")


def terminate_database_connections(database_url):
    """Terminate the other connections to this one database, and return how many there were."""
    query = text(
        "SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity "
        "WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
    )
    with create_engine(
        parse_database_url(database_url), poolclass=NullPool
    ).connect() as connection:
        return connection.scalar(query)


@pytest.fixture(params=[ProcessGroup.kill, ProcessGroup.suspend], ids=["killed", "unresponsive"])
def _redis_outage(request, deployment):
    request.param(deployment.redis)
    yield
    deployment.redis.restart()


def test_killed_server_loses_no_acknowledged_write(deployment, household):
    with write_continuously(household, deployment.urls[1]) as acknowledged_ids:
        deployment.servers[1].restart()

    stored_ids, _ = household.pull_log_ids(deployment.urls[0])
    assert sorted(stored_ids) == sorted(acknowledged_ids)


def test_dropped_database_connections_lose_no_acknowledged_write(deployment, household):
    with write_continuously(household, deployment.urls[1]) as acknowledged_ids:
        assert terminate_database_connections(deployment.database_url) > 0

    stored_ids, _ = household.pull_log_ids(deployment.urls[0])
    assert sorted(stored_ids) == sorted(acknowledged_ids)


def test_mail_queued_without_redis_is_delivered_after_its_restart(deployment):
    deployment.redis.kill()
    household = RemoteHousehold(deployment.urls[0])
    # Discards the task message that the server is still trying to publish.
    deployment.servers[0].restart()
    deployment.redis.restart()

    # Beat does this every minute.
    deployment.run_command(*CELERY_COMMAND, "call", "hayloft.mail.tasks.retry_pending_mail")

    assert deployment.inbox.wait_for_text(household.email, "Confirm your email for Hayloft")


def test_events_cross_processes_again_after_redis_restarts(deployment, household, connect_socket):
    socket = connect_socket(deployment.urls[1])
    deployment.redis.restart()
    socket.events.clear()

    def write_and_list_events():
        household.create_log(deployment.urls[0])
        return socket.events

    assert wait_until(write_and_list_events, "an event after the restart")


@pytest.mark.usefixtures("_redis_outage")
def test_write_and_sync_succeed_without_redis(deployment, household):
    log_id = household.create_log(deployment.urls[0])

    stored_ids, _ = household.pull_log_ids(deployment.urls[1])
    assert stored_ids == [log_id]


@pytest.mark.usefixtures("_redis_outage")
def test_sign_in_succeeds_without_redis(deployment, household):
    browser = RemoteClient(deployment.urls[1])

    assert exchange_code(browser, submit_sign_in(browser, household.email)).status_code == 200


@pytest.mark.usefixtures("_redis_outage")
def test_sign_in_stays_rate_limited_without_redis(deployment):
    browser, email = RemoteClient(deployment.urls[1]), f"{uuid4().hex}@hayloft.test"

    statuses = [submit_sign_in(browser, email).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]
