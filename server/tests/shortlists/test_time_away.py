import pytest

from tests.shortlists.builders import add_contact, list_names, rebuild_today
from tests.support.jobs import run_job


@pytest.fixture
def account(create_account):
    """In Auckland, 13 hours ahead of UTC, where the test starts on 12 January at 22:00."""
    account = create_account(timezone="Pacific/Auckland")
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    add_contact(account, "Maya Okafor", 2)
    return account


def pause_until(account, date):
    account.save("users", id=str(account.id), pausedSince="2027-01-12", pausedUntil=date)


def run_morning_jobs(context):
    run_job(context, "build-shortlists")
    run_job(context, "morning-email")


def test_today_is_empty_during_a_pause(account):
    account.open_today()

    pause_until(account, "2027-01-20")

    assert account.open_today() == rebuild_today(account) == {"date": "2027-01-12", "items": []}


def test_jobs_build_no_list_and_send_no_email_during_a_pause(set_time, context, mailer, account):
    pause_until(account, "2027-01-20")
    set_time("2027-01-13T08:00+13:00")

    run_morning_jobs(context)

    assert (account.list_records("shortlists"), mailer.sent_mail) == ([], [])


def test_pause_cancels_an_email_that_is_still_to_be_sent(set_time, context, mailer, account):
    set_time("2027-01-13T08:00+13:00")
    run_job(context, "build-shortlists")
    pause_until(account, "2027-01-20")

    run_job(context, "morning-email")

    assert mailer.sent_mail == []


@pytest.mark.parametrize(
    ("instant", "expected_names"),
    [("2027-01-19T23:59+13:00", []), ("2027-01-20T00:00+13:00", ["Maya Okafor"])],
)
def test_pause_ends_at_the_users_midnight(set_time, account, instant, expected_names):
    pause_until(account, "2027-01-20")

    set_time(instant)

    assert list_names(account) == expected_names


def test_one_email_is_sent_on_the_day_of_the_return(set_time, context, mailer, account):
    pause_until(account, "2027-01-15")

    for day in (13, 14, 15):
        set_time(f"2027-01-{day}T08:00+13:00")
        run_morning_jobs(context)

    [mail] = mailer.sent_mail
    assert "Friday 15 January" in mail.body


def test_early_return_resumes_the_list(account):
    pause_until(account, "2027-01-20")

    account.save("users", id=str(account.id), pausedUntil=None)

    assert list_names(account) == ["Maya Okafor"]
