"""Security headers and cookie attributes."""

from urllib.parse import urlsplit

from flask import Flask, Response, request


def init_security(app: Flask) -> None:
    is_https = app.config["PUBLIC_URL"].startswith("https://")
    # The cookie holds only the CSRF token of the account pages.
    app.config.update(SESSION_COOKIE_SAMESITE="Lax", SESSION_COOKIE_SECURE=is_https)

    headers = {
        "Cache-Control": "no-store",
        "Content-Security-Policy": _build_content_security_policy(
            app.config["OAUTH_REDIRECT_URIS"]
        ),
        "Referrer-Policy": "no-referrer",
        "X-Content-Type-Options": "nosniff",
    }
    if is_https:
        headers["Strict-Transport-Security"] = "max-age=31536000"

    @app.after_request
    def add_default_headers(response: Response) -> Response:
        for name, value in headers.items():
            response.headers.setdefault(name, value)
        if request.endpoint == "static":
            # Mail clients load the font from another origin.
            response.access_control_allow_origin = "*"
        return response


def _build_content_security_policy(redirect_uris: list[str]) -> str:
    # Browsers apply form-action to the redirect that follows a form submission too.
    redirect_sources = " ".join(_get_source_expression(uri) for uri in redirect_uris)
    return (
        "default-src 'self'; base-uri 'none'; frame-ancestors 'none'; "
        f"form-action 'self' {redirect_sources}"
    )


def _get_source_expression(uri: str) -> str:
    parts = urlsplit(uri)
    is_web_url = parts.scheme in {"http", "https"}
    return f"{parts.scheme}://{parts.netloc}" if is_web_url else f"{parts.scheme}:"
