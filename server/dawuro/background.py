"""The Celery application.

Deferred work is a row written in the request's transaction. A broker message only tells the
worker to look now: a scheduled task picks up the rows whose message was lost.
"""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from typing import Protocol

from celery import Celery
from celery.schedules import crontab
from sqlalchemy import event
from sqlalchemy.orm import Session

logger = logging.getLogger(__name__)

DEFAULT_QUEUE = "celery"
CODES_QUEUE = "codes"
PENDING_TASKS_KEY = "pending_tasks"

# Celery reads CELERY_BROKER_URL from the environment itself.
celery_app = Celery("dawuro")
celery_app.conf.update(
    broker_connection_max_retries=None,
    task_ignore_result=True,
    task_publish_retry=False,
    task_queues={DEFAULT_QUEUE: {}, CODES_QUEUE: {"routing_key": CODES_QUEUE}},
    task_routes={"dawuro.messaging.tasks.*": {"queue": CODES_QUEUE}},
)

# Publishing on its own thread keeps a slow or unreachable broker from delaying responses.
publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task-publisher")


class NamedTask(Protocol):
    name: str


def schedule_task(task: NamedTask, schedule: timedelta | crontab) -> None:
    """Have beat run `task` periodically. A crontab is in UTC, which is Ghana time."""
    celery_app.conf.beat_schedule[task.name] = {"task": task.name, "schedule": schedule}


def enqueue_after_commit(session: Session, task: NamedTask, *args: str | int) -> None:
    """Enqueue `task(*args)` once, if the current transaction of `session` commits."""
    session.info.setdefault(PENDING_TASKS_KEY, set()).add((task.name, args))


def publish_task(task_name: str, args: tuple[str | int, ...]) -> None:
    try:
        celery_app.tasks[task_name].apply_async(args)
    except Exception as error:
        # Each broker transport raises its own exception types.
        logger.warning("task %s not published: %s", task_name, type(error).__name__)


@event.listens_for(Session, "after_commit")
def publish_pending_tasks(session: Session) -> None:
    if not session.in_nested_transaction():
        for task_name, args in session.info.pop(PENDING_TASKS_KEY, ()):
            publisher.submit(publish_task, task_name, args)


@event.listens_for(Session, "after_rollback")
def discard_pending_tasks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(PENDING_TASKS_KEY, None)
