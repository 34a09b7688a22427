from uuid import UUID, uuid4

from sqlmodel import Session, col, delete, select

from warmlist.accounts.events import UserScheduleChanged
from warmlist.accounts.models import SignInCode
from warmlist.auth.deleted_accounts import record_account_deletion
from warmlist.contacts.models import Contact
from warmlist.core.match_key_secrets import (
    read_match_key_secret,
    require_matching_secret_key,
    store_match_key_secret,
)
from warmlist.core.storage import FileStorage
from warmlist.core.users import User
from warmlist.jobs.queue import enqueue_task
from warmlist.sync.hooks import publish_event
from warmlist.sync.writes import WriteContext, begin_write

PURGE_ACCOUNT_TASK = "purge-account"


def find_user(session: Session, email: str) -> User | None:
    return session.exec(select(User).where(User.email == email.lower())).first()


def create_user(session: Session, email: str, timezone: str, phone_region: str) -> User:
    # An account under a wrong SECRET_KEY would be unreadable once the key is corrected.
    require_matching_secret_key(session)
    user = User(email=email, timezone=timezone, phone_region=phone_region)
    store_match_key_secret(session, user, uuid4())
    session.add(user)
    session.flush()
    write = begin_write(session, user.id)
    write.save_row(user)
    publish_event(write, UserScheduleChanged())
    return user


def delete_account(write: WriteContext) -> None:
    """Revoke all access at once, and queue the removal of the user's records and files."""
    write.session.exec(delete(SignInCode).where(col(SignInCode.email) == write.user.email))
    write.user.email = None
    write.user.deleted_at = write.now
    write.save_row(write.user)
    record_account_deletion(write.session, write.user.id)
    enqueue_task(write.session, PURGE_ACCOUNT_TASK, write.user.id)


def purge_account(session: Session, storage: FileStorage, user_id: UUID) -> None:
    """Delete the user's files, then the user, whose foreign keys cascade to every table."""
    storage.delete_user_files(user_id)
    # The contacts take longest. The user's cascade locks this task's row, whose lease cannot be
    # renewed meanwhile.
    session.exec(delete(Contact).where(col(Contact.user_id) == user_id))
    session.exec(delete(User).where(col(User.id) == user_id))


def encrypt_match_key_secret(write: WriteContext) -> None:
    """Store the user's secret under the current SECRET_KEY."""
    secret = read_match_key_secret(write.session, write.user)
    store_match_key_secret(write.session, write.user, secret)


def replace_match_key_secret(write: WriteContext) -> None:
    """Give the user a new secret, with which no stored hash matches."""
    store_match_key_secret(write.session, write.user, uuid4())
