from concurrent.futures import ThreadPoolExecutor

import psycopg
from sqlalchemy import inspect, text

from dev.demo.account import DEMO_EMAIL
from dev.server_process import wait_until
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.accounts.service import create_user

# Rows of these tables have no user row to belong to.
TABLES_WITHOUT_OWNER = {
    "alembic_version",
    "deleted_accounts",
    "sign_in_codes",
    "store_notifications",
    "users",
}


def list_tables_with_rows(context):
    with context.engine.connect() as connection:
        return {
            table
            for table in inspect(connection).get_table_names()
            if table != "alembic_version"
            and connection.scalar(text(f"SELECT EXISTS (SELECT FROM {table})"))
        }


def get_sync_error(account):
    response = account.client.get("/sync")
    return response.status_code, response.json()["code"]


def list_stored_files(context):
    return [path for path in context.storage.directory.rglob("*") if path.is_file()]


def test_deletion_revokes_the_token_at_once(account):
    assert account.client.delete("/account").status_code == 204

    assert get_sync_error(account) == (401, "account_deleted")


def test_token_reports_the_deletion_after_the_purge(context, account):
    account.client.delete("/account")
    run_queued_tasks(context)

    assert get_sync_error(account) == (401, "account_deleted")


def test_expired_token_reports_the_deletion(set_time, account):
    account.client.delete("/account")
    set_time("2029-01-12T09:00Z")

    assert get_sync_error(account) == (401, "account_deleted")


def test_revoked_token_of_a_live_account_reports_no_deletion(account):
    account.client.post("/auth/signout")

    assert get_sync_error(account) == (401, "unauthorized")


def test_account_missing_from_a_restored_database_is_not_reported_as_deleted(context, account):
    with context.engine.begin() as connection:
        connection.execute(text("DELETE FROM users"))

    assert get_sync_error(account) == (401, "unauthorized")


def test_purge_leaves_only_the_record_of_the_deletion(context, demo_account):
    assert {
        "contacts",
        "briefcase_files",
        "shortlist_items",
        "voice_notes",
    } <= list_tables_with_rows(context)

    demo_account.client.delete("/account")
    run_queued_tasks(context)

    assert list_tables_with_rows(context) == {"deleted_accounts"}


def test_purge_leaves_no_file(context, demo_account):
    assert list_stored_files(context) != []

    demo_account.client.delete("/account")
    run_queued_tasks(context)

    assert list_stored_files(context) == []


def test_every_table_cascades_from_its_owner(context):
    inspector = inspect(context.engine)

    tables_without_cascade = {
        table
        for table in inspector.get_table_names()
        if not any(
            key["options"].get("ondelete") == "CASCADE" for key in inspector.get_foreign_keys(table)
        )
    }

    assert tables_without_cascade <= TABLES_WITHOUT_OWNER


def test_cleanup_purges_an_account_whose_task_never_ran(context, demo_account):
    demo_account.client.delete("/account")

    run_job(context, "cleanup")

    assert list_tables_with_rows(context) == {"deleted_accounts"}


def test_purge_keeps_other_accounts(context, account, other_account):
    contact = other_account.create_contact()

    account.client.delete("/account")
    run_queued_tasks(context)

    assert other_account.list_records("contacts") == [contact]


def test_email_is_free_for_a_new_account_before_the_purge(context, demo_account):
    demo_account.client.delete("/account")

    with context.open_session() as session:
        assert create_user(session, DEMO_EMAIL, "UTC", "US").id != demo_account.id


def test_lease_of_a_purge_can_be_renewed_while_it_deletes_records(account, context, database_url):
    account.log_touch(account.create_contact()["id"])
    account.client.delete("/account")
    select_waiting = "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"

    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM touches FOR UPDATE")
        executor.submit(run_job, context, "cleanup")
        wait_until(lambda: connection.execute(select_waiting).fetchone())
        unlocked_tasks = connection.execute("SELECT name FROM tasks FOR UPDATE SKIP LOCKED")

        assert unlocked_tasks.fetchall() == [("purge-account",)]
