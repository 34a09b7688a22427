"""The worker task that reads an account and merges its contacts."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlmodel import col, delete

from warmlist.connectors.address_guard import AddressGuard
from warmlist.connectors.credentials import decrypt_credentials
from warmlist.connectors.dependencies import ConnectorServices
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.models import AccountKind, ConnectorAccount
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.readers import ReadRequest, ReadResult, read_address_book, read_sent_mail
from warmlist.connectors.service import REFRESH_INTERVALS, delete_accounts
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.imports.account_credentials import AccountCredentials, Credentials
from warmlist.imports.models import Import
from warmlist.imports.runner import run_import
from warmlist.imports.service import assign_source_connection, fail_import
from warmlist.jobs.models import Task
from warmlist.sync.writes import begin_write

READERS: dict[AccountKind, Callable[[NetworkPolicy, ReadRequest], ReadResult]] = {
    "addressbook": read_address_book,
    "mail": read_sent_mail,
}
MIN_THROTTLED_REFRESH_DELAY = timedelta(minutes=15)

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class AccountAccess:
    account: ConnectorAccount
    user: User
    credentials: Credentials
    policy: NetworkPolicy


def run_account_import(context: AppContext[ConnectorServices], task: Task) -> None:
    queued_import = load_queued_import(context, task)
    if queued_import is None:
        return
    account_id = UUID(task.payload["account_id"])
    try:
        access = load_account_access(context, account_id)
        result = _read_account(access, is_incremental=queued_import.is_refresh)
        confirm_account(context, queued_import, account_id)
        if not result.parsed_import.rows and not queued_import.is_refresh:
            raise ConnectorError(ConnectorErrorCode.ACCOUNT_EMPTY, "the account has no contacts")
    except ConnectorError as error:
        record_failure(context, queued_import, account_id, error)
        return
    run_import(context, queued_import.id, result.parsed_import)
    _save_cursor(context, queued_import, access.account, result)


def load_queued_import(context: AppContext, task: Task) -> Import | None:
    """Return the import of `task`, or None when it has ended."""
    with context.open_session() as session:
        queued_import = session.get(Import, UUID(task.payload["import_id"]))
    if queued_import is None or queued_import.status != "importing":
        return None
    return queued_import


def load_account_access(context: AppContext[ConnectorServices], account_id: UUID) -> AccountAccess:
    with context.open_session() as session:
        account = _require_account(session.get(ConnectorAccount, account_id))
        user = session.get_one(User, account.user_id)
    secret_key = context.settings.secret_key.get_secret_value()
    credentials = decrypt_credentials(account.encrypted_credentials, secret_key)
    guard = AddressGuard(context.services.resolver, context.settings.allowed_private_hosts)
    return AccountAccess(account, user, credentials, NetworkPolicy(guard))


def _read_account(access: AccountAccess, *, is_incremental: bool) -> ReadResult:
    if not isinstance(access.credentials, AccountCredentials):
        raise TypeError(f"account {access.account.id} has no username and password")
    request = ReadRequest(
        credentials=access.credentials,
        cursor=access.account.cursor if is_incremental else {},
        timezone=ZoneInfo(access.user.timezone),
        phone_region=access.user.phone_region,
        now=get_current_time(),
        user_email=access.user.email or "",
        has_notes_consent=access.account.has_notes_consent,
    )
    return READERS[access.account.kind](access.policy, request)


def confirm_account(context: AppContext, current_import: Import, account_id: UUID) -> None:
    """After a successful read, schedule the refresh and let a candidate replace the old account.

    Raise if the account was disconnected during the read, so that nothing is merged.
    """
    with context.open_session() as session:
        write = begin_write(session, current_import.user_id)
        account = _require_account(session.get(ConnectorAccount, account_id))
        if account.is_candidate:
            delete_accounts(write, account.kind, col(ConnectorAccount.id) != account.id)
            account.is_candidate = False
            assign_source_connection(write, current_import)
        account.next_refresh_at = write.now + REFRESH_INTERVALS[account.kind]


def record_failure(
    context: AppContext, failed_import: Import, account_id: UUID, error: ConnectorError
) -> None:
    logger.warning("account_import_failed", code=error.code.value, message=str(error))
    with context.open_session() as session:
        write = begin_write(session, failed_import.user_id)
        account = session.get(ConnectorAccount, account_id)
        if account is None and failed_import.is_refresh:
            # The outcome says nothing about the account that has replaced this one.
            session.exec(delete(Import).filter_by(id=failed_import.id))
            return
        fail_import(write, failed_import.id, error.code.value)
        if account is None:
            return
        if account.is_candidate:
            session.delete(account)
        elif error.code is ConnectorErrorCode.AUTHENTICATION_FAILED:
            # Repeating a refused password can make the provider lock the account.
            account.next_refresh_at = None
        elif error.code is ConnectorErrorCode.THROTTLED:
            _postpone_account(account, write.now, error.retry_delay or timedelta())


def _postpone_account(account: ConnectorAccount, now: datetime, retry_delay: timedelta) -> None:
    account.throttled_until = now + retry_delay
    if account.next_refresh_at is not None:
        account.next_refresh_at = now + max(retry_delay, MIN_THROTTLED_REFRESH_DELAY)


def _save_cursor(
    context: AppContext, merged_import: Import, read_account: ConnectorAccount, result: ReadResult
) -> None:
    with context.open_session() as session:
        account = session.get(ConnectorAccount, read_account.id, with_for_update=True)
        current_import = session.get(Import, merged_import.id)
        is_done = current_import is not None and current_import.status == "done"
        # After a consent during the read, the next refresh must read every card for its notes.
        if is_done and account and account.has_notes_consent == read_account.has_notes_consent:
            account.cursor = result.cursor


def _require_account(account: ConnectorAccount | None) -> ConnectorAccount:
    if account is None:
        raise ConnectorError(
            ConnectorErrorCode.ACCOUNT_DISCONNECTED, "the account was disconnected or replaced"
        )
    return account
