from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from hayloft.export.cells import format_cell


@pytest.mark.parametrize(
    "text", ["=SUM(A1)", "+1 202 555 0142", "-2+3", "@A1", "\t1", "  =A1", "\uff1dA1"]
)
def test_formula_stays_text(text):
    assert format_cell(text, UTC) == f"'{text}"


@pytest.mark.parametrize("text", ["985112003456789", "0301234567", "1/2", "2-3"])
def test_number_like_text_stays_text(text):
    assert format_cell(text, UTC) == f"'{text}"


@pytest.mark.parametrize(
    ("value", "expected_cell"),
    [
        (None, ""),
        (True, "TRUE"),
        (1034, "1034"),
        ("1/2 cup", "1/2 cup"),
        (date(2024, 3, 1), "2024-03-01"),
        (datetime(2027, 3, 28, 22, 30, tzinfo=UTC), "2027-03-29 00:30:00"),
        (["=A1", "Molar spurs"], "'=A1; Molar spurs"),
        ([{"id": "1", "name": "Meloxicam", "dose": "0.5 ml"}], "name: Meloxicam, dose: 0.5 ml"),
    ],
)
def test_value_is_formatted_for_a_spreadsheet(value, expected_cell):
    assert format_cell(value, ZoneInfo("Europe/Berlin")) == expected_cell
