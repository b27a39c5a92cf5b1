"""Fixed-window rate limits. The counters are in PostgreSQL, so they hold across workers."""

import math
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import IPv6Network, ip_address

from fastapi import Request
from sqlalchemy import ColumnElement, and_, case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from kitted.database import Base
from kitted.errors import ApiError
from kitted.settings import Settings

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    name: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_request_count: int
    window: timedelta


def get_email_limits(settings: Settings, email: str) -> list[RateLimit]:
    return [
        RateLimit("code_email_hour", email, settings.code_requests_per_email_per_hour, HOUR),
        RateLimit("code_email_day", email, settings.code_requests_per_email_per_day, DAY),
    ]


def get_code_request_limits(settings: Settings, email: str, address: str) -> list[RateLimit]:
    return [
        *get_email_limits(settings, email),
        RateLimit("code_ip_hour", address, settings.code_requests_per_ip_per_hour, HOUR),
    ]


def get_assistant_limits(settings: Settings, client_id: str) -> list[RateLimit]:
    hourly_count = settings.assistant_requests_per_client_per_hour
    return [
        RateLimit("assistant_client_hour", client_id, hourly_count, HOUR),
        RateLimit("assistant_total_day", "all", settings.assistant_requests_per_day, DAY),
    ]


def get_client_address(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 network, which one subscriber owns whole."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if address.version == 4:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


@asynccontextmanager
async def count_request(session: AsyncSession, limits: Sequence[RateLimit]) -> AsyncIterator[None]:
    """Count one request against `limits` or raise a 429. An `ApiError` in the block refunds it.

    The count is committed first, so the block starts without a database connection.
    """
    now = datetime.now(UTC)
    counters = [await _increment_counter(session, limit, now) for limit in limits]
    exceeded_window_ends = [
        expires_at
        for limit, (request_count, expires_at) in zip(limits, counters, strict=True)
        if request_count > limit.max_request_count
    ]
    if exceeded_window_ends:
        await session.rollback()
        raise _create_rate_limit_error(max(exceeded_window_ends) - now)
    await session.commit()
    try:
        yield
    except ApiError:
        for limit, (_, expires_at) in zip(limits, counters, strict=True):
            await _decrement_counter(session, limit, expires_at)
        await session.commit()
        raise


async def reset_counters(session: AsyncSession, limits: Sequence[RateLimit]) -> None:
    # One statement per row takes the locks in the order of `count_request`, avoiding deadlocks.
    for limit in limits:
        await session.execute(delete(RateLimitCounter).where(_match_counter(limit)))


def _match_counter(limit: RateLimit) -> ColumnElement[bool]:
    return and_(RateLimitCounter.name == limit.name, RateLimitCounter.subject == limit.subject)


async def _increment_counter(
    session: AsyncSession, limit: RateLimit, now: datetime
) -> tuple[int, datetime]:
    window_end = now + limit.window
    is_current = RateLimitCounter.expires_at > now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(name=limit.name, subject=limit.subject, request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=["name", "subject"],
            set_={
                "request_count": case((is_current, RateLimitCounter.request_count + 1), else_=1),
                "expires_at": case((is_current, RateLimitCounter.expires_at), else_=window_end),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    )
    request_count, expires_at = result.one()
    return request_count, expires_at


async def _decrement_counter(session: AsyncSession, limit: RateLimit, expires_at: datetime) -> None:
    await session.execute(
        update(RateLimitCounter)
        .where(_match_counter(limit), RateLimitCounter.expires_at == expires_at)
        .values(request_count=RateLimitCounter.request_count - 1)
    )


def _create_rate_limit_error(retry_after: timedelta) -> ApiError:
    retry_after_seconds = math.ceil(retry_after.total_seconds())
    headers = {"Retry-After": str(retry_after_seconds)}
    return ApiError(429, "rate_limited", "Too many requests. Try again later.", headers)
