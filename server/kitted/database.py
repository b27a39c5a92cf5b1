"""The SQLAlchemy base class, the engine and the per-request session."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from datetime import datetime
from typing import Annotated, Any, ClassVar, TypeVar

import psycopg
from fastapi import Depends, Request
from sqlalchemy import DateTime, MetaData, Text, exc
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

from kitted.settings import Settings

logger = logging.getLogger(__name__)

SessionFactory = async_sessionmaker[AsyncSession]
ResultT = TypeVar("ResultT")

POOL_TIMEOUT_SECONDS = 10

# Keepalives detect a database host that disappears without closing its connections.
CONNECTION_PARAMETERS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
}

DATABASE_OUTAGE_ERRORS = (
    exc.OperationalError,
    exc.InterfaceError,
    exc.TimeoutError,
    psycopg.OperationalError,
)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_N_label)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {datetime: DateTime(timezone=True), str: Text}


def log_database_outage(error: Exception) -> None:
    # The lines after the first hold the statement and may quote a row.
    logger.warning("Database unavailable: %s", str(error).partition("\n")[0])


def create_database_engine(database_url: str, pool_size: int = 5) -> AsyncEngine:
    return create_async_engine(
        database_url,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args=CONNECTION_PARAMETERS,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def run_with_database(
    settings: Settings, operation: Callable[[SessionFactory], Awaitable[ResultT]]
) -> ResultT:
    """Run `operation` from synchronous code, on an engine that is disposed of afterwards."""

    async def run_operation() -> ResultT:
        engine = create_database_engine(settings.database_url)
        try:
            return await operation(create_session_factory(engine))
        finally:
            await engine.dispose()

    # psycopg does not support the default event loop of Windows.
    with asyncio.Runner(loop_factory=asyncio.SelectorEventLoop) as runner:
        return runner.run(run_operation())


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    async with request.app.state.session_factory() as session:
        yield session


# The function scope releases the connection before the response is sent to a slow client.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
