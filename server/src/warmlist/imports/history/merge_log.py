"""Who each import merged into whom, and the values that Undo needs."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session, col, func, select

from warmlist.contacts.match_keys import KeyKind
from warmlist.contacts.models import Contact
from warmlist.imports.merging.plan import JoinedRow
from warmlist.imports.models import ImportMerge, MatchedBy
from warmlist.imports.schemas import ImportMergeEntry, ImportMergePage
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext

_MATCHED_BY: dict[KeyKind, MatchedBy] = {
    KeyKind.ROW_ID: "source_id",
    KeyKind.RECORD_ID: "source_id",
    KeyKind.PROFILE_URL: "profile_url",
    KeyKind.WEBSITE_URL: "profile_url",
    KeyKind.EMAIL: "email",
    KeyKind.ROLE_EMAIL: "email",
    KeyKind.PHONE: "phone",
    KeyKind.CONNECTION: "connection",
}

_INSERT_MERGES = text("""
    INSERT INTO import_merges (
        contact_id, imported_name, matched_by, title, company, previous_values, written_values,
        import_id
    )
    SELECT *, :import_id FROM json_to_recordset(CAST(:records AS json)) AS record (
        contact_id uuid, imported_name text, matched_by text, title text, company text,
        previous_values jsonb, written_values jsonb
    )
""")


def record_merges(write: WriteContext, import_id: UUID, joined_rows: Sequence[JoinedRow]) -> None:
    records = [
        {
            "contact_id": joined.contact_id,
            "imported_name": joined.row.name,
            "matched_by": _MATCHED_BY[joined.matched_by],
            "title": joined.row.title,
            "company": joined.row.company,
            "previous_values": joined.previous_values,
            "written_values": joined.written_values,
        }
        for joined in joined_rows
    ]
    execute_with_records(write, _INSERT_MERGES, records, {"import_id": import_id})


def list_merges(session: Session, import_id: UUID, offset: int, limit: int) -> ImportMergePage:
    """List first the rows whose name differs from their contact's, which deserve a look."""
    is_of_import = col(ImportMerge.import_id) == import_id
    rows = session.exec(
        select(ImportMerge, Contact)
        .join(Contact)
        .where(is_of_import)
        .order_by(col(ImportMerge.imported_name) == Contact.name, col(ImportMerge.id))
        .offset(offset)
        .limit(limit)
    )
    merges = [
        ImportMergeEntry(
            contact_id=contact.id,
            contact_name=contact.name,
            imported_name=merge.imported_name,
            matched_by=merge.matched_by,
            is_over_plan_limit=contact.is_over_plan_limit,
        )
        for merge, contact in rows
    ]
    total_count = session.exec(select(func.count()).where(is_of_import)).one()
    return ImportMergePage(total_count=total_count, merges=merges)
