import re
from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.drafts.samples import (
    CASUAL_SAMPLE,
    SAM,
    VOICE_SAMPLES,
    build_follow_up,
    build_note,
    generate_body,
    generate_draft,
    list_used_labels,
    select_content,
)
from warmlist.drafts.assistant.vocabulary import PHRASE_SETS
from warmlist.drafts.assistant.writer import list_templates
from warmlist.drafts.generator import DraftChannel, DraftPurpose

# Words from the patterns, so that random text often gets deep into a rule.
WORDS = (
    "send call ask how went her the a for about and to with loves deck Maya Sam 's , . {x} quote"
)
random_text = st.text(max_size=60) | st.lists(st.sampled_from(WORDS.split(" "))).map(" ".join)


@pytest.mark.parametrize(
    ("fields", "expected_purpose"),
    [
        ({}, "catch_up"),
        ({"follow_ups": [build_follow_up("Send the deck")]}, "follow_up"),
        ({"follow_ups": [build_follow_up("Signed contract", owner="contact")]}, "follow_up"),
        ({"follow_ups": [build_follow_up("Thank her for the referral")]}, "thanks"),
        ({"follow_ups": [build_follow_up("Ask for referrals")]}, "referral"),
        ({"touches": [{"channel": "meeting", "age_days": 1}]}, "thanks"),
        ({"touches": [{"channel": "call", "note": "Left a voicemail"}]}, "catch_up"),
        ({"notes": [build_note("Her father passed away")]}, "catch_up"),
    ],
)
def test_likeliest_purpose_is_chosen(fields, expected_purpose):
    assert select_content(**fields).purpose == expected_purpose


@pytest.mark.parametrize("purpose", DraftPurpose)
@pytest.mark.parametrize("sample", VOICE_SAMPLES.values(), ids=VOICE_SAMPLES)
def test_24_contacts_share_no_subject_or_sentence_more_than_5_times(purpose, sample):
    drafts = ()
    for _ in range(24):
        draft = generate_draft(drafts, purpose=purpose, tone_sample=sample, other_contact=SAM)
        drafts = (draft, *drafts)

    counts = Counter(f"Subject: {draft.subject}" for draft in drafts)
    for draft in drafts:
        counts.update(re.findall(r"\w[^.!?\n😊]+[.!?😊]", draft.body))
    assert max(counts.values()) <= 5


@pytest.mark.parametrize("is_formal", [False, True])
def test_every_phrase_set_has_other_wording_for_a_regeneration(is_formal):
    assert [key for key in PHRASE_SETS if len(list_templates(key, is_formal=is_formal)) < 2] == []


def test_sympathy_is_quiet_and_names_no_cause():
    notes = [build_note("Her father passed away. Loves sailing")]

    body = generate_body(purpose="sympathy", tone_sample=CASUAL_SAMPLE, notes=notes)

    assert re.findall("!|😊|father|sailing|Cheers", body) == []


@pytest.mark.parametrize(
    ("location", "expected_place"),
    [
        ("Austin, Texas, United States", "Austin"),
        ("14 Elm Road, Leeds", "Leeds"),
        ("San Francisco Bay Area", "the San Francisco Bay Area"),
        ("United States", "your area"),
        (None, "your area"),
    ],
)
def test_visit_names_the_contacts_town(location, expected_place):
    body = generate_body(purpose="visit", contact={"name": "Ann Lee", "location": location})

    assert re.search(rf"(in|to) {expected_place} [a-z]", body)


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"other_contact": SAM}, "for referring Sam Lee to me"),
        ({"topic": "the Ferris rebrand"}, "for the Ferris rebrand"),
        ({"notes": [build_note("Referred her sister")]}, "for the referral"),
        ({"touches": [{"channel": "call"}]}, "for your time"),
    ],
)
def test_thanks_says_what_for(fields, expected_reason):
    assert expected_reason in generate_body(purpose="thanks", **fields)


def test_introduction_describes_the_second_contact():
    assert "Sam Lee (CFO at Globex)" in generate_body(purpose="introduction", other_contact=SAM)


def test_reason_for_an_introduction_comes_before_other_business():
    follow_ups = [build_follow_up("Send the deck"), build_follow_up("Intro to Sam re the audit")]

    body = generate_body(purpose="introduction", other_contact=SAM, follow_ups=follow_ups)

    assert re.search(r"Sam Lee.* the audit\.\n\n.*the deck", body)


