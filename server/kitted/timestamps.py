"""Timestamps in the form of JavaScript's `toISOString()`, which clients compare as strings."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, Field

TIMESTAMP_PATTERN = r"^[0-9]{4}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}:[0-9]{2}\.[0-9]{3}Z$"


def check_timestamp(timestamp: str) -> str:
    datetime.fromisoformat(timestamp)
    return timestamp


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Timestamp = Annotated[
    str,
    Field(pattern=TIMESTAMP_PATTERN, examples=["2026-01-31T09:30:00.000Z"]),
    AfterValidator(check_timestamp),
]
