import pytest

from dev.factories import create_assistant_request
from dev.processes import wait_until
from kitted.assistant.chat_model import ChatModelError, ChatRefusalError
from tests.support.api import EMAIL, OTHER_EMAIL, get_error, publish_catalogue, sign_in


def ask_question(client, headers=None):
    return client.post("/assistant", json=create_assistant_request("Does it fit?"), headers=headers)


def test_guest_gets_the_reply(client):
    assert ask_question(client).json() == {"text": "Yes, it fits."}


def test_openapi_example_is_a_valid_request(client):
    (example,) = client.app.openapi()["components"]["schemas"]["AssistantRequest"]["examples"]

    assert client.post("/assistant", json=example).status_code == 200


def test_prompt_lists_the_published_catalogue(client, chat_model):
    publish_catalogue(client)
    wait_until(lambda: client.get("/catalogue").is_success)

    ask_question(client)

    assert "\ngpu | overlord | " in chat_model.prompts[0][0]["content"]


def test_prompt_holds_no_email(client, headers, chat_model):
    ask_question(client, headers)

    assert EMAIL not in str(chat_model.prompts[0])


def test_long_earlier_reply_is_accepted(client):
    body = create_assistant_request("Explain", "x" * 50_000, "🎮" * 1000)

    assert client.post("/assistant", json=body).status_code == 200


@pytest.mark.parametrize("chat_model", [None])
def test_unconfigured_assistant_answers_503(client):
    assert get_error(ask_question(client)) == (503, "assistant_unavailable")


@pytest.mark.parametrize(
    ("error", "expected_code"),
    [(ChatModelError("timeout"), "assistant_failed"), (ChatRefusalError(), "assistant_refused")],
)
def test_model_failure_is_an_error_response(client, chat_model, error, expected_code):
    chat_model.error = error

    assert get_error(ask_question(client)) == (502, expected_code)


def test_failure_does_not_count_against_the_limit(create_client, chat_model):
    client = create_client(assistant_requests_per_client_per_hour=1, assistant_requests_per_day=1)
    chat_model.error = ChatRefusalError()
    ask_question(client)
    chat_model.error = None

    assert [ask_question(client).status_code for _ in range(2)] == [200, 429]


def test_hourly_limit_is_separate_for_each_user_and_for_guests(create_client):
    client = create_client(assistant_requests_per_client_per_hour=1)
    client_headers = [None, sign_in(client, EMAIL), sign_in(client, OTHER_EMAIL)]

    statuses = [ask_question(client, headers).status_code for headers in client_headers * 2]

    assert statuses == [200] * 3 + [429] * 3


def test_daily_limit_covers_everyone(create_client, headers):
    client = create_client(assistant_requests_per_day=1)
    ask_question(client)

    assert get_error(ask_question(client, headers)) == (429, "rate_limited")


def test_no_database_connection_is_held_during_the_model_call(client, headers, chat_model):
    async def report_connection_count(_messages):
        return str(client.app.state.engine.pool.checkedout())

    chat_model.generate_reply = report_connection_count

    assert ask_question(client, headers).json() == {"text": "0"}
