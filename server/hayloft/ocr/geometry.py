"""Estimation of the transform that makes text lines horizontal and parallel."""

from itertools import product

import cv2
import numpy as np
from cv2.typing import MatLike

SAMPLE_COUNT = 8000
BINS_PER_GLYPH = 4
# A moving average over four glyph sizes, which is about one line pitch.
BLUR_KERNEL = np.full(4 * BINS_PER_GLYPH, 1 / (4 * BINS_PER_GLYPH))


def _build_homography(center: MatLike, angle_degrees: float, convergence: float) -> MatLike:
    """Rotate about center, then move the vanishing point at x = -1 / convergence to infinity."""
    cosine, sine = np.cos(np.radians(angle_degrees)), np.sin(np.radians(angle_degrees))
    translation = np.array([[1, 0, -center[0]], [0, 1, -center[1]], [0, 0, 1]])
    rotation = np.array([[cosine, sine, 0], [-sine, cosine, 0], [0, 0, 1]])
    perspective = np.array([[1, 0, 0], [0, 1, 0], [convergence, 0, 1]])
    return np.asarray(perspective @ rotation @ translation)


def transform_points(points: MatLike, homography: MatLike) -> MatLike:
    return np.asarray(cv2.perspectiveTransform(points[np.newaxis], homography)[0])


def _score_alignment(points: MatLike, glyph_size: float) -> float:
    """Return the energy of the row histogram of points relative to a blurred copy of it."""
    rows = (points[:, 1] - points[:, 1].min()) * BINS_PER_GLYPH / glyph_size
    histogram = np.bincount(rows.astype(np.intp))
    blurred = np.convolve(histogram, BLUR_KERNEL)
    return float(np.square(histogram).sum() / np.square(blurred).sum())


def estimate_homography(points: MatLike, glyph_size: float) -> MatLike:
    """Return the homography that best aligns points in rows. The text may end upside down."""
    samples = np.random.default_rng(0).choice(points, SAMPLE_COUNT)
    center = points.mean(axis=0)
    radius = np.linalg.norm(points - center, axis=1).max()

    def score_candidate(candidate: tuple[float, float]) -> float:
        homography = _build_homography(center, *candidate)
        return _score_alignment(transform_points(samples, homography), glyph_size)

    # Whole degrees first, then two finer grids around the best candidate.
    angle, convergence = max(product(np.arange(-45.0, 135.0), [0.0]), key=score_candidate)
    steps = np.arange(-6, 7)
    for angle_step, convergence_step in [(0.5, 0.03 / radius), (0.1, 0.006 / radius)]:
        candidates = product(angle + steps * angle_step, convergence + steps * convergence_step)
        angle, convergence = max(candidates, key=score_candidate)
    return _build_homography(center, angle, convergence)
