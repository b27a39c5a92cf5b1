"""Applies an import to the published tables and validates the result."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date

from kitted.catalogue.files import ImportFile
from kitted.catalogue.parsing import parse_files, parse_stored_tables
from kitted.catalogue.problems import InvalidImportError, Problem
from kitted.catalogue.rows import ROW_TYPES, PriceRow
from kitted.catalogue.tables import Table, Tables, get_part_ids
from kitted.catalogue.validation import validate_tables


@dataclass(frozen=True)
class MergedImport:
    """`published_tables` is empty before the first publication."""

    tables: Tables
    published_tables: Tables
    warnings: list[str]


def merge_import(
    files: Sequence[ImportFile], stored_tables: Mapping[str, str], today: date
) -> MergedImport:
    """Return the valid tables, or raise InvalidImportError with every error."""
    imported = parse_files(files)
    published = parse_stored_tables(stored_tables)
    tables = published.tables | imported.tables
    replaced_files = {
        table.file for row_type, table in published.tables.items() if row_type in imported.tables
    }
    problems = imported.problems + [
        problem for problem in published.problems if problem.file not in replaced_files
    ]

    for row_type in ROW_TYPES:
        if row_type not in tables:
            file = f"{row_type.table_name}.csv"
            problems.append(Problem(file=file, message="The first import needs every table"))
            tables[row_type] = Table(file, is_readable=False)
    if published.tables:
        tables[PriceRow] = merge_prices(tables, published.tables)

    problems += validate_tables(tables, published.tables, today)
    if problems:
        raise InvalidImportError(sorted(problems, key=lambda item: (item.file, item.row or 0)))
    return MergedImport(tables, published.tables, imported.warnings)


def merge_prices(tables: Tables, published_tables: Tables) -> Table:
    """Update the published prices by part id, and drop those of the removed parts."""
    removed_part_ids = get_part_ids(published_tables) - get_part_ids(tables)
    new_records = tables[PriceRow].records
    updated_part_ids = {record.get_value("part_id") for record in new_records}
    kept_records = [
        record
        for record in published_tables[PriceRow].records
        if record.get_value("part_id") not in updated_part_ids
    ]
    return replace(
        tables[PriceRow],
        records=[
            record
            for record in kept_records + new_records
            if record.get_value("part_id") not in removed_part_ids
        ],
    )
