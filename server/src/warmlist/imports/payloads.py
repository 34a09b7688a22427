"""Stores an import's compressed input until its job has read it."""

from uuid import UUID

from sqlalchemy import text
from sqlmodel import Session

from warmlist.imports.models import ImportPayload
from warmlist.imports.parsing.folded_lines import join_chunks

MAX_POOLED_BYTE_COUNT = 1024 * 1024

# Read as one value, a payload would be in memory six times: the driver receives it as hex text.
_SELECT_SLICES = text("""
    SELECT substring(content FROM start_index FOR :slice_length)
    FROM import_payloads, generate_series(1, length(content), :slice_length) AS start_index
    WHERE import_id = :import_id ORDER BY start_index
""").execution_options(yield_per=1)
SLICE_BYTE_COUNT = 1024 * 1024


def store_payload(session: Session, import_id: UUID, content: bytes) -> None:
    session.add(ImportPayload(import_id=import_id, content=content))
    if len(content) > MAX_POOLED_BYTE_COUNT:
        # Closes the connection after the transaction, because libpq never shrinks its buffers.
        session.connection().detach()


def load_payload(session: Session, import_id: UUID) -> bytes | None:
    """Return None when the import has ended."""
    parameters = {"import_id": import_id, "slice_length": SLICE_BYTE_COUNT}
    return join_chunks(session.connection().execute(_SELECT_SLICES, parameters).scalars()) or None
