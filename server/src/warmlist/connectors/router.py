from http import HTTPStatus

from fastapi import APIRouter, Depends

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.connectors import service
from warmlist.connectors.models import AccountKind
from warmlist.core.dependencies import DatabaseSession
from warmlist.imports.input_schemas import ImportAccepted
from warmlist.sync.writes import begin_write

router = APIRouter(prefix="/sources", tags=["connectors"])


@router.post(
    "/{kind}/retry",
    status_code=HTTPStatus.ACCEPTED,
    dependencies=[Depends(limit_user_requests(service.LOGIN_RATE_LIMIT))],
)
def retry_source(kind: AccountKind, session: DatabaseSession, user: CurrentUser) -> ImportAccepted:
    """Read the whole account again with the stored credentials."""
    return ImportAccepted(id=service.retry_account(begin_write(session, user.id), kind).id)


@router.delete("/{kind}", status_code=HTTPStatus.NO_CONTENT)
def disconnect_source(kind: AccountKind, session: DatabaseSession, user: CurrentUser) -> None:
    """Erase the account's credentials and stop its refreshes. Its contacts stay."""
    service.disconnect_account(begin_write(session, user.id), kind)
