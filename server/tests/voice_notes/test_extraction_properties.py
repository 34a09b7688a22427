import time
from datetime import date

from hypothesis import example, given, settings
from hypothesis import strategies as st

from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor

WEDNESDAY = date(2027, 1, 13)
TOKENS = [
    *[",", ", ", " ", ".", "(", ")", "-", "\n", ":", "'", "/", "1", "1) ", "2) ", "a", "é", " -> "],
    *["and ", "also ", "um ", "call ", "send ", "he ", "if ", "need to ", "the ", "deck ", "not "],
    *["fri ", "2/1 ", "in 2w ", "the day before ", "no wait ", "owe him: ", "bday ", "moving to "],
]
texts = st.lists(st.sampled_from(TOKENS), min_size=1, max_size=12).map("".join)


def extract_items(text):
    return RuleBasedExtractor().extract_items(text, WEDNESDAY, "Maya Okafor", "US")


def measure_cpu_seconds(unit, length):
    text = f"call {(unit * length)[:length]} x"
    start_time = time.process_time()
    extract_items(text)
    return time.process_time() - start_time


@settings(deadline=None, max_examples=15)
@given(texts)
@example(",")
@example("also, ")
def test_cpu_time_is_linear_in_the_length_of_the_note(unit):
    # Eight times the length takes 8 times as long if linear, and 64 times if quadratic.
    short_seconds = max(measure_cpu_seconds(unit, 500), 0.02)

    assert measure_cpu_seconds(unit, 4000) < 30 * short_seconds


@settings(deadline=None)
@given(texts)
def test_each_span_is_a_part_of_the_note(text):
    assert all(0 <= item.span.start < item.span.end <= len(text) for item in extract_items(text))
