import re
from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.drafts.samples import (
    SCENARIOS,
    VOICE_SAMPLES,
    build_note,
    build_signal,
    generate_body,
    generate_draft,
)
from warmlist.drafts.assistant.style import Register
from warmlist.drafts.assistant.writer import PHRASE_SETS, list_templates
from warmlist.drafts.generator import ContactFact, DraftChannel, FollowUpFact, TouchFact
from warmlist.signals.events import SignalKind

each_situation = pytest.mark.parametrize("scenario", SCENARIOS.values(), ids=SCENARIOS)
each_voice_sample = pytest.mark.parametrize("sample", VOICE_SAMPLES.values(), ids=VOICE_SAMPLES)

# Words from the patterns, so that random text often gets deep into a matcher.
NOTE_WORDS = "send call ask how went her the a for about and to with loves deck Maya Sam 's , . {x}"
random_text = st.text(max_size=60) | st.lists(st.sampled_from(NOTE_WORDS.split(" "))).map(" ".join)


def list_sentences(body):
    """Return the sentences after the greeting and before the sign-off."""
    return [sentence for sentence in re.split(r"(?<=[.!?])\s|\n", body) if sentence.count(" ") > 2]


@each_situation
@each_voice_sample
def test_three_regenerations_repeat_no_sentence(scenario, sample):
    drafts = []
    for index in range(4):
        request = {"recent_drafts": tuple(drafts), "regeneration_index": index, **scenario}
        drafts.insert(0, generate_draft(voice_sample=sample, **request))

    sentences = [sentence for draft in drafts for sentence in list_sentences(draft.body)]
    assert len(sentences) == len(set(sentences))


@each_situation
@each_voice_sample
def test_draft_has_no_placeholder_or_third_person_reference(scenario, sample):
    draft = generate_draft(voice_sample=sample, **scenario)

    pattern = r"[{}\[\]]|  |\b(?:None|s?he|her|his|unhappy|boss|Sam|Whitfield)\b"
    assert re.findall(pattern, f"{draft.subject} {draft.body}") == []


@pytest.mark.parametrize("register", Register)
def test_every_phrase_set_has_enough_phrases_for_three_regenerations(register):
    assert [key for key in PHRASE_SETS if len(list_templates(key, register)) < 4] == []


@pytest.mark.parametrize(
    ("scenario", "expected_subject", "expected_labels"),
    [
        ("name_only", "Checking in", ()),
        ("promotion", "Congratulations!", ("Promotion", "Marathon training", "Pricing follow-up")),
        ("overdue_follow_up", "The retail case study", ("Retail case study follow-up",)),
        ("recent_meeting", "Good to see you", ("Meeting on Thursday", "Second location")),
        ("long_gap", "Long overdue", ("Last in touch in August", "Sailing")),
        ("private_note", "Checking in", ()),
    ],
)
def test_subject_and_labels_name_the_facts_used(scenario, expected_subject, expected_labels):
    draft = generate_draft(**SCENARIOS[scenario])

    assert (draft.subject, draft.based_on) == (expected_subject, expected_labels)


def test_weeks_since_the_last_touch_are_a_reason_to_write():
    draft = generate_draft(last_touch=TouchFact("email", date(2026, 12, 15)))

    assert draft.based_on == ("Last in touch 4 weeks ago", "Works at Northwind")


def test_sms_labels_exclude_the_omitted_topic():
    draft = generate_draft(channel=DraftChannel.SMS, **SCENARIOS["promotion"])

    assert (draft.subject, draft.based_on) == (None, ("Promotion", "Pricing follow-up"))


def test_regeneration_moves_on_to_the_next_topic():
    notes = (build_note("Loves sailing"), build_note("Learning Spanish"))

    labels = [generate_draft(notes=notes, regeneration_index=index).based_on for index in (0, 1)]

    assert labels == [("Sailing",), ("Learning Spanish",)]


@pytest.mark.parametrize("kind", [SignalKind.ROLE_CHANGE, SignalKind.BETWEEN_ROLES])
def test_possible_demotion_is_not_congratulated(kind):
    draft = generate_draft(signal=build_signal(kind, title="Assistant Director"))

    assert re.findall("congrat|Assistant", f"{draft.subject} {draft.body}", re.I) == []


def test_past_birthday_is_belated():
    signal = build_signal(SignalKind.BIRTHDAY, occurred_on=date(2027, 1, 10))

    assert generate_draft(signal=signal).subject == "Happy belated birthday!"


def test_move_to_self_employment_names_no_employer():
    signal = build_signal(SignalKind.NEW_COMPANY, title="Consultant", company="Self-employed")

    body = generate_body(signal=signal)

    assert "your new role as Consultant" in body
    assert "Self-employed" not in body


@given(
    name=random_text, sample=random_text, text=random_text, channel=st.sampled_from(DraftChannel)
)
def test_any_text_gives_a_draft(name, sample, text, channel):
    body = generate_body(
        channel=channel,
        contact=ContactFact(name, text, text),
        sender_name=name,
        voice_sample=sample,
        notes=(build_note(text, is_interest=True),),
        follow_ups=(FollowUpFact(text),),
    )

    assert len(body.split()) >= 5
