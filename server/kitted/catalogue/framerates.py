"""Derives the catalogue's Benchmark rows from the published measurements."""

import hashlib
import math
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import product

from kitted.catalogue.cpu_ceilings import CpuCeilings
from kitted.catalogue.gpu_index import GpuEstimate, estimate_gpu_fps, fit_gpu_index, group_by_game
from kitted.catalogue.rows import (
    CpuResultRow,
    CpuRow,
    GpuResultRow,
    GpuRow,
    IgpuResultRow,
    SourceRow,
)
from kitted.catalogue.schemas import (
    RESOLUTIONS,
    Benchmark,
    BenchmarkConditions,
    EstimationMethod,
    Resolution,
    TierRule,
)
from kitted.catalogue.tables import Tables, get_rows

CONDITIONS_ID_LENGTH = 10


@dataclass(frozen=True, slots=True)
class Framerate:
    gpu_id: str | None
    cpu_id: str
    resolution: Resolution
    fps: float
    method: EstimationMethod
    basis: GpuResultRow | IgpuResultRow


def derive_benchmarks(
    tables: Tables, tier_rules: list[TierRule]
) -> tuple[list[Benchmark], list[BenchmarkConditions]]:
    sources_by_id = {source.id: source for source in get_rows(tables, SourceRow)}
    framerates = [
        *estimate_tier_framerates(tables, tier_rules),
        *(
            Framerate(None, result.apu_id, "1080p", result.avg_fps, "lower_bound", result)
            for result in get_rows(tables, IgpuResultRow)
        ),
    ]
    benchmarks = []
    conditions_by_id = {}
    for framerate in framerates:
        conditions = build_conditions(framerate.basis, sources_by_id[framerate.basis.source_id])
        conditions_by_id[conditions.id] = conditions
        benchmarks.append(
            Benchmark(
                game_id=framerate.basis.game_id,
                gpu_id=framerate.gpu_id,
                cpu_id=framerate.cpu_id,
                resolution=framerate.resolution,
                avg_fps=max(1, math.floor(framerate.fps + 0.5)),
                estimation_method=framerate.method,
                conditions_id=conditions.id,
            )
        )
    return benchmarks, list(conditions_by_id.values())


def list_candidate_pairs(tier_rule: TierRule) -> list[tuple[str, str]]:
    """Return each (GPU id, CPU id) that the tier can recommend."""
    return list(product(tier_rule.candidates["gpu"], tier_rule.candidates["cpu"]))


def estimate_tier_framerates(tables: Tables, tier_rules: list[TierRule]) -> Iterator[Framerate]:
    gpu_models = {gpu.id: gpu.gpu_model for gpu in get_rows(tables, GpuRow)}
    cpus_by_id = {cpu.id: cpu for cpu in get_rows(tables, CpuRow)}
    pairs = dict.fromkeys(pair for rule in tier_rules for pair in list_candidate_pairs(rule))
    results_by_game = group_by_game(get_rows(tables, GpuResultRow))
    index = fit_gpu_index(results_by_game.values())
    ceilings = CpuCeilings(get_rows(tables, CpuResultRow))

    for game_id, results in results_by_game.items():
        highest_gpu_fps = max(result.avg_fps for result in results)
        estimates_by_model = {
            model: {
                resolution: estimate
                for resolution in RESOLUTIONS
                if (estimate := estimate_gpu_fps(index, results, model, resolution))
            }
            for model in set(gpu_models.values())
        }
        for gpu_id, cpu_id in pairs:
            cpu = cpus_by_id[cpu_id]
            ceiling_fps = ceilings.calculate_ceiling_fps(
                game_id, cpu.benchmark_cpu_model, highest_gpu_fps
            )
            yield from apply_limits(
                gpu_id, cpu, estimates_by_model[gpu_models[gpu_id]], ceiling_fps
            )


def apply_limits(
    gpu_id: str, cpu: CpuRow, estimates: Mapping[Resolution, GpuEstimate], ceiling_fps: float | None
) -> Iterator[Framerate]:
    """Cap each estimate at the CPU's ceiling and at the figures for lower resolutions."""
    lowest_fps = math.inf
    for resolution, estimate in estimates.items():
        method: EstimationMethod
        if estimate.is_exact and is_test_cpu(cpu, estimate.basis):
            fps, method = estimate.fps, "measured"
        elif ceiling_fps is not None and ceiling_fps < estimate.fps:
            fps, method = min(ceiling_fps, lowest_fps), "cpu_limited"
        else:
            fps, method = min(estimate.fps, lowest_fps), "scaled"
        lowest_fps = min(lowest_fps, fps)
        yield Framerate(gpu_id, cpu.id, resolution, fps, method, estimate.basis)


def is_test_cpu(cpu: CpuRow, result: GpuResultRow) -> bool:
    # benchmark_cpu_model can name a similar CPU, so the part's own name must contain it too.
    return (
        result.test_cpu is not None
        and result.test_cpu == cpu.benchmark_cpu_model
        and f" {result.test_cpu} " in f" {cpu.name} "
    )


def build_conditions(
    result: GpuResultRow | IgpuResultRow, source: SourceRow
) -> BenchmarkConditions:
    ray_tracing = result.ray_tracing if isinstance(result, GpuResultRow) else None
    key = (source.id, result.preset, result.upscaling, ray_tracing, result.test_cpu)
    return BenchmarkConditions(
        id=hashlib.sha256(repr(key).encode()).hexdigest()[:CONDITIONS_ID_LENGTH],
        preset=result.preset,
        upscaling=result.upscaling,
        ray_tracing=ray_tracing,
        test_cpu=result.test_cpu,
        publisher=source.publisher,
        url=source.url,
        published_on=source.published_on,
    )
