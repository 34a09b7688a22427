import psutil
import pytest

from dev.server_process import wait_until
from dev.synthetic_audio import synthesize_speech, synthesize_tone
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_items, upload_note
from warmlist.jobs.queue import claim_task
from warmlist.jobs.worker import WORKER_NICENESS
from warmlist.voice_notes.extraction.extractor import RuleBasedExtractor
from warmlist.voice_notes.jobs import record_failure, transcribe_note
from warmlist.voice_notes.service import TRANSCRIBE_TASK
from warmlist.voice_notes.transcription.encoding import encode_audio
from warmlist.voice_notes.transcription.protocol import TranscriptionError


def claim_transcription(context):
    with context.open_session() as session:
        return claim_task(session, [TRANSCRIBE_TASK])


def find_worker(server):
    processes = psutil.Process(server.process.pid).children(recursive=True)
    server_niceness = psutil.Process(server.process.pid).nice()
    worker_niceness = min(server_niceness + WORKER_NICENESS, 19)
    return next((process for process in processes if process.nice() == worker_niceness), None)


def test_processed_note_has_its_transcript_and_items(done_note):
    assert done_note["status"] == "done"
    assert done_note["transcript"] == "call back friday about pricing she loves sailing"
    assert summarize_items(done_note) == [
        ("followup", "Call back about pricing", "2027-01-15"),
        ("interest", "Loves sailing", None),
    ]


def test_dates_resolve_in_the_time_zone_of_the_user(set_time, create_account, context, transcriber):
    account = create_account(timezone="America/Los_Angeles")
    transcriber.transcript = "call her tomorrow"

    response = upload_note(account, account.create_contact()["id"], recordedAt="2027-01-12T03:00Z")
    run_queued_tasks(context)

    note = get_note(account, response.json()["id"])
    assert summarize_items(note) == [("followup", "Call her", "2027-01-12")]


def test_silent_recording_fails_with_no_speech(account, contact_id):
    note = upload_note(account, contact_id, encode_audio(synthesize_tone(3, amplitude=5))).json()

    assert (note["status"], note["errorCode"]) == ("failed", "no_speech")


@pytest.mark.parametrize(
    ("transcript", "expected_code"),
    [("", "no_speech"), (TranscriptionError("HTTP 503"), "transcription_failed")],
)
def test_note_without_a_transcript_fails(
    account, context, contact_id, transcriber, transcript, expected_code
):
    transcriber.transcript = transcript

    note_id = upload_note(account, contact_id).json()["id"]
    run_queued_tasks(context)

    note = get_note(account, note_id)
    assert (note["status"], note["errorCode"]) == ("failed", expected_code)


def test_failed_extraction_keeps_the_transcript(account, context, contact_id, monkeypatch):
    monkeypatch.setattr(RuleBasedExtractor, "extract_items", lambda *_: 1 / 0)
    note_id = upload_note(account, contact_id).json()["id"]
    task = claim_transcription(context)

    with pytest.raises(ZeroDivisionError):
        transcribe_note(context, task)
    record_failure(context, task)

    note = get_note(account, note_id)
    assert (note["status"], note["errorCode"]) == ("failed", "extraction_failed")
    assert note["transcript"] == "call back friday about pricing she loves sailing"


def test_retry_processes_a_failed_note(account, context, contact_id, transcriber):
    transcriber.transcript = TranscriptionError("HTTP 503")
    note_id = upload_note(account, contact_id).json()["id"]
    run_queued_tasks(context)
    transcriber.transcript = "send the deck"

    account.client.post(f"/voice-notes/{note_id}/retry")
    run_queued_tasks(context)

    assert summarize_items(get_note(account, note_id)) == [("followup", "Send the deck", None)]


def test_retry_leaves_a_done_note_alone(done_note, account):
    response = account.client.post(f"/voice-notes/{done_note['id']}/retry")

    assert response.json()["status"] == "done"


def test_task_that_runs_twice_keeps_the_same_items(account, context, contact_id):
    note_id = upload_note(account, contact_id).json()["id"]
    task = claim_transcription(context)
    transcribe_note(context, task)
    expected_note = get_note(account, note_id)

    transcribe_note(context, task)

    assert get_note(account, note_id) == expected_note


def test_note_that_is_deleted_while_queued_gives_no_items(account, context, contact_id):
    account.delete("voiceNotes", upload_note(account, contact_id).json()["id"])

    run_queued_tasks(context)

    assert account.list_records("extractions") == []


def test_killed_worker_loses_no_note(server, account, contact_id):
    audio = encode_audio(synthesize_speech("Remind me to send the proposal. " * 3))
    note_id = upload_note(account, contact_id, audio).json()["id"]

    wait_until(lambda: find_worker(server)).kill()
    wait_until(lambda: get_note(account, note_id)["status"] != "extracting")

    assert summarize_items(get_note(account, note_id)) == [("followup", "Send the proposal", None)]
    assert "crashed" in server.log_path.read_text()
