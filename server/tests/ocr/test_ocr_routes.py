from io import BytesIO

import pytest
from PIL import Image

from benchmarks.ocr.cases import FIXTURE_DIRECTORY
from hayloft.media.images import encode_jpeg

LABEL_JPEG = (FIXTURE_DIRECTORY / "01_label_0.jpg").read_bytes()
BLANK_JPEG = encode_jpeg(Image.new("RGB", (64, 64), "white"))


def post_image(client, content):
    return client.post("/ocr", data={"file": (BytesIO(content), "scan.jpg")})


def test_ocr_returns_the_lines_from_top_to_bottom(caregiver_client):
    response = post_image(caregiver_client, LABEL_JPEG)

    assert response.json["lines"][2:4] == [
        "Enrofloxacin 25 mg/ml",
        "Give 0.9 ml by mouth twice daily",
    ]


def test_ocr_returns_no_lines_for_a_blank_image(caregiver_client):
    assert post_image(caregiver_client, BLANK_JPEG).json == {"lines": []}


def test_ocr_returns_401_without_a_session(client):
    assert post_image(client, BLANK_JPEG).status_code == 401


@pytest.mark.parametrize(
    "content", [b"", b"%PDF-1.7", LABEL_JPEG[:5000]], ids=["empty", "pdf", "truncated"]
)
def test_ocr_returns_422_for_an_invalid_image(caregiver_client, content):
    assert post_image(caregiver_client, content).status_code == 422


def test_ocr_returns_503_after_the_timeout(app, caregiver_client, monkeypatch):
    monkeypatch.setitem(app.config, "OCR_TIMEOUT_SECONDS", 0)

    response = post_image(caregiver_client, LABEL_JPEG)

    assert (response.status_code, response.json["error"]["code"]) == (503, "ocr_timeout")


def test_ocr_limits_each_user_to_20_requests_a_minute(caregiver_client, owner_client):
    for _ in range(20):
        post_image(caregiver_client, BLANK_JPEG)

    assert post_image(caregiver_client, BLANK_JPEG).status_code == 429
    assert post_image(owner_client, BLANK_JPEG).status_code == 200
