"""HTTP and Socket.IO clients for a running server."""

from urllib.parse import urljoin
from uuid import uuid4

import requests
import socketio

from tests.support.account_pages import exchange_code, submit_registration
from tests.support.logs import build_feeding_log
from tests.support.processes import TIMEOUT_SECONDS, wait_until

# The app's own request timeout.
REQUEST_TIMEOUT_SECONDS = 15


class RemoteClient(requests.Session):
    """Like Flask's test client, it takes paths and does not follow redirects."""

    def __init__(self, base_url, token=None):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False
        self.headers["Connection"] = "close"
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def request(self, method, url, **options):
        options |= {"allow_redirects": False, "timeout": REQUEST_TIMEOUT_SECONDS}
        return super().request(method, urljoin(self.base_url, url), **options)


class RemoteSocket:
    def __init__(self, base_url, token):
        self.events = []
        self._client = socketio.Client(
            reconnection=False, handle_sigint=False, request_timeout=TIMEOUT_SECONDS
        )
        self._client.on("*", lambda name, payload: self.events.append((name, payload)))
        self._client.connect(
            base_url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def has_received(self, name, payload):
        return (name, payload) in self.events

    def wait_for_event(self, name, payload):
        return wait_until(lambda: self.has_received(name, payload), f"the event {name} {payload}")

    def close(self):
        self._client.disconnect()


class RemoteHousehold:
    """A newly registered owner with a household and one rabbit."""

    def __init__(self, base_url):
        self.id, self.rabbit_id = str(uuid4()), str(uuid4())
        self.path = f"/households/{self.id}"
        self.email = f"{uuid4().hex}@hayloft.test"
        browser = RemoteClient(base_url)
        redirect = submit_registration(browser, email=self.email)
        self.token = exchange_code(browser, redirect).json()["access_token"]
        client = self.create_client(base_url)
        client.post("/households", json={"id": self.id, "name": "Burrow", "timeZone": "UTC"})
        client.post(
            f"{self.path}/rabbits", json={"id": self.rabbit_id, "name": "Zoë"}
        ).raise_for_status()

    def create_client(self, base_url):
        return RemoteClient(base_url, self.token)

    def create_log(self, base_url, **overrides):
        """Return the id of a new log, or raise RequestException if it is not acknowledged."""
        log = build_feeding_log(self.rabbit_id, **overrides)
        self.create_client(base_url).post(f"{self.path}/logs", json=log).raise_for_status()
        return log["id"]

    def request_sync_page(self, base_url, cursor):
        return self.create_client(base_url).get(f"{self.path}/sync", params={"since": cursor})

    def pull_log_ids(self, base_url, cursor=None):
        """Return the ids of the logs that changed since `cursor`, and the next cursor."""
        log_ids = []
        while True:
            page = self.request_sync_page(base_url, cursor).json()
            log_ids += [log["id"] for log in page["changes"]["logs"]]
            cursor = page["cursor"]
            if not page["hasMore"]:
                return log_ids, cursor
