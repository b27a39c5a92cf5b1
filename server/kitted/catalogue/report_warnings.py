"""Finds valid data that has no effect, or less effect than the curator probably expects."""

from collections.abc import Iterator

from kitted.catalogue.merging import MergedImport
from kitted.catalogue.rows import (
    CaseRow,
    CpuResultRow,
    CpuRow,
    GpuResultRow,
    MotherboardRow,
    Row,
)
from kitted.catalogue.schemas import Catalogue
from kitted.catalogue.tables import Tables, get_parts_by_id, get_rows

MODEL_COLUMNS: list[tuple[type[Row], str]] = [
    (GpuResultRow, "gpu_model"),
    (GpuResultRow, "test_cpu"),
    (CpuResultRow, "cpu_model"),
]


def list_warnings(
    merged: MergedImport, catalogue: Catalogue, current: Catalogue | None
) -> list[str]:
    warnings = [
        *merged.warnings,
        *find_unmeasured_gpus(catalogue),
        *find_unmeasured_cpus(merged.tables),
        *find_unused_parts(merged.tables, catalogue),
        *find_unusable_boards(merged.tables, catalogue),
    ]
    if current:
        warnings += [*find_new_models(merged), *find_lost_framerates(catalogue, current)]
    return warnings


def find_unmeasured_gpus(catalogue: Catalogue) -> Iterator[str]:
    candidate_ids = {gpu_id for rule in catalogue.tier_rules for gpu_id in rule.candidates["gpu"]}
    for gpu_id in sorted(candidate_ids - {row.gpu_id for row in catalogue.benchmarks}):
        yield f"{gpu_id} has no framerates: gpu_results lacks its gpu_model."


def find_unmeasured_cpus(tables: Tables) -> Iterator[str]:
    measured_models = {result.cpu_model for result in get_rows(tables, CpuResultRow)}
    for cpu in get_rows(tables, CpuRow):
        if cpu.benchmark_cpu_model and cpu.benchmark_cpu_model not in measured_models:
            yield (
                f"{cpu.id} has no CPU ceiling: "
                f"cpu_results lacks its benchmark_cpu_model {cpu.benchmark_cpu_model!r}."
            )


def find_unused_parts(tables: Tables, catalogue: Catalogue) -> Iterator[str]:
    used_ids = {rule.apu_id for rule in catalogue.tier_rules}.union(
        *(part_ids for rule in catalogue.tier_rules for part_ids in rule.candidates.values())
    )
    for part in get_parts_by_id(tables).values():
        if part.id not in used_ids and not isinstance(part, CaseRow):
            yield f"{part.id} is never recommended: it is in no tier in tier_candidates."


def find_unusable_boards(tables: Tables, catalogue: Catalogue) -> Iterator[str]:
    cpus, boards = get_rows(tables, CpuRow), get_rows(tables, MotherboardRow)
    for rule in catalogue.tier_rules:
        cpu_ids = {*rule.candidates["cpu"], rule.apu_id}
        board_ids = set(rule.candidates["motherboard"])
        sockets = {cpu.socket for cpu in cpus if cpu.id in cpu_ids}
        for board in boards:
            if board.id in board_ids and board.socket not in sockets:
                yield f"{board.id}: no CPU of tier {rule.tier} has its socket {board.socket}."


def find_new_models(merged: MergedImport) -> Iterator[str]:
    """Model names are join keys, so a misspelt one becomes a model of its own."""
    for row_type, column in MODEL_COLUMNS:
        models, published_models = (
            {getattr(row, column) for row in get_rows(tables, row_type)} - {None}
            for tables in (merged.tables, merged.published_tables)
        )
        if new_models := ", ".join(sorted(models - published_models)):
            yield f"New {column} in {row_type.table_name}: {new_models}. Check the spelling."


def find_lost_framerates(catalogue: Catalogue, current: Catalogue) -> Iterator[str]:
    measured_ids = {game.id for game in current.games if game.has_benchmarks}
    lost_ids = [
        game.id for game in catalogue.games if game.id in measured_ids and not game.has_benchmarks
    ]
    if lost_ids:
        yield f"These games lose their framerates, having no results: {', '.join(lost_ids)}."
