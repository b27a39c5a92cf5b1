"""One Pydantic model per table. A field is a column, and a default makes its cell optional."""

from typing import Annotated, ClassVar, Literal

from pydantic import BaseModel, Field

from kitted.catalogue.columns import (
    Alias,
    AverageFps,
    BoardFormFactorName,
    Boolean,
    CapacityTb,
    CaseDimensionMm,
    ConnectorCount,
    CoolerHeightMm,
    Date,
    GameId,
    GpuLengthMm,
    HexColor,
    HttpsUrl,
    IconName,
    Id,
    Integer,
    Label,
    LowerCase,
    Measurement,
    Name,
    NonEmpty,
    PartialDate,
    Pounds,
    PsuFormFactorName,
    PsuLengthMm,
    RayTracingMode,
    ResolutionName,
    SplitList,
    StandardName,
    TierName,
    UpscalingMode,
    limit_range,
)


class Row(BaseModel):
    table_name: ClassVar[str]
    key_columns: ClassVar[tuple[str, ...]] = ("id",)
    # Every other column must be in the header, so that a misspelt one cannot erase its values.
    omittable_columns: ClassVar[tuple[str, ...]] = ()


class PartRow(Row):
    """A part. The subclass's columns are the part's `specs`."""

    category: ClassVar[str]

    id: Id
    name: Name


class CpuRow(PartRow):
    table_name = "cpus"
    category = "cpu"

    socket: StandardName
    tdp_w: Annotated[Integer, limit_range(25, 400)]
    core_count: Annotated[Integer, limit_range(1, 256)]
    has_igpu: Boolean
    benchmark_cpu_model: Label | None = None


class GpuRow(PartRow):
    table_name = "gpus"
    category = "gpu"

    gpu_model: Label
    vram_gb: Annotated[Integer, limit_range(2, 96)]
    length_mm: GpuLengthMm
    slot_width: Annotated[Measurement, limit_range(1, 5)]
    board_power_w: Annotated[Integer, limit_range(60, 1000)]
    pcie_8pin_count: ConnectorCount | None = None
    pcie_16pin_count: ConnectorCount | None = None


class MotherboardRow(PartRow):
    table_name = "motherboards"
    category = "motherboard"

    socket: StandardName
    chipset: Label
    form_factor: BoardFormFactorName
    memory_type: StandardName
    has_wifi: Boolean


class RamRow(PartRow):
    table_name = "ram"
    category = "ram"

    memory_type: StandardName
    capacity_gb: Annotated[Integer, limit_range(8, 256)]
    module_count: Annotated[Integer, limit_range(1, 8)]
    speed_mts: Annotated[Integer, limit_range(800, 20_000)]


class PsuRow(PartRow):
    table_name = "psus"
    category = "psu"

    watts: Annotated[Integer, limit_range(200, 3000)]
    form_factor: PsuFormFactorName
    efficiency: Label | None = None
    length_mm: PsuLengthMm | None = None
    pcie_8pin_count: ConnectorCount | None = None
    pcie_16pin_count: ConnectorCount | None = None


class CaseRow(PartRow):
    table_name = "cases"
    category = "case"
    omittable_columns = ("image_url",)

    curated: Boolean
    max_gpu_mm: GpuLengthMm
    max_gpu_slots: Annotated[Measurement, limit_range(1, 12)] | None = None
    max_cooler_mm: CoolerHeightMm
    max_psu_mm: PsuLengthMm | None = None
    form_factors: Annotated[list[BoardFormFactorName], NonEmpty, SplitList]
    psu_form_factors: Annotated[list[PsuFormFactorName], NonEmpty, SplitList]
    height_mm: CaseDimensionMm
    width_mm: CaseDimensionMm
    depth_mm: CaseDimensionMm
    color: Annotated[Literal["black", "white"], LowerCase]
    side_panel: Annotated[Literal["glass", "mesh", "solid"], LowerCase]
    front_style: Annotated[Literal["mesh", "glass", "wood", "solid"], LowerCase]
    fan_count: Annotated[Integer, limit_range(0, 20)]
    image_url: HttpsUrl | None = None


class CoolerRow(PartRow):
    table_name = "coolers"
    category = "cooler"

    height_mm: CoolerHeightMm
    sockets: Annotated[list[StandardName], NonEmpty, SplitList]


class StorageRow(PartRow):
    table_name = "storage"
    category = "storage"

    capacity_tb: CapacityTb
    interface: Label


class PriceRow(Row):
    table_name = "prices"
    key_columns = ("part_id",)

    part_id: Id
    price_gbp: Pounds
    checked_on: Date
    retailer_name: Label
    url: HttpsUrl


class TierRow(Row):
    table_name = "tiers"
    key_columns = ("tier",)

    tier: TierName
    min_price_gbp: Pounds
    target_resolution: ResolutionName
    description: Name
    apu_id: Id | None = None


class TierCandidateRow(Row):
    table_name = "tier_candidates"
    key_columns = ("tier", "part_id")

    tier: TierName
    part_id: Id


class GameRow(Row):
    table_name = "games"

    id: GameId
    name: Label
    genre: Label
    aliases: Annotated[list[Alias], SplitList] = Field(default_factory=list)
    frame_cap_fps: Annotated[Integer, limit_range(24, 1000)] | None = None
    icon: IconName
    color: HexColor


class GpuResultRow(Row):
    table_name = "gpu_results"
    key_columns = ("game_id", "gpu_model", "resolution")

    game_id: Id
    gpu_model: Label
    resolution: ResolutionName
    preset: Label
    upscaling: UpscalingMode | None = None
    ray_tracing: RayTracingMode | None = None
    test_cpu: Label | None = None
    avg_fps: AverageFps
    source_id: Id


class CpuResultRow(Row):
    table_name = "cpu_results"
    key_columns = ("game_id", "cpu_model")

    game_id: Id
    cpu_model: Label
    avg_fps: AverageFps
    source_id: Id


class IgpuResultRow(Row):
    table_name = "igpu_results"
    key_columns = ("game_id", "apu_id")

    game_id: Id
    apu_id: Id
    preset: Label
    upscaling: UpscalingMode | None = None
    test_cpu: Label | None = None
    avg_fps: AverageFps
    source_id: Id


class SourceRow(Row):
    table_name = "sources"

    id: Id
    publisher: Label
    url: HttpsUrl
    published_on: PartialDate | None = None


PART_ROW_TYPES: tuple[type[PartRow], ...] = (
    CpuRow,
    GpuRow,
    MotherboardRow,
    RamRow,
    PsuRow,
    CaseRow,
    CoolerRow,
    StorageRow,
)
ROW_TYPES: tuple[type[Row], ...] = (
    *PART_ROW_TYPES,
    PriceRow,
    TierRow,
    TierCandidateRow,
    GameRow,
    GpuResultRow,
    CpuResultRow,
    IgpuResultRow,
    SourceRow,
)
