"""In-process stand-ins for Redis, the Celery worker, Celery beat and the SMTP server."""

from collections.abc import Callable
from concurrent.futures import Executor, Future, ThreadPoolExecutor
from pathlib import Path
from threading import Thread
from typing import ParamSpec, TypeVar
from urllib.parse import quote

from celery.beat import Scheduler, Service
from celery.canvas import Signature
from flask import Flask, current_app
from flask_mail import Message
from socketio import Manager

from hayloft.services import Services

INBOX_DIRECTORY = Path(__file__).parents[2] / "build" / "inbox"

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class FakeExecutor(Executor):
    """Runs a function at once in the calling thread, so that a test need not wait for it."""

    def submit(
        self,
        function: Callable[Parameters, Result],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Future[Result]:
        future: Future[Result] = Future()
        future.set_result(function(*args, **kwargs))
        return future


class InMemoryTaskQueue:
    def enqueue(self, task: "Signature[None]") -> None:
        # Looked up by name, because a test process can have several Flask apps.
        current_app.extensions["celery"].tasks[task.name].apply(task.args, throw=True)


class InMemoryMailTransport:
    def __init__(self) -> None:
        self.messages: list[Message] = []

    def send(self, message: Message) -> None:
        self.messages.append(message)


class FakeMailTransport:
    """Prints each mail's text, and saves each recipient's latest HTML in INBOX_DIRECTORY."""

    def send(self, message: Message) -> None:
        recipient = str(message.recipients[0])
        header = f"Mail to {recipient}: {message.subject}"
        print(f"\n{header}\n{'-' * len(header)}\n{message.body}", flush=True)
        INBOX_DIRECTORY.mkdir(parents=True, exist_ok=True)
        html_path = INBOX_DIRECTORY / f"{quote(recipient, safe='@')}.html"
        html_path.write_text(message.html or "", encoding="utf-8")


def create_dev_services() -> Services:
    return Services(
        executor=ThreadPoolExecutor(max_workers=2),
        task_queue=InMemoryTaskQueue(),
        mail_transport=FakeMailTransport(),
        socket_manager=Manager(),
    )


def create_test_services() -> Services:
    return Services(
        executor=FakeExecutor(),
        task_queue=InMemoryTaskQueue(),
        mail_transport=InMemoryMailTransport(),
        socket_manager=Manager(),
    )


def start_periodic_tasks(app: Flask) -> None:
    """Run the beat schedule, and the tasks that it starts, in a daemon thread."""
    celery_app = app.extensions["celery"]
    celery_app.conf.update(task_always_eager=True, broker_url="memory://")
    celery_app.loader.import_default_modules()
    Thread(target=Service(celery_app, scheduler_cls=Scheduler).start, daemon=True).start()
