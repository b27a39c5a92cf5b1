"""Runs migrations on the `database_url` attribute of the config, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

import kitted.accounts.models
import kitted.builds.models
import kitted.catalogue.models
import kitted.rate_limit  # noqa: F401
from kitted.database import Base
from kitted.settings import Settings

database_url = context.config.attributes.get("database_url") or Settings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
