from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageFont

from benchmarks.ocr.cases import load_fixture_cases
from hayloft.media.images import decode_image
from hayloft.ocr.service import recognize_lines
from hayloft.ocr.tesseract import run_tesseract

TIMEOUT_SECONDS = 300
EXPECTED_LINES = ["Meadow Lane Vets", "Diagnosis: Molar spurs", "Recheck in 14 days"]


def render_document(text_color="black", background_color="white"):
    image = Image.new("RGB", (900, 900), background_color)
    font = ImageFont.load_default(44)
    ImageDraw.Draw(image).text((200, 350), "\n".join(EXPECTED_LINES), text_color, font, spacing=24)
    return image


def test_recognizes_at_least_85_percent_of_the_fixture_lines_exactly():
    cases = load_fixture_cases()

    exact_line_count = sum(
        case.count_exact_lines(recognize_lines(decode_image(BytesIO(case.jpeg)), TIMEOUT_SECONDS))
        for case in cases
    )

    assert exact_line_count >= 0.85 * sum(len(case.expected_lines) for case in cases)


@pytest.mark.parametrize("angle_degrees", [0, 30, 90, 180, 250])
def test_recognizes_text_at_any_angle(angle_degrees):
    image = render_document().rotate(angle_degrees, Image.Resampling.BICUBIC, fillcolor="sienna")

    assert recognize_lines(image, TIMEOUT_SECONDS) == EXPECTED_LINES


@pytest.mark.parametrize(
    "colors", [("white", "#202124"), ("#b0b0b0", "white")], ids=["inverted", "faded"]
)
def test_recognizes_text_that_is_not_black_on_white(colors):
    assert recognize_lines(render_document(*colors), TIMEOUT_SECONDS) == EXPECTED_LINES


def test_ignores_a_border_around_the_text():
    image = render_document()
    ImageDraw.Draw(image).rectangle((185, 340, 720, 550), outline="black", width=3)

    assert recognize_lines(image, TIMEOUT_SECONDS) == EXPECTED_LINES


@pytest.mark.parametrize("shape", [(1, 1), (1, 2000), (2000, 3), (400, 400)])
def test_returns_no_lines_for_noise(shape):
    image = Image.fromarray(np.random.default_rng(1).integers(0, 256, shape, np.uint8))

    assert recognize_lines(image, TIMEOUT_SECONDS) == []


def test_run_tesseract_raises_timeout_error_when_the_process_exceeds_the_timeout():
    with pytest.raises(TimeoutError):
        run_tesseract(render_document(), timeout_seconds=1e-9)
