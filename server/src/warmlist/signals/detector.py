from collections.abc import Sequence
from typing import Protocol

from warmlist.signals.events import DetectedSignal
from warmlist.signals.milestones import detect_milestones
from warmlist.signals.profile_changes import consume_profile_changes
from warmlist.sync.writes import WriteContext


class SignalDetector(Protocol):
    def detect_signals(self, write: WriteContext) -> Sequence[DetectedSignal]:
        """Return events of `write.user`'s contacts. One that was already stored is ignored."""


class ProfileSignalDetector:
    """Detects signals in the data that the user has imported or typed."""

    def detect_signals(self, write: WriteContext) -> Sequence[DetectedSignal]:
        return [*consume_profile_changes(write), *detect_milestones(write)]
