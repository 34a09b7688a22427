import json

import pytest

from tests.support.accounts import format_days_ago


@pytest.fixture
def note(account):
    body = {
        "contactId": account.create_contact()["id"],
        "text": "Call back Friday about pricing",
        "recordedAt": format_days_ago(0),
    }
    return account.client.post("/extractions", json=body).json()


def test_deleting_a_note_erases_its_transcript_and_items(account, note):
    account.delete("voiceNotes", note["id"])

    assert "pricing" not in json.dumps(account.pull()[0])


def test_deleting_a_contact_erases_its_transcripts_and_items(account, note):
    account.delete("contacts", note["contactId"])

    assert "pricing" not in json.dumps(account.pull()[0])
