from uuid import uuid4

import pytest

from tests.support.accounts import build_edit, format_days_ago
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_follow_ups, summarize_items


def build_item(note, **fields):
    return {"voiceNoteId": note["id"], "contactId": note["contactId"], "accepted": True, **fields}


def link_contact(account, note, contact_id):
    account.save(
        "noteContacts", voiceNoteId=note["id"], contactId=contact_id, metAt=format_days_ago(0)
    )


def test_unaccepted_items_create_no_follow_up(done_note, account):
    assert summarize_follow_ups(account) == []


def test_accepted_item_becomes_a_follow_up_as_edited(done_note, account):
    item_id = done_note["extractions"][0]["id"]

    account.save("extractions", id=item_id, accepted=True, text="Call Maya", dueDate="2027-01-18")

    assert summarize_follow_ups(account) == [("Call Maya", "2027-01-18", False)]


def test_added_date_item_becomes_a_dated_follow_up(done_note, account):
    item = build_item(done_note, kind="date", text="Launch", dueDate="2027-03-03")

    account.save("extractions", **item)

    assert summarize_follow_ups(account) == [("Launch", "2027-03-03", False)]


def test_item_about_another_covered_contact_becomes_their_follow_up(done_note, account):
    contact_id = account.create_contact(name="Daniel Reyes")["id"]
    link_contact(account, done_note, contact_id)
    item = build_item(done_note, contactId=contact_id, kind="followup", text="Send the deck")

    account.save("extractions", **item)

    assert [row["contactId"] for row in account.list_records("followUps")] == [contact_id]


@pytest.mark.parametrize("name", ["Ben Carter", "Dr Ben Carter", "Carter, Ben", "BEN CARTER"])
def test_item_goes_to_the_covered_contact_that_it_names(done_note, account, context, name):
    contact_id = account.create_contact(name=name)["id"]
    link_contact(account, done_note, contact_id)
    transcript = "Send the proposal on Friday. Ben is training for a marathon."

    account.save("voiceNotes", id=done_note["id"], transcript=transcript)
    run_queued_tasks(context)

    items = get_note(account, done_note["id"])["extractions"]
    assert [item["contactId"] for item in items] == [done_note["contactId"], contact_id]


def test_shared_note_outlives_its_own_contact(done_note, account):
    contact_id = account.create_contact(name="Ben Carter")["id"]
    link_contact(account, done_note, contact_id)
    item = build_item(done_note, contactId=contact_id, kind="interest", text="Sailing")
    account.save("extractions", **item)
    _, cursor = account.pull()

    account.delete("contacts", done_note["contactId"])

    changes, _ = account.pull(cursor)
    (note,) = changes["voiceNotes"]
    assert (note["contactId"], note["transcript"]) == (contact_id, done_note["transcript"])
    assert [row["text"] for row in changes["extractions"] if not row["deletedAt"]] == ["Sailing"]


def test_deleted_note_loses_its_links(done_note, account):
    link_contact(account, done_note, account.create_contact(name="Ben Carter")["id"])

    account.delete("voiceNotes", done_note["id"])

    assert account.list_records("noteContacts") == []


def test_accepted_interest_creates_no_follow_up(done_note, account):
    account.save("extractions", id=done_note["extractions"][1]["id"], accepted=True)

    assert summarize_follow_ups(account) == []


def test_second_review_does_not_revive_a_deleted_follow_up(done_note, account):
    item_id = done_note["extractions"][0]["id"]
    account.save("extractions", id=item_id, accepted=True)
    account.delete("followUps", item_id)

    account.save("extractions", id=item_id, accepted=True, text="Call again")

    assert summarize_follow_ups(account) == []


def test_offline_review_and_completion_both_apply(set_time, done_note, account):
    item_id = done_note["extractions"][0]["id"]
    edits = [
        build_edit("extractions", id=item_id, accepted=True),
        build_edit("followUps", id=item_id, done=True),
    ]
    set_time("2027-01-13T09:00Z")

    account.push(*edits)
    account.push(*edits)

    assert summarize_follow_ups(account) == [("Call back about pricing", "2027-01-15", True)]


def test_item_must_belong_to_the_contact_of_its_note(done_note, account):
    other_contact_id = account.create_contact("Daniel Reyes")["id"]
    item = build_item(done_note, contactId=other_contact_id, kind="context", text="Hiring")

    assert account.edit("extractions", **item)["error"]["code"] == "validation_failed"


def test_another_user_cannot_accept_an_item(done_note, other_account):
    result = other_account.edit("extractions", id=done_note["extractions"][0]["id"], accepted=True)

    assert result["error"]["code"] == "not_found"


def test_corrected_transcript_replaces_the_unaccepted_items(done_note, account, context):
    account.save("voiceNotes", id=done_note["id"], transcript="Email her Thursday about pricing")
    run_queued_tasks(context)

    assert summarize_items(get_note(account, done_note["id"])) == [
        ("followup", "Email her about pricing", "2027-01-14")
    ]


def test_corrected_transcript_does_not_repeat_an_accepted_item(done_note, account, context):
    account.save("extractions", id=done_note["extractions"][0]["id"], accepted=True)
    transcript = "Call back Friday about pricing. She loves skiing."

    account.save("voiceNotes", id=done_note["id"], transcript=transcript)
    run_queued_tasks(context)

    items = get_note(account, done_note["id"])["extractions"]
    assert [(item["text"], item["accepted"]) for item in items] == [
        ("Call back about pricing", True),
        ("Loves skiing", False),
    ]


def test_deleting_a_note_keeps_its_follow_ups(done_note, account):
    account.save("extractions", id=done_note["extractions"][0]["id"], accepted=True)

    account.delete("voiceNotes", done_note["id"])

    assert summarize_follow_ups(account) == [("Call back about pricing", "2027-01-15", False)]


def test_note_typed_offline_is_extracted_after_sync(set_time, account, context, contact_id):
    fields = {"contactId": contact_id, "recordedAt": format_days_ago(1)}

    note = account.save("voiceNotes", **fields, transcript="Send the deck tomorrow")
    run_queued_tasks(context)

    assert summarize_items(get_note(account, note["id"])) == [
        ("followup", "Send the deck", "2027-01-12")
    ]


def post_typed_note(account, contact_id, **fields):
    body = {"contactId": contact_id, "recordedAt": format_days_ago(0), "text": "Call her Friday"}
    return account.client.post("/extractions", json=body | fields)


def test_extractions_route_returns_the_items_at_once(set_time, account, contact_id):
    response = post_typed_note(account, contact_id)

    assert summarize_items(response.json()) == [("followup", "Call her", "2027-01-15")]


def test_repeated_typed_note_is_stored_once(account, contact_id):
    note_id = str(uuid4())

    post_typed_note(account, contact_id, id=note_id)
    post_typed_note(account, contact_id, id=note_id)

    assert len(account.list_records("extractions")) == 1


@pytest.mark.parametrize("text", ["", "   ", "a" * 4001, "call\x00her"])
def test_invalid_typed_text_is_refused(account, contact_id, text):
    assert post_typed_note(account, contact_id, text=text).status_code == 422


def test_typed_note_for_a_contact_of_another_user_is_not_found(contact_id, other_account):
    assert post_typed_note(other_account, contact_id).status_code == 404
