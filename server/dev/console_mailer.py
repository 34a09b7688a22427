from warmlist.core.mail import Mail


class ConsoleMailer:
    """Prints mail, sign-in codes included, instead of sending it."""

    async def send_mail(self, mail: Mail) -> None:
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)
