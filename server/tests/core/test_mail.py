import asyncio

import pytest
from aiosmtpd.controller import Controller
from pydantic import AnyUrl

from dev.server_process import find_free_port
from tests.support.smtp_inbox import SmtpInbox
from warmlist.core.mail import (
    Mail,
    MessageDeferredError,
    MessageRejectedError,
    RecipientRefusedError,
    RelayFailedError,
)
from warmlist.core.smtp import SmtpMailer

SENDER = "hi@warmlist.example"
RECIPIENT = "jo@example.com"
SES_UNVERIFIED = (
    "554 Message rejected: Email address is not verified. "
    "The following identities failed the check in region EU-WEST-1: "
)


def send_mail(port, recipient=RECIPIENT, credentials="", body="x"):
    mailer = SmtpMailer(AnyUrl(f"smtp://{credentials}127.0.0.1:{port}"))
    asyncio.run(mailer.send_mail(Mail(f"Warmlist <{SENDER}>", recipient, "Hi", body)))


def check_refusal(smtp_server, stage, reply, expected_error):
    smtp_server.handler.replies[stage, SENDER if stage == "MAIL" else RECIPIENT] = reply
    with pytest.raises(expected_error):
        send_mail(smtp_server.port)


def test_message_reaches_the_smtp_server(smtp_server):
    send_mail(smtp_server.port)

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == (RECIPIENT, "Hi")


def test_non_ascii_body_arrives_intact(smtp_server):
    send_mail(smtp_server.port, body="Zoë Müller is due today\n")

    [message] = smtp_server.handler.messages
    assert message.get_payload(decode=True).decode() == "Zoë Müller is due today\r\n"


def test_non_ascii_address_is_sent_with_smtputf8(smtp_server):
    send_mail(smtp_server.port, "zoë@example.com")

    assert smtp_server.handler.attempted_recipients == ["zoë@example.com"]


def test_non_ascii_address_fails_alone_on_a_relay_without_smtputf8():
    port = find_free_port()
    relay = Controller(SmtpInbox(), "127.0.0.1", port, ready_timeout=30, enable_SMTPUTF8=False)
    relay.start()
    try:
        with pytest.raises(MessageRejectedError):
            send_mail(port, "zoë@example.com")
    finally:
        relay.stop()


def test_credentials_are_not_sent_without_tls(smtp_server):
    with pytest.raises(RelayFailedError) as failure:
        send_mail(smtp_server.port, credentials="user:password@")

    assert "STARTTLS" in str(failure.value.__cause__)


def test_stopped_smtp_server_is_reported():
    with pytest.raises(RelayFailedError):
        send_mail(find_free_port())


@pytest.mark.parametrize(
    ("stage", "reply"),
    [
        # Postfix
        ("RCPT", f"554 5.7.1 <{RECIPIENT}>: Relay access denied"),
        ("RCPT", f"454 4.7.1 <{RECIPIENT}>: Relay access denied"),
        ("RCPT", f"554 <{RECIPIENT}>: Recipient address rejected: Relay access denied"),
        ("RCPT", "554 5.7.1 <unknown[192.0.2.1]>: Client host rejected: Access denied"),
        ("RCPT", "554 5.7.1 Service unavailable; Client host [192.0.2.1] blocked using rbl"),
        ("RCPT", "504 5.5.2 <app>: Helo command rejected: need fully-qualified hostname"),
        ("RCPT", f"450 4.1.8 <{SENDER}>: Sender address rejected: Domain not found"),
        ("RCPT", f"550 5.1.0 <{SENDER}>: Sender address rejected: User unknown in local table"),
        ("RCPT", f"553 5.7.1 <{SENDER}>: Sender address rejected: not owned by user app"),
        ("RCPT", "451 4.3.5 Server configuration error"),
        ("MAIL", "530 5.7.0 Must issue a STARTTLS command first"),
        # Exim
        ("RCPT", "550 relay not permitted"),
        ("RCPT", f"550-Verification failed for <{SENDER}>\r\n550-Unrouteable address\r\n"
                 "550 Sender verify failed"),
        # Amazon SES
        ("MAIL", "530 Authentication required"),
        ("DATA", "454 Throttling failure: Daily message quota exceeded"),
        ("DATA", "554 Access denied: User arn is not authorized to perform ses:SendRawEmail"),
        ("DATA", f"{SES_UNVERIFIED}{SENDER}, {RECIPIENT}"),
    ],
)  # fmt: skip
def test_fault_of_the_relay_is_not_blamed_on_the_recipient(smtp_server, stage, reply):
    check_refusal(smtp_server, stage, reply, RelayFailedError)


@pytest.mark.parametrize(
    "reply",
    [
        # Postfix
        f"550 5.1.1 <{RECIPIENT}>: Recipient address rejected: User unknown in local table",
        "501 5.1.3 Bad recipient address syntax",
        f"556 5.1.10 <{RECIPIENT}>: Recipient address rejected: Domain does not accept mail",
        # Exim
        "550 Unrouteable address",
        "550 Unknown user",
    ],
)
def test_unknown_recipient_is_not_reported_as_an_outage(smtp_server, reply):
    check_refusal(smtp_server, "RCPT", reply, RecipientRefusedError)


@pytest.mark.parametrize(
    ("stage", "reply"),
    [
        # Postfix says this for a blocked recipient, and for a client that did not authenticate.
        ("RCPT", f"554 5.7.1 <{RECIPIENT}>: Recipient address rejected: Access denied"),
        ("DATA", "550 5.7.1 message content rejected"),
        ("RCPT", "550 Administrative prohibition"),
        ("DATA", f"{SES_UNVERIFIED}{RECIPIENT}"),
        ("DATA", "554 Transaction failed: Address contains illegal characters in user name"),
    ],
)
def test_permanent_refusal_of_unclear_cause_affects_one_message(smtp_server, stage, reply):
    check_refusal(smtp_server, stage, reply, MessageRejectedError)


@pytest.mark.parametrize(
    ("stage", "reply"),
    [
        ("RCPT", f"450 4.1.2 <{RECIPIENT}>: Recipient address rejected: Domain not found"),
        ("RCPT", "451 Temporary local problem - please try later"),
        ("DATA", "451 Temporary service failure"),
    ],
)
def test_temporary_refusal_defers_one_message(smtp_server, stage, reply):
    check_refusal(smtp_server, stage, reply, MessageDeferredError)


def test_words_in_the_recipient_address_do_not_decide(smtp_server):
    recipient = "sender@example.com"
    smtp_server.handler.replies["RCPT", recipient] = f"550 <{recipient}>: Unknown user"

    with pytest.raises(RecipientRefusedError):
        send_mail(smtp_server.port, recipient)


def test_error_message_holds_the_codes_and_no_address(smtp_server):
    smtp_server.handler.replies["RCPT", RECIPIENT] = f"554 5.7.1 <{RECIPIENT}>: Relay access denied"

    with pytest.raises(RelayFailedError) as failure:
        send_mail(smtp_server.port)

    assert failure.value.message == "the SMTP reply to RCPT was 554 5.7.1"
