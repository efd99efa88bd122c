"""Many Socket.IO connections on one thread. socketio.Client would start two threads for each."""

import json
from selectors import EVENT_READ, DefaultSelector

from websocket import create_connection

from tests.support.processes import TIMEOUT_SECONDS

# Prefixes of the Engine.IO 4 and Socket.IO 5 packet types.
PING, PONG, CONNECT, EVENT = "2", "3", "40", "42"


class SocketPool:
    def __init__(self, base_url):
        self._url = f"ws{base_url.removeprefix('http')}/socket.io/?EIO=4&transport=websocket"
        self._selector = DefaultSelector()
        self._events = []

    def open_socket(self, token):
        socket = create_connection(self._url, timeout=TIMEOUT_SECONDS)
        socket.recv()  # The Engine.IO handshake.
        socket.send(CONNECT + json.dumps({"token": token}))
        assert socket.recv().startswith(CONNECT), "The server refused the socket"
        self._selector.register(socket, EVENT_READ)
        self.receive_events()

    def receive_events(self):
        """Answer pending pings, and return every [name, payload] that the sockets have received."""
        for key, _ in self._selector.select(timeout=0):
            packet = key.fileobj.recv()
            if packet == PING:
                key.fileobj.send(PONG)
            elif packet.startswith(EVENT):
                self._events.append(json.loads(packet.removeprefix(EVENT)))
        return self._events

    def close(self):
        for key in self._selector.get_map().values():
            key.fileobj.shutdown()
        self._selector.close()
