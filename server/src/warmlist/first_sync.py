"""Chooses the records that a new device receives first: Today's cards and their briefs."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, select, true, union
from sqlmodel import Session

from warmlist.accounts.collections import USERS
from warmlist.contacts.collections import CONTACTS, FOLLOW_UPS, TOUCHES
from warmlist.core.users import User
from warmlist.draft_templates.collections import DRAFT_TEMPLATES
from warmlist.drafts.collections import DRAFTS
from warmlist.saved_filters.collections import SAVED_FILTERS
from warmlist.shortlists.collections import SHORTLIST_ITEMS, SHORTLISTS
from warmlist.signals.collections import SIGNALS
from warmlist.sync.collection import Collection
from warmlist.sync.preview import PreviewScope
from warmlist.tags.collections import CONTACT_TAGS, TAGS
from warmlist.voice_notes.collections import EXTRACTIONS, NOTE_CONTACTS, VOICE_NOTES
from warmlist.wins.collections import WINS

CONTACT_IDS = bindparam("contact_ids", type_=ARRAY(Uuid))

# Two, because the latest is dated tomorrow after a westward change of time zone.
SELECT_SHORTLIST_IDS = (
    select(SHORTLISTS.table.c.id)
    .where(SHORTLISTS.table.c.user_id == bindparam("user_id"))
    .order_by(SHORTLISTS.table.c.date.desc())
    .limit(2)
    .correlate(None)
)


def list_shortlisted_contact_ids(session: Session, user: User) -> list[UUID]:
    items = SHORTLIST_ITEMS.table.c
    statement = select(items.contact_id).where(
        items.shortlist_id.in_(SELECT_SHORTLIST_IDS), items.deleted_at.is_(None)
    )
    return list(session.scalars(statement.distinct(), {"user_id": user.id}))


def _is_of_contacts(collection: Collection[Any]) -> ColumnElement[bool]:
    return collection.table.c.contact_id == any_(CONTACT_IDS)


def _is_selected(column: ColumnElement[Any], *selections: Any) -> ColumnElement[bool]:
    """As an array, the ids are looked up in the column's index whatever the planner estimates."""
    ids = union(*(selection.correlate(None) for selection in selections))
    return column == any_(func.array(ids.scalar_subquery()))


def _build_conditions() -> dict[Collection[Any], ColumnElement[bool]]:
    contacts = CONTACTS.table.c
    is_listed = contacts.id == any_(CONTACT_IDS)
    # A brief names the contact's referrer, and the people whom they referred, with their wins.
    related_contact_ids = (
        select(contacts.id).where(is_listed),
        select(contacts.referred_by_contact_id).where(is_listed),
        select(contacts.id).where(contacts.referred_by_contact_id == any_(CONTACT_IDS)),
    )
    # A note can belong to one contact, and be linked to or have items about another.
    note_ids = (
        select(VOICE_NOTES.table.c.id).where(_is_of_contacts(VOICE_NOTES)),
        select(NOTE_CONTACTS.table.c.voice_note_id).where(_is_of_contacts(NOTE_CONTACTS)),
        select(EXTRACTIONS.table.c.voice_note_id).where(_is_of_contacts(EXTRACTIONS)),
    )
    contact_children: tuple[Collection[Any], ...] = (
        SHORTLIST_ITEMS,
        CONTACT_TAGS,
        TOUCHES,
        FOLLOW_UPS,
        SIGNALS,
        DRAFTS,
    )
    return {
        USERS: true(),
        TAGS: true(),
        DRAFT_TEMPLATES: true(),
        SAVED_FILTERS: true(),
        SHORTLISTS: SHORTLISTS.table.c.id.in_(SELECT_SHORTLIST_IDS),
        CONTACTS: _is_selected(contacts.id, *related_contact_ids),
        WINS: _is_selected(WINS.table.c.contact_id, *related_contact_ids),
        VOICE_NOTES: _is_selected(VOICE_NOTES.table.c.id, *note_ids),
        NOTE_CONTACTS: _is_selected(NOTE_CONTACTS.table.c.voice_note_id, *note_ids),
        EXTRACTIONS: _is_selected(EXTRACTIONS.table.c.voice_note_id, *note_ids),
        **{collection: _is_of_contacts(collection) for collection in contact_children},
    }


PREVIEW_SCOPE = PreviewScope(list_shortlisted_contact_ids, _build_conditions())
