"""Transcribes through an operator's server that speaks `POST /v1/audio/transcriptions`."""

from dataclasses import dataclass, field
from pathlib import Path

import httpx
from pydantic import BaseModel, ValidationError

from warmlist.voice_notes.transcription.protocol import TranscriptionError

REQUEST_TIMEOUT_SECONDS = 90
# Servers of this protocol choose the decoder by the file name.
EXTENSION_BY_MIME = {"audio/mp4": "m4a", "audio/mpeg": "mp3"}


class TranscriptionResponse(BaseModel):
    text: str


@dataclass(frozen=True)
class SpeechServerTranscriber:
    base_url: str
    model: str
    api_key: str | None = field(default=None, repr=False)

    def transcribe_audio(self, audio_path: Path, mime: str) -> str:
        extension = EXTENSION_BY_MIME.get(mime, mime.removeprefix("audio/"))
        headers = {"Authorization": f"Bearer {self.api_key}"} if self.api_key else {}
        try:
            response = httpx.post(
                f"{self.base_url.rstrip('/')}/v1/audio/transcriptions",
                files={"file": (f"note.{extension}", audio_path.read_bytes(), mime)},
                data={"model": self.model, "language": "en", "response_format": "json"},
                headers=headers,
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except httpx.HTTPError as error:
            raise TranscriptionError(f"the request failed with {type(error).__name__}") from None
        if not response.is_success:
            raise TranscriptionError(f"the speech server returned HTTP {response.status_code}")
        try:
            return TranscriptionResponse.model_validate_json(response.content).text.strip()
        except ValidationError:
            # The ValidationError quotes the body, which can hold the note's text.
            raise TranscriptionError("the response is not JSON with a text field") from None
