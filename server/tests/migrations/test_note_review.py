from tests.support.jobs import run_queued_tasks
from tests.voice_notes.conftest import get_note

NOTE_ID = "e23747ad-6ead-4400-8834-51d4034baf11"
ITEM_ID = "25334290-7bcc-4d45-a38b-1a7a84eba5d0"


def test_correcting_a_released_note_updates_its_accepted_item(open_account, context):
    account = open_account("pro")
    account.save("extractions", id=ITEM_ID, accepted=True)

    account.save("voiceNotes", id=NOTE_ID, transcript="Send two references on Thursday.")
    run_queued_tasks(context)

    items = get_note(account, NOTE_ID)["extractions"]
    assert [item["dueDate"] for item in items if item["kind"] == "followup"] == ["2026-12-03"]
