import pytest
from sqlalchemy import create_engine

from hayloft.extensions import db
from tests.support.responses import get_error

MALFORMED_BODIES = {
    "empty": b"",
    "truncated": b'{"name": "Clo',
    "not UTF-8": b'{"name": "\xff"}',
    "nested arrays": b"[" * 200_000 + b"]" * 200_000,
    "nested objects": b'{"a":' * 100_000 + b"1" + b"}" * 100_000,
    "huge integer": b'{"name": ' + b"9" * 100_000 + b"}",
}


@pytest.fixture
def post_body(owner_client, household_path):
    return lambda body, content_type="application/json": owner_client.post(
        f"{household_path}/logs", data=body, content_type=content_type
    )


def test_validation_error_names_the_field_and_value(owner_records):
    response = owner_records.post("logs", type="weight", data={"weightGrams": 50})

    assert response.json == {
        "error": {
            "code": "validation_failed",
            "message": "data.weightGrams: Must be between 100 and 12000, got 50.",
            "fields": {"data.weightGrams": ["Must be between 100 and 12000, got 50."]},
        }
    }


@pytest.mark.parametrize(
    ("key", "fields", "expected_text"),
    [
        ("rabbits", {"birthDate": "01/03/2024"}, "YYYY-MM-DD"),
        ("logs", {"at": "2025-06-01T08:00:00"}, "with an offset"),
    ],
)
def test_date_error_names_the_format(owner_records, key, fields, expected_text):
    assert expected_text in owner_records.post(key, **fields).json["error"]["message"]


@pytest.mark.parametrize("name", MALFORMED_BODIES)
def test_malformed_json_returns_400(post_body, name):
    assert get_error(post_body(MALFORMED_BODIES[name])) == (400, "bad_request")


def test_json_syntax_error_names_its_position(post_body):
    assert "line 1 column 10" in post_body(b'{"name": Clover}').json["error"]["message"]


@pytest.mark.parametrize("body", [b"[]", b"null", b'"text"', b"1"])
def test_json_that_is_not_an_object_returns_422(post_body, body):
    assert get_error(post_body(body)) == (422, "validation_failed")


@pytest.mark.parametrize("field_name", ["id", "type", "at", "data", "notes"])
@pytest.mark.parametrize("depth", [100, 900, 1400])
def test_deeply_nested_field_is_refused(post_body, field_name, depth):
    body = f'{{"type": "hay", "{field_name}": {"[" * depth}{"]" * depth}}}'

    assert post_body(body).status_code in {400, 422}


def test_oversized_body_returns_413(post_body):
    assert get_error(post_body(b" " * (1024 * 1024 + 1))) == (413, "too_large")


def test_other_content_type_returns_415(post_body):
    assert get_error(post_body(b"{}", "text/plain")) == (415, "unsupported_media_type")


def test_unknown_path_uses_the_envelope(client):
    assert get_error(client.get("/households/not-a-uuid/sync")) == (404, "not_found")


def test_unsupported_method_lists_the_allowed_ones(client):
    assert "GET" in client.post("/health").headers["Allow"]


def test_unexpected_exception_reveals_no_detail(app, owner_records, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.delitem(app.config, "SYNC_PAGE_SIZE")

    response = owner_records.get_page()

    assert get_error(response) == (500, "internal_server_error")
    assert "SYNC_PAGE_SIZE" not in response.text


def test_preflight_needs_no_token(client, household_path):
    assert client.options(f"{household_path}/logs").status_code == 200


def test_health_reports_a_reachable_database(client):
    assert client.get("/health").json == {"status": "ok"}


def test_health_returns_503_without_a_database(client, monkeypatch):
    missing_url = db.engine.url.set(database="hayloft_missing")
    with monkeypatch.context() as patch:
        patch.setitem(db.engines, None, create_engine(missing_url))

        assert get_error(client.get("/health")) == (503, "database_unavailable")
