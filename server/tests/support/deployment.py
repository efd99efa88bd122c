"""The production entry points on loopback, with their own Redis, SMTP server and database."""

import email
import email.policy
import os
import secrets
import subprocess
import sys
from contextlib import ExitStack, contextmanager

from aiosmtpd.controller import Controller
from redis import Redis

from hayloft.production.settings import SettingsSchema
from tests.support.processes import (
    LOOPBACK,
    SERVER_DIRECTORY,
    TIMEOUT_SECONDS,
    ProcessGroup,
    find_free_ports,
    wait_until,
)

FLASK_COMMAND = [sys.executable, "-m", "flask", "--app", "hayloft.production.wsgi"]
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "hayloft.production.worker"]
GUNICORN_COMMAND = [sys.executable, "-m", "gunicorn"]


class Inbox:
    """An aiosmtpd handler that retains every message."""

    def __init__(self):
        self._messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self._messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"

    def wait_for_text(self, recipient, subject):
        def list_matches():
            return [
                message
                for message in self._messages
                if (message["To"], message["Subject"]) == (recipient, subject)
            ]

        (message,) = wait_until(list_matches, f"mail {subject!r} to {recipient}")
        return message.get_body(["plain"]).get_content()


class Deployment:
    """Each gunicorn server has one worker process and its own port, so a test can choose one."""

    def __init__(self, database_url, directory):
        redis_port, self._smtp_port, *server_ports = find_free_ports(4)
        self._directory = directory
        self.database_url = database_url
        self.redis_url = f"redis://{LOOPBACK}:{redis_port}"
        self.inbox = Inbox()
        self.urls = [f"http://{LOOPBACK}:{port}" for port in server_ports]
        self.environment = self._build_environment()

        redis_command = ["redis-server", "--bind", LOOPBACK, "--port", str(redis_port)]
        self.redis = self.define_process(
            "redis", [*redis_command, "--dir", directory, "--save", ""], "Ready to accept"
        )
        self.servers = [
            self.define_process(
                f"gunicorn-{port}", [*GUNICORN_COMMAND, f"--bind={LOOPBACK}:{port}"], "Worker ready"
            )
            for port in server_ports
        ]
        self.worker = self.define_process(
            "worker", [*CELERY_COMMAND, "worker", "--concurrency=1"], " ready."
        )
        self.beat = self.define_process(
            "beat", [*CELERY_COMMAND, "beat", f"--schedule={directory}/schedule"], "beat: Starting"
        )

    @contextmanager
    def run_processes(self):
        self.run_command(*FLASK_COMMAND, "db", "upgrade")
        with ExitStack() as stack:
            smtp_server = Controller(
                self.inbox, LOOPBACK, self._smtp_port, ready_timeout=TIMEOUT_SECONDS
            )
            smtp_server.start()
            stack.callback(smtp_server.stop)
            processes = [self.redis, *self.servers, self.worker, self.beat]
            for process in processes:
                process.start()
                stack.callback(process.kill)
            for process in processes:
                process.wait_until_ready()
            yield

    def run_command(self, *command):
        subprocess.run(
            command,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            timeout=TIMEOUT_SECONDS,
            check=True,
        )

    def list_socket_subscribers(self):
        """List the Redis clients of the Socket.IO channel. Celery subscribes only to patterns."""
        with Redis.from_url(self.redis_url) as redis:
            return [client for client in redis.client_list("pubsub") if int(client["sub"])]

    def define_process(self, name, command, ready_text):
        return ProcessGroup(command, self.environment, self._directory / f"{name}.log", ready_text)

    def _build_environment(self):
        # No setting is inherited from the developer's shell.
        inherited_names = os.environ.keys() - SettingsSchema().fields.keys()
        media_directory = self._directory / "media"
        media_directory.mkdir()
        return {name: os.environ[name] for name in inherited_names} | {
            "DATABASE_URL": self.database_url,
            "REDIS_URL": self.redis_url,
            "SECRET_KEY": secrets.token_hex(32),
            "PUBLIC_URL": self.urls[0],
            "MEDIA_DIRECTORY": str(media_directory),
            "MAIL_SERVER": LOOPBACK,
            "MAIL_PORT": str(self._smtp_port),
            "MAIL_USE_TLS": "false",
            "MAIL_DEFAULT_SENDER": "Hayloft <hello@hayloft.test>",
            "WEB_CONCURRENCY": "1",
        }
