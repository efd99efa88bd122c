"""The application factory."""

from collections.abc import Mapping
from pathlib import Path

from flask import Flask
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate

from hayloft import health
from hayloft.accounts import password_reset_pages, session_routes, sign_in_pages, verification_pages
from hayloft.accounts import routes as account_routes
from hayloft.api.errors import register_error_handlers
from hayloft.api.openapi import create_api
from hayloft.article_notes import routes as article_note_routes
from hayloft.config import DEFAULT_CONFIG
from hayloft.database import parse_database_url
from hayloft.export import routes as export_routes
from hayloft.extensions import compress, db, limiter
from hayloft.households import routes as household_routes
from hayloft.invites import routes as invite_routes
from hayloft.jobs.celery_app import init_celery
from hayloft.media import routes as media_routes
from hayloft.members import routes as member_routes
from hayloft.ocr import routes as ocr_routes
from hayloft.pages import routes as page_routes
from hayloft.push import routes as push_routes
from hayloft.realtime.server import init_realtime
from hayloft.records.registry import COLLECTIONS
from hayloft.records.routes import create_collection_blueprint
from hayloft.request_logging import init_request_logging
from hayloft.security import init_security
from hayloft.services import Services, init_services
from hayloft.sync import routes as sync_routes
from hayloft.sync.commands import rotate_sync_epoch

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

API_BLUEPRINTS = [
    health.blueprint,
    sign_in_pages.blueprint,
    password_reset_pages.blueprint,
    verification_pages.blueprint,
    page_routes.blueprint,
    session_routes.blueprint,
    account_routes.blueprint,
    push_routes.blueprint,
    article_note_routes.blueprint,
    media_routes.blueprint,
    ocr_routes.blueprint,
    export_routes.blueprint,
    household_routes.blueprint,
    member_routes.blueprint,
    invite_routes.blueprint,
    sync_routes.blueprint,
    *map(create_collection_blueprint, COLLECTIONS),
]


def create_app(config: Mapping[str, object], services: Services) -> Flask:
    app = Flask("hayloft")
    app.config.from_mapping({**DEFAULT_CONFIG, **config})
    app.config["SQLALCHEMY_DATABASE_URI"] = parse_database_url(app.config["DATABASE_URL"])

    init_services(app, services)
    init_request_logging(app)
    init_security(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    CORS(app)
    compress.init_app(app)
    limiter.init_app(app)
    Mail(app)
    init_celery(app)
    init_realtime(app, services)

    api = create_api(app)
    for blueprint in API_BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    app.cli.add_command(rotate_sync_epoch)
    return app
