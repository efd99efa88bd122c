"""The `data` object of each log type."""

from typing import Any

from marshmallow import pre_load

from hayloft.api.fields import MAX_LABEL_LENGTH, Choice, Integer, List, Text
from hayloft.api.schemas import BaseSchema


class WeightGrams(Integer):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(100, 12_000, **kwargs)


class Amount(Text):
    """Free text, such as `2 tbsp`. A JSON number is stored as its text."""

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> str:
        is_number = isinstance(value, int | float) and not isinstance(value, bool)
        return super()._deserialize(str(value) if is_number else value, *args, **kwargs)


class TagFields(BaseSchema):
    # Required, because this schema also describes responses, which always have the key.
    tags = List(Text(min_length=1, max_length=40), max_items=50, required=True)

    @pre_load
    def add_default_tags(self, data: object, **_kwargs: Any) -> object:
        return {"tags": []} | data if isinstance(data, dict) else data


class FeedingDataSchema(BaseSchema):
    food = Text(max_length=MAX_LABEL_LENGTH)
    amount = Amount(max_length=MAX_LABEL_LENGTH)
    appetite = Choice(["all", "some", "none"])


class LevelDataSchema(BaseSchema):
    level = Choice(["none", "low", "normal", "refilled"], required=True)


class LitterDataSchema(BaseSchema):
    state = Choice(["clean", "changed", "abnormal"], required=True)
    fecal_output = Choice(["normal", "small", "few", "none", "soft", "strung", "watery"])


class BehaviorDataSchema(TagFields):
    mood = Integer(1, 5, required=True)


class WeightDataSchema(BaseSchema):
    weight_grams = WeightGrams(required=True)


class HealthDataSchema(TagFields):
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
