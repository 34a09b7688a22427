from uuid import UUID, uuid4

import pytest

from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_items, upload_note
from warmlist.voice_notes.models import VoiceNote

DEVICE_TRANSCRIPT = "Send the deck on Thursday."


@pytest.fixture
def account(set_time, create_account):
    return create_account(plan="free")


@pytest.fixture
def over_quota_note_id(account, contact_id):
    note_id = str(uuid4())
    for _ in range(5):
        upload_note(account, contact_id, transcript=DEVICE_TRANSCRIPT)
    upload_note(account, contact_id, id=note_id, transcript=DEVICE_TRANSCRIPT)
    return note_id


def test_job_uses_the_uploaded_transcript(account, context, contact_id):
    note_id = upload_note(account, contact_id, transcript=DEVICE_TRANSCRIPT).json()["id"]
    run_queued_tasks(context)

    note = get_note(account, note_id)
    assert (note["status"], note["transcript"]) == ("done", DEVICE_TRANSCRIPT)
    assert summarize_items(note) == [("followup", "Send the deck", "2027-01-14")]


def test_note_is_extracting_until_its_job_runs(account, contact_id):
    note = upload_note(account, contact_id, transcript=DEVICE_TRANSCRIPT).json()

    assert (note["status"], note["transcript"]) == ("extracting", None)


@pytest.mark.parametrize("transcript", ["", " \n"])
def test_server_transcribes_after_a_blank_transcript(account, context, contact_id, transcript):
    note_id = upload_note(account, contact_id, transcript=transcript).json()["id"]
    run_queued_tasks(context)

    assert get_note(account, note_id)["transcript"].lower().startswith("call back friday")


@pytest.mark.parametrize("transcript", ["a" * 4001, "call\x00back"], ids=["too_long", "nul"])
def test_invalid_transcript_is_refused(account, contact_id, transcript):
    assert upload_note(account, contact_id, transcript=transcript).status_code == 422


def test_uploaded_transcripts_use_the_quota(account, context, over_quota_note_id):
    run_queued_tasks(context)

    note = get_note(account, over_quota_note_id)
    assert (note["errorCode"], note["transcript"]) == ("plan_limit_reached", None)


def test_retry_within_the_quota_uses_the_uploaded_transcript(
    account, context, over_quota_note_id, set_time
):
    set_time("2027-02-01T15:00:00Z")

    account.client.post(f"/voice-notes/{over_quota_note_id}/retry")
    run_queued_tasks(context)

    assert get_note(account, over_quota_note_id)["transcript"] == DEVICE_TRANSCRIPT


@pytest.mark.parametrize(
    ("collection", "id_field"), [("voiceNotes", "id"), ("contacts", "contactId")]
)
def test_deletion_erases_the_uploaded_transcript(
    account, context, contact_id, collection, id_field
):
    note = upload_note(account, contact_id, transcript=DEVICE_TRANSCRIPT).json()

    account.delete(collection, note[id_field])

    with context.open_session() as session:
        assert session.get_one(VoiceNote, UUID(note["id"])).device_transcript is None
