"""The application factory."""

from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate

from hayloft import health
from hayloft.api.errors import register_error_handlers
from hayloft.api.openapi import create_api
from hayloft.config import DEFAULT_CONFIG
from hayloft.database import parse_database_url
from hayloft.extensions import compress, db, limiter
from hayloft.services import Services, init_services

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

API_BLUEPRINTS = [
    health.blueprint,
]


def create_app(config: Mapping[str, object], services: Services) -> Flask:
    app = Flask("hayloft")
    app.config.from_mapping({**DEFAULT_CONFIG, **config})
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(app.config["DATABASE_URL"])

    init_services(app, services)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    CORS(app)
    compress.init_app(app)
    limiter.init_app(app)

    api = create_api(app)
    for blueprint in API_BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    return app
