"""The build and the catalogue's parts as data for the prompt. Every text has a length limit."""

import json

from kitted.assistant.schemas import BuildSummary
from kitted.builds.schemas import Prediction
from kitted.catalogue.schemas import Part

MAX_PART_NAME_LENGTH = 100
MAX_SPECS_LENGTH = 300
MAX_LABEL_LENGTH = 60

# These serve the app's drawings and the framerate estimator.
OMITTED_SPECS = {"curated", "image_url", "front_style", "benchmark_cpu_model"}


def clip_text(text: str, max_length: int) -> str:
    """Return at most `max_length` printable characters, which JSON escaping at most doubles."""
    return "".join(character if character.isprintable() else " " for character in text[:max_length])


def format_price(price_pence: int) -> str:
    """Return whole pounds, rounded half up as the app shows them."""
    return clip_text(f"£{(price_pence + 50) // 100:,}", MAX_LABEL_LENGTH)


def describe_specs(part: Part) -> str:
    specs = part.specs.model_dump(exclude=OMITTED_SPECS, exclude_none=True)
    entries = (
        f"{name}={'/'.join(value) if isinstance(value, list) else value}"
        for name, value in specs.items()
    )
    return clip_text(" ".join(entries), MAX_SPECS_LENGTH)


def describe_part(part: Part) -> dict[str, str]:
    return {
        "name": clip_text(part.name, MAX_PART_NAME_LENGTH),
        "price": format_price(part.price_pence),
        "specs": describe_specs(part),
    }


def describe_prediction(prediction: Prediction, game_name: str) -> dict[str, object]:
    description: dict[str, object] = {
        "game": clip_text(game_name, MAX_LABEL_LENGTH),
        "fps": prediction.fps,
    }
    if prediction.estimation_method:
        description["method"] = prediction.estimation_method
    if conditions := prediction.conditions:
        settings = (
            conditions.preset,
            conditions.upscaling and f"upscaling {conditions.upscaling}",
            conditions.ray_tracing and f"ray tracing {conditions.ray_tracing}",
        )
        description["settings"] = clip_text(", ".join(filter(None, settings)), MAX_LABEL_LENGTH)
    if prediction.frame_cap_fps:
        description["isCappedByGame"] = True
    return description


def describe_build(summary: BuildSummary) -> str:
    """Return the build as one line of JSON."""
    game_names = {game.id: game.name for game in summary.games}
    description = {
        "tier": summary.tier,
        "resolution": summary.input.resolution,
        "streaming": summary.input.streaming,
        "total": format_price(summary.total_pence),
        "parts": {category: part and describe_part(part) for category, part in summary.parts},
        "framerates": [
            describe_prediction(prediction, game_names.get(prediction.game_id, prediction.game_id))
            for prediction in summary.predictions
        ],
        "checks": summary.checks.model_dump(),
    }
    return json.dumps(description, ensure_ascii=False, separators=(",", ":"))
