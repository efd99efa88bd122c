import pytest

from hayloft.production.settings import load_settings

REQUIRED_SETTINGS = {
    "DATABASE_URL": "postgresql://database.invalid/hayloft",
    "REDIS_URL": "redis://redis.invalid",
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://hayloft.invalid",
    "MAIL_SERVER": "smtp.invalid",
    "MAIL_DEFAULT_SENDER": "Hayloft <hello@hayloft.invalid>",
}


@pytest.fixture
def environment(tmp_path):
    return REQUIRED_SETTINGS | {"MEDIA_DIRECTORY": str(tmp_path)}


@pytest.mark.parametrize("name", [*REQUIRED_SETTINGS, "MEDIA_DIRECTORY"])
def test_one_message_names_every_missing_setting(name):
    with pytest.raises(SystemExit, match=f"{name}: is not set"):
        load_settings({})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:password@database.invalid/hayloft"),
        ("SECRET_KEY", "short-secret"),
        ("PUBLIC_URL", "http://hayloft.invalid"),
        ("PUBLIC_URL", "https://hayloft.invalid/api"),
        ("MEDIA_DIRECTORY", "/nonexistent/media"),
        ("MAIL_SERVER", "smtp.invalid:587"),
        ("MAIL_PORT", "submission"),
        ("MAIL_USERNAME", "user-without-password"),
        ("LOG_LEVEL", "DEBUG"),
    ],
)
def test_invalid_setting_is_named_without_its_value(environment, name, value):
    with pytest.raises(SystemExit, match=name) as exit_info:
        load_settings(environment | {name: value})

    assert value not in str(exit_info.value)


@pytest.mark.parametrize(
    ("overrides", "name", "expected"),
    [
        ({}, "MAIL_USE_TLS", True),
        ({"MAIL_USE_SSL": "true"}, "MAIL_USE_TLS", False),
        ({"MAIL_PORT": ""}, "MAIL_PORT", 587),
        ({"PUBLIC_URL": "https://hayloft.invalid/"}, "PUBLIC_URL", "https://hayloft.invalid"),
        ({"CORS_ORIGINS": "https://a, https://b"}, "CORS_ORIGINS", ["https://a", "https://b"]),
    ],
)
def test_setting_is_normalized(environment, overrides, name, expected):
    assert load_settings(environment | overrides)[name] == expected
