"""The entry point of a worker process, which runs one task."""

import multiprocessing
import os
import signal
import sys
import threading
from collections.abc import Callable
from contextlib import suppress

import structlog

from warmlist.core.context import AppContext
from warmlist.core.errors import AccountDeletedError
from warmlist.core.garbage_collection import tune_garbage_collector
from warmlist.core.logging import configure_logging
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task

# Requests get the CPU before workers do.
WORKER_NICENESS = 10

# Pickled, and called in the worker process.
ContextFactory = Callable[[], AppContext]

logger = structlog.get_logger(__name__)


def run_worker(create_context: ContextFactory, definition: TaskDefinition, task: Task) -> None:
    configure_logging()
    tune_garbage_collector()
    os.nice(WORKER_NICENESS)
    # Ctrl-C reaches the whole process group, but the server stops its workers itself.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    context = create_context()
    try:
        with suppress(AccountDeletedError):
            definition.run(context, task)
    except Exception:
        logger.exception("task_attempt_failed", task=task.name, task_id=task.id)
        sys.exit(1)
    finally:
        context.engine.dispose()


def _exit_with_parent() -> None:
    """Stop when the server is killed, because nothing renews the task's lease any more."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
