from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.support.accounts import format_days_ago
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import TONE, get_note, upload_note
from warmlist.voice_notes.transcription.protocol import TranscriptionError


@pytest.fixture
def account(set_time, create_account):
    return create_account(plan="free")


@pytest.fixture
def over_quota_note_id(account, contact_id):
    note_id = str(uuid4())
    for _ in range(5):
        upload_note(account, contact_id)
    upload_note(account, contact_id, id=note_id)
    return note_id


def get_used_count(account):
    return account.client.get("/billing/usage").json()["voiceExtractions"]["used"]


def test_concurrent_uploads_use_exactly_five_extractions(account, contact_id):
    with ThreadPoolExecutor(8) as pool:
        responses = list(pool.map(lambda _: upload_note(account, contact_id), range(8)))

    assert sorted(response.status_code for response in responses) == [202] * 5 + [402] * 3


def test_note_over_the_quota_keeps_its_audio(account, over_quota_note_id):
    note = get_note(account, over_quota_note_id)

    assert (note["status"], note["errorCode"]) == ("failed", "plan_limit_reached")
    assert account.client.get(f"/voice-notes/{over_quota_note_id}/audio").content == TONE


def test_refusal_says_that_the_note_is_stored(account, contact_id, over_quota_note_id):
    assert upload_note(account, contact_id).json()["details"]["isStored"] is True


def test_retry_over_the_quota_names_the_limit(account, over_quota_note_id):
    response = account.client.post(f"/voice-notes/{over_quota_note_id}/retry")

    assert (response.status_code, response.json()["details"]["limit"]) == (402, "voice_extractions")


def test_repeated_upload_starts_the_note_in_the_next_month(
    set_time, account, contact_id, over_quota_note_id
):
    set_time("2027-02-01T09:00Z")

    response = upload_note(account, contact_id, id=over_quota_note_id)

    assert (response.status_code, response.json()["status"]) == (202, "extracting")


def test_failed_transcription_uses_no_quota(account, context, contact_id, transcriber):
    transcriber.transcript = TranscriptionError("HTTP 503")

    upload_note(account, contact_id)
    run_queued_tasks(context)

    assert get_used_count(account) == 0


def test_corrected_transcript_uses_no_further_quota(done_note, account, context):
    account.save("voiceNotes", id=done_note["id"], transcript="Send the deck")
    run_queued_tasks(context)

    assert get_used_count(account) == 1


def test_typed_note_uses_no_quota(account, context, contact_id):
    account.save("voiceNotes", contactId=contact_id, recordedAt=format_days_ago(0), transcript="Hi")
    run_queued_tasks(context)

    assert get_used_count(account) == 0
