"""One run of the Tesseract engine."""

import os
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from statistics import fmean

import pytesseract
from PIL import Image

# Page segmentation mode 6 reads one block, which keeps an invoice item and its price on one line.
TESSERACT_OPTIONS = "--psm 6 --dpi 300 -c tessedit_do_invert=0"

# Tesseract's OpenMP threads busy-wait, which stalls concurrent requests. pytesseract passes this
# process's environment to it and has no parameter for another.
os.environ.setdefault("OMP_THREAD_LIMIT", "1")


@dataclass(frozen=True)
class Word:
    text: str
    confidence: float


def compute_confidence(words: Sequence[Word]) -> float:
    """Return the mean confidence per character, from 0 to 100."""
    if not words:
        return 0
    return fmean([word.confidence for word in words], [len(word.text) for word in words])


def run_tesseract(page: Image.Image, timeout_seconds: float) -> list[list[Word]]:
    """Return the words of each line of page. Raise TimeoutError after timeout_seconds."""
    if timeout_seconds <= 0:
        raise TimeoutError
    try:
        table = pytesseract.image_to_data(
            page,
            config=TESSERACT_OPTIONS,
            output_type=pytesseract.Output.DICT,
            timeout=timeout_seconds,
        )
    except pytesseract.TesseractError:
        raise
    # pytesseract reports a timeout as a plain RuntimeError, the base class of TesseractError.
    except RuntimeError as error:
        raise TimeoutError from error

    lines = defaultdict(list)
    columns = (table[name] for name in ("text", "conf", "block_num", "par_num", "line_num"))
    for text, confidence, *line_id in zip(*columns, strict=True):
        if text.strip():
            lines[tuple(line_id)].append(Word(text.strip(), confidence))
    return list(lines.values())
