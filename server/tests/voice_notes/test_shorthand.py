from datetime import date

import pytest

from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor

WEDNESDAY = date(2027, 1, 13)


def extract_items(text):
    return RuleBasedExtractor().extract_items(text, WEDNESDAY, "Maya Okafor", "US")


def extract_follow_ups(text):
    items = [item for item in extract_items(text) if item.kind == "followup"]
    return [(item.text, item.due_date and f"{item.due_date:%m-%d}") for item in items]


@pytest.mark.parametrize(
    ("text", "expected_follow_up"),
    [
        ("send quote wed", ("Send quote", "01-20")),
        ("call mon re pricing", ("Call re pricing", "01-18")),
        ("check back in 6 mo", ("Check back", "07-13")),
        ("ping her in 2w", ("Ping her", "01-27")),
        ("f/u 2 wks", ("Follow up", "01-27")),
        ("circle back q2", ("Circle back", "04-01")),
        ("invoice by EOD", ("Invoice", "01-13")),
        ("call eod fri", ("Call", "01-15")),
        ("send deck eow", ("Send deck", "01-15")),
        ("send gallery by eom", ("Send gallery", "01-31")),
    ],
)
def test_abbreviated_date_is_resolved(text, expected_follow_up):
    assert extract_follow_ups(text) == [expected_follow_up]


@pytest.mark.parametrize("verb", ["Stop by", "Swing by", "Drop by", "Check in"])
def test_particle_before_a_date_stays_with_its_verb(verb):
    assert extract_follow_ups(f"{verb} friday") == [(verb, "01-15")]


@pytest.mark.parametrize(
    ("text", "expected_follow_ups"),
    [
        (
            "Send the proposal on Tuesday and the contract on Thursday.",
            [("Send the proposal", "01-19"), ("Send the contract", "01-14")],
        ),
        (
            "owe him: 1) revised quote (Wed) 2) intro to Sam (Fri) 3) dinner invite for Jan 28",
            [
                ("Send him revised quote", "01-20"),
                ("Intro to Sam", "01-15"),
                ("Send him dinner invite for Jan 28", "01-28"),
            ],
        ),
        (
            "send deck tomorrow call friday about pricing intro to raj next week",
            [("Send deck", "01-14"), ("Call about pricing", "01-15"), ("Intro to raj", "01-18")],
        ),
        ("Send deck Tues & call Fri", [("Send deck", "01-19"), ("Call", "01-15")]),
        ("call fri and send deck", [("Call", "01-15"), ("Send deck", None)]),
        ("todo\n- call Sam\n- rate card", [("Call Sam", None), ("Rate card", None)]),
        ("mon: email the pack. wed - call", [("Email the pack", "01-18"), ("Call", "01-20")]),
        ("book discovery call friday", [("Book discovery call", "01-15")]),
        ("todo: deck, pricing, refs (2) -> by wed", [("Deck, pricing, refs (2)", "01-20")]),
    ],
)
def test_each_action_of_a_list_has_its_own_date(text, expected_follow_ups):
    assert extract_follow_ups(text) == expected_follow_ups


def test_capitalized_list_entry_is_not_read_as_a_name_and_a_verb():
    assert extract_follow_ups("order:\n- Yard signs Friday") == [("Order Yard signs", "01-15")]


def test_clause_with_its_own_verb_takes_none_from_the_previous_action():
    assert extract_follow_ups("Send the deck Thursday, Gil signs Friday") == [
        ("Send the deck", "01-14"),
        ("Waiting for Gil to sign", "01-15"),
    ]


@pytest.mark.parametrize(
    ("text", "expected_follow_up"),
    [
        ("Need W9 and insurance cert asap", ("Send W9 and insurance cert asap", None)),
        (
            "quoted 12k verbally. needs it in writing tmrw",
            ("Send it in writing (quoted 12k verbally)", "01-14"),
        ),
        ("go easy. don't chase the proposal until feb", ("Chase the proposal", "02-01")),
        ("he's out till the 25th… call when back", ("Call when back", "01-25")),
        ("call when she's back. she returns on the 25th", ("Call when she is back", "01-25")),
        ("nudge tues if nothing", ("Nudge if nothing", "01-19")),
    ],
)
def test_implied_action_or_date_is_inferred(text, expected_follow_up):
    assert extract_follow_ups(text) == [expected_follow_up]


@pytest.mark.parametrize(
    ("text", "expected_date"),
    [
        ("call Tuesday in two weeks", "01-26"),
        ("call in March on the 5th", "03-05"),
        ("call two days before the 25th", "01-23"),
        ("call the Friday before February 10", "02-05"),
        ("call 48h before the hearing on Jan 21", "01-19"),
        ("call Thursday before Monday", "01-14"),
        ("call tomorrow about Friday", "01-14"),
    ],
)
def test_two_date_expressions_are_resolved_together(text, expected_date):
    assert [due_date for _, due_date in extract_follow_ups(text)] == [expected_date]


@pytest.mark.parametrize(
    "text",
    [
        "ask if the fourteenth works",
        "confirm that the crew is coming on monday",
        "cancel friday delivery",
        "send invoice for march",
    ],
)
def test_date_of_the_topic_is_no_due_date(text):
    assert [due_date for _, due_date in extract_follow_ups(text)] == [None]


@pytest.mark.parametrize(
    "text", ["waiting on signed SOW", "Will call me Friday", "she'll decide by fri", "PO coming"]
)
def test_awaited_action_belongs_to_the_contact(text):
    assert [(item.kind, item.owner) for item in extract_items(text)] == [("followup", "contact")]


@pytest.mark.parametrize(
    ("text", "expected_texts"),
    [
        (
            "Moving to denver / bday is March 9. vegetarian. 2 boys",
            ["Moving to denver", "Bday is March 9", "Vegetarian", "2 boys"],
        ),
        ("he's annoyed w/ current vendor", ["He's annoyed w/ current vendor"]),
        ("maybe switching banks", ["Maybe switching banks"]),
        ("nothing needed just had twins", ["Nothing needed just had twins"]),
        ("if the deal closes", ["If the deal closes"]),
    ],
)
def test_facts_stay_as_typed(text, expected_texts):
    expected_items = [("context", expected_text) for expected_text in expected_texts]

    assert [(item.kind, item.text) for item in extract_items(text)] == expected_items


@pytest.mark.parametrize("text", ["Send the form to HR", "Intro her to Mo", "Order 3d renders"])
def test_word_that_resembles_a_unit_is_not_expanded(text):
    assert extract_follow_ups(text) == [(text, None)]


def test_follow_up_at_the_end_survives_the_item_limit():
    facts = ". ".join(f"room {number} is empty" for number in range(80))

    assert extract_follow_ups(f"{facts}. call fri") == [("Call", "01-15")]
