import pytest
from sqlmodel import delete, select

from dev.server_process import wait_until
from tests.support.imports import build_network_rows, get_summary, list_contacts, start_import
from tests.support.jobs import run_job, run_queued_tasks
from warmlist.imports import runner
from warmlist.imports.jobs import fail_import_task, run_import_task
from warmlist.imports.merging import tags
from warmlist.imports.models import ImportPayload
from warmlist.jobs.models import Task


def get_task(context):
    with context.open_session() as session:
        return session.exec(select(Task)).one()


def crash_in_second_batch(context, monkeypatch):
    """Run the queued import until its second batch has been written but not committed."""
    batch_results = iter([None])
    monkeypatch.setattr(runner, "BATCH_SIZE", 2)
    with monkeypatch.context() as patch:
        patch.setattr(tags, "link_tags", lambda *_: next(batch_results))
        with pytest.raises(StopIteration):
            run_import_task(context, get_task(context))


def test_progress_shows_after_each_batch(context, account, monkeypatch):
    start_import(account, "network", rows=build_network_rows(5))

    crash_in_second_batch(context, monkeypatch)

    (connection,) = account.list_records("sourceConnections")
    assert (connection["processedCount"], connection["totalCount"]) == (2, 5)


def test_crashed_import_resumes_with_exact_counts(context, account, monkeypatch):
    import_id = start_import(account, "network", rows=build_network_rows(5))
    crash_in_second_batch(context, monkeypatch)

    run_queued_tasks(context)

    summary = get_summary(account, import_id)
    assert (summary["status"], summary["createdCount"], summary["mergedCount"]) == ("done", 5, 0)


def test_edit_between_batches_is_not_overwritten(context, account, monkeypatch):
    contact = account.create_contact(profileUrl="linkedin.com/in/ann1")
    start_import(account, "network", rows=build_network_rows(2))
    begin_write = runner.begin_write

    def edit_then_begin_write(*arguments):
        account.save("contacts", id=contact["id"], company="Northwind")
        return begin_write(*arguments)

    monkeypatch.setattr(runner, "begin_write", edit_then_begin_write)
    run_queued_tasks(context)

    assert account.get_record("contacts", contact["id"])["company"] == "Northwind"


def test_failed_import_keeps_its_committed_batches(context, create_account, monkeypatch):
    account = create_account(plan="free")
    import_id = start_import(account, "network", rows=build_network_rows(5))
    crash_in_second_batch(context, monkeypatch)

    fail_import_task(context, get_task(context))

    assert get_summary(account, import_id)["error"] == "import_failed"
    assert len(list_contacts(account)) == 2


def test_sweep_fails_an_import_without_a_task(context, account):
    start_import(account, "network", rows=build_network_rows(1))
    with context.open_session() as session:
        session.exec(delete(Task))

    run_job(context, "import-sweep")

    (connection,) = account.list_records("sourceConnections")
    assert (connection["status"], connection["error"]) == ("failed", "import_interrupted")


def test_sweep_leaves_a_queued_import_alone(context, account):
    import_id = start_import(account, "network", rows=build_network_rows(1))

    run_job(context, "import-sweep")

    assert get_summary(account, import_id)["status"] == "importing"


def test_uploaded_rows_are_deleted_when_the_import_ends(context, account):
    start_import(account, "network", rows=build_network_rows(1))

    run_queued_tasks(context)

    with context.open_session() as session:
        assert session.exec(select(ImportPayload)).all() == []


def test_server_killed_during_an_import_finishes_it_after_a_restart(server, account):
    import_id = start_import(account, "network", rows=build_network_rows(10_000))
    wait_until(lambda: get_summary(account, import_id)["processedCount"] > 0)
    server.kill()
    assert get_summary(account, import_id)["status"] == "importing"

    server.start()

    wait_until(lambda: get_summary(account, import_id)["status"] == "done", timeout_seconds=120)
    assert account.client.get("/account").json()["contactCount"] == 10_000
