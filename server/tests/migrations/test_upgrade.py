import psycopg
import pytest

from tests.support.imports import get_summary, import_crm, import_network, list_contacts
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.migrations.runner import migrate_database
from warmlist.registry import COLLECTIONS, SCHEDULED_JOBS

# What the server derives from other fields, and so a migration may compute again.
DERIVED_FIELDS = {"version", "isCadenceDeferred"}


def index_live_records(records_by_collection):
    return {
        (collection, record["id"]): record
        for collection, records in records_by_collection.items()
        for record in records
        if record["deletedAt"] is None
    }


def list_changed_fields(released_records, current_records):
    return [
        (key, name, value, current_records[key].get(name))
        for key, record in released_records.items()
        for name, value in record.items()
        if name not in DERIVED_FIELDS and current_records[key].get(name) != value
    ]


def count_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        return {
            table: connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]
            for (table,) in tables.fetchall()
        }


def test_upgrade_deletes_no_row(released_database_url):
    released_counts = count_rows_by_table(released_database_url)

    migrate_database(released_database_url)

    counts = count_rows_by_table(released_database_url)
    assert [table for table, count in released_counts.items() if counts[table] < count] == []


@pytest.mark.parametrize("plan", ["pro", "free"])
def test_full_pull_delivers_the_released_records_unchanged(open_account, released, plan):
    released_records = index_live_records(released[plan]["records"])

    current_records = index_live_records(open_account(plan).pull()[0])

    assert current_records.keys() == released_records.keys()
    assert list_changed_fields(released_records, current_records) == []


def test_released_collections_keep_their_cursor_indexes(released):
    released_names = list(released["pro"]["records"])

    assert [collection.name for collection in COLLECTIONS][: len(released_names)] == released_names


def test_released_cursor_delivers_a_later_edit(open_account, released):
    account = open_account("pro")
    contact = account.create_contact("New Person")

    changes, _ = account.pull(released["pro"]["cursor"])

    assert contact in changes["contacts"]


def test_released_cursor_resumes_an_interrupted_full_pull(open_account, released):
    first_page = released["firstPage"]

    changes, _ = open_account("pro").pull(first_page["cursor"])

    received_ids = {*first_page["recordIds"], *(id_ for _, id_ in index_live_records(changes))}
    assert received_ids >= {id_ for _, id_ in index_live_records(released["pro"]["records"])}


def test_edit_that_is_sent_again_changes_nothing(open_account, released):
    account = open_account("pro")
    edit = released["appliedEdit"]
    account.save("followUps", id=edit["record"]["id"], text="Book the venue")

    (result,) = account.push(edit)

    assert (result["status"], result["record"]["text"]) == ("applied", "Book the venue")


def test_every_released_contact_can_be_edited(open_account):
    account = open_account("pro")

    results = [
        account.edit("contacts", id=contact["id"], title="Owner")
        for contact in list_contacts(account)
    ]

    assert [result["status"] for result in results] == ["applied"] * 8


def test_import_that_was_queued_before_the_upgrade_runs(context, open_account, released):
    run_queued_tasks(context)

    summary = get_summary(open_account("free"), released["queuedImportId"])
    assert (summary["status"], summary["createdCount"]) == ("done", 1)


def test_network_export_matches_its_released_contacts(open_account):
    row = "Søren,Østergård,https://www.linkedin.com/in/soren-o,,Globex,Partner,02 Feb 2020"

    assert import_network(open_account("pro"), row)["createdCount"] == 0


def test_row_without_email_or_phone_matches_its_released_contact(open_account):
    lines = "Name,Email,Phone,Company,Tags,Last Contacted", "Łukasz Weiß,,,Umbrella,,"

    assert import_crm(open_account("pro"), *lines)["createdCount"] == 0


def test_released_shortlist_keeps_its_contacts(open_account, released):
    released_items = released["pro"]["records"]["shortlistItems"]

    items = open_account("pro").open_today()["items"]

    assert {item["id"] for item in items} >= {item["id"] for item in released_items}


@pytest.mark.parametrize("file_name", ["contacts.csv", "contacts.vcf", "records.json"])
def test_export_includes_the_contact_over_the_plan_limit(open_account, file_name):
    assert "Omar Haddad" in open_account("free").client.get(f"/exports/{file_name}").text


def test_scheduled_jobs_keep_every_contact(context, open_account):
    for job in SCHEDULED_JOBS:
        run_job(context, job.name)

    assert len(list_contacts(open_account("pro"))) == 8
