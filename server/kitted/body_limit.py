"""The limit on the size of a request body."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# These routes apply the larger import limit after they have checked the curator's token.
CURATOR_PATH_PREFIX = "/curator/"


def limit_body(scope: Scope, receive: Receive, max_bytes: int) -> Receive:
    """Wrap `receive` to raise a 413 once the declared or received size exceeds `max_bytes`."""
    received_bytes = 0

    def check_size(size_bytes: int) -> None:
        if size_bytes > max_bytes:
            # FastAPI turns any other exception that is raised while it reads a body into a 400.
            raise HTTPException(413, f"body: larger than the limit of {max_bytes} bytes")

    async def receive_within_limit() -> Message:
        nonlocal received_bytes
        check_size(int(Headers(scope=scope).get("content-length", 0)))
        message = await receive()
        received_bytes += len(message.get("body", b""))
        check_size(received_bytes)
        return message

    return receive_within_limit


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_bytes: int) -> None:
        self.app = app
        self.max_bytes = max_bytes

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http" and not scope["path"].startswith(CURATOR_PATH_PREFIX):
            receive = limit_body(scope, receive, self.max_bytes)
        await self.app(scope, receive, send)
