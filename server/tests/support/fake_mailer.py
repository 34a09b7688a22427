from dataclasses import dataclass, field

from warmlist.core.mail import MailUnavailableError


@dataclass
class SentMail:
    recipient: str
    subject: str
    body: str


@dataclass
class FakeMailer:
    sent_mail: list = field(default_factory=list)
    is_available: bool = True

    def send_mail(self, recipient, subject, body):
        if not self.is_available:
            raise MailUnavailableError("the fake mailer is unavailable")
        self.sent_mail.append(SentMail(recipient, subject, body))
