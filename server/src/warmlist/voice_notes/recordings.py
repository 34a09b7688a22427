"""Checks an uploaded recording against the stated limits, and prepares one for playback."""

from dataclasses import dataclass
from pathlib import Path

from warmlist.core.errors import InvalidInputError
from warmlist.voice_notes.transcription import audio
from warmlist.voice_notes.transcription.encoding import encode_audio

MAX_AUDIO_BYTES = 5 * 1024 * 1024
MAX_DURATION_SEC = 60
PLAYBACK_MIME = "audio/mp4"


@dataclass(frozen=True)
class Recording:
    mime: str
    duration_sec: int
    waveform: list[int]
    is_silent: bool


def inspect_recording(path: Path) -> Recording:
    """Decode the whole file, because a container's own duration can be absent or wrong."""
    if path.stat().st_size == 0:
        raise InvalidInputError("audio must not be empty", code="audio_empty")
    try:
        decoded = audio.decode_audio(path, audio.MAX_DURATION_SECONDS)
    except audio.UnreadableAudioError as error:
        raise InvalidInputError(f"audio is unreadable: {error}", code="audio_unreadable") from error
    except audio.AudioTooLongError as error:
        message = f"audio must be at most {MAX_DURATION_SEC} s long"
        raise InvalidInputError(message, code="audio_too_long") from error
    if decoded.duration_seconds < audio.MIN_DURATION_SECONDS:
        message = f"audio must be at least 2 s long, got {decoded.duration_seconds:.1f} s"
        raise InvalidInputError(message, code="audio_too_short")
    return Recording(
        mime=decoded.mime,
        duration_sec=min(round(decoded.duration_seconds), MAX_DURATION_SEC),
        waveform=audio.compute_waveform(decoded.samples),
        is_silent=audio.is_silent(decoded.samples),
    )


def read_playable_audio(path: Path, mime: str | None) -> bytes:
    """Return the recording in MP4, because iOS cannot play the WebM that browsers record."""
    if mime == PLAYBACK_MIME:
        return path.read_bytes()
    return encode_audio(audio.decode_audio(path, audio.MAX_DURATION_SECONDS).samples)
