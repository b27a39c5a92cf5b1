"""`python -m dev.check_migrations`: run `alembic check` on a temporary, migrated database."""

from alembic import command

from dev.databases import create_alembic_config, create_temporary_database
from kitted.settings import Settings, load_settings_or_exit

if __name__ == "__main__":
    with create_temporary_database(load_settings_or_exit(Settings).database_url) as database_url:
        command.check(create_alembic_config(database_url))
