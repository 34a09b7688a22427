"""An HTTPS server with scripted responses, for behaviour that Radicale does not have."""

import ssl
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from dev.connector_servers.process import LOOPBACK_ADDRESS


class StubHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.rfile.read(int(self.headers.get("Content-Length", 0)))
        host = self.headers["Host"].split(":")[0]
        self.server.requested_hosts.append(host)
        status, headers, body = self.server.responses.get((host, self.path), (404, {}, ""))
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body.encode())

    do_PROPFIND = do_REPORT = do_GET  # noqa: N815

    def log_message(self, *_arguments):
        pass


class StubHttpsServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK_ADDRESS, 0), StubHandler)
        self.responses = {}
        self.requested_hosts = []

    def build_url(self, host, path="/"):
        return f"https://{host}:{self.server_port}{path}"

    def add_response(self, host, path, status, body=""):
        self.responses[host, path] = (status, {}, body)

    def add_redirect(self, host, path, location):
        self.responses[host, path] = (301, {"Location": location}, "")


def run_stub_https_server(certificate):
    return serve_over_tls(StubHttpsServer(), certificate)


@contextmanager
def serve_over_tls(server, certificate):
    ssl_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    certificate.configure_cert(ssl_context)
    with server:
        server.socket = ssl_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
