import json
from copy import deepcopy
from functools import reduce
from operator import getitem

import pytest

from dev.factories import create_assistant_request, create_build
from tests.support.api import EMAIL, get_error, put_build

INVALID_REQUEST = (422, "invalid_request")
BODY_LIMIT_BYTES = 128 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
BUILD = create_build()
BUILD_PATH = f"/builds/{BUILD['id']}"
ROUTES = {
    "request": ("POST", "/auth/request", {"email": EMAIL}),
    "verify": ("POST", "/auth/verify", {"email": EMAIL, "code": "123456"}),
    "put": ("PUT", BUILD_PATH, BUILD),
    "assistant": ("POST", "/assistant", create_assistant_request("Hello")),
}


def replace_value(body, path, value):
    body = deepcopy(body)
    reduce(getitem, path[:-1], body)[path[-1]] = value
    return body


def get_paths(value, path=()):
    if path:
        yield path
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            yield from get_paths(value[key], (*path, key))


@pytest.fixture
def client(create_client):
    return create_client(assistant_requests_per_client_per_hour=1000)


@pytest.fixture
def send_content(client, headers):
    def send(route_name, content):
        method, path, _ = ROUTES[route_name]
        return client.request(method, path, content=content, headers=headers | JSON_HEADERS)

    return send


@pytest.fixture
def send_value(send_content):
    """Send a route's valid body with the value at `path` replaced."""

    def send(route_name, path, value):
        body = replace_value(ROUTES[route_name][2], path, value)
        return send_content(route_name, json.dumps(body))

    return send


@pytest.mark.parametrize(
    ("route_name", "path", "value"),
    [
        ("request", ["email"], "not-an-email"),
        ("request", ["email"], "sam\x00@example.com"),
        ("request", ["email"], "sam\ud800@example.com"),
        ("request", ["email"], "sam@example.com\r\nBcc: alex@example.com"),
        ("request", ["email"], "a" * 300 + "@example.com"),
        ("verify", ["code"], "12345"),
        ("verify", ["code"], "123456\n"),
        ("verify", ["code"], "١٢٣٤٥٦"),
        ("put", ["id"], "00000000-0000-4000-8000-000000000000"),
        ("put", ["name"], ""),
        ("put", ["name"], "   "),
        ("put", ["name"], "x" * 41),
        ("put", ["name"], "Desk\x00rig"),
        ("put", ["parts", "cpu", "name"], "\udfff"),
        ("put", ["parts", "cooler", "specs", "sockets", 0], "AM5\x00"),
        ("put", ["parts", "gpu", "specs", "lengthMm"], float("nan")),
        ("put", ["updatedAt"], "2026-02-30T12:00:00.000Z"),
        ("put", ["updatedAt"], "0000-01-01T00:00:00.000Z"),
        ("put", ["createdAt"], "2026-01-01T12:00:00+01:00"),
        ("put", ["editTimes"], {"\ud800": "2026-01-01T12:00:00.000Z"}),
        ("put", ["input", "gameIds"], ["game"] * 31),
        ("put", ["totalPence"], -1),
        ("assistant", ["messages"], []),
        ("assistant", ["messages"], [{"role": "user", "text": "Hello"}] * 11),
        ("assistant", ["messages"], [{"role": "assistant", "text": "Hello"}]),
        ("assistant", ["messages", 0], {"role": "user", "text": "x" * 1001}),
        ("assistant", ["messages", 0], {"role": "user", "text": " "}),
        ("assistant", ["messages", 0, "role"], "system"),
        ("assistant", ["messages", 0, "text"], "\ud83d"),
    ],
    ids=lambda parameter: ascii(parameter)[:30],
)
def test_invalid_value_gets_422_that_names_the_field(send_value, route_name, path, value):
    response = send_value(route_name, path, value)

    assert get_error(response) == INVALID_REQUEST
    assert ".".join(map(str, path)) + ":" in response.json()["message"]


@pytest.mark.parametrize("route_name", ROUTES)
@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"null", b"[]", b'"\\ud800"', b"\xff\xfe\xfd", b"[" * 50_000, b"9" * 5000],
    ids=lambda content: repr(content[:10]),
)
def test_malformed_body_gets_4xx_that_names_the_body(send_content, route_name, content):
    response = send_content(route_name, content)

    assert get_error(response) in {(400, "invalid_request"), INVALID_REQUEST}
    assert any(name in response.json()["message"] for name in ("body", "build"))


@pytest.mark.parametrize("route_name", ["put", "assistant"])
@pytest.mark.parametrize("value", [None, "\ud800", 10**400, 1e308, [{}]], ids=type)
def test_no_field_value_causes_a_server_error(send_value, route_name, value):
    paths = get_paths(ROUTES[route_name][2])

    statuses = {send_value(route_name, path, value).status_code for path in paths}

    assert statuses <= {200, 422}


def test_escape_sequence_as_literal_text_is_accepted(client, headers):
    assert put_build(client, headers, create_build(name=r"\u0000")).json()["name"] == r"\u0000"


def test_deeply_nested_value_gets_422(send_content):
    content = '{"email": ' + "[" * 500 + '"\\u0000"' + "]" * 500 + "}"

    assert get_error(send_content("request", content)) == INVALID_REQUEST


def test_name_length_is_counted_in_code_points(client, headers):
    assert put_build(client, headers, create_build(name="🎮" * 40)).json()["name"] == "🎮" * 40


@pytest.mark.parametrize("since", ["abc", "-1", "1.5", "9" * 30, "%00"])
def test_bad_cursor_gets_422_that_names_it(client, headers, since):
    response = client.get(f"/builds?since={since}", headers=headers)

    assert get_error(response) == INVALID_REQUEST
    assert response.json()["message"].startswith("since:")


def test_validation_error_does_not_quote_the_input(send_value):
    assert "1234567" not in send_value("verify", ["code"], "1234567").text


def test_body_at_the_limit_is_accepted(send_content):
    assert send_content("put", json.dumps(BUILD).ljust(BODY_LIMIT_BYTES)).status_code == 200


def test_body_over_the_limit_gets_413(send_content):
    response = send_content("put", json.dumps(BUILD).ljust(BODY_LIMIT_BYTES + 1))

    assert get_error(response) == (413, "body_too_large")


def test_chunked_body_over_the_limit_gets_413(send_content):
    response = send_content("request", (b" " * 1024 for _ in range(129)))

    assert get_error(response) == (413, "body_too_large")


def test_unknown_path_gets_the_shared_error_body(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
