"""The one `LISTEN` connection of a server process."""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import text
from sqlmodel import Session

CHANNEL = "warmlist"
RECONNECT_DELAY_SECONDS = 1

_NOTIFY = text("SELECT pg_notify(:channel, :topic)")

logger = structlog.get_logger(__name__)


class NotificationListener:
    """Calls the subscribers of a topic when any process commits `notify_topic` for it."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers: defaultdict[str, set[Callable[[], None]]] = defaultdict(set)

    @contextmanager
    def subscribe(self, topic: str, callback: Callable[[], None]) -> Iterator[None]:
        self._subscribers[topic].add(callback)
        try:
            yield
        finally:
            self._subscribers[topic].discard(callback)
            if not self._subscribers[topic]:
                del self._subscribers[topic]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("notification_connection_lost")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=30
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent while there was no connection are lost.
            for topic in list(self._subscribers):
                self._call_subscribers(topic)
            async for notification in connection.notifies():
                self._call_subscribers(notification.payload)

    def _call_subscribers(self, topic: str) -> None:
        for callback in self._subscribers.get(topic, ()):
            callback()


def notify_topic(session: Session, topic: str) -> None:
    session.scalar(_NOTIFY, {"channel": CHANNEL, "topic": topic})


def notify_devices(session: Session, user_id: UUID) -> None:
    """Make the user's open sockets recheck their token and version after the commit."""
    notify_topic(session, str(user_id))
