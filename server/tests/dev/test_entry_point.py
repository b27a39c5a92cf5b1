import httpx2
import pytest
from fastapi.testclient import TestClient

from dev.app import STATE_DIRECTORY_VARIABLE, create_development_app
from dev.databases import create_temporary_database
from dev.factories import create_assistant_request
from dev.processes import LOOPBACK_HOST, find_free_port, run_server_process
from tests.support.api import EMAIL, verify_code
from tests.support.fixtures import TABLES_DIRECTORY


@pytest.fixture(scope="module")
def api(migrated_database_url):
    """A client of `python -m dev` with two workers. Each request may reach either."""
    with create_temporary_database(migrated_database_url) as database_url:
        environment = {
            "DATABASE_URL": database_url,
            "CATALOGUE_DIRECTORY": str(TABLES_DIRECTORY),
            "WEB_CONCURRENCY": "2",
        }
        with (
            run_server_process("dev", environment) as base_url,
            httpx2.Client(base_url=base_url, headers={"Connection": "close"}) as client,
        ):
            yield client


def test_publishes_the_tables(api):
    assert len(api.get("/catalogue").json()["tierRules"]) == 5


def test_mail_route_returns_a_working_code(api):
    api.post("/auth/request", json={"email": EMAIL})

    code = api.get("/dev/mail", params={"email": EMAIL.upper()}).json()["code"]

    assert verify_code(api, code).status_code == 200


@pytest.mark.parametrize(("should_fail", "expected_status"), [(True, 500), (False, 200)])
def test_assistant_switch_applies_to_every_worker(api, should_fail, expected_status):
    api.put("/dev/assistant", json={"shouldFail": should_fail})

    responses = [api.post("/assistant", json=create_assistant_request("Hello")) for _ in range(8)]

    assert {response.status_code for response in responses} == {expected_status}


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:4173", True),
        ("http://localhost.example.com", False),
    ],
)
def test_allows_only_local_origins(api, origin, is_allowed):
    response = api.get("/health", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


def test_dev_routes_refuse_other_machines(monkeypatch, tmp_path):
    monkeypatch.setenv(STATE_DIRECTORY_VARIABLE, str(tmp_path))
    client = TestClient(create_development_app(), client=("192.0.2.7", 50000))

    assert client.get("/dev/mail", params={"email": EMAIL}).status_code == 403


def test_failed_connection_prints_the_cause_and_the_fix(tmp_path):
    environment = {
        "DATABASE_URL": f"postgresql://sam:hunter2@{LOOPBACK_HOST}:{find_free_port()}/db"
    }
    log_path = tmp_path / "server.log"

    with (
        log_path.open("w") as log_file,
        pytest.raises(RuntimeError, match="status 1"),
        run_server_process("dev", environment, log_file),
    ):
        pass

    output = log_path.read_text()
    assert "Connection refused" in output
    assert "createuser" in output
    assert "Traceback" not in output
    assert "hunter2" not in output
