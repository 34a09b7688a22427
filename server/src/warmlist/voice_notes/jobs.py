from warmlist.jobs.definitions import ScheduledJob, TaskDefinition

TASKS: list[TaskDefinition] = []
SCHEDULED_JOBS: list[ScheduledJob] = []
