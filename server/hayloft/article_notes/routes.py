"""/me/article-notes."""

import re
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from hayloft.accounts.authentication import get_current_user_id
from hayloft.accounts.blueprint import create_authenticated_blueprint
from hayloft.article_notes.models import ArticleNote
from hayloft.article_notes.schemas import ArticleNoteSchema, ArticleNoteUpdateSchema
from hayloft.clock import cap_at_current_time
from hayloft.extensions import db

ARTICLE_ID_PATTERN = re.compile(r"^[A-Za-z0-9_-]{1,64}$")
ARTICLE_ID_PARAMETER = {
    "in": "path",
    "name": "article_id",
    "schema": {"type": "string", "pattern": ARTICLE_ID_PATTERN.pattern},
}
# The server has no list of articles, so this bounds what one user can store.
MAX_NOTE_COUNT = 200

blueprint = create_authenticated_blueprint("article_notes", "/me/article-notes")


@blueprint.get("")
@blueprint.response(200, ArticleNoteSchema(many=True))
def list_article_notes() -> Sequence[ArticleNote]:
    """List the signed-in user's notes."""
    query = select(ArticleNote).where(ArticleNote.user_id == get_current_user_id())
    return db.session.scalars(query.order_by(ArticleNote.article_id)).all()


@blueprint.put("/<article_id>", parameters=[ARTICLE_ID_PARAMETER])
@blueprint.arguments(ArticleNoteUpdateSchema)
@blueprint.response(200, ArticleNoteSchema)
def save_article_note(body: dict[str, Any], article_id: str) -> ArticleNote:
    """Save a note unless the stored one has a later `updatedAt`, and return the winner."""
    user_id = get_current_user_id()
    _validate_article_id(user_id, article_id)
    updated_at = cap_at_current_time(body["updated_at"])
    values = {"text": body["text"], "updated_at": updated_at}
    db.session.execute(
        insert(ArticleNote)
        .values(user_id=user_id, article_id=article_id, **values)
        .on_conflict_do_update(
            index_elements=[ArticleNote.user_id, ArticleNote.article_id],
            set_=values,
            where=ArticleNote.updated_at <= updated_at,
        )
    )
    note = db.session.get_one(ArticleNote, (user_id, article_id))
    db.session.commit()
    return note


def _validate_article_id(user_id: UUID, article_id: str) -> None:
    if not ARTICLE_ID_PATTERN.fullmatch(article_id):
        raise ValidationError(f"Must match {ARTICLE_ID_PATTERN.pattern}.", "articleId")
    other_note_count = db.session.execute(
        select(func.count()).where(
            ArticleNote.user_id == user_id, ArticleNote.article_id != article_id
        )
    ).scalar_one()
    if other_note_count >= MAX_NOTE_COUNT:
        raise ValidationError(f"A user can have at most {MAX_NOTE_COUNT} notes.", "articleId")
