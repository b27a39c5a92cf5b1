"""`/live`: a WebSocket that tells clients when to fetch again. It carries no data."""

import asyncio
from contextlib import suppress
from datetime import UTC, datetime

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from kitted.accounts.sessions import check_session
from kitted.accounts.tokens import InvalidSessionError, TokenClaims, decode_token
from kitted.database import DATABASE_OUTAGE_ERRORS
from kitted.live.hub import Subscription
from kitted.live.notifications import EventType
from kitted.live.schemas import AuthenticateMessage

INVALID_SESSION_CLOSE_CODE = 4401

router = APIRouter()


class LiveConnection:
    """One socket. Only `_send_events` writes to it, after it has checked any new token."""

    def __init__(self, websocket: WebSocket) -> None:
        self._websocket = websocket
        self._state = websocket.app.state
        self._subscription = Subscription()
        self._claims: TokenClaims | None = None
        self._is_acknowledged = False

    async def serve(self) -> None:
        self._state.live_hub.subscribe(self._subscription, None)
        try:
            await self._websocket.accept()
            async with asyncio.TaskGroup() as task_group:
                task_group.create_task(self._receive_tokens())
                task_group.create_task(self._send_events())
        except* WebSocketDisconnect:
            pass
        except* InvalidSessionError:
            await self._close(INVALID_SESSION_CLOSE_CODE)
        except* ValidationError:
            await self._close(status.WS_1008_POLICY_VIOLATION)
        except* DATABASE_OUTAGE_ERRORS:
            await self._close(status.WS_1013_TRY_AGAIN_LATER)
        finally:
            self._state.live_hub.unsubscribe(self._subscription)

    async def _close(self, code: int) -> None:
        # Starlette raises RuntimeError when the socket is already closed.
        with suppress(WebSocketDisconnect, RuntimeError):
            await self._websocket.close(code)

    async def _receive_tokens(self) -> None:
        while True:
            frame = await self._websocket.receive()
            if frame["type"] == "websocket.disconnect":
                raise WebSocketDisconnect
            message = AuthenticateMessage.model_validate_json(frame.get("text") or "")
            self._claims = decode_token(message.access_token, self._state.settings.jwt_secret)
            self._is_acknowledged = False
            # Subscribing before the session check means that no revocation falls between the two.
            self._state.live_hub.subscribe(self._subscription, self._claims.user_id)
            self._subscription.add_event("sessions")

    async def _send_events(self) -> None:
        while True:
            event_types = await self._wait_for_events()
            claims = self._claims
            if claims and "sessions" in event_types:
                await self._verify_session(claims)
            if claims and "builds" in event_types:
                await self._websocket.send_json({"type": "builds"})
            if "catalogue" in event_types:
                await self._websocket.send_json({"type": "catalogue"})

    async def _wait_for_events(self) -> set[EventType]:
        timeout_seconds = None
        if self._claims:
            timeout_seconds = (self._claims.expires_at - datetime.now(UTC)).total_seconds()
        try:
            async with asyncio.timeout(timeout_seconds):
                return await self._subscription.wait_for_events()
        except TimeoutError:
            raise InvalidSessionError from None

    async def _verify_session(self, claims: TokenClaims) -> None:
        async with self._state.session_factory() as session:
            await check_session(session, claims)
        # Another token may have arrived during the check.
        if claims == self._claims and not self._is_acknowledged:
            self._is_acknowledged = True
            await self._websocket.send_json({"type": "authenticated"})


@router.websocket("/live")
async def stream_events(websocket: WebSocket) -> None:
    await LiveConnection(websocket).serve()
