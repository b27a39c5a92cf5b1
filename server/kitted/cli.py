"""The curator's commands: `python -m kitted catalogue --help`."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import ProgrammingError

from kitted.catalogue import service
from kitted.catalogue.accuracy import score_estimator
from kitted.catalogue.curator_schemas import ImportReport
from kitted.catalogue.export import write_csv_files
from kitted.catalogue.files import load_files
from kitted.catalogue.merging import merge_import
from kitted.catalogue.problems import ImportTooLargeError, InvalidImportError
from kitted.catalogue.publication import build_publication
from kitted.catalogue.report import measure_coverage
from kitted.catalogue.report_text import format_coverage, format_errors, format_report
from kitted.database import DATABASE_OUTAGE_ERRORS, run_with_database
from kitted.errors import ApiError
from kitted.settings import STARTER_TABLES_DIRECTORY, Settings, load_settings_or_exit

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
catalogue_app = typer.Typer(no_args_is_help=True, help="Maintain the published catalogue.")
app.add_typer(catalogue_app, name="catalogue")


def print_lines(lines: Iterable[object]) -> None:
    for line in lines:
        typer.echo(line)


def exit_with_error(*lines: object) -> NoReturn:
    typer.echo("\n".join(map(str, lines)), err=True)
    raise typer.Exit(1)


@contextmanager
def exit_on_expected_error() -> Iterator[None]:
    """Print the cause and the fix in place of a traceback."""
    try:
        yield
    except InvalidImportError as error:
        exit_with_error(*error.problems, error)
    except service.UnconfirmedImportError as error:
        print_lines(format_report(error.report))
        exit_with_error(f"{error} If they are correct, run the command again with --confirm.")
    except (ImportTooLargeError, ApiError) as error:
        exit_with_error(error)
    except DATABASE_OUTAGE_ERRORS as error:
        exit_with_error(
            f"Cannot use the database: {getattr(error, 'orig', error)}",
            "Start PostgreSQL, or correct DATABASE_URL in the environment or in server/.env.",
        )
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        exit_with_error("The database has no catalogue tables. Run `alembic upgrade head`.")
    except OSError as error:
        exit_with_error(f"{error.filename}: {error.strerror}. Check the path and its permissions.")


def describe_outcome(report: ImportReport) -> str:
    if report.is_published:
        return f"Published version {report.version}."
    if report.is_changed:
        return f"Dry run: nothing was published. The new version would be {report.version}."
    return f"Nothing changed. The current version is still {report.version}."


@catalogue_app.command("publish")
@exit_on_expected_error()
def publish_catalogue(
    paths: Annotated[list[Path], typer.Argument(help="Directories, CSV files or workbooks.")],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Only print the report.")] = False,
    is_confirmed: Annotated[
        bool, typer.Option("--confirm", help="Accept the changes that the report flags.")
    ] = False,
    output_path: Annotated[
        Path | None,
        typer.Option("--output", help="With --dry-run, write the resulting catalogue as JSON."),
    ] = None,
) -> None:
    """Validate any subset of the tables and publish the result as a new version."""
    if output_path and not is_dry_run:
        exit_with_error("--output needs --dry-run.")
    # After a failed run, catalogue:check would otherwise pass an earlier run's output.
    if output_path and output_path.is_file():
        output_path.unlink()
    settings = load_settings_or_exit(Settings)
    files = load_files(paths, settings.max_import_bytes)
    if is_dry_run:
        publication, report = run_with_database(
            settings,
            lambda sessions: service.preview_import(sessions, files, settings.affiliate_query),
        )
        if output_path:
            output_path.write_text(publication.catalogue.model_dump_json(), encoding="utf-8")
    else:
        report = run_with_database(
            settings,
            lambda sessions: service.publish_import(
                sessions, files, settings.affiliate_query, is_confirmed=is_confirmed
            ),
        )
    print_lines([*format_report(report), describe_outcome(report)])


@catalogue_app.command("export")
@exit_on_expected_error()
def export_catalogue(directory: Path) -> None:
    """Write the current tables to DIRECTORY as CSV files, replacing files of the same names."""
    source_tables = run_with_database(load_settings_or_exit(Settings), service.load_source_tables)
    write_csv_files(source_tables, directory)
    typer.echo(f"Exported {len(source_tables)} tables to {directory}.")


@catalogue_app.command("list-versions")
@exit_on_expected_error()
def list_versions() -> None:
    """List every version, newest first."""
    summaries = run_with_database(load_settings_or_exit(Settings), service.list_versions)
    for summary in summaries:
        note = "  current" if summary.is_current else ""
        typer.echo(f"{summary.version}  {summary.published_at:%Y-%m-%d %H:%M %Z}{note}")
    if not summaries:
        typer.echo("No version is published.")


@catalogue_app.command("restore")
@exit_on_expected_error()
def restore_version(version: str) -> None:
    """Make an earlier version current again."""
    is_restored = run_with_database(
        load_settings_or_exit(Settings), lambda sessions: service.restore_version(sessions, version)
    )
    typer.echo(f"Restored version {version}." if is_restored else f"{version} is already current.")


@catalogue_app.command("accuracy")
@exit_on_expected_error()
def report_accuracy(
    path: Annotated[
        Path, typer.Argument(help="A directory or workbook with every table.", show_default=False)
    ] = STARTER_TABLES_DIRECTORY,
) -> None:
    """Score the framerate estimator on the starter tables, or on PATH. Needs no database."""
    files = load_files([path], load_settings_or_exit(Settings).max_import_bytes)
    now = datetime.now(UTC)
    tables = merge_import(files, stored_tables={}, today=now.date()).tables
    catalogue = build_publication(tables, "", now).catalogue
    summaries = score_estimator(tables)
    print_lines(format_coverage(measure_coverage(catalogue), len(catalogue.games)))
    print_lines(format_errors(summaries))
    if not all(summary.is_within_target for summary in summaries):
        exit_with_error("A median error exceeds its target. Check the newest gpu_results rows.")
