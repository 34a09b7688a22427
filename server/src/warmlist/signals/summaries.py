"""The one-line description of a signal. A profile change shows its before and after."""

from warmlist.signals.classification.changes import Profile, has_value
from warmlist.signals.classification.companies import is_same_company
from warmlist.signals.events import SignalEvent, SignalKind


def format_summary(event: SignalEvent) -> str:
    match event.kind:
        case SignalKind.BIRTHDAY:
            return f"Birthday on {event.occurred_on.day} {event.occurred_on:%B}"
        case SignalKind.ANNIVERSARY:
            unit = "year" if event.year_count == 1 else "years"
            return f"{event.year_count} {unit} since you connected"
        case SignalKind.PROMOTION:
            return f"Promoted from {event.previous_title} to {event.title}"
        case SignalKind.NEW_COMPANY:
            role = f" as {event.title}" if has_value(event.title) else ""
            return f"Joined {event.company}{role}, from {event.previous_company}"
        case _:
            return _format_role_change(event)


def _format_role_change(event: SignalEvent) -> str:
    if is_same_company(event.previous_company or "", event.company or ""):
        return f"Changed role from {event.previous_title} to {event.title}"
    previous = _format_profile(Profile(event.previous_title, event.previous_company))
    current = _format_profile(Profile(event.title, event.company))
    return f"Changed from {previous} to {current}"


def _format_profile(profile: Profile) -> str:
    return ", ".join(dict.fromkeys(field for field in profile if field and has_value(field)))
