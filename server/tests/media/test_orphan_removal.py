from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from hayloft.media.storage import get_household_directory, get_image_path, get_media_directory
from hayloft.media.tasks import MIN_ORPHAN_AGE, remove_orphaned_media
from tests.support.factories import PhotoFactory
from tests.support.images import store_test_image

pytestmark = pytest.mark.usefixtures("app")


def run_after_minimum_age():
    with time_machine.travel(MIN_ORPHAN_AGE + timedelta(minutes=1)):
        remove_orphaned_media()


def list_file_names(household):
    return {path.name for path in get_household_directory(household.id).iterdir()}


def test_only_referenced_files_remain(household):
    photo = PhotoFactory(household=household, key=store_test_image(household.id))
    store_test_image(household.id)
    (get_household_directory(household.id) / f"{uuid4()}.tmp").touch()

    run_after_minimum_age()

    assert list_file_names(household) == {f"{photo.key}.full.jpg", f"{photo.key}.thumbnail.jpg"}


def test_recent_orphan_remains(household):
    key = store_test_image(household.id)

    remove_orphaned_media()

    assert get_image_path(household.id, key).exists()


def test_directory_of_a_deleted_household_is_removed():
    household_id = uuid4()
    store_test_image(household_id)

    run_after_minimum_age()

    assert not get_household_directory(household_id).exists()


def test_unrelated_directory_remains():
    directory = get_media_directory() / "lost+found"
    directory.mkdir()

    run_after_minimum_age()

    assert directory.exists()
