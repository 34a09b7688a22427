import json
from array import array
from collections.abc import Callable, Iterator, Sequence
from typing import Any, TypeVar, overload

ItemT = TypeVar("ItemT")

_decoder = json.JSONDecoder()


class PackedList(Sequence[ItemT]):
    """Holds items as JSON text, in a tenth of their objects' memory, and decodes one per access."""

    def __init__(self, convert_item: Callable[[Any], ItemT] = lambda item: item) -> None:
        self._convert_item = convert_item
        # A comma follows each item.
        self._content = bytearray()
        self._offsets = array("Q", [0])

    def append_json(self, item_json: bytes) -> None:
        self._content += item_json + b","
        self._offsets.append(len(self._content))

    def get_items_json(self) -> memoryview:
        """Return the items as they stand between the brackets of a JSON array."""
        return memoryview(self._content)[:-1]

    def __len__(self) -> int:
        return len(self._offsets) - 1

    def __iter__(self) -> Iterator[ItemT]:
        return map(self._decode_item, range(len(self)))

    @overload
    def __getitem__(self, index: int) -> ItemT: ...
    @overload
    def __getitem__(self, index: slice) -> list[ItemT]: ...
    def __getitem__(self, index: int | slice) -> ItemT | list[ItemT]:
        indexes = range(len(self))
        if isinstance(index, slice):
            return list(map(self._decode_item, indexes[index]))
        return self._decode_item(indexes[index])

    def _decode_item(self, index: int) -> ItemT:
        item_json = self._content[self._offsets[index] : self._offsets[index + 1]]
        return self._convert_item(_decoder.raw_decode(item_json.decode(errors="surrogatepass"))[0])
