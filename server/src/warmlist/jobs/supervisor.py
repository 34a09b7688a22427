"""Runs one claimed task in a worker process and records how it ended."""

import multiprocessing
import threading
import time
from contextlib import suppress
from datetime import timedelta
from multiprocessing.process import BaseProcess
from typing import Literal

import structlog

from warmlist.core.context import AppContext
from warmlist.core.errors import AccountDeletedError
from warmlist.jobs import queue
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task
from warmlist.jobs.worker import ContextFactory, run_worker

POLL_INTERVAL_SECONDS = 0.25
LEASE_RENEWAL_SECONDS = 4
RETRY_BASE_DELAY = timedelta(seconds=1)

Outcome = Literal["succeeded", "crashed", "timed_out", "interrupted", "lease_lost", "exhausted"]

process_context = multiprocessing.get_context("forkserver")

logger = structlog.get_logger(__name__)


def start_fork_server(preload_module: str) -> None:
    """Return once workers can start, so that no task spends its lease waiting for imports."""
    process_context.set_forkserver_preload([preload_module])
    process = process_context.Process()
    process.start()
    process.join()


def supervise_task(
    context: AppContext,
    create_worker_context: ContextFactory,
    definition: TaskDefinition,
    task: Task,
    stop_event: threading.Event,
) -> None:
    outcome: Outcome = "exhausted"
    if task.attempt_count <= definition.max_attempts:
        process = process_context.Process(
            target=run_worker, args=(create_worker_context, definition, task)
        )
        process.start()
        try:
            outcome = _wait_for_outcome(context, definition, task, process, stop_event)
        finally:
            process.kill()
            process.join()
    logger.info("task_ended", task=task.name, task_id=task.id, outcome=outcome)
    _record_outcome(context, definition, task, outcome)


def _wait_for_outcome(
    context: AppContext,
    definition: TaskDefinition,
    task: Task,
    process: BaseProcess,
    stop_event: threading.Event,
) -> Outcome:
    start_time = renewal_time = time.monotonic()
    while process.is_alive():
        if stop_event.is_set():
            return "interrupted"
        if time.monotonic() - start_time > definition.timeout_seconds:
            return "timed_out"
        if time.monotonic() - renewal_time > LEASE_RENEWAL_SECONDS:
            renewal_time = time.monotonic()
            with context.open_session() as session:
                if not queue.postpone_task(session, task, queue.LEASE_DURATION):
                    return "lease_lost"
        process.join(POLL_INTERVAL_SECONDS)
    return "succeeded" if process.exitcode == 0 else "crashed"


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
