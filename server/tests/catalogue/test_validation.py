import pytest

from kitted.catalogue.merging import merge_import
from kitted.catalogue.problems import InvalidImportError
from tests.catalogue.frozen_catalogue import PUBLISHED_AT
from tests.catalogue.imports import (
    APU_ID,
    CPU_ID,
    GPU_ID,
    append_row,
    build_csv,
    build_price_update,
    collect_problems,
    edit_table,
    find_part,
    import_files,
    read_rows,
    remove_rows,
)

BOARD_ID = "msi-b850-gaming-plus-wifi"


def collect_messages(*files):
    return [problem.message for problem in collect_problems(*files)]


def remove_scout_candidates(part_rows):
    part_ids = {row["id"] for row in part_rows}
    return remove_rows(
        "tier_candidates", lambda row: row["tier"] == "scout" and row["part_id"] in part_ids
    )


def test_every_error_is_reported_once_with_file_row_column_and_value():
    problems = collect_problems(
        edit_table("gpus", GPU_ID, length_mm="0", vram_gb="lots"),
        build_price_update(""),
        append_row("tier_candidates", part_id="no-such-part"),
    )

    assert [(item.file, item.row, item.column, item.value) for item in problems] == [
        ("gpus.csv", 3, "vram_gb", "lots"),
        ("gpus.csv", 3, "length_mm", "0"),
        ("prices.csv", 2, "price_gbp", ""),
        ("tier_candidates.csv", 107, "part_id", "no-such-part"),
    ]


@pytest.mark.parametrize("text", ["Micro ATX", "mATX", "micro-atx"])
def test_micro_atx_spellings_are_read_as_matx(text):
    publication = import_files(edit_table("motherboards", BOARD_ID, form_factor=text))

    assert find_part(publication, BOARD_ID).specs.form_factor == "matx"


@pytest.mark.parametrize("text", ["LGA 1700", "lga1700"])
def test_socket_spellings_are_the_same_socket(text):
    publication = import_files(edit_table("motherboards", BOARD_ID, socket=text))

    assert find_part(publication, BOARD_ID).specs.socket == "LGA1700"


@pytest.mark.parametrize(
    ("table_name", "key", "column", "value"),
    [
        ("motherboards", BOARD_ID, "form_factor", "E-ATX"),
        ("cases", "fractal-north", "form_factors", "atx|e-atx"),
        ("cases", "fractal-north", "color", "green"),
        ("coolers", "arctic-freezer-36", "sockets", "AM4, AM5"),
        ("storage", "lexar-nm790-2tb", "capacity_tb", "3"),
        ("cpus", CPU_ID, "name", "#REF!"),
        ("cpus", CPU_ID, "name", "Ryzen\x07"),
        ("prices", CPU_ID, "price_gbp", "0"),
        ("prices", CPU_ID, "url", "javascript:alert(1)"),
        ("sources", "techspot_3176", "url", "http://review.example/"),
        ("games", "minecraft", "id", "Mine craft"),
        ("games", "minecraft", "id", "custom-minecraft"),
        ("gpus", GPU_ID, "length_mm", "35.9"),
        ("prices", CPU_ID, "url", "https://shop.example/ahttps://shop.example/a"),
        ("prices", CPU_ID, "checked_on", "2026-10-30"),
        ("sources", "techspot_3176", "published_on", "2026-11"),
        ("games", "minecraft", "name", "FORTNITE"),
        ("games", "minecraft", "aliases", "mc, mine"),
        ("games", "minecraft", "color", "green"),
        ("games", "minecraft", "icon", "Pick Axe"),
        ("tiers", "scout", "apu_id", ""),
        ("tiers", "scout", "apu_id", GPU_ID),
        ("gpu_results", "fortnite", "game_id", "no-such-game"),
        ("gpu_results", "fortnite", "source_id", "no-such-source"),
        ("gpu_results", "fortnite", "gpu_model", "rtx 5060ti 16GB"),
    ],
)
def test_invalid_cell_is_the_only_problem(table_name, key, column, value):
    [problem] = collect_problems(edit_table(table_name, key, **{column: value}))

    assert (problem.file, problem.column, problem.value) == (f"{table_name}.csv", column, value)


@pytest.mark.parametrize(
    ("column", "value"),
    [
        ("preset", "Low"),
        ("upscaling", "quality"),
        ("ray_tracing", "off"),
        ("source_id", "gamersnexus_rtx5070"),
    ],
)
def test_mixed_settings_within_a_game_are_rejected(column, value):
    [problem] = collect_problems(edit_table("gpu_results", "fortnite", **{column: value}))

    assert (problem.row, problem.column) == (2, column)
    assert "Mixed settings" in problem.message


