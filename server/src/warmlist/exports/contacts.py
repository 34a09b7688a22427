"""The contacts of an export, with the values that other tables hold."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.core.clock import get_local_date
from warmlist.core.users import User

FETCH_SIZE = 2000

_SELECT_CONTACTS = text("""
    SELECT id, name, nickname, email, alternate_emails, phone, alternate_phones, company, title,
           location, about, profile_url, birthday, connected_on, is_crm_customer, tier,
           cadence_days, is_archived, last_touch_at,
           (
               SELECT name FROM contacts AS referrer
               WHERE referrer.id = contacts.referred_by_contact_id
           ) AS referrer_name,
           ARRAY(
               SELECT tags.name FROM contact_tags AS link JOIN tags ON tags.id = link.tag_id
               WHERE link.contact_id = contacts.id AND link.deleted_at IS NULL
               ORDER BY tags.name
           ) AS tags
    FROM contacts WHERE user_id = :user_id AND deleted_at IS NULL
    ORDER BY name, id
""").execution_options(yield_per=FETCH_SIZE)


_SELECT_ALTERNATE_COUNTS = text("""
    SELECT coalesce(max(cardinality(alternate_emails)), 0),
           coalesce(max(cardinality(alternate_phones)), 0)
    FROM contacts WHERE user_id = :user_id AND deleted_at IS NULL
""")


@dataclass(frozen=True, slots=True)
class ExportedContact:
    id: UUID
    name: str
    nickname: str | None
    email: str | None
    alternate_emails: list[str]
    phone: str | None
    alternate_phones: list[str]
    company: str | None
    title: str | None
    location: str | None
    about: str | None
    profile_url: str | None
    birthday: str | None
    connected_on: date | None
    is_crm_customer: bool
    tier: str
    cadence_days: int | None
    is_archived: bool
    last_contacted_on: date | None
    referrer_name: str | None
    tags: list[str]


def load_exported_contacts(session: Session, user: User) -> Iterator[ExportedContact]:
    """Yield every live contact, those over the plan limit included."""
    for row in session.connection().execute(_SELECT_CONTACTS, {"user_id": user.id}):
        values = row._asdict()
        last_touch_at = values.pop("last_touch_at")
        last_contacted_on = last_touch_at and get_local_date(last_touch_at, user.timezone)
        yield ExportedContact(**values, last_contacted_on=last_contacted_on)


def count_alternate_columns(session: Session, user: User) -> tuple[int, int]:
    """Return the most further emails, and the most further phones, that one contact has."""
    result = session.connection().execute(_SELECT_ALTERNATE_COUNTS, {"user_id": user.id})
    email_count, phone_count = result.one()
    return email_count, phone_count
