"""Evidence, apart from their names, that two contacts are two people."""

from collections.abc import Sequence

from warmlist.contacts.merging.state import ContactState
from warmlist.core.text import split_folded_words


def has_email_and_company_conflict(first: ContactState, second: ContactState) -> bool:
    return _are_disjoint(first.emails, second.emails) and _has_company_conflict(first, second)


def has_any_conflict(first: ContactState, second: ContactState) -> bool:
    return (
        _are_disjoint(first.emails, second.emails)
        or _are_disjoint(first.phones, second.phones)
        or _has_company_conflict(first, second)
    )


def _are_disjoint(first_values: Sequence[str], second_values: Sequence[str]) -> bool:
    return bool(first_values and second_values) and set(first_values).isdisjoint(second_values)


def _has_company_conflict(first: ContactState, second: ContactState) -> bool:
    """A name that only lengthens the other, as "Acme Inc." does "Acme", is no conflict."""
    word_lists = [split_folded_words(contact.company or "") for contact in (first, second)]
    return any(word != other_word for word, other_word in zip(*word_lists, strict=False))