def test_message_to_both_gives_each_role_once():
    draft = generate_draft(purpose="introduction", introduction_step="connect", other_contact=SAM)

    assert "Maya Okafor is a director at Northwind. Sam Lee is the CFO at Globex." in draft.body
    assert f"{draft.subject} {draft.body}".count("Sam Lee") == 1


def test_message_to_two_people_with_one_first_name_greets_them_in_full():
    body = generate_body(
        purpose="introduction",
        introduction_step="connect",
        contact={"name": "Sam Ortiz"},
        other_contact=SAM,
    )

    assert body.startswith("Hi Sam Ortiz and Sam Lee,")


def test_visit_names_no_town_after_a_move():
    contact = {"name": "Ann Lee", "location": "Austin, TX"}

    body = generate_body(purpose="visit", contact=contact, notes=[build_note("Moved to Tulsa")])

    assert "your area" in body


def test_referral_request_does_not_lead_with_personal_news():
    assert list_used_labels(purpose="referral", notes=[build_note("Just had a baby")]) == []


def test_placeholder_employer_is_not_congratulated():
    body = generate_body(signal={"kind": "new_company", "company": "Open to Work"})

    assert re.findall("congrat|Open to Work", body, re.I) == []


def test_message_to_both_offers_only_the_follow_up_that_it_completes():
    content = select_content(
        purpose="introduction",
        introduction_step="connect",
        other_contact=SAM,
        follow_ups=[build_follow_up("Send the invoice"), build_follow_up("Intro to Sam")],
        notes=[build_note("Just got engaged")],
    )

    assert [(fact.label, fact.is_promise) for fact in content.facts] == [("Intro to Sam", False)]


def test_long_silence_is_mentioned():
    labels = list_used_labels(touches=[{"channel": "email", "age_days": 145}])

    assert labels == ["Last in touch in August 2026", "Works at Northwind"]


def test_note_since_the_last_touch_means_no_long_silence():
    labels = list_used_labels(
        touches=[{"channel": "email", "age_days": 145}], notes=[build_note("Had a call", 0)]
    )

    assert labels == []


@pytest.mark.parametrize(
    ("title", "expected_words"),
    [
        ("Director | Helping teams grow", "your promotion to Director"),
        ("CFO", "your promotion to CFO"),
        ("VP OF SALES", "your promotion"),
        ("Senior I help coaches 10x their leads", "your promotion"),
        ("Chief dream maker for you", "your promotion"),
    ],
)
def test_title_is_named_only_if_it_is_a_job(title, expected_words):
    body = generate_body(signal={"kind": "promotion", "title": title})

    assert re.search(f"{expected_words}[.!]", body)


@pytest.mark.parametrize("kind", ["role_change", "between_roles"])
def test_possible_demotion_is_not_congratulated(kind):
    draft = generate_draft(signal={"kind": kind, "title": "Assistant Director"})

    assert re.findall("congrat|Assistant", f"{draft.subject} {draft.body}", re.I) == []


def test_past_birthday_is_belated():
    draft = generate_draft(signal={"kind": "birthday", "occurred_on": "2027-01-10"})

    assert "belated" in draft.subject.lower()


def test_move_to_self_employment_names_no_employer():
    signal = {"kind": "new_company", "title": "Consultant", "company": "Self-employed"}

    body = generate_body(signal=signal)

    assert "your new role as Consultant" in body
    assert "Self-employed" not in body


@given(
    name=random_text,
    sample=random_text,
    text=random_text,
    channel=st.sampled_from(DraftChannel),
    purpose=st.sampled_from(DraftPurpose),
)
def test_any_text_gives_a_draft(name, sample, text, channel, purpose):
    person = {"name": name, "nickname": text, "title": text, "company": text, "location": text}

    body = generate_body(
        channel=channel,
        purpose=purpose,
        contact=person,
        other_contact=person,
        sender_name=name,
        tone_sample=sample,
        notes=[build_note(text)],
        follow_ups=[build_follow_up(text), build_follow_up(text, owner="contact")],
    )

    assert len(body.split()) >= 5
