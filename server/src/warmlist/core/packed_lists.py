import json
import weakref
from array import array
from collections.abc import Callable, Iterator, Sequence
from tempfile import SpooledTemporaryFile
from typing import Any, TypeVar, overload

ItemT = TypeVar("ItemT")

MAX_MEMORY_BYTE_COUNT = 1024 * 1024

_decoder = json.JSONDecoder()


class PackedList(Sequence[ItemT]):
    """Holds items as JSON text, on disk past 1 MB, and decodes one per access.

    It is for one thread at a time.
    """

    def __init__(self, convert_item: Callable[[Any], ItemT] = lambda item: item) -> None:
        self._convert_item = convert_item
        # A comma follows each item.
        self._file = SpooledTemporaryFile(MAX_MEMORY_BYTE_COUNT)  # noqa: SIM115
        weakref.finalize(self, self._file.close)
        self._offsets = array("Q", [0])
        self._has_been_read = False

    def append_json(self, item_json: bytes) -> None:
        # A seek would flush the write buffer for each item.
        if self._has_been_read:
            self._file.seek(self._offsets[-1])
            self._has_been_read = False
        self._offsets.append(self._offsets[-1] + self._file.write(item_json + b","))

    def iterate_json(self, chunk_byte_count: int) -> Iterator[bytes]:
        """Yield the items as they stand between the brackets of a JSON array."""
        end_offset = self._offsets[-1] - 1
        for offset in range(0, end_offset, chunk_byte_count):
            yield self._read_bytes(offset, min(offset + chunk_byte_count, end_offset))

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

    def _read_bytes(self, start_offset: int, end_offset: int) -> bytes:
        self._has_been_read = True
        self._file.seek(start_offset)
        return self._file.read(end_offset - start_offset)

    def _decode_item(self, index: int) -> ItemT:
        item_json = self._read_bytes(self._offsets[index], self._offsets[index + 1])
        return self._convert_item(_decoder.raw_decode(item_json.decode(errors="surrogatepass"))[0])
