"""What `imports` publishes to the hooks of the packages above it."""

from dataclasses import dataclass
from uuid import UUID

from warmlist.contacts.models import SourceKind


@dataclass(frozen=True)
class ContactsImported:
    """An import has merged its last row."""


@dataclass(frozen=True)
class ImportUndone:
    """The import's contacts are gone, and its other rows are about to go."""

    import_id: UUID
    kind: SourceKind
