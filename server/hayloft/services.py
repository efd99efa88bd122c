"""The infrastructure that an entry point passes to create_app."""

from concurrent.futures import Executor
from dataclasses import dataclass
from typing import Protocol

from celery.canvas import Signature
from flask import Flask, current_app
from flask_mail import Message
from socketio import Manager


class TaskQueue(Protocol):
    def enqueue(self, task: "Signature[None]") -> None: ...


class MailTransport(Protocol):
    def send(self, message: Message) -> None: ...


@dataclass(frozen=True)
class Services:
    # Runs after-commit callbacks, so that a request never waits for Redis.
    executor: Executor
    task_queue: TaskQueue
    mail_transport: MailTransport
    socket_manager: Manager


def init_services(app: Flask, services: Services) -> None:
    app.extensions["services"] = services


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services
