"""The four synced record types, and the tombstones that replace deleted records."""

import datetime as dt
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKeyConstraint, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from hoofnote.models.base import Base, UserKey


def build_revision_index() -> Index:
    return Index(None, "user_id", "revision", unique=True)


def build_horse_constraints(*sort_columns: str) -> tuple[ForeignKeyConstraint, Index]:
    """The index serves the cascade, and through `sort_columns` the lookups of a horse's newest records."""
    return (
        ForeignKeyConstraint(["user_id", "horse_id"], ["horses.user_id", "horses.id"], ondelete="CASCADE"),
        Index(None, "user_id", "horse_id", *sort_columns),
    )


class Record(Base):
    __abstract__ = True

    user_id: Mapped[UserKey]
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    created_at: Mapped[dt.datetime]
    updated_at: Mapped[dt.datetime]


class Horse(Record):
    __tablename__ = "horses"
    __table_args__ = (build_revision_index(),)

    name: Mapped[str]
    breed: Mapped[str | None]
    color: Mapped[str | None]
    height_hands: Mapped[float | None]
    weight_kg: Mapped[float | None]
    birth_year: Mapped[int | None]
    ownership: Mapped[str | None]
    feed: Mapped[str | None]
    tack: Mapped[str | None]
    photo_uri: Mapped[str | None]
    sex: Mapped[str | None]
    registered_name: Mapped[str | None]
    microchip: Mapped[str | None]
    passport_number: Mapped[str | None]
    insurer: Mapped[str | None]
    medical_alerts: Mapped[str | None]
    archive_reason: Mapped[str | None]


class Ride(Record):
    __tablename__ = "rides"
    __table_args__ = (build_revision_index(), *build_horse_constraints("started_at"))

    horse_id: Mapped[UUID]
    started_at: Mapped[dt.datetime]
    duration_min: Mapped[int]
    discipline: Mapped[str]
    rating: Mapped[int]
    notes: Mapped[str | None]
    is_competition: Mapped[bool] = mapped_column(default=False)
    placing: Mapped[str | None]


class HealthEvent(Record):
    __tablename__ = "health_events"
    __table_args__ = (build_revision_index(), *build_horse_constraints("type", "date"))

    horse_id: Mapped[UUID]
    type: Mapped[str]
    date: Mapped[dt.date]
    # No foreign key: an event outlives its provider, and may be uploaded before it.
    provider_id: Mapped[UUID | None]
    cost: Mapped[float | None] = mapped_column(Numeric(13, 3, asdecimal=False))
    notes: Mapped[str | None]
    shoe_type: Mapped[str | None]
    vaccine_name: Mapped[str | None]
    lot_number: Mapped[str | None]
    product: Mapped[str | None]
    eggs_per_gram: Mapped[int | None]
    weight_kg: Mapped[float | None]
    next_due_date: Mapped[dt.date | None]
    follow_up_done: Mapped[bool] = mapped_column(default=False)
    completes_follow_up: Mapped[bool] = mapped_column(default=True)


class Provider(Record):
    __tablename__ = "providers"
    __table_args__ = (build_revision_index(),)

    name: Mapped[str]
    role: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    notes: Mapped[str | None]


class Tombstone(Base):
    __tablename__ = "tombstones"
    __table_args__ = (build_revision_index(),)

    user_id: Mapped[UserKey]
    table_name: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
