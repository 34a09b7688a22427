import io
import threading
import wave

import pytest
from pydantic import SecretStr

from dev.synthetic_audio import synthesize_tone
from tests.voice_notes.conftest import TONE
from tests.voice_notes.fake_speech_server import FakeSpeechServer
from warmlist.core.settings import Settings
from warmlist.voice_notes.transcription.encoding import encode_audio
from warmlist.voice_notes.transcription.factory import create_transcriber
from warmlist.voice_notes.transcription.protocol import TranscriptionError


@pytest.fixture
def speech_server():
    with FakeSpeechServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(autouse=True)
def no_retry_delays(monkeypatch):
    monkeypatch.setattr(
        "warmlist.voice_notes.transcription.speech_server.RETRY_DELAYS_SECONDS", (0, 0, 0)
    )


@pytest.fixture
def transcribe_audio(speech_server, tmp_path):
    def transcribe(audio=TONE, **transcriber_settings):
        audio_path = tmp_path / "audio"
        audio_path.write_bytes(audio)
        whisper_settings = {"transcriber_url": speech_server.url, "transcriber_path": "/inference"}
        settings = Settings.model_construct(**(transcriber_settings or whisper_settings))
        return create_transcriber(settings).transcribe_audio(audio_path)

    return transcribe


@pytest.mark.parametrize("container", ["mp4", "webm"])
def test_recording_of_a_phone_or_browser_is_transcribed(transcribe_audio, container):
    assert transcribe_audio(encode_audio(synthesize_tone(3), container)) == "Call back Friday."


def test_wav_header_states_the_whole_duration(transcribe_audio, speech_server):
    transcribe_audio()

    with wave.open(io.BytesIO(speech_server.request_fields["file"])) as wav:
        assert wav.getnframes() / wav.getframerate() == pytest.approx(3, abs=0.2)


@pytest.mark.parametrize(
    ("base_path", "expected_path"),
    [
        ("", "/v1/audio/transcriptions"),
        ("/", "/v1/audio/transcriptions"),
        ("/v1", "/v1/audio/transcriptions"),
        ("/v1/", "/v1/audio/transcriptions"),
        ("/speech/v1", "/speech/v1/audio/transcriptions"),
    ],
)
def test_default_path_is_the_transcriptions_route(
    transcribe_audio, speech_server, base_path, expected_path
):
    speech_server.inference_path = expected_path

    assert transcribe_audio(transcriber_url=speech_server.url + base_path) == "Call back Friday."


def test_request_names_no_model_by_default(transcribe_audio, speech_server):
    transcribe_audio()

    assert speech_server.request_fields.keys() == {"file", "language", "response_format"}


def test_request_has_the_configured_model_and_key(transcribe_audio, speech_server):
    transcribe_audio(
        transcriber_url=speech_server.url,
        transcriber_path="inference",
        transcriber_model="model-1",
        transcriber_api_key=SecretStr("key-1"),
    )

    assert speech_server.request_fields["model"] == b"model-1"
    assert speech_server.request_headers["Authorization"] == "Bearer key-1"


@pytest.mark.parametrize(
    ("segments", "expected_transcript"),
    [
        ([" Call back", " on Friday."], "Call back on Friday."),
        ([" Send the propos", "al", "."], "Send the proposal."),
        ([" Call back. [BLANK_AUDIO]", " [ Silence ]", " Send it."], "Call back. Send it."),
        ([" (wind blowing)", " Send it (the new one)."], "Send it (the new one)."),
        ([" [BLANK_AUDIO]"], ""),
        ([], ""),
    ],
)
def test_segments_are_joined_without_annotations(
    transcribe_audio, speech_server, segments, expected_transcript
):
    speech_server.segments = segments

    assert transcribe_audio() == expected_transcript


def test_line_break_of_another_server_separates_words(transcribe_audio, speech_server):
    speech_server.queued_responses = [(200, r'{"text": "Call back\nsend the deck"}')]

    assert transcribe_audio() == "Call back send the deck"


def test_503_is_retried(transcribe_audio, speech_server):
    speech_server.queued_responses = [(503, "")] * 3

    assert transcribe_audio() == "Call back Friday."


def test_retries_end_after_four_requests(transcribe_audio, speech_server):
    speech_server.queued_responses = [(503, "")] * 5

    with pytest.raises(TranscriptionError, match="the speech server returned HTTP 503"):
        transcribe_audio()
    assert speech_server.request_count == 4


@pytest.mark.parametrize(
    ("response", "expected_message"),
    [
        ((500, '{"error":"failed to process audio"}'), "the speech server returned HTTP 500"),
        ((200, '{"error":"failed to process audio"}'), "the response is not JSON with a text"),
        ((200, "<html>"), "the response is not JSON with a text field"),
        ((None, ""), "the request failed with RemoteProtocolError"),
    ],
)
def test_other_failures_are_not_retried(
    transcribe_audio, speech_server, response, expected_message
):
    speech_server.queued_responses = [response]

    with pytest.raises(TranscriptionError, match=expected_message):
        transcribe_audio()
