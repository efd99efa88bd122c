"""The declarative base of all models, and database URL handling."""

from datetime import datetime
from typing import Any

from sqlalchemy import URL, DateTime, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

JsonObject = dict[str, Any]

NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "pk": "pk_%(table_name)s",
}


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={datetime: DateTime(timezone=True), str: Text, JsonObject: JSONB},
    )


def parse_database_url(database_url: str) -> URL:
    """Parse a `postgresql://` or `postgres://` URL and select the psycopg2 driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg2")
