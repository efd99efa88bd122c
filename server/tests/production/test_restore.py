"""The backup and restore procedure of docs/deployment.md."""

from types import SimpleNamespace

import pytest
from sqlalchemy import make_url

from tests.support.deployment import FLASK_COMMAND


def restore_database(deployment, backup_path):
    url = make_url(deployment.database_url)
    maintenance_url = url.set(database="postgres").render_as_string(hide_password=False)
    deployment.run_command(
        "dropdb", "--maintenance-db", maintenance_url, "--force", "--if-exists", url.database
    )
    deployment.run_command(
        "pg_restore", "--create", "--exit-on-error", "--dbname", maintenance_url, backup_path
    )


@pytest.fixture
def phone(deployment, household, tmp_path):
    """The state of a phone that synced one log more than the restored backup has."""
    backup_path = tmp_path / "hayloft.dump"
    restored_log_id = household.create_log(deployment.urls[0])
    deployment.run_command(
        "pg_dump", "--format=custom", "--file", backup_path, deployment.database_url
    )
    lost_log_id = household.create_log(deployment.urls[0])
    _, cursor = household.pull_log_ids(deployment.urls[0])
    restore_database(deployment, backup_path)
    return SimpleNamespace(cursor=cursor, restored_log_id=restored_log_id, lost_log_id=lost_log_id)


def test_cursor_ahead_of_the_restore_is_expired(deployment, household, phone):
    response = household.request_sync_page(deployment.urls[0], phone.cursor)

    assert (response.status_code, response.json()["error"]["code"]) == (409, "cursor_expired")


def test_rotation_expires_a_cursor_that_new_writes_have_overtaken(deployment, household, phone):
    deployment.run_command(*FLASK_COMMAND, "rotate-sync-epoch")
    for url in deployment.urls:
        household.create_log(url)

    response = household.request_sync_page(deployment.urls[0], phone.cursor)

    assert (response.status_code, response.json()["error"]["code"]) == (409, "cursor_expired")


def test_resent_log_joins_the_restored_history(deployment, household, phone):
    deployment.run_command(*FLASK_COMMAND, "rotate-sync-epoch")

    household.create_log(deployment.urls[0], id=phone.lost_log_id)

    stored_ids, _ = household.pull_log_ids(deployment.urls[1])
    assert set(stored_ids) == {phone.restored_log_id, phone.lost_log_id}
