from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base


class SyncEpoch(Base):
    """A single row that identifies this history of the database. Revisions compare only within an epoch."""

    __tablename__ = "sync_epoch"

    value: Mapped[UUID] = mapped_column(primary_key=True)
