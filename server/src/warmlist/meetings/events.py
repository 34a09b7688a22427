"""What `meetings` publishes to the hooks of the packages above it."""

from dataclasses import dataclass


@dataclass(frozen=True)
class MeetingsChanged:
    """A read of a calendar added, changed or cancelled meetings."""
