"""The optional email with the day's shortlist and new signals."""

from dataclasses import dataclass
from datetime import date, timedelta

from sqlmodel import Session, col, select

from warmlist.contacts.models import Contact
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.users import User
from warmlist.shortlists.models import ShortlistReason
from warmlist.shortlists.service import load_daily_list, omit_archived_items
from warmlist.signals.models import Signal
from warmlist.signals.service import FEED_ORDER

NEW_SIGNAL_AGE = timedelta(days=1)
MAX_SIGNAL_COUNT = 10

REASON_LABELS: dict[ShortlistReason, str] = {
    "signal": "has news",
    "followup": "follow-up due",
    "deferred": "a good one to reconnect with",
}


@dataclass(frozen=True)
class MorningEmail:
    recipient: str
    subject: str
    body: str


def compose_morning_email(session: Session, user: User, list_date: date) -> MorningEmail | None:
    """Return `None` if the email is no longer expected, or nobody is left to reach."""
    is_current = list_date == get_local_date(get_current_time(), user.timezone)
    if user.email is None or not user.is_morning_email_enabled or not is_current:
        return None
    lines = [
        _describe_contact(session.get_one(Contact, item.contact_id), item.reason, list_date)
        for item in omit_archived_items(session, load_daily_list(session, user, list_date)).items
        if item.state == "open"
    ]
    if not lines:
        return None

    subject = f"{len(lines)} {'person' if len(lines) == 1 else 'people'} to reach today"
    paragraphs = [f"Your list for {list_date:%A} {list_date.day} {list_date:%B}:", "\n".join(lines)]
    if signal_lines := _describe_new_signals(session, user):
        paragraphs += ["New signals:", "\n".join(signal_lines)]
    paragraphs.append("Open Warmlist to write to them. You can turn this email off in Settings.")
    return MorningEmail(user.email, subject, "\n\n".join(paragraphs) + "\n")


def _describe_contact(contact: Contact, reason: ShortlistReason, today: date) -> str:
    name = f"{contact.name}, {contact.company}" if contact.company else contact.name
    return f"- {name}: {REASON_LABELS.get(reason) or _describe_due_date(contact, today)}"


def _describe_due_date(contact: Contact, today: date) -> str:
    days_overdue = (today - contact.next_due_at).days
    if days_overdue < 0 and contact.tier != "other" and contact.last_touch_at is None:
        return "not contacted yet"
    if days_overdue == 0:
        return "due today"
    days = "1 day" if abs(days_overdue) == 1 else f"{abs(days_overdue)} days"
    return f"{days} overdue" if days_overdue > 0 else f"due in {days}"


def _describe_new_signals(session: Session, user: User) -> list[str]:
    if user.plan == "free":
        return []
    rows = session.exec(
        select(Contact.name, Signal.summary)
        .join(Signal)
        .where(
            Signal.user_id == user.id,
            Signal.detected_at > get_current_time() - NEW_SIGNAL_AGE,
            col(Signal.deleted_at).is_(None),
            ~col(Signal.read),
            ~col(Contact.is_archived),
        )
        .order_by(*FEED_ORDER)
        .limit(MAX_SIGNAL_COUNT)
    )
    return [f"- {name}: {summary}" for name, summary in rows]
