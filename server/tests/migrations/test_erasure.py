"""What version 0.1.0 kept of deleted and merged records, and how it stored a shared record id."""

import psycopg
import pytest

from tests.support.database_dump import find_in_dump
from tests.support.imports import get_summary, import_crm, import_network
from tests.support.jobs import run_job
from warmlist.migrations.runner import migrate_database

RELEASED_CHANGES = """
    UPDATE contacts SET deleted_at = now() WHERE name IN ('Maya Okafor', 'Ann Lee');
    UPDATE signals SET deleted_at = now(), summary = '', opener = '' FROM contacts
    WHERE contacts.id = contact_id AND contacts.deleted_at IS NOT NULL;
    UPDATE tags SET deleted_at = now(), name = 'Divorce ' || id;
    UPDATE extractions SET deleted_at = '2027-01-12 08:30Z' WHERE kind = 'interest';
    UPDATE drafts SET body = 'How is the cello going?' WHERE subject = 'Happy birthday';
    UPDATE briefcase_files SET deleted_at = now();
    UPDATE touches SET deleted_at = now(), note = 'Met at the harbour';
    UPDATE touches SET deleted_at = NULL, note = NULL, shared_file_name = 'Deck.pdf'
    WHERE contact_id IN (SELECT id FROM contacts WHERE deleted_at IS NULL);
    UPDATE imports SET report = '{"counts": {"invalid_email": 1}, "examples":
        {"invalid_email": [{"row_number": 2, "value": "maya at northwind"}]}}'
    WHERE id = '0427ac9b-44fe-42f8-b7ea-4b8352ab7860';

    UPDATE contacts SET deleted_at = now(), merged_into_id = '1f1e0dde-896e-46b4-be15-c148472637c3'
    WHERE name = 'Søren Østergård';

    UPDATE contacts SET external_ids = '{"crm_csv": ["recordid:2"]}' WHERE name = '李娜';
    UPDATE contacts SET external_ids = '{"crm_csv": ["recordid:2|łukasz weiss"]}'
    WHERE name = 'Łukasz Weiß';
    UPDATE contacts SET name = 'Big Jack', edited_fields = '{name}',
                        external_ids = '{"crm_csv": ["recordid:3"]}'
    WHERE email = 'tom@example.org';
"""


@pytest.fixture
def database_url(released_database_url):
    with psycopg.connect(released_database_url) as connection:
        connection.execute(RELEASED_CHANGES)
    migrate_database(released_database_url)
    return released_database_url


def test_upgrade_erases_what_was_deleted(database_url):
    values = ["Okafor", "Northwind", "ann@example.org", "Gabriel", "Divorce", "Deck.pdf", "harbour"]

    assert find_in_dump(database_url, values) == []


def test_upgrade_erases_only_the_drafts_that_could_quote_deleted_text(database_url):
    assert find_in_dump(database_url, ["How is the cello", "Hi Ida"]) == ["Hi Ida"]


def test_erased_report_keeps_its_counts_and_rows(open_account):
    summary = get_summary(open_account("pro"), "0427ac9b-44fe-42f8-b7ea-4b8352ab7860")

    (issue,) = summary["issues"]
    assert (issue["count"], issue["examples"]) == (1, [{"rowNumber": 2, "value": ""}])


def test_contact_deleted_before_the_upgrade_is_still_skipped(open_account):
    summary = import_crm(open_account("pro"), "Name,Email", "Ann Lee,ann@example.org")

    assert (summary["createdCount"], summary["restorableContactCount"]) == (0, 1)


def test_deleted_contact_is_still_skipped_once_the_secret_is_encrypted(context, open_account):
    run_job(context, "encrypt-match-secrets")

    summary = import_crm(open_account("pro"), "Name,Email", "Ann Lee,ann@example.org")

    assert (summary["createdCount"], summary["restorableContactCount"]) == (0, 1)


def test_upgrade_erases_the_digests_of_ended_imports(database_url):
    with psycopg.connect(database_url) as connection:
        digests = connection.execute("SELECT rows_digest FROM imports WHERE status = 'done'")
        assert set(digests) == {(None,)}


def test_job_removes_every_plain_secret(context, database_url):
    run_job(context, "encrypt-match-secrets")

    with psycopg.connect(database_url) as connection:
        assert connection.execute("SELECT count(match_key_secret) FROM users").fetchone() == (0,)


def test_profile_url_of_a_contact_merged_before_the_upgrade_still_matches(open_account):
    row = "Søren,Østergård,https://www.linkedin.com/in/soren-o,,Globex,Partner,02 Feb 2020"

    assert import_network(open_account("pro"), row)["mergedCount"] == 1


def test_second_person_with_a_record_id_still_matches(open_account):
    assert import_crm(open_account("pro"), "Record ID,Name", "2,Łukasz Weiß")["mergedCount"] == 1


@pytest.mark.parametrize(
    ("line", "expected_count"),
    [("3,Tom Reyes,tom@example.org", 1), ("3,John Alvarez,john@example.org", 0)],
)
def test_contact_renamed_before_the_upgrade_matches_only_its_own_row(
    open_account, line, expected_count
):
    summary = import_crm(open_account("pro"), "Record ID,Name,Email", line)

    assert summary["mergedCount"] == expected_count


def test_released_import_keeps_its_counts_and_cannot_be_undone(open_account):
    summary = get_summary(open_account("pro"), "0427ac9b-44fe-42f8-b7ea-4b8352ab7860")

    counts = (summary["createdCount"], summary["mergedCount"])
    assert (counts, summary["undoStatus"]) == ((3, 0), "unavailable")


def test_export_older_than_a_released_one_is_recognized(open_account):
    row = "Tom,Reyes,https://www.linkedin.com/in/tom-reyes,,Hooli,Intern,09 Sep 2022"

    assert import_network(open_account("pro"), row)["isOlderExport"]
