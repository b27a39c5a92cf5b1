import csv
import io
from datetime import UTC, datetime

import openpyxl
import pytest

from kitted.catalogue.accuracy import score_estimator
from kitted.catalogue.export import build_workbook, write_csv_files
from kitted.catalogue.files import ImportFile, load_directory
from kitted.catalogue.merging import merge_import
from kitted.catalogue.publication import add_affiliate_query, build_publication
from kitted.catalogue.report import build_report
from kitted.settings import STARTER_TABLES_DIRECTORY
from tests.catalogue.frozen_catalogue import CATALOGUE_PATH
from tests.catalogue.imports import (
    CPU_ID,
    GPU_ID,
    build_csv,
    build_gpu_removal,
    build_price_update,
    edit_table,
    find_part,
    get_frozen_publication,
    import_files,
    merge_files,
    read_rows,
)

FORMULA = '=HYPERLINK("https://shop.example","x")'


def test_frozen_catalogue_is_the_publication_of_the_frozen_tables():
    is_current = CATALOGUE_PATH.read_text("utf-8") == (
        get_frozen_publication().catalogue.model_dump_json()
    )

    assert is_current, "Run `python -m tests.catalogue.frozen_catalogue` in server/"


def test_starter_tables_are_valid_and_cover_every_measured_game_within_the_error_targets():
    now = datetime.now(UTC)
    merged = merge_import(load_directory(STARTER_TABLES_DIRECTORY), {}, now.date())
    publication = build_publication(merged.tables, "", now)
    report = build_report(merged, publication, current=None)
    measured_game_count = sum(game.has_benchmarks for game in publication.catalogue.games)

    assert report.warnings + report.confirmation_reasons == []
    assert measured_game_count >= 68
    assert {tier.covered_game_count for tier in report.coverage} == {measured_game_count}
    assert [summary.is_within_target for summary in score_estimator(merged.tables)] == [True, True]


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("https://shop.example/dp/1", "https://shop.example/dp/1?tag=kitted-21"),
        ("https://shop.example/s?k=a+b#top", "https://shop.example/s?k=a+b&tag=kitted-21#top"),
        ("https://shop.example/?tag=other-21&k=a", "https://shop.example/?k=a&tag=kitted-21"),
    ],
)
def test_affiliate_query_is_added_to_a_link(url, expected_url):
    assert add_affiliate_query(url, "tag=kitted-21") == expected_url


def test_affiliate_query_reaches_the_catalogue_but_not_the_source_tables():
    publication = import_files(build_price_update("157.99"), affiliate_query="tag=kitted-21")

    assert find_part(publication, CPU_ID).affiliate_url.endswith("?tag=kitted-21")
    assert publication.source_tables == get_frozen_publication().source_tables


@pytest.mark.parametrize("price_files", [[], [build_csv("prices", read_rows("prices"))]])
def test_removed_part_takes_its_price_with_it(price_files):
    assert GPU_ID not in import_files(*build_gpu_removal(), *price_files).source_tables["prices"]


def test_exported_csv_files_import_without_a_change(tmp_path):
    publication = import_files(edit_table("cpus", CPU_ID, name=FORMULA))
    write_csv_files(publication.source_tables, tmp_path)

    assert import_files(*load_directory(tmp_path)) == publication


def test_exported_workbook_imports_without_a_change():
    file = edit_table("cpus", CPU_ID, name=FORMULA)
    tables = merge_files(file).tables

    assert import_files(ImportFile("export.xlsx", build_workbook(tables))) == import_files(file)


def test_exported_csv_text_is_not_a_formula():
    publication = import_files(edit_table("cpus", CPU_ID, name=FORMULA))

    assert next(csv.DictReader(io.StringIO(publication.source_tables["cpus"])))["name"] == (
        f"'{FORMULA}"
    )


def test_exported_workbook_text_is_not_a_formula():
    tables = merge_files(edit_table("cpus", CPU_ID, name=FORMULA)).tables

    assert openpyxl.load_workbook(io.BytesIO(build_workbook(tables)))["cpus"]["B2"].data_type == "s"
