from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from dev.synthetic_audio import synthesize_tone
from tests.support.jobs import run_job, run_queued_tasks
from tests.voice_notes.conftest import TONE, get_note, list_stored_files, upload_note
from warmlist.voice_notes.transcription.audio import decode_audio
from warmlist.voice_notes.transcription.encoding import encode_audio

PLAYLIST = b"ffconcat version 1.0\nfile other.m4a\n"


def test_upload_is_measured_and_queued(account, contact_id):
    response = upload_note(account, contact_id)

    note = response.json()
    assert (response.status_code, note["status"], note["durationSec"]) == (202, "extracting", 3)
    assert (len(note["waveform"]), max(note["waveform"])) == (48, 100)


@pytest.mark.parametrize(
    ("audio", "expected_status", "expected_code"),
    [
        pytest.param(b"", 422, "audio_empty", id="empty"),
        pytest.param(b"%PDF-1.7 " * 200, 422, "audio_unreadable", id="not audio"),
        pytest.param(PLAYLIST, 422, "audio_unreadable", id="playlist"),
        pytest.param(TONE[: len(TONE) // 2], 422, "audio_unreadable", id="truncated"),
        pytest.param(encode_audio(synthesize_tone(1)), 422, "audio_too_short", id="1 s"),
        pytest.param(encode_audio(synthesize_tone(63), "wav"), 422, "audio_too_long", id="63 s"),
        pytest.param(bytes(5 * 1024 * 1024 + 1), 413, "payload_too_large", id="over 5 MB"),
    ],
)
def test_bad_upload_is_refused_and_stores_nothing(
    account, context, contact_id, audio, expected_status, expected_code
):
    response = upload_note(account, contact_id, audio)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert account.list_records("voiceNotes") == []
    assert list_stored_files(context) == []


def test_recording_that_the_encoder_padded_past_60_seconds_is_accepted(account, contact_id):
    response = upload_note(account, contact_id, encode_audio(synthesize_tone(60.6), "wav"))

    assert response.json()["durationSec"] == 60


def test_repeated_uploads_make_one_note(account, context, contact_id):
    note_id = str(uuid4())

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: upload_note(account, contact_id, id=note_id), range(4)))
    run_queued_tasks(context)

    assert [response.status_code for response in responses] == [202] * 4
    assert len(get_note(account, note_id)["extractions"]) == 2
    assert len(list_stored_files(context)) == 1


def test_repeated_upload_does_not_revive_a_deleted_note(done_note, account, contact_id):
    account.delete("voiceNotes", done_note["id"])

    upload_note(account, contact_id, id=done_note["id"])

    assert account.list_records("voiceNotes") == []


def test_owner_downloads_the_uploaded_audio(done_note, account):
    response = account.client.get(f"/voice-notes/{done_note['id']}/audio")

    assert (response.headers["content-type"], response.content) == ("audio/mp4", TONE)


def test_browser_recording_is_downloaded_as_mp4(account, contact_id, tmp_path):
    note = upload_note(account, contact_id, encode_audio(synthesize_tone(3), "webm")).json()
    path = tmp_path / "download"

    path.write_bytes(account.client.get(f"/voice-notes/{note['id']}/audio").content)

    audio = decode_audio(path, max_duration_seconds=60)
    assert (audio.mime, round(audio.duration_seconds)) == ("audio/mp4", 3)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("GET", "/audio"), ("POST", "/retry")])
def test_note_of_another_user_is_not_found(done_note, other_account, method, suffix):
    response = other_account.client.request(method, f"/voice-notes/{done_note['id']}{suffix}")

    assert response.status_code == 404


def test_upload_for_a_contact_of_another_user_is_not_found(context, contact_id, other_account):
    assert upload_note(other_account, contact_id).status_code == 404
    assert list_stored_files(context) == []


def test_upload_with_the_note_id_of_another_user_is_not_found(done_note, other_account):
    response = upload_note(other_account, other_account.create_contact()["id"], id=done_note["id"])

    assert response.status_code == 404


def test_audio_is_deleted_after_its_contact(done_note, account, context):
    upload_note(account, account.create_contact("Daniel Reyes")["id"])
    account.delete("contacts", done_note["contactId"])

    run_job(context, "delete-note-audio")

    assert len(list_stored_files(context)) == 1
