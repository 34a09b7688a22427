import pytest

from tests.voice_notes.conftest import TONE, list_stored_files, upload_note
from warmlist.voice_notes.service import MAX_TOTAL_AUDIO_BYTES


@pytest.fixture
def note_id(account, contact_id, monkeypatch):
    """A recording that fills the account."""
    monkeypatch.setitem(MAX_TOTAL_AUDIO_BYTES, "pro", len(TONE))
    return upload_note(account, contact_id).json()["id"]


def test_recording_past_the_limit_is_refused_and_not_stored(account, context, contact_id, note_id):
    response = upload_note(account, contact_id)

    assert (response.status_code, response.json()["code"]) == (409, "audio_limit_reached")
    assert len(list_stored_files(context)) == 1


def test_repeated_upload_succeeds_at_the_limit(account, contact_id, note_id):
    assert upload_note(account, contact_id, id=note_id).status_code == 202


def test_deleting_a_note_makes_room(account, contact_id, note_id):
    account.delete("voiceNotes", note_id)

    assert upload_note(account, contact_id).status_code == 202
