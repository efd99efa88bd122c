"""Consistent reads across tables."""

from hayloft.extensions import db


def begin_snapshot() -> None:
    """Read all tables at one instant, so that no result holds half of a concurrent write."""
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
