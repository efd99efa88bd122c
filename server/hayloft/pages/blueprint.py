"""The blueprint class of all HTML pages."""

from http import HTTPStatus
from typing import Any

from flask import render_template
from werkzeug.exceptions import HTTPException

from hayloft.api.blueprint import Blueprint
from hayloft.pages.urls import build_app_url

# A rendered page, with its status unless that is 200.
Page = str | tuple[str, int]

HTML_RESPONSE = {"description": "An HTML page.", "content": {"text/html": {}}}

DEFAULT_ERROR_TEXT = ("Something went wrong", "Please go back and try again in a moment.")
ERROR_TEXTS: dict[int, tuple[str, str]] = {
    HTTPStatus.BAD_REQUEST: ("This link isn’t valid", "Open Hayloft and tap Sign in to try again."),
    HTTPStatus.TOO_MANY_REQUESTS: (
        "Too many attempts",
        "To keep your account safe, please wait a little and then try again.",
    ),
}


class PageBlueprint(Blueprint):
    """Documents its routes as public HTML, and renders their errors as pages instead of JSON."""

    def __init__(self, name: str, import_name: str) -> None:
        super().__init__(name, import_name)
        self.register_error_handler(HTTPException, _render_error_page)

    def add_url_rule(  # type: ignore[override]  # Only the route decorator calls it.
        self, rule: str, endpoint: str | None, view_func: object, **options: Any
    ) -> None:
        document_view = self.doc(security=[], responses={"default": HTML_RESPONSE})
        super().add_url_rule(rule, endpoint, document_view(view_func), **options)


def render_message_page(title: str, description: str, app_url: str | None = None) -> str:
    return render_template(
        "pages/message.html",
        title=title,
        description=description,
        app_url=app_url or build_app_url(),
    )


def _render_error_page(error: HTTPException) -> Page:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    return render_message_page(*ERROR_TEXTS.get(status, DEFAULT_ERROR_TEXT)), status
