"""Numbers, dates and lists as an owner reads them."""

import textwrap
from datetime import date

POUNDS_PER_KILOGRAM = 2.2046226218
LITERS_PER_GALLON = 3.785411784
MAX_QUOTE_LENGTH = 500


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_weight(weight_kg: float, units: str) -> str:
    value, unit = (weight_kg, "kg") if units == "metric" else (weight_kg * POUNDS_PER_KILOGRAM, "lb")
    return f"{round(value, 1 if value < 50 else 0):,g} {unit}"


def format_volume(liters: float, units: str) -> str:
    if units == "metric":
        return format_count(round(liters), "liter")
    return format_count(round(liters / LITERS_PER_GALLON), "gallon")


def format_duration(minutes: int) -> str:
    hours, minutes = divmod(minutes, 60)
    return " ".join(f"{value} {unit}" for value, unit in ((hours, "h"), (minutes, "min")) if value)


def format_date(day: date, today: date) -> str:
    return f"{day.day} {day:%B}" if day.year == today.year else f"{day.day} {day:%B %Y}"


def format_past_date(day: date, today: date) -> str:
    """Return "today", "yesterday" or "on 1 March, 44 days ago"."""
    day_count = (today - day).days
    if day_count < 2:
        return "yesterday" if day_count == 1 else "today"
    return f"on {format_date(day, today)}, {format_count(day_count, 'day')} ago"


def join_phrases(phrases: list[str]) -> str:
    return " and ".join(filter(None, [", ".join(phrases[:-1]), phrases[-1]]))


def quote_note(note: str) -> str:
    """Return the owner's `note` as one quoted line of bounded length."""
    line = "; ".join(filter(None, map(str.strip, note.splitlines())))
    return f"“{textwrap.shorten(line, MAX_QUOTE_LENGTH, placeholder='…').rstrip('.')}”"
