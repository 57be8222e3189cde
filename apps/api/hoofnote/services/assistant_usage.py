"""The assistant's daily allowance."""

from datetime import datetime
from zoneinfo import ZoneInfo

from hoofnote.extensions import db
from hoofnote.models.assistant_usage import AssistantUsage
from hoofnote.models.user import User

DAILY_LIMIT = 30


def count_remaining_requests(user: User) -> int:
    usage = db.session.get(AssistantUsage, (user.id, datetime.now(ZoneInfo(user.time_zone)).date()))
    return DAILY_LIMIT - (usage.count if usage else 0)
