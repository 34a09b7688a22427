"""The morning email's job against an SMTP server on loopback."""

import re
from dataclasses import replace

import pytest
from pydantic import AnyUrl, HttpUrl
from structlog.testing import capture_logs

from tests.shortlists.builders import add_contact
from tests.support.jobs import run_job
from warmlist.core.smtp import SmtpMailer


@pytest.fixture
def services(services, smtp_server):
    return replace(services, mailer=SmtpMailer(AnyUrl(f"smtp://127.0.0.1:{smtp_server.port}")))


@pytest.fixture
def inbox(smtp_server):
    return smtp_server.handler


@pytest.fixture
def recipients(set_time, context, create_account):
    """The addresses of three users whose email is due."""
    accounts = [create_account() for _ in range(3)]
    for account in accounts:
        account.save("users", id=str(account.id), isMorningEmailEnabled=True)
        add_contact(account, "Maya Okafor", 2)
    set_time("2027-01-13T08:00Z")
    run_job(context, "build-shortlists")
    return [account.email for account in accounts]


def refuse_all(inbox, recipients, stage, reply):
    inbox.replies = {(stage, recipient): reply for recipient in recipients}


@pytest.mark.parametrize(
    ("stage", "reply"),
    [
        ("RCPT", "550 5.1.1 Recipient address rejected: User unknown"),
        ("RCPT", "554 5.7.1 Recipient address rejected: Access denied"),
        ("DATA", "554 Transaction failed: Address contains illegal characters in user name"),
        ("RCPT", "450 4.1.2 Recipient address rejected: Domain not found"),
    ],
)
def test_refused_message_does_not_abort_the_run(context, inbox, recipients, stage, reply):
    refuse_all(inbox, recipients, stage, reply)

    run_job(context, "morning-email")

    assert sorted(inbox.attempted_recipients) == sorted(recipients)


@pytest.mark.parametrize(
    ("stage", "reply"), [("RCPT", "550 5.1.1 User unknown"), ("DATA", "554 Transaction failed")]
)
def test_permanent_refusal_is_not_retried(context, inbox, recipients, stage, reply):
    refuse_all(inbox, recipients[:1], stage, reply)

    run_job(context, "morning-email")
    run_job(context, "morning-email")

    assert (len(inbox.attempted_recipients), len(inbox.messages)) == (3, 2)


def test_unacknowledged_email_is_not_sent_twice(context, inbox, recipients):
    inbox.is_acknowledging = False

    run_job(context, "morning-email")
    run_job(context, "morning-email")

    assert sorted(message["To"] for message in inbox.messages) == sorted(recipients)


def test_fault_of_the_relay_ends_the_run(context, inbox, recipients):
    refuse_all(inbox, recipients, "RCPT", "554 5.7.1 Relay access denied")

    run_job(context, "morning-email")

    assert len(inbox.attempted_recipients) == 1


@pytest.mark.parametrize("reply", ["554 5.7.1 Relay access denied", "450 4.2.0 Greylisted"])
def test_email_is_sent_once_the_relay_accepts_it(context, inbox, recipients, reply):
    refuse_all(inbox, recipients, "RCPT", reply)
    run_job(context, "morning-email")

    inbox.replies = {}
    run_job(context, "morning-email")

    assert sorted(message["To"] for message in inbox.messages) == sorted(recipients)


def test_one_click_headers_arrive_unencoded_and_match_the_link(context, inbox, recipients):
    context.settings.public_url = HttpUrl("https://warmlist.example")

    run_job(context, "morning-email")

    message = inbox.messages[0]
    link = message.get_payload(decode=True).decode().split()[-1]
    assert re.fullmatch(r"https://warmlist\.example/unsubscribe\?token=[\w-]+", link)
    assert message["List-Unsubscribe"] == f"<{link}>"
    assert message["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


def test_email_without_any_known_server_url_is_sent_with_a_warning(context, inbox, recipients):
    with capture_logs() as log_entries:
        run_job(context, "morning-email")

    assert [message["List-Unsubscribe"] for message in inbox.messages] == [None] * 3
    assert [entry["message"] for entry in log_entries] == ["PUBLIC_URL is not set"] * 3


def test_morning_sender_does_not_apply_to_sign_in_codes(context, client, inbox, recipients):
    context.settings.morning_mail_from = "Warmlist <list@morning.warmlist.example>"

    run_job(context, "morning-email")
    client.post("/auth/codes", json={"email": recipients[0]})

    assert [message["From"] for message in inbox.messages[-2:]] == [
        "Warmlist <list@morning.warmlist.example>",
        "Warmlist <hello@warmlist.example>",
    ]
