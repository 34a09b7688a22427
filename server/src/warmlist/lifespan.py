import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager
from functools import partial
from typing import Any

from fastapi import FastAPI

from warmlist.core.context import AppContext
from warmlist.core.database import JOB_TIMEOUTS
from warmlist.core.notifications import NotificationListener
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.dispatcher import TaskDispatcher
from warmlist.jobs.queue import TASK_TOPIC
from warmlist.jobs.scheduler import create_scheduler
from warmlist.jobs.worker import ContextFactory
from warmlist.registry import SCHEDULED_JOBS, TASKS, create_context
from warmlist.services import Services


def build_worker_context_factory(context: AppContext[Services]) -> ContextFactory:
    return partial(create_context, context.settings, context.services, JOB_TIMEOUTS)


def create_dispatcher(
    context: AppContext[Services], definitions: Iterable[TaskDefinition]
) -> TaskDispatcher:
    create_worker_context = build_worker_context_factory(context)
    return TaskDispatcher(context, definitions, create_worker_context, "warmlist.worker_preload")


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    """Run the notification listener, the task workers and the scheduler while `app` serves."""
    context: AppContext[Services] = app.state.context
    listener = NotificationListener(context.settings.database_url)
    dispatcher = create_dispatcher(context, TASKS)
    scheduler = create_scheduler(context, SCHEDULED_JOBS)

    listening = asyncio.create_task(listener.listen_forever())
    dispatcher.start()
    scheduler.start()
    try:
        with listener.subscribe(TASK_TOPIC, dispatcher.wake):
            yield {"notification_listener": listener}
    finally:
        context.shutdown_event.set()
        listening.cancel()
        await asyncio.to_thread(dispatcher.stop)
        await asyncio.to_thread(scheduler.shutdown)
        context.engine.dispose()
