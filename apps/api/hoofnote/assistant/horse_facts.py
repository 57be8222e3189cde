"""Sentences about a horse's own records. Each function returns an empty string if it has nothing to say."""

from hoofnote.assistant.formatting import (
    format_count,
    format_date,
    format_duration,
    format_past_date,
    format_volume,
    format_weight,
    join_phrases,
    quote_note,
)
from hoofnote.assistant.horse_profile import WORKLOAD_DAYS, HorseProfile

FORAGE_SHARE_RANGE = (0.015, 0.02)
WATER_LITERS_PER_KG = 0.05
FARRIER_INTERVAL_DAYS = 42
MAX_LISTED_VACCINES = 8


def describe_identity(horse: HorseProfile) -> str:
    age = f"born in {horse.birth_year}" if horse.birth_year else None
    details = ", ".join(filter(None, [horse.breed, horse.sex, age]))
    return f"The horse is {horse.name} ({details})." if details else f"The horse is {horse.name}."


def describe_alerts(horse: HorseProfile) -> str:
    if not horse.medical_alerts:
        return ""
    return f"Mention {horse.name}’s medical alerts to your vet: {quote_note(horse.medical_alerts)}."


def describe_weight(horse: HorseProfile) -> str:
    if horse.weight_kg is None:
        return f"{horse.name} has no weight on record. Log a weight check and I can use it."
    weight = format_weight(horse.weight_kg, horse.units)
    if horse.weight_date is None:
        return f"{horse.name}’s profile gives a weight of {weight}."
    return f"{horse.name} weighed {weight} {format_past_date(horse.weight_date, horse.today)}."


def describe_forage(horse: HorseProfile) -> str:
    if horse.weight_kg is None:
        return ""
    minimum, maximum = (format_weight(horse.weight_kg * share, horse.units) for share in FORAGE_SHARE_RANGE)
    return f"That weight calls for {minimum} to {maximum} of forage a day, as dry matter."


def describe_water(horse: HorseProfile) -> str:
    if horse.weight_kg is None:
        return ""
    volume = format_volume(horse.weight_kg * WATER_LITERS_PER_KG, horse.units)
    return f"That weight calls for about {volume} of water a day at rest."


def describe_feed(horse: HorseProfile) -> str:
    return f"The feed on record is {quote_note(horse.feed)}." if horse.feed else ""


def describe_height(horse: HorseProfile) -> str:
    return f"{horse.name} stands {horse.height_hands:g} hands." if horse.height_hands else ""


def describe_last_event(horse: HorseProfile, event_type: str, label: str) -> str:
    last_date = horse.last_date_by_event_type.get(event_type)
    if last_date is None:
        return f"{horse.name} has no {label} on record."
    return f"{horse.name}’s last {label} was {format_past_date(last_date, horse.today)}."


def describe_farrier(horse: HorseProfile) -> str:
    description = describe_last_event(horse, "farrier", "farrier visit")
    last_date = horse.last_date_by_event_type.get("farrier")
    if last_date and (horse.today - last_date).days > FARRIER_INTERVAL_DAYS:
        return f"{description} That’s over 6 weeks, so look for long toes or a loose shoe."
    return description


def describe_dental(horse: HorseProfile) -> str:
    return describe_last_event(horse, "dental", "dental visit")


def describe_injury(horse: HorseProfile) -> str:
    has_injury = "injury" in horse.last_date_by_event_type
    return describe_last_event(horse, "injury", "logged injury") if has_injury else ""


def describe_dewormer(horse: HorseProfile) -> str:
    if horse.last_dewormer is None:
        return f"{horse.name} has no dewormer on record."
    day, product = horse.last_dewormer
    product_phrase = f" with {product}" if product else ""
    return f"{horse.name} was last dewormed{product_phrase} {format_past_date(day, horse.today)}."


def describe_egg_count(horse: HorseProfile) -> str:
    if horse.last_egg_count is None:
        return "No egg count is on record."
    day, egg_count = horse.last_egg_count
    level = "low" if egg_count < 200 else "moderate" if egg_count <= 500 else "high"
    return f"The last egg count was {level}, at {egg_count:,} per gram {format_past_date(day, horse.today)}."


def describe_vaccines(horse: HorseProfile) -> str:
    if not horse.due_vaccines:
        return describe_last_event(horse, "vaccination", "vaccination")
    overdue_vaccines = [vaccine for vaccine in horse.due_vaccines if vaccine.due_date < horse.today]
    phrases = [
        f"{vaccine.name or 'a booster'} (due {format_date(vaccine.due_date, horse.today)})"
        for vaccine in overdue_vaccines[:MAX_LISTED_VACCINES] or horse.due_vaccines[:1]
    ]
    if not overdue_vaccines:
        return f"None of {horse.name}’s logged vaccines is overdue. Next up is {phrases[0]}."
    if len(overdue_vaccines) > MAX_LISTED_VACCINES:
        phrases.append(f"{len(overdue_vaccines) - MAX_LISTED_VACCINES:,} more")
    return f"{horse.name} is overdue for {join_phrases(phrases)}."


def describe_tetanus(horse: HorseProfile) -> str:
    if horse.last_tetanus_date is None:
        return f"{horse.name} has no tetanus shot on record."
    return f"{horse.name}’s last tetanus shot was {format_past_date(horse.last_tetanus_date, horse.today)}."


def describe_workload(horse: HorseProfile) -> str:
    if horse.last_ride_date is None:
        return f"{horse.name} has no rides on record."
    period = f"in the last {WORKLOAD_DAYS // 7} weeks"
    last_ride = f"The last ride was {format_past_date(horse.last_ride_date, horse.today)}."
    if horse.recent_ride_count == 0:
        return f"{horse.name} has no rides logged {period}. {last_ride}"
    rides, duration = (
        format_count(horse.recent_ride_count, "ride"),
        format_duration(horse.recent_ride_minutes),
    )
    return f"{horse.name} has had {rides} {period}, {duration} in all. {last_ride}"