def test_part_id_is_unique_across_categories():
    assert "Duplicate id: also in cpus.csv (published), row 2" in collect_messages(
        append_row("coolers", id=CPU_ID)
    )


def test_duplicate_measurement_is_rejected():
    [message] = collect_messages(append_row("gpu_results", avg_fps="80"))

    assert message.startswith("Duplicate game_id and gpu_model and resolution")


@pytest.mark.parametrize("suffix", ["", "/"])
def test_two_parts_cannot_share_a_link(suffix):
    url = read_rows("prices")[0]["url"] + suffix

    [message] = collect_messages(edit_table("prices", GPU_ID, url=url))

    assert message == "Duplicate url: also in prices.csv, row 2"


def test_mistyped_part_id_is_not_reported_as_a_duplicate_link():
    [message] = collect_messages(edit_table("prices", CPU_ID, part_id="amd-ryzen-7600"))

    assert message == "Unknown reference: no such id in any part table"


def test_date_one_day_ahead_of_utc_is_accepted():
    publication = import_files(edit_table("prices", CPU_ID, checked_on="2026-10-29"))

    assert str(find_part(publication, CPU_ID).price_checked_on) == "2026-10-29"


def test_date_before_2000_names_the_year():
    assert collect_messages(edit_table("prices", CPU_ID, checked_on="22/10/1926")) == [
        "Expected a date in 2000 or later. Check the year"
    ]


def test_references_to_a_replaced_table_are_grouped():
    problems = collect_problems(build_csv("games", read_rows("games")[:1]))

    [problem] = [problem for problem in problems if problem.file.startswith("gpu_results")]
    assert "more rows: games.csv replaces the whole games table" in problem.message


def test_part_without_a_price_is_rejected():
    [problem] = collect_problems(append_row("coolers", id="new-cooler"))

    assert (problem.value, problem.message[:21]) == ("new-cooler", "The part has no price")


def test_removing_a_candidate_part_names_the_published_row_that_refers_to_it():
    [problem] = collect_problems(remove_rows("gpus", lambda row: row["id"] == GPU_ID))

    assert (problem.file, problem.row) == ("tier_candidates.csv (published)", 3)


def test_tier_needs_a_candidate_in_each_category():
    assert collect_messages(remove_scout_candidates(read_rows("psus"))) == [
        "Tier scout has no psu candidate"
    ]


def test_tier_needs_each_storage_size():
    drives = [row for row in read_rows("storage") if row["capacity_tb"] == "8"]

    assert collect_messages(remove_scout_candidates(drives)) == [
        "Tier scout has no 8TB storage candidate"
    ]


def test_tier_whose_only_board_is_tr4_is_rejected_by_name():
    other_boards = [row for row in read_rows("motherboards") if row["id"] != BOARD_ID]

    messages = collect_messages(
        edit_table("motherboards", BOARD_ID, socket="TR4"), remove_scout_candidates(other_boards)
    )

    assert "Tier scout has no motherboard for this CPU's socket AM5, only for TR4" in messages


def test_tier_needs_a_cooler_for_its_cpu():
    coolers = [row | {"sockets": "AM4"} for row in read_rows("coolers")]

    assert "Tier raider has no cooler for this CPU's socket AM5, only for AM4" in collect_messages(
        build_csv("coolers", coolers)
    )


def test_apu_socket_is_checked_against_its_tier():
    problems = collect_problems(edit_table("cpus", APU_ID, socket="AM4"))

    assert [(problem.column, problem.value) for problem in problems] == [("apu_id", APU_ID)]


def test_apu_needs_integrated_graphics():
    messages = collect_messages(edit_table("cpus", APU_ID, has_igpu="no"))

    assert set(messages) == {"An APU needs has_igpu to be true in cpus"}


def test_case_is_not_a_tier_candidate():
    [message] = collect_messages(append_row("tier_candidates", part_id="fractal-north"))

    assert message.startswith("A case is not a tier candidate")


def test_one_case_must_be_curated():
    cases = [row | {"curated": "false"} for row in read_rows("cases")]

    assert collect_messages(build_csv("cases", cases)) == ["At least one case must be curated"]


def test_all_five_tiers_are_required():
    assert collect_messages(remove_rows("tiers", lambda row: row["tier"] == "raider")) == [
        "Tier raider is missing"
    ]


def test_each_resolution_needs_a_tier():
    assert collect_messages(edit_table("tiers", "vanguard", target_resolution="4k")) == [
        "No tier targets 1440p"
    ]


def test_first_import_names_each_missing_table():
    with pytest.raises(InvalidImportError) as error_info:
        merge_import([build_price_update("160")], {}, PUBLISHED_AT.date())

    assert [item.message for item in error_info.value.problems] == [
        "The first import needs every table"
    ] * 15
