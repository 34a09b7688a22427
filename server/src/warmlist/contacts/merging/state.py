"""The part of a contact that merges read and write.

Imports, the duplicate merge, Undo and erasure all derive their columns from `ContactState`.
"""

from dataclasses import dataclass, field, fields
from datetime import date
from enum import Enum, auto
from operator import attrgetter
from typing import Any
from uuid import UUID

from warmlist.contacts.models import Contact


class MergeRule(Enum):
    """What a detail does with a second value. An empty detail always takes the first."""

    KEEP = auto()
    # Follows the source record that the contact comes from, if there is only one.
    CORRECT = auto()
    APPEND_LINES = auto()


# One list for every empty field: a duplicate scan can hold a state for each contact.
NO_VALUES: list[str] = []


def _get_no_values() -> list[str]:
    return NO_VALUES


@dataclass(slots=True)
class ContactState:
    """Each field is a column of `contacts`. Lists and dicts are replaced, never changed."""

    id: UUID
    name: str = ""
    email: str | None = None
    phone: str | None = None
    alternate_emails: list[str] = field(default_factory=_get_no_values)
    alternate_phones: list[str] = field(default_factory=_get_no_values)

    # A detail has a rule, and imports read it from the `ImportRow` field of the same name.
    nickname: str | None = field(default=None, metadata={"rule": MergeRule.CORRECT})
    # The signal check moves a contact to a new job, after comparing it with the earlier ones.
    company: str | None = field(default=None, metadata={"rule": MergeRule.KEEP})
    title: str | None = field(default=None, metadata={"rule": MergeRule.KEEP})
    location: str | None = field(default=None, metadata={"rule": MergeRule.CORRECT})
    about: str | None = field(default=None, metadata={"rule": MergeRule.APPEND_LINES})
    profile_url: str | None = field(default=None, metadata={"rule": MergeRule.KEEP})
    birthday: str | None = field(default=None, metadata={"rule": MergeRule.KEEP})
    connected_on: date | None = field(default=None, metadata={"rule": MergeRule.KEEP})

    sources: list[str] = field(default_factory=_get_no_values)
    external_ids: dict[str, list[str]] = field(default_factory=dict)
    alternate_names: list[str] = field(default_factory=_get_no_values)
    alternate_profile_urls: list[str] = field(default_factory=_get_no_values)
    removed_key_hashes: list[str] = field(default_factory=_get_no_values)
    edited_fields: list[str] = field(default_factory=_get_no_values)
    sent_mail_count: int = 0
    message_count: int = 0
    conversation_month_count: int = 0
    is_crm_customer: bool = False

    @property
    def emails(self) -> list[str]:
        return _list_values(self.email, self.alternate_emails)

    @property
    def phones(self) -> list[str]:
        return _list_values(self.phone, self.alternate_phones)

    @property
    def profile_urls(self) -> list[str]:
        return _list_values(self.profile_url, self.alternate_profile_urls)

    @property
    def names(self) -> list[str]:
        return [self.name, *self.alternate_names]


def _list_values(primary_value: str | None, alternates: list[str]) -> list[str]:
    return alternates if primary_value is None else [primary_value, *alternates]


STATE_FIELDS = tuple(item.name for item in fields(ContactState))
DETAIL_RULES: dict[str, MergeRule] = {
    item.name: item.metadata["rule"] for item in fields(ContactState) if item.metadata
}
# What match keys and the duplicate detection read.
KEY_FIELDS = (
    *("id", "name", "email", "phone", "company", "profile_url", "connected_on", "sources"),
    *("alternate_names", "alternate_emails", "alternate_phones", "alternate_profile_urls"),
    *("external_ids", "removed_key_hashes"),
)
# Each primary value with the list of further ones.
ALTERNATE_FIELDS = {"email": "alternate_emails", "phone": "alternate_phones"}

get_state_values = attrgetter(*STATE_FIELDS)


def read_state(contact: Contact) -> ContactState:
    return ContactState(*get_state_values(contact))


def dump_state(state: ContactState) -> dict[str, Any]:
    return dict(zip(STATE_FIELDS, get_state_values(state), strict=True))


def find_changed_values(earlier_values: tuple[Any, ...], state: ContactState) -> dict[str, Any]:
    """Return, by field, those of an earlier `get_state_values` that `state` no longer holds."""
    values = get_state_values(state)
    if values == earlier_values:
        return {}
    return {
        name: earlier_value
        for name, earlier_value, value in zip(STATE_FIELDS, earlier_values, values, strict=True)
        if value != earlier_value
    }


def get_key_values(state: ContactState, name: str) -> list[str]:
    """Return the values of `name`, a key of `ALTERNATE_FIELDS`, with the primary one first."""
    return _list_values(getattr(state, name), getattr(state, ALTERNATE_FIELDS[name]))


def set_key_values(state: ContactState, name: str, values: list[str]) -> None:
    setattr(state, name, values[0] if values else None)
    setattr(state, ALTERNATE_FIELDS[name], values[1:])
