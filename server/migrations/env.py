"""Alembic's environment. Flask-Migrate runs it inside an app context."""

from alembic import context

from hayloft.extensions import db

with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=db.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
