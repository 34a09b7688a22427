from warmlist.jobs.queue import claim_task, delete_task
from warmlist.jobs.scheduler import run_scheduled_job
from warmlist.registry import SCHEDULED_JOBS, TASKS


def run_queued_tasks(context):
    """Run every available task in this process, letting its exceptions through."""
    definitions = {definition.name: definition for definition in TASKS}
    while True:
        with context.open_session() as session:
            task = claim_task(session, list(definitions))
        if task is None:
            return
        definitions[task.name].run(context, task)
        with context.open_session() as session:
            delete_task(session, task)


def run_job(context, name):
    assert run_scheduled_job(context, next(job for job in SCHEDULED_JOBS if job.name == name))
