from datetime import datetime

import pytest

from hayloft.article_notes.models import ArticleNote
from hayloft.article_notes.routes import MAX_NOTE_COUNT
from hayloft.clock import get_current_time
from hayloft.extensions import db

EARLIER = "2026-01-01T08:00:00.000Z"
LATER = "2026-01-01T09:00:00.000Z"


def save_note(client, text, updated_at=EARLIER, article_id="diet"):
    return client.put(
        f"/me/article-notes/{article_id}", json={"text": text, "updatedAt": updated_at}
    )


def test_saved_note_reaches_another_device(create_client, viewer):
    save_note(create_client(viewer), "Likes basil")

    assert create_client(viewer).get("/me/article-notes").json == [
        {"userId": str(viewer.id), "articleId": "diet", "text": "Likes basil", "updatedAt": EARLIER}
    ]


def test_note_is_hidden_from_other_members(owner_client, viewer_client):
    save_note(viewer_client, "Likes basil")

    assert owner_client.get("/me/article-notes").json == []


def test_later_note_replaces_the_stored_one(owner_client):
    save_note(owner_client, "Likes basil", EARLIER)

    assert save_note(owner_client, "", LATER).json["text"] == ""


def test_earlier_note_loses_to_the_stored_one(owner_client):
    save_note(owner_client, "Likes dill", LATER)

    assert save_note(owner_client, "Likes basil", EARLIER).json["text"] == "Likes dill"


def test_future_updated_at_is_capped(owner_client):
    note = save_note(owner_client, "Likes basil", "2199-01-01T00:00:00Z").json

    assert datetime.fromisoformat(note["updatedAt"]) <= get_current_time()


@pytest.mark.parametrize(
    ("article_id", "text", "expected_field"),
    [("diet", "n" * 5001, "text"), ("a%00b", "Note", "articleId"), ("a" * 65, "Note", "articleId")],
    ids=["long text", "NUL in id", "long id"],
)
def test_invalid_note_gets_422_naming_the_field(owner_client, article_id, text, expected_field):
    response = save_note(owner_client, text, article_id=article_id)

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, [expected_field])


@pytest.mark.parametrize(("article_id", "expected_status"), [("new", 422), ("article-0", 200)])
def test_note_limit_applies_only_to_new_notes(owner_client, owner, article_id, expected_status):
    db.session.add_all(
        ArticleNote(user_id=owner.id, article_id=f"article-{index}", text="", updated_at=EARLIER)
        for index in range(MAX_NOTE_COUNT)
    )
    db.session.commit()

    assert save_note(owner_client, "Note", LATER, article_id).status_code == expected_status
