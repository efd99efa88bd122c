"""Alembic's environment. Flask-Migrate runs it inside an app context."""

from alembic import context

import hayloft.reminder_mail.models  # noqa: F401  # Otherwise imported only by Celery tasks.
from hayloft.extensions import db

with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=db.metadata, compare_server_default=True
    )
    with context.begin_transaction():
        context.run_migrations()
