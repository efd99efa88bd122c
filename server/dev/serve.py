"""Creates, migrates and seeds the development database, then serves the API."""

import argparse
import os
import signal
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from flask import Flask
from tzlocal import get_localzone_name
from werkzeug.serving import is_running_from_reloader

from dev.accounts import DEV_PASSWORD, DISPLAY_NAMES
from dev.application import create_app
from dev.databases import create_database_if_absent, create_temporary_database, migrate_database
from dev.seed.household import seed_database
from dev.services import start_periodic_tasks
from hayloft.config import APP_REDIRECT_URI

ALL_INTERFACES = "0.0.0.0"  # noqa: S104  # A phone on the LAN must reach the server.


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default=ALL_INTERFACES)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--preview-origin", default="http://localhost:8082")
    parser.add_argument("--time-zone", help="the sample household's zone (default: local)")
    parser.add_argument("--no-seed", action="store_true")
    parser.add_argument("--no-reload", action="store_true")
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database and media directory, deleted on exit; implies --no-reload",
    )
    return parser.parse_args()


@contextmanager
def create_temporary_storage() -> Iterator[dict[str, object]]:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        yield {"DATABASE_URL": database_url, "MEDIA_DIRECTORY": Path(media_directory)}


def prepare_database(app: Flask, arguments: argparse.Namespace) -> None:
    create_database_if_absent(app.config["DATABASE_URL"])
    migrate_database(app)
    if not arguments.no_seed:
        with app.app_context():
            seed_database(arguments.time_zone or get_localzone_name() or "UTC")
        print(f"Test logins: {', '.join(DISPLAY_NAMES)}\nPassword:    {DEV_PASSWORD}", flush=True)


def run_server(arguments: argparse.Namespace, storage_config: dict[str, object]) -> None:
    app = create_app(
        PUBLIC_URL=f"http://localhost:{arguments.port}",
        CORS_ORIGINS=[arguments.preview_origin],
        OAUTH_REDIRECT_URIS=[APP_REDIRECT_URI, f"{arguments.preview_origin}/auth"],
        **storage_config,
    )
    # The reloader runs this module again in a child process, which is the one that serves.
    uses_reloader = not (arguments.no_reload or arguments.temporary_database)
    if not is_running_from_reloader():
        prepare_database(app, arguments)
    if is_running_from_reloader() or not uses_reloader:
        start_periodic_tasks(app)
    app.run(arguments.host, arguments.port, use_reloader=uses_reloader)


def main() -> None:
    arguments = parse_arguments()
    # Authlib otherwise refuses plain HTTP from a phone on the LAN.
    os.environ["AUTHLIB_INSECURE_TRANSPORT"] = "1"
    if arguments.temporary_database:
        signal.signal(signal.SIGTERM, signal.default_int_handler)
        with create_temporary_storage() as storage_config:
            run_server(arguments, storage_config)
    else:
        run_server(arguments, {})


if __name__ == "__main__":
    main()
