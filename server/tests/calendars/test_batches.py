import pytest

from tests.calendars.builders import MAYA, build_weekly_events, import_events
from warmlist.calendars import jobs, snapshot_writer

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
