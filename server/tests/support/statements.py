"""Records the SQL that a block of code executes."""

from contextlib import contextmanager

from sqlalchemy import event

from hayloft.extensions import db


@contextmanager
def record_statements():
    statements = []

    def append_statement(statement, **_event_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)
