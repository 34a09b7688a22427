from dataclasses import dataclass
from email import policy
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from warmlist.core.mail import DeliveryUnconfirmedError, Mail, MessageRejectedError
from warmlist.core.smtp_failures import classify_smtp_failure

# RFC 5322's maximum. At the default of 78, a long URL in a header becomes RFC 2047 encoded
# words, which mail providers do not read as a List-Unsubscribe address.
MAX_HEADER_LINE_LENGTH = 998


@dataclass(frozen=True)
class SmtpMailer:
    smtp_url: AnyUrl
    timeout_seconds: float = 10

    async def send_mail(self, mail: Mail) -> None:
        sender_address = parseaddr(mail.sender)[1]
        try:
            async with self._create_client() as client:
                await _submit_message(client, mail, sender_address)
        except (aiosmtplib.SMTPException, OSError) as error:
            raise classify_smtp_failure(error, sender_address) from error

    def _create_client(self) -> aiosmtplib.SMTP:
        url = self.smtp_url
        is_implicit_tls = url.scheme == "smtps"
        return aiosmtplib.SMTP(
            hostname=url.host,
            port=url.port,
            username=unquote(url.username) if url.username else None,
            password=unquote(url.password) if url.password else None,
            use_tls=is_implicit_tls,
            # Credentials require STARTTLS; `None` uses it whenever the server offers it.
            start_tls=True if url.password and not is_implicit_tls else None,
            timeout=self.timeout_seconds,
        )


async def _submit_message(client: aiosmtplib.SMTP, mail: Mail, sender_address: str) -> None:
    is_utf8_required = not (sender_address + mail.recipient).isascii()
    if is_utf8_required:
        await client.ehlo()
        if not client.supports_extension("smtputf8"):
            raise MessageRejectedError("an address requires SMTPUTF8, which the relay lacks")
    content = _encode_message(mail, sender_address, is_utf8_required=is_utf8_required)
    options = ["SMTPUTF8"] if is_utf8_required else []
    await client.mail(sender_address, options=options, encoding="utf-8")
    await client.rcpt(mail.recipient, encoding="utf-8")
    try:
        await client.data(content)
    except OSError as error:
        raise DeliveryUnconfirmedError(f"no SMTP reply to DATA: {type(error).__name__}") from error


def _encode_message(mail: Mail, sender_address: str, *, is_utf8_required: bool) -> bytes:
    message = EmailMessage(policy.SMTP.clone(utf8=is_utf8_required, cte_type="7bit"))
    message["From"] = mail.sender
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    for name, value in mail.headers.items():
        message[name] = value
    message.set_content(mail.body)
    return message.as_bytes(policy=message.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH))
