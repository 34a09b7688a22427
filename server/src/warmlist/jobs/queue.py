from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy.orm import aliased
from sqlmodel import Session, col, delete, exists, func, select, update

from warmlist.core.clock import get_current_time
from warmlist.core.notifications import notify_topic
from warmlist.jobs.models import Task

TASK_TOPIC = "tasks"
LEASE_DURATION = timedelta(seconds=15)


def enqueue_task(
    session: Session, name: str, user_id: UUID, payload: dict[str, Any] | None = None
) -> None:
    """Queue a task, which starts after `session` commits."""
    session.add(
        Task(name=name, user_id=user_id, payload=payload or {}, available_at=get_current_time())
    )
    notify_topic(session, TASK_TOPIC)


def claim_task(session: Session, names: Iterable[str]) -> Task | None:
    """Lease the task that has been available for longest.

    A user's tasks of one name run one at a time and in order, so no user fills the workers.
    """
    now = get_current_time()
    earlier = aliased(Task)
    has_earlier_task = exists().where(
        col(earlier.user_id) == Task.user_id,
        col(earlier.name) == Task.name,
        col(earlier.id) < col(Task.id),
    )
    task = session.exec(
        select(Task)
        .where(col(Task.name).in_(names), Task.available_at <= now, ~has_earlier_task)
        .order_by(col(Task.available_at), col(Task.id))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if task is not None:
        task.attempt_count += 1
        task.available_at = now + LEASE_DURATION
    return task


def postpone_task(session: Session, task: Task, delay: timedelta) -> bool:
    """Make `task` available after `delay`. Return False if its lease has been lost."""
    result = session.exec(
        update(Task)
        .where(col(Task.id) == task.id, col(Task.attempt_count) == task.attempt_count)
        .values(available_at=get_current_time() + delay)
    )
    return result.rowcount == 1


def release_task(session: Session, task: Task) -> None:
    """Return a task that a shutdown interrupted, without counting the attempt."""
    session.exec(
        update(Task)
        .where(col(Task.id) == task.id, col(Task.attempt_count) == task.attempt_count)
        .values(available_at=get_current_time(), attempt_count=task.attempt_count - 1)
    )
    notify_topic(session, TASK_TOPIC)


def delete_task(session: Session, task: Task) -> None:
    """Delete `task`, and put its user's next task of that name behind those of other users."""
    session.exec(delete(Task).where(col(Task.id) == task.id))
    next_id = select(func.min(Task.id)).where(Task.user_id == task.user_id, Task.name == task.name)
    session.exec(
        update(Task)
        .where(col(Task.id) == next_id.scalar_subquery(), col(Task.attempt_count) == 0)
        .values(available_at=get_current_time())
    )
