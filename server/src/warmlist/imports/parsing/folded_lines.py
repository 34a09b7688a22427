"""vCard and iCalendar files continue a line on the next one by indenting it."""

import io
import re
from collections.abc import Iterable, Iterator

CHUNK_BYTES = 256 * 1024

_LINE_START_PATTERN = re.compile(rb"\n(?![ \t])")


def split_into_chunks(content: bytes) -> Iterator[bytes]:
    """Cut before line breaks that are no folds.

    One regular expression over a whole file blocks every other thread, and holds all its matches.
    """
    start_index = 0
    while line_start := _LINE_START_PATTERN.search(content, start_index + CHUNK_BYTES):
        yield content[start_index : line_start.start()]
        start_index = line_start.start()
    yield content[start_index:]


def join_chunks(chunks: Iterable[bytes]) -> bytes:
    """Unlike `bytes.join`, hold one chunk at a time."""
    content = io.BytesIO()
    content.writelines(chunks)
    return content.getvalue()
