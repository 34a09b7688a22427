from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, File

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.auth.large_bodies import ImportRoute
from warmlist.calendars import service
from warmlist.calendars.ics_lines import compact_ics_file
from warmlist.calendars.schemas import CalendarImportRequest, CalendarUpload, StoredCalendar
from warmlist.connectors.service import connect_account
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.text import clean_text
from warmlist.imports.account_credentials import SecretAddress
from warmlist.imports.dependencies import ImportContext
from warmlist.imports.input_router import IMPORT_RATE_LIMIT, MAX_UPLOAD_BYTE_COUNT
from warmlist.imports.input_schemas import MAX_FILE_NAME_LENGTH, ImportAccepted
from warmlist.imports.uploads import require_size_within_limit
from warmlist.sync.writes import begin_write

MAX_REQUEST_BYTE_COUNT = 20 * 1024 * 1024

router = APIRouter(tags=["calendars"], route_class=ImportRoute)


@router.post(
    "/imports/calendar",
    status_code=HTTPStatus.ACCEPTED,
    max_body_size=MAX_REQUEST_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(IMPORT_RATE_LIMIT))],
)
def start_calendar_import(
    body: CalendarImportRequest, context: ImportContext, session: DatabaseSession, user: CurrentUser
) -> ImportAccepted:
    """Queue the import of a phone's events, or connect an account in place of the current one."""
    if credentials := (body.account if body.url is None else SecretAddress(url=body.url)):
        account_import = connect_account(
            session,
            context.settings,
            user.id,
            kind="calendar",
            credentials=credentials,
            tier="other",
        )
        return ImportAccepted(id=account_import.id)
    calendar = StoredCalendar.model_construct(events=body.events or [], device_id=body.device_id)
    content = calendar.compress()
    write = begin_write(session, user.id)
    if body.is_refresh:
        return ImportAccepted(id=service.queue_phone_refresh(write, content, body.device_id).id)
    service.delete_unconnected_account(write)
    return ImportAccepted(id=service.queue_import(write, content).id)


@router.post(
    "/imports/calendar/file",
    status_code=HTTPStatus.ACCEPTED,
    max_body_size=MAX_UPLOAD_BYTE_COUNT,
    dependencies=[Depends(limit_user_requests(IMPORT_RATE_LIMIT))],
)
def start_calendar_file_import(
    upload: Annotated[CalendarUpload, File()], session: DatabaseSession, user: CurrentUser
) -> ImportAccepted:
    """Queue the import of an .ics file."""
    require_size_within_limit(upload.file)
    ics_text = compact_ics_file(upload.file.file.read(), user.phone_region)
    content = StoredCalendar(ics_text=ics_text).compress()
    label = clean_text(upload.file_name or upload.file.filename or "")[:MAX_FILE_NAME_LENGTH]
    write = begin_write(session, user.id)
    return ImportAccepted(id=service.queue_import(write, content, label=label or None).id)


@router.delete("/sources/calendar", status_code=HTTPStatus.NO_CONTENT)
def disconnect_calendar(session: DatabaseSession, user: CurrentUser) -> None:
    """Stop reading every calendar. Past meetings and their touches stay."""
    service.disconnect_calendars(begin_write(session, user.id))
