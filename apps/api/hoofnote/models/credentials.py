from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserKey, UserReference


class PlatformIdentity(Base):
    __tablename__ = "platform_identities"

    issuer: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference]


class ResetCode(Base):
    """A user's one pending password reset."""

    __tablename__ = "reset_codes"

    user_id: Mapped[UserKey]
    code_digest: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
