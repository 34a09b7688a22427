from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import Session, col, func, update

from warmlist.accounts.models import User
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.errors import UnauthorizedError
from warmlist.core.models import VersionedRow
from warmlist.core.notifications import notify_topic

INCREMENT_VERSION = (
    update(User)
    .where(col(User.id) == bindparam("user_id"), col(User.deleted_at).is_(None))
    .values(sync_version=User.sync_version + 1)
    .returning(User)
    .execution_options(populate_existing=True, synchronize_session=False)
)


class AccountDeletedError(UnauthorizedError):
    pass


@dataclass(frozen=True)
class WriteContext:
    """A transaction that holds one user's write lock. It ends when `session` commits."""

    session: Session
    user: User
    version: int
    now: datetime

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.user.timezone)

    def save_row(self, row: VersionedRow) -> None:
        """Stamp a new or changed row so that devices pull it. `updated_at` is left alone."""
        row.version = self.version
        self.session.add(row)


def begin_write(session: Session, user_id: UUID) -> WriteContext:
    """Increment the user's version, which locks their row until `session` commits.

    The lock makes versions commit in order, so a pull can never skip a slower transaction.
    Read the rows to change after this call, and make no network call before the commit.
    """
    user = session.scalars(INCREMENT_VERSION, {"user_id": user_id}).first()
    if user is None:
        raise AccountDeletedError(f"user {user_id} is deleted")
    notify_devices(session, user_id)
    return WriteContext(session, user, user.sync_version, get_current_time())


def notify_devices(session: Session, user_id: UUID) -> None:
    """Make the user's open sockets recheck their token and version after the commit."""
    notify_topic(session, str(user_id))


def reset_sync_epoch(write: WriteContext) -> None:
    """Force a full pull on the user's devices, after rows became hidden or visible."""
    write.user.sync_epoch = uuid4()


def reset_all_sync_epochs(session: Session) -> int:
    """Force a full pull on every device, and return the number of users."""
    return session.exec(update(User).values(sync_epoch=func.gen_random_uuid())).rowcount
