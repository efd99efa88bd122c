"""Formats values as CSV cells that a spreadsheet reads without altering them."""

import re
from datetime import datetime, tzinfo

FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")
# A spreadsheet drops leading zeros, rounds a microchip number and reads 1/2 as a date.
NUMBER_LIKE_PATTERN = re.compile(r"0\d+|\d{12,}|\d+([/-]\d+){1,2}")


def format_cell(value: object, time_zone: tzinfo) -> str:
    match value:
        case None:
            return ""
        case bool():
            return "TRUE" if value else "FALSE"
        case datetime():
            return value.astimezone(time_zone).replace(tzinfo=None).isoformat(" ", "seconds")
        case str() | list() | dict():
            return _escape_text(_join_text(value))
        case _:
            return str(value)


def _join_text(value: object) -> str:
    match value:
        case list():
            return "; ".join(_join_text(item) for item in value)
        case dict():
            return ", ".join(f"{name}: {item}" for name, item in value.items() if name != "id")
        case _:
            return str(value)


def _escape_text(text: str) -> str:
    is_reinterpreted = FORMULA_PATTERN.match(text) or NUMBER_LIKE_PATTERN.fullmatch(text)
    return f"'{text}" if is_reinterpreted else text
