import json
from datetime import datetime, timedelta
from pathlib import Path

import pytest

from hayloft.alerts.urgent_signs import URGENT_TAG_LABELS, is_urgent_log
from hayloft.clock import get_current_time
from hayloft.extensions import db
from tests.support.factories import VetContactFactory
from tests.support.logs import build_feeding_log

VECTORS = json.loads((Path(__file__).parents[3] / "fixtures/urgent-logs.json").read_bytes())


@pytest.fixture
def create_log(caregiver_client, household_path, rabbit):
    def post_log(appetite, **overrides):
        log = build_feeding_log(rabbit.id, appetite, **overrides)
        return caregiver_client.post(f"{household_path}/logs", json=log).json["id"]

    return post_log


@pytest.fixture
def update_log(caregiver_client, household_path):
    def patch_log(log_id, **changes):
        body = changes | {"updatedAt": get_current_time().isoformat()}
        return caregiver_client.patch(f"{household_path}/logs/{log_id}", json=body).json["id"]

    return patch_log


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_is_urgent_log_matches_the_shared_vector(vector):
    log = vector["log"]
    at, created_at = datetime.fromisoformat(log["at"]), datetime.fromisoformat(log["createdAt"])

    assert is_urgent_log(log["data"], at, created_at) is vector["expected"]


def test_shared_vectors_cover_every_urgent_tag():
    tags = {tag for vector in VECTORS for tag in vector["log"]["data"].get("tags", [])}

    assert tags >= URGENT_TAG_LABELS.keys()


@pytest.mark.usefixtures("outsider")
def test_urgent_log_is_mailed_to_the_other_members(create_log, messages, owner, viewer):
    create_log("none")

    assert {message.recipients[0] for message in messages} == {owner.email, viewer.email}


@pytest.mark.parametrize(
    "expected_text",
    [
        "Sam logged an urgent sign for Clover.",
        "What was logged: Ate none of a meal",
        "Notes: Refused basil",
        "Your vet: Meadow Lane Vets, +1 202 555 0142",
    ],
)
def test_alert_mail_contains(create_log, messages, household, expected_text):
    VetContactFactory(household=household)

    create_log("none", notes="Refused basil")

    assert expected_text in messages[0].body


def test_routine_log_is_not_mailed(create_log, messages):
    create_log("all")

    assert messages == []


def test_old_backdated_log_is_not_mailed(create_log, messages):
    create_log("none", at=(get_current_time() - timedelta(days=2)).isoformat())

    assert messages == []


def test_replayed_create_is_not_mailed_again(create_log, messages):
    log_id = create_log("none")

    create_log("none", id=log_id)

    assert len(messages) == 1


def test_edit_of_an_urgent_log_is_not_mailed_again(create_log, update_log, messages):
    update_log(create_log("none"), notes="Refused basil")

    assert len(messages) == 1


def test_edit_that_makes_a_log_urgent_is_mailed(create_log, update_log, messages):
    update_log(create_log("all"), data={"appetite": "none"})

    assert len(messages) == 1


@pytest.mark.parametrize("flag", ["email_verified", "alert_mail_enabled"])
def test_alert_mail_requires_the_user_flag(create_log, messages, owner, flag):
    setattr(owner, flag, False)
    db.session.commit()

    create_log("none")

    assert messages == []


def test_expired_member_is_not_mailed(create_log, messages, add_member, owner):
    add_member("viewer", access_expires_at=get_current_time() - timedelta(minutes=1))

    create_log("none")

    assert [message.recipients for message in messages] == [[owner.email]]
