"""Stores an import's compressed input until its job has read it."""

from uuid import UUID

from sqlmodel import Session

from warmlist.imports.models import ImportPayload

MAX_POOLED_BYTE_COUNT = 1024 * 1024


def store_payload(session: Session, import_id: UUID, content: bytes) -> None:
    session.add(ImportPayload(import_id=import_id, content=content))
    _discard_connection_if_large(session, content)


def load_payload(session: Session, import_id: UUID) -> bytes | None:
    """Return None when the import has ended."""
    payload = session.get(ImportPayload, import_id)
    if payload is None:
        return None
    _discard_connection_if_large(session, payload.content)
    return payload.content


def _discard_connection_if_large(session: Session, content: bytes) -> None:
    """Close the connection after the transaction, because libpq never shrinks its buffers."""
    if len(content) > MAX_POOLED_BYTE_COUNT:
        session.connection().detach()
