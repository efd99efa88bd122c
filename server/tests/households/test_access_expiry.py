from datetime import UTC, datetime, timedelta

import pytest

from hayloft.extensions import db
from hayloft.members.service import remove_expired_members
from tests.support.records import PAST, RecordClient, join_household
from tests.support.responses import get_error, list_invalid_fields

EXPIRES_AT = datetime(2027, 1, 16, 23, tzinfo=UTC)
MINUTE = timedelta(minutes=1)
GRACE_PERIOD = timedelta(days=2)

pytestmark = pytest.mark.time_machine(EXPIRES_AT - timedelta(days=3))


@pytest.fixture
def sitter(add_member):
    return add_member("caregiver", access_expires_at=EXPIRES_AT)


@pytest.fixture
def sitter_records(create_client, sitter, rabbit):
    return RecordClient(create_client(sitter), rabbit)


@pytest.fixture
def sitter_code(post_invite):
    return post_invite(accessExpiresAt=EXPIRES_AT.isoformat()).json["code"]


def run_expiry_job():
    remove_expired_members()
    db.session.commit()


def test_invite_passes_its_end_date_to_the_member(sitter_code, outsider_client):
    summary = join_household(outsider_client, sitter_code).json

    assert summary["accessExpiresAt"] == "2027-01-16T23:00:00.000Z"


def test_code_expires_with_the_access_that_it_grants(sitter_code, outsider_client, time_machine):
    time_machine.move_to(EXPIRES_AT)

    assert get_error(join_household(outsider_client, sitter_code)) == (404, "invite_not_valid")


@pytest.mark.parametrize(
    "fields",
    [{"role": "owner", "accessExpiresAt": EXPIRES_AT.isoformat()}, {"accessExpiresAt": PAST}],
)
def test_invite_refuses_an_impossible_end_date(post_invite, fields):
    assert list_invalid_fields(post_invite(**fields)) == ["accessExpiresAt"]


def test_owners_access_cannot_expire(owner_client, get_member_path, owner):
    body = {"accessExpiresAt": EXPIRES_AT.isoformat()}

    response = owner_client.patch(get_member_path(owner), json=body)

    assert list_invalid_fields(response) == ["accessExpiresAt"]


def test_promotion_to_owner_clears_the_end_date(owner_client, get_member_path, sitter):
    member = owner_client.patch(get_member_path(sitter), json={"role": "owner"}).json

    assert member["accessExpiresAt"] is None


def test_expired_sitter_cannot_sync(sitter_records, time_machine):
    time_machine.move_to(EXPIRES_AT)

    assert get_error(sitter_records.get_page()) == (403, "not_a_member")


@pytest.mark.parametrize(
    ("key", "created_at", "sent_at", "expected_status"),
    [
        ("logs", EXPIRES_AT - MINUTE, EXPIRES_AT + GRACE_PERIOD - MINUTE, 201),
        ("reminderEvents", EXPIRES_AT - MINUTE, EXPIRES_AT + GRACE_PERIOD - MINUTE, 201),
        ("logs", EXPIRES_AT - MINUTE, EXPIRES_AT + GRACE_PERIOD, 403),
        ("logs", EXPIRES_AT, EXPIRES_AT + MINUTE, 403),
        ("milestones", EXPIRES_AT - MINUTE, EXPIRES_AT + MINUTE, 403),
    ],
)
def test_grace_period_covers_logs_and_events_created_before_expiry(
    sitter_records, owner_records, time_machine, key, created_at, sent_at, expected_status
):
    body = owner_records.build_body(key, createdAt=created_at.isoformat())
    time_machine.move_to(sent_at)

    assert sitter_records.post(key, **body).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "updated_at", "expected_status"),
    [
        ("logs", EXPIRES_AT - MINUTE, 200),
        ("logs", EXPIRES_AT, 403),
        ("vetRecords", EXPIRES_AT - MINUTE, 403),
    ],
)
def test_grace_period_covers_log_edits_made_before_expiry(
    sitter_records, time_machine, key, updated_at, expected_status
):
    record = sitter_records.create(key)
    time_machine.move_to(EXPIRES_AT + MINUTE)

    response = sitter_records.patch(
        key, record["id"], notes="Corrected", updatedAt=updated_at.isoformat()
    )

    assert response.status_code == expected_status


def test_replay_in_the_grace_period_succeeds(sitter_records, time_machine):
    log = sitter_records.create("logs")
    time_machine.move_to(EXPIRES_AT)

    assert sitter_records.post("logs", **log).status_code == 200


def test_replay_in_the_grace_period_does_not_reveal_another_members_log(
    sitter_records, owner_records, time_machine
):
    log = owner_records.create("logs")
    time_machine.move_to(EXPIRES_AT)

    assert get_error(sitter_records.post("logs", **log)) == (403, "not_a_member")


def test_owner_can_extend_expired_access(
    owner_client, get_member_path, sitter, sitter_records, time_machine
):
    time_machine.move_to(EXPIRES_AT)

    owner_client.patch(get_member_path(sitter), json={"accessExpiresAt": None})

    assert sitter_records.get_page().status_code == 200


def test_expired_sitter_can_join_with_a_new_code(sitter_records, post_invite, time_machine):
    time_machine.move_to(EXPIRES_AT)

    summary = join_household(sitter_records.client, post_invite(role="viewer").json["code"]).json

    assert (summary["role"], summary["accessExpiresAt"]) == ("viewer", None)


def test_job_unassigns_an_expired_sitter(owner_records, sitter, time_machine):
    owner_records.create("reminders", assigneeId=sitter.id)
    time_machine.move_to(EXPIRES_AT)

    run_expiry_job()

    assert owner_records.list_changes("reminders")[0]["assigneeId"] is None


@pytest.mark.parametrize(
    ("elapsed", "is_removed"), [(GRACE_PERIOD - MINUTE, False), (GRACE_PERIOD, True)]
)
def test_job_removes_a_sitter_after_the_grace_period(
    owner_records, sitter, time_machine, elapsed, is_removed
):
    time_machine.move_to(EXPIRES_AT + elapsed)

    run_expiry_job()

    assert (str(sitter.id) in owner_records.list_deleted_ids()) is is_removed
