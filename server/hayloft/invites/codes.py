"""Generates invite codes, and reads them as people type them."""

import secrets
import unicodedata

# Omits I, O, 0 and 1, which are mistaken for each other.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 8


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(text: str) -> str:
    """Convert to half-width upper case, and drop spaces, dashes and other punctuation."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()
