import pytest
from pydantic import AnyUrl

from dev.server_process import find_free_port
from warmlist.core.mail import MailUnavailableError, RecipientRefusedError, SmtpMailer


def send_mail(smtp_url, recipient="jo@example.com"):
    SmtpMailer(AnyUrl(smtp_url), "Warmlist <hi@example.com>").send_mail(recipient, "Hi", "x")


def test_message_reaches_the_smtp_server(smtp_server):
    send_mail(f"smtp://127.0.0.1:{smtp_server.port}")

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == ("jo@example.com", "Hi")


def test_credentials_are_not_sent_without_tls(smtp_server):
    with pytest.raises(MailUnavailableError) as failure:
        send_mail(f"smtp://user:password@127.0.0.1:{smtp_server.port}")

    assert "STARTTLS" in str(failure.value.__cause__)


def test_stopped_smtp_server_is_reported():
    with pytest.raises(MailUnavailableError):
        send_mail(f"smtp://127.0.0.1:{find_free_port()}")


def test_unknown_recipient_is_not_reported_as_an_outage(smtp_server):
    with pytest.raises(RecipientRefusedError):
        send_mail(f"smtp://127.0.0.1:{smtp_server.port}", "jo@example.invalid")
