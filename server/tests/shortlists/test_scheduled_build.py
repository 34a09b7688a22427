import pytest

from tests.support.jobs import run_job


def list_built_dates(context, account):
    run_job(context, "build-shortlists")
    return [item["date"] for item in account.list_records("shortlistItems")]


@pytest.mark.parametrize(
    ("timezone", "hour", "previous_day", "minute_before", "build_time"),
    [
        ("Asia/Tokyo", 8, "2027-01-12T09:00Z", "2027-01-12T22:59Z", "2027-01-12T23:00Z"),
        ("Asia/Kathmandu", 8, "2027-01-12T09:00Z", "2027-01-13T02:14Z", "2027-01-13T02:15Z"),
        # Clocks go forward, and 02:00 does not exist.
        ("America/New_York", 8, "2027-03-13T15:00Z", "2027-03-14T11:59Z", "2027-03-14T12:00Z"),
        ("America/New_York", 2, "2027-03-13T15:00Z", "2027-03-14T06:59Z", "2027-03-14T07:00Z"),
        # Clocks go back, and 01:00 comes twice.
        ("America/New_York", 8, "2027-11-06T15:00Z", "2027-11-07T12:59Z", "2027-11-07T13:00Z"),
        ("America/New_York", 1, "2027-11-06T15:00Z", "2027-11-07T04:59Z", "2027-11-07T05:00Z"),
    ],
)
def test_job_builds_the_list_at_the_local_hour(
    set_time, context, create_account, timezone, hour, previous_day, minute_before, build_time
):
    set_time(previous_day)
    account = create_account(timezone=timezone)
    account.save("users", id=str(account.id), shortlistHour=hour)
    account.create_contact()

    set_time(minute_before)
    assert list_built_dates(context, account) == []
    set_time(build_time)
    assert len(list_built_dates(context, account)) == 1


def test_job_keeps_a_list_that_was_opened_early(set_time, context, account):
    account.create_contact()
    set_time("2027-01-13T06:00Z")
    account.open_today()

    set_time("2027-01-13T08:00Z")

    assert list_built_dates(context, account) == ["2027-01-13"]


def test_job_builds_only_the_current_day_after_an_outage(set_time, context, account):
    account.create_contact()

    set_time("2027-01-16T12:00Z")

    assert list_built_dates(context, account) == ["2027-01-16"]
