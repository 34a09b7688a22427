"""An IMAP server with one mailbox, for the behaviour of providers that Dovecot does not have."""

from socketserver import StreamRequestHandler, ThreadingTCPServer

from dev.connector_servers.process import LOOPBACK_ADDRESS


class StubImapHandler(StreamRequestHandler):
    def handle(self):
        self.send_line("* OK ready")
        for line in self.rfile:
            tag, command, *arguments = line.decode().replace("UID ", "", 1).split()
            status = self.run_command(command, arguments)
            self.send_line(f"{tag} {self.server.statuses.get(command, status)}")

    def run_command(self, command, arguments):
        if command == "FETCH":
            return self.fetch_messages([int(uid) for uid in arguments[0].split(",")])
        if command == "AUTHENTICATE":
            self.send_line("+ ")
            self.rfile.readline()
        uids = " ".join(map(str, self.server.recipients))
        untagged_responses = {
            "CAPABILITY": f"CAPABILITY IMAP4rev1 {self.server.capabilities}",
            "LIST": 'LIST () "/" "Gesendet"',
            "EXAMINE": "OK [UIDVALIDITY 1] UIDs valid",
            "SEARCH": f"SEARCH {uids}",
            "LOGOUT": "BYE",
        }
        if command in untagged_responses:
            self.send_line(f"* {untagged_responses[command]}")
        return "OK done"

    def fetch_messages(self, uids):
        """Like Gmail, send the readable messages and then refuse the command."""
        readable_uids = [uid for uid in uids if self.server.recipients[uid]]
        for uid in readable_uids:
            headers = f"To: {self.server.recipients[uid]}\r\n\r\n"
            self.send_line(
                f'* {uid} FETCH (UID {uid} INTERNALDATE "01-Jun-2026 15:00:00 +0000" '
                f"BODY[HEADER.FIELDS (TO)] {{{len(headers)}}}\r\n{headers})"
            )
        if readable_uids == uids:
            return "OK Success"
        return "NO Some messages could not be FETCHed (Failure)"

    def send_line(self, line):
        self.wfile.write(f"{line}\r\n".encode())


class StubImapServer(ThreadingTCPServer):
    def __init__(self):
        super().__init__((LOOPBACK_ADDRESS, 0), StubImapHandler)
        self.capabilities = "AUTH=PLAIN"
        # The To header by UID; None for an unreadable message.
        self.recipients = {1: "Maya Chen <maya@example.com>"}
        # The tagged response by command, in place of OK.
        self.statuses = {}
