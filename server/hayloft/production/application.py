"""Builds the app on Redis, Celery and SMTP from environment variables."""

import logging
import os
from concurrent.futures import ThreadPoolExecutor

from celery.canvas import Signature
from flask import Flask
from socketio import RedisManager

from hayloft.application import create_app
from hayloft.mail.transport import SmtpMailTransport
from hayloft.production.settings import load_settings
from hayloft.request_logging import RequestIdFilter
from hayloft.services import Services

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s [%(request_id)s] %(message)s"

# A request waits for the rate limiter's Redis calls. All others run on the executor.
RATE_LIMIT_OPTIONS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}
BROKER_OPTIONS = {"socket_connect_timeout": 2, "socket_timeout": 5, "socket_keepalive": True}
# A read timeout would end an idle subscription, and events would be lost until it is renewed.
PUBSUB_OPTIONS = {**BROKER_OPTIONS, "socket_timeout": None}


class CeleryTaskQueue:
    def enqueue(self, task: "Signature[None]") -> None:
        task.delay()


def create_production_app() -> Flask:
    settings = load_settings(os.environ)
    _configure_logging(settings["LOG_LEVEL"])
    redis_url = settings["REDIS_URL"]
    services = Services(
        executor=ThreadPoolExecutor(max_workers=4, thread_name_prefix="after-commit"),
        task_queue=CeleryTaskQueue(),
        mail_transport=SmtpMailTransport(),
        socket_manager=RedisManager(redis_url, redis_options=PUBSUB_OPTIONS),
    )
    return create_app(settings | _build_redis_config(redis_url), services)


def _build_redis_config(redis_url: str) -> dict[str, object]:
    return {
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": BROKER_OPTIONS,
            # The worker waits for Redis indefinitely instead of exiting.
            "broker_connection_max_retries": None,
            "task_time_limit": 30 * 60,
        },
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": RATE_LIMIT_OPTIONS,
        # While Redis is down, each process counts in its own memory.
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_SWALLOW_ERRORS": True,
    }


def _configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(RequestIdFilter())
    logging.basicConfig(level=level, format=LOG_FORMAT, handlers=[handler])
    # At INFO these log email addresses and the packets that hold session tokens.
    for name in ["flask-limiter", "engineio.server", "socketio.server"]:
        logging.getLogger(name).setLevel(logging.WARNING)
