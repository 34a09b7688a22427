"""Follow-ups as people type and dictate them."""

import pytest

from tests.drafts.samples import build_follow_up, select_content
from warmlist.drafts.generator import FactKind


def list_phrases(text, due_in_days=None, owner="user", name="Maya Okafor"):
    follow_ups = [build_follow_up(text, due_in_days, owner)]
    content = select_content(contact={"name": name}, follow_ups=follow_ups)
    facts = content.list_used_facts(FactKind.OWED, FactKind.AWAITED)
    return [phrase for fact in facts for phrase in fact.phrases]


def list_promises(text, **fields):
    return [phrase.wording for phrase in list_phrases(text, **fields)]


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Sophie Hale", "Send Soph the deck"),
        ("Robert Hale", "Send Bob the deck"),
        ("Lachlan Reid", "ok so need to get lachie the deck"),
        ("Philippa Garrow", "Send Pip deck"),
        ("Big Kev (scaffold)", "Send Kev the deck"),
        ("Giuseppe (Joe) Marino", "Send Joe the deck"),
        ("Vikram Rao", "Send Vikram ji the deck"),
    ],
)
def test_short_form_of_the_name_is_the_contact(name, text):
    assert list_promises(text, name=name) == ["send you the deck"]


@pytest.mark.parametrize(
    "text",
    [
        "so I said I'd get the deck over to her by Friday",
        "um remind me to send her that deck thing",
        "Maya wants the deck, get it over today",
        "deck to Maya by weds latest",
        "send the deck her taste is awful",
        "Drama queen. Send the deck",
        "- Send the deck\n- Drama queen",
        "Reminder: send the deck",
        "Send the smug prat the deck",
    ],
)
def test_words_around_the_instruction_are_left_out(text):
    assert list_promises(text) == ["send you the deck"]


@pytest.mark.parametrize(
    ("text", "expected_action"),
    [
        ("Send the SIP top-up illustration", "send you the SIP top-up illustration"),
        ("Action plan", "send you the action plan"),
        ("Send the deck,\nquote and NDA", "send you the deck, quote and NDA"),
        ("Refund the $150", "refund the $150"),
        ("Collect the cancelled cheque", "collect the cancelled cheque"),
        ("Cancel the skip for the 21st", "cancel the skip for the 21st"),
        ("Send the link to book session 4", "send you the link to book session 4"),
        ("Send bid for Mesa Palms, no wait, Tempe Palms", "send you the bid for Tempe Palms"),
        ("Check whether her policy covers hail", "check whether your policy covers hail"),
        ("Let her know when the teapot is in", "let you know when the teapot is in"),
        ("get back to him w/ lead time on the pump", "send you the lead time on the pump"),
        ("test results to Maya", "send you the test results"),
        ("Send the deck we discussed and also the link", "send you the deck and the link"),
        ("pop round and look at the hedge", "get back to you on the hedge"),
        ("price up loft conv", "send you the quote for the loft conversion"),
    ],
)
def test_promise_keeps_the_words_that_matter(text, expected_action):
    assert list_promises(text) == [expected_action]


@pytest.mark.parametrize(
    ("text", "expected_key", "slot", "expected_value"),
    [
        ("Apologise for the delay - blame the supplier", "apology", "thing", "the delay"),
        ("Let her know the tiles have arrived", "news", "wording", "the tiles have arrived"),
        (
            "Remind her that rent is due on the 15th",
            "news",
            "wording",
            "the rent is due on the 15th",
        ),
        ("Book in annual boiler service", "meeting", "thing", "an annual boiler service"),
        ("Arrange a day to redo the hallway", "meeting", "wording", "a time to redo the hallway"),
        ("I owe her lunch", "meeting", "wording", "lunch"),
        ("get EICR off Maya", "request", "wording", "let me have the EICR"),
        ("ask how Kevin's SAT went", "question", "wording", "how Kevin's SAT went"),
        ("chase the slippery sod for the March invoice", "status", "thing", "the March invoice"),
        ("gas cert due, ring her to arrange access", "meeting", "thing", "the gas cert"),
        ("she owes me £400, ask nicely", "status", "thing", "the £400"),
        ("Send her the VAT deadline reminder", "reminder", "thing", "the VAT deadline"),
    ],
)
def test_message_does_what_the_reminder_asks(text, expected_key, slot, expected_value):
    (phrase,) = list_phrases(text)

    assert (phrase.key, getattr(phrase, slot)) == (expected_key, expected_value)


@pytest.mark.parametrize(
    "text",
    [
        "Put her rate up in January",
        "Say there's another offer coming",
        "Check her credit with Linda",
        "Run a conflict check on her brother",
        "Ask my solicitor whether I can get out of her contract",
        "Check with underwriter if her conviction is a problem",
        "Update my rate card before she asks",
        "Update Salesforce with her new address",
        "two faced, be careful",
    ],
)
def test_tactic_or_remark_is_never_promised(text):
    assert list_phrases(text) == []


@pytest.mark.parametrize(
    "text", ["Tell her she didn't get it", "Tell her the tiles arrive tomorrow", "Tell her no"]
)
def test_unwelcome_or_dated_news_becomes_a_request_to_talk(text):
    assert [phrase.key for phrase in list_phrases(text)] == ["talk_request"]


@pytest.mark.parametrize(
    ("text", "expected_deadline"),
    [
        ("Confirm the date once PO is in", " once the PO is in"),
        ("Send the deck when I've finished faffing", " as soon as I can"),
    ],
)
def test_undated_promise_keeps_a_condition_that_is_about_work(text, expected_deadline):
    assert [phrase.when for phrase in list_phrases(text)] == [expected_deadline]


def test_two_promises_of_one_follow_up_name_its_date_once():
    phrases = list_phrases("Run the numbers and send her a comparison", 1)

    assert [phrase.when for phrase in phrases] == [" tomorrow", ""]


@pytest.mark.parametrize(
    ("text", "slot", "expected_value"),
    [
        ("Maya's sending the engineer's drawings", "thing", "the engineer's drawings"),
        ("She will revert with the financials", "thing", "the financials"),
        ("Pay invoice #1042", "thing", "payment of invoice #1042"),
        ("chase Maya for the PO number", "thing", "the PO number"),
        ("They need to pick 60 photos", "wording", "pick 60 photos"),
        ("deposit £500", "thing", "the £500 deposit"),
        ("Dec bank statements", "thing", "the Dec bank statements"),
        ("Pompous twit still owes me the signed lease", "thing", "the signed lease"),
        ("She'll ask Tom about the upgrade and get back to me", "thing", "the upgrade"),
        ("Maya to confirm whether the board agreed", "wording", "whether the board agreed"),
    ],
)
def test_awaited_thing_is_named(text, slot, expected_value):
    assert [getattr(phrase, slot) for phrase in list_phrases(text, -1, "contact")] == [
        expected_value
    ]
