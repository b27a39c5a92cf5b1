import pytest

from kitted.catalogue.files import ImportFile
from tests.catalogue.imports import (
    CPU_ID,
    GPU_ID,
    append_row,
    build_csv,
    build_gpu_removal,
    build_price_update,
    edit_table,
    read_rows,
    remove_rows,
    report_import,
)


def collect_reasons(*files):
    return report_import(*files).confirmation_reasons


def collect_details(*files):
    return [line for table in report_import(*files).table_changes for line in table.details]


def build_cooler_addition():
    return [
        append_row("coolers", id="new-cooler"),
        append_row("prices", part_id="new-cooler", url="https://shop.example/cooler"),
    ]


def test_price_update_changes_only_its_own_part():
    [change] = report_import(build_price_update("160")).price_changes

    assert change.model_dump() == {"partId": CPU_ID, "oldPricePence": 15799, "newPricePence": 16000}


def test_reordered_prices_change_nothing():
    assert not report_import(build_csv("prices", read_rows("prices")[::-1])).is_changed


def test_report_lists_added_and_removed_parts():
    report = report_import(*build_gpu_removal(), *build_cooler_addition())

    assert (report.added_part_ids, report.removed_part_ids) == (["new-cooler"], [GPU_ID])


def test_report_names_the_oldest_price():
    report = report_import(edit_table("prices", GPU_ID, checked_on="01/02/2026"))

    assert report.oldest_price_part_id == GPU_ID
    assert str(report.oldest_price_checked_on) == "2026-02-01"


def test_report_counts_added_changed_and_removed_rows():
    first, second, _, _, *others = read_rows("gpu_results")
    rows = [first | {"avg_fps": "80"}, second, second | {"gpu_model": "RX 9999"}, *others]

    [table] = report_import(build_csv("gpu_results", rows)).table_changes

    assert (table.added_row_count, table.changed_row_count, table.removed_row_count) == (1, 1, 2)


@pytest.mark.parametrize(
    ("files", "expected_line"),
    [
        ([edit_table("gpus", GPU_ID, length_mm="290")], f"changed {GPU_ID}: length_mm 281 -> 290"),
        ([remove_rows("games", lambda row: row["id"] == "minecraft")], "removed minecraft"),
        ([append_row("games", id="new-game", name="New game")], "added new-game"),
        (build_cooler_addition(), "added new-cooler at £157.99"),
        (
            [edit_table("tiers", "scout", min_price_gbp="1100")],
            "changed scout: min_price_gbp £1,000.00 -> £1,100.00",
        ),
        (
            [edit_table("prices", CPU_ID, url="https://shop.example/cpu", checked_on="2026-10-28")],
            f"changed {CPU_ID}: url {read_rows('prices')[0]['url']} -> https://shop.example/cpu",
        ),
    ],
)
def test_report_describes_the_change(files, expected_line):
    assert collect_details(*files) == [expected_line]


def test_long_list_of_changes_is_truncated():
    details = collect_details(
        build_csv("games", [row | {"genre": "X"} for row in read_rows("games")])
    )

    assert details[20:] == ["and 69 more"]


@pytest.mark.parametrize("line_count", [1, 2], ids=["header only", "one row"])
def test_file_that_removes_most_rows_needs_confirmation(line_count):
    lines = build_csv("gpu_results", read_rows("gpu_results")).content.splitlines(keepends=True)

    [reason] = collect_reasons(ImportFile("gpu_results.csv", b"".join(lines[:line_count])))

    assert f"{len(lines) - line_count} of {len(lines) - 1} rows are removed" in reason


def test_removing_one_part_needs_no_confirmation():
    assert collect_reasons(*build_gpu_removal()) == []


@pytest.mark.parametrize(
    ("price_gbp", "expected_count"), [("499.99", 1), ("500", 0), ("1500", 0), ("1500.01", 1)]
)
def test_only_a_move_of_more_than_half_needs_confirmation(price_gbp, expected_count):
    reasons = collect_reasons(edit_table("tiers", "scout", min_price_gbp=price_gbp))

    assert len(reasons) == expected_count


def test_large_move_of_a_specification_needs_confirmation():
    assert collect_reasons(edit_table("gpus", GPU_ID, board_power_w="610")) == [
        f"gpus: {GPU_ID}: board_power_w 160 -> 610 moves by more than 50%"
    ]


def test_earlier_checked_on_needs_confirmation():
    [reason] = collect_reasons(edit_table("prices", CPU_ID, checked_on="2025-10-22"))

    assert "checked_on 2026-10-22 -> 2025-10-22 moves backwards" in reason


@pytest.mark.parametrize(("avg_fps", "expected_count"), [("1100", 1), ("11", 1), ("110", 0)])
def test_new_gpu_result_far_from_its_prediction_needs_confirmation(avg_fps, expected_count):
    reasons = collect_reasons(append_row("gpu_results", gpu_model="RX 9070", avg_fps=avg_fps))

    assert len(reasons) == expected_count


def test_new_cpu_result_far_from_its_prediction_needs_confirmation():
    [reason] = collect_reasons(
        append_row("cpu_results", game_id="cyberpunk-2077", cpu_model="Ryzen 9 1", avg_fps="18")
    )

    assert "avg_fps 18 is far from" in reason


def test_report_warns_of_a_game_that_loses_its_framerates():
    report = report_import(remove_rows("gpu_results", lambda row: row["game_id"] == "valorant"))

    assert report.warnings == ["These games lose their framerates, having no results: valorant."]


def test_report_shows_the_coverage_lost_to_an_unmeasured_gpu_model():
    report = report_import(edit_table("gpus", GPU_ID, gpu_model="RX 9999"))

    assert [tier.covered_game_count for tier in report.coverage] == [0, 15, 15, 15, 15]
    assert report.warnings == [f"{GPU_ID} has no framerates: gpu_results lacks its gpu_model."]


@pytest.mark.parametrize(
    ("files", "expected_text"),
    [
        ([edit_table("cpus", CPU_ID, benchmark_cpu_model="R5 7600")], "has no CPU ceiling"),
        ([append_row("gpu_results", gpu_model="RTX 5061")], "gpu_model in gpu_results: RTX 5061"),
        ([append_row("cpu_results", cpu_model="R5 7600")], "cpu_model in cpu_results: R5 7600"),
        (build_cooler_addition(), "new-cooler is never recommended"),
        (
            [edit_table("motherboards", "msi-b850-gaming-plus-wifi", socket="AM4")],
            "no CPU of tier scout has its socket AM4",
        ),
    ],
)
def test_report_warns_of_data_that_matches_nothing(files, expected_text):
    assert expected_text in report_import(*files).warnings[0]
