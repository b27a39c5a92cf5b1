import re
import subprocess
import sys

import httpx2
import pytest
from alembic import command
from websockets.sync.client import connect

from dev.databases import create_alembic_config, create_temporary_database, migrate_database
from dev.factories import create_assistant_request
from dev.model_server import run_model_server
from dev.processes import run_server_process
from dev.settings import DevelopmentSettings
from kitted.settings import SERVER_DIRECTORY, ProductionSettings, load_settings_or_exit
from tests.support.api import EMAIL, get_wrong_code, verify_code
from tests.support.fixtures import PRODUCTION_ENVIRONMENT
from tests.support.smtp import run_smtp_server

ORIGIN = PRODUCTION_ENVIRONMENT["CORS_ORIGINS"]


@pytest.fixture
def smtp_server(tmp_path):
    with run_smtp_server("starttls", tmp_path) as server:
        yield server


@pytest.fixture
def environment(database_url, smtp_server):
    return PRODUCTION_ENVIRONMENT | smtp_server.environment | {"DATABASE_URL": database_url}


@pytest.mark.parametrize(
    ("name", "value"),
    [
        *((name, "") for name in [*PRODUCTION_ENVIRONMENT, "DATABASE_URL"]),
        ("JWT_SECRET", "0123456789abcdef"),
        ("JWT_SECRET", "changeme" * 8),
        ("JWT_SECRET", DevelopmentSettings.model_fields["jwt_secret"].default.get_secret_value()),
        ("CURATOR_TOKEN", "curator"),
        ("CORS_ORIGINS", "*"),
        ("CORS_ORIGINS", "https://kitted.example.com/"),
        ("CORS_ORIGIN_REGEX", ".*"),
        ("FORWARDED_ALLOW_IPS", "*"),
        ("SMTP_SECURITY", "none"),
        ("SMTP_USERNAME", "kitted"),
        ("ASSISTANT_BASE_URL", "http://127.0.0.1:8080/v1"),
    ],
)
def test_missing_or_unsafe_setting_stops_the_start(monkeypatch, name, value):
    for variable, variable_value in (PRODUCTION_ENVIRONMENT | {name: value}).items():
        monkeypatch.setenv(variable, variable_value)

    with pytest.raises(SystemExit, match=name):
        load_settings_or_exit(ProductionSettings)


def test_production_imports_nothing_from_dev():
    script = "import sys, kitted.production, kitted.cli; print('dev' in sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert output == "False\n"


@pytest.mark.parametrize(("origin", "expected_status"), [(ORIGIN, 200), ("http://localhost", 400)])
def test_preflight_allows_only_listed_origins(create_client, origin, expected_status):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "authorization,content-type",
    }

    response = create_client(cors_origins=ORIGIN).options("/builds/1", headers=headers)

    assert response.status_code == expected_status


def test_error_response_exposes_retry_after_to_the_web_app(create_client):
    response = create_client(cors_origins=ORIGIN).get("/builds", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_migrations_downgrade_and_then_match_the_models(migrated_database_url):
    with create_temporary_database(migrated_database_url) as database_url:
        command.downgrade(create_alembic_config(database_url), "base")
        migrate_database(database_url)

        assert command.check(create_alembic_config(database_url)) is None


@pytest.mark.parametrize(
    ("proxy_address", "expected_statuses"), [("127.0.0.1", [204, 204]), ("192.0.2.1", [204, 429])]
)
def test_only_the_listed_proxy_may_forward_addresses(environment, proxy_address, expected_statuses):
    environment |= {"FORWARDED_ALLOW_IPS": proxy_address, "CODE_REQUESTS_PER_IP_PER_HOUR": "1"}

    with run_server_process("kitted.production", environment) as base_url:
        responses = [
            httpx2.post(
                f"{base_url}/auth/request",
                json={"email": EMAIL},
                headers={"X-Forwarded-For": address},
            )
            for address in ("198.51.100.1", "198.51.100.2")
        ]

    assert [response.status_code for response in responses] == expected_statuses


def test_logs_hold_no_code_token_or_chat_text(environment, smtp_server, tmp_path):
    question = "A private question"
    log_path = tmp_path / "server.log"
    with log_path.open("w") as log_file, run_model_server() as model_server:
        environment |= {"ASSISTANT_BASE_URL": model_server.base_url, "ASSISTANT_MODEL": "local"}
        with (
            run_server_process("kitted.production", environment, log_file) as base_url,
            httpx2.Client(base_url=base_url) as api,
        ):
            api.post("/auth/request", json={"email": EMAIL})
            code = re.search(r"code is (\d{6})", smtp_server.read_delivery()["data"])[1]
            verify_code(api, get_wrong_code(code))
            verify_code(api, code + "0")
            token = verify_code(api, code).json()["accessToken"]
            api.headers["Authorization"] = f"Bearer {token}"
            with connect(f"{base_url.replace('http', 'ws')}/live") as socket:
                socket.send(token)
            for model_server.status_code in (200, 500):
                model_server.body = question
                api.post("/assistant", json=create_assistant_request(question))
            api.post("/assistant", json=create_assistant_request(question * 100))

    log = log_path.read_text()
    assert "answered with status 500" in log
    assert not re.search(rf"\b{code}|{token}|{question}", log)
