from contextlib import suppress
from fractions import Fraction

import av
import av.filter
import numpy as np

from warmlist.voice_notes.transcription.audio import SAMPLE_RATE, Samples, compute_amplitudes

# The FFmpeg filter's name and arguments.
NOISE_REDUCTION = ("afftdn", "track_noise=1")
# Noise reduction lowers the word error rate of noisy speech and raises that of clean speech.
NOISY_BELOW_DECIBELS = 23
WINDOWS_PER_SECOND = 50


def is_noisy(samples: Samples) -> bool:
    """Compare the loud windows, which hold speech, with the quiet ones, which hold the pauses."""
    amplitudes = compute_amplitudes(samples, len(samples) * WINDOWS_PER_SECOND // SAMPLE_RATE)
    noise_amplitude, speech_amplitude = np.percentile(amplitudes, [5, 90])
    return bool(speech_amplitude < noise_amplitude * 10 ** (NOISY_BELOW_DECIBELS / 20))


def apply_filter(samples: Samples, name: str, arguments: str) -> Samples:
    graph = av.filter.Graph()
    graph.link_nodes(
        graph.add_abuffer(
            format="s16", sample_rate=SAMPLE_RATE, layout="mono", time_base=Fraction(1, SAMPLE_RATE)
        ),
        graph.add(name, arguments),
        graph.add("aformat", "sample_fmts=s16"),
        graph.add("abuffersink"),
    ).configure()
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1).copy(), format="s16", layout="mono")
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    graph.push(frame)
    graph.push(None)
    chunks = []
    with suppress(av.EOFError):
        while True:
            chunks.append(graph.pull().to_ndarray()[0])
    return np.concatenate(chunks).astype(np.int16)
