"""Decodes an uploaded recording to 16 kHz mono samples, and measures it."""

from dataclasses import dataclass
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
# The stated limits are 2 s and 60 s. Encoders pad or trim a recording by a fraction of a second.
MIN_DURATION_SECONDS = 1.5
MAX_DURATION_SECONDS = 61.5
WAVEFORM_BAR_COUNT = 48
MAX_WAVEFORM_LEVEL = 100
# A recording whose loudest 100 ms stay under this RMS amplitude (-60 dBFS) holds no speech.
SILENCE_AMPLITUDE = 33

# FFmpeg demuxer name to media type. Other demuxers stay disabled, because playlist formats
# open the files and URLs that they list.
MIME_BY_DEMUXER = {
    "mov": "audio/mp4",
    "matroska": "audio/webm",
    "ogg": "audio/ogg",
    "wav": "audio/wav",
    "mp3": "audio/mpeg",
    "aac": "audio/aac",
    "flac": "audio/flac",
}

Samples = NDArray[np.int16]


class UnreadableAudioError(Exception):
    """The file is corrupt, or is not audio in a supported container."""


class AudioTooLongError(Exception):
    """The file decodes to more than the permitted duration."""


@dataclass(frozen=True)
class DecodedAudio:
    samples: Samples
    mime: str

    @property
    def duration_seconds(self) -> float:
        return len(self.samples) / SAMPLE_RATE


def decode_audio(audio_path: Path, max_duration_seconds: float) -> DecodedAudio:
    """Decode the first audio stream, stopping as soon as it passes `max_duration_seconds`."""
    options = {"format_whitelist": ",".join(MIME_BY_DEMUXER)}
    try:
        with audio_path.open("rb") as file, av.open(file, "r", options=options) as container:
            if not container.streams.audio:
                raise UnreadableAudioError("the container has no audio stream")
            demuxer = container.format.name.split(",")[0]
            samples = _resample_stream(container, max_duration_seconds)
    except (av.FFmpegError, ValueError) as error:
        raise UnreadableAudioError("the file does not decode as audio") from error
    return DecodedAudio(samples, MIME_BY_DEMUXER[demuxer])


def _resample_stream(container: InputContainer, max_duration_seconds: float) -> Samples:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    buffer = bytearray()
    max_byte_count = max_duration_seconds * SAMPLE_RATE * np.dtype(np.int16).itemsize
    for frame in container.decode(audio=0):
        for resampled_frame in resampler.resample(frame):
            buffer += resampled_frame.to_ndarray().tobytes()
        if len(buffer) > max_byte_count:
            raise AudioTooLongError(f"the audio is longer than {max_duration_seconds} s")
    return np.frombuffer(buffer, dtype=np.int16)


def is_silent(samples: Samples) -> bool:
    window_count = max(1, len(samples) * 10 // SAMPLE_RATE)
    return bool(compute_amplitudes(samples, window_count).max() < SILENCE_AMPLITUDE)


def compute_waveform(samples: Samples) -> list[int]:
    """Return WAVEFORM_BAR_COUNT levels from 0 to MAX_WAVEFORM_LEVEL, relative to the loudest."""
    amplitudes = compute_amplitudes(samples, WAVEFORM_BAR_COUNT)
    peak_amplitude = max(float(amplitudes.max()), SILENCE_AMPLITUDE)
    return [round(MAX_WAVEFORM_LEVEL * amplitude / peak_amplitude) for amplitude in amplitudes]


def compute_amplitudes(samples: Samples, window_count: int) -> NDArray[np.float64]:
    windows = np.array_split(samples.astype(np.float64), window_count)
    return np.array([np.sqrt(np.mean(window**2)) for window in windows])
