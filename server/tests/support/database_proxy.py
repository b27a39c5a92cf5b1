import select
import socket
import threading
from contextlib import contextmanager, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

import psycopg
from sqlalchemy import make_url

from dev.processes import LOOPBACK_HOST


class DatabaseProxy(ThreadingTCPServer):
    """Forwards to PostgreSQL. While `is_available` is false it drops every connection."""

    daemon_threads = True
    request_queue_size = 64

    def __init__(self, database_url):
        super().__init__((LOOPBACK_HOST, 0), ForwardingHandler)
        self.is_available = True
        with psycopg.connect(database_url) as connection:
            self.upstream_host, self.upstream_port = connection.info.host, connection.info.port
        url = make_url(database_url).difference_update_query(["host", "port"])
        url = url.set(host=LOOPBACK_HOST, port=self.server_address[1])
        self.database_url = url.render_as_string(hide_password=False)

    def connect_upstream(self):
        if not self.upstream_host.startswith("/"):
            return socket.create_connection((self.upstream_host, self.upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self.upstream_host}/.s.PGSQL.{self.upstream_port}")
        return upstream


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        with self.server.connect_upstream() as upstream, suppress(ConnectionError):
            destinations = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                for source in select.select(list(destinations), [], [], 0.02)[0]:
                    data = source.recv(65536)
                    if not data:
                        return
                    destinations[source].sendall(data)


@contextmanager
def run_database_proxy(database_url):
    with DatabaseProxy(database_url) as proxy:
        threading.Thread(target=proxy.serve_forever, args=[0.01], daemon=True).start()
        try:
            yield proxy
        finally:
            proxy.shutdown()
