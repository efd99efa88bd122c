from datetime import datetime

from marshmallow import ValidationError, fields

from hayloft.api.fields import Choice, Instant
from hayloft.api.schemas import BaseSchema
from hayloft.households.models import Role
from hayloft.records.schemas import SyncedSchema


def validate_access_expiry(role: str, access_expires_at: datetime | None) -> None:
    if role == Role.OWNER and access_expires_at is not None:
        raise ValidationError("Must be null for an owner.", "accessExpiresAt")


class MemberUpdateSchema(BaseSchema):
    role = Choice(Role)
    access_expires_at = Instant(allow_none=True)


class MemberSchema(SyncedSchema, MemberUpdateSchema):
    user_id = fields.UUID()
    display_name = fields.String()
    joined_at = Instant()
