"""Runs one claimed task in a worker process and records how it ended."""

import threading
import time
from contextlib import suppress
from datetime import timedelta
from typing import Literal

import structlog

from warmlist.core.context import AppContext
from warmlist.core.errors import AccountDeletedError
from warmlist.jobs import queue
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task
from warmlist.jobs.worker_pool import Worker, WorkerPool

POLL_INTERVAL_SECONDS = 0.25
LEASE_RENEWAL_SECONDS = 4
RETRY_BASE_DELAY = timedelta(seconds=1)

Outcome = Literal["succeeded", "crashed", "timed_out", "interrupted", "lease_lost", "exhausted"]

logger = structlog.get_logger(__name__)


def supervise_task(
    context: AppContext,
    workers: WorkerPool,
    definition: TaskDefinition,
    task: Task,
    stop_event: threading.Event,
) -> None:
    outcome: Outcome = "exhausted"
    if task.attempt_count <= definition.max_attempts:
        with workers.use_worker() as worker:
            worker.start_task(definition, task)
            outcome = _wait_for_outcome(context, definition, task, worker, stop_event)
    logger.info("task_ended", task=task.name, task_id=task.id, outcome=outcome)
    _record_outcome(context, definition, task, outcome)


def _wait_for_outcome(
    context: AppContext,
    definition: TaskDefinition,
    task: Task,
    worker: Worker,
    stop_event: threading.Event,
) -> Outcome:
    start_time = renewal_time = time.monotonic()
    while not worker.wait_for_task(POLL_INTERVAL_SECONDS):
        if stop_event.is_set():
            return "interrupted"
        if time.monotonic() - start_time > definition.timeout_seconds:
            return "timed_out"
        if time.monotonic() - renewal_time > LEASE_RENEWAL_SECONDS:
            renewal_time = time.monotonic()
            with context.open_session() as session:
                if not queue.postpone_task(session, task, queue.LEASE_DURATION):
                    return "lease_lost"
    return "succeeded" if worker.has_succeeded else "crashed"


def _record_outcome(
    context: AppContext, definition: TaskDefinition, task: Task, outcome: Outcome
) -> None:
    if outcome in ("timed_out", "exhausted") and definition.on_failure:
        with suppress(AccountDeletedError):
            definition.on_failure(context, task)
    with context.open_session() as session:
        if outcome == "interrupted":
            queue.release_task(session, task)
        elif outcome == "crashed":
            has_attempts_left = task.attempt_count < definition.max_attempts
            delay = RETRY_BASE_DELAY * 2**task.attempt_count if has_attempts_left else timedelta()
            queue.postpone_task(session, task, delay)
        elif outcome != "lease_lost":
            queue.delete_task(session, task)
