from email import message_from_bytes


class SmtpInbox:
    """An aiosmtpd handler that keeps the messages it receives."""

    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"
