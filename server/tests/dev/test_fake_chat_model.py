import re

import pytest

from dev.factories import create_assistant_request
from dev.fake_chat_model import FakeChatModel
from dev.sample_replies import SAMPLE_NOTICE

EXPECTED_TEXT_BY_QUESTION = {
    "Is the power supply big enough?": "in reserve, they need **749 W**",
    "What framerate will I get?": "**~120 fps**",
    "Will the graphics card fit?": "**73 mm**",
    "What should I upgrade first?": "**PowerColor Reaper Radeon RX 9070 XT 16GB**",
    "Which monitor suits it?": "**~120 fps**",
    "What else do I need?": "A keyboard and a mouse",
    "How do I put it together?": "**NZXT H3 Flow**",
    "Hello": "**£2,201**",
}


@pytest.fixture
def chat_model():
    return FakeChatModel()


@pytest.mark.parametrize(("question", "expected_text"), EXPECTED_TEXT_BY_QUESTION.items())
def test_reply_uses_the_builds_figures(client, question, expected_text):
    body = create_assistant_request(question)

    assert expected_text in client.post("/assistant", json=body).json()["text"]


@pytest.mark.parametrize("question", EXPECTED_TEXT_BY_QUESTION)
def test_build_without_gpu_or_benchmarks_gets_a_marked_reply(client, question):
    body = create_assistant_request(question)
    summary = body["buildSummary"]
    summary["parts"]["gpu"] = summary["checks"]["caseFit"]["gpu"] = None
    summary["predictions"][0]["fps"] = None

    assert client.post("/assistant", json=body).json()["text"].endswith(SAMPLE_NOTICE)


@pytest.mark.parametrize("question", EXPECTED_TEXT_BY_QUESTION)
def test_reply_has_no_refresh_rate_pence_or_fractional_watts(client, question):
    text = client.post("/assistant", json=create_assistant_request(question)).json()["text"]

    assert not re.search(r"\d Hz|£[\d,]+\.\d|\.\d+ W", text)
