from pathlib import Path
from typing import Protocol


class TranscriptionError(Exception):
    """The transcriber could not process a recording that is known to decode."""


class Transcriber(Protocol):
    def transcribe_audio(self, audio_path: Path) -> str:
        """Return the words of the recording, or an empty string if it has none."""
        ...
