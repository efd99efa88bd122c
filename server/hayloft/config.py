"""Default settings.

An entry point adds DATABASE_URL, SECRET_KEY, PUBLIC_URL and MEDIA_DIRECTORY (a Path), and may
override any default.
"""

import orjson

APP_REDIRECT_URI = "hayloft://auth"

DEFAULT_CONFIG: dict[str, object] = {
    # Upload routes raise this limit per request.
    "MAX_CONTENT_LENGTH": 1024 * 1024,
    "SYNC_PAGE_SIZE": 2000,
    "OCR_TIMEOUT_SECONDS": 45,
    "CORS_ORIGINS": [],
    "CORS_MAX_AGE": 3600,
    "OAUTH_REDIRECT_URIS": [APP_REDIRECT_URI],
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "pool_pre_ping": True,
        # Keeps users' text and password hashes out of logged exceptions.
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
    },
    # Only views decorated with compress.compressed() are compressed.
    "COMPRESS_REGISTER": False,
    "COMPRESS_LEVEL": 4,
    "RATELIMIT_STORAGE_URI": "memory://",
    "RATELIMIT_HEADERS_ENABLED": True,
}
