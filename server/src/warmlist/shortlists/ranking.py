"""The rule that chooses who is on a day's shortlist."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from fractions import Fraction
from uuid import UUID

from warmlist.contacts.due_dates import get_cadence_days
from warmlist.contacts.models import Tier
from warmlist.shortlists.models import ShortlistReason

MIN_SHORTLIST_SIZE = 5
SIGNAL_BONUS = Fraction(1)
FOLLOW_UP_BONUS = Fraction(1, 2)
TIER_ORDER: tuple[Tier, ...] = ("top", "warm", "other")


@dataclass(frozen=True)
class EligibleContact:
    """An active contact who is neither snoozed nor on the list already."""

    id: UUID
    tier: Tier
    cadence_days: int | None
    is_cadence_deferred: bool
    next_due_at: date
    last_touch_at: datetime | None
    last_listed_on: date
    has_unread_signal: bool
    has_due_follow_up: bool


def choose_contacts(
    contacts: Iterable[EligibleContact], today: date, shortlist_size: int, listed_count: int
) -> list[tuple[EligibleContact, ShortlistReason]]:
    """Return the contacts to append, in order, to a list that has `listed_count` items."""
    # The sorts below are stable, so this order breaks their ties.
    ordered = sorted(contacts, key=_get_tie_break_key)
    choices = [(contact, get_reason(contact, today)) for contact in ordered]

    candidates = [choice for choice in choices if choice[1] not in ("deferred", "upcoming")]
    candidates.sort(key=lambda choice: -compute_score(choice[0], today))
    deferred = [choice for choice in choices if choice[1] == "deferred"]
    deferred.sort(key=lambda choice: choice[0].last_listed_on)
    upcoming = [choice for choice in choices if choice[1] == "upcoming"]
    upcoming.sort(key=lambda choice: choice[0].next_due_at)

    chosen = (candidates + deferred)[: shortlist_size - listed_count]
    fill_count = max(0, MIN_SHORTLIST_SIZE - listed_count - len(chosen))
    return chosen + upcoming[:fill_count]


def get_reason(contact: EligibleContact, today: date) -> ShortlistReason:
    if contact.has_unread_signal:
        return "signal"
    if contact.has_due_follow_up:
        return "followup"
    if contact.is_cadence_deferred:
        return "deferred"
    return "overdue" if contact.next_due_at <= today else "upcoming"


def compute_score(contact: EligibleContact, today: date) -> Fraction:
    days_overdue = 0 if contact.is_cadence_deferred else max(0, (today - contact.next_due_at).days)
    return (
        Fraction(days_overdue, get_cadence_days(contact.tier, contact.cadence_days))
        + SIGNAL_BONUS * contact.has_unread_signal
        + FOLLOW_UP_BONUS * contact.has_due_follow_up
    )


def _get_tie_break_key(contact: EligibleContact) -> tuple[int, date, UUID]:
    return TIER_ORDER.index(contact.tier), contact.last_listed_on, contact.id
