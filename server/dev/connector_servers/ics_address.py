"""A calendar's secret address on loopback."""

import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

import trustme

from dev.connector_servers.process import LOOPBACK_ADDRESS


@contextmanager
def serve_ics_file(certificate_authority: trustme.CA, ics_text: str) -> Iterator[str]:
    """Yield the HTTPS URL of `ics_text`."""
    content = ics_text.encode()

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self) -> None:
            self.send_response_only(HTTPStatus.OK)
            self.send_header("Content-Length", str(len(content)))
            self.end_headers()
            self.wfile.write(content)

    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    certificate_authority.issue_cert(LOOPBACK_ADDRESS).configure_cert(tls_context)
    with HTTPServer((LOOPBACK_ADDRESS, 0), Handler) as server:
        server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield f"https://{LOOPBACK_ADDRESS}:{server.server_port}/basic.ics"
        finally:
            server.shutdown()
