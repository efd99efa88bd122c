"""Factories that commit rows directly, without going through the API."""

from datetime import date, timedelta
from uuid import uuid4

from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory
from factory.alchemy import SQLAlchemyModelFactory

from hayloft.accounts.models import User
from hayloft.alert_resolutions.models import AlertResolution
from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Household, Membership
from hayloft.invites.codes import generate_code
from hayloft.invites.models import Invite
from hayloft.logs.models import LogEntry
from hayloft.milestones.models import Milestone
from hayloft.photos.models import Photo
from hayloft.rabbits.models import Rabbit
from hayloft.reminders.models import Reminder, ReminderEvent
from hayloft.vet_contacts.models import VetContact
from hayloft.vet_records.models import VetRecord


class BaseFactory(SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class UserFactory(BaseFactory):
    class Meta:
        model = User

    email = Sequence(lambda index: f"user{index}@hayloft.test")
    email_verified = True
    password_hash = "unusable"
    display_name = "Alex"


class HouseholdFactory(BaseFactory):
    class Meta:
        model = Household

    id = LazyFunction(uuid4)
    name = "Burrow"
    time_zone = "Europe/Berlin"


class MembershipFactory(BaseFactory):
    class Meta:
        model = Membership

    class Params:
        household = SubFactory(HouseholdFactory)
        user = SubFactory(UserFactory)

    household_id = SelfAttribute("household.id")
    user_id = SelfAttribute("user.id")
    role = "caregiver"
    revision = 1


class SyncedFactory(BaseFactory):
    """Takes `household` or `household_id`. With neither, it creates a household."""

    class Params:
        household = None

    id = LazyFunction(uuid4)
    household_id = LazyAttribute(lambda row: (row.household or HouseholdFactory()).id)
    revision = 1
    created_at = LazyFunction(get_current_time)
    updated_at = SelfAttribute("created_at")


class InviteFactory(SyncedFactory):
    class Meta:
        model = Invite

    code = LazyFunction(generate_code)
    role = "caregiver"
    expires_at = LazyAttribute(lambda invite: invite.created_at + timedelta(days=7))


class RabbitFactory(SyncedFactory):
    class Meta:
        model = Rabbit

    name = "Clover"


class VetContactFactory(SyncedFactory):
    class Meta:
        model = VetContact

    kind = "regular"
    name = "Meadow Lane Vets"
    phone = "+1 202 555 0142"


class RabbitRecordFactory(SyncedFactory):
    class Params:
        rabbit = SubFactory(RabbitFactory, household=SelfAttribute("..household"))

    household_id = SelfAttribute("rabbit.household_id")
    rabbit_id = SelfAttribute("rabbit.id")


class LogEntryFactory(RabbitRecordFactory):
    class Meta:
        model = LogEntry

    type = "hay"
    at = SelfAttribute("created_at")
    data = LazyFunction(lambda: {"level": "refilled"})


class VetRecordFactory(RabbitRecordFactory):
    class Meta:
        model = VetRecord

    date = date(2027, 1, 8)


class PhotoFactory(RabbitRecordFactory):
    class Meta:
        model = Photo

    key = LazyFunction(uuid4)
    taken_at = SelfAttribute("created_at")


class MilestoneFactory(RabbitRecordFactory):
    class Meta:
        model = Milestone

    title = "Came home"
    category = "gotchaDay"
    date = date(2024, 5, 4)


class AlertResolutionFactory(RabbitRecordFactory):
    class Meta:
        model = AlertResolution

    log_id = LazyFunction(uuid4)
    at = SelfAttribute("created_at")


class ReminderFactory(SyncedFactory):
    class Meta:
        model = Reminder

    class Params:
        rabbit = SubFactory(RabbitFactory, household=SelfAttribute("..household"))

    household_id = SelfAttribute("rabbit.household_id")
    rabbit_ids = LazyAttribute(lambda reminder: [reminder.rabbit.id])
    title = "Breakfast"
    category = "meal"
    start_at = SelfAttribute("created_at")
    repeat = LazyFunction(lambda: {"kind": "daily"})
    next_due_at = SelfAttribute("start_at")
    active = True


class ReminderEventFactory(SyncedFactory):
    class Meta:
        model = ReminderEvent

    class Params:
        reminder = SubFactory(ReminderFactory, household=SelfAttribute("..household"))

    household_id = SelfAttribute("reminder.household_id")
    reminder_id = SelfAttribute("reminder.id")
    action = "completed"
    due_at = SelfAttribute("reminder.start_at")
    at = SelfAttribute("due_at")
