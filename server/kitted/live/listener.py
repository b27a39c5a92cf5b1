"""The worker's LISTEN connection, which feeds the hub and keeps the catalogue cache current."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import get_args

from psycopg import AsyncConnection

from kitted.catalogue.cache import CatalogueCache
from kitted.database import CONNECTION_PARAMETERS, DATABASE_OUTAGE_ERRORS, log_database_outage
from kitted.live.hub import LiveHub
from kitted.live.notifications import CHANNEL, EventType, LiveEvent

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1


class EventListener:
    def __init__(self, database_url: str, hub: LiveHub, catalogue_cache: CatalogueCache) -> None:
        self._database_url = database_url
        self._hub = hub
        self._catalogue_cache = catalogue_cache
        self._has_tried_connecting = asyncio.Event()

    @asynccontextmanager
    async def run_in_background(self) -> AsyncIterator[None]:
        """Enter the block once the catalogue is loaded, or the first connection has failed."""
        task = asyncio.create_task(self._listen_with_retries())
        try:
            await self._has_tried_connecting.wait()
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen()
            except DATABASE_OUTAGE_ERRORS as error:
                log_database_outage(error)
            except Exception:
                logger.exception("The event listener failed and will reconnect")
            self._has_tried_connecting.set()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await AsyncConnection.connect(
            self._database_url, autocommit=True, **CONNECTION_PARAMETERS
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Any event may have been missed while there was no connection.
            for event_type in get_args(EventType):
                await self._dispatch_event(LiveEvent(type=event_type))
            self._has_tried_connecting.set()
            async for notification in connection.notifies():
                await self._dispatch_event(LiveEvent.model_validate_json(notification.payload))

    async def _dispatch_event(self, event: LiveEvent) -> None:
        if event.type == "catalogue":
            await self._catalogue_cache.reload()
        self._hub.publish(event)
