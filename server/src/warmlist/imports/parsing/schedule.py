"""The tier, cadence and Archive values that Warmlist's own exports carry."""

from warmlist.contacts.due_dates import TIER_CADENCE_DAYS
from warmlist.contacts.models import Tier

_TIERS: dict[str, Tier] = {tier: tier for tier in TIER_CADENCE_DAYS}
_CADENCE_DAYS = {str(days): days for days in range(7, 366)}


def parse_tier(text: str) -> Tier | None:
    return _TIERS.get(text.lower())


def parse_is_archived(text: str) -> bool:
    return text.lower() in ("yes", "true", "1")


def parse_cadence_days(text: str) -> int | None:
    return _CADENCE_DAYS.get(text)
