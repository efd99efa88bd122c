"""Base schemas. Attributes are snake_case in Python and camelCase in JSON."""

from typing import Any, ClassVar

from marshmallow import Schema, ValidationError, fields, pre_load


def to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class BaseSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class BodySchema(BaseSchema):
    """Ignores `read_only_keys`, so that a client can send back an object that it received."""

    read_only_keys: ClassVar[set[str]]

    @pre_load
    def drop_read_only_keys(self, body: dict[str, object], **_kwargs: Any) -> dict[str, object]:
        return {key: value for key, value in body.items() if key not in self.read_only_keys}


class ResponseSchema(BaseSchema):
    """Makes every field required: a response includes an unset field as null."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class OneOfSchema(Schema):
    """Loads, and is documented as, a union of schemas that the `type` field discriminates."""

    variants: ClassVar[dict[str, Schema]]

    def load(self, data: Any, **kwargs: Any) -> Any:  # noqa: ANN401  # Schema.load's signature.
        variant = self.variants.get(str(data.get("type")))
        if variant is None:
            raise ValidationError({"type": [f"Must be one of: {', '.join(self.variants)}."]})
        return variant.load(data, **kwargs)
