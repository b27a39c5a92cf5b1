"""The performance index of each GPU model, and the scaling of a game's results by it."""

import math
from collections import Counter, defaultdict
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from statistics import median

import numpy as np

from kitted.catalogue.rows import GpuResultRow
from kitted.catalogue.schemas import RESOLUTIONS, Resolution

MIN_RELIABLE_ROW_COUNT = 5
MAX_SCALED_ROW_COUNT = 3
ANCHOR_RESOLUTIONS: tuple[Resolution, ...] = ("1440p", "4K", "1080p")

IndexKey = tuple[str, Resolution]
# Natural logarithms of relative framerates: only differences have meaning.
GpuIndex = dict[IndexKey, float]


@dataclass(frozen=True, slots=True)
class GpuEstimate:
    """`basis` is the exact measurement, or else the scaled one with the closest index."""

    fps: float
    basis: GpuResultRow
    is_exact: bool


def get_index_key(result: GpuResultRow) -> IndexKey:
    return result.gpu_model, result.resolution


def get_vendor(gpu_model: str) -> str:
    return gpu_model.split()[0]


def group_by_game(results: Iterable[GpuResultRow]) -> dict[str, list[GpuResultRow]]:
    results_by_game = defaultdict(list)
    for result in results:
        results_by_game[result.game_id].append(result)
    return dict(results_by_game)


def fit_gpu_index(games: Collection[Sequence[GpuResultRow]]) -> GpuIndex:
    """Fit the index to each game's results, then fill in the thinly measured resolutions."""
    comparable_keys = find_comparable_keys(games)
    games = [results for results in games if get_index_key(results[0]) in comparable_keys]
    fitted_index = solve_least_squares(games, sorted(comparable_keys))
    row_counts = Counter(get_index_key(result) for results in games for result in results)

    index = dict(fitted_index)
    for model in sorted({model for model, _ in fitted_index}):
        for resolution in RESOLUTIONS:
            if row_counts[model, resolution] < MIN_RELIABLE_ROW_COUNT:
                value = extrapolate_index(fitted_index, row_counts, model, resolution)
                if value is not None:
                    index[model, resolution] = value
    return index


def find_comparable_keys(games: Iterable[Sequence[GpuResultRow]]) -> set[IndexKey]:
    """Return the largest set of keys that shared games connect. Other ratios are undetermined."""
    components: list[set[IndexKey]] = []
    for results in games:
        keys = {get_index_key(result) for result in results}
        overlapping = [component for component in components if component & keys]
        components = [component for component in components if not component & keys]
        components.append(keys.union(*overlapping))
    return max(components, key=len, default=set())


def solve_least_squares(games: Iterable[Sequence[GpuResultRow]], keys: list[IndexKey]) -> GpuIndex:
    """Solve log(fps) = game level + index.

    Centring each game's rows eliminates its level, so the size of the normal equations does not
    depend on the number of games.
    """
    positions = {key: position for position, key in enumerate(keys)}
    matrix = np.zeros((len(keys), len(keys)))
    vector = np.zeros(len(keys))
    for results in games:
        columns = [positions[get_index_key(result)] for result in results]
        log_fps = np.log([result.avg_fps for result in results])
        matrix[np.ix_(columns, columns)] += np.eye(len(results)) - 1 / len(results)
        vector[columns] += log_fps - log_fps.mean()
    # A constant in every entry fixes the index's free offset: the solution sums to zero.
    return dict(zip(keys, np.linalg.solve(matrix + 1, vector).tolist(), strict=True))


def extrapolate_index(
    index: GpuIndex, row_counts: Counter[IndexKey], model: str, resolution: Resolution
) -> float | None:
    """Add the nearest well-measured model's resolution offset to this model's 1440p index."""
    anchor = next(anchor for anchor in ANCHOR_RESOLUTIONS if (model, anchor) in index)
    reference_models = [
        other_model
        for other_model, other_resolution in index
        if other_resolution == resolution
        and row_counts[other_model, resolution] >= MIN_RELIABLE_ROW_COUNT
        and (other_model, anchor) in index
    ]
    if not reference_models:
        return None
    nearest = min(
        reference_models, key=lambda other: abs(index[other, anchor] - index[model, anchor])
    )
    return index[model, anchor] + index[nearest, resolution] - index[nearest, anchor]


def estimate_gpu_fps(
    index: GpuIndex, game_results: Sequence[GpuResultRow], model: str, resolution: Resolution
) -> GpuEstimate | None:
    """Return the game's measurement for the model and resolution, or scale the nearest ones."""
    for result in game_results:
        if get_index_key(result) == (model, resolution):
            return GpuEstimate(result.avg_fps, result, is_exact=True)

    scalable_results = [result for result in game_results if get_index_key(result) in index]
    if (model, resolution) not in index or not scalable_results:
        return None

    def rank_group(result: GpuResultRow) -> tuple[bool, bool]:
        return result.resolution == resolution, get_vendor(result.gpu_model) == get_vendor(model)

    def get_log_ratio(result: GpuResultRow) -> float:
        return index[model, resolution] - index[get_index_key(result)]

    best_rank = max(map(rank_group, scalable_results))
    group = [result for result in scalable_results if rank_group(result) == best_rank]
    closest = sorted(group, key=lambda result: abs(get_log_ratio(result)))[:MAX_SCALED_ROW_COUNT]
    fps = median(result.avg_fps * math.exp(get_log_ratio(result)) for result in closest)
    return GpuEstimate(fps, closest[0], is_exact=False)
