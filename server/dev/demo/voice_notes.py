"""Typed notes of the demo account, run through the real extractor."""

from datetime import timedelta

from warmlist.contacts.models import Contact
from warmlist.core.context import AppContext
from warmlist.services import Services
from warmlist.sync.writes import WriteContext
from warmlist.voice_notes import service
from warmlist.voice_notes.items import list_extractions
from warmlist.voice_notes.schemas import TypedNoteRequest

# Contact name: the note's text, and whether the user has reviewed it.
NOTES = {
    "Maya Okafor": (
        "Good coffee with Maya. Budget is approved, and she's training for her first marathon.",
        True,
    ),
    "Gabriel Costa": ("They are opening an office in Lisbon. He loves trail running.", True),
    "Daniel Reyes": (
        "Quick call with Daniel. I said I'd introduce him to our photographer next week. "
        "Their new studio opens next month, and he's really into sailing.",
        False,
    ),
}


def add_demo_voice_notes(
    context: AppContext[Services], write: WriteContext, contacts: dict[str, Contact]
) -> None:
    for name, (text, is_reviewed) in NOTES.items():
        contact = contacts[name]
        recorded_at = (is_reviewed and contact.last_touch_at) or write.now - timedelta(hours=2)
        request = TypedNoteRequest(contact_id=contact.id, text=text, recorded_at=recorded_at)
        items = service.extract_items(
            context.services.extractor, text, request.recorded_at, write.user, contact
        )
        note = service.add_typed_note(write, request, items)
        note.is_reviewed = is_reviewed
        for extraction in list_extractions(write.session, note.id):
            extraction.accepted = is_reviewed
