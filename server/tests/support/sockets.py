"""Helpers for Flask-SocketIO's test client."""


def list_payloads(socket, event_name):
    """Return the payloads of `event_name` that `socket` has received since the previous call."""
    return [event["args"][0] for event in socket.get_received() if event["name"] == event_name]
