"""Reads and checks the production settings. docs/deployment.md describes each one."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema


def _require_string(pattern: str, error: str) -> fields.String:
    return fields.String(
        required=True,
        validate=validate.Regexp(pattern, error=error),
        error_messages={"required": "is not set"},
    )


class SettingsSchema(Schema):
    """No message repeats a value, because most values contain a secret."""

    class Meta:
        unknown = EXCLUDE

    DATABASE_URL = _require_string(r"postgres(ql)?(\+\w+)?://", "must be a postgresql:// URL")
    REDIS_URL = _require_string(r"rediss?://", "must be a redis:// or rediss:// URL")
    SECRET_KEY = _require_string(r".{32}", "must have at least 32 characters")
    PUBLIC_URL = _require_string(
        r"(https://[^/?#\s]+|http://(localhost|127\.0\.0\.1)(:\d+)?)/?$",
        "must be an https:// URL without a path",
    )
    MEDIA_DIRECTORY = _require_string(r"/", "must be an absolute path")
    MAIL_SERVER = _require_string(r"[\w.-]+$", "must be a host name without a scheme or port")
    MAIL_DEFAULT_SENDER = _require_string(r".+@.+", "must be an email address")
    MAIL_PORT = fields.Integer(load_default=587, validate=validate.Range(1, 65535))
    MAIL_USE_TLS = fields.Boolean(load_default=True)
    MAIL_USE_SSL = fields.Boolean(load_default=False)
    MAIL_USERNAME = fields.String()
    MAIL_PASSWORD = fields.String()
    CORS_ORIGINS = fields.String(load_default="")
    TRUSTED_PROXY_COUNT = fields.Integer(load_default=1, validate=validate.Range(min=0))
    # At DEBUG, libraries log tokens.
    LOG_LEVEL = fields.String(
        load_default="INFO", validate=validate.OneOf(["INFO", "WARNING", "ERROR"])
    )

    @validates_schema
    def validate_media_directory(self, settings: dict[str, Any], **_kwargs: Any) -> None:
        directory = Path(settings["MEDIA_DIRECTORY"])
        if not directory.is_dir() or not os.access(directory, os.W_OK):
            raise ValidationError("must be an existing, writable directory", "MEDIA_DIRECTORY")

    @validates_schema
    def validate_mail_credentials(self, settings: dict[str, Any], **_kwargs: Any) -> None:
        if ("MAIL_USERNAME" in settings) != ("MAIL_PASSWORD" in settings):
            raise ValidationError("must be set together with MAIL_USERNAME", "MAIL_PASSWORD")


def load_settings(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the settings as Flask config, or exit with a message that lists the invalid ones."""
    try:
        settings: dict[str, Any] = SettingsSchema().load(
            {name: value for name, value in environment.items() if value}
        )
    except ValidationError as error:
        lines = [f"  {name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        raise SystemExit(
            "\n".join(["Invalid settings (see docs/deployment.md):", *lines])
        ) from None
    return settings | {
        "PUBLIC_URL": settings["PUBLIC_URL"].removesuffix("/"),
        "MEDIA_DIRECTORY": Path(settings["MEDIA_DIRECTORY"]),
        "MAIL_USE_TLS": settings["MAIL_USE_TLS"] and not settings["MAIL_USE_SSL"],
        "CORS_ORIGINS": settings["CORS_ORIGINS"].replace(",", " ").split(),
    }
