from email import message_from_bytes


class SmtpInbox:
    """An aiosmtpd handler that keeps the messages it receives.

    `replies` maps a stage and an address, such as `("RCPT", "jo@example.com")`, to a refusal.
    """

    def __init__(self):
        self.messages = []
        self.attempted_recipients = []
        self.replies = {}
        self.is_acknowledging = True

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        if reply := self.replies.get(("MAIL", address)):
            return reply
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        self.attempted_recipients.append(address)
        if reply := self.replies.get(("RCPT", address)):
            return reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if reply := self.replies.get(("DATA", envelope.rcpt_tos[0])):
            return reply
        self.messages.append(message_from_bytes(envelope.content))
        if not self.is_acknowledging:
            server.transport.close()
        return "250 OK"
