"""The `data` object of each log type."""

from typing import Any

from hayloft.api.fields import MAX_LABEL_LENGTH, Choice, Integer, List, Text
from hayloft.api.schemas import BaseSchema


class WeightGrams(Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(100, 12_000, **kwargs)


class Tags(List):
    def __init__(self) -> None:
        super().__init__(Text(min_length=1, max_length=40), max_items=50, required=True)


class FeedingDataSchema(BaseSchema):
    food = Text(max_length=MAX_LABEL_LENGTH)
    amount = Text(max_length=MAX_LABEL_LENGTH)
    appetite = Choice(["all", "some", "none"])


class LevelDataSchema(BaseSchema):
    level = Choice(["none", "low", "normal", "refilled"], required=True)


class LitterDataSchema(BaseSchema):
    state = Choice(["clean", "changed", "abnormal"], required=True)
    fecal_output = Choice(["normal", "small", "few", "none", "soft", "strung", "watery"])


class BehaviorDataSchema(BaseSchema):
    mood = Integer(1, 5, required=True)
    tags = Tags()


class WeightDataSchema(BaseSchema):
    weight_grams = WeightGrams(required=True)


class HealthDataSchema(BaseSchema):
    tags = Tags()
    severity = Choice(["mild", "moderate", "severe"], required=True)


DATA_SCHEMAS: dict[str, type[BaseSchema]] = {
    "feeding": FeedingDataSchema,
    "water": LevelDataSchema,
    "hay": LevelDataSchema,
    "litter": LitterDataSchema,
    "behavior": BehaviorDataSchema,
    "weight": WeightDataSchema,
    "health": HealthDataSchema,
}
