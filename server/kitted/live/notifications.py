"""Invalidation events between workers. PostgreSQL delivers each when its transaction commits."""

from typing import Literal
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kitted.wire import WireModel

CHANNEL = "kitted_live"

EventType = Literal["catalogue", "builds", "sessions"]


class LiveEvent(WireModel):
    """An event for the sockets of `user_id`, or for every socket when that is `None`."""

    type: EventType
    user_id: UUID | None = None


async def send_event(session: AsyncSession, event: LiveEvent) -> None:
    await session.execute(select(func.pg_notify(CHANNEL, event.model_dump_json())))


async def notify_catalogue_published(session: AsyncSession) -> None:
    await send_event(session, LiveEvent(type="catalogue"))


async def notify_sessions_revoked(session: AsyncSession, user_id: UUID) -> None:
    await send_event(session, LiveEvent(type="sessions", user_id=user_id))
