import os
import signal
import time
from contextlib import contextmanager

import psutil
from sqlmodel import select

from dev.server_process import wait_until
from warmlist.jobs.definitions import TaskDefinition
from warmlist.jobs.models import Task
from warmlist.jobs.queue import enqueue_task
from warmlist.lifespan import create_dispatcher


def append_event(context, event):
    context.storage.directory.mkdir(exist_ok=True)
    with (context.storage.directory / "events").open("a") as events_file:
        print(event, file=events_file)


def read_events(context):
    path = context.storage.directory / "events"
    return path.read_text().split() if path.exists() else []


def record_process_id(context, task):
    append_event(context, os.getpid())


def crash_on_first_attempt(context, task):
    append_event(context, task.attempt_count)
    if task.attempt_count == 1:
        os._exit(9)


def sleep_forever(context, task):
    append_event(context, "started")
    time.sleep(3600)


def record_failure(context, task):
    append_event(context, "failed")


def list_tasks(context):
    with context.open_session() as session:
        return session.exec(select(Task)).all()


@contextmanager
def dispatch_task(context, account, run, timeout_seconds=90, **options):
    with context.open_session() as session:
        enqueue_task(session, "example", account.id)
    definition = TaskDefinition("example", run, timeout_seconds, record_failure, **options)
    dispatcher = create_dispatcher(context, [definition])
    dispatcher.start()
    try:
        yield
    finally:
        dispatcher.stop()


def run_to_completion(context, account, run, **options):
    with dispatch_task(context, account, run, **options):
        wait_until(lambda: not list_tasks(context))
    return read_events(context)


def test_task_runs_once_in_another_process(context, account):
    [process_id] = run_to_completion(context, account, record_process_id)

    assert int(process_id) != os.getpid()


def test_crashed_task_is_retried(context, account):
    assert run_to_completion(context, account, crash_on_first_attempt) == ["1", "2"]


def test_task_fails_after_its_last_attempt(context, account):
    events = run_to_completion(context, account, crash_on_first_attempt, max_attempts=1)

    assert events == ["1", "failed"]


def test_task_fails_at_its_timeout(context, account):
    assert run_to_completion(context, account, sleep_forever, timeout_seconds=0.5)[-1] == "failed"


def test_shutdown_returns_a_running_task_without_counting_the_attempt(context, account):
    with dispatch_task(context, account, sleep_forever):
        wait_until(lambda: read_events(context))

    assert [task.attempt_count for task in list_tasks(context)] == [0]


def allocate_memory(context, task):
    record_process_id(context, task)
    assert b"x" * 200_000_000


def fail_first_attempt(context, task):
    record_process_id(context, task)
    assert task.attempt_count > 1


def run_two_tasks(context, account, run):
    with context.open_session() as session:
        enqueue_task(session, "example", account.id)
    return run_to_completion(context, account, run)


def test_worker_takes_the_next_task(context, account):
    first_process_id, second_process_id = run_two_tasks(context, account, record_process_id)

    assert first_process_id == second_process_id


def test_worker_that_has_grown_is_replaced(context, account):
    first_process_id, second_process_id = run_two_tasks(context, account, allocate_memory)

    assert first_process_id != second_process_id


def test_worker_whose_task_raised_is_replaced(context, account):
    first_process_id, second_process_id = run_to_completion(context, account, fail_first_attempt)

    assert first_process_id != second_process_id


def test_idle_worker_that_was_killed_is_replaced(context, account):
    with dispatch_task(context, account, record_process_id):
        wait_until(lambda: not list_tasks(context))
        os.kill(int(read_events(context)[0]), signal.SIGKILL)
        with context.open_session() as session:
            enqueue_task(session, "example", account.id)
        wait_until(lambda: not list_tasks(context))

    assert len(set(read_events(context))) == 2


def test_shutdown_stops_the_idle_worker(context, account):
    [process_id] = run_to_completion(context, account, record_process_id)

    assert not psutil.pid_exists(int(process_id))
