"""A push gives the same results and rows as its edits pushed one at a time."""

import json
from uuid import UUID, uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import text
from sqlmodel import SQLModel

from tests.calendars.builders import BEN, MAYA, NOOR, build_weekly_events, import_events
from tests.support.accounts import build_edit
from tests.support.imports import import_crm, list_contacts
from warmlist.contacts import service
from warmlist.sync.push import push_edits
from warmlist.sync.schemas import Edit
from warmlist.sync.writes import begin_write

NOW, EARLIER = "2027-01-12T09:00:00Z", "2027-01-11T09:00:00Z"
NEW_IDS = {
    name: [str(UUID(int=offset * 10 + index)) for index in range(3)]
    for offset, name in enumerate(("contacts", "touches", "followUps", "contactTags"), start=1)
}
# The server draws the ids of the rows that it derives.
IGNORED_COLUMNS = ("id", "version", "sync_version", "unmeasured_length", "created_at")


@pytest.fixture
def record_ids(set_time, account, monkeypatch):
    """Fill the account so that every effect of an edit has work to do, and list its ids."""
    account.push(build_edit("contacts", **MAYA), build_edit("contacts", **BEN))
    import_crm(
        account,
        "Name,Last Contacted,Tags",
        *("Ann Moss,2025-03-14,Golf", "Dan Lee,2025-03-14,VIP", "Skip,,Golf"),
    )
    ann, _, dan, _, skip = list_contacts(account)
    account.save("contacts", id=dan["id"], tier="top", referredByContactId=ann["id"])
    account.client.post(f"/contacts/{skip['id']}/merge", json={"targetContactId": ann["id"]})
    import_events(account, *build_weekly_events(2, [MAYA, BEN, NOOR]))
    account.save("followUps", contactId=dan["id"], text="Call")
    account.open_today()
    monkeypatch.setattr(service, "MAX_CONTACTS_PER_USER", 6)

    records = account.pull()[0]
    return {
        name: [record["id"] for record in records[name]] + NEW_IDS.get(name, [])
        for name in (*NEW_IDS, "tags")
    }


def build_record_strategy(record_ids, collection, is_deletion):
    ids = {name: st.sampled_from(values) for name, values in record_ids.items()}
    header = {"id": ids[collection], "updatedAt": st.sampled_from([NOW, NOW, NOW, EARLIER])}
    if is_deletion:
        return st.fixed_dictionaries({**header, "deletedAt": st.just(NOW)})
    child = {"contactId": ids["contacts"]}
    field_sets = {
        "contacts": [
            {"name": st.sampled_from([NOOR["name"], "Ann Moss"]), "title": st.just("Owner")},
            {"tier": st.sampled_from(["top", "other"])},
            {"snoozedUntil": st.just("2027-02-01"), "isArchived": st.booleans()},
            {"email": st.sampled_from([NOOR["email"], "", "not an address"])},
            {"name": st.just("Eve"), "referredByContactId": ids["contacts"]},
        ],
        "touches": [
            {
                **child,
                "at": st.sampled_from([NOW, "2027-01-05T15:00:00Z"]),
                "channel": st.sampled_from(["call", "meeting"]),
            },
            {"at": st.sampled_from([NOW, "2024-01-01T00:00:00Z"])},
            {"note": st.sampled_from(["Send the quote", None])},
        ],
        "followUps": [{**child, "text": st.just("Write")}, {"done": st.booleans()}],
        "contactTags": [{**child, "tagId": ids["tags"]}],
    }[collection]
    undeletion = {"deletedAt": st.none()}
    return st.one_of(
        st.fixed_dictionaries({**header, **fields}, optional=undeletion) for fields in field_sets
    )


@st.composite
def draw_edits(draw, record_ids):
    """Draw runs of edits of one collection, since only those form batches."""
    edits = []
    for collection in draw(st.lists(st.sampled_from(list(NEW_IDS)), min_size=1, max_size=3)):
        is_deletion = draw(st.sampled_from([False, False, True]))
        records = build_record_strategy(record_ids, collection, is_deletion)
        edits += [
            Edit(edit_id=uuid4(), collection=collection, record=record)
            for record in draw(st.lists(records, min_size=2, max_size=3))
        ]
    return edits


def read_tables(session):
    queries = (
        f"SELECT '{name}', to_jsonb(record) - CAST(:ignored AS text[]) FROM {name} AS record"
        for name in SQLModel.metadata.tables
    )
    rows = session.execute(text(" UNION ALL ".join(queries)), {"ignored": list(IGNORED_COLUMNS)})
    return sorted((name, json.dumps(values)) for name, values in rows)


def run_pushes(context, account, pushes):
    """Return each edit's status and error, and all rows. Then roll the pushes back."""
    with context.open_session() as session:
        outcomes = []
        for edits in pushes:
            results = push_edits(begin_write(session, account.id), edits)
            outcomes += [(result.status, result.error) for result in results]
            session.flush()
            session.expunge_all()
        tables = read_tables(session)
        session.rollback()
    return outcomes, tables


def test_batch_equals_its_edits_pushed_one_at_a_time(context, account, record_ids):
    @settings(max_examples=150, suppress_health_check=list(HealthCheck))
    @given(draw_edits(record_ids))
    def compare_pushes(edits):
        expected = run_pushes(context, account, [[edit] for edit in edits])

        assert run_pushes(context, account, [edits]) == expected

    compare_pushes()
