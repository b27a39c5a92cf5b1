"""Parsed tables, in which each row remembers its file and row number."""

from dataclasses import dataclass, field
from typing import TypeVar

from kitted.catalogue.problems import Problem
from kitted.catalogue.rows import PART_ROW_TYPES, PartRow, Row

RowT = TypeVar("RowT", bound=Row)


@dataclass(frozen=True, slots=True)
class Record:
    """One line of a table. `row` is None when a cell is invalid."""

    file: str
    row_number: int
    cells: dict[str, str]
    row: Row | None

    def get_value(self, column: str) -> str | None:
        """Return a text column's parsed value, or its cell when the row is invalid.

        An invalid row thus still declares its id, and references to it raise no second error.
        """
        value: str | None = getattr(self.row, column) if self.row else self.cells.get(column)
        return value

    def build_problem(self, column: str, message: str) -> Problem:
        value = self.cells.get(column, "")
        return Problem(
            file=self.file, row=self.row_number, column=column, value=value, message=message
        )


@dataclass(frozen=True)
class Table:
    file: str
    records: list[Record] = field(default_factory=list)
    is_readable: bool = True

    @property
    def is_valid(self) -> bool:
        return self.is_readable and all(record.row for record in self.records)

    def build_problem(self, column: str, message: str) -> Problem:
        return Problem(file=self.file, column=column, message=message)


Tables = dict[type[Row], Table]


def get_rows(tables: Tables, row_type: type[RowT]) -> list[RowT]:
    """Return the valid rows of one table."""
    return [record.row for record in tables[row_type].records if isinstance(record.row, row_type)]


def get_part_records(tables: Tables) -> list[Record]:
    return [record for row_type in PART_ROW_TYPES for record in tables[row_type].records]


def get_part_ids(tables: Tables) -> set[str | None]:
    return {record.get_value("id") for record in get_part_records(tables)}


def get_parts_by_id(tables: Tables) -> dict[str, PartRow]:
    return {part.id: part for row_type in PART_ROW_TYPES for part in get_rows(tables, row_type)}
