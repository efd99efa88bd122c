"""The app with development settings. `flask --app dev.application` finds `create_app` here."""

import tempfile
from pathlib import Path

from flask import Flask

from dev.databases import get_database_url
from dev.services import create_dev_services
from hayloft import application

DEV_CONFIG: dict[str, object] = {
    "SECRET_KEY": "hayloft-development-key-that-is-not-a-secret",
    "PUBLIC_URL": "http://localhost:8000",
    "MEDIA_DIRECTORY": Path(tempfile.gettempdir()) / "hayloft-media",
    "MAIL_DEFAULT_SENDER": "Hayloft <hello@hayloft.test>",
    # Parallel end-to-end tests register many accounts from one address.
    "RATELIMIT_ENABLED": False,
}


def create_app(**overrides: object) -> Flask:
    config = {**DEV_CONFIG, "DATABASE_URL": get_database_url(), **overrides}
    return application.create_app(config, create_dev_services())
