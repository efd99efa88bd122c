"""Prints a session token for a dev account, creating the account if it is absent."""

import argparse

from dev.accounts import get_or_create_user
from dev.application import create_app
from dev.databases import create_database_if_absent, get_database_url, migrate_database
from hayloft.accounts.service import normalize_email
from hayloft.accounts.sessions import create_session_token
from hayloft.extensions import db


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email", type=normalize_email)
    email = parser.parse_args().email

    create_database_if_absent(get_database_url())
    app = create_app()
    migrate_database(app)
    with app.app_context():
        token = create_session_token(get_or_create_user(email).id)
        db.session.commit()
    print(token)


if __name__ == "__main__":
    main()
