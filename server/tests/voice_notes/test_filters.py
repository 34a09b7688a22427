import numpy as np
import pytest

from dev.synthetic_audio import synthesize_speech
from warmlist.voice_notes.transcription.filters import NOISE_REDUCTION, apply_filter, is_noisy


@pytest.fixture(scope="module")
def speech():
    return synthesize_speech("Call back Friday about pricing.")


def generate_noise(sample_count, amplitude):
    return np.random.default_rng(1).normal(scale=amplitude, size=sample_count).astype(np.int16)


def test_clean_speech_is_not_noisy(speech):
    assert not is_noisy(speech)


def test_speech_over_noise_is_noisy(speech):
    assert is_noisy(speech // 2 + generate_noise(len(speech), amplitude=500))


def test_noise_reduction_lowers_steady_noise():
    noise = generate_noise(80_000, amplitude=50)

    assert apply_filter(noise, *NOISE_REDUCTION).std() < 40
