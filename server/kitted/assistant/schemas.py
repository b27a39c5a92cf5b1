import json
from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, field_validator, model_validator

from kitted.builds.schemas import BuildSnapshot
from kitted.wire import RequestBody, WireModel

MAX_MESSAGE_COUNT = 10
MAX_QUESTION_LENGTH = 1000
REQUEST_EXAMPLE = json.loads(Path(__file__).with_name("request_example.json").read_bytes())

Quantity = Annotated[float, Field(ge=-100_000, le=100_000)]
UncheckedItem = Literal[
    "psu_8pin", "psu_16pin", "gpu_slots", "psu_length", "ram_clearance", "bios_version"
]


class SocketCheck(WireModel):
    is_passed: bool


class PowerCheck(WireModel):
    is_passed: bool
    draw_w: Quantity
    required_w: Quantity
    psu_w: Quantity


class Clearance(WireModel):
    size_mm: Quantity
    limit_mm: Quantity
    spare_mm: Quantity


class CaseFitCheck(WireModel):
    is_passed: bool
    gpu: Clearance | None
    cooler: Clearance


class CompatibilityChecks(WireModel):
    """The app's results. The server does not check compatibility."""

    socket: SocketCheck
    power: PowerCheck
    case_fit: CaseFitCheck
    not_checked: list[UncheckedItem] = Field(max_length=10)


class BuildSummary(BuildSnapshot):
    checks: CompatibilityChecks


class ChatMessage(WireModel):
    role: Literal["user", "assistant"]
    text: str = Field(min_length=1, description="At most 1,000 characters from the user")

    @model_validator(mode="after")
    def check_question_length(self) -> Self:
        if self.role == "user" and (len(self.text) > MAX_QUESTION_LENGTH or self.text.isspace()):
            raise ValueError(f"a user's text must have 1 to {MAX_QUESTION_LENGTH} characters")
        return self


class AssistantRequest(RequestBody):
    model_config = ConfigDict(json_schema_extra={"examples": [REQUEST_EXAMPLE]})

    build_summary: BuildSummary
    messages: list[ChatMessage] = Field(min_length=1, max_length=MAX_MESSAGE_COUNT)

    @field_validator("messages")
    @classmethod
    def check_last_role(cls, messages: list[ChatMessage]) -> list[ChatMessage]:
        if messages[-1].role != "user":
            raise ValueError("the last message must have the role 'user'")
        return messages


class AssistantReply(WireModel):
    text: str
