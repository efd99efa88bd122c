"""Checks that the current code migrates and serves the data of each earlier release.

releases/REVISION.sql is a data-only dump at that migration revision, and REVISION.json holds the
`changes` that sync then returned. Add a pair for a release that has a migration; never edit one.
"""

import json
from pathlib import Path
from uuid import UUID

import pytest
from flask_migrate import downgrade, upgrade
from sqlalchemy import create_engine, inspect

from dev.databases import create_temporary_database
from hayloft.accounts.models import User
from hayloft.database import parse_database_url
from hayloft.extensions import db

RELEASES_DIRECTORY = Path(__file__).parent / "releases"


@pytest.fixture(autouse=True)
def use_unmigrated_database(app, monkeypatch):
    with create_temporary_database() as database_url, monkeypatch.context() as patch:
        options = app.config["SQLALCHEMY_ENGINE_OPTIONS"]
        patch.setitem(db.engines, None, create_engine(parse_database_url(database_url), **options))
        yield
        db.session.remove()


@pytest.mark.parametrize(
    "dump_path", sorted(RELEASES_DIRECTORY.glob("*.sql")), ids=lambda path: path.stem
)
def test_stored_records_survive_migration(dump_path, create_client):
    stored_changes = json.loads(dump_path.with_suffix(".json").read_text(encoding="utf-8"))
    (household,) = stored_changes["households"]
    upgrade(revision=dump_path.stem)
    with db.engine.begin() as connection:
        connection.exec_driver_sql(
            dump_path.read_text(encoding="utf-8"), execution_options={"no_parameters": True}
        )

    upgrade()

    owner_client = create_client(db.session.get(User, UUID(household["createdBy"])))
    changes = owner_client.get(f"/households/{household['id']}/sync").json["changes"]
    for key, stored_records in stored_changes.items():
        records_by_id = {record["id"]: record for record in changes[key]}
        for stored_record in stored_records:
            assert stored_record.items() <= records_by_id[stored_record["id"]].items()


def test_downgrade_removes_every_table():
    upgrade()

    downgrade(revision="base")

    assert inspect(db.engine).get_table_names() == ["alembic_version"]
