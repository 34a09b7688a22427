"""Connects, retries, refreshes and disconnects accounts."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from warmlist.connectors.credentials import encrypt_credentials
from warmlist.connectors.models import AccountKind, ConnectorAccount
from warmlist.contacts.models import Tier
from warmlist.core.errors import NotFoundError
from warmlist.core.rate_limits import RateLimit, enforce_rate_limit
from warmlist.core.settings import Settings
from warmlist.imports.account_credentials import Credentials, SecretAddress
from warmlist.imports.models import Import
from warmlist.imports.service import create_import, find_source_connection
from warmlist.jobs.queue import enqueue_task
from warmlist.sync.writes import WriteContext, begin_write

REFRESH_INTERVALS: dict[AccountKind, timedelta] = {
    "addressbook": timedelta(days=1),
    "mail": timedelta(hours=1),
    "calendar": timedelta(hours=1),
}
# Each attempt is a login on someone else's server.
LOGIN_RATE_LIMIT = RateLimit("account logins", max_requests=20, window=timedelta(minutes=10))


def get_task_name(kind: AccountKind, *, is_refresh: bool) -> str:
    """Each name has its own workers, so a slow account or a refresh delays no other source."""
    return f"{'refresh' if is_refresh else 'import'}-{kind}-account"


def connect_account(
    session: Session,
    settings: Settings,
    user_id: UUID,
    *,
    kind: AccountKind,
    credentials: Credentials,
    tier: Tier,
) -> Import:
    """Store `credentials` in place of the user's account of `kind`, and queue its import."""
    enforce_rate_limit(session, LOGIN_RATE_LIMIT, user_id)
    write = begin_write(session, user_id)
    session.exec(delete(ConnectorAccount).filter_by(user_id=user_id, kind=kind))
    account = ConnectorAccount(
        user_id=user_id,
        kind=kind,
        tier=tier,
        encrypted_credentials=encrypt_credentials(
            credentials, settings.secret_key.get_secret_value()
        ),
    )
    session.add(account)
    label = (
        credentials.server_url.host
        if isinstance(credentials, SecretAddress)
        else credentials.username
    )
    return _queue_import(write, account, account_label=label)


def retry_account(write: WriteContext, kind: AccountKind) -> Import:
    return _queue_import(write, _get_account(write, kind))


def disconnect_account(write: WriteContext, kind: AccountKind) -> None:
    """Erase the credentials. The imported contacts and touches stay."""
    write.session.delete(_get_account(write, kind))
    if connection := find_source_connection(write, kind):
        connection.deleted_at = write.now
        connection.account_label = None
        connection.last_sync_at = None
        write.save_row(connection)


def queue_due_refreshes(write: WriteContext) -> None:
    due_accounts = write.session.exec(
        select(ConnectorAccount).where(
            ConnectorAccount.user_id == write.user.id,
            col(ConnectorAccount.next_refresh_at) <= write.now,
        )
    ).all()
    for account in due_accounts:
        account.next_refresh_at = write.now + REFRESH_INTERVALS[account.kind]
        imports_of_kind = select(Import).filter_by(user_id=write.user.id, kind=account.kind)
        if write.session.exec(imports_of_kind.filter_by(status="importing")).first() is None:
            _queue_import(write, account, is_refresh=True)


def _get_account(write: WriteContext, kind: AccountKind) -> ConnectorAccount:
    account = write.session.exec(
        select(ConnectorAccount).filter_by(user_id=write.user.id, kind=kind)
    ).first()
    if account is None:
        raise NotFoundError(f"no {kind} account is connected")
    return account


def _queue_import(
    write: WriteContext,
    account: ConnectorAccount,
    *,
    account_label: str | None = None,
    is_refresh: bool = False,
) -> Import:
    new_import = create_import(write, account.kind, account.tier, account_label, is_refresh)
    enqueue_task(
        write.session,
        get_task_name(account.kind, is_refresh=is_refresh),
        write.user.id,
        {"import_id": str(new_import.id), "account_id": str(account.id)},
    )
    return new_import
