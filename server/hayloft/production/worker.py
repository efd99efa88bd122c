"""The entry point of the Celery worker and of Celery beat."""

from celery import Celery

from hayloft.production.application import create_production_app

app: Celery = create_production_app().extensions["celery"]
