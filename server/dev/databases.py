"""Creates, migrates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from flask import Flask
from flask_migrate import upgrade
from sqlalchemy import Connection, NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from hayloft.database import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///hayloft_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database
    with _connect_to_server(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if name and connection.scalar(query, {"name": name}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


def migrate_database(app: Flask, revision: str = "head") -> None:
    with app.app_context():
        upgrade(revision=revision)


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, empty database with a unique name, and drop it afterwards."""
    name = f"hayloft_temporary_{uuid4().hex}"
    url = make_url(get_database_url()).set(database=name).render_as_string(hide_password=False)
    create_database_if_absent(url)
    try:
        yield url
    finally:
        with _connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))


def _connect_to_server(database_url: str) -> Connection:
    maintenance_url = parse_database_url(database_url).set(database="postgres")
    engine = create_engine(
        maintenance_url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    try:
        return engine.connect()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(
            f"Cannot reach PostgreSQL at {make_url(database_url)}: {cause}\n"
            "Start PostgreSQL, or set DATABASE_URL to its address, such as "
            "postgresql://user:password@localhost:5432/hayloft_dev"
        ) from None
