from typing import Any, ClassVar
from uuid import uuid4

from marshmallow import ValidationError, fields, validate, validates_schema

from hayloft.api.fields import MAX_EMAIL_LENGTH, MAX_LABEL_LENGTH, Choice, Instant, Text
from hayloft.api.schemas import BaseSchema, BodySchema
from hayloft.clock import get_current_time
from hayloft.households.models import Role
from hayloft.invites.models import InviteStatus
from hayloft.members.schemas import validate_access_expiry
from hayloft.records.schemas import SyncedSchema


class InviteFields(BaseSchema):
    role = Choice(Role, required=True)
    access_expires_at = Instant(allow_none=True)


class InviteSchema(SyncedSchema, InviteFields):
    code = fields.String()
    status = Choice(InviteStatus)
    expires_at = Instant()
    created_by = fields.UUID(allow_none=True)
    used_by = fields.UUID(allow_none=True)


class InviteCreateSchema(BodySchema, InviteFields):
    read_only_keys: ClassVar = {"householdId", "createdBy", "createdAt", "updatedAt"}

    id = fields.UUID(load_default=uuid4, metadata={"description": "Generated when omitted."})
    email = Text(
        max_length=MAX_EMAIL_LENGTH,
        validate=validate.Email(),
        allow_none=True,
        metadata={"description": "An address to mail the code to.", "format": "email"},
    )

    @validates_schema
    def validate_access_expires_at(self, invite: dict[str, Any], **_kwargs: Any) -> None:
        access_expires_at = invite.get("access_expires_at")
        validate_access_expiry(invite["role"], access_expires_at)
        if access_expires_at and access_expires_at <= get_current_time():
            raise ValidationError("Must be in the future.", "accessExpiresAt")


class JoinRequestSchema(BaseSchema):
    code = Text(max_length=MAX_LABEL_LENGTH, required=True)
