"""Formats reports for the terminal."""

from collections.abc import Iterable, Iterator

from kitted.catalogue.accuracy import MAX_MEDIAN_ERRORS, ErrorSummary
from kitted.catalogue.curator_schemas import ImportReport, PriceChange, TierCoverage


def format_report(report: ImportReport) -> Iterator[str]:
    yield f"Changed tables: {len(report.table_changes)}"
    for table in report.table_changes:
        yield (
            f"  {table.table_name}: {table.added_row_count} added, "
            f"{table.changed_row_count} changed, {table.removed_row_count} removed"
        )
        yield from (f"    {line}" for line in table.details)
    for heading, lines in (
        ("Parts added", report.added_part_ids),
        ("Parts removed", report.removed_part_ids),
        ("Price changes", [format_price_change(change) for change in report.price_changes]),
    ):
        yield f"{heading}: {len(lines)}"
        yield from (f"  {line}" for line in lines)
    yield f"Oldest price: {report.oldest_price_checked_on} ({report.oldest_price_part_id})"
    yield from format_coverage(report.coverage, report.game_count)
    yield from (f"Warning: {warning}" for warning in report.warnings)
    yield from (f"Needs --confirm: {reason}" for reason in report.confirmation_reasons)


def format_price_change(change: PriceChange) -> str:
    old_pence, new_pence = change.old_price_pence, change.new_price_pence
    return (
        f"{change.part_id}: £{old_pence / 100:,.2f} -> £{new_pence / 100:,.2f} "
        f"({new_pence / old_pence - 1:+.1%})"
    )


def format_coverage(coverage: Iterable[TierCoverage], game_count: int) -> Iterator[str]:
    yield "Framerate coverage:"
    for tier in coverage:
        measured_share = tier.measured_figure_count / max(tier.figure_count, 1)
        yield (
            f"  {tier.tier:<9} {tier.covered_game_count} of {game_count} games, "
            f"{tier.measured_figure_count} of {tier.figure_count} figures measured "
            f"({measured_share:.1%})"
        )


def format_errors(summaries: Iterable[ErrorSummary]) -> Iterator[str]:
    yield "Estimator error:"
    for summary in summaries:
        yield (
            f"  {summary.withheld_column} withheld: median {summary.median_error:.1%} "
            f"(target {MAX_MEDIAN_ERRORS[summary.withheld_column]:.0%}), "
            f"90th percentile {summary.p90_error:.1%}, {summary.sample_count} results"
        )
