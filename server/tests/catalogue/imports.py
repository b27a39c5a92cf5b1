"""Builds import files from the frozen tables, and runs them without a database."""

import csv
import io
from functools import cache

import openpyxl
import pytest

from kitted.catalogue.files import ImportFile
from kitted.catalogue.merging import merge_import
from kitted.catalogue.problems import InvalidImportError
from kitted.catalogue.publication import build_publication
from kitted.catalogue.report import build_report
from tests.catalogue.frozen_catalogue import (
    PUBLISHED_AT,
    TABLES_DIRECTORY,
    build_frozen_publication,
)

CPU_ID = "amd-ryzen-5-7600"
APU_ID = "amd-ryzen-5-8600g"
GPU_ID = "gigabyte-gaming-oc-rx-9060-xt-16gb"

get_frozen_publication = cache(build_frozen_publication)


def read_rows(table_name):
    with (TABLES_DIRECTORY / f"{table_name}.csv").open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def build_csv(table_name, rows, encoding="utf-8", delimiter=","):
    output = io.StringIO()
    writer = csv.DictWriter(output, rows[0], delimiter=delimiter)
    writer.writeheader()
    writer.writerows(rows)
    return ImportFile(f"{table_name}.csv", output.getvalue().encode(encoding))


def edit_table(table_name, key, **values):
    """Return the frozen table with `values` set in the first row whose first cell is `key`."""
    rows = read_rows(table_name)
    next(row for row in rows if next(iter(row.values())) == key).update(values)
    return build_csv(table_name, rows)


def remove_rows(table_name, should_remove):
    return build_csv(table_name, [row for row in read_rows(table_name) if not should_remove(row)])


def append_row(table_name, **values):
    """Return the frozen table with a copy of its first row, changed by `values`."""
    rows = read_rows(table_name)
    return build_csv(table_name, [*rows, rows[0] | values])


def build_price_update(price_gbp, part_id=CPU_ID, encoding="utf-8"):
    row = next(row for row in read_rows("prices") if row["part_id"] == part_id)
    return build_csv("prices", [row | {"price_gbp": price_gbp}], encoding)


def build_gpu_removal():
    return [
        remove_rows("gpus", lambda row: row["id"] == GPU_ID),
        remove_rows("tier_candidates", lambda row: row["part_id"] == GPU_ID),
    ]


def build_xlsx(rows_by_sheet):
    workbook = openpyxl.Workbook(write_only=True)
    for title, rows in rows_by_sheet.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return ImportFile("book.xlsx", output.getvalue())


def merge_files(*files):
    return merge_import(files, get_frozen_publication().source_tables, PUBLISHED_AT.date())


def import_files(*files, affiliate_query=""):
    return build_publication(merge_files(*files).tables, affiliate_query, PUBLISHED_AT)


def report_import(*files):
    merged = merge_files(*files)
    publication = build_publication(merged.tables, "", PUBLISHED_AT)
    return build_report(merged, publication, get_frozen_publication())


def collect_problems(*files):
    with pytest.raises(InvalidImportError) as error_info:
        merge_files(*files)
    return error_info.value.problems


def find_part(publication, part_id):
    return next(part for part in publication.catalogue.parts if part.id == part_id)
