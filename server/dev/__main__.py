"""`python -m dev`: prepare the database, then serve with the fakes."""

import os
import signal
import sys
from tempfile import TemporaryDirectory

import psycopg
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from dev.app import STATE_DIRECTORY_VARIABLE
from dev.databases import create_database_if_missing, migrate_database
from dev.settings import DevelopmentSettings
from kitted.catalogue.service import publish_if_empty
from kitted.database import run_with_database
from kitted.serving import run_server
from kitted.settings import load_settings_or_exit

DATABASE_ADVICE = """\
Check that PostgreSQL is running and that your role may create databases:
  sudo -u postgres createuser --createdb "$USER"
Or set DATABASE_URL in server/.env:
  DATABASE_URL=postgresql://user:password@localhost:5432/kitted"""


def prepare_database_or_exit(database_url: str) -> None:
    try:
        create_database_if_missing(database_url)
        migrate_database(database_url)
    except (psycopg.Error, DBAPIError) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        sys.exit(f"Cannot use the database {make_url(database_url)}\n{cause}\n\n{DATABASE_ADVICE}")


def publish_starter_tables(settings: DevelopmentSettings) -> None:
    directory, affiliate_query = settings.catalogue_directory, settings.affiliate_query
    run_with_database(
        settings, lambda sessions: publish_if_empty(sessions, directory, affiliate_query)
    )


def main() -> None:
    settings = load_settings_or_exit(DevelopmentSettings)
    prepare_database_or_exit(settings.database_url)
    publish_starter_tables(settings)
    # uvicorn raises SIGTERM again after its shutdown, which by default would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with TemporaryDirectory(prefix="kitted-dev-") as state_directory:
        os.environ[STATE_DIRECTORY_VARIABLE] = state_directory
        run_server("dev.app:create_development_app", settings)


if __name__ == "__main__":
    main()
