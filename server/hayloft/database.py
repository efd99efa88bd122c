"""The declarative base of all models, and database URL handling."""

from datetime import datetime
from typing import Any

from sqlalchemy import URL, DateTime, MetaData, Text, bindparam, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, registry

from hayloft.clock import get_current_time

JsonObject = dict[str, Any]

# Reads the clock at each execution, so that a statement that uses it can be built once.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))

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
