"""Valid request bodies for each collection, and a client for one household's record routes."""

from uuid import uuid4

from hayloft.clock import get_current_time
from hayloft.records.registry import COLLECTIONS

COLLECTIONS_BY_KEY = {collection.key: collection for collection in COLLECTIONS}
EDITABLE_KEYS = [collection.key for collection in COLLECTIONS if collection.update_schema]

PAST = "2025-06-01T06:00:00.000Z"

REQUIRED_FIELDS: dict[str, dict[str, object]] = {
    "rabbits": {"name": "Clover"},
    "logs": {"type": "hay", "at": PAST, "data": {"level": "refilled"}},
    "reminders": {
        "title": "Breakfast",
        "category": "meal",
        "startAt": PAST,
        "repeat": {"kind": "daily"},
    },
    "reminderEvents": {"action": "completed", "dueAt": PAST, "at": PAST},
    "vetRecords": {"date": "2025-06-01"},
    "photos": {"key": "00000000-0000-4000-8000-000000000001", "takenAt": PAST},
    "milestones": {"title": "Came home", "category": "gotchaDay", "date": "2024-05-04"},
    "vetContacts": {"kind": "regular", "name": "Meadow Lane Vets", "phone": "+1 202 555 0142"},
    "alertResolutions": {"logId": "00000000-0000-4000-8000-000000000002", "at": PAST},
}


class RecordClient:
    """Calls the routes of `rabbit`'s household. Records refer to `rabbit` by default."""

    def __init__(self, client, rabbit):
        self.client = client
        self.rabbit_id = str(rabbit.id)
        self.household_path = f"/households/{rabbit.household_id}"

    def build_body(self, key, /, **fields):
        body = {"id": str(uuid4())} | REQUIRED_FIELDS[key] | fields
        if key == "reminders":
            body.setdefault("rabbitIds", [self.rabbit_id])
        elif key == "reminderEvents":
            body["reminderId"] = fields.get("reminderId") or self.create("reminders")["id"]
        elif COLLECTIONS_BY_KEY[key].parent:
            body.setdefault("rabbitId", self.rabbit_id)
        return body

    def post(self, key, /, **fields):
        return self.client.post(self._get_path(key), json=self.build_body(key, **fields))

    def create(self, key, /, **fields):
        response = self.post(key, **fields)
        assert response.status_code == 201, response.json
        return response.json

    def patch(self, key, record_id, /, **changes):
        body = {"updatedAt": get_current_time().isoformat()} | changes
        return self.client.patch(f"{self._get_path(key)}/{record_id}", json=body)

    def delete(self, key, record_id):
        return self.client.delete(f"{self._get_path(key)}/{record_id}")

    def get_page(self, cursor=None):
        return self.client.get(f"{self.household_path}/sync", query_string={"since": cursor})

    def list_pages(self, cursor=None):
        pages = [self.get_page(cursor).json]
        while pages[-1]["hasMore"]:
            pages.append(self.get_page(pages[-1]["cursor"]).json)
        return pages

    def get_latest_cursor(self):
        return self.list_pages()[-1]["cursor"]

    def list_changes(self, key, cursor=None):
        return [record for page in self.list_pages(cursor) for record in page["changes"][key]]

    def list_deleted_ids(self, cursor=None):
        return [
            deletion["id"] for page in self.list_pages(cursor) for deletion in page["deletions"]
        ]

    def _get_path(self, key):
        return f"{self.household_path}/{COLLECTIONS_BY_KEY[key].path}"


def join_household(client, code):
    return client.post("/households/join", json={"code": code})
