"""Reads what the assistant needs to know about a horse."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Row, Select, func, select

from hoofnote.assistant.horse_profile import WORKLOAD_DAYS, DueVaccine, HorseProfile
from hoofnote.extensions import db
from hoofnote.guides.vaccines import get_diseases
from hoofnote.models.records import HealthEvent, Horse, Ride
from hoofnote.models.user import User
from hoofnote.services.assistant_usage import get_local_date


def select_events(horse: Horse, *columns: Any) -> Select[*tuple[Any, ...]]:
    return select(*columns).where(HealthEvent.user_id == horse.user_id, HealthEvent.horse_id == horse.id)


def find_newest_value(horse: Horse, column: Any, *conditions: ColumnElement[bool]) -> tuple[date, Any] | None:
    """Return the date and `column` of the newest event that meets `conditions`."""
    query = select_events(horse, HealthEvent.date, column).where(*conditions)
    row = db.session.execute(
        query.order_by(HealthEvent.date.desc(), HealthEvent.created_at.desc()).limit(1)
    ).first()
    return (row[0], row[1]) if row else None


def load_vaccinations(horse: Horse) -> Sequence[Row[*tuple[Any, ...]]]:
    query = select_events(
        horse,
        HealthEvent.date,
        HealthEvent.vaccine_name,
        HealthEvent.next_due_date,
        HealthEvent.follow_up_done,
        HealthEvent.completes_follow_up,
    )
    return db.session.execute(query.where(HealthEvent.type == "vaccination").order_by(HealthEvent.date)).all()


def list_due_vaccines(vaccinations: Sequence[Row[*tuple[Any, ...]]]) -> list[DueVaccine]:
    """Return the open follow-ups of `vaccinations`, which are in date order. Mirrors packages/domain.

    A later dose that covers all of an event's diseases completes it, if that dose is on or after the due
    date or sets a due date of its own. So only the newest dose of each kind needs comparing.
    """
    newest_dates = {
        (get_diseases(event.vaccine_name), event.next_due_date is not None): event.date
        for event in vaccinations
        if event.completes_follow_up
    }

    def is_completed(event: Row[*tuple[Any, ...]]) -> bool:
        diseases = get_diseases(event.vaccine_name)
        return event.follow_up_done or any(
            day > event.date and covered >= diseases and (has_due_date or day >= event.next_due_date)
            for (covered, has_due_date), day in newest_dates.items()
        )

    open_events = [event for event in vaccinations if event.next_due_date and not is_completed(event)]
    due_vaccines = dict.fromkeys(DueVaccine(event.vaccine_name, event.next_due_date) for event in open_events)
    return sorted(due_vaccines, key=lambda vaccine: vaccine.due_date)


def summarize_rides(horse: Horse, today: date, zone: ZoneInfo) -> tuple[int, int, date | None]:
    """Return the count and minutes of the last WORKLOAD_DAYS local days' rides, and the last ride's date."""
    is_recent = Ride.started_at >= datetime.combine(today - timedelta(days=WORKLOAD_DAYS - 1), time.min, zone)
    ride_count, minutes, last_start = db.session.execute(
        select(
            func.count().filter(is_recent),
            func.sum(Ride.duration_min).filter(is_recent),
            func.max(Ride.started_at),
        ).where(Ride.user_id == horse.user_id, Ride.horse_id == horse.id)
    ).one()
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
    last_dates = select_events(horse, HealthEvent.type, func.max(HealthEvent.date)).group_by(HealthEvent.type)
    vaccinations = load_vaccinations(horse)
    tetanus_dates = [event.date for event in vaccinations if "tetanus" in get_diseases(event.vaccine_name)]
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
        last_date_by_event_type={row[0]: row[1] for row in db.session.execute(last_dates)},
        last_dewormer=find_newest_value(horse, HealthEvent.product, is_deworming, is_treatment),
        last_egg_count=find_newest_value(horse, HealthEvent.eggs_per_gram, is_deworming, has_egg_count),
        last_tetanus_date=max(tetanus_dates, default=None),
        due_vaccines=list_due_vaccines(vaccinations),
        recent_ride_count=ride_count,
        recent_ride_minutes=ride_minutes,
        last_ride_date=last_ride_date,
    )
