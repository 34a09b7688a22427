from uuid import UUID

from sqlmodel import Session

from warmlist.contacts.service import get_active_contact
from warmlist.core.users import User
from warmlist.draft_templates.field_values import get_field_values
from warmlist.draft_templates.models import DraftTemplate
from warmlist.draft_templates.rendering import render_template
from warmlist.drafts.generator import DraftChannel
from warmlist.drafts.models import Draft
from warmlist.drafts.schemas import DraftCreation
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.storage_limits import require_text_capacity
from warmlist.sync.writes import begin_write


def create_template_draft(
    session: Session, user: User, creation: DraftCreation, template_id: UUID
) -> Draft:
    """Store the filled template as a draft that the user wrote. No generator or quota is used."""
    write = begin_write(session, user.id)
    if session.get(Draft, creation.id):
        return get_owned_row(session, Draft, creation.id, user.id)
    template = get_owned_row(session, DraftTemplate, template_id, user.id)
    contact = get_active_contact(session, creation.contact_id, user.id)
    values = get_field_values(contact)
    subject = template.subject if creation.channel == DraftChannel.EMAIL else None
    draft = Draft(
        id=creation.id,
        user_id=user.id,
        contact_id=contact.id,
        channel=creation.channel,
        subject=render_template(subject or "", values) or None,
        body=render_template(template.body, values),
        created_at=write.now,
        updated_at=write.now,
    )
    require_text_capacity(write, draft.body)
    write.save_row(draft)
    return draft
