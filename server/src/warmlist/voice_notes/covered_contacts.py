import re
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from warmlist.contacts.form_of_address import get_form_of_address
from warmlist.contacts.models import Contact
from warmlist.voice_notes.models import NoteContact, VoiceNote


def covers_contact(session: Session, note: VoiceNote, contact_id: UUID) -> bool:
    """A note covers its own contact, and each contact that is linked to it."""
    if contact_id == note.contact_id:
        return True
    query = select(NoteContact.id).filter_by(contact_id=contact_id, voice_note_id=note.id)
    return session.exec(query).first() is not None


def list_covered_contacts(session: Session, note: VoiceNote) -> Sequence[Contact]:
    linked_ids = select(NoteContact.contact_id).filter_by(
        user_id=note.user_id, voice_note_id=note.id, deleted_at=None
    )
    contact_ids = [note.contact_id, *session.exec(linked_ids)]
    return session.exec(select(Contact).where(col(Contact.id).in_(contact_ids))).all()


def find_named_contact_id(text: str, contacts: Sequence[Contact]) -> UUID | None:
    """Return the id of the only contact whose first name is a word of `text`."""
    words = set(re.findall(r"[\w-]+", text))
    named_ids = [contact.id for contact in contacts if get_form_of_address(contact.name) in words]
    return named_ids[0] if len(named_ids) == 1 else None
