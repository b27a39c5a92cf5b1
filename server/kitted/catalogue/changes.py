"""Compares each table's rows with the published ones, and describes the differences."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from decimal import Decimal

from kitted.catalogue.curator_schemas import TableChange
from kitted.catalogue.export import format_cell
from kitted.catalogue.problems import truncate_list
from kitted.catalogue.rows import PartRow, PriceRow, Row
from kitted.catalogue.tables import Tables, get_rows

MAX_LISTED_COUNT = 20
# The report has its own list of price changes, and every weekly update changes these dates.
UNLISTED_COLUMNS = ("price_gbp", "checked_on")


@dataclass(frozen=True, slots=True)
class CellChange:
    row: Row
    column: str
    old_value: object
    new_value: object

    def __str__(self) -> str:
        old_text, new_text = format_value(self.old_value), format_value(self.new_value)
        return f"{format_key(self.row)}: {self.column} {old_text} -> {new_text}"


@dataclass(frozen=True)
class TableDiff:
    row_type: type[Row]
    old_row_count: int
    added_rows: list[Row]
    changed_rows: list[Row]
    removed_rows: list[Row]
    cell_changes: list[CellChange]


def format_key(row: Row) -> str:
    return " / ".join(getattr(row, column) for column in row.key_columns)


def format_value(value: object) -> str:
    if isinstance(value, Decimal):
        return f"£{value:,.2f}"
    return "(empty)" if value in (None, []) else str(format_cell(value))


def compare_table(row_type: type[Row], old_tables: Tables, new_tables: Tables) -> TableDiff:
    """`old_tables` is empty before the first publication."""
    old_rows = (
        {format_key(row): row for row in get_rows(old_tables, row_type)} if old_tables else {}
    )
    new_rows = {format_key(row): row for row in get_rows(new_tables, row_type)}
    changed_rows = {key: row for key, row in new_rows.items() if old_rows.get(key, row) != row}
    return TableDiff(
        row_type,
        old_row_count=len(old_rows),
        added_rows=[row for key, row in new_rows.items() if key not in old_rows],
        changed_rows=list(changed_rows.values()),
        removed_rows=[row for key, row in old_rows.items() if key not in new_rows],
        cell_changes=[
            CellChange(row, column, old_value, getattr(row, column))
            for key, row in changed_rows.items()
            for column, old_value in old_rows[key]
            if old_value != getattr(row, column)
        ],
    )


def summarise_diff(diff: TableDiff) -> TableChange:
    # The report has its own lists of added and removed parts.
    are_keys_listed = diff.old_row_count > 0 and not issubclass(diff.row_type, PartRow)
    cell_lines = [
        f"changed {change}" for change in diff.cell_changes if change.column not in UNLISTED_COLUMNS
    ]
    details = truncate_list(cell_lines, MAX_LISTED_COUNT)
    if are_keys_listed:
        details += truncate_list(describe_rows("added", diff.added_rows), MAX_LISTED_COUNT)
        details += truncate_list(describe_rows("removed", diff.removed_rows), MAX_LISTED_COUNT)
    return TableChange(
        table_name=diff.row_type.table_name,
        added_row_count=len(diff.added_rows),
        changed_row_count=len(diff.changed_rows),
        removed_row_count=len(diff.removed_rows),
        details=details,
    )


def describe_rows(verb: str, rows: Iterable[Row]) -> Iterator[str]:
    for row in rows:
        price = f" at {format_value(row.price_gbp)}" if isinstance(row, PriceRow) else ""
        yield f"{verb} {format_key(row)}{price}"
