"""What the free plan allows."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select

from hoofnote.errors import ApiError
from hoofnote.extensions import db
from hoofnote.models.user import User
from hoofnote.services.record_types import RecordType

UPLOAD_GRACE_PERIOD = timedelta(days=30)


def require_pro(user: User) -> None:
    if user.plan != "pro":
        raise ApiError("pro_required", "This route requires the pro plan.")


def is_within_grace_period(user: User, created_at: datetime) -> bool:
    """A record made offline under Pro may reach the server only after Pro has lapsed."""
    expires_at = user.pro_expires_at
    if expires_at is None:
        return False
    return created_at < expires_at and datetime.now(UTC) < expires_at + UPLOAD_GRACE_PERIOD


def require_free_slot(user: User, record_type: RecordType, created_at: datetime) -> None:
    """Refuse an insert past the free limit. The caller holds the user's row lock."""
    limit = record_type.free_limit
    if limit is None or user.plan == "pro" or is_within_grace_period(user, created_at):
        return
    table = record_type.table
    record_count = db.session.execute(select(func.count()).where(table.c.user_id == user.id)).scalar_one()
    if record_count >= limit:
        raise ApiError("plan_limit_reached", f"The free plan allows {limit} records in {table.name}.")
