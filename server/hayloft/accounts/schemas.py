from typing import ClassVar

from marshmallow import fields

from hayloft.accounts.models import MAX_DISPLAY_NAME_LENGTH, User
from hayloft.api.fields import Boolean, Choice, Instant, Text
from hayloft.api.schemas import BodySchema, ResponseSchema
from hayloft.households.schemas import HouseholdSummarySchema
from hayloft.households.service import list_household_summaries


class AccountUpdateSchema(BodySchema):
    # `email` is refused instead, so that an attempt to change it does not appear to succeed.
    read_only_keys: ClassVar = {"id", "createdAt", "updatedAt"}

    display_name = Text(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)
    weight_unit = Choice(["g", "kg", "lbOz"])
    temperature_unit = Choice(["celsius", "fahrenheit"])
    reminder_mail_enabled = Boolean()
    alert_mail_enabled = Boolean()


class AccountSchema(ResponseSchema, AccountUpdateSchema):
    id = fields.UUID()
    email = fields.String()
    email_verified = fields.Boolean()
    created_at = Instant()
    households = fields.List(fields.Nested(HouseholdSummarySchema))

    def get_attribute(self, user: User, attribute: str, default: object) -> object:
        if attribute == "households":
            return list_household_summaries(user.id)
        return super().get_attribute(user, attribute, default)
