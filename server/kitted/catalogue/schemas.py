"""The published catalogue, as `GET /catalogue` returns it. `None` means unknown."""

from datetime import date, datetime
from typing import Annotated, Literal, get_args

from pydantic import Field, PlainSerializer

from kitted.timestamps import format_timestamp
from kitted.wire import WireModel

Tier = Literal["scout", "raider", "vanguard", "overlord", "ascended"]
Resolution = Literal["1080p", "1440p", "4K"]
StorageTb = Literal[2, 4, 8]
CandidateCategory = Literal["cpu", "gpu", "motherboard", "ram", "psu", "cooler", "storage"]
BoardFormFactor = Literal["atx", "matx", "itx"]
PsuFormFactor = Literal["atx", "sfx", "sfx-l"]
EstimationMethod = Literal["measured", "scaled", "cpu_limited", "lower_bound"]
PublicationTime = Annotated[datetime, PlainSerializer(format_timestamp, when_used="json")]

TIERS: tuple[Tier, ...] = get_args(Tier)
RESOLUTIONS: tuple[Resolution, ...] = get_args(Resolution)
CANDIDATE_CATEGORIES: tuple[CandidateCategory, ...] = get_args(CandidateCategory)


class CpuSpecs(WireModel):
    socket: str
    tdp_w: int
    core_count: int
    has_igpu: bool
    benchmark_cpu_model: str | None = None


class GpuSpecs(WireModel):
    gpu_model: str
    vram_gb: int
    length_mm: float
    slot_width: float
    board_power_w: int
    pcie_8pin_count: int | None = Field(default=None, alias="pcie8pinCount")
    pcie_16pin_count: int | None = Field(default=None, alias="pcie16pinCount")


class MotherboardSpecs(WireModel):
    socket: str
    chipset: str
    form_factor: BoardFormFactor
    memory_type: str
    has_wifi: bool


class RamSpecs(WireModel):
    memory_type: str
    capacity_gb: int
    module_count: int
    speed_mts: int


class PsuSpecs(WireModel):
    watts: int
    form_factor: PsuFormFactor
    efficiency: str | None = None
    length_mm: float | None = None
    pcie_8pin_count: int | None = Field(default=None, alias="pcie8pinCount")
    pcie_16pin_count: int | None = Field(default=None, alias="pcie16pinCount")


class CaseSpecs(WireModel):
    curated: bool
    max_gpu_mm: float
    max_gpu_slots: float | None = None
    max_cooler_mm: float
    max_psu_mm: float | None = None
    form_factors: list[BoardFormFactor]
    psu_form_factors: list[PsuFormFactor]
    height_mm: float
    width_mm: float
    depth_mm: float
    color: Literal["black", "white"]
    side_panel: Literal["glass", "mesh", "solid"]
    front_style: Literal["mesh", "glass", "wood", "solid"]
    fan_count: int
    image_url: str | None = None


class CoolerSpecs(WireModel):
    height_mm: float
    sockets: list[str]


class StorageSpecs(WireModel):
    capacity_tb: StorageTb
    interface: str


class PartBase(WireModel):
    id: str
    name: str
    price_pence: int
    affiliate_url: str
    price_checked_on: date
    retailer_name: str


class CpuPart(PartBase):
    category: Literal["cpu"]
    specs: CpuSpecs


class GpuPart(PartBase):
    category: Literal["gpu"]
    specs: GpuSpecs


class MotherboardPart(PartBase):
    category: Literal["motherboard"]
    specs: MotherboardSpecs


class RamPart(PartBase):
    category: Literal["ram"]
    specs: RamSpecs


class PsuPart(PartBase):
    category: Literal["psu"]
    specs: PsuSpecs


class CasePart(PartBase):
    category: Literal["case"]
    specs: CaseSpecs


class CoolerPart(PartBase):
    category: Literal["cooler"]
    specs: CoolerSpecs


class StoragePart(PartBase):
    category: Literal["storage"]
    specs: StorageSpecs


Part = Annotated[
    CpuPart | GpuPart | MotherboardPart | RamPart | PsuPart | CasePart | CoolerPart | StoragePart,
    Field(discriminator="category"),
]


class TierRule(WireModel):
    tier: Tier
    min_price_pence: int
    target_resolution: Resolution
    description: str
    apu_id: str | None
    candidates: dict[CandidateCategory, list[str]]


class Game(WireModel):
    id: str
    name: str
    is_custom: bool = False
    has_benchmarks: bool
    genre: str
    aliases: list[str]
    frame_cap_fps: int | None
    icon: str
    color: str


class BenchmarkConditions(WireModel):
    """The settings and the source behind a framerate."""

    id: str
    preset: str
    upscaling: str | None = Field(description='"off", a mode such as "quality", or not stated')
    ray_tracing: str | None = Field(description='"on", "off", or not stated')
    test_cpu: str | None
    publisher: str
    url: str
    published_on: str | None = Field(description="YYYY, YYYY-MM or YYYY-MM-DD")


class Benchmark(WireModel):
    game_id: str
    gpu_id: str | None
    cpu_id: str
    resolution: Resolution
    avg_fps: int
    estimation_method: EstimationMethod
    conditions_id: str


class Catalogue(WireModel):
    version: str
    published_at: PublicationTime
    parts: list[Part]
    tier_rules: list[TierRule]
    games: list[Game]
    benchmarks: list[Benchmark]
    benchmark_conditions: list[BenchmarkConditions]
