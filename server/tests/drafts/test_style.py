import re

import pytest

from tests.drafts.samples import (
    CASUAL_SAMPLE,
    FORMAL_SAMPLE,
    TERSE_SAMPLE,
    generate_body,
    generate_draft,
)


@pytest.mark.parametrize(
    ("voice_sample", "expected_start"),
    [
        ("", "Hi Maya,\n\n"),
        (CASUAL_SAMPLE, "Hey Maya,\n\n"),
        (FORMAL_SAMPLE, "Dear Maya,\n\n"),
        (TERSE_SAMPLE, "hey maya - "),
        ("Hiya Tom! Lovely to see you.", "Hiya Maya!\n\n"),
        ("HEY BOB, CALL ME WHEN YOU CAN", "Hey Maya,\n\n"),
        ("Sam,\n\nGot it. Will do.", "Maya,\n\n"),
        ("Hello [Name], good to meet you.", "Hello Maya,\n\n"),
        ("Good evening Ms. Lee,\nThe report is ready.", "Good morning Maya,\n\n"),
    ],
)
def test_greeting_follows_the_sample(voice_sample, expected_start):
    assert generate_body(tone_sample=voice_sample).startswith(expected_start)


@pytest.mark.parametrize(
    ("voice_sample", "expected_ending"),
    [
        ("", "Best,\nJo"),
        (CASUAL_SAMPLE, "Cheers,\nJo"),
        (FORMAL_SAMPLE, "Kind regards,\nJoanna Reyes"),
        (TERSE_SAMPLE, "-j"),
        ("Hi John, hope all is well. Best wishes, Alex", "Best wishes,\nAlex"),
        ("Hey! Just checking in. Talk soon!", "Talk soon!\nJo"),
        ("Hi Sam,\nQuick one,\nCan you send it over\nOnwards,\nAlex", "Onwards,\nAlex"),
        ("Hi Sam,\n\nGreat to meet you.\n\nBest regards,\n[Your name]", "Best regards,\nJo"),
        ("Hi Sam,\n\nSounds good.\n\nThanks, Joanna\nCEO, Acme", "Thanks,\nJo"),
        ("Got the plans, they look great. Thanks Tom!", "Thanks!\nJo"),
        ("Got the plans. Cheers, mate", "Cheers,\nJo"),
        ("Got the plans.\nNice One", "Jo"),
        ("Hi Sam, it went well. Thanks, see you there.", "Jo"),
    ],
)
def test_sign_off_follows_the_sample(voice_sample, expected_ending):
    assert generate_body(tone_sample=voice_sample).split("\n\n")[-1] == expected_ending


@pytest.mark.parametrize("purpose", ["catch_up", "follow_up", "thanks", "referral", "visit"])
def test_formal_sample_gives_no_contraction_exclamation_or_emoji(purpose):
    body = generate_body(tone_sample=FORMAL_SAMPLE, purpose=purpose)

    assert re.findall(r"[^\w\s,.:;?]", body) == []


def test_casual_sample_gives_its_exclamation_and_emoji():
    body = generate_body(tone_sample=CASUAL_SAMPLE, signal={"kind": "birthday"})

    assert (body.count("!"), body.count("😊")) == (1, 1)


def test_friendly_emoji_is_in_one_draft_of_five():
    drafts = ()
    for _ in range(10):
        drafts = (generate_draft(drafts, tone_sample=CASUAL_SAMPLE, purpose="thanks"), *drafts)

    assert sum("😊" in draft.body for draft in drafts) == 2


def test_emoticon_replaces_the_exclamation_mark():
    body = generate_body(tone_sample="Hey Sam! Great to see you! :)", purpose="thanks")

    assert re.search(r"\w :\)", body)


def test_emoji_that_may_not_suit_is_replaced():
    body = generate_body(tone_sample="Hey Sam, that was so funny 💀", purpose="thanks")

    assert re.findall(r"[^\x00-\x7f]", body) == ["😊"]


def test_lowercase_sample_gives_a_lowercase_draft():
    assert generate_body(tone_sample=TERSE_SAMPLE).islower()


def test_terse_sample_gives_one_paragraph():
    assert generate_body(tone_sample=TERSE_SAMPLE, purpose="referral").count("\n\n") == 1


@pytest.mark.parametrize("channel", ["sms", "whatsapp"])
def test_chat_message_is_one_line(channel):
    assert "\n" not in generate_body(channel=channel)


@pytest.mark.parametrize("channel", ["sms", "whatsapp", "linkedin", "copy"])
def test_only_email_has_a_subject(channel):
    assert generate_draft(channel=channel).subject is None


@pytest.mark.parametrize(
    ("contact", "expected_greeting"),
    [
        ({"name": "Plumber Mike"}, "Hi Mike,"),
        ({"name": "Acme Plumbing Ltd"}, "Hi,"),
        ({"name": "Robert Hall", "nickname": "Bob"}, "Hi Bob,"),
        ({"name": "Robert Hall", "nickname": "Grumpy"}, "Hi Robert,"),
    ],
)
def test_contact_is_greeted_by_a_usable_name(contact, expected_greeting):
    assert generate_body(contact=contact).split("\n")[0] == expected_greeting
