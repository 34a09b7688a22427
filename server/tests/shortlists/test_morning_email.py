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


def add_follow_ups(account, *field_sets):
    contact_id = account.create_contact("Sam Reyes")["id"]
    for fields in field_sets:
        account.save("followUps", contactId=contact_id, **{"text": "Send the deck", **fields})
    return contact_id


def test_email_lists_follow_ups_due_today_or_earlier(context, mailer, subscriber):
    add_follow_ups(
        subscriber,
        {"text": "Sign the order", "dueDate": "2027-01-08", "owner": "contact"},
        {"dueDate": "2027-01-13"},
        {"dueDate": "2027-01-13", "done": True},
        {"dueDate": "2027-01-14"},
        {"dueDate": None},
    )

    run_morning_jobs(context)

    [mail] = mailer.sent_mail
    assert mail.subject == "2 people to reach today, 2 follow-ups due"
    assert (
        "Follow-ups due:\n\n"
        "- Sam Reyes: Send the deck (today)\n"
        "- Waiting on Sam Reyes: Sign the order (overdue)\n\n"
    ) in mail.body


def test_email_counts_the_follow_ups_that_it_omits(context, mailer, subscriber):
    add_follow_ups(subscriber, *[{"dueDate": "2027-01-13"}] * 12)

    run_morning_jobs(context)

    assert "(today)\nand 2 more\n" in mailer.sent_mail[0].body


def test_due_follow_up_is_mailed_without_a_shortlist(set_time, context, mailer, account):
    account.save("users", id=str(account.id), isMorningEmailEnabled=True)
    contact_id = add_follow_ups(account, {"dueDate": "2027-01-13"})
    account.save("contacts", id=contact_id, isArchived=True)
    set_time("2027-01-13T08:00Z")

    run_morning_jobs(context)

    assert [mail.subject for mail in mailer.sent_mail] == ["1 follow-up due"]
