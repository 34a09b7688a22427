"""Reads remote records in batches, so that one unreadable record costs only itself."""

from collections.abc import Callable, Iterator, Sequence
from typing import TypeVar

from warmlist.connectors.errors import ConnectorError, ConnectorErrorCode

# A longer run of failures is an outage, and skipping it would lose readable records.
MAX_CONSECUTIVE_FAILURE_COUNT = 20

Key = TypeVar("Key")
Record = TypeVar("Record")


def read_in_batches(
    keys: Sequence[Key],
    max_batch_size: int,
    read_batch: Callable[[Sequence[Key]], list[Record] | None],
) -> Iterator[Record | None]:
    """Yield the records, and None for each key that fails on its own.

    `read_batch` returns None for a failed batch, which is then halved. The size stays reduced
    until a key is found to be the cause, because the cause can also be the size of the response.
    """
    start_index, batch_size, failure_count = 0, max_batch_size, 0
    while batch_keys := keys[start_index : start_index + batch_size]:
        records = read_batch(batch_keys)
        if records is not None:
            yield from records
            start_index += len(batch_keys)
            if failure_count > 0:
                batch_size, failure_count = max_batch_size, 0
        elif len(batch_keys) > 1:
            batch_size = len(batch_keys) // 2
        elif failure_count < MAX_CONSECUTIVE_FAILURE_COUNT:
            yield None
            start_index += 1
            failure_count += 1
        else:
            raise ConnectorError(
                ConnectorErrorCode.UNEXPECTED_RESPONSE,
                f"more than {MAX_CONSECUTIVE_FAILURE_COUNT} consecutive records are unreadable",
            )
