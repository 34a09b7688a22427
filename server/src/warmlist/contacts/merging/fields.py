"""The one merge of two contacts' fields, for imports and for duplicates."""

from collections.abc import Collection, Sequence

from warmlist.contacts.merging.state import (
    ALTERNATE_FIELDS,
    DETAIL_RULES,
    ContactState,
    MergeRule,
    get_key_values,
)
from warmlist.contacts.models import MAX_ABOUT_LENGTH, MAX_ALTERNATE_COUNT
from warmlist.contacts.names import is_full_name, is_placeholder_name, is_poorer_name


def merge_fields(
    target: ContactState,
    source: ContactState,
    *,
    protected_fields: Collection[str] = (),
    is_correction: bool = False,
) -> None:
    """Add what `source` knows to `target`, whose values win.

    `is_correction` marks `source` as a newer state of the one record that `target` comes from.
    """
    _merge_name(target, source, "name" in protected_fields, is_correction)
    for name in ALTERNATE_FIELDS:
        _merge_key_values(target, source, name, name in protected_fields, is_correction)
    for name, rule in DETAIL_RULES.items():
        value, current_value = getattr(source, name), getattr(target, name)
        if value is None or value == current_value or name in protected_fields:
            continue
        if current_value is None or (is_correction and rule is MergeRule.CORRECT):
            setattr(target, name, value)
        elif rule is MergeRule.APPEND_LINES:
            setattr(target, name, append_new_lines(current_value, value)[:MAX_ABOUT_LENGTH])
    target.sources = _join_lists(target.sources, source.sources)
    target.external_ids = target.external_ids | {
        kind: _join_lists(target.external_ids.get(kind, []), ids)
        for kind, ids in source.external_ids.items()
    }
    target.sent_mail_count = max(target.sent_mail_count, source.sent_mail_count)
    target.message_count = max(target.message_count, source.message_count)
    target.conversation_month_count = max(
        target.conversation_month_count, source.conversation_month_count
    )
    target.is_crm_customer |= source.is_crm_customer


def append_new_lines(text: str, other_text: str) -> str:
    """Return `text` followed by the lines of `other_text` that it lacks."""
    if other_text.startswith(text):
        return other_text
    lines = set(text.splitlines())
    new_text = "\n".join(line for line in other_text.splitlines() if line not in lines).strip()
    return f"{text}\n{new_text}" if new_text else text


def _merge_name(
    target: ContactState, source: ContactState, is_protected: bool, is_correction: bool
) -> None:
    names = source.names
    is_new_name = source.name not in target.names
    if is_new_name and not is_protected and _can_replace_name(target, source.name, is_correction):
        names, target.name = [target.name, *source.alternate_names], source.name
    # A name that the user typed is listed too once a source gives it, as the user can change it.
    kept_names = [
        name
        for name in names
        if (is_protected or name != target.name) and not is_placeholder_name(name)
    ]
    target.alternate_names = _join_lists(target.alternate_names, kept_names)


def _can_replace_name(target: ContactState, name: str, is_correction: bool) -> bool:
    if is_placeholder_name(name):
        return False
    is_named_by_company = target.name == target.company and not is_full_name(target.name)
    if is_placeholder_name(target.name) or is_named_by_company:
        return True
    return is_correction and not is_poorer_name(name, target.name)


def _merge_key_values(
    target: ContactState, source: ContactState, name: str, is_protected: bool, is_correction: bool
) -> None:
    """Merge the emails or the phones. Each value that is not the primary one is an alternate."""
    list_name = ALTERNATE_FIELDS[name]
    primary_value, alternates = getattr(target, name), getattr(target, list_name)
    values = get_key_values(source, name)
    new_values = [value for value in values if value != primary_value and value not in alternates]
    if not new_values:
        return
    is_outdated = is_correction and primary_value not in values and new_values[0] == values[0]
    if not is_protected and (primary_value is None or is_outdated):
        setattr(target, name, new_values[0])
        new_values = list(filter(None, [*new_values[1:], primary_value]))
    setattr(target, list_name, _join_lists(alternates, new_values))


def _join_lists(values: list[str], other_values: Sequence[str]) -> list[str]:
    """Return `values` with the new `other_values`, up to a bound that keeps the row small."""
    if not other_values or values == other_values:
        return values
    new_values = [value for value in dict.fromkeys(other_values) if value not in values]
    return values + new_values[: max(0, MAX_ALTERNATE_COUNT - len(values))]
