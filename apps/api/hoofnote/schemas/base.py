from typing import Any

import marshmallow
from marshmallow import fields


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class Schema(marshmallow.Schema):
    """Uses camelCase keys in JSON and ignores unknown ones."""

    class Meta:
        unknown = marshmallow.EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = convert_to_camel_case(field_name)


class ResponseSchema(Schema):
    """Documents every field as required, because a response omits none."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class EmptySchema(Schema):
    """A response whose status says everything."""
