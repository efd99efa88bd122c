"""Which logs are urgent. The app has the same rules; both pass fixtures/urgent-logs.json."""

from collections.abc import Mapping
from datetime import datetime, timedelta
from typing import Any

MAX_BACKDATING = timedelta(hours=24)

URGENT_TAG_LABELS = {
    "notEating": "Not eating",
    "noDroppings": "No droppings",
    "lethargic": "Lethargic",
    "hunched": "Hunched",
    "loudToothGrinding": "Loud tooth grinding",
    "swollenBelly": "Hard or swollen belly",
    "wateryDiarrhea": "Watery diarrhea",
    "laboredBreathing": "Labored breathing",
    "blueLips": "Blue lips",
    "headTilt": "Head tilt",
    "seizure": "Seizure",
    "unresponsive": "Unresponsive",
    "draggingHindLegs": "Dragging hind legs",
    "majorInjury": "Major injury",
    "openWound": "Open wound",
    "bleeding": "Bleeding",
    "maggots": "Maggots",
    "animalAttack": "Attacked by an animal",
    "heatstroke": "Overheated",
    "coldEars": "Cold ears and limbs",
    "strainingToUrinate": "Straining to urinate",
    "bloodyUrine": "Bloody urine",
    "suspectedPoisoning": "Possible poisoning",
    "scabsAndSwelling": "Scabbed face, swollen genitals",
}

URGENT_VALUE_LABELS = {
    ("appetite", "none"): "Ate none of a meal",
    ("fecalOutput", "none"): "No droppings",
    ("fecalOutput", "watery"): "Watery droppings",
    ("severity", "severe"): "Severe symptoms",
}


def list_urgent_signs(data: Mapping[str, Any]) -> list[str]:
    """Return a user-facing label for each urgent sign in a log's `data`."""
    tag_labels = [label for tag, label in URGENT_TAG_LABELS.items() if tag in data.get("tags", ())]
    value_labels = [
        label for (field, value), label in URGENT_VALUE_LABELS.items() if data.get(field) == value
    ]
    return tag_labels + value_labels


def is_urgent_log(data: Mapping[str, Any], at: datetime, created_at: datetime) -> bool:
    return created_at - at <= MAX_BACKDATING and bool(list_urgent_signs(data))
