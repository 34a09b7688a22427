"""The rule that chooses who is on a day's shortlist."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from fractions import Fraction
from uuid import UUID

from warmlist.contacts.due_dates import get_cadence_days
from warmlist.contacts.models import Tier
from warmlist.contacts.ordering import TIER_INDEXES
from warmlist.shortlists.models import FILL_REASONS, ShortlistReason

MIN_SHORTLIST_SIZE = 5
MAX_DEFERRED_SIGNAL_COUNT = 2
SIGNAL_BONUS = Fraction(1)
FOLLOW_UP_BONUS = Fraction(1, 2)


@dataclass(frozen=True)
class ContactStatus:
    """What ranks an active contact, and what settles its item."""

    id: UUID
    tier: Tier
    cadence_days: int | None
    is_cadence_deferred: bool
    relevance: int
    next_due_at: date
    last_touch_at: datetime | None
    last_listed_on: date
    snoozed_until: date | None
    skipped_at: datetime | None
    deferred_tier_rank: int
    has_unread_signal: bool
    has_due_follow_up: bool


@dataclass(frozen=True)
class FreeSlots:
    """How many items a list can still take."""

    total_count: int
    # For contacts who are not due yet.
    upcoming_count: int
    # For deferred contacts who compete with the candidates on a signal alone.
    deferred_signal_count: int


def count_free_slots(
    shortlist_size: int, listed_count: int, listed_deferred_signal_count: int
) -> FreeSlots:
    return FreeSlots(
        total_count=max(0, shortlist_size - listed_count),
        upcoming_count=max(0, MIN_SHORTLIST_SIZE - listed_count),
        deferred_signal_count=max(0, MAX_DEFERRED_SIGNAL_COUNT - listed_deferred_signal_count),
    )


def choose_contacts(
    contacts: Iterable[ContactStatus], today: date, slots: FreeSlots
) -> list[ContactStatus]:
    """Return the contacts to list, in order."""
    candidates, untouched, deferred, upcoming = [], [], [], []
    # The sorts below are stable, so this order breaks their ties.
    for contact in sorted(contacts, key=_get_tie_break_key):
        if contact.is_cadence_deferred and not contact.has_due_follow_up:
            deferred.append(contact)
        elif is_candidate(contact, today):
            candidates.append(contact)
        elif contact.tier != "other" and contact.last_touch_at is None:
            untouched.append(contact)
        else:
            upcoming.append(contact)

    deferred.sort(key=_get_deferred_key)
    signalled = [contact for contact in deferred if contact.has_unread_signal]
    competing = signalled[: slots.deferred_signal_count]
    candidates += competing
    candidates.sort(key=lambda contact: -compute_score(contact, today))
    untouched.sort(key=_get_untouched_key)
    upcoming.sort(key=lambda contact: contact.next_due_at)

    chosen = (candidates + untouched + deferred[len(competing) :])[: slots.total_count]
    return chosen + upcoming[: max(0, slots.upcoming_count - len(chosen))]


def is_candidate(contact: ContactStatus, today: date) -> bool:
    return get_reason(contact, today) not in FILL_REASONS


def get_reason(contact: ContactStatus, today: date) -> ShortlistReason:
    if contact.has_unread_signal:
        return "signal"
    if contact.has_due_follow_up:
        return "followup"
    if contact.is_cadence_deferred:
        return "deferred"
    return "overdue" if contact.next_due_at <= today else "upcoming"


def compute_score(contact: ContactStatus, today: date) -> Fraction:
    days_overdue = 0 if contact.is_cadence_deferred else max(0, (today - contact.next_due_at).days)
    return (
        Fraction(days_overdue, get_cadence_days(contact.tier, contact.cadence_days))
        + SIGNAL_BONUS * contact.has_unread_signal
        + FOLLOW_UP_BONUS * contact.has_due_follow_up
    )


def _get_tie_break_key(contact: ContactStatus) -> tuple[int, date, UUID]:
    return TIER_INDEXES[contact.tier], contact.last_listed_on, contact.id


def _get_untouched_key(contact: ContactStatus) -> tuple[int, date, int]:
    return TIER_INDEXES[contact.tier], contact.last_listed_on, -contact.relevance


def _get_deferred_key(contact: ContactStatus) -> tuple[bool, date, int, int, UUID]:
    return (
        not contact.has_unread_signal,
        contact.last_listed_on,
        contact.deferred_tier_rank,
        -contact.relevance,
        contact.id,
    )
