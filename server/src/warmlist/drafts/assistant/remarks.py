"""The unit that a draft is assembled from."""

from collections.abc import Mapping
from dataclasses import dataclass, field

_WORK_PHRASE_KEYS = ("project", "undertaking", "curiosity", "discussion", "approval")


@dataclass(frozen=True)
class Remark:
    """One thing to say: the phrase sets to draw a sentence from, and the values for their slots."""

    phrase_keys: tuple[str, ...]
    label: str | None = None
    """Names the fact for the "Based on" chips; None when the remark states no fact."""
    slots: Mapping[str, str] = field(default_factory=dict)
    news: str | None = None
    """A topic as a noun phrase, for when it is too fresh to ask how it is going."""

    @property
    def is_work_related(self) -> bool:
        return self.phrase_keys[0] in _WORK_PHRASE_KEYS


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def create_event_remark(name: str, determiner: str = "the") -> Remark:
    event = f"{determiner} {name}"
    return Remark(("mentioned_event",), capitalize_first(name), {"event": event}, news=event)
