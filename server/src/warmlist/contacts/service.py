from uuid import UUID

from sqlmodel import Session, col, func, select

from warmlist.contacts.models import Contact
from warmlist.core.errors import InvalidInputError
from warmlist.sync.writes import WriteContext

MAX_CONTACTS_PER_USER = 100_000


def count_contacts(session: Session, user_id: UUID) -> int:
    """Count the user's live contacts, those over the plan limit included."""
    return session.exec(
        select(func.count()).where(Contact.user_id == user_id, col(Contact.deleted_at).is_(None))
    ).one()


def require_contact_capacity(write: WriteContext) -> None:
    """Raise if the user cannot store one more contact, whatever their plan."""
    if count_contacts(write.session, write.user.id) >= MAX_CONTACTS_PER_USER:
        raise InvalidInputError(
            f"an account holds at most {MAX_CONTACTS_PER_USER} contacts",
            code="contact_limit_reached",
            details={"limit": MAX_CONTACTS_PER_USER},
        )
