import io
from typing import Literal, cast

import av

from warmlist.voice_notes.transcription.audio import SAMPLE_RATE, Samples

Container = Literal["mp4", "webm", "wav"]

CODEC_BY_CONTAINER = {"mp4": "aac", "webm": "libopus", "wav": "pcm_s16le"}
BIT_RATE = 48_000


def encode_audio(samples: Samples, container: Container = "mp4") -> bytes:
    frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    output = io.BytesIO()
    with av.open(output, "w", format=container) as file:
        codec = CODEC_BY_CONTAINER[container]
        stream = cast(
            av.AudioStream, file.add_stream(codec, SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        )
        file.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
