"""What `accounts` publishes to the hooks of the packages above it."""


class UserScheduleChanged:
    """The user is new, or their `timezone` or `shortlist_hour` changed."""
