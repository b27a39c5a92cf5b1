"""Validation errors of an import."""

from collections.abc import Iterable

from kitted.wire import WireModel

MAX_VALUE_LENGTH = 120


class Problem(WireModel):
    """One validation error. `row` is the row number that a spreadsheet shows."""

    file: str
    row: int | None = None
    column: str | None = None
    value: str | None = None
    message: str

    def __str__(self) -> str:
        location = [self.file]
        if self.row is not None:
            location.append(f"row {self.row}")
        if self.column is not None:
            location.append(f"column {self.column}")
        if self.value is not None:
            location.append(f"value {self.value[:MAX_VALUE_LENGTH]!r}")
        return f"{', '.join(location)}: {self.message}"


class InvalidImportError(Exception):
    def __init__(self, problems: list[Problem]) -> None:
        super().__init__(f"Nothing was published. Validation errors: {len(problems)}.")
        self.problems = problems


class ImportTooLargeError(Exception):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            f"The import exceeds MAX_IMPORT_BYTES ({max_bytes} bytes, also once decompressed). "
            "Import fewer tables at a time."
        )


def truncate_list(items: Iterable[str], max_count: int) -> list[str]:
    """Return the first `max_count` items, followed by the count of any others."""
    all_items = list(items)
    omitted_count = len(all_items) - max_count
    return all_items[:max_count] + ([f"and {omitted_count} more"] if omitted_count > 0 else [])
