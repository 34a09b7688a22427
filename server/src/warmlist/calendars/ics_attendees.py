"""Reads ATTENDEE and ORGANIZER lines."""

from functools import lru_cache

from icalendar.parser import Contentline, Parameters

from warmlist.calendars.events import Attendee, build_attendee
from warmlist.calendars.ics_lines import Properties

RESOURCE_TYPES = ("ROOM", "RESOURCE")
# Such a person is invited, and has said that they are not coming.
ABSENT_STATUSES = ("DECLINED", "DELEGATED")


def parse_attendees(event: Properties) -> tuple[Attendee, ...]:
    lines = [*event.get("ATTENDEE", ()), *event.get("ORGANIZER", ())]
    return tuple(filter(None, map(_parse_attendee, lines)))


@lru_cache(maxsize=10_000)
def _parse_attendee(line: str) -> Attendee | None:
    try:
        _, parameters, address = Contentline(line).parts()
    except ValueError:
        # The address of a line with malformed parameters is still usable.
        parameters, address = Parameters(), line.rpartition(":")[2]
    if _get_parameter(parameters, "CUTYPE").upper() in RESOURCE_TYPES:
        return None
    is_absent = (
        _get_parameter(parameters, "PARTSTAT").upper() in ABSENT_STATUSES
        or _get_parameter(parameters, "ROLE").upper() == "NON-PARTICIPANT"
    )
    # Apple writes a principal's path as the value, and the address in a parameter.
    email = _get_parameter(parameters, "EMAIL") or address
    name = _get_parameter(parameters, "CN")
    return build_attendee(name, email, is_user=False, is_declined=is_absent)


def _get_parameter(parameters: Parameters, name: str) -> str:
    """An unquoted value with a comma is parsed as a list."""
    value = parameters.get(name, "")
    return ",".join(value) if isinstance(value, list) else str(value)
