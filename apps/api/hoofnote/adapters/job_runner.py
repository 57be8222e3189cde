"""Queues background jobs by name. `hoofnote.tasks.jobs` maps each name to its function."""

from typing import Literal, Protocol

from celery import Celery
from kombu.exceptions import OperationalError

from hoofnote.config import REDIS_TIMEOUTS
from hoofnote.errors import ServiceUnavailableError

JobName = Literal[
    "send_reset_code",
    "purge_removed_files",
    "remove_expired_files",
    "delete_expired_sessions",
    "delete_expired_reset_codes",
]


class JobRunner(Protocol):
    def enqueue_job(self, name: JobName, *arguments: str) -> None:
        """Raise ServiceUnavailableError when the job could not be queued."""


class CeleryJobRunner:
    def __init__(self, redis_url: str) -> None:
        self.celery = Celery(broker=redis_url, set_as_current=False)
        # A request waits for the broker, so it gets one short attempt.
        self.celery.conf.broker_transport_options = {**REDIS_TIMEOUTS, "max_retries": 0}

    def enqueue_job(self, name: JobName, *arguments: str) -> None:
        try:
            with self.celery.connection_for_write() as connection:
                self.celery.send_task(name, arguments, connection=connection, retry=False)
        except OperationalError as error:
            raise ServiceUnavailableError("The job queue") from error
