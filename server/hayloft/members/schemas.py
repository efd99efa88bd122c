from datetime import datetime
from typing import ClassVar

from marshmallow import ValidationError, fields

from hayloft.api.fields import Choice, Instant
from hayloft.api.schemas import BaseSchema, BodySchema
from hayloft.households.models import Role
from hayloft.records.schemas import SyncedSchema


def validate_access_expiry(role: str, access_expires_at: datetime | None) -> None:
    if role == Role.OWNER and access_expires_at is not None:
        raise ValidationError("Must be null for an owner.", "accessExpiresAt")


class MemberFields(BaseSchema):
    role = Choice(Role)
    access_expires_at = Instant(allow_none=True)


class MemberSchema(SyncedSchema, MemberFields):
    user_id = fields.UUID()
    display_name = fields.String()
    joined_at = Instant()


class MemberUpdateSchema(BodySchema, MemberFields):
    read_only_keys: ClassVar = {
        "id",
        "householdId",
        "userId",
        "displayName",
        "joinedAt",
        "createdAt",
        "updatedAt",
    }
