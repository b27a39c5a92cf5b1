"""The interface between the assistant route and a language model."""

from collections.abc import Sequence
from typing import Literal, Protocol, TypedDict


class PromptMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class ChatModelError(Exception):
    """The model gave no usable reply. The message is safe to log: it holds no chat text."""


class ChatRefusalError(ChatModelError):
    """The model declined to answer."""


class ChatModel(Protocol):
    async def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        """Return a non-empty reply to `messages`, or raise `ChatModelError`."""
