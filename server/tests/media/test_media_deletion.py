import pytest

from hayloft.media.storage import get_household_directory, get_image_path
from tests.support.factories import (
    HouseholdFactory,
    MilestoneFactory,
    PhotoFactory,
    RabbitFactory,
    VetRecordFactory,
)
from tests.support.images import store_test_image


@pytest.fixture
def key(household):
    return store_test_image(household.id)


def list_files(household):
    return list(get_household_directory(household.id).iterdir())


@pytest.mark.parametrize(
    ("path", "create_record"),
    [
        ("photos", lambda household, key: PhotoFactory(household=household, key=key)),
        ("rabbits", lambda household, key: RabbitFactory(household=household, photo_key=key)),
        ("milestones", lambda household, key: MilestoneFactory(household=household, photo_key=key)),
        (
            "vet-records",
            lambda household, key: VetRecordFactory(household=household, attachment_keys=[key]),
        ),
    ],
)
def test_deleting_a_record_deletes_its_files(owner_client, household, key, path, create_record):
    record = create_record(household, key)

    owner_client.delete(f"/households/{household.id}/{path}/{record.id}")

    assert list_files(household) == []


def test_deleting_a_rabbit_deletes_the_files_of_its_records(owner_client, household, rabbit, key):
    PhotoFactory(rabbit=rabbit, key=key)

    owner_client.delete(f"/households/{household.id}/rabbits/{rabbit.id}")

    assert list_files(household) == []


def test_deleting_a_record_keeps_a_file_that_another_record_names(owner_client, household, key):
    photo = PhotoFactory(household=household, key=key)
    MilestoneFactory(household=household, photo_key=key)

    owner_client.delete(f"/households/{household.id}/photos/{photo.id}")

    assert get_image_path(household.id, key).exists()


def test_deleting_a_record_keeps_a_file_that_awaits_its_record(owner_client, household, key):
    photo = PhotoFactory(household=household)

    owner_client.delete(f"/households/{household.id}/photos/{photo.id}")

    assert get_image_path(household.id, key).exists()


def test_deleting_a_record_keeps_the_file_of_another_household(owner_client, household):
    other_household = HouseholdFactory()
    other_key = store_test_image(other_household.id)
    photo = PhotoFactory(household=household, key=other_key)

    owner_client.delete(f"/households/{household.id}/photos/{photo.id}")

    assert get_image_path(other_household.id, other_key).exists()


@pytest.mark.usefixtures("key")
@pytest.mark.parametrize("path", ["/households/{id}", "/me"], ids=["household", "sole member"])
def test_deleting_a_household_deletes_its_directory(owner_client, household, path):
    owner_client.delete(path.format(id=household.id))

    assert not get_household_directory(household.id).exists()
