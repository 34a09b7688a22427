import cProfile
from datetime import date

from hypothesis import example, given, settings
from hypothesis import strategies as st

from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor
from warmlist.voice_notes.extraction.mapped_text import MappedText
from warmlist.voice_notes.extraction.splitting.clauses import MAX_CLAUSE_LENGTH, split_clauses

WEDNESDAY = date(2027, 1, 13)
TOKENS = [
    *[",", ", ", " ", ".", "(", ")", "-", "\n", ":", "'", "/", "1", "1) ", "2) ", "a", "é", " -> "],
    *["and ", "also ", "um ", "call ", "send ", "he ", "if ", "need to ", "the ", "deck ", "not "],
    *["fri ", "2/1 ", "in 2w ", "the day before ", "no wait ", "owe him: ", "bday ", "moving to "],
]
texts = st.lists(st.sampled_from(TOKENS), min_size=1, max_size=12).map("".join)


def extract_items(text):
    return RuleBasedExtractor().extract_items(text, WEDNESDAY, "Maya Okafor", "US")


def build_note(unit, length):
    return f"call {(unit * length)[:length]} x"


def count_function_calls(text):
    extract_items(text)  # Fills the cache of compiled patterns.
    with cProfile.Profile() as profile:
        extract_items(text)
    return sum(entry.callcount for entry in profile.getstats())


@settings(deadline=None, max_examples=10, derandomize=True)
@given(texts)
@example(",")
@example("also, ")
def test_function_call_count_is_linear_in_the_length_of_the_note(unit):
    # Four times the length takes 4 times the calls if linear, and 16 times if quadratic.
    short_call_count = count_function_calls(build_note(unit, 500))

    assert count_function_calls(build_note(unit, 2000)) < 8 * short_call_count


@settings(deadline=None, max_examples=10, derandomize=True)
@given(texts)
@example(",")
@example("also, ")
def test_clause_patterns_see_a_bounded_part_of_a_long_note(unit):
    # A call count misses backtracking inside one pattern, which this bound keeps constant.
    note = MappedText.from_source(build_note(unit, 3990))

    assert all(
        len(clause.text) < 2 * MAX_CLAUSE_LENGTH for clause in split_clauses(note, WEDNESDAY)
    )


@settings(deadline=None)
@given(texts)
def test_each_span_is_a_part_of_the_note(text):
    assert all(0 <= item.span.start < item.span.end <= len(text) for item in extract_items(text))
