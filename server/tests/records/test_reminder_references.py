from uuid import uuid4

from tests.support.factories import RabbitFactory
from tests.support.responses import get_error, list_invalid_fields


def test_rabbit_of_another_household_is_refused(owner_records, rabbit):
    response = owner_records.post("reminders", rabbitIds=[rabbit.id, RabbitFactory().id])

    assert list_invalid_fields(response) == ["rabbitIds"]


def test_duplicate_rabbit_is_stored_once(owner_records, rabbit):
    reminder = owner_records.create("reminders", rabbitIds=[rabbit.id, rabbit.id])

    assert reminder["rabbitIds"] == [str(rabbit.id)]


def test_deleted_rabbit_is_dropped_from_a_queued_reminder(owner_records, rabbit):
    pepper = owner_records.create("rabbits", name="Pepper")
    owner_records.delete("rabbits", rabbit.id)

    reminder = owner_records.create("reminders", rabbitIds=[rabbit.id, pepper["id"]])

    assert reminder["rabbitIds"] == [pepper["id"]]


def test_reminder_for_only_deleted_rabbits_returns_410(owner_records, rabbit):
    owner_records.delete("rabbits", rabbit.id)

    assert get_error(owner_records.post("reminders")) == (410, "record_deleted")


def test_caregiver_can_be_assigned(owner_records, caregiver):
    reminder = owner_records.create("reminders", assigneeId=caregiver.id)

    assert reminder["assigneeId"] == str(caregiver.id)


def test_non_member_cannot_be_assigned(owner_records, outsider):
    response = owner_records.post("reminders", assigneeId=outsider.id)

    assert list_invalid_fields(response) == ["assigneeId"]


def test_edit_cannot_assign_an_unknown_user(owner_records):
    reminder = owner_records.create("reminders")

    response = owner_records.patch("reminders", reminder["id"], assigneeId=uuid4())

    assert list_invalid_fields(response) == ["assigneeId"]


def test_reminder_assigned_to_a_viewer_is_saved_unassigned(owner_records, viewer):
    assert owner_records.create("reminders", assigneeId=viewer.id)["assigneeId"] is None


def test_reminder_assigned_to_a_former_member_is_saved_unassigned(
    owner_records, owner_client, household_path, caregiver
):
    owner_client.delete(f"{household_path}/members/{caregiver.id}")

    assert owner_records.create("reminders", assigneeId=caregiver.id)["assigneeId"] is None
