"""A client for the chat-completions protocol that llama.cpp, Ollama and vLLM serve."""

import asyncio
from collections.abc import Sequence

import httpx2
from pydantic import BaseModel, Field, ValidationError

from kitted.assistant.chat_model import ChatModelError, ChatRefusalError, PromptMessage
from kitted.settings import Settings

TEMPERATURE = 0.3
INTERRUPTED_FINISH_REASONS = {"abort", "error"}


class CompletionMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class CompletionsClient:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._url = f"{str(settings.assistant_base_url).rstrip('/')}/chat/completions"
        api_key = settings.assistant_api_key
        self._headers = {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}
        self._ssl_context = httpx2.create_ssl_context()

    async def generate_reply(self, messages: Sequence[PromptMessage]) -> str:
        # Errors name no part of the response, because servers quote the request in theirs.
        response = await self._post_messages(messages)
        if not response.is_success:
            raise ChatModelError(f"the model server answered with status {response.status_code}")
        try:
            completion = Completion.model_validate_json(response.content)
        except ValidationError:
            raise ChatModelError("the response is not a chat completion") from None
        return get_reply_text(completion.choices[0])

    async def _post_messages(self, messages: Sequence[PromptMessage]) -> httpx2.Response:
        timeout_seconds = self._settings.assistant_timeout_seconds
        body = {
            "model": self._settings.assistant_model,
            "messages": messages,
            "max_tokens": self._settings.assistant_max_tokens,
            "temperature": TEMPERATURE,
            "stream": False,
        }
        try:
            # The client's own timeouts apply to each read, not to the whole response.
            async with (
                asyncio.timeout(timeout_seconds),
                httpx2.AsyncClient(timeout=None, verify=self._ssl_context) as client,
            ):
                return await client.post(self._url, json=body, headers=self._headers)
        except TimeoutError:
            raise ChatModelError(f"no response within {timeout_seconds} s") from None
        except httpx2.HTTPError as error:
            raise ChatModelError(f"the request failed with {type(error).__name__}") from None


def create_chat_model(settings: Settings) -> CompletionsClient | None:
    return CompletionsClient(settings) if settings.assistant_base_url else None


def get_reply_text(choice: CompletionChoice) -> str:
    if choice.message.refusal or choice.finish_reason == "content_filter":
        raise ChatRefusalError
    if choice.finish_reason in INTERRUPTED_FINISH_REASONS:
        raise ChatModelError(f"finish_reason is {choice.finish_reason}")
    # The app sends replies back in later requests, which may not contain NUL.
    text = remove_reasoning(choice.message.content or "").replace("\x00", "").strip()
    is_truncated = choice.finish_reason == "length"
    if not text and is_truncated:
        raise ChatModelError("ASSISTANT_MAX_TOKENS was reached before the reply began")
    if not text:
        raise ChatModelError("the reply is empty")
    return f"{text}…" if is_truncated else text


def remove_reasoning(content: str) -> str:
    """Remove a `<think>` block. Some templates omit its opening tag, and truncation its end."""
    return content.rpartition("</think>")[2].partition("<think>")[0]
