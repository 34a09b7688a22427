from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnExpressionArgument, CursorResult, TextClause, bindparam
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, func, update

from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.errors import AccountBusyError, AccountDeletedError
from warmlist.core.models import SyncedRow, VersionedRow
from warmlist.core.notifications import notify_devices
from warmlist.core.users import User

INCREMENT_VERSION = (
    update(User)
    .where(col(User.id) == bindparam("user_id"), col(User.deleted_at).is_(None))
    .values(
        sync_version=User.sync_version + 1,
        unmeasured_length=User.unmeasured_length + bindparam("pushed_length"),
    )
    .returning(User)
    .execution_options(populate_existing=True, synchronize_session=False)
)


@dataclass(frozen=True)
class WriteContext:
    """A transaction that holds one user's write lock. It ends when `session` commits."""

    session: Session
    user: User
    version: int
    now: datetime
    pushed_length: int = 0
    # What `storage_limits` has measured in this transaction.
    usage: dict[str, int] = field(default_factory=dict)

    @property
    def today(self) -> date:
        return get_local_date(self.now, self.user.timezone)

    @property
    def version_stamp(self) -> dict[str, int]:
        """The column value that makes devices pull a row. `updated_at` is left alone."""
        return {"version": self.version}

    def save_row(self, row: VersionedRow) -> None:
        """Stamp and store a new or changed row."""
        row.sqlmodel_update(self.version_stamp)
        self.session.add(row)

    def update_rows(
        self, model: type[SyncedRow], /, *conditions: ColumnExpressionArgument[bool], **values: Any
    ) -> int:
        """Set `values` in the user's rows that meet `conditions`, stamp them, and count them."""
        statement = (
            update(model)
            .where(col(model.user_id) == self.user.id, *conditions)
            .values(**values, **self.version_stamp)
        )
        return self.session.exec(statement).rowcount

    def execute(
        self, statement: TextClause, parameters: Mapping[str, object] | None = None
    ) -> CursorResult[*tuple[Any, ...]]:
        """Run SQL text with `:user_id`, `:now` and `:version` bound.

        A statement that changes a synced column must also set `version = :version`.
        """
        write_parameters = {"user_id": self.user.id, "now": self.now, **self.version_stamp}
        return self.session.connection().execute(
            statement, {**write_parameters, **(parameters or {})}
        )


def begin_write(session: Session, user_id: UUID, pushed_length: int = 0) -> WriteContext:
    """Increment the user's version, which locks their row until `session` commits.

    The lock makes versions commit in order, so a pull can never skip a slower transaction.
    Read the rows to change after this call, and make no network call before the commit.
    `pushed_length` is the length of the text in a push, for the storage limits.
    """
    parameters = {"user_id": user_id, "pushed_length": pushed_length}
    try:
        user = session.scalars(INCREMENT_VERSION, parameters).first()
    except OperationalError as error:
        if isinstance(error.orig, LockNotAvailable):
            raise AccountBusyError(f"another write holds the lock of user {user_id}") from error
        raise
    if user is None:
        raise AccountDeletedError(f"user {user_id} is deleted")
    notify_devices(session, user_id)
    return WriteContext(session, user, user.sync_version, get_current_time(), pushed_length)


def reset_sync_epoch(write: WriteContext) -> None:
    """Force a full pull on the user's devices, after rows became hidden or visible."""
    write.user.sync_epoch = uuid4()


def reset_all_sync_epochs(session: Session) -> int:
    """Force a full pull on every device, and return the number of users."""
    return session.exec(update(User).values(sync_epoch=func.gen_random_uuid())).rowcount
