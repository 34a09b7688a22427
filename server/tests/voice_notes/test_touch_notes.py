import pytest

from tests.support.accounts import format_days_ago
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_follow_ups, summarize_items

TEXT = "Send the proposal by Friday"


@pytest.fixture
def log_touch(set_time, account, context, contact_id):
    def save_touch(**fields):
        defaults = {"contactId": contact_id, "at": format_days_ago(0), "channel": "call"}
        touch = account.save("touches", **defaults | fields)
        run_queued_tasks(context)
        return touch["id"]

    return save_touch


@pytest.fixture
def reviewed_touch_id(log_touch, account):
    touch_id = log_touch(note=TEXT)
    item = get_note(account, touch_id)["extractions"][0]
    account.save("extractions", id=item["id"], accepted=True)
    return touch_id


def test_text_of_a_touch_is_extracted(log_touch, account):
    note = get_note(account, log_touch(note=TEXT))

    assert (note["isTouchNote"], note["isReviewed"]) == (True, False)
    assert summarize_items(note) == [("followup", "Send the proposal", "2027-01-15")]


def test_dates_of_a_backdated_touch_resolve_from_when_it_was_typed(log_touch, account):
    note = get_note(account, log_touch(note=TEXT, at=format_days_ago(10)))

    assert summarize_items(note) == [("followup", "Send the proposal", "2027-01-15")]


@pytest.mark.parametrize("text", [None, "", "  "])
def test_touch_without_text_has_no_note(log_touch, account, text):
    log_touch(note=text)

    assert account.list_records("voiceNotes") == []


def test_text_without_items_needs_no_review(log_touch, account):
    assert get_note(account, log_touch(note="Okay."))["isReviewed"] is True


def test_text_of_a_group_is_extracted_once(log_touch, account):
    touch_id = log_touch(note=TEXT)

    log_touch(note=TEXT, contactId=account.create_contact("Ben")["id"], voiceNoteId=touch_id)

    assert [note["id"] for note in account.list_records("voiceNotes")] == [touch_id]


def test_edited_text_moves_the_follow_up(reviewed_touch_id, log_touch, account):
    log_touch(id=reviewed_touch_id, note="Send the proposal by Thursday")

    assert summarize_follow_ups(account) == [("Send the proposal", "2027-01-14", False)]


def test_cleared_text_deletes_the_note(reviewed_touch_id, log_touch, account):
    log_touch(id=reviewed_touch_id, note=None)

    assert account.list_records("voiceNotes") == []


def test_deleted_touch_takes_its_note_and_leaves_the_follow_up(reviewed_touch_id, account):
    account.delete("touches", reviewed_touch_id)

    assert account.list_records("voiceNotes") == account.list_records("extractions") == []
    assert summarize_follow_ups(account) == [("Send the proposal", "2027-01-15", False)]


def test_restored_touch_has_its_accepted_item_again(reviewed_touch_id, log_touch, account):
    account.delete("touches", reviewed_touch_id)

    log_touch(id=reviewed_touch_id, deletedAt=None)

    items = get_note(account, reviewed_touch_id)["extractions"]
    assert [(item["text"], item["accepted"]) for item in items] == [("Send the proposal", True)]


def test_touch_with_the_id_of_another_note_leaves_it_unchanged(done_note, log_touch, account):
    log_touch(id=done_note["id"], note=TEXT)

    assert get_note(account, done_note["id"])["transcript"] == done_note["transcript"]
