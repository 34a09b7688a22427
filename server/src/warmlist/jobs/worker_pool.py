"""Starts worker processes, and keeps one between tasks.

A new worker connects to PostgreSQL and compiles its statements, which takes longer than most tasks.
"""

import multiprocessing
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task
from warmlist.jobs.worker import ContextFactory, run_worker

process_context = multiprocessing.get_context("forkserver")


def start_fork_server(preload_module: str) -> None:
    """Return once workers can start, so that no task spends its lease waiting for imports."""
    process_context.set_forkserver_preload([preload_module])
    process = process_context.Process()
    process.start()
    process.join()


class Worker:
    """The server's handle on one worker process."""

    def __init__(self, create_context: ContextFactory) -> None:
        self.has_succeeded = False
        self.is_reusable = False
        self._connection, worker_connection = process_context.Pipe()
        self._process = process_context.Process(
            target=run_worker, args=(create_context, worker_connection), daemon=True
        )
        with worker_connection:
            self._process.start()

    def is_alive(self) -> bool:
        return self._process.is_alive()

    def start_task(self, definition: TaskDefinition, task: Task) -> None:
        self.has_succeeded = self.is_reusable = False
        # `wait_for_task` reports a process that has ended.
        with suppress(ConnectionError):
            self._connection.send((definition, task))

    def wait_for_task(self, timeout_seconds: float) -> bool:
        """Return True once the task or the process has ended."""
        if not self._connection.poll(timeout_seconds):
            return False
        with suppress(EOFError, ConnectionError):
            self.is_reusable = self._connection.recv()
            self.has_succeeded = True
        return True

    def stop(self) -> None:
        self._process.kill()
        self._process.join()
        self._connection.close()


class WorkerPool:
    def __init__(self, create_context: ContextFactory) -> None:
        self._create_context = create_context
        self._idle_worker: Worker | None = None
        self._lock = threading.Lock()

    @contextmanager
    def use_worker(self) -> Iterator[Worker]:
        """Yield the idle worker or a new one. One whose task has not succeeded is then stopped."""
        worker = self._replace_idle_worker(None)
        if worker is None or not worker.is_alive():
            worker = Worker(self._create_context)
        try:
            yield worker
        finally:
            if not worker.is_reusable:
                worker.stop()
            elif replaced_worker := self._replace_idle_worker(worker):
                replaced_worker.stop()

    def close(self) -> None:
        if worker := self._replace_idle_worker(None):
            worker.stop()

    def _replace_idle_worker(self, worker: Worker | None) -> Worker | None:
        with self._lock:
            previous_worker, self._idle_worker = self._idle_worker, worker
        return previous_worker
