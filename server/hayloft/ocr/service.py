"""Recognition of the text lines in a document photo."""

import time
from collections.abc import Iterator

from PIL import Image, ImageOps

from hayloft.ocr.preprocessing import prepare_page
from hayloft.ocr.tesseract import Word, compute_confidence, run_tesseract

# Upright print scores about 95, and upside-down print under 50.
SUFFICIENT_PAGE_CONFIDENCE = 70
MIN_PAGE_CONFIDENCE = 50
# Barcodes and logos score below this.
MIN_LINE_CONFIDENCE = 40
MIN_LINE_ALPHANUMERIC_COUNT = 2


def _generate_candidate_pages(image: Image.Image) -> Iterator[Image.Image]:
    """Yield the dark text of image both ways up, then its light text."""
    grayscale = image.convert("L")
    for source in (grayscale, ImageOps.invert(grayscale)):
        page = prepare_page(source)
        if page is not None:
            yield page
            yield page.transpose(Image.Transpose.ROTATE_180)


def _is_text_line(words: list[Word]) -> bool:
    alphanumeric_count = sum(character.isalnum() for word in words for character in word.text)
    return (
        alphanumeric_count >= MIN_LINE_ALPHANUMERIC_COUNT
        and compute_confidence(words) >= MIN_LINE_CONFIDENCE
    )


def recognize_lines(image: Image.Image, timeout_seconds: float) -> list[str]:
    """Return the lines of image from top to bottom, with every character as Tesseract read it.

    Raise TimeoutError when all attempts together exceed timeout_seconds.
    """
    deadline = time.monotonic() + timeout_seconds
    best_lines: list[list[Word]] = []
    best_confidence: float = MIN_PAGE_CONFIDENCE
    for page in _generate_candidate_pages(image):
        lines = run_tesseract(page, deadline - time.monotonic())
        confidence = compute_confidence([word for words in lines for word in words])
        if confidence > best_confidence:
            best_lines, best_confidence = lines, confidence
        if confidence >= SUFFICIENT_PAGE_CONFIDENCE:
            break
    return [" ".join(word.text for word in words) for words in best_lines if _is_text_line(words)]
