from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserKey


class AssistantUsage(Base):
    __tablename__ = "assistant_usage"

    user_id: Mapped[UserKey]
    day: Mapped[date] = mapped_column(primary_key=True)
    count: Mapped[int]
    # The user's zone when the row was created. A later change of zone cannot end `day` early.
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
