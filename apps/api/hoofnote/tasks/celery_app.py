"""Runs the background jobs as Celery tasks."""

from typing import Any

from celery import Celery, Task
from flask import Flask
from sqlalchemy.exc import OperationalError

from hoofnote.errors import ServiceUnavailableError
from hoofnote.request_log import describe_exception
from hoofnote.tasks.jobs import INTERVAL_BY_JOB, JOBS


def create_celery(app: Flask) -> Celery:
    class RetryingTask(Task):  # type: ignore[type-arg]
        autoretry_for = (ServiceUnavailableError, OperationalError)
        # Delays double from 1 second to at most 5 minutes, with jitter: about 20 minutes in all.
        retry_backoff = True
        retry_backoff_max = 300
        max_retries = 15

        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

        def on_retry(self, error: BaseException, *_details: Any, **_options: Any) -> None:  # type: ignore[override]
            app.logger.warning("%s failed. %s", self.name, describe_exception(error.__cause__ or error))

    celery: Celery = Celery("hoofnote", broker=app.config["REDIS_URL"], task_cls=RetryingTask)
    celery.conf.update(
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        broker_connection_max_retries=None,
        # A scheduled run stops retrying when the next one is due, so runs do not pile up in an outage.
        beat_schedule={
            name: {"task": name, "schedule": interval, "options": {"expires": interval.total_seconds()}}
            for name, interval in INTERVAL_BY_JOB.items()
        },
    )
    for name, function in JOBS.items():
        celery.task(name=name)(function)
    return celery
