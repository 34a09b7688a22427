"""Behaves as whisper.cpp's examples/server does when it is started without `--convert`."""

import io
import json
import wave
from email import policy
from email.parser import BytesParser
from http.server import BaseHTTPRequestHandler, HTTPServer


class FakeSpeechServer(HTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), InferenceHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.inference_path = "/inference"
        self.segments = [" Call back Friday."]
        # Sent first, as by a proxy: (status, body). A status of None closes the connection.
        self.queued_responses = []
        self.request_count = 0
        self.request_headers = None
        self.request_fields = None


class InferenceHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_count += 1
        self.server.request_headers = self.headers
        self.server.request_fields = self.read_form()
        status, body = self.build_response()
        if status:
            self.send_response(status)
            self.end_headers()
            self.wfile.write(body.encode())

    def read_form(self):
        header = f"Content-Type: {self.headers['Content-Type']}\r\n\r\n".encode()
        body = self.rfile.read(int(self.headers["Content-Length"]))
        form = BytesParser(policy=policy.HTTP).parsebytes(header + body)
        return {
            part.get_param("name", header="Content-Disposition"): part.get_payload(decode=True)
            for part in form.iter_parts()
        }

    def build_response(self):
        if self.server.queued_responses:
            return self.server.queued_responses.pop(0)
        if self.path != self.server.inference_path:
            return 404, f"File Not Found ({self.path})"
        if not is_readable_wav(self.server.request_fields["file"]):
            return 200, json.dumps({"error": "failed to read audio data"})
        return 200, json.dumps({"text": "".join(f"{text}\n" for text in self.server.segments)})

    def log_message(self, *_arguments):
        pass


def is_readable_wav(content):
    try:
        with wave.open(io.BytesIO(content)) as wav:
            return (wav.getframerate(), wav.getsampwidth()) == (16_000, 2)
    except wave.Error:
        return False
