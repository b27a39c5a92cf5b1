from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.factories import create_assistant_request, create_build
from dev.processes import wait_until
from tests.support.api import (
    get_error,
    get_page,
    open_authenticated_socket,
    publish_catalogue,
    put_build,
    verify_code,
)
from tests.support.database_proxy import run_database_proxy


@pytest.fixture
def proxy(database_url):
    with run_database_proxy(database_url) as proxy:
        yield proxy


@pytest.fixture
def worker(proxy, create_client):
    """A worker that reaches the database through the proxy."""
    return create_client(database_url=proxy.database_url, builds_page_size=1000)


def start_outage(proxy, worker):
    proxy.is_available = False
    wait_until(lambda: worker.get("/health").status_code == 503)


def test_every_database_route_answers_503_during_an_outage(proxy, worker, headers):
    start_outage(proxy, worker)

    responses = [
        worker.get("/builds", headers=headers),
        put_build(worker, headers, create_build()),
        verify_code(worker, "123456"),
        worker.post("/assistant", json=create_assistant_request("Hello")),
    ]

    assert {get_error(response) for response in responses} == {(503, "database_unavailable")}


def test_outage_under_load_loses_no_acknowledged_write(proxy, worker, headers):
    results = []
    is_writing = True

    def write_builds():
        while is_writing:
            build = create_build()
            results.append((build["id"], put_build(worker, headers, build).status_code))

    def wait_for_responses(status_code):
        start = len(results)
        wait_until(lambda: [status for _, status in results[start:]].count(status_code) >= 20)

    with ThreadPoolExecutor(4) as executor:
        writers = [executor.submit(write_builds) for _ in range(4)]
        try:
            wait_for_responses(200)
            proxy.is_available = False
            wait_for_responses(503)
            proxy.is_available = True
            wait_for_responses(200)
        finally:
            is_writing = False

    stored_ids = {build["id"] for build in get_page(worker, headers)["builds"]}
    assert [writer.exception() for writer in writers] == [None] * 4
    assert {status for _, status in results} == {200, 503}
    assert {build_id for build_id, status in results if status == 200} <= stored_ids


def test_sockets_are_told_to_pull_after_an_outage(proxy, worker, client, headers):
    with open_authenticated_socket(worker, headers) as socket:
        start_outage(proxy, worker)
        put_build(client, headers, create_build())
        proxy.is_available = True

        assert socket.receive_json() == {"type": "builds"}


def test_worker_started_during_an_outage_loads_the_catalogue_later(proxy, client, create_client):
    publish_catalogue(client)
    proxy.is_available = False
    worker = create_client(database_url=proxy.database_url)
    assert get_error(worker.get("/catalogue")) == (503, "catalogue_unavailable")

    proxy.is_available = True

    wait_until(lambda: worker.get("/catalogue").status_code == 200)
