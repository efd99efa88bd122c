"""Deletes image files once the deletion of their records has committed."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from uuid import UUID

from hayloft.jobs.after_commit import run_after_commit
from hayloft.media.references import MEDIA_MODELS, list_referenced_keys
from hayloft.media.storage import delete_household_directory, delete_images
from hayloft.records.models import Record


@contextmanager
def release_record_media(record: Record) -> Iterator[None]:
    """Wrap the deletion of `record`, and delete the files that no remaining record names."""
    if not isinstance(record, MEDIA_MODELS):
        yield
        return

    household_id = record.household_id
    previous_keys = list_referenced_keys(household_id)
    yield
    released_keys = previous_keys - list_referenced_keys(household_id)
    run_after_commit(partial(delete_images, household_id, released_keys))


def release_household_media(household_id: UUID) -> None:
    run_after_commit(partial(delete_household_directory, household_id))
