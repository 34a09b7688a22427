"""What `contacts` publishes to the hooks of the packages above it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Table

from warmlist.contacts.models import Contact, Touch
from warmlist.sync.collection import Change


@dataclass(frozen=True)
class ContactsEdited:
    """A device created or changed contacts, in one batch."""

    changes: Sequence[Change[Contact]]


@dataclass(frozen=True)
class MeetingTouchLogged:
    """A device created `touch`, whose channel is `meeting`."""

    touch: Touch


@dataclass(frozen=True)
class TouchTextChanged:
    """A device changed the note of `touch`, or deleted or restored a touch that has one."""

    touch: Touch


@dataclass(frozen=True)
class TouchesChanged:
    """Touches of `contact_ids` were added, moved or deleted, and `last_touch_at` is up to date."""

    contact_ids: Collection[UUID]
    # Those whose latest touch was deleted or moved back.
    reverted_contact_ids: Collection[UUID]


@dataclass(frozen=True)
class ContactsErased:
    """The contacts were deleted. Whatever else quotes their values must forget them.

    Their child rows are deleted after the hooks have run.
    """

    contact_ids: Collection[UUID]


@dataclass(frozen=True)
class TextErased:
    """The rows of `table` that meet `condition` lose their text, and so must its copies."""

    # A table of contacts' child rows.
    table: Table
    condition: ColumnElement[bool]


@dataclass(frozen=True)
class ContactsMerged:
    """Other contacts were merged into `target_ids`, which now hold their child rows."""

    target_ids: Collection[UUID]
