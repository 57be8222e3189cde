from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserKey

FILE_PATH_PREFIX = "/files/"
RETENTION_PERIOD = timedelta(days=30)


class StoredFile(Base):
    __tablename__ = "files"

    user_id: Mapped[UserKey]
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[str]
    name: Mapped[str | None]
    byte_count: Mapped[int]
    created_at: Mapped[datetime]
    # None marks a removed file, whose row remains so that a stale edit cannot point a horse at it.
    storage_key: Mapped[str | None]

    @property
    def expires_at(self) -> datetime | None:
        return self.created_at + RETENTION_PERIOD if self.kind == "export" else None


class FileRemoval(Base):
    """An object to delete from the storage. It has no owner, because it outlives a deleted account."""

    __tablename__ = "file_removals"

    storage_key: Mapped[str] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
