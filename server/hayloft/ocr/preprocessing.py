"""Conversion of a document photo to the level, evenly lit page that Tesseract expects."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from hayloft.ocr.geometry import estimate_homography, transform_points
from hayloft.ocr.glyphs import MIN_GLYPH_CONTRAST, Glyphs, compute_contrast, find_glyphs

MARGIN = 30
OUTPUT_TEXT_HEIGHT = 28
# Bounds the output size of an image whose glyphs are only specks.
MAX_SCALE = 2.0
SHARPENING_SIGMA = 2.2
# Contrast below this fraction of the nearby strokes' contrast becomes white.
WHITE_POINT = 0.1


def _create_kernel(width: float, height: float) -> MatLike:
    # An odd size keeps the kernel centered.
    return np.ones((round(height) | 1, round(width) | 1), np.uint8)


def _rectify_page(contrast: MatLike, glyphs: Glyphs) -> tuple[MatLike, MatLike]:
    """Return contrast and the glyph mask with horizontal lines, cropped to the glyphs."""
    points = cv2.findNonZero(glyphs.mask).reshape(-1, 2).astype(np.float32)
    homography = estimate_homography(points, glyphs.size)
    left, top, width, height = cv2.boundingRect(transform_points(points, homography))
    homography = np.array([[1, 0, MARGIN - left], [0, 1, MARGIN - top], [0, 0, 1]]) @ homography
    size = (width + 2 * MARGIN, height + 2 * MARGIN)
    return (
        cv2.warpPerspective(contrast, homography, size, flags=cv2.INTER_CUBIC),
        cv2.warpPerspective(glyphs.mask, homography, size, flags=cv2.INTER_NEAREST),
    )


def _measure_text_height(mask: MatLike) -> float:
    """Return the height of capitals and ascenders, which are the taller glyphs."""
    _, _, stats, _ = cv2.connectedComponentsWithStats(mask)
    return float(np.percentile(stats[1:, cv2.CC_STAT_HEIGHT], 75))


def _erase_non_text(page: MatLike, mask: MatLike, text_height: float) -> MatLike:
    """Erase ruled lines, and everything too far from a glyph to be punctuation."""
    horizontal_rules = cv2.morphologyEx(page, cv2.MORPH_OPEN, _create_kernel(6 * text_height, 1))
    # Perspective leaves vertical rules slanted, so they are widened first.
    widened = cv2.dilate(page, _create_kernel(7, 1))
    vertical_rules = cv2.morphologyEx(widened, cv2.MORPH_OPEN, _create_kernel(1, 3 * text_height))
    text_region = cv2.dilate(mask, _create_kernel(1.5 * text_height, 0.6 * text_height))
    without_rules = cv2.subtract(page, cv2.max(horizontal_rules, vertical_rules))
    return cv2.bitwise_and(without_rules, text_region)


def _render_page(page: MatLike, text_height: float) -> Image.Image:
    """Scale and sharpen the contrast in page, and draw it black on white."""
    scale = min(OUTPUT_TEXT_HEIGHT / text_height, MAX_SCALE)
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    scaled = cv2.resize(page, None, fx=scale, fy=scale, interpolation=interpolation)
    blurred = cv2.GaussianBlur(scaled, (0, 0), SHARPENING_SIGMA)
    sharpened = cv2.addWeighted(scaled, 2, blurred, -1, 0, dtype=cv2.CV_32F)
    nearby_peak = cv2.dilate(
        sharpened, _create_kernel(4 * OUTPUT_TEXT_HEIGHT, 2 * OUTPUT_TEXT_HEIGHT)
    )
    darkness = sharpened / np.maximum(nearby_peak, 3 * MIN_GLYPH_CONTRAST)
    brightness = ((1 - darkness) / (1 - WHITE_POINT)).clip(0, 1)
    return Image.fromarray((brightness * 255).astype(np.uint8))


def prepare_page(grayscale: Image.Image) -> Image.Image | None:
    """Return the dark text of grayscale, upright or upside down, or None if it has none."""
    contrast = compute_contrast(np.asarray(grayscale))
    glyphs = find_glyphs(contrast)
    if glyphs is None:
        return None
    page, mask = _rectify_page(contrast, glyphs)
    text_height = _measure_text_height(mask)
    return _render_page(_erase_non_text(page, mask, text_height), text_height)
