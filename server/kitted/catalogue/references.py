"""Checks that each reference names a row of its target table."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

from kitted.catalogue.problems import Problem, truncate_list
from kitted.catalogue.rows import (
    PART_ROW_TYPES,
    CpuResultRow,
    CpuRow,
    GameRow,
    GpuResultRow,
    IgpuResultRow,
    PriceRow,
    Row,
    SourceRow,
    TierCandidateRow,
    TierRow,
)
from kitted.catalogue.tables import Record, Tables

MAX_UNGROUPED_COUNT = 5

REFERENCES: dict[tuple[type[Row], str], Sequence[type[Row]]] = {
    (PriceRow, "part_id"): PART_ROW_TYPES,
    (TierCandidateRow, "part_id"): PART_ROW_TYPES,
    (TierRow, "apu_id"): [CpuRow],
    (GpuResultRow, "game_id"): [GameRow],
    (GpuResultRow, "source_id"): [SourceRow],
    (CpuResultRow, "game_id"): [GameRow],
    (CpuResultRow, "source_id"): [SourceRow],
    (IgpuResultRow, "game_id"): [GameRow],
    (IgpuResultRow, "apu_id"): [CpuRow],
    (IgpuResultRow, "source_id"): [SourceRow],
}


def find_unknown_references(tables: Tables, published_tables: Tables) -> Iterator[Problem]:
    for (row_type, column), target_types in REFERENCES.items():
        if not all(tables[target_type].is_readable for target_type in target_types):
            continue
        types_by_id = index_row_types(tables, target_types)
        published_types_by_id = index_row_types(published_tables, target_types)
        target_name = target_types[0].table_name if len(target_types) == 1 else "any part table"
        orphans_by_type = defaultdict(list)
        for record in tables[row_type].records:
            value = record.get_value(column)
            if not value or value in types_by_id:
                continue
            if value in published_types_by_id:
                orphans_by_type[published_types_by_id[value]].append(record)
            else:
                message = f"Unknown reference: no such id in {target_name}"
                yield record.build_problem(column, message)
        for target_type, orphans in orphans_by_type.items():
            cause = f"{tables[target_type].file} replaces the whole {target_type.table_name} table"
            yield from describe_orphans(orphans, column, cause)


def index_row_types(tables: Tables, row_types: Sequence[type[Row]]) -> dict[str | None, type[Row]]:
    return {
        record.get_value("id"): row_type
        for row_type in row_types
        if row_type in tables
        for record in tables[row_type].records
    }


def describe_orphans(orphans: list[Record], column: str, cause: str) -> Iterator[Problem]:
    """Report the rows that refer to ids which the import removes."""
    if len(orphans) <= MAX_UNGROUPED_COUNT:
        for record in orphans:
            yield record.build_problem(column, f"Unknown reference: {cause}, and lacks this id")
        return
    ids = dict.fromkeys(str(record.get_value(column)) for record in orphans)
    yield orphans[0].build_problem(
        column,
        f"Unknown reference in this and {len(orphans) - 1} more rows: {cause}, and lacks "
        f"{', '.join(truncate_list(ids, MAX_UNGROUPED_COUNT))}. "
        "Start from an export, or remove these rows too",
    )
