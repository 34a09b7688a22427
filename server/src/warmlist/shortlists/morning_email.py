"""The optional email with the day's shortlist, due follow-ups and new signals."""

from datetime import date, timedelta

from sqlmodel import Session, col, select

from warmlist.contacts.models import Contact, FollowUp
from warmlist.contacts.visibility import IS_ACTIVE_CLAUSE
from warmlist.core.clock import get_current_time, get_local_date
from warmlist.core.mail import Mail
from warmlist.core.settings import Settings
from warmlist.core.users import User
from warmlist.shortlists.models import ShortlistReason
from warmlist.shortlists.schedule import is_paused
from warmlist.shortlists.service import load_daily_list, omit_archived_items
from warmlist.signals.models import Signal
from warmlist.signals.service import FEED_ORDER
from warmlist.unsubscribe.links import build_unsubscribe_headers, build_unsubscribe_url

NEW_SIGNAL_AGE = timedelta(days=1)
MAX_SIGNAL_COUNT = 10
MAX_FOLLOW_UP_COUNT = 10

REASON_LABELS: dict[ShortlistReason, str] = {
    "signal": "has news",
    "followup": "follow-up due",
    "deferred": "a good one to reconnect with",
}


def compose_morning_email(
    session: Session, settings: Settings, user: User, list_date: date
) -> Mail | None:
    """Return `None` if the email is no longer expected, or has no contact and no follow-up."""
    now = get_current_time()
    is_current = list_date == get_local_date(now, user.timezone) and not is_paused(user, now)
    if user.email is None or not user.is_morning_email_enabled or not is_current:
        return None
    lines = [
        _describe_contact(session.get_one(Contact, item.contact_id), item.reason, list_date)
        for item in omit_archived_items(session, load_daily_list(session, user, list_date)).items
        if item.state == "open"
    ]
    follow_up_lines = _describe_due_follow_ups(session, user, list_date)
    if not lines and not follow_up_lines:
        return None

    subject_parts: list[str] = []
    paragraphs: list[str] = []
    if lines:
        subject_parts.append(f"{_format_count(len(lines), 'person', 'people')} to reach today")
        heading = f"Your list for {list_date:%A} {list_date.day} {list_date:%B}:"
        paragraphs += [heading, "\n".join(lines)]
    if follow_up_lines:
        follow_up_count = _format_count(len(follow_up_lines), "follow-up", "follow-ups")
        subject_parts.append(f"{follow_up_count} due")
        paragraphs += ["Follow-ups due:", _join_first_lines(follow_up_lines, MAX_FOLLOW_UP_COUNT)]
    if signal_lines := _describe_new_signals(session, user):
        paragraphs += ["New signals:", "\n".join(signal_lines)]
    paragraphs.append("Open Warmlist to write to them. You can turn this email off in Settings.")
    unsubscribe_url = build_unsubscribe_url(settings, user.id, user.server_url)
    if unsubscribe_url:
        paragraphs.append(f"Or unsubscribe here:\n{unsubscribe_url}")
    return Mail(
        sender=settings.morning_mail_from or settings.mail_from,
        recipient=user.email,
        subject=", ".join(subject_parts),
        body="\n\n".join(paragraphs) + "\n",
        headers=build_unsubscribe_headers(unsubscribe_url) if unsubscribe_url else {},
    )


def _format_count(count: int, singular: str, plural: str) -> str:
    return f"{count} {singular if count == 1 else plural}"


def _join_first_lines(lines: list[str], max_line_count: int) -> str:
    omitted_count = len(lines) - max_line_count
    remainder = [f"and {omitted_count} more"] if omitted_count > 0 else []
    return "\n".join([*lines[:max_line_count], *remainder])


def _describe_contact(contact: Contact, reason: ShortlistReason, today: date) -> str:
    name = f"{contact.name}, {contact.company}" if contact.company else contact.name
    return f"- {name}: {REASON_LABELS.get(reason) or _describe_due_date(contact, today)}"


def _describe_due_date(contact: Contact, today: date) -> str:
    days_overdue = (today - contact.next_due_at).days
    if days_overdue < 0 and contact.tier != "other" and contact.last_touch_at is None:
        return "not contacted yet"
    if days_overdue == 0:
        return "due today"
    days = _format_count(abs(days_overdue), "day", "days")
    return f"{days} overdue" if days_overdue > 0 else f"due in {days}"


def _describe_due_follow_ups(session: Session, user: User, today: date) -> list[str]:
    """The latest date comes first, so that a backlog does not displace what is due today."""
    rows = session.exec(
        select(Contact.name, FollowUp)
        .join(FollowUp)
        .where(
            FollowUp.user_id == user.id,
            col(FollowUp.due_date) <= today,
            col(FollowUp.deleted_at).is_(None),
            ~col(FollowUp.done),
            IS_ACTIVE_CLAUSE,
        )
        .order_by(col(FollowUp.due_date).desc(), col(FollowUp.created_at))
    )
    return [_describe_follow_up(name, follow_up, today) for name, follow_up in rows]


def _describe_follow_up(contact_name: str, follow_up: FollowUp, today: date) -> str:
    name = contact_name if follow_up.owner == "user" else f"Waiting on {contact_name}"
    return f"- {name}: {follow_up.text} ({'today' if follow_up.due_date == today else 'overdue'})"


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
