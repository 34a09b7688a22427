from dataclasses import dataclass, replace
from uuid import uuid4

import pytest

from dev.synthetic_audio import synthesize_tone
from tests.support.accounts import format_days_ago
from tests.support.jobs import run_queued_tasks
from warmlist.voice_notes.transcription.encoding import encode_audio

TONE = encode_audio(synthesize_tone(3))


@dataclass
class FakeTranscriber:
    """Returns `transcript`, or raises it if it is an exception."""

    transcript: str | Exception = "call back friday about pricing she loves sailing"

    def transcribe_audio(self, audio_path):
        if isinstance(self.transcript, Exception):
            raise self.transcript
        return self.transcript


@pytest.fixture
def transcriber():
    return FakeTranscriber()


@pytest.fixture
def services(services, transcriber):
    return replace(services, transcriber=transcriber)


@pytest.fixture
def contact_id(account):
    return account.create_contact()["id"]


@pytest.fixture
def done_note(set_time, account, context, contact_id):
    """A note of Tuesday 2027-01-12, with a follow-up item and an interest item."""
    note_id = upload_note(account, contact_id).json()["id"]
    run_queued_tasks(context)
    return get_note(account, note_id)


def upload_note(account, contact_id, audio=TONE, **fields):
    data = {"id": str(uuid4()), "contactId": contact_id, "recordedAt": format_days_ago(0), **fields}
    return account.client.post("/voice-notes", data=data, files={"audio": ("note", audio)})


def get_note(account, note_id):
    return account.client.get(f"/voice-notes/{note_id}").json()


def summarize_items(note):
    return [(item["kind"], item["text"], item["dueDate"]) for item in note["extractions"]]


def summarize_follow_ups(account):
    return [(row["text"], row["dueDate"], row["done"]) for row in account.list_records("followUps")]


def list_stored_files(context):
    return [path for path in context.storage.directory.rglob("*") if path.is_file()]
