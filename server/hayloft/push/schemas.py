from typing import ClassVar

from marshmallow import fields

from hayloft.api.fields import Choice, List, Text
from hayloft.api.schemas import BaseSchema, BodySchema


class PushRegistrationSchema(BodySchema):
    read_only_keys: ClassVar = {"userId", "updatedAt"}

    token = Text(min_length=1, max_length=200, required=True)
    platform = Choice(["ios", "android", "web"], required=True)


class PushPayloadSchema(BaseSchema):
    """Carries ids only. The receiving app syncs, and then reads the record from its cache."""

    type = Choice(["reminderChanged", "urgentAlert"], required=True)
    household_id = fields.UUID(required=True)
    record_id = fields.UUID(required=True)


class PushNotificationSchema(BaseSchema):
    user_ids = List(fields.UUID(), max_items=100, required=True)
    payload = fields.Nested(PushPayloadSchema, required=True)
