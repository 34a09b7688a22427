from datetime import date

import pytest

from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor
from warmlist.voice_notes.extraction.protocol import ContactDetail

WEDNESDAY = date(2027, 1, 13)


def extract_items(text, region="US"):
    return RuleBasedExtractor().extract_items(text, WEDNESDAY, "Maya Okafor", region)


@pytest.mark.parametrize(
    ("text", "expected_parts"),
    [
        ("I owe her the case study", ("user", "send", "the case study")),
        ("Send the deck to Maya by Friday", ("user", "send", "the deck")),
        ("Call back Friday about pricing", ("user", "call back", "pricing")),
        ("Call her tomorrow", ("user", "call", None)),
        ("todo: hearing bundle", ("user", None, "hearing bundle")),
        ("She's going to send me the brief", ("contact", "send", "the brief")),
        ("She owes me the data", ("contact", None, "the data")),
        ("He'll get back to me about the lease", ("contact", None, "the lease")),
    ],
)
def test_follow_up_has_its_owner_verb_and_object(text, expected_parts):
    [item] = extract_items(text)

    assert (item.owner, item.verb, item.object) == expected_parts


def test_span_indexes_the_note_as_typed():
    text = "Good chat w/ Maya 🎉. I'll send the deck tmw. She's into jazz"

    sources = [text[item.span.start : item.span.end] for item in extract_items(text)]

    assert sources == ["I'll send the deck tmw", "She's into jazz"]


@pytest.mark.parametrize(
    ("text", "expected_detail"),
    [
        ("Moving to denver", ContactDetail("location", "Denver")),
        ("She lives in St Albans with her sister", ContactDetail("location", "St Albans")),
        ("bday is March 9", ContactDetail("birthday", "--03-09")),
        ("Maya's birthday was January 5th", ContactDetail("birthday", "--01-05")),
        ("Her son lives in Leeds", None),
        ("They are moving to a new office", None),
        ("Her daughter's birthday is March 9", None),
        ("Her birthday is in March", None),
    ],
)
def test_fact_carries_only_the_contacts_own_location_or_birthday(text, expected_detail):
    [item] = extract_items(text)

    assert item.detail == expected_detail


@pytest.mark.parametrize(
    ("text", "region", "expected_date"),
    [
        ("invoice 2/3", "US", date(2027, 2, 3)),
        ("invoice 2/3", "GB", date(2027, 3, 2)),
        ("invoice 2/3/28", "AU", date(2028, 3, 2)),
        ("invoice by 14/2", "US", date(2027, 2, 14)),
        ("invoice by 2/14", "GB", date(2027, 2, 14)),
        ("order 3/4 inch pipe", "US", None),
        ("ask about 24/7 support", "GB", None),
    ],
)
def test_numeric_date_follows_the_region(text, region, expected_date):
    [item] = extract_items(text, region)

    assert item.due_date == expected_date
