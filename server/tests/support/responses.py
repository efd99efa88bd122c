"""Reads the error envelope."""


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def list_invalid_fields(response):
    assert response.status_code == 422, response.json
    return list(response.json["error"]["fields"])
