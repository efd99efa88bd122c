"""The entry point of the Celery worker and of Celery beat."""

from celery import Celery
from celery.signals import setup_logging

from hayloft.production.application import create_production_app

app: Celery = create_production_app().extensions["celery"]


@setup_logging.connect
def retain_logging_configuration(**_kwargs: object) -> None:
    """Celery replaces the app's log format and level unless this signal has a receiver."""
