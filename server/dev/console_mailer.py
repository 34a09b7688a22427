class ConsoleMailer:
    """Prints mail, sign-in codes included, instead of sending it."""

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        print(f"\nMail to {recipient}: {subject}\n{body}", flush=True)
