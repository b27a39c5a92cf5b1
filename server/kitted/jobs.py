"""Scheduled jobs. Every worker runs them, so each is safe to run in parallel with itself."""

from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete, select, tuple_

from kitted.accounts.models import SignInCode, UserSession
from kitted.database import SessionFactory
from kitted.rate_limit import RateLimitCounter

PURGE_INTERVAL_MINUTES = 10


async def purge_expired_rows(session_factory: SessionFactory) -> None:
    now = datetime.now(UTC)
    for model in (SignInCode, UserSession, RateLimitCounter):
        key_columns = model.__mapper__.primary_key
        # Skipping locked rows avoids deadlocks with requests; the next run deletes them.
        expired_keys = (
            select(*key_columns).where(model.expires_at <= now).with_for_update(skip_locked=True)
        )
        async with session_factory.begin() as session:
            await session.execute(delete(model).where(tuple_(*key_columns).in_(expired_keys)))


def create_scheduler(session_factory: SessionFactory) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        purge_expired_rows,
        "interval",
        args=[session_factory],
        minutes=PURGE_INTERVAL_MINUTES,
        misfire_grace_time=None,
    )
    return scheduler
