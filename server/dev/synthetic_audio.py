"""Recordings for tests and benchmarks. Speech needs the `flite` program."""

import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np

from warmlist.voice_notes.transcription.audio import (
    MAX_DURATION_SECONDS,
    SAMPLE_RATE,
    Samples,
    decode_audio,
)


def synthesize_speech(text: str, voice: str = "rms") -> Samples:
    with TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        return decode_audio(path, MAX_DURATION_SECONDS).samples


def synthesize_tone(duration_seconds: float, amplitude: int = 8000) -> Samples:
    times = np.arange(round(duration_seconds * SAMPLE_RATE)) / SAMPLE_RATE
    return (amplitude * np.sin(2 * np.pi * 440 * times)).astype(np.int16)
