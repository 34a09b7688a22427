"""The unit of a draft's outline."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from uuid import UUID

_WORK_PHRASE_KEYS = ("project", "undertaking", "curiosity", "discussion", "approval")


@dataclass(frozen=True)
class ContentItem:
    """One statement: the keys of its phrase sets, and the values of their template slots."""

    phrase_keys: tuple[str, ...]
    label: str | None = None
    """Names the fact for the "Based on" chips; None when the content item states no fact."""
    slots: Mapping[str, str] = field(default_factory=dict)
    news: str | None = None
    """The topic as a noun phrase, for the `fresh_news` phrases after a recent call or meeting."""
    follow_up_id: UUID | None = None

    @property
    def is_work_related(self) -> bool:
        return self.phrase_keys[0] in _WORK_PHRASE_KEYS


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def create_event_item(name: str, determiner: str = "the") -> ContentItem:
    event = f"{determiner} {name}"
    return ContentItem(("mentioned_event",), capitalize_first(name), {"event": event}, news=event)
