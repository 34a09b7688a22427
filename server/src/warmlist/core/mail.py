import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from warmlist.core.errors import InvalidInputError, UnavailableError

SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_FAILURE_CODE = 500


class MailUnavailableError(UnavailableError):
    code = "mail_unavailable"


class RecipientRefusedError(InvalidInputError):
    pass


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message, or raise `MailUnavailableError` or `RecipientRefusedError`."""


@dataclass(frozen=True)
class SmtpMailer:
    smtp_url: AnyUrl
    sender: str

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self.sender
        message["To"] = recipient
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=parseaddr(self.sender)[1].rpartition("@")[2])
        message.set_content(body)
        try:
            asyncio.run(self._submit_message(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            if error.recipients[0].code >= FIRST_PERMANENT_FAILURE_CODE:
                raise RecipientRefusedError("the mail server refuses this email") from error
            raise MailUnavailableError("the mail server deferred the recipient") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailUnavailableError(f"SMTP delivery failed: {type(error).__name__}") from error

    async def _submit_message(self, message: EmailMessage) -> None:
        url = self.smtp_url
        is_implicit_tls = url.scheme == "smtps"
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=is_implicit_tls,
            # Credentials require STARTTLS; `None` uses it whenever the server offers it.
            start_tls=True if url.password and not is_implicit_tls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
