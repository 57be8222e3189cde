"""What the assistant knows about one horse."""

from dataclasses import dataclass
from datetime import date

WORKLOAD_DAYS = 28


@dataclass(frozen=True)
class DueVaccine:
    name: str | None
    due_date: date


@dataclass(frozen=True)
class HorseProfile:
    name: str
    today: date
    """The date in the user's time zone."""
    units: str
    breed: str | None
    sex: str | None
    birth_year: int | None
    height_hands: float | None
    feed: str | None
    medical_alerts: str | None
    weight_kg: float | None
    weight_date: date | None
    """None when `weight_kg` comes from the profile and not from a weight check."""
    last_date_by_event_type: dict[str, date]
    last_dewormer: tuple[date, str | None] | None
    last_egg_count: tuple[date, int] | None
    last_tetanus_date: date | None
    due_vaccines: list[DueVaccine]
    """The open follow-ups, soonest first."""
    recent_ride_count: int
    recent_ride_minutes: int
    last_ride_date: date | None
