import pytest
from sqlalchemy import make_url
from typer.testing import CliRunner

from kitted.catalogue.schemas import Catalogue
from kitted.cli import app
from tests.catalogue.frozen_catalogue import TABLES_DIRECTORY
from tests.catalogue.imports import CPU_ID, build_price_update


def run_command(*arguments):
    return CliRunner().invoke(app, ["catalogue", *map(str, arguments)], catch_exceptions=False)


def list_version_lines():
    return run_command("list-versions").stdout.splitlines()


def write_price_update(directory, price_gbp):
    path = directory / "prices.csv"
    path.write_bytes(build_price_update(price_gbp).content)
    return path


@pytest.fixture
def first_version(database_url):
    run_command("publish", TABLES_DIRECTORY)
    return list_version_lines()[0].split()[0]


def test_publish_prints_the_price_change(first_version, tmp_path):
    result = run_command("publish", write_price_update(tmp_path, "160"))

    assert f"{CPU_ID}: £157.99 -> £160.00 (+1.3%)" in result.stdout
    assert len(list_version_lines()) == 2


def test_dry_run_writes_the_resulting_catalogue_without_publishing(first_version, tmp_path):
    output_path = tmp_path / "next.json"

    run_command(
        "publish", write_price_update(tmp_path, "160"), "--dry-run", "--output", output_path
    )

    assert Catalogue.model_validate_json(output_path.read_bytes()).parts[0].price_pence == 16000
    assert len(list_version_lines()) == 1


def test_failed_dry_run_removes_the_previous_output(first_version, tmp_path):
    output_path = tmp_path / "next.json"
    output_path.touch()

    run_command(
        "publish", write_price_update(tmp_path, "free"), "--dry-run", "--output", output_path
    )

    assert not output_path.exists()


@pytest.mark.parametrize(("options", "expected"), [([], (1, 1)), (["--confirm"], (0, 2))])
def test_large_price_move_needs_confirm(first_version, tmp_path, options, expected):
    result = run_command("publish", write_price_update(tmp_path, "1.99"), *options)

    assert (result.exit_code, len(list_version_lines())) == expected


def test_export_then_publish_changes_nothing(first_version, tmp_path):
    run_command("export", tmp_path / "tables")

    result = run_command("publish", tmp_path / "tables")

    assert f"Nothing changed. The current version is still {first_version}." in result.stdout


def test_restore_makes_the_earlier_version_current(first_version, tmp_path):
    run_command("publish", write_price_update(tmp_path, "160"))

    run_command("restore", first_version)

    assert [line.endswith("current") for line in list_version_lines()] == [False, True]


def test_invalid_import_prints_file_row_column_and_value(first_version, tmp_path):
    result = run_command("publish", write_price_update(tmp_path, "free"))

    assert result.exit_code == 1
    assert result.stderr.startswith("prices.csv, row 2, column price_gbp, value 'free': Expected")


def test_missing_path_prints_the_cause(tmp_path):
    result = run_command("publish", tmp_path / "absent.csv")

    assert result.exit_code == 1
    assert "absent.csv: No such file or directory" in result.stderr


def test_unreachable_database_prints_the_fix(database_url, monkeypatch):
    absent_url = make_url(database_url).set(database="kitted_test_absent")
    monkeypatch.setenv("DATABASE_URL", absent_url.render_as_string(hide_password=False))

    result = run_command("list-versions")

    assert result.exit_code == 1
    assert "correct DATABASE_URL" in result.stderr


def test_accuracy_prints_the_measured_share_and_both_errors():
    output = run_command("accuracy", TABLES_DIRECTORY).stdout

    assert "scout     15 of 89 games, 0 of 135 figures measured (0.0%)" in output
    assert "gpu_model withheld: median" in output
    assert "resolution withheld: median" in output
