from typing import ClassVar

from marshmallow import fields

from hayloft.api.fields import MAX_NOTES_LENGTH, Instant, Text
from hayloft.api.schemas import BodySchema, ResponseSchema


class ArticleNoteUpdateSchema(BodySchema):
    read_only_keys: ClassVar = {"userId", "articleId"}

    text = Text(max_length=MAX_NOTES_LENGTH, required=True)
    updated_at = Instant(required=True)


class ArticleNoteSchema(ResponseSchema, ArticleNoteUpdateSchema):
    user_id = fields.UUID()
    article_id = fields.String()
