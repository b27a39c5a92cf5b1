"""Finds the valid changes that are more likely to be mistakes than intended."""

import math
from collections import defaultdict
from collections.abc import Iterator, Mapping, Sequence
from datetime import date
from decimal import Decimal
from statistics import median

from kitted.catalogue.changes import MAX_LISTED_COUNT, TableDiff, format_key
from kitted.catalogue.gpu_index import fit_gpu_index, get_index_key, group_by_game
from kitted.catalogue.problems import truncate_list
from kitted.catalogue.rows import CpuResultRow, GpuResultRow, Row
from kitted.catalogue.tables import Tables, get_rows

MAX_MOVE_PERCENT = 50
MAX_REMOVED_PERCENT = 25
# Real results lie within a factor of 1.7 of their prediction; a misplaced decimal point gives 10.
MAX_FPS_RATIO = 2

# A result, and the logarithm of its hardware's relative performance.
IndexedResult = tuple[GpuResultRow | CpuResultRow, float]


def list_confirmation_reasons(tables: Tables, diffs: Mapping[type[Row], TableDiff]) -> list[str]:
    reasons_by_table = [
        (diff.row_type.table_name, reasons)
        for diff in diffs.values()
        for reasons in (find_mass_removal(diff), find_large_moves(diff), find_earlier_dates(diff))
    ] + [
        (GpuResultRow.table_name, find_outliers(index_gpu_results(tables), diffs[GpuResultRow])),
        (CpuResultRow.table_name, find_outliers(index_cpu_results(tables), diffs[CpuResultRow])),
    ]
    return [
        f"{table_name}: {reason}"
        for table_name, reasons in reasons_by_table
        for reason in truncate_list(reasons, MAX_LISTED_COUNT)
    ]


def find_mass_removal(diff: TableDiff) -> Iterator[str]:
    if len(diff.removed_rows) * 100 > diff.old_row_count * MAX_REMOVED_PERCENT:
        yield (
            f"{len(diff.removed_rows)} of {diff.old_row_count} rows are removed. "
            "A file replaces its whole table, except for prices"
        )


def is_large_move(old_value: object, new_value: object) -> bool:
    if type(old_value) not in (int, float, Decimal) or new_value is None:
        return False
    old_number, new_number = Decimal(str(old_value)), Decimal(str(new_value))
    return abs(new_number - old_number) * 100 > old_number * MAX_MOVE_PERCENT


def find_large_moves(diff: TableDiff) -> Iterator[str]:
    for change in diff.cell_changes:
        if is_large_move(change.old_value, change.new_value):
            yield f"{change} moves by more than {MAX_MOVE_PERCENT}%"


def find_earlier_dates(diff: TableDiff) -> Iterator[str]:
    for change in diff.cell_changes:
        old_value, new_value = change.old_value, change.new_value
        if isinstance(old_value, date) and isinstance(new_value, date) and new_value < old_value:
            yield f"{change} moves backwards. Check the year, and that the sheet is the latest"


def index_gpu_results(tables: Tables) -> list[IndexedResult]:
    results = get_rows(tables, GpuResultRow)
    index = fit_gpu_index(group_by_game(results).values())
    return [(result, index[key]) for result in results if (key := get_index_key(result)) in index]


def index_cpu_results(tables: Tables) -> list[IndexedResult]:
    # Gaming CPUs differ by less than MAX_FPS_RATIO, so they can share one index.
    return [(result, 0) for result in get_rows(tables, CpuResultRow)]


def find_outliers(results: Sequence[IndexedResult], diff: TableDiff) -> Iterator[str]:
    """Check new and changed results against their game's median level, which resists a typo."""
    levels_by_game = defaultdict(list)
    for result, log_index in results:
        levels_by_game[result.game_id].append(math.log(result.avg_fps) - log_index)
    median_levels = {game_id: median(levels) for game_id, levels in levels_by_game.items()}
    edited_keys = {format_key(row) for row in diff.added_rows + diff.changed_rows}
    for result, log_index in results:
        expected_fps = math.exp(median_levels[result.game_id] + log_index)
        is_outlier = not 1 / MAX_FPS_RATIO <= result.avg_fps / expected_fps <= MAX_FPS_RATIO
        if is_outlier and format_key(result) in edited_keys:
            yield (
                f"{format_key(result)}: avg_fps {result.avg_fps:g} is far from "
                f"the {expected_fps:.0f} that the game's results predict"
            )
