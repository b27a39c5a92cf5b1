import json
from collections.abc import Sequence
from pathlib import Path

from dev.sample_replies import create_sample_reply
from kitted.assistant.chat_model import ChatModel, PromptMessage
from kitted.assistant.prompt import BUILD_HEADING
from kitted.errors import ApiError


class FakeChatModel:
    """Answers from templates, filled with the figures of the build in the prompt."""

    async def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        lines = messages[0]["content"].split("\n")
        build = json.loads(lines[lines.index(BUILD_HEADING) + 1])
        return create_sample_reply(build, messages[-1]["content"])


class FailableChatModel:
    """Adds a forced 500 to a chat model. The switch is a file that every worker can read."""

    def __init__(self, chat_model: ChatModel, state_directory: Path) -> None:
        self._chat_model = chat_model
        self._switch_path = state_directory / "assistant-should-fail"

    def set_should_fail(self, should_fail: bool) -> None:
        if should_fail:
            self._switch_path.touch()
        else:
            self._switch_path.unlink(missing_ok=True)

    async def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        if self._switch_path.exists():
            raise ApiError(500, "assistant_failed", "PUT /dev/assistant has forced this failure.")
        return await self._chat_model.generate_reply(messages)
