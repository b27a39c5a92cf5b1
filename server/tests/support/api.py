from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from kitted.catalogue.service import publish_if_empty
from tests.support.fixtures import TABLES_DIRECTORY

EMAIL = "sam@example.com"
OTHER_EMAIL = "alex@example.com"


def request_code(client, email=EMAIL):
    client.post("/auth/request", json={"email": email}).raise_for_status()
    return client.app.state.mailer.codes_by_email[email][-1]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def sign_in(client, email=EMAIL):
    """Return the Authorization header of a new session."""
    token = verify_code(client, request_code(client, email), email).json()["accessToken"]
    return {"Authorization": f"Bearer {token}"}


def get_token(headers):
    return headers["Authorization"].removeprefix("Bearer ")


def put_build(client, headers, record):
    return client.put(f"/builds/{record['id']}", json=record, headers=headers)


def get_page(client, headers, since=0):
    return client.get("/builds", params={"since": since}, headers=headers).raise_for_status().json()


def publish_catalogue(client):
    client.portal.call(publish_if_empty, client.app.state.session_factory, TABLES_DIRECTORY, "")


def get_error(response):
    return response.status_code, response.json()["code"]


def count_rows(database, table_name):
    return database.execute(f"SELECT count(*) FROM {table_name}").fetchone()[0]


def run_in_parallel(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(lambda _: function(), range(call_count)))


@contextmanager
def open_authenticated_socket(client, headers):
    with client.websocket_connect("/live") as socket:
        socket.send_json({"type": "authenticate", "accessToken": get_token(headers)})
        assert socket.receive_json() == {"type": "authenticated"}
        yield socket
