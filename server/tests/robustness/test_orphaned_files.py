import os
from uuid import uuid4

from tests.support.jobs import run_job


def store_file(context, user_id):
    """Leave what a kill between a file's rename and its commit leaves."""
    path = context.storage.get_path(f"{user_id}/{uuid4().hex}")
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"content")
    return path


def list_files(context):
    return {path for path in context.storage.directory.rglob("*") if path.is_file()}


def run_later_cleanup(context):
    for path in list_files(context):
        os.utime(path, (0, 0))
    run_job(context, "cleanup")


def test_cleanup_deletes_an_orphan_and_keeps_recorded_files(context, demo_account):
    recorded_files = list_files(context)
    store_file(context, demo_account.id)

    run_later_cleanup(context)

    assert len(recorded_files) > 1
    assert list_files(context) == recorded_files


def test_cleanup_keeps_a_file_whose_upload_may_still_commit(context, account):
    path = store_file(context, account.id)

    run_job(context, "cleanup")

    assert path.exists()


def test_cleanup_deletes_a_file_that_arrived_after_its_account_was_purged(context, account):
    account.client.delete("/account")
    run_job(context, "cleanup")
    store_file(context, account.id)

    run_later_cleanup(context)

    assert list_files(context) == set()


def test_cleanup_keeps_the_files_of_an_account_that_the_database_does_not_know(context):
    path = store_file(context, uuid4())

    run_later_cleanup(context)

    assert path.exists()
