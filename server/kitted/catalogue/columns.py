"""Pydantic types of the tables' columns: how each is parsed, and its valid range."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated, Any, get_args

from pydantic import AfterValidator, BeforeValidator, Field

from kitted.catalogue import cells
from kitted.catalogue.schemas import BoardFormFactor, PsuFormFactor, Resolution, StorageTb, Tier

MAX_ID_LENGTH = 100
CUSTOM_GAME_ID_PREFIX = "custom-"
MIN_YEAR = 2000


def build_choice_parser(literal_type: object, **aliases: str) -> BeforeValidator:
    """Accept a Literal's values and `aliases`, ignoring case, spaces and punctuation."""
    choices = {cells.normalise_name(value): value for value in get_args(literal_type)} | aliases
    return BeforeValidator(lambda text: cells.parse_choice(text, choices))


def build_pattern_check(pattern: str, expected: str) -> AfterValidator:
    def check_pattern(text: str) -> str:
        if not re.fullmatch(pattern, text):
            raise ValueError(f"Expected {expected}")
        return text

    return AfterValidator(check_pattern)


def limit_range(minimum: float, maximum: float) -> AfterValidator:
    def check_range(number: Any) -> Any:  # noqa: ANN401
        if not minimum <= number <= maximum:
            raise ValueError(f"Expected a number from {minimum} to {maximum}")
        return number

    return AfterValidator(check_range)


def reject_custom_prefix(game_id: str) -> str:
    if game_id.startswith(CUSTOM_GAME_ID_PREFIX):
        raise ValueError(f"The prefix {CUSTOM_GAME_ID_PREFIX} is reserved for users' own games")
    return game_id


def check_year(value: date) -> date:
    if value.year < MIN_YEAR:
        raise ValueError(f"Expected a date in {MIN_YEAR} or later. Check the year")
    return value


Id = Annotated[
    str,
    Field(max_length=MAX_ID_LENGTH),
    build_pattern_check(
        r"[a-z0-9]+([_-][a-z0-9]+)*", "an id of lower-case letters, digits, hyphens and underscores"
    ),
]
GameId = Annotated[Id, AfterValidator(reject_custom_prefix)]
Name = Annotated[str, Field(max_length=120), AfterValidator(cells.parse_text)]
Label = Annotated[str, Field(max_length=60), AfterValidator(cells.parse_text)]
Alias = Annotated[Label, AfterValidator(cells.parse_alias)]
StandardName = Annotated[str, AfterValidator(cells.parse_standard_name)]
HttpsUrl = Annotated[str, Field(max_length=1000), AfterValidator(cells.parse_https_url)]
HexColor = Annotated[str, build_pattern_check("#[0-9A-Fa-f]{6}", "a colour such as #3B6FF0")]
IconName = Annotated[
    Label, build_pattern_check("[a-z0-9]+(-[a-z0-9]+)*", "an icon name such as sword-cross")
]

Boolean = Annotated[bool, BeforeValidator(cells.parse_boolean)]
Integer = Annotated[int, BeforeValidator(cells.parse_integer)]
Measurement = Annotated[float, BeforeValidator(cells.parse_measurement)]
Pounds = Annotated[Decimal, BeforeValidator(cells.parse_pounds), limit_range(0.01, 50_000)]
GpuLengthMm = Annotated[Measurement, limit_range(100, 600)]
CoolerHeightMm = Annotated[Measurement, limit_range(25, 250)]
PsuLengthMm = Annotated[Measurement, limit_range(80, 500)]
CaseDimensionMm = Annotated[Measurement, limit_range(60, 1000)]
ConnectorCount = Annotated[Integer, limit_range(0, 16)]
CapacityTb = Annotated[StorageTb, BeforeValidator(cells.parse_integer)]
AverageFps = Annotated[Measurement, limit_range(1, 5000)]
Date = Annotated[date, BeforeValidator(cells.parse_date), AfterValidator(check_year)]
PartialDate = Annotated[str, AfterValidator(cells.parse_partial_date)]

TierName = Annotated[Tier, build_choice_parser(Tier)]
ResolutionName = Annotated[Resolution, build_choice_parser(Resolution, **{"2160p": "4K"})]
BoardFormFactorName = Annotated[
    BoardFormFactor,
    build_choice_parser(BoardFormFactor, microatx="matx", uatx="matx", miniitx="itx", mitx="itx"),
]
PsuFormFactorName = Annotated[PsuFormFactor, build_choice_parser(PsuFormFactor)]
UpscalingMode = Annotated[Label, AfterValidator(str.lower)]
RayTracingMode = Annotated[
    str, AfterValidator(lambda text: "on" if cells.parse_boolean(text) else "off")
]

SplitList = BeforeValidator(cells.parse_list)
NonEmpty = Field(min_length=1, max_length=30)
LowerCase = BeforeValidator(str.lower)
