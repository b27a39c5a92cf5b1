import io
import zipfile

import pytest
from sqlalchemy import event

from kitted.catalogue.files import ImportFile, load_directory
from tests.catalogue.frozen_catalogue import TABLES_DIRECTORY
from tests.catalogue.imports import CPU_ID, build_price_update

TOKEN = "curator-token-for-tests-0123456789abcdef"
AUTHORIZATION = {"Authorization": f"Bearer {TOKEN}"}
MAX_IMPORT_BYTES = 1_000_000


def upload_files(client, *files, path="/curator/publish", headers=AUTHORIZATION, **params):
    uploads = [("files", (file.name, file.content)) for file in files]
    return client.post(path, files=uploads, headers=headers, params=params)


def get_cpu_price(catalogue):
    return next(part["pricePence"] for part in catalogue["parts"] if part["id"] == CPU_ID)


def fetch_cpu_price(client):
    return get_cpu_price(client.get("/catalogue").json())


def fetch_versions(client):
    return client.get("/curator/versions", headers=AUTHORIZATION).json()


def restore_version(client, version):
    return client.post(f"/curator/versions/{version}/restore", headers=AUTHORIZATION)


@pytest.fixture
def curator_client(create_client):
    client = create_client(curator_token=TOKEN, max_import_bytes=MAX_IMPORT_BYTES)
    upload_files(client, *load_directory(TABLES_DIRECTORY)).raise_for_status()
    return client


def test_catalogue_is_unavailable_before_the_first_publication(client):
    response = client.get("/catalogue")

    assert (response.status_code, response.json()["code"]) == (503, "catalogue_unavailable")


def test_current_version_gets_304(curator_client):
    version = curator_client.get("/catalogue").json()["version"]

    response = curator_client.get("/catalogue", params={"version": version})

    assert (response.status_code, response.content) == (304, b"")


def test_current_etag_gets_304(curator_client):
    etag = curator_client.get("/catalogue").headers["etag"]

    assert curator_client.get("/catalogue", headers={"If-None-Match": etag}).status_code == 304


