"""Bounds how much of one server process a single user occupies."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from uuid import UUID

from anyio.lowlevel import RunVar

from warmlist.core.errors import AccountBusyError


@dataclass
class _UserQueue:
    semaphore: asyncio.Semaphore
    # Those that hold a slot and those that wait for one.
    member_count: int = 0


@dataclass
class UserSlots:
    """A semaphore for each user. Waiting takes neither a thread nor a database connection."""

    name: str
    capacity: int
    max_waiting_count: int = 64
    timeout_seconds: float = 10
    # A semaphore belongs to one event loop.
    _queues: RunVar[dict[UUID, _UserQueue]] = field(default_factory=lambda: RunVar("queues"))

    @asynccontextmanager
    async def hold_slot(self, user_id: UUID) -> AsyncIterator[None]:
        """Wait in order of arrival. Raise `AccountBusyError` on a full queue or a timeout."""
        queues = self._queues.get({})
        self._queues.set(queues)
        queue = queues.setdefault(user_id, _UserQueue(asyncio.Semaphore(self.capacity)))
        if queue.member_count >= self.capacity + self.max_waiting_count:
            raise self._build_error()
        queue.member_count += 1
        try:
            await self._acquire(queue.semaphore)
            try:
                yield
            finally:
                queue.semaphore.release()
        finally:
            queue.member_count -= 1
            if queue.member_count == 0:
                del queues[user_id]

    async def _acquire(self, semaphore: asyncio.Semaphore) -> None:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                await semaphore.acquire()
        except TimeoutError:
            raise self._build_error() from None

    def _build_error(self) -> AccountBusyError:
        return AccountBusyError(f"an account has at most {self.capacity} {self.name} at once")
