from collections.abc import Callable, Iterator
from datetime import timedelta
from functools import partial
from tempfile import TemporaryFile
from typing import Any, TextIO

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from warmlist.auth.dependencies import CurrentUser, limit_user_requests
from warmlist.core.dependencies import DatabaseSession
from warmlist.core.rate_limits import RateLimit
from warmlist.exports.contacts import load_exported_contacts
from warmlist.exports.csv_export import write_contacts_csv
from warmlist.exports.records_export import write_records_json
from warmlist.exports.vcard_export import write_contacts_vcard
from warmlist.exports.wins_export import write_wins_csv

CHUNK_LENGTH = 256 * 1024
EXPORT_RATE_LIMIT = RateLimit("exports", max_requests=60, window=timedelta(minutes=10))

router = APIRouter(
    prefix="/exports",
    tags=["exports"],
    default_response_class=StreamingResponse,
    dependencies=[Depends(limit_user_requests(EXPORT_RATE_LIMIT))],
)


def _describe_file(media_type: str) -> dict[int | str, dict[str, Any]]:
    return {200: {"content": {media_type: {}}}}


@router.get("/contacts.csv", responses=_describe_file("text/csv"))
def export_contacts_csv(session: DatabaseSession, user: CurrentUser) -> StreamingResponse:
    write_file = partial(write_contacts_csv, session=session, user=user)
    return _build_download("warmlist-contacts.csv", "text/csv", write_file)


@router.get("/contacts.vcf", responses=_describe_file("text/vcard"))
def export_contacts_vcard(session: DatabaseSession, user: CurrentUser) -> StreamingResponse:
    write_file = partial(write_contacts_vcard, contacts=load_exported_contacts(session, user))
    return _build_download("warmlist-contacts.vcf", "text/vcard", write_file)


@router.get("/wins.csv", responses=_describe_file("text/csv"))
def export_wins_csv(session: DatabaseSession, user: CurrentUser) -> StreamingResponse:
    write_file = partial(write_wins_csv, session=session, user=user)
    return _build_download("warmlist-wins.csv", "text/csv", write_file)


@router.get("/records.json", responses=_describe_file("application/json"))
def export_records(session: DatabaseSession, user: CurrentUser) -> StreamingResponse:
    """Return every live record, by collection, in the format of a sync pull."""
    write_file = partial(write_records_json, session=session, user=user)
    return _build_download("warmlist-records.json", "application/json", write_file)


def _build_download(
    file_name: str, media_type: str, write_file: Callable[[TextIO], None]
) -> StreamingResponse:
    """Write to a temporary file first, so that a slow client holds no database connection."""
    output = TemporaryFile("w+", encoding="utf-8", newline="")  # noqa: SIM115 (_read_chunks closes it)
    write_file(output)
    output.seek(0)
    headers = {"Content-Disposition": f'attachment; filename="{file_name}"'}
    return StreamingResponse(_read_chunks(output), media_type=media_type, headers=headers)


def _read_chunks(file: TextIO) -> Iterator[str]:
    with file:
        while chunk := file.read(CHUNK_LENGTH):
            yield chunk
