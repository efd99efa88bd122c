"""Absolute URLs for mail and pages."""

from urllib.parse import urlencode

from flask import current_app

APP_SCHEME = "hayloft"


def build_public_url(endpoint: str, **values: object) -> str:
    """Build the URL of `endpoint` from PUBLIC_URL, never from the client's Host header."""
    path = current_app.url_map.bind("").build(endpoint, values)
    return f"{current_app.config['PUBLIC_URL']}{path}"


def build_app_url(path: str = "", **query: object) -> str:
    """Build a deep link that opens the app."""
    return f"{APP_SCHEME}://{path}?{urlencode(query)}".removesuffix("?")
