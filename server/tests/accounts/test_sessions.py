from datetime import UTC, datetime, timedelta

import pytest

from dev.factories import create_assistant_request, create_build
from tests.support.api import (
    OTHER_EMAIL,
    count_rows,
    get_error,
    get_page,
    put_build,
    request_code,
    sign_in,
    verify_code,
)

INVALID_SESSION = (401, "invalid_session")

AUTHENTICATED_CALLS = {
    "list": lambda client, headers: client.get("/builds", headers=headers),
    "put": lambda client, headers: put_build(client, headers, create_build()),
    "sign_out": lambda client, headers: client.post("/auth/sign-out", headers=headers),
    "delete": lambda client, headers: client.delete("/account/data", headers=headers),
    "assistant": lambda client, headers: client.post(
        "/assistant", json=create_assistant_request("Hello"), headers=headers
    ),
}


@pytest.fixture(params=AUTHENTICATED_CALLS)
def call_route(request):
    return AUTHENTICATED_CALLS[request.param]


def test_revoked_token_is_rejected(client, headers, call_route):
    client.post("/auth/sign-out", headers=headers)

    assert get_error(call_route(client, headers)) == INVALID_SESSION


def test_token_of_deleted_account_gets_account_deleted(client, headers, call_route):
    client.delete("/account/data", headers=headers)

    assert get_error(call_route(client, headers)) == (401, "account_deleted")


def test_expired_token_is_rejected(client, headers, call_route, time_machine):
    get_page(client, headers)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=30, seconds=1))

    assert get_error(call_route(client, headers)) == INVALID_SESSION


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Basic abc"])
def test_malformed_authorization_is_rejected(client, authorization):
    response = client.get("/builds", headers={"Authorization": authorization})

    assert get_error(response) == INVALID_SESSION


def test_changing_the_secret_invalidates_tokens(create_client, headers):
    client = create_client(jwt_secret="another-secret-" * 3)

    assert get_error(client.get("/builds", headers=headers)) == INVALID_SESSION


def test_sign_out_keeps_other_sessions(client, headers):
    client.post("/auth/sign-out", headers=sign_in(client))

    assert client.get("/builds", headers=headers).status_code == 200


@pytest.mark.parametrize("table_name", ["users", "user_sessions", "builds", "sign_in_codes"])
def test_deleting_the_account_removes_its_rows(client, headers, database, table_name):
    put_build(client, headers, create_build())
    request_code(client)

    client.delete("/account/data", headers=headers)

    assert count_rows(database, table_name) == 0


def test_deleting_the_account_keeps_other_users_builds(client, headers):
    put_build(client, headers, create_build())

    client.delete("/account/data", headers=sign_in(client, OTHER_EMAIL))

    assert len(get_page(client, headers)["builds"]) == 1


def test_user_id_is_not_reused_after_deletion(client):
    session = verify_code(client, request_code(client)).json()
    client.delete("/account/data", headers={"Authorization": f"Bearer {session['accessToken']}"})

    assert verify_code(client, request_code(client)).json()["userId"] != session["userId"]
