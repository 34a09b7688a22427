import re

import pytest

from tests.drafts.samples import (
    FORMAL_SAMPLE,
    SAM,
    build_follow_up,
    build_note,
    generate_body,
    generate_draft,
    list_used_labels,
    select_content,
)

RECENT_CALL = {"channel": "call", "age_days": 1}


def get_follow_up_phrase(text, due_in_days=-1, owner="user"):
    content = select_content(follow_ups=[build_follow_up(text, due_in_days, owner)])
    (phrase,) = content.facts[0].phrases
    return phrase


@pytest.mark.parametrize(
    ("text", "owner", "expected_thing"),
    [
        ("chase P60s + bank stmts for yr end", "user", "the P60s and bank statements for year end"),
        ("Chase 2026 accounts", "user", "the 2026 accounts"),
        ("Chase Ferris invoice", "user", "the Ferris invoice"),
        ("inv 2291 still unpaid!!", "contact", "invoice 2291"),
        ("Deposit 3 weeks overdue", "contact", "the deposit"),
        ("Invoice still outstanding", "contact", "the invoice"),
        ("Deposit still due", "contact", "the deposit"),
        ("Cheque bounced", "contact", "the cheque"),
    ],
)
def test_chase_asks_for_the_status_of_the_thing_only(text, owner, expected_thing):
    phrase = get_follow_up_phrase(text, owner=owner)

    assert (phrase.key, phrase.thing) == ("status", expected_thing)


def test_chase_of_a_third_party_is_a_promise():
    phrase = get_follow_up_phrase("Chase Acme for the survey", 0)

    assert (phrase.key, phrase.wording) == ("promise", "chase Acme for the survey")


def test_follow_up_interval_is_no_topic():
    assert get_follow_up_phrase("Follow up 2 weeks").key == "follow_up"


def test_awaited_statement_gives_a_plain_check_in():
    assert get_follow_up_phrase("Payment keeps bouncing", owner="contact").key == "follow_up"


def test_awaited_reply_does_not_ask_for_its_topic():
    phrase = get_follow_up_phrase("he will come back to me re engagement letter", 5, "contact")

    assert (phrase.key, phrase.thing) == ("earlier_topic", "the engagement letter")


@pytest.mark.parametrize("unit", ["flat 2", "unit 4", "flat 12"])
def test_unit_number_is_kept(unit):
    assert get_follow_up_phrase(f"quote for boiler swap {unit}").thing.endswith(unit)


@pytest.mark.parametrize("kind", ["birthday", "promotion", "retirement", "anniversary"])
def test_signal_greeting_is_quiet_after_a_bereavement(kind):
    content = select_content(signal={"kind": kind}, notes=[build_note("dad died on sunday")])

    assert content.facts[0].phrases[0].key.startswith("quiet_")


def test_news_to_give_becomes_a_request_to_talk():
    assert get_follow_up_phrase("tell her offer was rejected").key == "talk_request"


def test_unworded_due_follow_up_prevents_thanks():
    follow_ups = [build_follow_up("Give him the bad news", 0)]

    assert select_content(follow_ups=follow_ups, touches=[RECENT_CALL]).purpose == "follow_up"


@pytest.mark.parametrize(("age_days", "expected_is_used"), [(9, False), (11, True)])
def test_only_a_newer_cancellation_switches_a_follow_up_off(age_days, expected_is_used):
    content = select_content(
        follow_ups=[build_follow_up("send case study", -6, age_days=10)],
        notes=[build_note("project cancelled, dont send anything", age_days)],
    )

    assert content.facts[0].is_used is expected_is_used


def test_referral_request_after_a_complaint_first_asks_how_they_are():
    body = generate_body(purpose="referral", notes=[build_note("Still a bit frosty")])

    assert re.search(r"how you.*\n\n.*\b(?:know|anyone|someone)\b", body)


def test_common_job_title_has_an_article():
    contact = {"name": "Phil Jarvis", "title": "Mortgage Broker", "company": "Jarvis Finance"}

    body = generate_body(
        purpose="introduction", introduction_step="connect", contact=contact, other_contact=SAM
    )

    assert "is a mortgage broker at" in body


def test_consecutive_sentences_do_not_both_hope():
    drafts = ()
    for _ in range(24):
        drafts = (generate_draft(drafts), *drafts)

    assert [draft.body for draft in drafts if draft.body.lower().count("hope") > 1] == []


