from dataclasses import replace
from datetime import date

import pytest

from tests.support.accounts import format_days_ago
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_follow_ups, summarize_items
from warmlist.voice_notes.extraction.protocol import (
    ContactDetail,
    ExtractedItem,
    ExtractionKind,
    Span,
)

FOLLOWUP, CONTEXT = ExtractionKind.FOLLOWUP, ExtractionKind.CONTEXT
THURSDAY, FRIDAY = date(2027, 1, 14), date(2027, 1, 15)
SENTENCES = {
    "deck friday": (FOLLOWUP, "Send the deck", {"due_date": FRIDAY}),
    "deck thursday": (FOLLOWUP, "Send the deck", {"due_date": THURSDAY}),
    "sales deck friday": (FOLLOWUP, "Send the sales deck", {"due_date": FRIDAY}),
    "contract friday": (FOLLOWUP, "Send the contract", {"due_date": FRIDAY}),
    "sent deck": (CONTEXT, "Sent the deck", {}),
    "call sam": (FOLLOWUP, "Call Sam", {}),
    "she signs": (FOLLOWUP, "Sign the lease", {"owner": "contact"}),
    "denver": (CONTEXT, "Moving to Denver", {"detail": ContactDetail("location", "Denver")}),
}


class FakeExtractor:
    """Returns the item of each key of `SENTENCES` that the text holds as a sentence."""

    def extract_items(self, text, recorded_on, contact_name, region):
        items = []
        for sentence in filter(SENTENCES.__contains__, text.split(". ")):
            kind, item_text, fields = SENTENCES[sentence]
            start = text.index(sentence)
            items.append(
                ExtractedItem(kind, item_text, Span(start, start + len(sentence)), **fields)
            )
        return items


@pytest.fixture
def services(services):
    return replace(services, extractor=FakeExtractor())


@pytest.fixture
def write_note(set_time, account, context, contact_id):
    """Set the text of one note, and return the note once it is extracted."""
    fields = {"contactId": contact_id, "recordedAt": format_days_ago(0)}

    def write_text(text):
        fields["id"] = account.save("voiceNotes", **fields, transcript=text)["id"]
        run_queued_tasks(context)
        return get_note(account, fields["id"])

    return write_text


@pytest.fixture
def item_id(write_note, account):
    """The accepted item "Send the deck" on Friday, of a reviewed note."""
    note = write_note("deck friday")
    account.save("voiceNotes", id=note["id"], isReviewed=True)
    return account.save("extractions", id=note["extractions"][0]["id"], accepted=True)["id"]


def test_item_stores_its_passage(write_note):
    note = write_note("😀 hello. deck friday")

    assert note["extractions"][0]["sourceText"] == "deck friday"


def test_follow_up_takes_the_owner_of_its_item(write_note, account):
    account.save("extractions", id=write_note("she signs")["extractions"][0]["id"], accepted=True)

    assert [row["owner"] for row in account.list_records("followUps")] == ["contact"]


def test_note_holds_the_location_of_its_current_text(write_note):
    assert write_note("denver")["mentionedLocation"] == "Denver"
    assert write_note("call sam")["mentionedLocation"] is None


def test_corrected_date_moves_the_follow_up(item_id, write_note, account):
    note = write_note("deck thursday")

    assert summarize_items(note) == [("followup", "Send the deck", "2027-01-14")]
    assert summarize_follow_ups(account) == [("Send the deck", "2027-01-14", False)]


def test_correction_without_a_new_item_needs_no_review(item_id, write_note):
    assert write_note("deck thursday")["isReviewed"] is True


def test_corrected_wording_renames_the_follow_up(item_id, write_note, account):
    write_note("sales deck friday")

    assert summarize_follow_ups(account) == [("Send the sales deck", "2027-01-15", False)]


def test_inserted_sentence_is_the_only_new_item(item_id, write_note):
    note = write_note("call sam. deck thursday")

    assert [(item["text"], item["accepted"]) for item in note["extractions"]] == [
        ("Call Sam", False),
        ("Send the deck", True),
    ]


def test_rescheduled_follow_up_keeps_its_date(item_id, write_note, account):
    account.save("followUps", id=item_id, dueDate="2027-02-01")

    write_note("deck thursday")

    assert summarize_follow_ups(account) == [("Send the deck", "2027-02-01", False)]


def test_reworded_item_keeps_its_text_and_takes_the_date(write_note, account):
    item = write_note("deck friday")["extractions"][0]
    account.save("extractions", id=item["id"], text="Slides for Maya", accepted=True)

    note = write_note("deck thursday")

    assert summarize_items(note) == [("followup", "Slides for Maya", "2027-01-14")]
    assert summarize_follow_ups(account) == [("Slides for Maya", "2027-01-14", False)]


def test_done_follow_up_is_not_changed(item_id, write_note, account):
    account.save("followUps", id=item_id, done=True)

    write_note("deck thursday")

    assert summarize_follow_ups(account) == [("Send the deck", "2027-01-15", True)]


def test_done_follow_up_does_not_absorb_another_promise(item_id, write_note, account):
    account.save("followUps", id=item_id, done=True)

    items = write_note("contract friday")["extractions"]

    assert [item["text"] for item in items if not item["accepted"]] == ["Send the contract"]


def test_follow_up_outlasts_its_sentence(item_id, write_note, account):
    write_note("call sam")

    assert summarize_follow_ups(account) == [("Send the deck", "2027-01-15", False)]


def test_follow_up_that_is_corrected_into_context_is_deleted(item_id, write_note, account):
    write_note("sent deck")

    assert summarize_follow_ups(account) == []


def test_declined_item_is_not_offered_again(write_note, account):
    account.delete("extractions", write_note("deck friday")["extractions"][0]["id"])

    assert summarize_items(write_note("deck friday. call sam")) == [("followup", "Call Sam", None)]


def test_item_that_the_user_added_is_kept_and_not_repeated(write_note, account):
    note = write_note("hello")
    fields = {"voiceNoteId": note["id"], "contactId": note["contactId"], "kind": "followup"}
    account.save("extractions", **fields, text="call Sam")

    assert summarize_items(write_note("call sam")) == [("followup", "call Sam", None)]
