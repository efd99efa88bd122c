from typing import ClassVar

from marshmallow import fields

from hayloft.api.fields import Choice, Instant, Text, TimeZone
from hayloft.api.schemas import BaseSchema, BodySchema, ResponseSchema
from hayloft.households.models import Role
from hayloft.records.schemas import PartialSchema, SyncedSchema


class HouseholdFields(BaseSchema):
    name = Text(min_length=1, max_length=40, required=True)
    time_zone = TimeZone(required=True)


class HouseholdSchema(SyncedSchema, HouseholdFields):
    created_by = fields.UUID(allow_none=True)


class HouseholdCreateSchema(BodySchema, HouseholdFields):
    read_only_keys: ClassVar = {"createdBy", "createdAt", "updatedAt"}

    id = fields.UUID(required=True)


class HouseholdUpdateSchema(PartialSchema, BodySchema, HouseholdFields):
    read_only_keys: ClassVar = {"id", "householdId", "createdBy", "createdAt"}

    updated_at = Instant()


class HouseholdSummarySchema(ResponseSchema):
    """A household as one member sees it. Dumps a Membership."""

    id = fields.UUID(attribute="household_id")
    name = fields.String(attribute="household.name")
    time_zone = TimeZone(attribute="household.time_zone")
    role = Choice(Role)
    access_expires_at = Instant(allow_none=True)
