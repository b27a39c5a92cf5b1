import pytest

from dev.model_server import create_completion, run_model_server
from dev.processes import LOOPBACK_HOST, find_free_port
from kitted.assistant.chat_model import ChatModelError, ChatRefusalError
from kitted.assistant.completions_client import CompletionsClient
from kitted.settings import Settings

pytestmark = pytest.mark.anyio

MESSAGES = [{"role": "system", "content": "Rules"}, {"role": "user", "content": "Does it fit?"}]


@pytest.fixture
def model_server():
    with run_model_server() as server:
        yield server


async def generate_reply(base_url, **overrides):
    settings = Settings(assistant_base_url=base_url, assistant_model="local", **overrides)
    return await CompletionsClient(settings).generate_reply(MESSAGES)


@pytest.mark.parametrize("suffix", ["", "/"])
async def test_posts_the_messages_to_chat_completions(model_server, suffix):
    await generate_reply(model_server.base_url + suffix)

    (request,) = model_server.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["body"] == {
        "model": "local",
        "messages": MESSAGES,
        "max_tokens": 1024,
        "temperature": 0.3,
        "stream": False,
    }


@pytest.mark.parametrize(("api_key", "expected_header"), [("key", "Bearer key"), (None, None)])
async def test_sends_the_api_key_only_when_set(model_server, api_key, expected_header):
    await generate_reply(model_server.base_url, assistant_api_key=api_key)

    assert model_server.requests[0]["headers"]["Authorization"] == expected_header


@pytest.mark.parametrize(
    "message",
    [
        {"content": "It fits."},
        {"content": "It fits.", "refusal": None, "reasoning": "Compare the lengths"},
        {"content": "\n\nIt fits.", "reasoning_content": "Compare the lengths"},
        {"content": "<think>Compare the lengths</think>\nIt fits."},
        {"content": "Compare the lengths</think>It fits."},
        {"content": "It\x00 fits."},
    ],
)
async def test_returns_only_the_answer(model_server, message):
    model_server.body = create_completion(**message)

    assert await generate_reply(model_server.base_url) == "It fits."


async def test_marks_a_truncated_reply(model_server):
    model_server.body = create_completion("length", content="It fits and")

    assert await generate_reply(model_server.base_url) == "It fits and…"


@pytest.mark.parametrize(
    "body",
    [
        create_completion(content=None, refusal="I can't help with that."),
        create_completion("content_filter", content="Partial"),
    ],
)
async def test_reports_a_refusal(model_server, body):
    model_server.body = body

    with pytest.raises(ChatRefusalError):
        await generate_reply(model_server.base_url)


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        (create_completion(content=None), "empty"),
        (create_completion(content=" \n"), "empty"),
        (create_completion("length", content=None, reasoning="Compare"), "ASSISTANT_MAX_TOKENS"),
        (create_completion("length", content="<think>Compare"), "ASSISTANT_MAX_TOKENS"),
        (create_completion("abort", content="It"), "finish_reason is abort"),
        (create_completion(content="\ud800"), "not a chat completion"),
        ('{"choices": [', "not a chat completion"),
        ('{"choices": []}', "not a chat completion"),
        ('{"error": {"message": "model not loaded"}}', "not a chat completion"),
        ("<html>Gateway</html>", "not a chat completion"),
    ],
)
async def test_reports_an_unusable_response(model_server, body, expected_message):
    model_server.body = body

    with pytest.raises(ChatModelError, match=expected_message):
        await generate_reply(model_server.base_url)


@pytest.mark.parametrize("status_code", [400, 429, 500, 503])
async def test_reports_an_error_status_without_its_body(model_server, status_code):
    model_server.status_code = status_code
    model_server.body = '{"error": {"message": "Cannot process: Does it fit?"}}'

    with pytest.raises(
        ChatModelError, match=f"^the model server answered with status {status_code}$"
    ):
        await generate_reply(model_server.base_url)


async def test_reports_a_timeout(model_server):
    model_server.may_respond.clear()

    with pytest.raises(ChatModelError, match=r"no response within 0\.1 s"):
        await generate_reply(model_server.base_url, assistant_timeout_seconds=0.1)


async def test_reports_an_unreachable_server():
    with pytest.raises(ChatModelError, match="ConnectError"):
        await generate_reply(f"http://{LOOPBACK_HOST}:{find_free_port()}/v1")
