"""A scripted chat-completions server on loopback, for tests and benchmarks."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any

from dev.processes import LOOPBACK_HOST


def create_completion(finish_reason: str = "stop", **message: str | None) -> str:
    choice = {"message": {"role": "assistant", **message}, "finish_reason": finish_reason}
    return json.dumps({"object": "chat.completion", "choices": [{"index": 0, **choice}]})


class ModelServer(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self) -> None:
        super().__init__((LOOPBACK_HOST, 0), CompletionHandler)
        self.base_url = f"http://{LOOPBACK_HOST}:{self.server_port}/v1"
        self.status_code = 200
        self.body = create_completion(content="It fits.")
        self.requests: list[dict[str, Any]] = []
        # Requests wait while this is clear.
        self.may_respond = threading.Event()
        self.may_respond.set()


class CompletionHandler(BaseHTTPRequestHandler):
    server: ModelServer

    def do_POST(self) -> None:
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        self.server.may_respond.wait()
        with suppress(ConnectionError):
            self.send_response(self.server.status_code)
            self.send_header("Content-Type", "application/json")
            self.end_headers()
            self.wfile.write(self.server.body.encode())

    def log_message(self, *_arguments: object) -> None:
        pass


@contextmanager
def run_model_server() -> Iterator[ModelServer]:
    with ModelServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield server
        finally:
            server.may_respond.set()
            server.shutdown()
