import codecs
import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from hayloft.media.storage import get_image_path
from tests.support.factories import (
    InviteFactory,
    LogEntryFactory,
    PhotoFactory,
    RabbitFactory,
    ReminderEventFactory,
    ReminderFactory,
    VetRecordFactory,
)
from tests.support.images import store_test_image


@pytest.fixture
def export_archive(owner_client, household_path):
    return lambda: ZipFile(BytesIO(owner_client.get(f"{household_path}/export").data))


def read_json(archive):
    return json.loads(archive.read("household.json"))


def read_csv(archive, name):
    text = archive.read(f"csv/{name}.csv").decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def list_image_names(archive):
    return [name for name in archive.namelist() if name.startswith("images/")]


def test_json_equals_the_synced_records_without_invites(export_archive, owner_client, household):
    for factory in (InviteFactory, LogEntryFactory, ReminderEventFactory, VetRecordFactory):
        factory(household=household)
    changes = owner_client.get(f"/households/{household.id}/sync").json["changes"]
    del changes["invites"]

    assert read_json(export_archive()) == changes


def test_each_json_table_has_a_csv_file_with_a_byte_order_mark(export_archive):
    archive = export_archive()

    prefixes = {archive.read(f"csv/{name}.csv")[:3] for name in read_json(archive)}

    assert prefixes == {codecs.BOM_UTF8}


def test_records_of_another_household_are_omitted(export_archive):
    LogEntryFactory()

    assert read_json(export_archive())["logs"] == []


def test_rows_of_every_batch_are_exported(export_archive, rabbit, monkeypatch):
    monkeypatch.setattr("hayloft.export.tables.BATCH_SIZE", 2)
    LogEntryFactory.create_batch(5, rabbit=rabbit)

    archive = export_archive()

    assert len(read_json(archive)["logs"]) == len(read_csv(archive, "logs")) == 5


@pytest.mark.parametrize(
    ("notes", "expected_cell"),
    [
        ("=SUM(A1)", "'=SUM(A1)"),
        ('Zoë 🐇 ate "hay",\nthen <b>slept</b>', 'Zoë 🐇 ate "hay",\nthen <b>slept</b>'),
    ],
)
def test_note_stays_text_in_csv(export_archive, rabbit, notes, expected_cell):
    LogEntryFactory(rabbit=rabbit, notes=notes)

    (row,) = read_csv(export_archive(), "logs")

    assert row["notes"] == expected_cell


def test_nested_value_has_its_own_column(export_archive, rabbit):
    LogEntryFactory(rabbit=rabbit, type="hay")
    LogEntryFactory(rabbit=rabbit, type="weight", data={"weightGrams": 1034})

    rows = read_csv(export_archive(), "logs")

    assert {row["type"]: row["data.weightGrams"] for row in rows} == {"hay": "", "weight": "1034"}


def test_ids_are_accompanied_by_names(export_archive, rabbit, caregiver):
    LogEntryFactory(rabbit=rabbit, author_id=caregiver.id)

    (row,) = read_csv(export_archive(), "logs")

    assert (row["rabbitName"], row["authorName"]) == ("Clover", "Sam")


def test_shared_reminder_names_every_rabbit(export_archive, household, rabbit):
    pepper = RabbitFactory(household=household, name="Pepper")
    ReminderFactory(rabbit=rabbit, rabbit_ids=[rabbit.id, pepper.id])

    (row,) = read_csv(export_archive(), "reminders")

    assert row["rabbitNames"] == "Clover; Pepper"


def test_deleted_account_is_named_former_member(export_archive, household):
    ReminderEventFactory(household=household, author_id=None)

    (row,) = read_csv(export_archive(), "reminderEvents")

    assert row["byUserName"] == "Former member"


def test_referenced_image_is_exported_unchanged(export_archive, household):
    key = PhotoFactory(household=household, key=store_test_image(household.id)).key

    content = export_archive().read(f"images/{key}.jpg")

    assert content == get_image_path(household.id, key).read_bytes()


def test_unreferenced_image_is_omitted(export_archive, household):
    store_test_image(household.id)

    assert list_image_names(export_archive()) == []


def test_image_that_is_not_uploaded_yet_is_omitted(export_archive, household):
    PhotoFactory(household=household)

    assert list_image_names(export_archive()) == []
