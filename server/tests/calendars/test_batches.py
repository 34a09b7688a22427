from unittest.mock import Mock

import pytest

from tests.calendars.builders import MAYA, build_weekly_events, get_only_record, import_events
from tests.support.jobs import run_queued_tasks
from warmlist.calendars import jobs, snapshot_writer
from warmlist.core.clock import get_current_time
from warmlist.jobs.queue import LEASE_DURATION

EVENTS = build_weekly_events(5, [MAYA])


@pytest.fixture(autouse=True)
def use_small_batches(monkeypatch):
    monkeypatch.setattr(snapshot_writer, "BATCH_SIZE", 2)


@pytest.fixture
def run_after_first_batch(monkeypatch):
    def schedule(action):
        begin_write, actions = jobs.begin_write, [lambda: None, action]

        def begin_batch(session, user_id):
            if actions:
                actions.pop(0)()
            return begin_write(session, user_id)

        monkeypatch.setattr(jobs, "begin_write", begin_batch)

    return schedule


def test_calendar_is_committed_in_batches(account, maya):
    summary = import_events(account, *EVENTS)

    versions = {meeting["version"] for meeting in account.list_records("meetings")}
    assert (summary["meetingCount"], summary["touchCount"], len(versions)) == (5, 5, 3)


def test_edit_between_batches_repeats_no_meeting(account, maya, run_after_first_batch):
    run_after_first_batch(lambda: account.save("contacts", id=maya["id"], title="Owner"))

    summary = import_events(account, *EVENTS)

    assert (summary["touchCount"], len(account.list_records("meetings"))) == (5, 5)


def test_contact_deleted_between_batches_gets_no_meeting(account, maya, run_after_first_batch):
    run_after_first_batch(lambda: account.delete("contacts", maya["id"]))

    import_events(account, *EVENTS)

    assert [item for item in account.list_records("meetings") if item["contactIds"]] == []


def test_import_that_dies_between_batches_stores_each_meeting_once_when_retried(
    account, context, maya, run_after_first_batch, set_time
):
    run_after_first_batch(Mock(side_effect=SystemExit))
    with pytest.raises(SystemExit):
        import_events(account, *EVENTS)

    set_time((get_current_time() + LEASE_DURATION).isoformat())
    run_queued_tasks(context)

    assert [len(account.list_records(name)) for name in ("meetings", "touches")] == [5, 5]
    assert get_only_record(account, "sourceConnections")["status"] == "done"
