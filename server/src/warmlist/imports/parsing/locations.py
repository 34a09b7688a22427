"""Reduces postal addresses to the one line that a contact's location is."""

from collections.abc import Iterable
from typing import NamedTuple

from warmlist.core.text import clean_text


class Address(NamedTuple):
    city: str = ""
    region: str = ""
    country: str = ""
    # A street, or a whole address that its source does not divide.
    free_text: str = ""


def choose_location(addresses: Iterable[Address]) -> str:
    """Return the first address with a city, else with free text, else with a region or country."""
    for address in sorted(addresses, key=lambda entry: (not entry.city, not entry.free_text)):
        parts = [address.city] if address.city else address.free_text.splitlines()
        for part in (address.region, address.country):
            if address.city or part not in address.free_text:
                parts.append(part)
        if location := ", ".join(filter(None, map(clean_text, parts))):
            return location
    return ""
