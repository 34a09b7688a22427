"""Uploads of synthesized speech, with the real transcriber."""

import pytest

from dev.synthetic_audio import synthesize_speech
from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note, summarize_items, upload_note
from warmlist.voice_notes.transcription.encoding import encode_audio
from warmlist.voice_notes.transcription.sphinx import SphinxTranscriber


@pytest.fixture
def transcriber():
    return SphinxTranscriber()


@pytest.fixture(scope="module")
def speech():
    return synthesize_speech("Call back Friday about pricing.")


def test_one_second_note_is_too_short(account, contact_id, speech):
    response = upload_note(account, contact_id, encode_audio(speech[:16_000]))

    assert response.json()["code"] == "audio_too_short"
    assert account.list_records("voiceNotes") == []


@pytest.mark.parametrize("container", ["mp4", "webm"])
def test_accepted_item_is_a_follow_up_dated_next_friday(
    set_time, account, context, contact_id, speech, container
):
    note_id = upload_note(account, contact_id, encode_audio(speech, container)).json()["id"]
    run_queued_tasks(context)

    for item in get_note(account, note_id)["extractions"]:
        account.save("extractions", id=item["id"], accepted=True)

    [follow_up] = account.list_records("followUps")
    assert follow_up["contactId"] == contact_id
    assert (follow_up["text"], follow_up["dueDate"]) == ("Call back about pricing", "2027-01-15")


def test_note_recorded_offline_is_dated_from_its_recording(
    set_time, account, context, contact_id, speech
):
    set_time("2027-01-16T09:00Z")

    response = upload_note(
        account, contact_id, encode_audio(speech), recordedAt="2027-01-12T09:00Z"
    )
    run_queued_tasks(context)

    note = get_note(account, response.json()["id"])
    assert (response.json()["status"], note["status"]) == ("extracting", "done")
    assert summarize_items(note) == [("followup", "Call back about pricing", "2027-01-15")]
