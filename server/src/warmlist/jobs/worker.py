"""The entry point of a worker process, which runs one task at a time."""

import multiprocessing
import os
import resource
import signal
import sys
import threading
from collections.abc import Callable
from contextlib import suppress
from multiprocessing.connection import Connection

import structlog

from warmlist.core.allocator import limit_retained_memory
from warmlist.core.context import AppContext
from warmlist.core.errors import AccountDeletedError
from warmlist.core.garbage_collection import tune_garbage_collector
from warmlist.core.logging import configure_logging
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task

# Requests get the CPU before workers do.
WORKER_NICENESS = 10
# Python rarely returns memory to the system, so a worker that has grown takes no further task.
MAX_MEMORY_GROWTH_RATIO = 1.4

# Pickled, and called in the worker process.
ContextFactory = Callable[[], AppContext]

logger = structlog.get_logger(__name__)


def run_worker(create_context: ContextFactory, connection: Connection) -> None:
    """Answer each task from `connection` with whether this process can take another."""
    configure_logging()
    tune_garbage_collector()
    limit_retained_memory()
    os.nice(WORKER_NICENESS)
    # Ctrl-C reaches the whole process group, but the server stops its workers itself.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    context = create_context()
    max_memory = MAX_MEMORY_GROWTH_RATIO * _get_peak_memory()
    with suppress(EOFError):
        while True:
            _run_task(context, *connection.recv())
            is_reusable = _get_peak_memory() <= max_memory
            if not is_reusable:
                context.engine.dispose()
            connection.send(is_reusable)


def _run_task(context: AppContext, definition: TaskDefinition, task: Task) -> None:
    try:
        with suppress(AccountDeletedError):
            definition.run(context, task)
    except Exception:
        logger.exception("task_attempt_failed", task=task.name, task_id=task.id)
        context.engine.dispose()
        sys.exit(1)


def _get_peak_memory() -> int:
    """The unit depends on the platform."""
    return resource.getrusage(resource.RUSAGE_SELF).ru_maxrss


def _exit_with_parent() -> None:
    """Stop when the server is killed, because nothing renews the task's lease any more."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
