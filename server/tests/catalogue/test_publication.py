import csv
import io

import openpyxl
import pytest

from kitted.catalogue.accuracy import score_estimator
from kitted.catalogue.export import build_workbook, write_csv_files
from kitted.catalogue.files import ImportFile, load_directory
from kitted.catalogue.merging import merge_import
from kitted.catalogue.publication import add_affiliate_query, build_publication
from kitted.catalogue.report import build_price_change, build_report, measure_coverage
from kitted.cli import STARTER_TABLES_DIRECTORY
from tests.catalogue.frozen_catalogue import CATALOGUE_PATH, PUBLISHED_AT
from tests.catalogue.imports import (
    CPU_ID,
    GPU_ID,
    append_row,
    build_csv,
    build_price_update,
    edit_table,
    find_part,
    get_frozen_publication,
    import_files,
    merge_files,
    read_rows,
    remove_rows,
)

FORMULA = '=HYPERLINK("https://shop.example","x")'


def report_import(*files):
    return build_report(import_files(*files), get_frozen_publication(), warnings=[])


def build_gpu_removal():
    return [
        remove_rows("gpus", lambda row: row["id"] == GPU_ID),
        remove_rows("tier_candidates", lambda row: row["part_id"] == GPU_ID),
    ]


def test_frozen_catalogue_is_the_publication_of_the_frozen_tables():
    is_current = CATALOGUE_PATH.read_text("utf-8") == (
        get_frozen_publication().catalogue.model_dump_json()
    )

    assert is_current, "Run `python -m tests.catalogue.frozen_catalogue` in server/"


def test_starter_tables_are_valid_and_cover_every_measured_game_within_the_error_targets():
    tables, _ = merge_import(load_directory(STARTER_TABLES_DIRECTORY), stored_tables={})
    catalogue = build_publication(tables, "", PUBLISHED_AT).catalogue
    measured_game_count = sum(game.has_benchmarks for game in catalogue.games)

    assert measured_game_count >= 68
    assert {tier.covered_game_count for tier in measure_coverage(catalogue)} == {
        measured_game_count
    }
    assert [summary.is_within_target for summary in score_estimator(tables)] == [True, True]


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


def test_price_update_changes_only_its_own_part():
    [change] = report_import(build_price_update("160")).price_changes

    assert (change.part_id, change.old_price_pence, change.new_price_pence) == (
        CPU_ID,
        15799,
        16000,
    )


def test_reordered_prices_change_nothing():
    assert not report_import(build_csv("prices", read_rows("prices")[::-1])).is_changed


@pytest.mark.parametrize("price_files", [[], [build_csv("prices", read_rows("prices"))]])
def test_removed_part_takes_its_price_with_it(price_files):
    assert GPU_ID not in import_files(*build_gpu_removal(), *price_files).source_tables["prices"]


def test_report_lists_added_and_removed_parts():
    report = report_import(
        *build_gpu_removal(),
        append_row("coolers", id="new-cooler"),
        append_row("prices", part_id="new-cooler", url="https://shop.example/cooler"),
    )

    assert (report.added_part_ids, report.removed_part_ids) == (["new-cooler"], [GPU_ID])


def test_report_names_the_oldest_price():
    report = report_import(edit_table("prices", GPU_ID, checked_on="01/02/2026"))

    assert (report.oldest_price_part_id, str(report.oldest_price_checked_on)) == (
        GPU_ID,
        "2026-02-01",
    )


def test_report_warns_of_a_price_dated_in_the_future():
    report = report_import(edit_table("prices", GPU_ID, checked_on="2027-10-22"))

    assert report.warnings == [f"{GPU_ID}: checked_on 2027-10-22 is in the future."]


def test_report_warns_of_a_game_that_loses_its_framerates():
    report = report_import(remove_rows("gpu_results", lambda row: row["game_id"] == "valorant"))

    assert report.warnings == ["valorant loses its framerates: the import has no results for it."]


def test_report_shows_the_coverage_lost_to_an_unmeasured_gpu_model():
    report = report_import(edit_table("gpus", GPU_ID, gpu_model="RX 9999"))

    assert [tier.covered_game_count for tier in report.coverage] == [0, 15, 15, 15, 15]
    assert report.warnings == [f"{GPU_ID} has no framerates: gpu_results lacks its gpu_model."]


@pytest.mark.parametrize(
    ("new_price_pence", "expected"), [(4999, True), (5000, False), (15000, False), (15001, True)]
)
def test_only_a_move_of_more_than_half_needs_confirmation(new_price_pence, expected):
    assert build_price_change(CPU_ID, 10000, new_price_pence).needs_confirmation is expected


def test_exported_csv_files_import_without_a_change(tmp_path):
    publication = import_files(edit_table("cpus", CPU_ID, name=FORMULA))
    write_csv_files(publication.source_tables, tmp_path)

    assert import_files(*load_directory(tmp_path)) == publication


def test_exported_workbook_imports_without_a_change():
    file = edit_table("cpus", CPU_ID, name=FORMULA)
    tables, _ = merge_files(file)

    assert import_files(ImportFile("export.xlsx", build_workbook(tables))) == import_files(file)


def test_exported_csv_text_is_not_a_formula():
    publication = import_files(edit_table("cpus", CPU_ID, name=FORMULA))

    assert next(csv.DictReader(io.StringIO(publication.source_tables["cpus"])))["name"] == (
        f"'{FORMULA}"
    )


def test_exported_workbook_text_is_not_a_formula():
    tables, _ = merge_files(edit_table("cpus", CPU_ID, name=FORMULA))

    assert openpyxl.load_workbook(io.BytesIO(build_workbook(tables)))["cpus"]["B2"].data_type == "s"
