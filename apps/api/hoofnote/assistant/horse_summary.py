"""Chooses the facts about a horse that matter to a guide section."""

from collections.abc import Callable

from hoofnote.assistant import horse_facts as facts
from hoofnote.assistant.horse_profile import HorseProfile

Describer = Callable[[HorseProfile], str]

# The first key that a section's id starts with applies.
DESCRIBERS_BY_SECTION_PREFIX: dict[str, list[Describer]] = {
    "emergency-wounds": [facts.describe_tetanus],
    "emergency-nail-in-hoof": [facts.describe_tetanus],
    "emergency-medicines": [facts.describe_weight],
    "emergency": [],
    "vaccination-tetanus": [facts.describe_tetanus, facts.describe_vaccines],
    "vaccination": [facts.describe_vaccines],
    "seasons": [facts.describe_vaccines],
    "deworming-safety": [facts.describe_weight, facts.describe_dewormer],
    "deworming": [facts.describe_dewormer, facts.describe_egg_count],
    "lameness": [facts.describe_farrier, facts.describe_workload],
    "feeding-water-salt": [facts.describe_weight, facts.describe_water],
    "feeding-concentrates": [
        facts.describe_weight,
        facts.describe_forage,
        facts.describe_feed,
        facts.describe_workload,
    ],
    "feeding-weight-gain": [
        facts.describe_weight,
        facts.describe_forage,
        facts.describe_dental,
        facts.describe_egg_count,
    ],
    "feeding-seniors": [facts.describe_weight, facts.describe_forage, facts.describe_dental],
    "feeding": [facts.describe_weight, facts.describe_forage, facts.describe_feed],
    "fitness-after-injury": [facts.describe_injury, facts.describe_workload],
    "fitness": [facts.describe_workload],
    "measurements-height": [facts.describe_height],
    "measurements": [facts.describe_weight],
    "care-farrier": [facts.describe_farrier],
    "care-teeth": [facts.describe_dental],
    "care-minor-wounds": [facts.describe_tetanus],
}
ALL_DESCRIBERS: list[Describer] = [
    facts.describe_identity,
    facts.describe_height,
    facts.describe_weight,
    facts.describe_forage,
    facts.describe_feed,
    facts.describe_vaccines,
    facts.describe_tetanus,
    facts.describe_dewormer,
    facts.describe_egg_count,
    facts.describe_farrier,
    facts.describe_dental,
    facts.describe_injury,
    facts.describe_workload,
    facts.describe_alerts,
]


def describe_horse(horse: HorseProfile, describers: list[Describer]) -> str:
    return " ".join(filter(None, (describe(horse) for describe in describers)))


def describe_horse_for_section(horse: HorseProfile, section_id: str) -> str:
    prefix = next(prefix for prefix in DESCRIBERS_BY_SECTION_PREFIX if section_id.startswith(prefix))
    return describe_horse(horse, DESCRIBERS_BY_SECTION_PREFIX[prefix])
