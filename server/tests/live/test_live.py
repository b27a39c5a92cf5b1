from datetime import UTC, datetime, timedelta

import pytest
from fastapi import WebSocketDisconnect

from dev.factories import create_build
from tests.support.api import (
    OTHER_EMAIL,
    get_token,
    open_authenticated_socket,
    publish_catalogue,
    put_build,
    sign_in,
)


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnection:
        socket.receive_json()
    return disconnection.value.code


def test_write_on_one_worker_reaches_a_socket_on_another(client, create_client, headers):
    with open_authenticated_socket(create_client(), headers) as socket:
        put_build(client, headers, create_build())

        assert socket.receive_json() == {"type": "builds"}


def test_write_reaches_neither_guests_nor_other_users(client, headers):
    with (
        client.websocket_connect("/live") as guest_socket,
        open_authenticated_socket(client, sign_in(client, OTHER_EMAIL)) as other_socket,
    ):
        put_build(client, headers, create_build())
        publish_catalogue(client)

        assert guest_socket.receive_json() == other_socket.receive_json() == {"type": "catalogue"}


def test_worker_serves_the_new_catalogue_before_it_sends_the_event(client, create_client):
    with client.websocket_connect("/live") as socket:
        publish_catalogue(create_client())
        socket.receive_json()

        assert client.get("/catalogue").status_code == 200


def test_socket_follows_the_latest_token(client, headers):
    with open_authenticated_socket(client, sign_in(client, OTHER_EMAIL)) as socket:
        socket.send_json({"type": "authenticate", "accessToken": get_token(headers)})
        socket.receive_json()
        put_build(client, headers, create_build())

        assert socket.receive_json() == {"type": "builds"}


def test_malformed_token_closes_with_4401(client):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"type": "authenticate", "accessToken": "a.b.c"})

        assert get_close_code(socket) == 4401


def test_revoked_token_closes_with_4401(client, headers):
    client.post("/auth/sign-out", headers=headers)

    with client.websocket_connect("/live") as socket:
        socket.send_json({"type": "authenticate", "accessToken": get_token(headers)})

        assert get_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/account/data")]
)
def test_revocation_on_another_worker_closes_with_4401(
    client, create_client, headers, method, path
):
    with open_authenticated_socket(create_client(), headers) as socket:
        client.request(method, path, headers=headers)

        assert get_close_code(socket) == 4401


def test_sign_out_of_another_device_keeps_the_socket_open(client, headers):
    with open_authenticated_socket(client, headers) as socket:
        client.post("/auth/sign-out", headers=sign_in(client))
        put_build(client, headers, create_build())

        assert socket.receive_json() == {"type": "builds"}


def test_expiry_closes_with_4401(client, time_machine):
    time_machine.move_to(datetime(2026, 3, 1, tzinfo=UTC), tick=False)
    headers = sign_in(client)
    time_machine.shift(timedelta(days=30, milliseconds=-100))

    with open_authenticated_socket(client, headers) as socket:
        assert get_close_code(socket) == 4401


@pytest.mark.parametrize(
    "frame",
    [
        {"text": "{"},
        {"text": '{"type": "subscribe"}'},
        {"text": '{"type": "authenticate", "accessToken": "\\ud800"}'},
        {"bytes": b"\x00"},
    ],
)
def test_malformed_message_closes_with_1008(client, frame):
    with client.websocket_connect("/live") as socket:
        socket.send({"type": "websocket.receive", **frame})

        assert get_close_code(socket) == 1008
