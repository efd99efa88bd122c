import logging
from uuid import uuid4

import pytest

from tests.support.account_pages import build_authorization_url, get_heading, parse_page


@pytest.mark.parametrize("code", ["ABCD2345", "abcd-2345"])
def test_invite_page_links_to_the_app(client, code):
    page = parse_page(client.get(f"/join/{code}"))

    assert page.find("a", string="Open in Hayloft")["href"] == "hayloft://join?code=ABCD2345"


def test_invite_page_shows_the_code(client):
    assert "ABCD-2345" in parse_page(client.get("/join/ABCD2345")).main.get_text()


@pytest.mark.parametrize("code", ["ABCD", "<b>ABCD2345"])
def test_invite_page_refuses_a_malformed_code(client, code):
    response = client.get(f"/join/{code}")

    assert (response.status_code, get_heading(response)) == (404, "This link isn’t complete")


def test_today_page_links_to_the_household(client):
    household_id = uuid4()

    link = parse_page(client.get(f"/today/{household_id}")).find("a", string="Open Hayloft")

    assert link["href"] == f"hayloft://today?householdId={household_id}"


def test_linked_assets_are_served(client):
    head = parse_page(client.get(build_authorization_url())).head
    urls = [tag.get("href") or tag["src"] for tag in head.find_all(["link", "script"])]

    assert {client.get(url).status_code for url in urls} == {200}


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Cache-Control", "no-store"),
        ("Content-Security-Policy", "frame-ancestors 'none'"),
        ("Content-Security-Policy", "form-action 'self' hayloft:"),
        ("Referrer-Policy", "no-referrer"),
        ("Set-Cookie", "HttpOnly"),
        ("X-Content-Type-Options", "nosniff"),
    ],
)
def test_sign_in_page_has_security_header(client, header, expected_value):
    assert expected_value in client.get(build_authorization_url()).headers[header]


@pytest.mark.parametrize(
    ("url", "expected_prefix"),
    [
        ("/join/SECRET23", "GET /join/<code> 200"),
        ("/auth/reset-password?token=SECRET23", "GET /auth/reset-password 410"),
        ("/join/SECRET23/extra", "GET (no route) 404"),
    ],
)
def test_access_log_names_the_route_instead_of_the_url(client, caplog, url, expected_prefix):
    with caplog.at_level(logging.INFO):
        client.get(url)

    assert caplog.messages[-1].startswith(expected_prefix)
    assert "SECRET23" not in caplog.text


@pytest.mark.parametrize(
    ("request_id", "is_adopted"), [("proxy-id-1234", True), ("a b [c]", False)]
)
def test_only_a_well_formed_request_id_is_adopted(client, request_id, is_adopted):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert (response.headers["X-Request-ID"] == request_id) is is_adopted
