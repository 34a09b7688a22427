import re

import pytest

from tests.drafts.samples import (
    CASUAL_SAMPLE,
    FORMAL_SAMPLE,
    LONG_SAMPLE,
    SCENARIOS,
    TERSE_SAMPLE,
    generate_body,
)
from warmlist.drafts.generator import ContactFact, DraftChannel

each_situation = pytest.mark.parametrize("scenario", SCENARIOS.values(), ids=SCENARIOS)


@pytest.mark.parametrize(
    ("voice_sample", "expected_start"),
    [
        ("", "Hi Maya,\n\n"),
        (CASUAL_SAMPLE, "Hey Maya,\n\n"),
        (FORMAL_SAMPLE, "Dear Maya,\n\n"),
        (TERSE_SAMPLE, "hey maya - "),
        ("Hiya Tom! Lovely to see you.", "Hiya Maya!\n\n"),
        ("Sam,\n\nGot it. Will do.", "Maya,\n\n"),
        ("Hello [Name], good to meet you.", "Hello Maya,\n\n"),
        ("Good evening Ms. Lee,\nThe report is ready.", "Good morning Maya,\n\n"),
    ],
)
def test_greeting_follows_the_sample(voice_sample, expected_start):
    assert generate_body(voice_sample=voice_sample).startswith(expected_start)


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
        ("Hi Sam,\n\nSounds good.\n\nThanks, Alex\nCEO, Acme", "Thanks,\nAlex"),
        ("Hi Sam, it went well. Thanks, see you there.", "Jo"),
    ],
)
def test_sign_off_follows_the_sample(voice_sample, expected_ending):
    assert generate_body(voice_sample=voice_sample).split("\n\n")[-1] == expected_ending


@each_situation
def test_formal_sample_gives_no_contraction_exclamation_or_emoji(scenario):
    body = generate_body(voice_sample=FORMAL_SAMPLE, **scenario)

    assert re.findall(r"[^\w\s,.;?]", body) == []


@each_situation
def test_casual_sample_gives_its_exclamation_and_emoji(scenario):
    body = generate_body(voice_sample=CASUAL_SAMPLE, **scenario)

    assert (body.count("!"), body.count("😊")) == (1, 1)


def test_emoji_that_may_not_suit_is_replaced():
    body = generate_body(voice_sample="Hey Sam, that was so funny 💀")

    assert re.findall(r"[^\x00-\x7f]", body) == ["😊"]


def test_lowercase_sample_gives_a_lowercase_draft():
    body = generate_body(voice_sample=TERSE_SAMPLE, **SCENARIOS["new_company"])

    assert "globex" in body
    assert body.islower()


def test_length_follows_the_sample():
    samples = (TERSE_SAMPLE, CASUAL_SAMPLE, LONG_SAMPLE)

    bodies = [generate_body(voice_sample=sample, **SCENARIOS["long_gap"]) for sample in samples]

    assert [body.count("\n\n") + 1 for body in bodies] == [2, 4, 5]


@each_situation
def test_sms_is_one_line_and_shorter_than_the_email(scenario):
    sms_body = generate_body(channel=DraftChannel.SMS, **scenario)

    assert "\n" not in sms_body
    assert len(sms_body) < len(generate_body(**scenario))


@pytest.mark.parametrize(
    ("name", "expected_greeting"),
    [
        ("MAYA OKAFOR", "Hi Maya,"),
        ("Okafor, Maya", "Hi Maya,"),
        ("🚀 Maya Okafor, MBA (she/her)", "Hi Maya,"),
        ("Maya Okafor, Realtor", "Hi Maya,"),
        ("Dr. Maya Okafor", "Hi Maya,"),
        ("Dr. Patel", "Hi Dr. Patel,"),
        ("J. Robert Smith", "Hi Robert,"),
        ("J. Smith", "Hi,"),
        ("王小明", "Hi 王小明,"),
        ("maya@example.com", "Hi,"),
        ("Acme Plumbing Ltd", "Hi,"),
        ("...", "Hi,"),
    ],
)
def test_contact_is_addressed_by_a_usable_name(name, expected_greeting):
    assert generate_body(contact=ContactFact(name)).split("\n")[0] == expected_greeting
