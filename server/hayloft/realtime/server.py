"""The Socket.IO endpoint. Clients only listen; each joins the room of its own session."""

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from hayloft.accounts.sessions import authenticate_token
from hayloft.services import Services

# The only packet that a client sends holds its session token.
MAX_PACKET_BYTES = 4096


def init_realtime(app: Flask, services: Services) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="threading",
        client_manager=services.socket_manager,
        # Long polling would need sticky sessions, which gunicorn lacks.
        transports=["websocket"],
        # Phones send differing Origin headers. No cookie authenticates a socket, so a page on
        # another origin gains nothing by connecting.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_PACKET_BYTES,
    )
    socketio.on_event("connect", _handle_connect)


def _handle_connect(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        identity = authenticate_token(token) if isinstance(token, str) else None
    except SQLAlchemyError as error:
        # After any other exception the client gets no reply, and so never retries.
        raise SocketRefusedError("unavailable") from error
    if identity is None:
        raise SocketRefusedError("unauthorized")
    join_room(str(identity.session_id))
