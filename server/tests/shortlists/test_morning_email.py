from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.shortlists.builders import add_contact, add_signal
from tests.support.jobs import run_job
from warmlist.shortlists.jobs import send_morning_emails


@pytest.fixture
def subscriber(set_time, account):
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    add_contact(account, "Maya Okafor", 2, company="Northwind")
    set_time("2027-01-13T08:00Z")
    return account


def run_morning_jobs(context):
    run_job(context, "build-shortlists")
    run_job(context, "morning-email")


def test_email_lists_the_shortlist_and_new_signals(context, mailer, subscriber):
    add_signal(context, subscriber, subscriber.create_contact("Sam Reyes"))

    run_morning_jobs(context)

    [mail] = mailer.sent_mail
    assert (mail.recipient, mail.subject) == (subscriber.email, "2 people to reach today")
    assert mail.body == (
        "Your list for Wednesday 13 January:\n\n"
        "- Sam Reyes: has news\n"
        "- Maya Okafor, Northwind: 3 days overdue\n\n"
        "New signals:\n\n"
        "- Sam Reyes: Promoted from Manager to Director\n\n"
        "Open Warmlist to write to them. You can turn this email off in Settings.\n"
    )


def test_email_says_that_a_pick_is_not_contacted_yet(context, mailer, subscriber):
    subscriber.create_contact("Sam Reyes", tier="top")

    run_morning_jobs(context)

    assert "- Sam Reyes: not contacted yet\n" in mailer.sent_mail[0].body


def test_email_is_off_by_default(set_time, context, mailer, account):
    account.create_contact()
    set_time("2027-01-13T08:00Z")

    run_morning_jobs(context)

    assert mailer.sent_mail == []


def test_racing_servers_send_one_email(context, mailer, subscriber):
    run_job(context, "build-shortlists")

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_morning_emails, [context] * 4))

    assert len(mailer.sent_mail) == 1


def test_moving_the_hour_sends_no_second_email(set_time, context, mailer, subscriber):
    run_morning_jobs(context)
    subscriber.save("users", id=str(subscriber.id), shortlistHour=10)

    set_time("2027-01-13T10:00Z")
    run_morning_jobs(context)

    assert len(mailer.sent_mail) == 1


def test_email_goes_out_once_the_mail_server_is_back(context, mailer, subscriber):
    mailer.is_available = False
    run_morning_jobs(context)

    mailer.is_available = True
    run_morning_jobs(context)

    assert len(mailer.sent_mail) == 1


def test_yesterdays_email_is_not_sent_late(set_time, context, mailer, subscriber):
    run_job(context, "build-shortlists")

    set_time("2027-01-14T01:00Z")
    run_morning_jobs(context)

    assert mailer.sent_mail == []


def test_free_plan_email_holds_no_signal(set_time, context, mailer, create_account):
    account = create_account(plan="free")
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    set_time("2027-01-13T08:00Z")
    add_signal(context, account, account.create_contact())

    run_morning_jobs(context)

    assert "Promoted" not in mailer.sent_mail[0].body
