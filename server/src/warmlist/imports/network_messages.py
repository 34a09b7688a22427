"""Turns LinkedIn's messages into touches and into evidence of a relationship."""

from bisect import bisect_left
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cache

from warmlist.contacts.normalization import normalize_profile_url
from warmlist.imports.input_schemas import NetworkMessage
from warmlist.imports.row_list import RowList
from warmlist.imports.rows import ImportRow, ImportTouch

HISTORY_LENGTH = timedelta(days=730)
# A message is part of a conversation if the other side wrote within this time of it.
REPLY_WINDOW = timedelta(days=14)
# In a brief exchange, such as a greeting or a declined pitch, one side writes only once.
MIN_MESSAGE_COUNT_PER_SIDE = 2
BRIEF_MONTHS_PER_CONVERSATION_MONTH = 3


@dataclass
class _Thread:
    sent_times: set[datetime] = field(default_factory=set)
    received_times: set[datetime] = field(default_factory=set)


def add_message_history(rows: RowList, messages: Iterable[NetworkMessage], now: datetime) -> None:
    """Give each row the history of its profile URL. Messages with anyone else are dropped."""
    threads = _group_recent_messages(messages, now)

    def update_row(row: ImportRow) -> None:
        if row.profile_url in threads:
            _add_thread(row, threads[row.profile_url])

    rows.update_rows(update_row)


def _group_recent_messages(messages: Iterable[NetworkMessage], now: datetime) -> dict[str, _Thread]:
    normalize_url = cache(normalize_profile_url)
    start_time = now - HISTORY_LENGTH
    threads: dict[str, _Thread] = defaultdict(_Thread)
    for message in messages:
        if start_time <= message.at <= now and (url := normalize_url(message.profile_url)):
            times = threads[url].sent_times if message.is_outgoing else threads[url].received_times
            times.add(message.at.astimezone(UTC))
    return threads


def _add_thread(row: ImportRow, thread: _Thread) -> None:
    sent_times, received_times = sorted(thread.sent_times), sorted(thread.received_times)
    two_way_sent_times = _filter_two_way_times(sent_times, received_times)
    two_way_received_times = _filter_two_way_times(received_times, sent_times)
    row.touches += tuple(ImportTouch(time, "linkedin") for time in sent_times)
    month_count = _count_conversation_months(two_way_sent_times, two_way_received_times)
    if month_count > 0:
        row.conversation_month_count = month_count
        row.message_count = len(two_way_sent_times) + len(two_way_received_times)


def _count_conversation_months(
    sent_times: Iterable[datetime], received_times: Iterable[datetime]
) -> int:
    """Counting months ranks a lasting relationship above one long exchange, such as a job offer."""
    sent_counts = Counter((time.year, time.month) for time in sent_times)
    received_counts = Counter((time.year, time.month) for time in received_times)
    full_month_count = sum(
        min(sent_count, received_counts[month]) >= MIN_MESSAGE_COUNT_PER_SIDE
        for month, sent_count in sent_counts.items()
    )
    brief_month_count = len(sent_counts) - full_month_count
    return full_month_count + brief_month_count // BRIEF_MONTHS_PER_CONVERSATION_MONTH


def _filter_two_way_times(
    times: Sequence[datetime], sorted_other_times: Sequence[datetime]
) -> list[datetime]:
    """Return the `times` that are within `REPLY_WINDOW` of one of `sorted_other_times`."""
    two_way_times = []
    for time in times:
        index = bisect_left(sorted_other_times, time - REPLY_WINDOW)
        if index < len(sorted_other_times) and sorted_other_times[index] <= time + REPLY_WINDOW:
            two_way_times.append(time)
    return two_way_times
