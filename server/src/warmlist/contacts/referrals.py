"""Keeps `referred_by_contact_id` on another live contact of the same user, or empty."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import text
from sqlmodel import col

from warmlist.contacts.models import Contact
from warmlist.core.errors import NotFoundError
from warmlist.core.schemas import build_field_error
from warmlist.sync.bulk import is_among
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import WriteContext

_REDIRECT_MERGED_REFERRERS = text("""
    UPDATE contacts SET referred_by_contact_id = referrer.merged_into_id, version = :version
    FROM contacts AS referrer
    WHERE contacts.user_id = :user_id AND referrer.id = contacts.referred_by_contact_id
      AND referrer.merged_into_id IS NOT NULL
""")
_CLEAR_SELF_REFERRALS = text("""
    UPDATE contacts SET referred_by_contact_id = NULL, version = :version
    WHERE user_id = :user_id AND referred_by_contact_id = coalesce(merged_into_id, id)
""")
_INHERIT_REFERRERS = text("""
    UPDATE contacts SET referred_by_contact_id = merged.referred_by_contact_id, version = :version
    FROM contacts AS merged
    WHERE merged.user_id = :user_id AND merged.referred_by_contact_id IS NOT NULL
      AND contacts.id = merged.merged_into_id AND contacts.referred_by_contact_id IS NULL
""")
_CLEAR_MERGED_CONTACTS = text("""
    UPDATE contacts SET referred_by_contact_id = NULL, version = :version
    WHERE user_id = :user_id AND referred_by_contact_id IS NOT NULL AND merged_into_id IS NOT NULL
""")


def resolve_referrer(write: WriteContext, contact: Contact) -> None:
    """Follow merges of the referrer that a device has set, or refuse it."""
    referrer_id = contact.referred_by_contact_id
    if referrer_id is None:
        return
    # Loading the edited row again would discard its new values.
    if referrer_id != contact.id:
        referrer_id = _get_live_referrer_id(write, referrer_id)
    if referrer_id == contact.id:
        raise build_field_error("referred_by_contact_id", "must differ from the contact's id")
    contact.referred_by_contact_id = referrer_id


def merge_referrals(write: WriteContext) -> None:
    """A target keeps its referrer, or takes that of a contact that was merged into it."""
    for statement in (
        _REDIRECT_MERGED_REFERRERS,
        _CLEAR_SELF_REFERRALS,
        _INHERIT_REFERRERS,
        _CLEAR_MERGED_CONTACTS,
    ):
        write.execute(statement)


def erase_referrals(write: WriteContext, contact_ids: Collection[UUID]) -> None:
    """Forget who referred the contacts, and whom they referred."""
    referrer_id = col(Contact.referred_by_contact_id)
    is_involved = is_among(col(Contact.id), contact_ids) | is_among(referrer_id, contact_ids)
    write.update_rows(Contact, referrer_id.is_not(None), is_involved, referred_by_contact_id=None)


def _get_live_referrer_id(write: WriteContext, referrer_id: UUID) -> UUID:
    try:
        return get_owned_row(write.session, Contact, referrer_id, write.user.id).id
    except NotFoundError as error:
        raise build_field_error("referred_by_contact_id", "must name a live contact") from error
