"""Reads what the assistant needs to know about a horse."""

from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Select, func, select

from hoofnote.assistant.horse_profile import WORKLOAD_DAYS, HorseProfile
from hoofnote.extensions import db
from hoofnote.models.records import HealthEvent, Horse, Ride
from hoofnote.models.user import User
from hoofnote.schemas.records import EVENT_TYPES
from hoofnote.services.assistant_usage import get_local_date
from hoofnote.services.assistant_vaccines import list_due_vaccines, load_newest_doses


def select_events(horse: Horse, *columns: Any) -> Select[*tuple[Any, ...]]:
    return select(*columns).where(HealthEvent.user_id == horse.user_id, HealthEvent.horse_id == horse.id)


def find_newest_value(horse: Horse, column: Any, *conditions: ColumnElement[bool]) -> tuple[date, Any] | None:
    """Return the date and `column` of the newest event that meets `conditions`."""
    query = select_events(horse, HealthEvent.date, column).where(*conditions)
    row = db.session.execute(
        query.order_by(HealthEvent.date.desc(), HealthEvent.created_at.desc()).limit(1)
    ).first()
    return (row[0], row[1]) if row else None


def load_last_dates(horse: Horse) -> dict[str, date]:
    """One subquery per type reads one index entry each, where GROUP BY would read every event."""
    last_date = select_events(horse, func.max(HealthEvent.date))
    subqueries = [
        last_date.where(HealthEvent.type == event_type).scalar_subquery() for event_type in EVENT_TYPES
    ]
    dates = db.session.execute(select(*subqueries)).one()
    return {event_type: day for event_type, day in zip(EVENT_TYPES, dates, strict=True) if day}


def summarize_rides(horse: Horse, today: date, zone: ZoneInfo) -> tuple[int, int, date | None]:
    """Return the count and minutes of the last WORKLOAD_DAYS local days' rides, and the last ride's date."""
    is_horses_ride = (Ride.user_id == horse.user_id) & (Ride.horse_id == horse.id)
    is_recent = Ride.started_at >= datetime.combine(today - timedelta(days=WORKLOAD_DAYS - 1), time.min, zone)
    workload = select(func.count(), func.sum(Ride.duration_min)).where(is_horses_ride, is_recent)
    ride_count, minutes = db.session.execute(workload).one()
    last_start = db.session.scalar(select(func.max(Ride.started_at)).where(is_horses_ride))
    return ride_count, minutes or 0, last_start.astimezone(zone).date() if last_start else None


def load_horse_profile(user: User, horse_id: UUID) -> HorseProfile | None:
    """Return None if `user` has no such horse, as when the phone has not uploaded it yet."""
    horse = db.session.get(Horse, {"user_id": user.id, "id": horse_id})
    if horse is None:
        return None
    today = get_local_date(user.time_zone)
    weight_date, weight_kg = find_newest_value(
        horse, HealthEvent.weight_kg, HealthEvent.type == "weight", HealthEvent.weight_kg.is_not(None)
    ) or (None, horse.weight_kg)
    doses = load_newest_doses(horse)
    is_deworming, has_egg_count = HealthEvent.type == "deworming", HealthEvent.eggs_per_gram.is_not(None)
    # A deworming event with a count and no product is a test, not a treatment.
    is_treatment = (HealthEvent.product != "") | ~has_egg_count
    ride_count, ride_minutes, last_ride_date = summarize_rides(horse, today, ZoneInfo(user.time_zone))
    return HorseProfile(
        name=horse.name,
        today=today,
        units=user.units,
        breed=horse.breed,
        sex=horse.sex,
        birth_year=horse.birth_year,
        height_hands=horse.height_hands,
        feed=horse.feed,
        medical_alerts=horse.medical_alerts,
        weight_kg=weight_kg,
        weight_date=weight_date,
        last_date_by_event_type=load_last_dates(horse),
        last_dewormer=find_newest_value(horse, HealthEvent.product, is_deworming, is_treatment),
        last_egg_count=find_newest_value(horse, HealthEvent.eggs_per_gram, is_deworming, has_egg_count),
        last_tetanus_date=max((dose.date for dose in doses if "tetanus" in dose.diseases), default=None),
        due_vaccines=list_due_vaccines(horse, doses),
        recent_ride_count=ride_count,
        recent_ride_minutes=ride_minutes,
        last_ride_date=last_ride_date,
    )
