"""The test logins and their sample records."""

from datetime import UTC, date, datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid4

from dev.sample_history import HISTORY_DAYS, generate_care_history, generate_rides
from hoofnote.extensions import db
from hoofnote.models.records import HealthEvent, Horse, Provider, Record, Ride
from hoofnote.models.user import User
from hoofnote.services.accounts import create_user, find_user

FREE_EMAIL = "free@example.com"
PRO_EMAIL = "pro@example.com"
PASSWORD = "hoofnote-dev"

PROVIDERS = {
    "farrier": {"name": "Oakridge Forge", "phone": "+1 202 555 0142"},
    "vet": {"name": "Valley Equine", "phone": "+1 202 555 0117", "email": "office@example.com"},
    "dentist": {"name": "Millbrook Equine Dental", "phone": "+1 202 555 0163"},
    "trainer": {"name": "Highfield Dressage", "email": "lessons@example.com"},
}
HORSES: list[dict[str, Any]] = [
    {
        "name": "Juniper",
        "breed": "Irish Sport Horse",
        "color": "Bay",
        "sex": "mare",
        "height_hands": 16.2,
        "weight_kg": 565,
        "feed": "Ad lib hay, balancer morning and evening",
        "tack": "17.5 in dressage saddle, loose-ring snaffle",
        "ownership": "Owned outright",
        "medical_alerts": "Allergic to penicillin",
        "microchip": "985100000000017",
    },
    {
        "name": "Atlas",
        "breed": "Connemara",
        "color": "Gray",
        "sex": "gelding",
        "height_hands": 14.3,
        "weight_kg": 440,
    },
    {
        "name": "Pippin",
        "breed": "Welsh Pony",
        "color": "Chestnut",
        "sex": "gelding",
        "height_hands": 12.1,
        "weight_kg": 265,
    },
]
HORSE_AGES = (11, 8, 19)
RIDES_PER_WEEK = (3.0, 1.6, 0.5)


def add_record(user: User, model: type[Record], **values: Any) -> UUID:
    user.revision += 1
    now = datetime.now(UTC)
    record = model(
        user_id=user.id, id=uuid4(), revision=user.revision, created_at=now, updated_at=now, **values
    )
    db.session.add(record)
    return record.id


def add_horse(user: User, **values: Any) -> UUID:
    horse_id = add_record(user, Horse, **values)
    db.session.flush()
    return horse_id


def seed_pro_account(today: date, random: Random) -> None:
    user = create_user(PRO_EMAIL, PASSWORD, pro_expires_at=datetime.now(UTC) + timedelta(days=365))
    provider_ids = {
        role: add_record(user, Provider, role=role, **values) for role, values in PROVIDERS.items()
    }
    for index, profile in enumerate(HORSES):
        horse_id = add_horse(user, birth_year=today.year - HORSE_AGES[index], **profile)
        for ride in generate_rides(today, HISTORY_DAYS, RIDES_PER_WEEK[index], random):
            add_record(user, Ride, horse_id=horse_id, **ride)
        for event in generate_care_history(today, index, profile["weight_kg"], provider_ids, random):
            add_record(user, HealthEvent, horse_id=horse_id, **event)


def seed_free_account(today: date, random: Random) -> None:
    user = create_user(FREE_EMAIL, PASSWORD, units="imperial")
    horse_id = add_horse(user, name="Clover", breed="Quarter Horse", color="Palomino", height_hands=15.1)
    for ride in generate_rides(today, 28, 3, random)[-9:]:
        add_record(user, Ride, horse_id=horse_id, **ride)
    visit_date = today - timedelta(days=30)
    visit = {"type": "farrier", "date": visit_date, "shoe_type": "Barefoot trim", "cost": 55}
    add_record(user, HealthEvent, horse_id=horse_id, next_due_date=visit_date + timedelta(days=42), **visit)


def seed_accounts() -> None:
    """Create each test login that is missing. Existing ones keep their records."""
    today = datetime.now(UTC).astimezone().date()
    for email, seed_account in ((PRO_EMAIL, seed_pro_account), (FREE_EMAIL, seed_free_account)):
        if find_user(email) is None:
            seed_account(today, Random(email))
    db.session.commit()
