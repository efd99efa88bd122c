from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta
from uuid import uuid4

from hayloft.clock import get_current_time
from hayloft.production.application import BROKER_OPTIONS
from tests.support.account_pages import exchange_code, find_link, submit_form, submit_sign_in
from tests.support.processes import wait_until
from tests.support.remote_client import RemoteClient
from tests.support.socket_pool import SocketPool


def test_revision_event_crosses_processes(deployment, household, connect_socket):
    socket = connect_socket(deployment.urls[1])

    household.create_log(deployment.urls[0])

    assert socket.wait_for_event("revision", {"householdId": household.id, "revision": 3})


def test_idle_subscription_outlasts_the_read_timeout(deployment, connect_socket):
    connect_socket(deployment.urls[1])

    def has_idle_subscriber():
        subscribers = deployment.list_socket_subscribers()
        return any(
            int(client["idle"]) > BROKER_OPTIONS["socket_timeout"] + 2 for client in subscribers
        )

    assert wait_until(has_idle_subscriber, "an idle subscriber")


def test_sign_out_ends_events_in_another_process(deployment, household, connect_socket):
    browser = RemoteClient(deployment.urls[0])
    token = exchange_code(browser, submit_sign_in(browser, household.email)).json()["access_token"]
    revoked_socket = connect_socket(deployment.urls[1], token)
    live_socket = connect_socket(deployment.urls[1])
    payload = {"householdId": household.id, "revision": 3}

    RemoteClient(deployment.urls[0], token).delete("/auth/session")
    household.create_log(deployment.urls[0])

    live_socket.wait_for_event("revision", payload)
    assert not revoked_socket.has_received("revision", payload)


def test_worker_delivers_a_push_to_a_socket(deployment, household, connect_socket):
    client = household.create_client(deployment.urls[0])
    client.post("/push/register", json={"token": "device-1", "platform": "ios"})
    socket = connect_socket(deployment.urls[1])
    payload = {"type": "reminderChanged", "householdId": household.id, "recordId": str(uuid4())}

    client.post(
        "/push/notify", json={"userIds": [client.get("/me").json()["id"]], "payload": payload}
    )

    assert socket.wait_for_event("push", payload)


def test_pulls_during_concurrent_writes_miss_nothing(deployment, household):
    pulled_ids, cursor, is_final_pull = [], None, False

    with ThreadPoolExecutor(max_workers=8) as executor:
        writes = [executor.submit(household.create_log, url) for url in deployment.urls * 100]
        while not is_final_pull:
            is_final_pull = all(write.done() for write in writes)
            log_ids, cursor = household.pull_log_ids(deployment.urls[0], cursor)
            pulled_ids += log_ids

    assert sorted(pulled_ids) == sorted(write.result() for write in writes)


def test_rate_limit_is_shared_by_processes_and_keyed_by_forwarded_address(deployment):
    def attempt_sign_in(url, address):
        client = RemoteClient(url)
        client.headers["X-Forwarded-For"] = address
        return submit_sign_in(client, "nobody@hayloft.test").status_code

    for _ in range(10):
        attempt_sign_in(deployment.urls[0], "192.0.2.1")

    assert attempt_sign_in(deployment.urls[1], "192.0.2.1") == 429
    assert attempt_sign_in(deployment.urls[1], "192.0.2.2") == 422


def test_log_has_the_request_id(deployment):
    request_id = RemoteClient(deployment.urls[0]).get("/health").headers["X-Request-ID"]

    assert f"[{request_id}] GET /health 200" in deployment.servers[0].read_log()


def test_log_has_no_secrets(deployment, household):
    household.create_client(deployment.urls[0]).get("/join/SECRET23?token=SECRET45")

    log_text = deployment.servers[0].read_log()
    secrets = ["SECRET23", "SECRET45", household.token, household.email]
    assert [secret for secret in secrets if secret in log_text] == []


def test_beat_and_worker_deliver_reminder_mail(deployment, household):
    client = household.create_client(deployment.urls[0])
    text = deployment.inbox.wait_for_text(household.email, "Confirm your email for Hayloft")
    submit_form(client, find_link(text))
    due_at = (get_current_time() - timedelta(hours=2)).isoformat()
    reminder = {
        "id": str(uuid4()),
        "rabbitIds": [household.rabbit_id],
        "title": "Meloxicam",
        "category": "medication",
        "repeat": {"kind": "daily"},
        "startAt": due_at,
        "createdAt": due_at,
    }

    client.post(f"{household.path}/reminders", json=reminder)

    text = deployment.inbox.wait_for_text(household.email, "Not recorded yet: Meloxicam for Zoë")
    assert "Meloxicam for Zoë was due more than an hour ago" in text


def test_one_process_serves_a_write_and_notifies_500_sockets(deployment, household):
    with closing(SocketPool(deployment.urls[0])) as pool:
        for _ in range(500):
            pool.open_socket(household.token)

        household.create_log(deployment.urls[0])

        event = ["revision", {"householdId": household.id, "revision": 3}]
        assert wait_until(lambda: pool.receive_events().count(event) == 500, "500 events")
