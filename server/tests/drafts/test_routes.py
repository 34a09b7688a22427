from uuid import uuid4

from tests.drafts.helpers import create_draft, regenerate_draft, request_draft
from tests.signals.helpers import promote_maya
from tests.support.accounts import format_days_ago


def add_typed_note(account, contact_id, text):
    """Return the note's extractions, which are not accepted yet."""
    body = {"contactId": contact_id, "text": text, "recordedAt": format_days_ago(0)}
    assert account.client.post("/extractions", json=body).status_code == 200
    return account.list_records("extractions")


def test_draft_is_stored_and_synced(account):
    draft = create_draft(account, account.create_contact()["id"])

    assert draft["body"].startswith("Hi Maya,\n\n")
    assert account.list_records("drafts") == [draft]


def test_repeated_id_returns_the_same_draft(account):
    contact_id = account.create_contact()["id"]
    draft = create_draft(account, contact_id)

    assert create_draft(account, contact_id, id=draft["id"]) == draft


def test_draft_for_a_signal_opens_with_its_opener(account):
    signal = promote_maya(account)

    draft = create_draft(account, signal["contactId"], signalId=signal["id"])

    assert draft["body"].startswith(f"Hi Maya,\n\n{signal['opener']}")


def test_unanswered_signal_is_used_without_being_requested(account):
    signal = promote_maya(account)

    draft = create_draft(account, signal["contactId"])

    assert (draft["signalId"], draft["basedOn"]) == (signal["id"], ["Promotion"])


def test_signal_before_the_last_touch_is_not_used(account):
    signal = promote_maya(account)
    account.log_touch(signal["contactId"], channel="email")

    assert create_draft(account, signal["contactId"])["signalId"] is None


def test_note_with_no_accepted_item_means_no_long_silence(account):
    contact_id = account.create_contact()["id"]
    account.log_touch(contact_id, channel="email", at=format_days_ago(145))
    add_typed_note(account, contact_id, "Had a good call")

    draft = create_draft(account, contact_id)

    assert "last_touch" not in [fact["kind"] for fact in draft["facts"]]


def test_dismissed_signal_is_not_used(account):
    signal = promote_maya(account)
    account.save("signals", id=signal["id"], dismissed=True)

    assert create_draft(account, signal["contactId"])["signalId"] is None


def test_open_follow_up_and_touch_note_are_used(set_time, account):
    contact_id = account.create_contact()["id"]
    account.log_touch(contact_id, days_ago=20, note="Loves sailing")
    account.save("followUps", contactId=contact_id, text="Send the deck", done=True)
    account.save("followUps", contactId=contact_id, text="Call about pricing", dueDate="2027-01-15")

    draft = create_draft(account, contact_id, purpose="catch_up")

    assert draft["basedOn"] == ["Call about pricing", "Sailing"]


def test_extraction_is_used_only_once_accepted(account):
    contact_id = account.create_contact()["id"]
    (extraction,) = add_typed_note(account, contact_id, "She is training for her first marathon")
    unaccepted_labels = create_draft(account, contact_id)["basedOn"]

    account.save("extractions", id=extraction["id"], accepted=True)

    assert unaccepted_labels == []
    assert create_draft(account, contact_id)["basedOn"] == ["Marathon training"]


def test_topic_of_the_last_sent_draft_is_not_raised_again(account):
    contact_id = account.create_contact()["id"]
    account.log_touch(contact_id, days_ago=20, note="Loves sailing")
    account.save("drafts", id=create_draft(account, contact_id)["id"], sent=True)

    assert "sailing" not in create_draft(account, contact_id)["body"]


def test_regeneration_shares_only_the_greeting_with_its_parent(account):
    draft = create_draft(account, account.create_contact()["id"])

    regenerated = regenerate_draft(account, draft).json()

    shared = set(draft["body"].split("\n\n")) & set(regenerated["body"].split("\n\n"))
    assert shared == {"Hi Maya,", "Best"}


def test_device_can_write_its_own_draft(account):
    contact_id = account.create_contact()["id"]

    record = account.save(
        "drafts", contactId=contact_id, channel="sms", body="Hi", isGenerated=True
    )

    assert (record["body"], record["isGenerated"]) == ("Hi", False)


def test_channel_of_a_generated_draft_cannot_change(account):
    draft = create_draft(account, account.create_contact()["id"])

    result = account.edit("drafts", id=draft["id"], channel="sms")

    assert result["error"]["code"] == "validation_failed"


def test_deleted_contact_is_not_found(account):
    contact_id = account.create_contact()["id"]
    account.delete("contacts", contact_id)

    assert request_draft(account, contact_id).status_code == 404


def test_unknown_signal_is_not_found(account):
    contact_id = promote_maya(account)["contactId"]

    assert request_draft(account, contact_id, signalId=str(uuid4())).status_code == 404


def test_other_users_records_are_not_found(account, other_account):
    signal = promote_maya(account)
    draft = create_draft(account, signal["contactId"])
    own_contact_id = other_account.create_contact()["id"]

    responses = [
        request_draft(other_account, signal["contactId"]),
        request_draft(other_account, own_contact_id, id=draft["id"]),
        request_draft(other_account, own_contact_id, parentDraftId=draft["id"]),
        request_draft(other_account, own_contact_id, signalId=signal["id"]),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


def test_deleting_a_contact_erases_its_drafts(account):
    contact_id = account.create_contact()["id"]
    draft = account.save("drafts", contactId=contact_id, channel="email", subject="Hi", body="Hi")

    account.delete("contacts", contact_id)

    tombstone = account.get_record("drafts", draft["id"])
    assert (tombstone["subject"], tombstone["body"]) == (None, "")
