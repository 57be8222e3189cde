"""Checks of a record's instants and dates against the server's clock."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta
from typing import Any

from hoofnote.errors import ApiError, build_field_error

MAX_CLOCK_SKEW = timedelta(minutes=5)
FURTHEST_UTC_OFFSET = timedelta(hours=14)
FUTURE_MESSAGE = "Must not be more than 1 day in the future."


def check_timestamps(values: Mapping[str, Any]) -> None:
    """Clock skew is reported first, because a wrong clock also explains a date in the future."""
    now = datetime.now(UTC)
    if max(values["created_at"], values["updated_at"]) > now + MAX_CLOCK_SKEW:
        message = "createdAt or updatedAt is more than 5 minutes ahead of the server."
        raise ApiError("clock_skew", message, serverTime=now)
    latest_instant = now + timedelta(days=1) + FURTHEST_UTC_OFFSET
    if "started_at" in values and values["started_at"] > latest_instant:
        raise build_field_error("startedAt", FUTURE_MESSAGE)
    if "date" in values and values["date"] > latest_instant.date():
        raise build_field_error("date", FUTURE_MESSAGE)
