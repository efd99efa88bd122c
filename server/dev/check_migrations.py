"""Exits with an error if the models differ from the schema that the migrations build."""

import flask_migrate

from dev.application import create_app
from dev.databases import create_temporary_database, migrate_database


def main() -> None:
    with create_temporary_database() as database_url:
        app = create_app(DATABASE_URL=database_url)
        migrate_database(app)
        with app.app_context():
            flask_migrate.check()


if __name__ == "__main__":
    main()
