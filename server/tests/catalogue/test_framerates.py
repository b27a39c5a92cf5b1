import math

import pytest

from kitted.catalogue.cpu_ceilings import CpuCeilings
from kitted.catalogue.framerates import apply_limits
from kitted.catalogue.gpu_index import GpuEstimate, estimate_gpu_fps, fit_gpu_index
from kitted.catalogue.rows import CpuResultRow, CpuRow, GpuResultRow
from tests.catalogue.imports import APU_ID, CPU_ID, GPU_ID, get_frozen_publication

TEST_CPU = CpuRow.model_construct(id="cpu", name="AMD Fast", benchmark_cpu_model="Fast")


def build_result(gpu_model, resolution, avg_fps, test_cpu=None):
    return GpuResultRow.model_construct(
        gpu_model=gpu_model, resolution=resolution, avg_fps=avg_fps, test_cpu=test_cpu
    )


def build_index(relative_fps_by_key):
    return {key: math.log(value) for key, value in relative_fps_by_key.items()}


def build_ceilings(fps_by_game):
    return CpuCeilings(
        CpuResultRow.model_construct(game_id=game_id, cpu_model=cpu_model, avg_fps=fps)
        for game_id, fps_by_model in fps_by_game.items()
        for cpu_model, fps in fps_by_model.items()
    )


def limit_estimates(fps_by_resolution, ceiling_fps=None, test_cpu=None):
    estimates = {
        resolution: GpuEstimate(fps, build_result("RX 1", resolution, fps, test_cpu), is_exact=True)
        for resolution, fps in fps_by_resolution.items()
    }
    return [
        (item.fps, item.method) for item in apply_limits("gpu", TEST_CPU, estimates, ceiling_fps)
    ]


def find_benchmark(game_id, gpu_id, cpu_id, resolution):
    return next(
        item
        for item in get_frozen_publication().catalogue.benchmarks
        if (item.game_id, item.gpu_id, item.cpu_id, item.resolution)
        == (game_id, gpu_id, cpu_id, resolution)
    )


def test_index_chains_ratios_across_games():
    index = fit_gpu_index(
        [
            [build_result("RX 1", "1440p", 50), build_result("RX 2", "1440p", 100)],
            [build_result("RX 2", "1440p", 200), build_result("RX 3", "1440p", 300)],
        ]
    )

    assert math.exp(index["RX 3", "1440p"] - index["RX 1", "1440p"]) == pytest.approx(3)


def test_thinly_measured_resolution_takes_the_nearest_models_offset():
    game = [
        build_result("RX 1", "1440p", 100),
        build_result("RX 1", "4K", 50),
        build_result("RX 2", "1440p", 110),
        build_result("RX 3", "1440p", 300),
        build_result("RX 3", "4K", 270),
    ]

    index = fit_gpu_index([game] * 4 + [[*game, build_result("RX 2", "4K", 109)]])

    assert math.exp(index["RX 2", "4K"] - index["RX 2", "1440p"]) == pytest.approx(0.5)


def test_model_that_shares_no_game_with_the_others_is_not_scaled():
    game = [build_result("RX 1", "1440p", 50), build_result("RX 2", "1440p", 100)]
    index = fit_gpu_index([game, [build_result("RX 3", "1440p", 70)]])

    assert estimate_gpu_fps(index, game, "RX 3", "1440p") is None


def test_scaling_prefers_the_same_vendor():
    index = build_index({("RX 1", "4K"): 1, ("RTX 2", "4K"): 2, ("RX 2", "4K"): 2})
    game = [build_result("RX 1", "4K", 40), build_result("RTX 2", "4K", 100)]

    assert estimate_gpu_fps(index, game, "RX 2", "4K").fps == pytest.approx(80)


def test_scaling_prefers_the_same_resolution_to_the_same_vendor():
    index = build_index({("RX 2", "1440p"): 4, ("RTX 1", "4K"): 1, ("RX 2", "4K"): 2})
    game = [build_result("RX 2", "1440p", 200), build_result("RTX 1", "4K", 40)]

    assert estimate_gpu_fps(index, game, "RX 2", "4K").fps == pytest.approx(80)


def test_scaling_takes_the_median_of_the_three_closest_results():
    index = build_index({(f"RX {number}", "4K"): number for number in (1, 8, 9, 10, 11)})
    fps_by_number = {1: 99, 8: 80, 9: 99, 11: 143}
    game = [build_result(f"RX {number}", "4K", fps) for number, fps in fps_by_number.items()]

    assert estimate_gpu_fps(index, game, "RX 10", "4K").fps == pytest.approx(110)


@pytest.mark.parametrize(("highest_gpu_fps", "expected_fps"), [(150, 100), (300, 150)])
def test_ceiling_scales_the_greater_of_the_cpu_and_gpu_results(highest_gpu_fps, expected_fps):
    ceilings = build_ceilings({"a": {"Fast": 200, "Slow": 100}})

    assert ceilings.calculate_ceiling_fps("a", "Slow", highest_gpu_fps) == expected_fps


def test_ceiling_falls_back_to_the_geometric_mean_ratio():
    ceilings = build_ceilings(
        {"a": {"Fast": 100, "Slow": 90}, "b": {"Fast": 100, "Slow": 40}, "c": {"Fast": 200}}
    )

    assert ceilings.calculate_ceiling_fps("c", "Slow", 100) == pytest.approx(120)


def test_estimate_is_lowered_to_the_figure_for_a_lower_resolution():
    assert limit_estimates({"1080p": 100, "1440p": 105}) == [(100, "scaled"), (100, "scaled")]


def test_estimate_above_the_ceiling_is_cpu_limited():
    assert limit_estimates({"1080p": 200, "4K": 90}, ceiling_fps=120) == [
        (120, "cpu_limited"),
        (90, "scaled"),
    ]


def test_measurement_is_never_lowered():
    assert limit_estimates({"1080p": 100, "1440p": 105}, ceiling_fps=90, test_cpu="Fast") == [
        (100, "measured"),
        (105, "measured"),
    ]


def test_measured_row_carries_the_published_figure_and_its_conditions():
    benchmark = find_benchmark(
        "fortnite", "powercolor-reaper-rx-9070-xt", "amd-ryzen-7-9800x3d", "1440p"
    )
    all_conditions = get_frozen_publication().catalogue.benchmark_conditions
    conditions = next(item for item in all_conditions if item.id == benchmark.conditions_id)

    assert (benchmark.avg_fps, benchmark.estimation_method) == (120, "measured")
    assert (conditions.preset, conditions.ray_tracing, conditions.publisher) == (
        "Epic",
        "on",
        "TechSpot",
    )


def test_only_the_test_cpu_itself_has_measured_rows():
    benchmarks = get_frozen_publication().catalogue.benchmarks

    assert {item.cpu_id for item in benchmarks if item.estimation_method == "measured"} == {
        "amd-ryzen-7-9800x3d"
    }


def test_slower_cpu_limits_a_cpu_bound_game():
    assert find_benchmark("grand-theft-auto-v", GPU_ID, CPU_ID, "1080p").estimation_method == (
        "cpu_limited"
    )


def test_integrated_graphics_result_is_a_lower_bound():
    benchmark = find_benchmark("counter-strike-2", None, APU_ID, "1080p")

    assert (benchmark.avg_fps, benchmark.estimation_method) == (119, "lower_bound")


def test_game_without_measurements_has_no_benchmarks():
    catalogue = get_frozen_publication().catalogue

    assert "minecraft" not in {item.game_id for item in catalogue.benchmarks}
    assert not next(game for game in catalogue.games if game.id == "minecraft").has_benchmarks
