"""Compares a publication with the current version."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from datetime import timedelta

from kitted.catalogue.curator_schemas import ImportReport, PriceChange, TierCoverage
from kitted.catalogue.framerates import list_candidate_pairs
from kitted.catalogue.publication import Publication
from kitted.catalogue.schemas import RESOLUTIONS, Benchmark, Catalogue

MAX_UNCONFIRMED_CHANGE_PERCENT = 50


def build_report(
    publication: Publication, current: Publication | None, warnings: list[str]
) -> ImportReport:
    catalogue = publication.catalogue
    old_parts = current.catalogue.parts if current else []
    old_tables = current.source_tables if current else {}
    old_prices = {part.id: part.price_pence for part in old_parts}
    new_prices = {part.id: part.price_pence for part in catalogue.parts}
    oldest_part = min(catalogue.parts, key=lambda part: part.price_checked_on)
    return ImportReport(
        version=catalogue.version,
        previous_version=current.catalogue.version if current else None,
        is_changed=current is None or current.content_hash != publication.content_hash,
        changed_tables=[
            name for name, text in publication.source_tables.items() if text != old_tables.get(name)
        ],
        added_part_ids=[part_id for part_id in new_prices if part_id not in old_prices],
        removed_part_ids=[part_id for part_id in old_prices if part_id not in new_prices],
        price_changes=[
            build_price_change(part_id, old_prices[part_id], price_pence)
            for part_id, price_pence in new_prices.items()
            if old_prices.get(part_id, price_pence) != price_pence
        ],
        oldest_price_part_id=oldest_part.id,
        oldest_price_checked_on=oldest_part.price_checked_on,
        game_count=len(catalogue.games),
        coverage=list(measure_coverage(catalogue)),
        warnings=[
            *warnings,
            *find_suspect_parts(catalogue),
            *find_lost_framerates(catalogue, current),
        ],
    )


def build_price_change(part_id: str, old_price_pence: int, new_price_pence: int) -> PriceChange:
    change_pence = abs(new_price_pence - old_price_pence)
    return PriceChange(
        part_id=part_id,
        old_price_pence=old_price_pence,
        new_price_pence=new_price_pence,
        needs_confirmation=change_pence * 100 > old_price_pence * MAX_UNCONFIRMED_CHANGE_PERCENT,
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


def find_suspect_parts(catalogue: Catalogue) -> Iterator[str]:
    # The curator's time zone can be a day ahead of UTC.
    latest_date = catalogue.published_at.date() + timedelta(days=1)
    candidate_ids = {gpu_id for rule in catalogue.tier_rules for gpu_id in rule.candidates["gpu"]}
    unmeasured_ids = candidate_ids - {benchmark.gpu_id for benchmark in catalogue.benchmarks}
    for part in catalogue.parts:
        if part.price_checked_on > latest_date:
            yield f"{part.id}: checked_on {part.price_checked_on} is in the future."
        if part.id in unmeasured_ids:
            yield f"{part.id} has no framerates: gpu_results lacks its gpu_model."


def find_lost_framerates(catalogue: Catalogue, current: Publication | None) -> Iterator[str]:
    """A results table replaces the published one, so a file of only new rows drops the rest."""
    old_games = current.catalogue.games if current else []
    measured_ids = {game.id for game in old_games if game.has_benchmarks}
    for game in catalogue.games:
        if game.id in measured_ids and not game.has_benchmarks:
            yield f"{game.id} loses its framerates: the import has no results for it."
