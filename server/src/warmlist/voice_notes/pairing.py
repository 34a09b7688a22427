"""Pairs the items of two lists by their text."""

from collections.abc import Mapping
from itertools import product
from typing import Protocol, TypeVar

from rapidfuzz import fuzz, utils

KeyT = TypeVar("KeyT")
OtherKeyT = TypeVar("OtherKeyT")

# Similarities from 0 to 100.
MIN_CORRECTION_SIMILARITY = 55
MIN_DUPLICATE_SIMILARITY = 85


class Item(Protocol):
    @property
    def text(self) -> str: ...

    @property
    def due_date(self) -> object: ...


def compute_similarity(first: Item, second: Item) -> float:
    return fuzz.ratio(first.text, second.text, processor=utils.default_process)


def pair_items(
    items: Mapping[KeyT, Item], other_items: Mapping[OtherKeyT, Item], min_similarity: float
) -> dict[KeyT, OtherKeyT]:
    """Pair each key at most once, most similar first. Equal dates, then order, break ties."""
    scores = {
        (key, other_key): (compute_similarity(item, other), item.due_date == other.due_date)
        for (key, item), (other_key, other) in product(items.items(), other_items.items())
    }
    pairs: dict[KeyT, OtherKeyT] = {}
    for key, other_key in sorted(scores, key=scores.__getitem__, reverse=True):
        similarity, _ = scores[key, other_key]
        if similarity >= min_similarity and key not in pairs and other_key not in pairs.values():
            pairs[key] = other_key
    return pairs
