"""Connects, retries, refreshes and disconnects accounts."""

from contextlib import suppress
from datetime import timedelta
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import Session, col, delete, select

from warmlist.connectors.credentials import decrypt_credentials, encrypt_credentials
from warmlist.connectors.errors import ConnectorError
from warmlist.connectors.models import AccountKind, ConnectorAccount
from warmlist.connectors.schemas import AccountDetails
from warmlist.contacts.models import Tier
from warmlist.core.errors import NotFoundError, RateLimitError
from warmlist.core.rate_limits import RateLimit, enforce_rate_limit
from warmlist.core.settings import Settings
from warmlist.imports.account_credentials import AccountCredentials, Credentials, SecretAddress
from warmlist.imports.models import Import
from warmlist.imports.service import assign_source_connection, create_import, find_source_connection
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
    has_notes_consent: bool = False,
) -> Import:
    """Store `credentials` and queue their import. An account that works stays until they do."""
    enforce_rate_limit(session, LOGIN_RATE_LIMIT, user_id)
    write = begin_write(session, user_id)
    is_unverified = col(ConnectorAccount.next_refresh_at).is_(None)
    delete_accounts(write, kind, is_unverified)
    account = ConnectorAccount(
        user_id=user_id,
        kind=kind,
        is_candidate=find_account(session, user_id, kind) is not None,
        has_notes_consent=has_notes_consent,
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


def get_account_details(
    session: Session, settings: Settings, user_id: UUID, kind: AccountKind
) -> AccountDetails:
    account = _get_account(session, user_id, kind)
    details = AccountDetails(
        server=None, username=None, has_notes_consent=account.has_notes_consent
    )
    # After a change of SECRET_KEY the user enters everything again.
    with suppress(ConnectorError):
        secret_key = settings.secret_key.get_secret_value()
        credentials = decrypt_credentials(account.encrypted_credentials, secret_key)
        if isinstance(credentials, AccountCredentials):
            details.server, details.username = credentials.server, credentials.username
    return details


def retry_account(write: WriteContext, kind: AccountKind) -> Import:
    account = _get_account(write.session, write.user.id, kind)
    if account.throttled_until is not None and write.now < account.throttled_until:
        delay_seconds = ceil((account.throttled_until - write.now).total_seconds())
        raise RateLimitError(
            f"the {kind} server asked for a delay that ends in {delay_seconds} seconds",
            details={"retryAfterSeconds": delay_seconds},
        )
    return _queue_import(write, account)


def grant_notes_consent(write: WriteContext) -> None:
    """Keep notes and cities from now on, and have the next refresh read every card for them."""
    account = _get_account(write.session, write.user.id, "addressbook")
    account.has_notes_consent = True
    account.cursor = {}
    if account.next_refresh_at is not None:
        account.next_refresh_at = max(write.now, account.throttled_until or write.now)


def delete_accounts(
    write: WriteContext, kind: AccountKind, *conditions: ColumnElement[bool]
) -> None:
    statement = delete(ConnectorAccount).filter_by(user_id=write.user.id, kind=kind)
    write.session.exec(statement.where(*conditions))


def disconnect_account(write: WriteContext, kind: AccountKind) -> None:
    """Erase the credentials. The imported contacts and touches stay."""
    _get_account(write.session, write.user.id, kind)
    delete_accounts(write, kind)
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
            # A candidate is left over when its import timed out or crashed.
            delete_accounts(write, account.kind, col(ConnectorAccount.is_candidate) == true())
            _queue_import(write, account, is_refresh=True)


def find_account(session: Session, user_id: UUID, kind: AccountKind) -> ConnectorAccount | None:
    statement = select(ConnectorAccount).filter_by(user_id=user_id, kind=kind, is_candidate=False)
    return session.exec(statement).first()


def _get_account(session: Session, user_id: UUID, kind: AccountKind) -> ConnectorAccount:
    account = find_account(session, user_id, kind)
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
    new_import = create_import(
        write, account.kind, account.tier, is_refresh=is_refresh, is_account=True
    )
    new_import.label = account_label
    if not is_refresh and not account.is_candidate:
        assign_source_connection(write, new_import)
    enqueue_task(
        write.session,
        get_task_name(account.kind, is_refresh=is_refresh),
        write.user.id,
        {"import_id": str(new_import.id), "account_id": str(account.id)},
    )
    return new_import
