from typing import Annotated, Literal
from uuid import UUID

from pydantic import Discriminator, Field, Tag

from kitted.catalogue.schemas import (
    BenchmarkConditions,
    CasePart,
    CoolerPart,
    CpuPart,
    EstimationMethod,
    GpuPart,
    MotherboardPart,
    PsuPart,
    RamPart,
    Resolution,
    StoragePart,
    StorageTb,
    Tier,
)
from kitted.timestamps import Timestamp
from kitted.wire import RequestBody, WireModel

MAX_GAME_COUNT = 30

ShortText = Annotated[str, Field(min_length=1, max_length=200)]
Pence = Annotated[int, Field(ge=0, le=1_000_000_000)]
Fps = Annotated[int, Field(ge=0, le=100_000)]


class BuildInput(WireModel):
    game_ids: list[ShortText] = Field(min_length=1, max_length=MAX_GAME_COUNT)
    resolution: Resolution
    streaming: bool
    storage_tb: StorageTb
    case_id: ShortText
    tier_choice: Literal["auto", Tier]
    igpu_mode: bool


class Prediction(WireModel):
    game_id: ShortText
    fps: Fps | None
    estimation_method: EstimationMethod | None
    conditions: BenchmarkConditions | None
    frame_cap_fps: Fps | None = None


class BuildGame(WireModel):
    id: ShortText
    name: ShortText
    is_custom: bool
    genre: ShortText | None
    icon: ShortText | None
    color: ShortText | None


class BuildPartIds(WireModel):
    cpu: ShortText
    gpu: ShortText | None
    motherboard: ShortText
    ram: ShortText
    psu: ShortText
    case: ShortText
    cooler: ShortText
    storage: ShortText


class BuildParts(WireModel):
    cpu: CpuPart
    gpu: GpuPart | None
    motherboard: MotherboardPart
    ram: RamPart
    psu: PsuPart
    case: CasePart
    cooler: CoolerPart
    storage: StoragePart


class BuildSnapshot(WireModel):
    """What a saved build and the assistant's summary have in common."""

    tier: Tier
    input: BuildInput
    parts: BuildParts
    games: list[BuildGame] = Field(max_length=MAX_GAME_COUNT)
    total_pence: Pence
    predictions: list[Prediction] = Field(max_length=MAX_GAME_COUNT)


class SyncRecord(RequestBody):
    id: UUID
    updated_at: Timestamp
    edit_times: dict[UUID, Timestamp] = Field(description="Each device's latest `updatedAt`")


class BuildUpload(SyncRecord, BuildSnapshot):
    name: str = Field(min_length=1, max_length=40, pattern=r"\S")
    part_ids: BuildPartIds
    catalogue_version: ShortText
    created_at: Timestamp
    deleted: Literal[False]


class TombstoneUpload(SyncRecord):
    deleted: Literal[True]


class Build(BuildUpload):
    owner_id: UUID


class BuildTombstone(TombstoneUpload):
    owner_id: UUID


class BuildPage(WireModel):
    builds: list[Build | BuildTombstone]
    cursor: int = Field(description="The next request's `since`")
    has_more: bool


def get_upload_tag(data: object) -> str:
    return "tombstone" if isinstance(data, dict) and data.get("deleted") is True else "build"


RecordUpload = Annotated[
    Annotated[BuildUpload, Tag("build")] | Annotated[TombstoneUpload, Tag("tombstone")],
    Discriminator(get_upload_tag),
]
