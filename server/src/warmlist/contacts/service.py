from uuid import UUID

from sqlmodel import Session, col, func, select

from warmlist.contacts.models import Contact
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.errors import InvalidInputError
from warmlist.plans.limits import FREE_CONTACT_LIMIT, build_contact_limit_error
from warmlist.sync.ownership import get_owned_row
from warmlist.sync.writes import WriteContext

MAX_CONTACTS_PER_USER = 100_000


def count_contacts(session: Session, user_id: UUID) -> int:
    """Count the user's live contacts, those over the plan limit included."""
    return session.exec(
        select(func.count()).where(Contact.user_id == user_id, col(Contact.deleted_at).is_(None))
    ).one()


def count_active_contacts(session: Session, user_id: UUID) -> int:
    return session.exec(
        select(func.count()).where(Contact.user_id == user_id, IS_ACTIVE_CLAUSE)
    ).one()


def count_free_contact_slots(write: WriteContext) -> int | None:
    """Return how many more contacts may be active, or None if the plan has no limit."""
    if write.user.plan == "pro":
        return None
    return max(0, FREE_CONTACT_LIMIT - count_active_contacts(write.session, write.user.id))


def require_contact_slots(write: WriteContext, added_count: int) -> None:
    free_count = count_free_contact_slots(write)
    if free_count is not None and added_count > free_count:
        raise build_contact_limit_error()


def get_active_contact(session: Session, contact_id: UUID, user_id: UUID) -> Contact:
    """Raise `NotFoundError` for a missing contact and `PlanLimitError` for one over the limit."""
    contact = get_owned_row(session, Contact, contact_id, user_id)
    if contact.is_over_plan_limit:
        raise build_contact_limit_error()
    return contact


def require_contact_capacity(write: WriteContext, added_count: int) -> None:
    """Raise if the user cannot store `added_count` more contacts, whatever their plan."""
    if count_contacts(write.session, write.user.id) + added_count > MAX_CONTACTS_PER_USER:
        raise InvalidInputError(
            f"an account holds at most {MAX_CONTACTS_PER_USER} contacts",
            code="contact_limit_reached",
            details={"limit": MAX_CONTACTS_PER_USER},
        )
