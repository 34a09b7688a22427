"""What the features know of mail. `core.smtp` delivers it."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Protocol

from warmlist.core.errors import InvalidInputError, UnavailableError


class MailUnavailableError(UnavailableError):
    """The relay did not accept the message, and nothing shows that the address is wrong."""

    code = "mail_unavailable"


class RelayFailedError(MailUnavailableError):
    """The relay is down, or refuses this client or sender, so any other message would fail too."""


class MessageDeferredError(MailUnavailableError):
    """The relay asks to retry this message later."""


class MessageRejectedError(MailUnavailableError):
    """The relay refuses this message permanently, for a cause that its reply does not identify."""


class DeliveryUnconfirmedError(MailUnavailableError):
    """The relay did not answer DATA, so it may deliver the message all the same."""


class RecipientRefusedError(InvalidInputError):
    """The relay refuses the recipient's address permanently."""


@dataclass(frozen=True)
class Mail:
    sender: str
    recipient: str
    subject: str
    body: str
    headers: Mapping[str, str] = field(default_factory=dict)


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send a plain-text message, or raise `MailUnavailableError` or `RecipientRefusedError`."""
