"""Drives the account pages as a browser does. `client` is a Flask client or a requests session."""

import re
from urllib.parse import parse_qs, urlencode, urlsplit

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from bs4 import BeautifulSoup

EMAIL = "sam@example.com"
PASSWORD = "timothy hay at dawn"
CODE_VERIFIER = "v" * 43
OAUTH_CLIENT = {"client_id": "hayloft-app", "redirect_uri": "hayloft://auth"}
AUTHORIZATION_QUERY = OAUTH_CLIENT | {
    "response_type": "code",
    "state": "state-1",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
}


def build_authorization_url(path="/auth/authorize", **overrides):
    query = {name: value for name, value in (AUTHORIZATION_QUERY | overrides).items() if value}
    return f"{path}?{urlencode(query)}"


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_heading(response):
    return parse_page(response).h1.get_text()


def get_field_error(response, name):
    page = parse_page(response)
    field = page.select_one(f'input[name="{name}"][aria-invalid="true"]')
    return page.find(id=field["aria-describedby"]).get_text() if field else None


def submit_form(client, url, **fields):
    csrf_token = parse_page(client.get(url)).find(id="csrf_token")["value"]
    return client.post(url, data={"csrf_token": csrf_token, **fields})


def submit_sign_in(client, email=EMAIL, password=PASSWORD):
    return submit_form(client, build_authorization_url(), email=email, password=password)


def submit_registration(client, **overrides):
    fields = {"display_name": "Sam", "email": EMAIL, "password": PASSWORD} | overrides
    return submit_form(client, build_authorization_url("/auth/register"), **fields)


def get_redirect_parameter(response, name):
    return parse_qs(urlsplit(response.headers["Location"]).query)[name][0]


def exchange_code(client, redirect_response, **overrides):
    form = OAUTH_CLIENT | {
        "grant_type": "authorization_code",
        "code": get_redirect_parameter(redirect_response, "code"),
        "code_verifier": CODE_VERIFIER,
    }
    return client.post("/auth/session", data=form | overrides)


def find_link(text):
    return re.search(r"https?://\S+", text).group()
