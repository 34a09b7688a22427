import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from warmlist.voice_notes.transcription.protocol import TranscriptionError
from warmlist.voice_notes.transcription.speech_server import SpeechServerTranscriber


class MockSpeechHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        self.server.request_path = self.path
        self.server.request_headers = self.headers
        self.server.request_body = self.rfile.read(int(self.headers["Content-Length"]))
        status, body = self.server.response
        if status:
            self.send_response(status)
            self.end_headers()
            self.wfile.write(body)

    def log_message(self, *_arguments):
        pass


@pytest.fixture
def speech_server():
    with HTTPServer(("127.0.0.1", 0), MockSpeechHandler) as server:
        server.response = (200, b'{"text": " Call back Friday. "}')
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture
def transcribe_audio(speech_server, tmp_path):
    audio_path = tmp_path / "audio"
    audio_path.write_bytes(b"audio bytes")
    base_url = f"http://127.0.0.1:{speech_server.server_port}/"
    transcriber = SpeechServerTranscriber(base_url, model="base.en", api_key="key-1")
    return lambda: transcriber.transcribe_audio(audio_path, "audio/mp4")


def test_transcript_is_the_text_field_of_the_response(transcribe_audio):
    assert transcribe_audio() == "Call back Friday."


def test_request_follows_the_transcriptions_protocol(transcribe_audio, speech_server):
    transcribe_audio()

    assert speech_server.request_path == "/v1/audio/transcriptions"
    assert speech_server.request_headers["Authorization"] == "Bearer key-1"
    assert b'name="model"\r\n\r\nbase.en' in speech_server.request_body
    assert (
        b'name="file"; filename="note.m4a"\r\nContent-Type: audio/mp4\r\n\r\naudio bytes'
        in speech_server.request_body
    )


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ((503, b""), "the speech server returned HTTP 503"),
        ((200, b"<html>"), "the response is not JSON with a text field"),
        ((None, b""), "the request failed with RemoteProtocolError"),
    ],
)
def test_server_failure_raises_transcription_error(
    transcribe_audio, speech_server, response, expected_message
):
    speech_server.response = response

    with pytest.raises(TranscriptionError, match=expected_message):
        transcribe_audio()
