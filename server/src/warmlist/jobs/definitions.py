from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from apscheduler.triggers.base import BaseTrigger

from warmlist.core.context import AppContext
from warmlist.jobs.models import Task


@dataclass(frozen=True)
class TaskDefinition:
    """Queued work that runs in a worker process.

    `run` is repeated after a crash or an exception, so it must be idempotent. `on_failure` runs
    in the server process after a timeout or the last attempt.
    """

    name: str
    run: Callable[[AppContext[Any], Task], None]
    timeout_seconds: float
    on_failure: Callable[[AppContext[Any], Task], None] | None = None
    max_attempts: int = 4
    # Worker processes for this task, per server process.
    concurrency: int = 2


@dataclass(frozen=True)
class ScheduledJob:
    """Periodic work. One process runs it at a time, but every process triggers it."""

    name: str
    run: Callable[[AppContext[Any]], None]
    trigger: BaseTrigger
