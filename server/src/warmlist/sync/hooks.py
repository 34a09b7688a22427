"""Lets a package trigger work in the packages above it, which it cannot import."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from warmlist.sync.writes import WriteContext

EventT = TypeVar("EventT")

# The key in `Session.info`.
HOOKS_KEY = "hooks"


@dataclass(frozen=True)
class Hook(Generic[EventT]):
    """Calls `handle` for each published event of `event_type`, in the publisher's transaction."""

    event_type: type[EventT]
    handle: Callable[[WriteContext, EventT], None]


def publish_event(write: WriteContext, event: object) -> None:
    hooks: Sequence[Hook[Any]] = write.session.info[HOOKS_KEY]
    for hook in hooks:
        if isinstance(event, hook.event_type):
            hook.handle(write, event)
