"""Compares a publication with the current version."""

from collections import Counter, defaultdict
from collections.abc import Iterator

from kitted.catalogue.changes import compare_table, summarise_diff
from kitted.catalogue.confirmation import list_confirmation_reasons
from kitted.catalogue.curator_schemas import ImportReport, PriceChange, TierCoverage
from kitted.catalogue.framerates import list_candidate_pairs
from kitted.catalogue.merging import MergedImport
from kitted.catalogue.publication import Publication
from kitted.catalogue.report_warnings import list_warnings
from kitted.catalogue.rows import ROW_TYPES
from kitted.catalogue.schemas import RESOLUTIONS, Benchmark, Catalogue


def build_report(
    merged: MergedImport, publication: Publication, current: Publication | None
) -> ImportReport:
    catalogue = publication.catalogue
    old_parts = current.catalogue.parts if current else []
    old_tables = current.source_tables if current else {}
    old_prices = {part.id: part.price_pence for part in old_parts}
    new_prices = {part.id: part.price_pence for part in catalogue.parts}
    oldest_part = min(catalogue.parts, key=lambda part: part.price_checked_on)
    diffs = {
        row_type: compare_table(row_type, merged.published_tables, merged.tables)
        for row_type in ROW_TYPES
    }
    return ImportReport(
        version=catalogue.version,
        previous_version=current.catalogue.version if current else None,
        is_changed=current is None or current.content_hash != publication.content_hash,
        table_changes=[
            summarise_diff(diff)
            for row_type, diff in diffs.items()
            if publication.source_tables[row_type.table_name] != old_tables.get(row_type.table_name)
        ],
        added_part_ids=[part_id for part_id in new_prices if part_id not in old_prices],
        removed_part_ids=[part_id for part_id in old_prices if part_id not in new_prices],
        price_changes=[
            PriceChange(
                part_id=part_id, old_price_pence=old_prices[part_id], new_price_pence=price_pence
            )
            for part_id, price_pence in new_prices.items()
            if old_prices.get(part_id, price_pence) != price_pence
        ],
        oldest_price_part_id=oldest_part.id,
        oldest_price_checked_on=oldest_part.price_checked_on,
        game_count=len(catalogue.games),
        coverage=list(measure_coverage(catalogue)),
        warnings=list_warnings(merged, catalogue, current.catalogue if current else None),
        confirmation_reasons=list_confirmation_reasons(merged.tables, diffs),
    )


def measure_coverage(catalogue: Catalogue) -> Iterator[TierCoverage]:
    benchmarks_by_pair: dict[tuple[str | None, str], list[Benchmark]] = defaultdict(list)
    for benchmark in catalogue.benchmarks:
        benchmarks_by_pair[benchmark.gpu_id, benchmark.cpu_id].append(benchmark)
    for rule in catalogue.tier_rules:
        pairs = list_candidate_pairs(rule)
        figures = [benchmark for pair in pairs for benchmark in benchmarks_by_pair[pair]]
        figure_counts = Counter(figure.game_id for figure in figures)
        yield TierCoverage(
            tier=rule.tier,
            covered_game_count=list(figure_counts.values()).count(len(pairs) * len(RESOLUTIONS)),
            figure_count=len(figures),
            measured_figure_count=sum(figure.estimation_method == "measured" for figure in figures),
        )
