"""Rules that make every tier usable. Full compatibility is the app's recommender's job."""

from collections.abc import Iterator
from typing import get_args

from kitted.catalogue.problems import Problem
from kitted.catalogue.rows import (
    PART_ROW_TYPES,
    CaseRow,
    CoolerRow,
    CpuRow,
    MotherboardRow,
    PartRow,
    StorageRow,
    TierCandidateRow,
    TierRow,
)
from kitted.catalogue.schemas import CANDIDATE_CATEGORIES, RESOLUTIONS, TIERS, StorageTb, Tier
from kitted.catalogue.tables import Record, Tables, get_parts_by_id, get_rows

APU_TIER: Tier = "scout"


def validate_tiers(tables: Tables) -> Iterator[Problem]:
    yield from check_tier_rows(tables)
    part_tables = [tables[row_type] for row_type in PART_ROW_TYPES]
    if not all(table.is_readable for table in [*part_tables, tables[TierCandidateRow]]):
        return
    parts_by_id = get_parts_by_id(tables)
    for record in tables[TierCandidateRow].records:
        if isinstance(parts_by_id.get(record.get_value("part_id") or ""), CaseRow):
            yield record.build_problem("part_id", "A case is not a tier candidate; use curated")
    for tier in TIERS:
        yield from check_candidates(tables, tier)


def check_tier_rows(tables: Tables) -> Iterator[Problem]:
    table = tables[TierRow]
    for record in table.records:
        is_apu_tier = record.get_value("tier") == APU_TIER
        if record.row and is_apu_tier != bool(record.get_value("apu_id")):
            yield record.build_problem("apu_id", f"Tier {APU_TIER}, and no other, needs an APU")
    if not table.is_valid:
        return
    tier_rows = get_rows(tables, TierRow)
    for tier in TIERS:
        if not any(row.tier == tier for row in tier_rows):
            yield table.build_problem("tier", f"Tier {tier} is missing")
    for resolution in RESOLUTIONS:
        if not any(row.target_resolution == resolution for row in tier_rows):
            yield table.build_problem("target_resolution", f"No tier targets {resolution}")


def check_candidates(tables: Tables, tier: Tier) -> Iterator[Problem]:
    table = tables[TierCandidateRow]
    records = [record for record in table.records if record.get_value("tier") == tier]
    candidate_ids = {record.get_value("part_id") for record in records}
    # A category with an invalid candidate row is left out: its values are not known.
    candidates: dict[str, list[PartRow]] = {}
    for row_type in PART_ROW_TYPES:
        rows = [
            record.row
            for record in tables[row_type].records
            if record.get_value("id") in candidate_ids
        ]
        if all(rows):
            candidates[row_type.category] = [row for row in rows if isinstance(row, PartRow)]

    for category in CANDIDATE_CATEGORIES:
        if candidates.get(category) == []:
            yield table.build_problem("part_id", f"Tier {tier} has no {category} candidate")

    if drives := candidates.get("storage"):
        capacities_tb = {drive.capacity_tb for drive in drives if isinstance(drive, StorageRow)}
        for capacity_tb in get_args(StorageTb):
            if capacity_tb not in capacities_tb:
                message = f"Tier {tier} has no {capacity_tb}TB storage candidate"
                yield table.build_problem("part_id", message)

    cpu_references = [(record, "part_id") for record in records] + [
        (record, "apu_id") for record in tables[TierRow].records if record.get_value("tier") == tier
    ]
    yield from check_sockets(tables, tier, cpu_references, candidates)


def check_sockets(
    tables: Tables,
    tier: Tier,
    cpu_references: list[tuple[Record, str]],
    candidates: dict[str, list[PartRow]],
) -> Iterator[Problem]:
    cpus_by_id = {cpu.id: cpu for cpu in get_rows(tables, CpuRow)}
    parts = [part for category_parts in candidates.values() for part in category_parts]
    sockets_by_category = {
        "motherboard": {part.socket for part in parts if isinstance(part, MotherboardRow)},
        "cooler": {name for part in parts if isinstance(part, CoolerRow) for name in part.sockets},
    }
    for record, column in cpu_references:
        cpu = cpus_by_id.get(record.get_value(column) or "")
        for category, sockets in sockets_by_category.items():
            if cpu and sockets and cpu.socket not in sockets:
                yield record.build_problem(
                    column,
                    f"Tier {tier} has no {category} for this CPU's socket {cpu.socket}, "
                    f"only for {', '.join(sorted(sockets))}",
                )
