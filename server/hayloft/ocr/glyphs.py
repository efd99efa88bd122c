"""Separation of printed characters from lighting and from the surface under the page."""

from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike

# Pixel sizes assume an image with a long edge of up to 2000 px.
# Wider than any character stroke.
BACKGROUND_KERNEL_SIZE = 35
# Added before dividing by the background, so that sensor noise in dark areas is not amplified.
NOISE_OFFSET = 20
TEXTURE_WEIGHT = 3
MIN_GLYPH_CONTRAST = 25
# How far the darkest pixel of a glyph must exceed the foreground threshold.
MIN_PEAK_RATIO = 1.4
MIN_GLYPH_AREA = 12
MIN_GLYPH_COUNT = 3
# In glyph sizes. Shorter components are specks, and longer ones are ruled lines or borders.
MIN_GLYPH_LENGTH = 0.6
MAX_GLYPH_LENGTH = 15


@dataclass(frozen=True)
class Glyphs:
    mask: MatLike
    """255 on the pixels of character-like connected components, 0 elsewhere."""
    size: float
    """Median length in pixels of the shorter side of a component's bounding box."""


def _estimate_background(grayscale: MatLike) -> MatLike:
    """Erase the strokes by morphological closing, which preserves shadows and page borders."""
    size = BACKGROUND_KERNEL_SIZE
    # Without padding, a narrow strip of table at the image's edge would count as a stroke.
    padded = np.pad(grayscale, size, mode="edge")
    smoothed = cv2.GaussianBlur(padded, (0, 0), sigmaX=2)
    closed = cv2.morphologyEx(smoothed, cv2.MORPH_CLOSE, np.ones((size, size), np.uint8))
    return closed[size:-size, size:-size]


def compute_contrast(grayscale: MatLike) -> MatLike:
    """Return how much darker each pixel is than its background, from 0 to 255."""
    background = _estimate_background(grayscale)
    difference = cv2.subtract(background, cv2.GaussianBlur(grayscale, (0, 0), sigmaX=0.8))
    return (difference * (255 / (background.astype(np.float32) + NOISE_OFFSET))).astype(np.uint8)


def _suppress_texture(contrast: MatLike) -> MatLike:
    """Erase wood grain and fabric. Unlike printed paper, they have a high median contrast."""
    local_median = cv2.resize(cv2.medianBlur(contrast[::4, ::4], ksize=41), contrast.shape[::-1])
    return cv2.addWeighted(contrast, 1, local_median, -TEXTURE_WEIGHT, 0)


def find_glyphs(contrast: MatLike) -> Glyphs | None:
    """Return the components of contrast that resemble characters, or None for a blank image."""
    contrast = _suppress_texture(contrast)
    otsu_threshold, _ = cv2.threshold(contrast, 0, 255, cv2.THRESH_OTSU)
    threshold = max(otsu_threshold, MIN_GLYPH_CONTRAST)
    is_foreground = contrast > threshold
    count, label_image, stats, _ = cv2.connectedComponentsWithStats(is_foreground.astype(np.uint8))
    labels = np.asarray(label_image, np.int32)
    peaks = np.zeros(count, np.uint8)
    np.maximum.at(peaks, labels[is_foreground], contrast[is_foreground])

    is_glyph = (stats[:, cv2.CC_STAT_AREA] >= MIN_GLYPH_AREA) & (peaks > MIN_PEAK_RATIO * threshold)
    if not is_glyph.any():
        return None
    sides = stats[:, [cv2.CC_STAT_WIDTH, cv2.CC_STAT_HEIGHT]]
    size = float(np.median(sides[is_glyph].min(axis=1)))
    lengths = sides.max(axis=1) / size
    is_glyph &= (lengths > MIN_GLYPH_LENGTH) & (lengths < MAX_GLYPH_LENGTH)
    if is_glyph.sum() < MIN_GLYPH_COUNT:
        return None
    return Glyphs((is_glyph * 255).astype(np.uint8)[labels], size)
