"""Three months of logs, ending in Clover's weight loss from sore teeth."""

from datetime import datetime, timedelta
from typing import NamedTuple

from dev.seed.rabbits import SeedRabbits
from dev.seed.seeder import HISTORY_DAYS, Seeder
from hayloft.database import JsonObject
from hayloft.logs.models import LogEntry
from hayloft.rabbits.models import Rabbit


class RoutineLog(NamedTuple):
    wall_time: str
    log_type: str
    probability: float
    data_choices: list[JsonObject]


PELLETS = [{"food": "Pellets", "amount": "2 tbsp", "appetite": "all"}]
GREENS = [
    {"food": food, "amount": "1 cup", "appetite": "all"}
    for food in ("Romaine", "Romaine", "Cilantro", "Basil")
]
REFILLS = [{"level": "refilled"}]
LEVELS = [{"level": "normal"}, {"level": "refilled"}, {"level": "low"}]
LITTER = [{"state": state, "fecalOutput": "normal"} for state in ("clean", "changed")]
BEHAVIORS: list[JsonObject] = [
    {"mood": 5, "tags": ["Binkies", "Zoomies"]},
    {"mood": 4, "tags": ["Flopped"]},
    {"mood": 4, "tags": ["Cuddly", "Grooming"]},
    {"mood": 3, "tags": ["Digging"]},
]
ROUTINE_LOGS = [
    RoutineLog("06:45", "litter", 0.85, LITTER),
    RoutineLog("07:00", "water", 1, REFILLS),
    RoutineLog("07:15", "hay", 0.95, REFILLS),
    RoutineLog("07:30", "feeding", 1, PELLETS),
    RoutineLog("18:00", "feeding", 0.85, GREENS),
    RoutineLog("19:30", "behavior", 0.35, BEHAVIORS),
    RoutineLog("21:15", "water", 0.5, LEVELS),
    RoutineLog("21:30", "hay", 0.5, LEVELS),
]

# Grams by days ago. Clover's last 10 days are a loss of 12.5%.
CLOVER_WEIGHTS = {
    86: 1965,
    72: 1980,
    58: 1970,
    44: 1990,
    29: 1985,
    25: 1990,
    21: 1995,
    18: 1990,
    15: 1995,
    10: 2000,
    5: 1880,
    0: 1750,
}
PEPPER_WEIGHTS = {86: 1600, 72: 1615, 58: 1605, 44: 1625, 29: 1610, 15: 1625, 1: 1620}
MAPLE_WEIGHTS = {86: 880, 72: 945, 58: 1005, 44: 1060, 29: 1095, 15: 1145, 1: 1180}

CLOVER_ILLNESS_DAYS = range(1, 9)
CLOVER_ILLNESS_DATA: dict[str, JsonObject] = {
    "feeding": {"appetite": "some"},
    "litter": {"fecalOutput": "small"},
    "behavior": {"mood": 2, "tags": ["Hiding"]},
}


def seed_logs(seeder: Seeder, rabbits: SeedRabbits) -> None:
    for days_ago in range(HISTORY_DAYS, -1, -1):
        for routine_log in ROUTINE_LOGS:
            if seeder.random.random() < routine_log.probability:
                _add_routine_logs(seeder, rabbits, routine_log, days_ago)
    _add_weights(seeder, rabbits.clover, CLOVER_WEIGHTS)
    _add_weights(seeder, rabbits.pepper, PEPPER_WEIGHTS)
    _add_weights(seeder, rabbits.maple, MAPLE_WEIGHTS)
    _add_health_logs(seeder, rabbits)


def _add_routine_logs(
    seeder: Seeder, rabbits: SeedRabbits, routine_log: RoutineLog, days_ago: int
) -> None:
    at = seeder.add_delay(seeder.get_instant(days_ago, routine_log.wall_time))
    author_id = seeder.choose_author_id()
    usual_data = seeder.random.choice(routine_log.data_choices)
    illness_data = usual_data | CLOVER_ILLNESS_DATA.get(routine_log.log_type, {})
    for rabbit in rabbits:
        is_ill = rabbit is rabbits.clover and days_ago in CLOVER_ILLNESS_DAYS
        data = illness_data if is_ill else usual_data
        _add_log(seeder, rabbit, at, type=routine_log.log_type, data=data, author_id=author_id)


def _add_weights(seeder: Seeder, rabbit: Rabbit, weights: dict[int, int]) -> None:
    for days_ago, grams in weights.items():
        at = min(seeder.get_instant(days_ago, "08:15"), seeder.now - timedelta(days=days_ago))
        _add_log(seeder, rabbit, at, type="weight", data={"weightGrams": grams})


def _add_health_logs(seeder: Seeder, rabbits: SeedRabbits) -> None:
    observations = [
        (rabbits.pepper, 41, ["sneezing"], "mild", "The new bag of hay is dusty."),
        (rabbits.clover, 7, ["avoidingHay"], "mild", "Picks out the soft pieces."),
        (rabbits.clover, 4, ["eatingLess", "droppingFood"], "moderate", "Booked the vet."),
        (rabbits.clover, 3, ["wetChin"], "moderate", None),
    ]
    for rabbit, days_ago, tags, severity, notes in observations:
        at = seeder.get_instant(days_ago, "18:40")
        data = {"tags": tags, "severity": severity}
        _add_log(seeder, rabbit, at, type="health", data=data, notes=notes)


def _add_log(seeder: Seeder, rabbit: Rabbit, at: datetime, **values: object) -> None:
    if at <= seeder.now:
        seeder.add_record(LogEntry, at, rabbit_id=rabbit.id, at=at, **values)
