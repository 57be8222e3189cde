"""A horse's vaccine cover for the assistant. Mirrors the follow-up rules of packages/domain."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, select

from hoofnote.assistant.horse_profile import DueVaccine
from hoofnote.extensions import db
from hoofnote.guides.vaccines import get_diseases
from hoofnote.models.records import HealthEvent, Horse


@dataclass(frozen=True)
class Dose:
    date: date
    diseases: frozenset[str]
    has_due_date: bool
    completes_follow_up: bool


def match_vaccinations(horse: Horse) -> ColumnElement[bool]:
    return and_(
        HealthEvent.user_id == horse.user_id,
        HealthEvent.horse_id == horse.id,
        HealthEvent.type == "vaccination",
    )


def load_newest_doses(horse: Horse) -> list[Dose]:
    """Return the newest dose of each name and pair of flags. It completes all that an older one does."""
    columns = (
        HealthEvent.vaccine_name,
        HealthEvent.next_due_date.is_not(None),
        HealthEvent.completes_follow_up,
    )
    query = select(func.max(HealthEvent.date), *columns).where(match_vaccinations(horse)).group_by(*columns)
    return [
        Dose(day, get_diseases(name), has_due_date, completes_follow_up)
        for day, name, has_due_date, completes_follow_up in db.session.execute(query)
    ]


def is_completed(vaccine: DueVaccine, given_on: date, doses: Sequence[Dose]) -> bool:
    """A later dose must cover all the diseases, and be on or after the due date or set one of its own."""
    diseases = get_diseases(vaccine.name)
    return any(
        dose.completes_follow_up
        and dose.date > given_on
        and dose.diseases >= diseases
        and (dose.has_due_date or dose.date >= vaccine.due_date)
        for dose in doses
    )


def list_due_vaccines(horse: Horse, doses: Sequence[Dose]) -> list[DueVaccine]:
    """Return the open follow-ups, soonest first. `doses` is the result of `load_newest_doses`."""
    name_key = func.coalesce(HealthEvent.vaccine_name, "")
    has_due_date = HealthEvent.next_due_date.is_not(None)
    # A dose with a due date completes every earlier one of its name, so those rows are never fetched.
    cutoffs = (
        select(name_key.label("name"), func.max(HealthEvent.date).label("date"))
        .where(match_vaccinations(horse), has_due_date, HealthEvent.completes_follow_up)
        .group_by("name")
        .subquery()
    )
    query: Select[*tuple[Any, ...]] = (
        select(HealthEvent.vaccine_name, HealthEvent.next_due_date, func.max(HealthEvent.date))
        .outerjoin(cutoffs, cutoffs.c.name == name_key)
        .where(match_vaccinations(horse), has_due_date, ~HealthEvent.follow_up_done)
        .where(HealthEvent.date >= func.coalesce(cutoffs.c.date, HealthEvent.date))
        .group_by(HealthEvent.next_due_date, HealthEvent.vaccine_name)
        .order_by(HealthEvent.next_due_date, HealthEvent.vaccine_name)
    )
    candidates = [
        (DueVaccine(name, due_date), given_on) for name, due_date, given_on in db.session.execute(query)
    ]
    return [vaccine for vaccine, given_on in candidates if not is_completed(vaccine, given_on, doses)]
