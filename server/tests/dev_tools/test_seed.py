from datetime import UTC, datetime

import pytest
from sqlalchemy import func, select

from dev.accounts import OWNER_EMAIL
from dev.seed.household import seed_database
from hayloft.accounts.service import find_user_by_email
from hayloft.extensions import db
from hayloft.logs.models import LogEntry
from hayloft.rabbits.models import Rabbit
from hayloft.records.registry import COLLECTIONS
from tests.support.records import RecordClient

pytestmark = pytest.mark.usefixtures("app")


def test_seeded_records_pass_the_apis_validation(create_client):
    seed_database("Europe/Berlin")

    owner_client = create_client(find_user_by_email(OWNER_EMAIL))
    pages = RecordClient(owner_client, db.session.scalar(select(Rabbit))).list_pages()
    loaded_records = [
        schema.load(record)
        for key, schema in {item.key: item.create_schema() for item in COLLECTIONS}.items()
        for page in pages
        for record in page["changes"][key]
    ]
    assert len(loaded_records) > 1000


def test_seeding_twice_adds_nothing():
    seed_database("UTC")
    log_count = db.session.scalar(select(func.count(LogEntry.id)))

    seed_database("UTC")

    assert db.session.scalar(select(func.count(LogEntry.id))) == log_count


def test_no_log_is_in_the_future_just_after_midnight(time_machine):
    now = datetime(2027, 3, 28, 0, 5, tzinfo=UTC)
    time_machine.move_to(now, tick=False)

    seed_database("UTC")

    assert db.session.scalar(select(func.max(LogEntry.at))) <= now
