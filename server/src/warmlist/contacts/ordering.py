"""Sort keys for statements that select from `contacts`."""

from typing import Any, get_args

from sqlalchemy import case
from sqlmodel import col, func

from warmlist.contacts.models import Contact, Tier

TIER_INDEXES: dict[Tier, int] = {tier: index for index, tier in enumerate(get_args(Tier))}

TIER_INDEX = case(TIER_INDEXES, value=Contact.tier)
_LAST_CONTACTED_AT = func.greatest(Contact.last_touch_at, Contact.connected_on)

MOST_RELEVANT_FIRST: tuple[Any, ...] = (
    col(Contact.relevance).desc(),
    _LAST_CONTACTED_AT.desc().nulls_last(),
    Contact.name,
    Contact.id,
)
HIGHEST_TIER_FIRST: tuple[Any, ...] = (Contact.is_archived, TIER_INDEX, *MOST_RELEVANT_FIRST)
LOWEST_TIER_FIRST: tuple[Any, ...] = (
    col(Contact.is_archived).desc(),
    TIER_INDEX.desc(),
    Contact.relevance,
    _LAST_CONTACTED_AT.nulls_first(),
    Contact.name,
    Contact.id,
)
