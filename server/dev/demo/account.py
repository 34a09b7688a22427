"""The demo account: a pro user with an invented network and its history."""

import csv
import re
import unicodedata
from collections.abc import Iterator
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.demo.briefcase import add_demo_briefcase
from dev.demo.draft_templates import add_demo_templates
from dev.demo.history import add_demo_history
from dev.demo.meetings import add_demo_meetings
from dev.demo.signals import add_demo_signals
from dev.demo.sources import add_demo_sources
from dev.demo.voice_notes import add_demo_voice_notes
from dev.demo.wins import add_demo_wins
from warmlist.accounts.service import create_user, find_user
from warmlist.contacts.due_dates import compute_next_due_date
from warmlist.contacts.models import Contact, FollowUp, FollowUpOwner, Touch
from warmlist.core.context import AppContext
from warmlist.core.users import User
from warmlist.saved_filters.models import SavedFilter
from warmlist.services import Services
from warmlist.sync.writes import WriteContext, begin_write
from warmlist.tags.models import ContactTag, Tag

DEMO_EMAIL = "demo@example.com"
PEOPLE_FILE = Path(__file__).with_name("people.csv")

VOICE_SAMPLE = (
    "Hey Sam,\n\nGreat to see you last week! I've been thinking about what you said, and I'd "
    "love to hear how the launch goes. Coffee soon?\n\nCheers,\nJo"
)
TAG_COLORS = {
    "Client": "#0A7355",
    "Referrer": "#3F668C",
    "Prospect": "#B23C10",
    "Past client": "#85600A",
    "Supplier": "#6A45B8",
}
# Contact name: the follow-up's text, its owner, and the days until it is due.
FOLLOW_UPS: dict[str, tuple[str, FollowUpOwner, int | None]] = {
    "Camille Dubois": ("Send the revised quote", "user", -2),
    "Daniel Reyes": ("Send the rebrand case study", "user", 1),
    "Maya Okafor": ("Call back about pricing", "user", 3),
    "Gabriel Costa": ("Send two references", "user", 6),
    "Thandi Dlamini": ("Propose dates for the workshop", "user", 9),
    "Chen Wei": ("Introduce him to Priya", "user", None),
    "Bruno Keller": ("Sign the contract", "contact", -4),
    "Clara Novak": ("Send the brief", "contact", 4),
    "Emeka Obi": ("Confirm the budget", "contact", 20),
    "Deepa Krishnan": ("Feedback on the proposal", "contact", None),
}


def get_or_create_demo_user(context: AppContext[Services]) -> User:
    with context.open_session() as session:
        if user := find_user(session, DEMO_EMAIL):
            return user
        user = create_user(session, DEMO_EMAIL, "UTC", "US")
        user.sqlmodel_update(
            {"display_name": "Jo Bennett", "voice_sample": VOICE_SAMPLE, "plan": "pro"}
        )
        write = begin_write(session, user.id)
        write.save_row(user)
        contacts = _add_network(write)
        add_demo_history(write, contacts)
        add_demo_sources(write, contacts)
        add_demo_meetings(write)
        add_demo_templates(write)
        add_demo_signals(context, write, contacts)
        add_demo_voice_notes(context, write, contacts)
        add_demo_wins(write, contacts)
        add_demo_briefcase(context, write, contacts)
        return user


def _add_network(write: WriteContext) -> dict[str, Contact]:
    with PEOPLE_FILE.open(encoding="utf-8") as people_file:
        people = list(csv.DictReader(people_file))
    tags = {
        name: Tag(user_id=write.user.id, name=name, color=color)
        for name, color in TAG_COLORS.items()
    }
    contacts = [_build_contact(write, person, index) for index, person in enumerate(people)]
    saved_filters = [
        SavedFilter(user_id=write.user.id, name="Key people", tiers=["top", "warm"]),
        SavedFilter(user_id=write.user.id, name="Referrers", tag_ids=[tags["Referrer"].id]),
    ]
    for row in [*tags.values(), *saved_filters, *contacts]:
        write.save_row(row)
    write.session.flush()
    for person, contact in zip(people, contacts, strict=True):
        for child in _build_history(write, person, contact, tags):
            write.save_row(child)
    return {contact.name: contact for contact in contacts}


def _build_contact(write: WriteContext, person: dict[str, Any], index: int) -> Contact:
    ascii_name = unicodedata.normalize("NFKD", person["name"]).encode("ascii", "ignore").decode()
    slug = re.sub(r"\W+", "-", ascii_name.lower())
    contact = Contact(
        user_id=write.user.id,
        name=person["name"],
        nickname=person["nickname"] or None,
        title=person["title"],
        company=person["company"],
        location=person["location"] or None,
        about=person["about"] or None,
        email=f"{slug}@example.com" if index % 7 != 6 else None,
        phone=f"+120255501{index:02d}" if index % 3 != 2 else None,
        profile_url=f"https://example.com/in/{slug}" if person["source"] == "network" else None,
        tier=person["tier"],
        sources=[person["source"]],
        created_at=write.now - timedelta(days=400),
    )
    if contact.email and index % 5 == 0:
        contact.alternate_emails = [f"{slug}@home.example.org"]
    if contact.phone and index % 9 == 0:
        contact.alternate_phones = [f"+161755501{index:02d}"]
    if person["source"] == "network":
        contact.connected_on = write.today - timedelta(days=450 + 3 * index)
    # Touches of one instant would show as one conversation with several people.
    touch_age = timedelta(days=int(person["days_since_touch"]), milliseconds=index)
    contact.last_touch_at = write.now - touch_age
    contact.next_due_at = compute_next_due_date(
        contact.last_touch_at, contact.tier, None, write.user.timezone
    )
    return contact


def _build_history(
    write: WriteContext, person: dict[str, str], contact: Contact, tags: dict[str, Tag]
) -> Iterator[Touch | FollowUp | ContactTag]:
    owner: dict[str, Any] = {"user_id": write.user.id, "contact_id": contact.id}
    at = contact.last_touch_at or write.now
    yield Touch(**owner, at=at, channel="meeting", note=person["note"] or None)
    for name in filter(None, person["tags"].split(";")):
        yield ContactTag(**owner, tag_id=tags[name].id)
    if contact.name in FOLLOW_UPS:
        text, follow_up_owner, days_until_due = FOLLOW_UPS[contact.name]
        due_date = None if days_until_due is None else write.today + timedelta(days_until_due)
        yield FollowUp(**owner, text=text, owner=follow_up_owner, due_date=due_date)
