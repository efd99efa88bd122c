"""Periodic removal of the files that no record names."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task

from hayloft.clock import get_current_time
from hayloft.extensions import db
from hayloft.households.models import Household
from hayloft.media.references import list_referenced_keys
from hayloft.media.storage import get_household_directory, list_stored_household_ids

# A recent file can still gain a record, as when a phone resends one after a database restore.
MIN_ORPHAN_AGE = timedelta(days=7)


@shared_task
def remove_orphaned_media() -> None:
    for household_id in list_stored_household_ids():
        # A concurrent deletion can remove a listed file or directory.
        with suppress(FileNotFoundError):
            _remove_household_orphans(household_id)


def _remove_household_orphans(household_id: UUID) -> None:
    directory = get_household_directory(household_id)
    referenced_keys = {str(key) for key in list_referenced_keys(household_id)}
    cutoff_timestamp = (get_current_time() - MIN_ORPHAN_AGE).timestamp()
    for path in directory.iterdir():
        key = path.name.partition(".")[0]
        if key not in referenced_keys and path.stat().st_mtime < cutoff_timestamp:
            path.unlink()
    if db.session.get(Household, household_id) is None and not any(directory.iterdir()):
        directory.rmdir()
