"""Flask CLI commands."""

import click
from flask.cli import with_appcontext
from sqlalchemy import func, update

from hayloft.extensions import db
from hayloft.households.models import Household


@click.command("rotate-sync-epoch")
@with_appcontext
def rotate_sync_epoch() -> None:
    """Expire every sync cursor. Run this after restoring a backup, before serving requests."""
    result = db.session.connection().execute(
        update(Household).values(sync_epoch=func.gen_random_uuid())
    )
    db.session.commit()
    click.echo(f"Rotated the sync epoch of {result.rowcount} household(s).")
