"""Finds a sheet's header row, and the table that the sheet holds."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from kitted.catalogue.cells import normalise_name
from kitted.catalogue.rows import ROW_TYPES, Row

MAX_HEADER_ROW = 30
MIN_MATCHED_COLUMN_COUNT = 2

ROW_TYPES_BY_NAME = {normalise_name(row_type.table_name): row_type for row_type in ROW_TYPES}
COLUMNS_BY_NAME = {
    row_type: {normalise_name(column): column for column in row_type.model_fields}
    for row_type in ROW_TYPES
}


@dataclass(frozen=True)
class Header:
    row_type: type[Row]
    row_number: int
    cells: Sequence[str]
    column_indexes: dict[str, int]

    def list_missing_columns(self) -> list[str]:
        known_columns = {*self.column_indexes, *self.row_type.omittable_columns}
        return [column for column in self.row_type.model_fields if column not in known_columns]

    def list_repeated_columns(self) -> list[str]:
        names = [normalise_name(cell) for cell in self.cells]
        return [column for column in self.column_indexes if names.count(normalise_name(column)) > 1]

    def list_unknown_columns(self) -> list[str]:
        columns = COLUMNS_BY_NAME[self.row_type]
        return [cell for cell in self.cells if cell and normalise_name(cell) not in columns]


def find_row_type(sheet_name: str) -> type[Row] | None:
    return ROW_TYPES_BY_NAME.get(normalise_name(sheet_name))


def match_header(row_type: type[Row], row_number: int, cells: Sequence[str]) -> Header:
    columns = COLUMNS_BY_NAME[row_type]
    names = [normalise_name(cell) for cell in cells]
    column_indexes = {columns[name]: names.index(name) for name in names if name in columns}
    return Header(row_type, row_number, cells, column_indexes)


def find_header(sheet_name: str, rows: Mapping[int, Sequence[str]]) -> Header | None:
    """Return the row that names the most columns of a table, skipping title rows.

    A sheet named after a table holds that table. Any other name, such as Google Sheets'
    "Kitted - prices", needs more than half of a table's columns.
    """
    named_row_type = find_row_type(sheet_name)
    headers = [
        match_header(row_type, row_number, rows[row_number])
        for row_number in range(1, MAX_HEADER_ROW + 1)
        if row_number in rows
        for row_type in ([named_row_type] if named_row_type else ROW_TYPES)
    ]
    plausible_headers = [
        header
        for header in headers
        if len(header.column_indexes) >= MIN_MATCHED_COLUMN_COUNT
        and (named_row_type or len(header.column_indexes) > len(header.list_missing_columns()))
    ]
    return max(plausible_headers, key=lambda header: len(header.column_indexes), default=None)
