"""The base models of every request and response schema."""

import re

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel
from pydantic_core import InitErrorDetails, PydanticCustomError, ValidationError, to_json

# JSON can express these, but PostgreSQL cannot store NUL and UTF-8 cannot encode a lone surrogate.
INVALID_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")
# No schema has a field this deep, so validation discards or rejects anything deeper.
MAX_FIELD_DEPTH = 10

FieldPath = tuple[str | int, ...]


class WireModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON names."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestBody(WireModel):
    """The top level of a request body. It rejects invalid text in nested models too."""

    @model_validator(mode="before")
    @classmethod
    def reject_invalid_text(cls, data: object) -> object:
        path = find_invalid_text(data) if may_hold_invalid_text(data) else None
        if path is None:
            return data
        error = PydanticCustomError("invalid_text", "contains a NUL character or a lone surrogate")
        details = InitErrorDetails(type=error, loc=path, input=None)
        raise ValidationError.from_exception_data(cls.__name__, [details])


def may_hold_invalid_text(data: object) -> bool:
    """A test in native code that spares almost every request the search."""
    try:
        return b"\\u0000" in to_json(data)
    except ValueError:
        return True


def find_invalid_text(value: object, path: FieldPath = ()) -> FieldPath | None:
    """Return the path of a string with an invalid character, or of the object with such a key."""
    if isinstance(value, str):
        return path if INVALID_CHARACTER_PATTERN.search(value) else None
    if not isinstance(value, dict | list) or len(path) == MAX_FIELD_DEPTH:
        return None
    if isinstance(value, dict) and INVALID_CHARACTER_PATTERN.search("".join(value)):
        return path
    for key, item in value.items() if isinstance(value, dict) else enumerate(value):
        if item_path := find_invalid_text(item, (*path, key)):
            return item_path
    return None
