from dataclasses import dataclass, field

from warmlist.core.mail import RelayFailedError


@dataclass
class FakeMailer:
    sent_mail: list = field(default_factory=list)
    is_available: bool = True

    async def send_mail(self, mail):
        if not self.is_available:
            raise RelayFailedError("the fake mailer is unavailable")
        self.sent_mail.append(mail)
