"""marshmallow fields that accept only values which PostgreSQL and the app can represent."""

import re
from collections.abc import Iterable
from datetime import date, datetime
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from hayloft.clock import format_instant, normalize_instant

MIN_YEAR = 1970
MAX_YEAR = 2200
MAX_LABEL_LENGTH = 100
MAX_NOTES_LENGTH = 5000
MAX_EMAIL_LENGTH = 254

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
# The characters that JavaScript's String.prototype.trim removes, so that both sides count alike.
WHITESPACE = (
    "\t\n\v\f\r \u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)
# The excluded names are zoneinfo files that Intl does not accept.
TIME_ZONES = available_timezones() - {"Factory", "localtime"}


class Text(fields.String):
    """A trimmed string whose length is counted in code points."""

    def __init__(self, *, max_length: int, min_length: int | None = None, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.validators.append(validate.Length(min=min_length, max=max_length))

    def _deserialize(self, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(*args, **kwargs)
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Must not contain a NUL character or a lone surrogate.")
        return text.strip(WHITESPACE)


class Choice(fields.String):
    def __init__(self, choices: Iterable[str], **kwargs: Any) -> None:
        super().__init__(validate=validate.OneOf([str(choice) for choice in choices]), **kwargs)


class Integer(fields.Integer):
    """A bounded JSON integer. A fraction is refused instead of truncated."""

    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        error = "Must be between {min} and {max}, got {input}."
        bounds = validate.Range(minimum, maximum, error=error)
        super().__init__(strict=True, validate=bounds, **kwargs)

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> int:
        # JSON does not distinguish 1750.0 from 1750.
        if isinstance(value, float) and value.is_integer():
            value = int(value)
        return super()._deserialize(value, *args, **kwargs)


class Boolean(fields.Boolean):
    """A JSON boolean. Strings and numbers are refused."""

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class Instant(fields.AwareDateTime):
    """An ISO 8601 date-time with an offset, loaded as UTC with millisecond resolution."""

    def __init__(self, **kwargs: Any) -> None:
        message = "Must be an ISO 8601 date-time with an offset, such as 2027-01-09T08:00:00Z."
        super().__init__(
            error_messages={"invalid": message, "invalid_awareness": message}, **kwargs
        )

    def _serialize(self, value: datetime | None, *_args: Any, **_kwargs: Any) -> str | None:
        return format_instant(value) if value else None

    def _deserialize(self, *args: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(*args, **kwargs)
        _validate_year(instant)
        return normalize_instant(instant)


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        message = "Must be a valid date in the format YYYY-MM-DD."
        super().__init__(validate=_validate_year, error_messages={"invalid": message}, **kwargs)


class TimeZone(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        metadata = {"description": "An IANA time zone name.", "examples": ["Europe/Berlin"]}
        super().__init__(validate=_validate_time_zone, metadata=metadata, **kwargs)


class List(fields.List[Any]):
    """A bounded list. Its length is checked first, so that a huge list is refused quickly."""

    def __init__(
        self,
        item: fields.Field[Any],
        *,
        max_items: int,
        min_items: int | None = None,
        **kwargs: Any,
    ) -> None:
        self._validate_length = validate.Length(min=min_items, max=max_items)
        super().__init__(item, validate=self._validate_length, **kwargs)

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> list[Any]:
        if isinstance(value, list):
            self._validate_length(value)
        return super()._deserialize(value, *args, **kwargs)


class Document(fields.Nested):
    """A nested object that is validated and then kept in its JSON form, for a JSONB column.

    A key whose value is null counts as omitted.
    """

    def _serialize(self, *args: Any, **_kwargs: Any) -> object:
        stored_json, *_ = args
        return stored_json

    def _deserialize(self, value: object, *args: Any, **kwargs: Any) -> object:
        if isinstance(value, dict):
            value = {key: item for key, item in value.items() if item is not None}
        return self.schema.dump(super()._deserialize(value, *args, **kwargs))


def _validate_year(value: date) -> None:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValidationError(f"Year must be between {MIN_YEAR} and {MAX_YEAR}, got {value.year}.")


def _validate_time_zone(name: str) -> None:
    if name not in TIME_ZONES:
        raise ValidationError("Not an IANA time zone name.")
