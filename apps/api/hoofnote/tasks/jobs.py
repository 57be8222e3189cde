"""The background jobs and their schedule. Each runs in an application context and is safe to repeat."""

from collections.abc import Callable
from datetime import timedelta

from hoofnote.adapters.job_runner import JobName
from hoofnote.services import file_removal, passwords, sessions

JOBS: dict[JobName, Callable[..., None]] = {
    "send_reset_code": passwords.send_reset_code,
    "purge_removed_files": file_removal.purge_removed_files,
    "remove_expired_files": file_removal.remove_expired_files,
    "delete_expired_sessions": sessions.delete_expired_sessions,
    "delete_expired_reset_codes": passwords.delete_expired_reset_codes,
}

INTERVAL_BY_JOB: dict[JobName, timedelta] = {
    "purge_removed_files": timedelta(minutes=1),
    "remove_expired_files": timedelta(hours=1),
    "delete_expired_sessions": timedelta(hours=1),
    "delete_expired_reset_codes": timedelta(hours=1),
}
