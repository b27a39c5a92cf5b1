"""The responses of the curator's commands and routes."""

from datetime import date

from pydantic import Field

from kitted.catalogue.problems import Problem
from kitted.catalogue.schemas import PublicationTime, Tier
from kitted.errors import ErrorBody
from kitted.wire import WireModel


class PriceChange(WireModel):
    part_id: str
    old_price_pence: int
    new_price_pence: int


class TableChange(WireModel):
    """All three counts are zero when only the order of the rows changed."""

    table_name: str
    added_row_count: int
    changed_row_count: int
    removed_row_count: int
    details: list[str]


class TierCoverage(WireModel):
    """Counts over the tier's GPU and CPU pairs. Integrated graphics is not included."""

    tier: Tier
    covered_game_count: int = Field(description="Games with a figure for every pair and resolution")
    figure_count: int
    measured_figure_count: int


class ImportReport(WireModel):
    version: str
    previous_version: str | None
    is_changed: bool
    is_published: bool = False
    table_changes: list[TableChange]
    added_part_ids: list[str]
    removed_part_ids: list[str]
    price_changes: list[PriceChange]
    oldest_price_part_id: str
    oldest_price_checked_on: date
    game_count: int
    coverage: list[TierCoverage]
    warnings: list[str]
    confirmation_reasons: list[str] = Field(description="Publishing needs `confirm` if any exist")


class VersionSummary(WireModel):
    version: str
    published_at: PublicationTime
    is_current: bool


class InvalidImportBody(ErrorBody):
    problems: list[Problem]


class UnconfirmedImportBody(ErrorBody):
    report: ImportReport
