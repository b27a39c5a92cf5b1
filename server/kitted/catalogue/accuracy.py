"""Scores the estimator against withheld measurements of the GPU models in the catalogue."""

from dataclasses import dataclass
from typing import Literal

import numpy as np

from kitted.catalogue.gpu_index import estimate_gpu_fps, fit_gpu_index, group_by_game
from kitted.catalogue.rows import GpuResultRow, GpuRow
from kitted.catalogue.tables import Tables, get_rows

WithheldColumn = Literal["gpu_model", "resolution"]

MAX_MEDIAN_ERRORS: dict[WithheldColumn, float] = {"gpu_model": 0.04, "resolution": 0.07}


@dataclass(frozen=True)
class ErrorSummary:
    """Relative errors, where 0.04 is 4%."""

    withheld_column: WithheldColumn
    sample_count: int
    median_error: float
    p90_error: float

    @property
    def is_within_target(self) -> bool:
        return self.median_error <= MAX_MEDIAN_ERRORS[self.withheld_column]


def score_estimator(tables: Tables) -> list[ErrorSummary]:
    """Predict each result without its game's rows for the same GPU model, or resolution.

    The index is fitted without the game under test. A column with no sample is left out.
    """
    sold_models = {gpu.gpu_model for gpu in get_rows(tables, GpuRow)}
    games = list(group_by_game(get_rows(tables, GpuResultRow)).values())
    errors: dict[WithheldColumn, list[float]] = {column: [] for column in MAX_MEDIAN_ERRORS}

    for results in games:
        index = fit_gpu_index([game for game in games if game is not results])
        for actual in (result for result in results if result.gpu_model in sold_models):
            for column, column_errors in errors.items():
                known = [row for row in results if getattr(row, column) != getattr(actual, column)]
                if estimate := estimate_gpu_fps(index, known, actual.gpu_model, actual.resolution):
                    column_errors.append(abs(estimate.fps / actual.avg_fps - 1))

    return [
        ErrorSummary(column, len(values), float(np.median(values)), float(np.quantile(values, 0.9)))
        for column, values in errors.items()
        if values
    ]
