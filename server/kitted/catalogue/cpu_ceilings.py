"""The highest framerate that a CPU can sustain in a game."""

from collections import defaultdict
from collections.abc import Iterable
from statistics import geometric_mean

from kitted.catalogue.rows import CpuResultRow


class CpuCeilings:
    def __init__(self, results: Iterable[CpuResultRow]) -> None:
        self._fps_by_game: dict[str, dict[str, float]] = defaultdict(dict)
        for result in results:
            self._fps_by_game[result.game_id][result.cpu_model] = result.avg_fps
        self._mean_ratios: dict[tuple[str, str], float | None] = {}

    def calculate_ceiling_fps(
        self, game_id: str, cpu_model: str | None, highest_gpu_fps: float
    ) -> float | None:
        """Return None when no result relates `cpu_model` to the game's fastest CPU."""
        fps_by_model = self._fps_by_game.get(game_id)
        if not fps_by_model or cpu_model is None:
            return None
        fastest_model = max(fps_by_model, key=fps_by_model.__getitem__)
        fastest_fps = fps_by_model[fastest_model]
        ratio = (
            fps_by_model[cpu_model] / fastest_fps
            if cpu_model in fps_by_model
            else self._get_mean_ratio(cpu_model, fastest_model)
        )
        return None if ratio is None else max(fastest_fps, highest_gpu_fps) * ratio

    def _get_mean_ratio(self, cpu_model: str, reference_model: str) -> float | None:
        # Memoised, because a scan of every game for each game would be quadratic.
        key = cpu_model, reference_model
        if key not in self._mean_ratios:
            ratios = [
                fps_by_model[cpu_model] / fps_by_model[reference_model]
                for fps_by_model in self._fps_by_game.values()
                if cpu_model in fps_by_model and reference_model in fps_by_model
            ]
            self._mean_ratios[key] = geometric_mean(ratios) if ratios else None
        return self._mean_ratios[key]
