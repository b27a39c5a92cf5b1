"""Request bodies for tests and benchmarks."""

from copy import deepcopy
from typing import Any
from uuid import uuid4

from kitted.assistant.schemas import REQUEST_EXAMPLE

Body = dict[str, Any]

DEVICE_ID = "7b0e6a54-3f0c-4f43-9a55-0d3c1a5f2e11"
CREATED_AT = "2026-01-01T12:00:00.000Z"


def create_tombstone(build_id: str, updated_at: str) -> Body:
    edit_times = {DEVICE_ID: updated_at}
    return {"id": build_id, "updatedAt": updated_at, "editTimes": edit_times, "deleted": True}


def create_build(**overrides: object) -> Body:
    snapshot = deepcopy(REQUEST_EXAMPLE["buildSummary"])
    del snapshot["checks"]
    return {
        **snapshot,
        "id": str(uuid4()),
        "name": "Desk rig",
        "partIds": {category: part["id"] for category, part in snapshot["parts"].items()},
        "catalogueVersion": "2026-01-01-abcdef",
        "createdAt": CREATED_AT,
        "updatedAt": CREATED_AT,
        "editTimes": {DEVICE_ID: CREATED_AT},
        "deleted": False,
        **overrides,
    }


def create_assistant_request(*texts: str) -> Body:
    """Return a request whose messages alternate and end with the user's."""
    messages = [
        {"role": "user" if (len(texts) - index) % 2 else "assistant", "text": text}
        for index, text in enumerate(texts)
    ]
    return {"buildSummary": deepcopy(REQUEST_EXAMPLE["buildSummary"]), "messages": messages}
