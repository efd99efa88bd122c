from functools import partial

import pytest
from sqlalchemy import func, select

from hayloft.accounts.models import User, UserSession
from hayloft.article_notes.models import ArticleNote
from hayloft.extensions import db
from hayloft.households.models import Household
from hayloft.mail.models import OutgoingMail
from hayloft.push.models import PushToken
from tests.support.concurrency import send_concurrently
from tests.support.factories import LogEntryFactory


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


@pytest.mark.parametrize("model", [User, UserSession, PushToken, ArticleNote, OutgoingMail])
def test_deletion_erases_personal_rows(outsider_client, model):
    note = {"text": "More hay", "updatedAt": "2026-01-01T00:00:00Z"}
    outsider_client.put("/me/article-notes/diet", json=note)
    outsider_client.post("/push/register", json={"token": "device-1", "platform": "ios"})

    outsider_client.delete("/me")

    assert count_rows(model) == 0


def test_deletion_sends_a_confirmation(outsider_client, outsider, services):
    outsider_client.delete("/me")

    (message,) = services.mail_transport.messages
    assert (message.recipients, message.subject) == (
        [outsider.email],
        "Your Hayloft account has been deleted",
    )


def test_concurrent_deletions_send_one_confirmation(caregiver_client, household, services):
    delete_account = partial(caregiver_client.delete, "/me")

    send_concurrently(household, delete_account, delete_account)

    assert len(services.mail_transport.messages) == 1


def test_deletion_removes_a_household_with_no_other_member(owner_client):
    response = owner_client.delete("/me")

    assert (response.status_code, count_rows(Household)) == (204, 0)


@pytest.mark.usefixtures("caregiver")
def test_last_owner_of_a_shared_household_cannot_delete_the_account(owner_client, services):
    response = owner_client.delete("/me")

    assert (response.status_code, response.json["error"]["code"]) == (409, "last_owner")
    assert services.mail_transport.messages == []


def test_entries_remain_without_an_author(
    owner_client, caregiver_client, caregiver, rabbit, household_path
):
    LogEntryFactory(rabbit=rabbit, author_id=caregiver.id)
    cursor = owner_client.get(f"{household_path}/sync").json["cursor"]

    caregiver_client.delete("/me")

    page = owner_client.get(f"{household_path}/sync", query_string={"since": cursor}).json
    assert [log["authorId"] for log in page["changes"]["logs"]] == [None]
