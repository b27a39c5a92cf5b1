"""The base models of every request and response schema."""

import re
from collections.abc import Iterable

from pydantic import BaseModel, ConfigDict, model_validator
from pydantic.alias_generators import to_camel
from pydantic_core import InitErrorDetails, PydanticCustomError, ValidationError

# JSON can express these, but PostgreSQL cannot store NUL and UTF-8 cannot encode a lone surrogate.
INVALID_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")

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
    """The top level of a request body. It rejects invalid text at any depth."""

    @model_validator(mode="before")
    @classmethod
    def reject_invalid_text(cls, data: object) -> object:
        path = find_invalid_text(data)
        if path is None:
            return data
        error = PydanticCustomError("invalid_text", "contains a NUL character or a lone surrogate")
        details = InitErrorDetails(type=error, loc=path, input=None)
        raise ValidationError.from_exception_data(cls.__name__, [details])


def find_invalid_text(data: object) -> FieldPath | None:
    """Return the path of a string with an invalid character, or of the object with such a key."""
    containers: list[tuple[FieldPath, object]] = [((), data)]
    while containers:
        path, container = containers.pop()
        entries: Iterable[tuple[str | int, object]] = ()
        if isinstance(container, dict):
            if INVALID_CHARACTER_PATTERN.search("".join(container)):
                return path
            entries = container.items()
        elif isinstance(container, list):
            entries = enumerate(container)
        for key, value in entries:
            if isinstance(value, str):
                if INVALID_CHARACTER_PATTERN.search(value):
                    return (*path, key)
            elif isinstance(value, (dict, list)):
                containers.append(((*path, key), value))
    return None
