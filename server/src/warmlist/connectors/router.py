from http import HTTPStatus

from fastapi import APIRouter, Depends

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.connectors import service
from warmlist.connectors.models import AccountKind
from warmlist.connectors.schemas import AccountDetails
from warmlist.core.dependencies import DatabaseSession
from warmlist.imports.dependencies import ImportContext
from warmlist.imports.input_schemas import ImportAccepted
from warmlist.sync.writes import begin_write

router = APIRouter(prefix="/sources", tags=["connectors"])


@router.get("/{kind}/account")
def get_source_account(
    kind: AccountKind, context: ImportContext, session: DatabaseSession, user: CurrentUser
) -> AccountDetails:
    return service.get_account_details(session, context.settings, user.id, kind)


@router.put("/addressbook/notes-consent", status_code=HTTPStatus.NO_CONTENT)
def grant_notes_consent(session: DatabaseSession, user: CurrentUser) -> None:
    """Keep the notes and cities of the connected address book, from a refresh that starts now."""
    service.grant_notes_consent(begin_write(session, user.id))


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
