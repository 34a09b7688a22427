"""Edits that a device makes while its upload waits or runs."""

from uuid import uuid4

import pytest

from tests.briefcase.support import list_stored_paths, upload_file
from tests.support.accounts import format_days_ago
from tests.voice_notes.conftest import upload_note


@pytest.fixture
def record_id():
    return str(uuid4())


def test_rename_made_before_the_upload_applies(account, record_id):
    upload_file(account.client, id=record_id, createdAt=format_days_ago(2))

    result = account.edit(
        "briefcaseFiles", id=record_id, name="New.pdf", updatedAt=format_days_ago(1)
    )

    assert (result["status"], result["record"]["name"]) == ("applied", "New.pdf")


def test_rename_made_before_the_upload_loses_to_a_later_rename(account, record_id):
    upload_file(account.client, id=record_id, createdAt=format_days_ago(2))
    account.save("briefcaseFiles", id=record_id, name="Later.pdf")

    result = account.edit(
        "briefcaseFiles", id=record_id, name="New.pdf", updatedAt=format_days_ago(1)
    )

    assert (result["status"], result["record"]["name"]) == ("superseded", "Later.pdf")


def test_note_edit_made_before_the_upload_applies(account, record_id):
    upload_note(account, account.create_contact()["id"], id=record_id, createdAt=format_days_ago(2))

    result = account.edit(
        "voiceNotes", id=record_id, transcript="Typed", updatedAt=format_days_ago(1)
    )

    assert (result["status"], result["record"]["transcript"]) == ("applied", "Typed")


def test_file_upload_after_its_deletion_stores_nothing(account, settings, record_id):
    account.delete("briefcaseFiles", record_id)

    upload_file(account.client, id=record_id)

    assert account.list_records("briefcaseFiles") == []
    assert list_stored_paths(settings) == []


def test_note_upload_after_its_deletion_stores_nothing(account, settings, record_id):
    contact_id = account.create_contact()["id"]
    account.save("voiceNotes", id=record_id, contactId=contact_id, deletedAt=format_days_ago(0))

    upload_note(account, contact_id, id=record_id)

    assert account.list_records("voiceNotes") == []
    assert list_stored_paths(settings) == []


@pytest.mark.parametrize(
    "fields", [{}, {"contactId": "00000000-0000-4000-8000-000000000000"}], ids=["absent", "unknown"]
)
def test_deletion_of_an_unknown_note_needs_a_contact(account, fields):
    result = account.edit("voiceNotes", deletedAt=format_days_ago(0), **fields)

    assert (result["status"], result["error"]["code"]) == ("rejected", "not_found")
