"""Generates plausible rides and care for the seed, dated relative to today."""

from collections.abc import Iterator, Mapping
from datetime import UTC, date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID

HISTORY_DAYS = 548
DURATIONS_BY_DISCIPLINE = {
    "Dressage": (40, 45, 50),
    "Trail": (60, 70, 90),
    "Show jumping": (30, 40, 45),
    "Groundwork": (20, 25, 30),
}
RIDE_NOTES = (
    "Softer in left canter",
    "Spooky by the far gate, settled after ten minutes",
    "Good transitions, still rushing the trot",
    "Long and low, very relaxed",
    "Stiff to start, worked out of it",
)

# Fields, provider role, interval in days, and days until the next visit for each of the three horses.
CARE_SCHEDULES: list[tuple[dict[str, Any], str | None, int, tuple[int, int, int]]] = [
    ({"type": "farrier", "shoe_type": "Full set, steel", "cost": 180}, "farrier", 42, (-2, 33, 33)),
    ({"type": "vaccination", "vaccine_name": "Influenza", "cost": 48}, "vet", 182, (95, 3, 95)),
    ({"type": "vaccination", "vaccine_name": "EWT (3-way)", "cost": 42}, "vet", 365, (95, 95, 95)),
    ({"type": "vaccination", "vaccine_name": "West Nile", "cost": 48}, "vet", 365, (95, 95, 95)),
    ({"type": "vaccination", "vaccine_name": "Rabies", "cost": 28}, "vet", 365, (278, 278, 278)),
    ({"type": "deworming", "product": "Ivermectin", "cost": 14}, None, 182, (14, 60, 60)),
    ({"type": "dental", "cost": 165}, "dentist", 365, (140, 140, 25)),
]
# Days ago and fields, for each of the three horses.
SINGLE_EVENTS: list[list[tuple[int, dict[str, Any]]]] = [
    [
        (34, {"type": "bodywork", "cost": 90, "notes": "Tight through the back"}),
        (260, {"type": "deworming", "eggs_per_gram": 150, "cost": 25}),
    ],
    [(9, {"type": "injury", "notes": "Small cut, left fore"})],
    [(6, {"type": "vet", "cost": 145, "notes": "Senior check-up, bloods normal"})],
]


def generate_rides(
    today: date, day_count: int, rides_per_week: float, random: Random
) -> list[dict[str, Any]]:
    rides = []
    for days_ago in range(day_count, -1, -1):
        if days_ago > 0 and random.random() > rides_per_week / 7:
            continue
        day = today - timedelta(days=days_ago)
        started_at = datetime.combine(
            day, time(random.randint(8, 17), random.choice((0, 15, 30)))
        ).astimezone()
        discipline = random.choices(list(DURATIONS_BY_DISCIPLINE), weights=(4, 3, 2, 1))[0]
        is_competition = (
            day.weekday() >= 5 and discipline in ("Dressage", "Show jumping") and random.random() < 0.2
        )
        rides.append(
            {
                "started_at": min(started_at, datetime.now(UTC)),
                "duration_min": random.choice(DURATIONS_BY_DISCIPLINE[discipline]),
                "discipline": discipline,
                "rating": max(3, min(10, round(random.gauss(8 - 2 * days_ago / HISTORY_DAYS, 1.1)))),
                "notes": random.choice(RIDE_NOTES) if random.random() < 0.3 else None,
                "is_competition": is_competition,
                "placing": random.choice(("1st", "2nd", "3rd", "5th", None)) if is_competition else None,
            }
        )
    return rides


def generate_care_history(
    today: date, horse_index: int, weight_kg: float, provider_ids: Mapping[str, UUID], random: Random
) -> Iterator[dict[str, Any]]:
    for values, role, interval_days, days_until_due in CARE_SCHEDULES:
        for days_ago in range(interval_days - days_until_due[horse_index], HISTORY_DAYS, interval_days):
            day = today - timedelta(days=days_ago)
            next_due_date = day + timedelta(days=interval_days)
            provider_id = provider_ids[role] if role else None
            yield {**values, "date": day, "next_due_date": next_due_date, "provider_id": provider_id}
    for days_ago in range(25 + horse_index, HISTORY_DAYS, 60):
        measured_kg = round(weight_kg * random.uniform(0.975, 1.02))
        yield {"type": "weight", "date": today - timedelta(days=days_ago), "weight_kg": measured_kg}
    for days_ago, values in SINGLE_EVENTS[horse_index]:
        provider_id = provider_ids["vet"] if values["type"] == "vet" else None
        yield {**values, "date": today - timedelta(days=days_ago), "provider_id": provider_id}