def test_other_version_gets_a_response_that_caches_must_revalidate(curator_client):
    response = curator_client.get("/catalogue", params={"version": "2999-01-01-0"})

    assert (response.status_code, response.headers["cache-control"]) == (200, "no-cache")


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("gzip;q=0", None), ("identity", None)],
)
def test_catalogue_is_compressed_when_accepted(curator_client, accept_encoding, expected_encoding):
    response = curator_client.get("/catalogue", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("content-encoding") == expected_encoding
    assert get_cpu_price(response.json()) == 15799


def test_catalogue_is_served_without_a_database_connection(curator_client, create_client):
    reader = create_client()
    checkouts = []
    event.listen(reader.app.state.engine.sync_engine, "checkout", lambda *_: checkouts.append(1))

    response = reader.get("/catalogue")

    assert (response.status_code, checkouts) == (200, [])


def test_publish_and_restore_reach_a_socket_on_another_worker(curator_client, create_client):
    reader = create_client()
    with reader.websocket_connect("/live") as socket:
        report = upload_files(curator_client, build_price_update("160")).json()
        assert (socket.receive_json(), fetch_cpu_price(reader)) == ({"type": "catalogue"}, 16000)

        restore_version(curator_client, report["previousVersion"])
        assert (socket.receive_json(), fetch_cpu_price(reader)) == ({"type": "catalogue"}, 15799)


def test_restore_serves_the_original_response_to_an_app_on_the_newer_version(curator_client):
    original = curator_client.get("/catalogue")
    new_version = upload_files(curator_client, build_price_update("160")).json()["version"]

    restore_version(curator_client, original.json()["version"])

    assert curator_client.get(f"/catalogue?version={new_version}").content == original.content


def test_restore_of_an_unknown_version_is_404(curator_client):
    assert restore_version(curator_client, "2020-01-01-0").status_code == 404


def test_dry_run_reports_without_publishing(curator_client):
    report = upload_files(curator_client, build_price_update("160"), dryRun=True).json()

    assert report["priceChanges"][0]["newPricePence"] == 16000
    assert len(fetch_versions(curator_client)) == 1


@pytest.mark.parametrize(
    "options",
    [{"params": {"dry_run": True}}, {"params": {"dry-run": True}}, {"data": {"dryRun": True}}],
)
def test_unknown_parameter_is_refused_without_publishing(curator_client, options):
    files = {"files": ("prices.csv", build_price_update("160").content)}

    response = curator_client.post(
        "/curator/publish", files=files, headers=AUTHORIZATION, **options
    )

    assert (response.status_code, len(fetch_versions(curator_client))) == (422, 1)


def test_restore_refuses_dry_run(curator_client):
    report = upload_files(curator_client, build_price_update("160")).json()
    path = f"/curator/versions/{report['previousVersion']}/restore?dryRun=true"

    response = curator_client.post(path, headers=AUTHORIZATION)

    assert (response.status_code, fetch_cpu_price(curator_client)) == (422, 16000)


def test_preview_returns_the_resulting_catalogue_without_publishing(curator_client):
    response = upload_files(curator_client, build_price_update("160"), path="/curator/preview")

    assert get_cpu_price(response.json()) == 16000
    assert len(fetch_versions(curator_client)) == 1


def test_large_price_move_is_not_published_without_confirmation(curator_client):
    upload_files(curator_client, build_price_update("232.13"))

    response = upload_files(curator_client, build_price_update("1.99"))

    assert (response.status_code, response.json()["code"]) == (409, "confirmation_required")
    assert fetch_cpu_price(curator_client) == 23213


def test_large_price_move_is_published_with_confirmation(curator_client):
    upload_files(curator_client, build_price_update("1.99"), confirm=True)

    assert fetch_cpu_price(curator_client) == 199


def test_one_invalid_file_stops_the_whole_import(curator_client):
    response = upload_files(curator_client, build_price_update("160"), ImportFile("gpus.csv", b""))

    assert (response.status_code, response.json()["problems"][0]["file"]) == (422, "gpus.csv")
    assert len(fetch_versions(curator_client)) == 1


def test_publishing_an_export_creates_no_version(curator_client):
    workbook = curator_client.get("/curator/export", headers=AUTHORIZATION).content

    report = upload_files(curator_client, ImportFile("export.xlsx", workbook)).json()

    assert (report["isChanged"], len(fetch_versions(curator_client))) == (False, 1)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer wrong"}])
def test_wrong_or_missing_token_changes_nothing(curator_client, headers):
    response = upload_files(curator_client, build_price_update("160"), headers=headers)

    assert (response.status_code, len(fetch_versions(curator_client))) == (401, 1)


@pytest.mark.parametrize(
    ("method", "path"),
    [("POST", "preview"), ("GET", "export"), ("GET", "versions"), ("POST", "versions/1/restore")],
)
def test_every_operation_needs_the_token(create_client, method, path):
    client = create_client(curator_token=TOKEN)

    assert client.request(method, f"/curator/{path}").status_code == 401


def test_wrong_token_is_refused_before_the_body_is_read(curator_client):
    read_chunks = []

    def generate_body():
        read_chunks.append(b"--boundary")
        yield b"--boundary"

    response = curator_client.post(
        "/curator/publish",
        content=generate_body(),
        headers={"Content-Type": "multipart/form-data; boundary=boundary"},
    )

    assert (response.status_code, read_chunks) == (401, [])


def test_routes_do_not_exist_without_a_configured_token(client):
    assert client.get("/curator/versions", headers=AUTHORIZATION).status_code == 404


def test_oversized_upload_is_refused(curator_client):
    response = upload_files(curator_client, ImportFile("prices.csv", b"x" * MAX_IMPORT_BYTES))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_workbook_that_inflates_past_the_limit_is_refused(curator_client):
    content = io.BytesIO()
    with zipfile.ZipFile(content, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", " " * (MAX_IMPORT_BYTES + 1))

    response = upload_files(curator_client, ImportFile("book.xlsx", content.getvalue()))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_docs_page_opens_without_the_token(create_client):
    assert "swagger-ui" in create_client(curator_token=TOKEN).get("/curator/docs").text


def test_docs_schema_has_only_the_curator_routes_and_token(create_client):
    schema = create_client(curator_token=TOKEN).get("/curator/openapi.json").json()

    assert {path.split("/")[1] for path in schema["paths"]} == {"curator"}
    assert list(schema["components"]["securitySchemes"]) == ["CuratorToken"]


def test_openapi_declares_the_token_and_the_file_inputs(create_client):
    schema = create_client(curator_token=TOKEN).get("/openapi.json").json()
    files = schema["components"]["schemas"]["Body_publish_catalogue"]["properties"]["files"]

    assert schema["paths"]["/curator/publish"]["post"]["security"] == [{"CuratorToken": []}]
    assert files["items"] == {"type": "string", "format": "binary"}
