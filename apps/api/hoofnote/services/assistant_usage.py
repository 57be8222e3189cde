"""The assistant's daily allowance."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from hoofnote.extensions import db
from hoofnote.models.assistant_usage import AssistantUsage
from hoofnote.models.user import User
from hoofnote.services.revisions import lock_user

DAILY_LIMIT = 30


@dataclass(frozen=True)
class Reservation:
    day: date
    remaining_count: int


def get_local_date(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def find_current_usage(user: User) -> AssistantUsage | None:
    """Return the newest usage, unless its day has ended both in its own zone and in the user's."""
    usage = db.session.scalar(
        select(AssistantUsage)
        .filter_by(user_id=user.id)
        .order_by(AssistantUsage.day.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    if usage is None or usage.day < min(get_local_date(usage.time_zone), get_local_date(user.time_zone)):
        return None
    return usage


def count_remaining_requests(user: User) -> int:
    usage = find_current_usage(user)
    return DAILY_LIMIT - (usage.count if usage else 0)


def reserve_request(user: User) -> Reservation | None:
    """Count one request and commit. At the limit, count nothing and return None.

    The user's row is locked only until this commit, which also returns the connection to the pool.
    """
    lock_user(user.id)
    usage = find_current_usage(user)
    if usage is None:
        day = get_local_date(user.time_zone)
        usage = AssistantUsage(user_id=user.id, day=day, time_zone=user.time_zone, count=0)
        db.session.add(usage)
    is_allowed = usage.count < DAILY_LIMIT
    if is_allowed:
        usage.count += 1
    db.session.commit()
    return Reservation(usage.day, DAILY_LIMIT - usage.count) if is_allowed else None


def refund_request(user_id: UUID, day: date) -> None:
    """Undo one `reserve_request` of `day`, which may no longer be the current day."""
    # The lock orders this update with the read and the write of a concurrent reservation.
    lock_user(user_id)
    db.session.execute(
        update(AssistantUsage).filter_by(user_id=user_id, day=day).values(count=AssistantUsage.count - 1)
    )
    db.session.commit()
