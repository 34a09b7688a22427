from dataclasses import dataclass
from datetime import date
from typing import Protocol

from warmlist.core.context import CoreServices
from warmlist.signals.detector import SignalDetector
from warmlist.signals.events import SignalEvent


@dataclass(frozen=True)
class OpenerRequest:
    event: SignalEvent
    today: date
    voice_sample: str
    seed: int
    recent_notes: str
    """The contact's latest notes. They set the tone, and are never quoted."""


class OpenerWriter(Protocol):
    def write_opener(self, request: OpenerRequest) -> str:
        """Write the sentence that a signal suggests, and that its first draft opens with.

        The caller holds the user's write lock, so this must make no network call.
        """


@dataclass(frozen=True)
class SignalServices(CoreServices):
    signal_detector: SignalDetector
    draft_generator: OpenerWriter
