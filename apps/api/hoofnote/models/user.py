from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, func
from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserReference


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    pro_expires_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)

    reminder_enabled: Mapped[bool] = mapped_column(default=True)
    overdue_reminder_enabled: Mapped[bool] = mapped_column(default=True)
    reminder_lead_days: Mapped[int] = mapped_column(default=1)
    reminder_hour: Mapped[int] = mapped_column(default=9)
    units: Mapped[str] = mapped_column(default="metric")
    currency: Mapped[str] = mapped_column(default="USD")
    time_zone: Mapped[str] = mapped_column(default="UTC")

    @property
    def plan(self) -> str:
        return "pro" if self.pro_expires_at and self.pro_expires_at > datetime.now(UTC) else "free"

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Base):
    """One signed-in device. Deleting the row revokes every token issued for it."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserReference]
    expires_at: Mapped[datetime]
