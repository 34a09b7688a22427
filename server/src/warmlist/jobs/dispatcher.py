import threading
from collections.abc import Iterable
from concurrent.futures import Future, ThreadPoolExecutor

import structlog

from warmlist.core.context import AppContext
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.queue import claim_task
from warmlist.jobs.supervisor import supervise_task
from warmlist.jobs.worker import ContextFactory
from warmlist.jobs.worker_pool import WorkerPool, start_fork_server

# Retries and expired leases send no notification.
POLL_INTERVAL_SECONDS = 1

logger = structlog.get_logger(__name__)


class TaskDispatcher:
    """Claims queued tasks, up to each definition's concurrency, in a background thread."""

    def __init__(
        self,
        context: AppContext,
        definitions: Iterable[TaskDefinition],
        create_worker_context: ContextFactory,
        preload_module: str,
    ) -> None:
        self._context = context
        self._workers = WorkerPool(create_worker_context)
        self._preload_module = preload_module
        self._definitions = {definition.name: definition for definition in definitions}
        self._running_tasks: dict[Future[None], str] = {}
        self._wake_event = threading.Event()
        self._stop_event = threading.Event()
        self._thread = threading.Thread(target=self._dispatch_until_stopped, daemon=True)

    def start(self) -> None:
        self._thread.start()

    def wake(self) -> None:
        self._wake_event.set()

    def stop(self) -> None:
        """Stop the workers and return their tasks to the queue."""
        self._stop_event.set()
        self.wake()
        self._thread.join()
        self._workers.close()

    def _dispatch_until_stopped(self) -> None:
        start_fork_server(self._preload_module)
        slot_count = sum(definition.concurrency for definition in self._definitions.values())
        with ThreadPoolExecutor(slot_count) as executor:
            while not self._stop_event.is_set():
                self._wake_event.clear()
                try:
                    self._start_available_tasks(executor)
                except Exception:
                    logger.exception("task_dispatch_failed")
                self._wake_event.wait(POLL_INTERVAL_SECONDS)

    def _start_available_tasks(self, executor: ThreadPoolExecutor) -> None:
        for future in [future for future in self._running_tasks if future.done()]:
            del self._running_tasks[future]
            future.result()
        while names := self._get_names_with_free_slots():
            with self._context.open_session() as session:
                task = claim_task(session, names)
            if task is None:
                return
            future = executor.submit(
                supervise_task,
                self._context,
                self._workers,
                self._definitions[task.name],
                task,
                self._stop_event,
            )
            self._running_tasks[future] = task.name
            future.add_done_callback(lambda _: self.wake())

    def _get_names_with_free_slots(self) -> list[str]:
        running_names = list(self._running_tasks.values())
        return [
            name
            for name, definition in self._definitions.items()
            if running_names.count(name) < definition.concurrency
        ]
