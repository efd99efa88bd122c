from concurrent.futures import ThreadPoolExecutor
from random import Random

import pytest

from hayloft.clock import get_current_time
from tests.support.factories import LogEntryFactory

PAGE_SIZE = 4


class LogReplica:
    """The logs that a client holds after applying sync pages in order."""

    def __init__(self, records):
        self.records = records
        self.cursor = None
        self.logs = {}

    def pull_page(self):
        page = self.records.get_page(self.cursor).json
        self.cursor = page["cursor"]
        self.logs |= {log["id"]: log for log in page["changes"]["logs"]}
        for deletion in page["deletions"]:
            self.logs.pop(deletion["id"], None)
        return page["hasMore"]

    def pull_all_pages(self):
        while self.pull_page():
            pass


@pytest.fixture(autouse=True)
def use_small_pages(app, monkeypatch):
    monkeypatch.setitem(app.config, "SYNC_PAGE_SIZE", PAGE_SIZE)


@pytest.fixture
def log_ids(rabbit):
    """Logs that share one revision and one creation time, so that only the id orders them."""
    logs = LogEntryFactory.create_batch(10, rabbit=rabbit, created_at=get_current_time())
    return sorted(str(log.id) for log in logs)


def count_rows(page):
    return len(page["deletions"]) + sum(map(len, page["changes"].values()))


def test_pages_are_filled_up_to_the_page_size(owner_records, log_ids):
    assert [count_rows(page) for page in owner_records.list_pages()] == [4, 4, 4, 1]


def test_download_delivers_each_log_once(owner_records, log_ids):
    assert [log["id"] for log in owner_records.list_changes("logs")] == log_ids


def test_first_page_has_a_rabbit_that_was_edited_after_its_logs(owner_records, rabbit, log_ids):
    edited_rabbit = owner_records.patch("rabbits", rabbit.id, name="Chloe").json

    assert owner_records.get_page().json["changes"]["rabbits"] == [edited_rabbit]


def test_cascade_larger_than_a_page_is_delivered_whole(owner_records, rabbit, log_ids):
    cursor = owner_records.get_latest_cursor()

    owner_records.delete("rabbits", rabbit.id)

    assert sorted(owner_records.list_deleted_ids(cursor)) == sorted([*log_ids, str(rabbit.id)])


def test_write_to_an_already_scanned_collection_is_delivered(owner_records, log_ids):
    cursor = owner_records.get_page().json["cursor"]

    pepper = owner_records.create("rabbits", name="Pepper")

    assert owner_records.list_changes("rabbits", cursor) == [pepper]


@pytest.mark.parametrize("seed", range(3))
def test_replica_converges_when_writes_interleave_with_pages(owner_records, seed):
    random, replica, expected_logs = Random(seed), LogReplica(owner_records), {}

    for step in range(60):
        action = random.choice(["create", "create", "create", "update", "delete", "pull"])
        log_id = random.choice(list(expected_logs) or [None])
        if action == "pull":
            replica.pull_page()
        elif action == "create" or log_id is None:
            log = owner_records.create("logs")
            expected_logs[log["id"]] = log
        elif action == "update":
            expected_logs[log_id] = owner_records.patch("logs", log_id, notes=str(step)).json
        else:
            owner_records.delete("logs", expected_logs.pop(log_id)["id"])
    replica.pull_all_pages()

    assert replica.logs == expected_logs


def test_pulls_during_concurrent_writes_miss_nothing(owner_records):
    replica = LogReplica(owner_records)

    with ThreadPoolExecutor(4) as executor:
        writes = [executor.submit(owner_records.create, "logs") for _ in range(40)]
        while not all(write.done() for write in writes):
            replica.pull_page()
    replica.pull_all_pages()

    assert set(replica.logs) == {write.result()["id"] for write in writes}