def test_dying_to_is_no_hardship():
    assert not select_content(notes=[build_note("dying to do another Ironman")]).is_subdued


@pytest.mark.parametrize(
    ("text", "expected_is_used"),
    [("had twins! All well", True), ("had twins! Very premature", False)],
)
def test_birth_is_congratulated_if_only_harmless_details_follow(text, expected_is_used):
    assert ("Twins" in list_used_labels(notes=[build_note(text)])) is expected_is_used


@pytest.mark.parametrize(
    "text",
    [
        "mum passed last wk, funeral fri",
        "her brother David passed away after long illness",
    ],
)
def test_sympathy_after_a_death_offers_condolences(text):
    assert "your loss" in generate_body(purpose="sympathy", notes=[build_note(text)])


@pytest.mark.parametrize(
    "text",
    [
        "Her mother is dying",
        "Dad nearly died",
        "The deal died",
        "Son passed his exams",
        "Dad put down a deposit",
        "Told her my dad died",
        "Mum died ten years ago",
        "Her dad died, don't mention it",
    ],
)
def test_sympathy_with_no_plain_recent_death_offers_no_condolences(text):
    assert "loss" not in generate_body(purpose="sympathy", notes=[build_note(text)])


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        ("Mother expired on Monday", "condolence"),
        ("Her son broke his ankle", "setback"),
        ("Shop flooded", "setback"),
    ],
)
def test_sympathy_suits_the_news(text, expected_key):
    content = select_content(purpose="sympathy", notes=[build_note(text)])

    assert content.facts[0].phrases[0].key == expected_key


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("Townhouses cancelled. Don't bother quoting", []),
        ("They've gone with another builder", []),
        ("Meeting was postponed", ["Send the quote"]),
        ("She is off to Spain", ["Send the quote"]),
        ("Went with her kids to the zoo", ["Send the quote"]),
        ("No longer eats meat", ["Send the quote"]),
        ("Has paid the deposit", ["Send the quote"]),
    ],
)
def test_only_work_that_is_called_off_switches_the_follow_up_off(text, expected_labels):
    follow_ups = [build_follow_up("Send the quote", age_days=9)]

    assert list_used_labels(follow_ups=follow_ups, notes=[build_note(text, 1)]) == expected_labels


def test_payment_switches_the_chase_of_an_invoice_off():
    follow_ups = [build_follow_up("Chase the invoice", age_days=9)]

    assert list_used_labels(follow_ups=follow_ups, notes=[build_note("Paid in full", 1)]) == []


def test_angry_call_is_not_called_great():
    touches = [{"channel": "call", "note": "She was fuming"}]

    assert list_used_labels(touches=touches) == []


def test_referral_request_beside_a_late_promise_is_for_later():
    body = generate_body(purpose="referral", follow_ups=[build_follow_up("Send the deck", -3)])

    assert re.search("When the time is right|There's no rush", body)


@pytest.mark.parametrize(
    ("name", "expected_greeting"),
    [
        ("CA Ramesh Iyer", "Dear Ramesh,"),
        ("Rev. Thomas Greer", "Dear Rev. Greer,"),
        ("Her Honour Judge Ruth Ellery", "Dear Judge Ellery,"),
        ("Revd Peter Ainsworth", "Dear Peter,"),
        ("Sir Nigel Fanshawe", "Dear Sir Nigel,"),
    ],
)
def test_formal_greeting_follows_the_title(name, expected_greeting):
    body = generate_body(contact={"name": name}, tone_sample=FORMAL_SAMPLE)

    assert body.startswith(expected_greeting)


def test_nickname_inside_the_name_is_greeted():
    assert generate_body(contact={"name": 'William "Trey" Caldwell'}).startswith("Hi Trey,")


def test_company_in_capitals_is_written_as_a_name():
    body = generate_body(contact={"name": "Mike Donnelly", "company": "DONNELLY MOTORS"})

    assert "at Donnelly Motors" in body


def test_work_for_the_former_employer_is_off_beside_a_new_job():
    signal = {"kind": "new_company", "previous_company": "Northwind", "company": "Globex"}
    follow_ups = [build_follow_up("Send Northwind renewal pricing")]

    assert list_used_labels(signal=signal, follow_ups=follow_ups) == ["New job"]


def test_name_that_may_start_with_the_family_name_is_greeted_in_full():
    assert generate_body(contact={"name": "Nguyen Thi Lan"}).startswith("Hi Nguyen Thi Lan,")
