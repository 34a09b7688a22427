"""The demo account's earlier touches, completed follow-ups and coming birthdays."""

from datetime import timedelta

from warmlist.contacts.due_dates import TIER_CADENCE_DAYS
from warmlist.contacts.models import Contact, FollowUp, Touch, TouchChannel
from warmlist.sync.writes import WriteContext

CHANNELS: tuple[TouchChannel, ...] = ("email", "call", "meeting")
# Enough for the touches of each tier to span the 12 weeks that Your week charts.
EARLIER_TOUCH_COUNTS = {"top": 6, "warm": 2, "other": 2}
# The contact's name, the text, and the days since it was due and since it was completed.
COMPLETED_FOLLOW_UPS = [
    ("Hana Sato", "Send the signed order", 1, 1),
    ("Kwame Asante", "Confirm the start date", 2, 3),
    ("Olivia Grant", "Share the mood boards", 5, 5),
    ("Lucy Pemberton", "Send the venue shortlist", 10, 7),
    ("Farah Haddad", "Book the site visit", 8, 9),
    ("Chen Wei", "Send the rate card", 12, 12),
    ("Marcus Bell", "Introduce him to Anita", 14, 16),
    ("Anders Holm", "Send the revised scope", 23, 21),
    ("Omar Siddiqui", "Review the pitch deck", 23, 23),
    ("Bo Lindqvist", "Return the paper samples", 26, 27),
]
DAYS_UNTIL_BIRTHDAYS = {"Rachel Stein": 2, "Kwame Asante": 5}


def add_demo_history(write: WriteContext, contacts: dict[str, Contact]) -> None:
    for contact in contacts.values():
        _add_earlier_touches(write, contact)
    for name, text, due_age_days, completion_age_days in COMPLETED_FOLLOW_UPS:
        write.save_row(
            FollowUp(
                user_id=write.user.id,
                contact_id=contacts[name].id,
                text=text,
                due_date=write.today - timedelta(due_age_days),
                done=True,
                completed_at=write.now - timedelta(completion_age_days),
            )
        )
    for name, day_count in DAYS_UNTIL_BIRTHDAYS.items():
        contacts[name].birthday = f"--{write.today + timedelta(day_count):%m-%d}"
        write.save_row(contacts[name])


def _add_earlier_touches(write: WriteContext, contact: Contact) -> None:
    at = contact.last_touch_at or write.now
    for index in range(EARLIER_TOUCH_COUNTS[contact.tier]):
        at -= timedelta(TIER_CADENCE_DAYS[contact.tier] + 4 + index)
        channel = CHANNELS[index % len(CHANNELS)]
        write.save_row(Touch(user_id=write.user.id, contact_id=contact.id, at=at, channel=channel))
