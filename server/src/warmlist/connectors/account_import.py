"""The worker task that reads an account and merges its contacts."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog

from warmlist.connectors.address_guard import AddressGuard
from warmlist.connectors.credentials import decrypt_credentials
from warmlist.connectors.dependencies import ConnectorServices
from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.connectors.models import AccountKind, ConnectorAccount
from warmlist.connectors.network import NetworkPolicy
from warmlist.connectors.readers import ReadRequest, ReadResult, read_address_book, read_sent_mail
from warmlist.connectors.service import REFRESH_INTERVALS
from warmlist.core.clock import get_current_time
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.imports.account_credentials import AccountCredentials, Credentials
from warmlist.imports.models import Import
from warmlist.imports.runner import run_import
from warmlist.imports.service import fail_import
from warmlist.jobs.models import Task
from warmlist.sync.writes import begin_write

READERS: dict[AccountKind, Callable[[NetworkPolicy, ReadRequest], ReadResult]] = {
    "addressbook": read_address_book,
    "mail": read_sent_mail,
}

logger = structlog.get_logger(__name__)


@dataclass(frozen=True)
class AccountAccess:
    account: ConnectorAccount
    user: User
    credentials: Credentials
    policy: NetworkPolicy


def run_account_import(context: AppContext[ConnectorServices], task: Task) -> None:
    with context.open_session() as session:
        queued_import = session.get(Import, UUID(task.payload["import_id"]))
    if queued_import is None or queued_import.status != "importing":
        return
    account_id = UUID(task.payload["account_id"])
    try:
        result = _read_account(context, account_id, is_incremental=queued_import.is_refresh)
        schedule_refresh(context, task.user_id, account_id)
        if not result.parsed_import.rows and not queued_import.is_refresh:
            raise ConnectorError(ConnectorErrorCode.ACCOUNT_EMPTY, "the account has no contacts")
    except ConnectorError as error:
        logger.warning("account_import_failed", code=error.code.value, message=str(error))
        record_failure(context, queued_import, account_id, error.code)
        return
    run_import(context, queued_import.id, result.parsed_import)
    _save_cursor(context, queued_import, account_id, result)


def load_account_access(context: AppContext[ConnectorServices], account_id: UUID) -> AccountAccess:
    with context.open_session() as session:
        account = _require_account(session.get(ConnectorAccount, account_id))
        user = session.get_one(User, account.user_id)
    secret_key = context.settings.secret_key.get_secret_value()
    credentials = decrypt_credentials(account.encrypted_credentials, secret_key)
    guard = AddressGuard(context.services.resolver, context.settings.allowed_private_hosts)
    return AccountAccess(account, user, credentials, NetworkPolicy(guard))


def _read_account(
    context: AppContext[ConnectorServices], account_id: UUID, *, is_incremental: bool
) -> ReadResult:
    access = load_account_access(context, account_id)
    if not isinstance(access.credentials, AccountCredentials):
        raise TypeError(f"account {account_id} has no username and password")
    request = ReadRequest(
        credentials=access.credentials,
        cursor=access.account.cursor if is_incremental else {},
        timezone=ZoneInfo(access.user.timezone),
        phone_region=access.user.phone_region,
        now=get_current_time(),
    )
    return READERS[access.account.kind](access.policy, request)


def schedule_refresh(context: AppContext, user_id: UUID, account_id: UUID) -> None:
    """Raise if the account was disconnected during the read, so that nothing is merged."""
    with context.open_session() as session:
        write = begin_write(session, user_id)
        account = _require_account(session.get(ConnectorAccount, account_id))
        account.next_refresh_at = write.now + REFRESH_INTERVALS[account.kind]


def record_failure(
    context: AppContext, failed_import: Import, account_id: UUID, code: ConnectorErrorCode
) -> None:
    with context.open_session() as session:
        write = begin_write(session, failed_import.user_id)
        fail_import(write, failed_import.id, code.value)
        account = session.get(ConnectorAccount, account_id)
        # Repeating a refused password can make the provider lock the account.
        if account is not None and code is ConnectorErrorCode.AUTHENTICATION_FAILED:
            account.next_refresh_at = None


def _save_cursor(
    context: AppContext, merged_import: Import, account_id: UUID, result: ReadResult
) -> None:
    with context.open_session() as session:
        account = session.get(ConnectorAccount, account_id, with_for_update=True)
        current_import = session.get(Import, merged_import.id)
        if account is not None and current_import is not None and current_import.status == "done":
            account.cursor = result.cursor


def _require_account(account: ConnectorAccount | None) -> ConnectorAccount:
    if account is None:
        raise ConnectorError(
            ConnectorErrorCode.ACCOUNT_DISCONNECTED, "the account was disconnected or replaced"
        )
    return account
