"""The key-people picker, which also covers the contacts over the plan limit."""

from collections.abc import Collection, Sequence
from typing import get_args
from uuid import UUID

from sqlalchemy import and_
from sqlmodel import Session, col, func

from warmlist.contact_slots.service import activate_picks, require_live_contacts, search_contacts
from warmlist.contacts.deferral import HAS_LOGGED_TOUCH
from warmlist.contacts.due_dates import recompute_due_dates
from warmlist.contacts.models import Contact, Tier
from warmlist.key_people.schemas import KeyPerson, KeyPersonPage, PickResult, TierPick
from warmlist.sync.writes import WriteContext

PAGE_SIZE = 100


def search_people(session: Session, user_id: UUID, query: str, offset: int) -> KeyPersonPage:
    contacts = search_contacts(
        session, user_id, is_over_plan_limit=None, query=query, offset=offset, limit=PAGE_SIZE + 1
    )
    return KeyPersonPage(
        people=[
            KeyPerson(
                **contact.model_dump(include=set(KeyPerson.model_fields)),
                contact_id=contact.id,
            )
            for contact in contacts[:PAGE_SIZE]
        ],
        next_offset=offset + PAGE_SIZE if len(contacts) > PAGE_SIZE else None,
    )


def apply_picks(write: WriteContext, picks: Sequence[TierPick]) -> PickResult:
    contact_ids = {pick.contact_id for pick in picks}
    require_live_contacts(write, contact_ids)
    for tier in get_args(Tier):
        _set_tier(write, [pick.contact_id for pick in picks if pick.tier == tier], tier)
    recompute_due_dates(write, contact_ids)
    activated_count, over_plan_limit_count = activate_picks(
        write, [pick.contact_id for pick in picks if pick.tier != "other"]
    )
    return PickResult(
        activated_count=activated_count, over_plan_limit_pick_count=over_plan_limit_count
    )


def _set_tier(write: WriteContext, contact_ids: Collection[UUID], tier: Tier) -> None:
    """A pick ends the deferral. Taking it back leaves the contact as its import would."""
    unedited_fields = func.array_remove(Contact.edited_fields, "tier")
    is_backlog = and_(
        col(Contact.import_id).is_not(None), col(Contact.cadence_days).is_(None), ~HAS_LOGGED_TOUCH
    )
    is_picked = tier != "other"
    write.update_rows(
        Contact,
        col(Contact.id).in_(contact_ids),
        tier=tier,
        is_cadence_deferred=False if is_picked else is_backlog,
        is_deferral_suspended=False,
        edited_fields=func.array_append(unedited_fields, "tier") if is_picked else unedited_fields,
    )
