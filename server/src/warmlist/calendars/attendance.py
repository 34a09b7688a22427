"""Decides which events are meetings, and with whom."""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, replace
from datetime import timedelta
from functools import cache
from uuid import UUID

from warmlist.calendars.events import MAX_PERSON_COUNT, Attendee, CalendarEvent, CalendarSnapshot
from warmlist.connectors.mail_addresses import build_mailbox_key, is_automated_address
from warmlist.contacts.match_keys import hash_key
from warmlist.contacts.names import parse_name
from warmlist.contacts.shared_addresses import is_shared_address
from warmlist.core.text import split_folded_words
from warmlist.core.users import User
from warmlist.meetings.matching import ContactMatcher

# Outlook writes an all-day event with times.
MAX_MEETING_DURATION = timedelta(hours=23)
MIN_OWNER_SERIES_COUNT = 3
MIN_OWNER_SHARE = 0.8
# Outlook keeps a cancelled or declined meeting as confirmed, and prefixes its title.
CANCELLED_TITLE_PATTERN = re.compile(
    r"(?:cancell?ed(?: event)?|declined|abgesagt|abgelehnt|annulé|refusé|cancelad[oa]|rechazad[oa]"
    r"|annullat[oa]|geannuleerd) ?:",
    re.IGNORECASE,
)
# One such attendee stands for more than `MAX_PERSON_COUNT` people.
MAILING_LIST_PATTERN = re.compile(
    r"^(?:all|all[-._]?(?:hands|staff|employees)|[^@]+-all|everyone|everybody|staff|employees)@"
    r"|@(?:googlegroups\.com|groups\.io)$|@lists\."
)
FULL_NAME_ADDRESS_PATTERN = re.compile(r"([a-z]{2,})[._]([a-z]{2,}(?:-[a-z]{2,})?)@")


@dataclass(slots=True)
class Attendance:
    """An event that the user attends with at most `MAX_PERSON_COUNT` people."""

    event: CalendarEvent
    title: str
    contact_ids: set[UUID]
    # The name of each person who is not a contact, by email.
    stranger_names: dict[str, str]
    attendees_digest: str


def list_attendances(
    snapshot: CalendarSnapshot, user: User, matcher: ContactMatcher
) -> list[Attendance]:
    user_mailbox_keys = set(map(build_mailbox_key, _find_user_emails(snapshot, user, matcher)))
    user_name = parse_name(user.display_name)

    def is_user(attendee: Attendee) -> bool:
        has_user_name = user_name.is_full and parse_name(attendee.name) == user_name
        has_user_email = build_mailbox_key(attendee.email or "") in user_mailbox_keys
        return attendee.is_user or has_user_email or has_user_name

    # A series repeats its attendees, so each list is matched once.
    @cache
    def match_guests(attendees: tuple[Attendee, ...]) -> _Guests | None:
        people = list(map(_add_name_from_email, _merge_repeated_attendees(attendees)))
        user_entries = [person for person in people if is_user(person)]
        guests = [person for person in people if not is_user(person)]
        is_declined = bool(user_entries) and all(entry.is_declined for entry in user_entries)
        has_mailing_list = any(MAILING_LIST_PATTERN.search(guest.email or "") for guest in guests)
        if is_declined or has_mailing_list or len(guests) + 1 > MAX_PERSON_COUNT:
            return None
        return _match_guests([guest for guest in guests if not guest.is_declined], matcher)

    attendances = []
    for event in snapshot.events:
        is_timed = not event.is_all_day and event.ends_at - event.starts_at < MAX_MEETING_DURATION
        is_cancelled = event.is_cancelled or CANCELLED_TITLE_PATTERN.match(event.title)
        if is_timed and not is_cancelled and (guests := match_guests(event.attendees)):
            names_deleted_contact = guests.deleted_words.intersection(
                split_folded_words(event.title)
            )
            title = "" if names_deleted_contact else event.title
            attendances.append(
                Attendance(event, title, guests.contact_ids, guests.stranger_names, guests.digest)
            )
    return attendances


@dataclass(frozen=True)
class _Guests:
    contact_ids: set[UUID]
    stranger_names: dict[str, str]
    # The words of the names and mailboxes of deleted contacts.
    deleted_words: set[str]
    digest: str


def _match_guests(guests: list[Attendee], matcher: ContactMatcher) -> _Guests:
    contact_ids, stranger_names, deleted_words = set(), {}, set()
    for guest in guests:
        if contact_id := matcher.find_contact_id(guest.name, guest.email):
            contact_ids.add(contact_id)
        elif matcher.is_deleted(guest.name, guest.email):
            mailbox = (guest.email or "").partition("@")[0]
            deleted_words.update(split_folded_words(f"{guest.name} {mailbox}"))
        elif (
            guest.email is not None
            and matcher.is_stranger(guest.name, guest.email)
            and not (is_shared_address(guest.email) or is_automated_address(guest.email))
        ):
            stranger_names[guest.email] = guest.name
    keys = "\n".join(sorted(guest.email or guest.name for guest in guests))
    return _Guests(contact_ids, stranger_names, deleted_words, hash_key(matcher.secret, keys))


def _merge_repeated_attendees(attendees: Iterable[Attendee]) -> list[Attendee]:
    """The organizer is usually listed again as an attendee, and only there with an answer."""
    people: dict[str | int, Attendee] = {}
    for index, attendee in enumerate(attendees):
        key = attendee.email or attendee.name or index
        earlier = people.get(key, attendee)
        people[key] = Attendee(
            earlier.name or attendee.name,
            attendee.email,
            earlier.is_user or attendee.is_user,
            earlier.is_declined or attendee.is_declined,
        )
    return list(people.values())


def _add_name_from_email(attendee: Attendee) -> Attendee:
    """Google names few guests, and contacts from LinkedIn have no email to match instead."""
    match = FULL_NAME_ADDRESS_PATTERN.match(attendee.email or "")
    if attendee.name or match is None:
        return attendee
    return replace(attendee, name=" ".join(match.groups()).title())


def _find_user_emails(snapshot: CalendarSnapshot, user: User, matcher: ContactMatcher) -> set[str]:
    """A calendar that lists no known address of the user belongs to whoever is in most events."""
    attendees_by_series = {event.series_id: event.attendees for event in snapshot.events}
    attendees = {attendee for group in attendees_by_series.values() for attendee in group}
    known_emails = {user.email, *snapshot.user_emails}
    known_emails.update(attendee.email for attendee in attendees if attendee.is_user)
    user_emails = set(filter(None, known_emails))
    email_sets = [
        emails
        for group in attendees_by_series.values()
        if len(emails := {attendee.email for attendee in group if attendee.email}) > 1
    ]
    counts = Counter(email for emails in email_sets for email in emails)
    if len(email_sets) < MIN_OWNER_SERIES_COUNT or not user_emails.isdisjoint(counts):
        return user_emails
    (email, count), (_, second_count) = counts.most_common(2)
    is_owner = count > second_count and count >= MIN_OWNER_SHARE * len(email_sets)
    is_contact = matcher.find_contact_id("", email) is not None
    return user_emails | {email} if is_owner and not is_contact else user_emails
