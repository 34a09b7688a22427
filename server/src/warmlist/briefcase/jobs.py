from warmlist.briefcase.service import DELETE_CONTENT_TASK
from warmlist.core.context import AppContext
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task


def delete_file_content(context: AppContext, task: Task) -> None:
    context.storage.delete_file(task.payload["storage_path"])


TASKS = [
    TaskDefinition(DELETE_CONTENT_TASK, delete_file_content, timeout_seconds=60, concurrency=1)
]
