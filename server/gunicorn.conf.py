"""gunicorn reads this file when it starts in this directory."""

import os

from gunicorn.workers.base import Worker

from hayloft.production.socket_limit import MAX_SOCKETS_PER_PROCESS

REQUEST_THREAD_COUNT = 50

wsgi_app = "hayloft.production.wsgi:app"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))

# Threads start on demand.
worker_class = "gthread"
threads = MAX_SOCKETS_PER_PROCESS + REQUEST_THREAD_COUNT

# Processes forked from a preloaded app would share one Socket.IO host id, and each would ignore
# the others' events as its own.
preload_app = False

# A stopping process waits this long whenever a socket is open.
graceful_timeout = 15

# gunicorn's access log would contain invite codes and tokens. The app writes its own.
accesslog = None

# Signals control the server. The socket's default path is shared by all of a user's servers.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    worker.log.info("Worker ready (pid: %s)", worker.pid)
