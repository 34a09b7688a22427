"""Finds the mailboxes that hold sent mail."""

from imapclient import IMAPClient

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode
from warmlist.core.text import fold_text

SENT_FLAG = b"\\sent"
UNSELECTABLE_FLAGS = frozenset({b"\\noselect", b"\\nonexistent"})
# A mailbox under any other parent is an archive, or belongs to another user.
PARENT_NAMES = frozenset({"", "inbox", "[gmail]", "[google mail]"})
SENT_MAILBOX_NAMES = frozenset(
    map(
        fold_text,
        (
            *("Sent", "Sent Items", "Sent Mail", "Sent Messages", "Gesendet", "Gesendete Objekte"),
            *("Gesendete Elemente", "Envoyés", "Éléments envoyés", "Messages envoyés", "Enviados"),
            *("Enviadas", "Elementos enviados", "Itens enviados", "Mensagens enviadas", "Inviata"),
            *("Inviati", "Posta inviata", "Verzonden", "Verzonden items", "Skickat", "Sendt"),
            *("Sendte elementer", "Sendt post", "Lähetetyt", "Wysłane", "Elementy wysłane"),
            *("Odeslané", "Odeslaná pošta", "Elküldött elemek", "Gönderilmiş Öğeler", "Trimise"),
            *("Απεσταλμένα", "Отправленные", "Надіслані", "送信済み", "送信済みアイテム", "已发送"),
            *("已发送邮件", "寄件備份", "보낸편지함", "보낸 편지함"),
        ),
    )
)


def list_sent_mailboxes(client: IMAPClient) -> list[str]:
    """Return all of them, because each of a user's mail programs can write to its own."""
    mailbox_names = [
        name
        for flags, delimiter, name in client.list_folders()
        if _is_sent_mailbox({flag.lower() for flag in flags}, delimiter, name)
    ]
    if not mailbox_names:
        raise ConnectorError(
            ConnectorErrorCode.SENT_MAILBOX_NOT_FOUND, "no mailbox has the \\Sent flag or name"
        )
    return mailbox_names


def _is_sent_mailbox(flags: set[bytes], delimiter: bytes | None, name: str) -> bool:
    parent_name, _, leaf_name = name.rpartition((delimiter or b"/").decode())
    has_sent_name = (
        parent_name.lower() in PARENT_NAMES and fold_text(leaf_name) in SENT_MAILBOX_NAMES
    )
    return (SENT_FLAG in flags or has_sent_name) and flags.isdisjoint(UNSELECTABLE_FLAGS)
