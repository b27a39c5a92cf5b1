"""The uvicorn configuration that every entry point shares."""

import uvicorn
from uvicorn.config import LOGGING_CONFIG

from kitted.settings import Settings

# The only message that a client sends on /live holds one access token.
MAX_SOCKET_MESSAGE_BYTES = 4096
# Long enough for an assistant request to finish.
SHUTDOWN_TIMEOUT_SECONDS = 30
# Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def run_server(app_factory_path: str, settings: Settings) -> None:
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=settings.host,
        port=settings.port,
        workers=settings.web_concurrency,
        forwarded_allow_ips=[str(network) for network in settings.forwarded_allow_ips],
        access_log=False,
        log_config={**LOGGING_CONFIG, "root": {"handlers": ["default"], "level": "WARNING"}},
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
    )
