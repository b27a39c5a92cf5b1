"""Writes tables as CSV text or a workbook that imports without a change."""

import csv
import io
from collections.abc import Iterator, Mapping
from pathlib import Path

import openpyxl

from kitted.catalogue.cells import LIST_SEPARATOR, escape_formula
from kitted.catalogue.rows import ROW_TYPES, PriceRow, Row
from kitted.catalogue.tables import Tables, get_parts_by_id, get_rows


def format_cell(value: object) -> object:
    if isinstance(value, list):
        value = LIST_SEPARATOR.join(value)
    if isinstance(value, bool):
        return str(value).lower()
    if isinstance(value, float) and value.is_integer():
        return int(value)
    return escape_formula(value) if isinstance(value, str) else value


def iterate_cells(tables: Tables, row_type: type[Row]) -> Iterator[list[object]]:
    rows = get_rows(tables, row_type)
    if row_type is PriceRow:
        # The parts' order makes the table independent of the order of past price updates.
        prices_by_part_id = {price.part_id: price for price in get_rows(tables, PriceRow)}
        rows = [prices_by_part_id[part_id] for part_id in get_parts_by_id(tables)]
    yield list(row_type.model_fields)
    for row in rows:
        yield [format_cell(value) for _, value in row]


def format_csv_tables(tables: Tables) -> dict[str, str]:
    csv_by_table_name = {}
    for row_type in ROW_TYPES:
        output = io.StringIO()
        csv.writer(output, lineterminator="\n").writerows(iterate_cells(tables, row_type))
        csv_by_table_name[row_type.table_name] = output.getvalue()
    return csv_by_table_name


def write_csv_files(csv_by_table_name: Mapping[str, str], output_directory: Path) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    for table_name, text in csv_by_table_name.items():
        # Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
        (output_directory / f"{table_name}.csv").write_text(text, encoding="utf-8-sig")


def build_workbook(tables: Tables) -> bytes:
    workbook = openpyxl.Workbook(write_only=True)
    for row_type in ROW_TYPES:
        worksheet = workbook.create_sheet(row_type.table_name)
        worksheet.freeze_panes = "B2"
        for cells in iterate_cells(tables, row_type):
            worksheet.append(cells)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
