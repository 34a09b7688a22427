"""Transcribes through an operator's server: whisper.cpp's, or one with OpenAI's route."""

import re
import time
from dataclasses import dataclass, field
from http import HTTPStatus
from pathlib import Path

import httpx
from pydantic import BaseModel, ValidationError

from warmlist.voice_notes.transcription.audio import MAX_DURATION_SECONDS, decode_audio
from warmlist.voice_notes.transcription.encoding import encode_audio
from warmlist.voice_notes.transcription.protocol import TranscriptionError

REQUEST_TIMEOUT_SECONDS = 90
# A server, or its proxy, answers 503 while it starts or is busy.
RETRY_DELAYS_SECONDS = (2, 8, 20)
# Sounds other than speech: "[BLANK_AUDIO]" anywhere, or a segment such as "(wind blowing)".
ANNOTATION_PATTERN = re.compile(r"\[[^\[\]]*\]|^ *\([^()]*\) *$", re.MULTILINE)


class TranscriptionResponse(BaseModel):
    text: str


@dataclass(frozen=True)
class SpeechServerTranscriber:
    url: str
    model: str | None = None
    api_key: str | None = field(default=None, repr=False)

    def transcribe_audio(self, audio_path: Path) -> str:
        # 16 kHz WAV is the one format that every version of whisper.cpp reads without FFmpeg.
        wav = encode_audio(decode_audio(audio_path, MAX_DURATION_SECONDS).samples, "wav")
        response = self._post_audio(wav)
        for delay_seconds in RETRY_DELAYS_SECONDS:
            if response.status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                break
            time.sleep(delay_seconds)
            response = self._post_audio(wav)
        return normalize_transcript(_read_text(response))

    def _post_audio(self, wav: bytes) -> httpx.Response:
        model_field = {"model": self.model} if self.model else {}
        try:
            return httpx.post(
                self.url,
                files={"file": ("note.wav", wav, "audio/wav")},
                data={"language": "en", "response_format": "json", **model_field},
                headers={"Authorization": f"Bearer {self.api_key}"} if self.api_key else {},
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise TranscriptionError(f"the request failed with {type(error).__name__}") from None


def build_endpoint_url(base_url: str, path: str) -> str:
    return f"{base_url.rstrip('/').removesuffix('/v1')}/{path.lstrip('/')}"


def normalize_transcript(text: str) -> str:
    speech = ANNOTATION_PATTERN.sub(" ", text)
    # whisper.cpp ends every segment with a line break, also one that ends inside a word.
    # A segment that starts a word has its own leading space.
    if text.endswith("\n"):
        speech = speech.replace("\n", "")
    return " ".join(speech.split())


def _read_text(response: httpx.Response) -> str:
    if not response.is_success:
        raise TranscriptionError(f"the speech server returned HTTP {response.status_code}")
    try:
        return TranscriptionResponse.model_validate_json(response.content).text
    except ValidationError:
        # The ValidationError quotes the body, which can hold the note's text.
        raise TranscriptionError("the response is not JSON with a text field") from None
