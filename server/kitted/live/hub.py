"""Distribution of events to the sockets of one worker."""

import asyncio
from collections import defaultdict
from uuid import UUID

from kitted.live.notifications import EventType, LiveEvent


class Subscription:
    """One socket's pending events. They are a set, so a slow client cannot build up a backlog."""

    def __init__(self) -> None:
        self.user_id: UUID | None = None
        self._event_types: set[EventType] = set()
        self._has_events = asyncio.Event()

    def add_event(self, event_type: EventType) -> None:
        self._event_types.add(event_type)
        self._has_events.set()

    async def wait_for_events(self) -> set[EventType]:
        await self._has_events.wait()
        self._has_events.clear()
        event_types, self._event_types = self._event_types, set()
        return event_types


class LiveHub:
    def __init__(self) -> None:
        self._subscriptions: defaultdict[UUID | None, set[Subscription]] = defaultdict(set)

    def subscribe(self, subscription: Subscription, user_id: UUID | None) -> None:
        """Move `subscription` to `user_id`, which is `None` for a guest."""
        self.unsubscribe(subscription)
        subscription.user_id = user_id
        self._subscriptions[user_id].add(subscription)

    def unsubscribe(self, subscription: Subscription) -> None:
        user_subscriptions = self._subscriptions[subscription.user_id]
        user_subscriptions.discard(subscription)
        if not user_subscriptions:
            del self._subscriptions[subscription.user_id]

    def publish(self, event: LiveEvent) -> None:
        user_ids = [event.user_id] if event.user_id else list(self._subscriptions)
        for user_id in user_ids:
            for subscription in self._subscriptions.get(user_id, ()):
                subscription.add_event(event.type)
