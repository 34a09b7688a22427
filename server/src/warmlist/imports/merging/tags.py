"""Imported tags. A tag that the user renamed, deleted or took off a contact stays that way."""

from uuid import UUID, uuid5

from sqlalchemy import text
from sqlmodel import col, select

from warmlist.imports.merging.plan import MergePlan
from warmlist.imports.rows import IssueCode, IssueReport
from warmlist.sync.bulk import execute_with_records
from warmlist.sync.writes import WriteContext
from warmlist.tags.models import DEFAULT_TAG_COLOR, Tag

# Guards against a column of free text that was mapped to tags.
MAX_TAG_COUNT = 500

_INSERT_TAGS = text("""
    INSERT INTO tags (id, name, color, import_id, user_id, version, created_at, updated_at)
    SELECT *, :color, :import_id, :user_id, :version, :now, :now
    FROM json_to_recordset(CAST(:records AS json)) AS record (id uuid, name text)
    ON CONFLICT DO NOTHING
""")

# The lateral aggregate is an index lookup per contact, whatever the row estimates are.
_INSERT_LINKS = text("""
    INSERT INTO contact_tags (
        contact_id, tag_id, id, import_id, user_id, version, created_at, updated_at
    )
    SELECT record.*, gen_random_uuid(), :import_id, :user_id, :version, :now, :now
    FROM json_to_recordset(CAST(:records AS json)) AS record (contact_id uuid, tag_id uuid)
    JOIN tags ON tags.id = record.tag_id AND tags.deleted_at IS NULL
    LEFT JOIN LATERAL (
        SELECT array_agg(tag_id) AS tag_ids FROM contact_tags WHERE contact_id = record.contact_id
    ) AS linked ON true
    WHERE array_position(linked.tag_ids, record.tag_id) IS NULL
""")


def link_tags(write: WriteContext, import_id: UUID, plan: MergePlan, report: IssueReport) -> None:
    names = dict.fromkeys(name for _, row in plan.applied_rows for name in row.tags)
    if not names:
        return
    tag_ids = _find_or_create_tags(write, import_id, list(names), report)
    links = dict.fromkeys(
        (contact_id, tag_id)
        for contact_id, row in plan.applied_rows
        for name in row.tags
        if (tag_id := tag_ids.get(name.casefold()))
    )
    records = [{"contact_id": contact_id, "tag_id": tag_id} for contact_id, tag_id in links]
    execute_with_records(write, _INSERT_LINKS, records, {"import_id": import_id})


def _find_or_create_tags(
    write: WriteContext, import_id: UUID, names: list[str], report: IssueReport
) -> dict[str, UUID]:
    """Return tag ids by case-folded name."""
    live_tags = write.session.exec(
        select(Tag.id, Tag.name).where(Tag.user_id == write.user.id, col(Tag.deleted_at).is_(None))
    )
    tag_ids = {name.casefold(): tag_id for tag_id, name in live_tags}
    new_tags = []
    for name in names:
        key = name.casefold()
        if key in tag_ids:
            continue
        if len(tag_ids) >= MAX_TAG_COUNT:
            report.add_issue(IssueCode.TOO_MANY_TAGS, None, name)
            continue
        # The id derives from the imported name, so a renamed or deleted tag is not created again.
        tag_ids[key] = uuid5(write.user.id, key)
        new_tags.append({"id": tag_ids[key], "name": name})
    execute_with_records(
        write, _INSERT_TAGS, new_tags, {"color": DEFAULT_TAG_COLOR, "import_id": import_id}
    )
    return tag_ids
