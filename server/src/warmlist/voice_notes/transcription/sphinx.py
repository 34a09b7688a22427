"""The default transcriber: pocketsphinx with the US English model from its wheel."""

from pathlib import Path

from pocketsphinx import Decoder

from warmlist.voice_notes.transcription.audio import MAX_DURATION_SECONDS, Samples, decode_audio
from warmlist.voice_notes.transcription.filters import NOISE_REDUCTION, apply_filter, is_noisy


class SphinxTranscriber:
    """Holds the GIL while it decodes, so it must run in a worker process."""

    def transcribe_audio(self, audio_path: Path) -> str:
        samples = decode_audio(audio_path, MAX_DURATION_SECONDS).samples
        if is_noisy(samples):
            samples = apply_filter(samples, *NOISE_REDUCTION)
        return recognize_speech(samples)


def recognize_speech(samples: Samples) -> str:
    decoder = Decoder(loglevel="FATAL")
    decoder.start_utt()
    # With full_utt, the cepstral mean is taken over the whole note, which also levels it.
    decoder.process_raw(samples.tobytes(), full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    return str(hypothesis.hypstr) if hypothesis else ""
