"""Who may call each route. A new route must be added to ROUTES or PUBLIC_ROUTES."""

import re
from io import BytesIO
from uuid import uuid4

import pytest

from tests.support.factories import InviteFactory, MembershipFactory, UserFactory
from tests.support.images import encode_image, store_test_image
from tests.support.records import COLLECTIONS_BY_KEY, PAST

CALLERS = ["owner", "author", "caregiver", "viewer", "non-member", "anonymous"]
# "author" is the caregiver who created the target record; "caregiver" is another one.
OWNERS = {"owner"}
AUTHORS = OWNERS | {"author"}
WRITERS = AUTHORS | {"caregiver"}
MEMBERS = WRITERS | {"viewer"}
USERS = MEMBERS | {"non-member"}

PUBLIC_ROUTES = {
    "GET /health",
    "GET /static/{filename}",
    "GET /join/{code}",
    "GET /today/{household_id}",
    "POST /auth/session",
    *(
        f"{method} /auth/{page}"
        for method in ("GET", "POST")
        for page in ("authorize", "register", "forgot-password", "reset-password", "verify-email")
    ),
}

ROUTES = {
    "DELETE /auth/session": USERS,
    "GET /me": USERS,
    "PATCH /me": USERS,
    "DELETE /me": USERS,
    "POST /me/verification-mail": USERS,
    "GET /me/article-notes": USERS,
    "PUT /me/article-notes/{article_id}": USERS,
    "POST /push/register": USERS,
    "POST /push/notify": WRITERS,
    "POST /ocr": USERS,
    "POST /media": WRITERS,
    "GET /media/{key}": MEMBERS,
    "POST /households": USERS,
    "POST /households/join": USERS,
    "PATCH /households/{household_id}": OWNERS,
    "DELETE /households/{household_id}": OWNERS,
    "GET /households/{household_id}/sync": MEMBERS,
    "GET /households/{household_id}/export": OWNERS,
    "POST /households/{household_id}/invites": OWNERS,
    "DELETE /households/{household_id}/invites/{invite_id}": OWNERS,
    "PATCH /households/{household_id}/members/{user_id}": OWNERS,
    "DELETE /households/{household_id}/members/{user_id}": OWNERS,
    "POST /households/{household_id}/rabbits": OWNERS,
    "PATCH /households/{household_id}/rabbits/{record_id}": OWNERS,
    "DELETE /households/{household_id}/rabbits/{record_id}": OWNERS,
    "POST /households/{household_id}/logs": WRITERS,
    "PATCH /households/{household_id}/logs/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/logs/{record_id}": AUTHORS,
    "POST /households/{household_id}/reminders": WRITERS,
    "PATCH /households/{household_id}/reminders/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/reminders/{record_id}": AUTHORS,
    "POST /households/{household_id}/reminder-events": WRITERS,
    "DELETE /households/{household_id}/reminder-events/{record_id}": AUTHORS,
    "POST /households/{household_id}/vet-records": WRITERS,
    "PATCH /households/{household_id}/vet-records/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/vet-records/{record_id}": AUTHORS,
    "POST /households/{household_id}/photos": WRITERS,
    "PATCH /households/{household_id}/photos/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/photos/{record_id}": AUTHORS,
    "POST /households/{household_id}/milestones": WRITERS,
    "PATCH /households/{household_id}/milestones/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/milestones/{record_id}": AUTHORS,
    "POST /households/{household_id}/vet-contacts": WRITERS,
    "PATCH /households/{household_id}/vet-contacts/{record_id}": AUTHORS,
    "DELETE /households/{household_id}/vet-contacts/{record_id}": AUTHORS,
    "POST /households/{household_id}/alert-resolutions": WRITERS,
    "DELETE /households/{household_id}/alert-resolutions/{record_id}": AUTHORS,
}

COLLECTION_KEYS_BY_PATH = {collection.path: key for key, collection in COLLECTIONS_BY_KEY.items()}


def find_collection_key(route):
    return COLLECTION_KEYS_BY_PATH.get(route.removesuffix("/{record_id}").rpartition("/")[2])


@pytest.fixture
def caller_client(caller, client, create_client, add_member, caregiver):
    if caller == "anonymous":
        return client
    if caller == "non-member":
        user = UserFactory()
        MembershipFactory(user=user, role="owner")
        return create_client(user)
    return create_client(caregiver if caller == "author" else add_member(caller))


@pytest.fixture
def path(route, household, viewer, owner_records, caregiver_records):
    key = find_collection_key(route)
    author_records = owner_records if key == "rabbits" else caregiver_records
    return route.split()[1].format(
        household_id=household.id,
        record_id=key and author_records.create(key)["id"],
        invite_id=InviteFactory(household=household).id,
        user_id=viewer.id,
        key=store_test_image(household.id),
        article_id="diet",
    )


@pytest.fixture
def body_arguments(route, household, owner_records):
    if key := find_collection_key(route):
        is_create = route.startswith("POST")
        return {"json": owner_records.build_body(key) if is_create else {"updatedAt": PAST}}
    upload = {"file": (BytesIO(encode_image()), "upload.jpg")}
    payload = {"type": "reminderChanged", "householdId": household.id, "recordId": uuid4()}
    return {
        "PUT /me/article-notes/{article_id}": {"json": {"text": "Hay", "updatedAt": PAST}},
        "POST /push/register": {"json": {"token": "device", "platform": "ios"}},
        "POST /push/notify": {"json": {"userIds": [], "payload": payload}},
        "POST /ocr": {"data": upload},
        "POST /media": {"data": upload | {"householdId": household.id}},
        "POST /households": {"json": {"id": uuid4(), "name": "Warren", "timeZone": "UTC"}},
        "POST /households/join": {"json": {"code": InviteFactory().code}},
        "POST /households/{household_id}/invites": {"json": {"role": "viewer"}},
    }.get(route, {"json": {}})


def test_every_route_is_listed(app):
    registered_routes = {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert registered_routes == PUBLIC_ROUTES | set(ROUTES)


@pytest.mark.parametrize(
    ("route", "caller"),
    [(route, caller) for route in ROUTES for caller in CALLERS if caller in ROUTES[route]],
)
def test_permitted_caller_succeeds(route, caller_client, path, body_arguments):
    response = caller_client.open(path, method=route.split()[0], **body_arguments)

    assert 200 <= response.status_code < 300, response.json


@pytest.mark.parametrize(
    ("route", "caller"),
    [(route, caller) for route in ROUTES for caller in CALLERS if caller not in ROUTES[route]],
)
def test_other_caller_is_refused(route, caller, caller_client, path, body_arguments):
    # A 403 would reveal that the media key exists.
    refusal_status = 404 if route == "GET /media/{key}" else 403

    response = caller_client.open(path, method=route.split()[0], **body_arguments)

    assert response.status_code == (401 if caller == "anonymous" else refusal_status)
