"""Rules that span rows or tables. A rule is skipped where an earlier error would mislead it."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable, Iterator
from datetime import date, timedelta

from kitted.catalogue.cells import normalise_name
from kitted.catalogue.problems import Problem
from kitted.catalogue.references import find_unknown_references
from kitted.catalogue.rows import (
    PART_ROW_TYPES,
    ROW_TYPES,
    CaseRow,
    CpuResultRow,
    CpuRow,
    GameRow,
    GpuResultRow,
    GpuRow,
    IgpuResultRow,
    PriceRow,
    Row,
    SourceRow,
    TierRow,
)
from kitted.catalogue.tables import (
    Record,
    Tables,
    get_part_ids,
    get_part_records,
    get_parts_by_id,
    get_rows,
)
from kitted.catalogue.tier_validation import validate_tiers

# The index fit solves a dense system with three unknowns per GPU model.
MAX_GPU_MODEL_COUNT = 300
TRAILING_SLASH = re.compile(r"/(?=[?#]|$)")

Column = tuple[type[Row], str]

DATE_COLUMNS: list[Column] = [(PriceRow, "checked_on"), (SourceRow, "published_on")]
GPU_MODEL_COLUMNS: list[Column] = [(GpuRow, "gpu_model"), (GpuResultRow, "gpu_model")]
CPU_MODEL_COLUMNS: list[Column] = [
    (CpuRow, "benchmark_cpu_model"),
    (CpuResultRow, "cpu_model"),
    (GpuResultRow, "test_cpu"),
]


def validate_tables(tables: Tables, published_tables: Tables, today: date) -> list[Problem]:
    problems = list(find_duplicates(get_part_records(tables), ("id",)))
    for row_type in ROW_TYPES:
        if row_type not in PART_ROW_TYPES:
            problems += find_duplicates(tables[row_type].records, row_type.key_columns)
    return [
        *problems,
        *find_duplicates(tables[GameRow].records, ("name",), str.casefold),
        *find_duplicate_links(tables),
        *find_unknown_references(tables, published_tables),
        *find_future_dates(tables, today),
        *find_unpriced_parts(tables),
        *find_apus_without_graphics(tables),
        *find_spelling_variants(tables, GPU_MODEL_COLUMNS),
        *find_spelling_variants(tables, CPU_MODEL_COLUMNS),
        *find_mixed_settings(tables),
        *check_row_counts(tables),
        *validate_tiers(tables),
    ]


def find_duplicates(
    records: list[Record], columns: tuple[str, ...], normalise: Callable[[str], str] = str
) -> Iterator[Problem]:
    first_records: dict[tuple[str, ...], Record] = {}
    for record in records:
        key = tuple(normalise(record.get_value(column) or "") for column in columns)
        first_record = first_records.setdefault(key, record)
        if first_record is not record and all(key):
            yield record.build_problem(
                columns[-1],
                f"Duplicate {' and '.join(columns)}: "
                f"also in {first_record.file}, row {first_record.row_number}",
            )


def find_duplicate_links(tables: Tables) -> Iterator[Problem]:
    # A row with a mistyped part_id repeats its part's published link, and has its own error.
    part_ids = get_part_ids(tables)
    records = [
        record for record in tables[PriceRow].records if record.get_value("part_id") in part_ids
    ]
    return find_duplicates(records, ("url",), lambda url: TRAILING_SLASH.sub("", url))


def find_future_dates(tables: Tables, today: date) -> Iterator[Problem]:
    # The curator's time zone can be a day ahead of UTC.
    latest_date = today + timedelta(days=1)
    for row_type, column in DATE_COLUMNS:
        for record in tables[row_type].records:
            value = getattr(record.row, column, None)
            # ISO dates sort as text, also when they lack the month or the day.
            if value and str(value) > latest_date.isoformat():
                yield record.build_problem(
                    column, f"The date {value} is in the future. Check its year, month and day"
                )


def find_unpriced_parts(tables: Tables) -> Iterator[Problem]:
    if not tables[PriceRow].is_readable:
        return
    priced_ids = {record.get_value("part_id") for record in tables[PriceRow].records}
    for record in get_part_records(tables):
        part_id = record.get_value("id")
        if part_id and part_id not in priced_ids:
            yield record.build_problem("id", "The part has no price. Add a row to prices")


def find_apus_without_graphics(tables: Tables) -> Iterator[Problem]:
    parts_by_id = get_parts_by_id(tables)
    for record in tables[TierRow].records + tables[IgpuResultRow].records:
        apu = parts_by_id.get(record.get_value("apu_id") or "")
        if isinstance(apu, CpuRow) and not apu.has_igpu:
            yield record.build_problem("apu_id", "An APU needs has_igpu to be true in cpus")


def find_spelling_variants(tables: Tables, columns: list[Column]) -> Iterator[Problem]:
    """Model names are join keys, so "RTX5070 ti" would silently become another model."""
    cells = [
        (record, column, model)
        for row_type, column in columns
        for record in tables[row_type].records
        if (model := record.get_value(column))
    ]
    most_common_spellings: dict[str, str] = {}
    for model, _ in Counter(model for _, _, model in cells).most_common():
        most_common_spellings.setdefault(normalise_name(model), model)
    for record, column, model in cells:
        if model != (most_common_spelling := most_common_spellings[normalise_name(model)]):
            yield record.build_problem(
                column, f"Other rows spell this model {most_common_spelling!r}"
            )


def find_mixed_settings(tables: Tables) -> Iterator[Problem]:
    """Scaling between a game's results is valid only at one publisher's one set of settings."""
    publishers = {source.id: source.publisher for source in get_rows(tables, SourceRow)}
    settings: dict[tuple[str, str], list[tuple[Record, str | None]]] = defaultdict(list)
    for record in tables[GpuResultRow].records:
        if isinstance(result := record.row, GpuResultRow):
            for column in ("preset", "upscaling", "ray_tracing"):
                settings[result.game_id, column].append((record, record.get_value(column)))
            if result.source_id in publishers:
                settings[result.game_id, "source_id"].append((record, publishers[result.source_id]))

    for (game_id, column), values in settings.items():
        [(most_common_value, _)] = Counter(value for _, value in values).most_common(1)
        setting_name = "publisher" if column == "source_id" else column
        for record, value in values:
            if value != most_common_value:
                yield record.build_problem(
                    column,
                    f"Mixed settings: other rows of {game_id} have "
                    f"{setting_name} {most_common_value or ''!r}",
                )


def check_row_counts(tables: Tables) -> Iterator[Problem]:
    if tables[CaseRow].is_valid and not any(case.curated for case in get_rows(tables, CaseRow)):
        yield tables[CaseRow].build_problem("curated", "At least one case must be curated")
    if tables[GameRow].is_valid and not tables[GameRow].records:
        yield tables[GameRow].build_problem("id", "At least one game is required")
    if len({result.gpu_model for result in get_rows(tables, GpuResultRow)}) > MAX_GPU_MODEL_COUNT:
        message = f"More than {MAX_GPU_MODEL_COUNT} distinct GPU models"
        yield tables[GpuResultRow].build_problem("gpu_model", message)
