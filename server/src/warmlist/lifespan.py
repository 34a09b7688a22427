import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI

from warmlist.context import AppContext
from warmlist.core.notifications import NotificationListener
from warmlist.jobs.dispatcher import TaskDispatcher
from warmlist.jobs.queue import TASK_TOPIC
from warmlist.jobs.registry import SCHEDULED_JOBS, TASKS
from warmlist.jobs.scheduler import create_scheduler


@asynccontextmanager
async def run_background_work(app: FastAPI) -> AsyncIterator[dict[str, Any]]:
    """Run the notification listener, the task workers and the scheduler while `app` serves."""
    context: AppContext = app.state.context
    listener = NotificationListener(context.settings.database_url)
    dispatcher = TaskDispatcher(context, TASKS)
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
